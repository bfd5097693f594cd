import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { Platform } from "react-native";
import { FONT } from "@/theme/typography";

const MODULES = path.join(__dirname, "../node_modules");
const folder = mkdtempSync(path.join(tmpdir(), "prebuild-"));
const read = (file: string) => readFileSync(path.join(folder, file), "utf8");

function prebuild(serverUrl: string) {
    const template = path.join(MODULES, "expo/template.tgz");
    const options = ["--no-install", "--platform", Platform.OS, "--template", template];
    return spawnSync("node", [path.join(MODULES, "expo/bin/cli"), "prebuild", ...options], {
        cwd: folder,
        encoding: "utf8",
        env: {
            ...process.env,
            CI: "1",
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            EXPO_PUBLIC_API_URL: serverUrl,
            EXPO_PUBLIC_LENDER_NAME: "Lakeside",
        },
    });
}

beforeAll(() => {
    for (const name of ["package.json", "app.config.ts", "assets"]) {
        cpSync(path.join(__dirname, name), path.join(folder, name), { recursive: true });
    }
    symlinkSync(MODULES, path.join(folder, "node_modules"), "junction");
});

afterAll(() => rmSync(folder, { recursive: true }));

function checkAndroid() {
    const manifest = read("android/app/src/main/AndroidManifest.xml");
    const asked = [...manifest.matchAll(/<uses-permission[^>]*\.(\w+)"[^>]*>/g)]
        .filter(([tag]) => !tag.includes('tools:node="remove"'))
        .map(([, name]) => name);
    expect(asked.sort()).toEqual(["CAMERA", "INTERNET", "USE_BIOMETRIC", "USE_FINGERPRINT"]);
    expect(manifest).toContain('android:allowBackup="false"');
    expect(manifest).toContain('android:scheme="mortgage-lending"');
    expect(manifest).toMatch(/android:host="loans.example.com"[^>]*android:pathPrefix="\/app\/"/);
    expect(manifest).toContain('android:networkSecurityConfig="@xml/network_rules"');

    const rules = read("android/app/src/main/res/xml/network_rules.xml");
    expect(rules).toContain('<base-config cleartextTrafficPermitted="false"');
    expect(rules.match(/(?<=>)[^<\s]+(?=<\/domain>)/g)).toEqual(["localhost", "127.0.0.1"]);
    expect(read(`android/app/src/main/assets/fonts/${FONT.semibold}.ttf`)).not.toBe("");
    expect(read("android/app/src/main/res/values/strings.xml")).toContain(">Lakeside<");
}

function checkIos() {
    const info = read("ios/Lakeside/Info.plist");
    expect(info.match(/NS\w+UsageDescription/g)?.sort()).toEqual([
        "NSCameraUsageDescription",
        "NSFaceIDUsageDescription",
    ]);
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(info).toContain("<string>Manrope_600SemiBold.ttf</string>");
    expect(info).not.toContain("NSAllowsLocalNetworking");
    expect(info).toContain("<string>mortgage-lending</string>");
    expect(read("ios/Lakeside/Lakeside.entitlements")).toContain("applinks:loans.example.com");
}

test("the native project has only the permissions, links and traffic that the app needs", () => {
    expect(prebuild("https://loans.example.com")).toMatchObject({ status: 0 });
    if (Platform.OS === "ios") checkIos();
    else checkAndroid();
});

test("a plain HTTP address beyond loopback stops the build", () => {
    const { status, stderr } = prebuild("http://loans.example.com");
    expect(status).not.toBe(0);
    expect(stderr).toContain("EXPO_PUBLIC_API_URL must start with https://");
});
