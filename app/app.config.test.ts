import { spawnSync } from "node:child_process";
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const MODULES = path.join(__dirname, "../node_modules");
const folder = mkdtempSync(path.join(tmpdir(), "prebuild-"));
const read = (file: string) => readFileSync(path.join(folder, file), "utf8");

function run(...command: string[]) {
    return spawnSync(process.execPath, command, {
        cwd: folder,
        encoding: "utf8",
        env: {
            ...process.env,
            CI: "1",
            EXPO_OFFLINE: "1",
            EXPO_NO_TELEMETRY: "1",
            EXPO_PUBLIC_API_URL: "https://loans.example.com",
            EXPO_PUBLIC_LENDER_NAME: "Lakeside",
            BUILD_NUMBER: "57",
            APPLE_TEAM_ID: "AB12CD34EF",
            ANDROID_KEYSTORE_PASSWORD: "three tall pines",
        },
    });
}

function configWith(settings: Record<string, string>) {
    const env = jest.replaceProperty(process, "env", { NODE_ENV: "test", ...settings });
    try {
        jest.resetModules();
        return require("./app.config").default;
    } finally {
        env.restore();
    }
}

beforeAll(() => {
    for (const name of ["package.json", "app.config.ts", "assets", "plugins"]) {
        cpSync(path.join(__dirname, name), path.join(folder, name), { recursive: true });
    }
    symlinkSync(MODULES, path.join(folder, "node_modules"), "junction");
    const [cli, template] = ["bin/cli", "template.tgz"].map((each) => `${MODULES}/expo/${each}`);
    const ran = run(cli, "prebuild", "--no-install", "--template", template);
    const ending = ran.error ?? ran.signal ?? ran.status;
    if (ending !== 0) throw new Error(`Prebuild ended with ${ending}\n${ran.stdout}${ran.stderr}`);
});

afterAll(() => rmSync(folder, { recursive: true }));

test("Android has only the permissions, links and traffic that the app needs", () => {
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
    expect(read("android/app/src/main/res/values/strings.xml")).toContain(">Lakeside<");
});

test("iOS has only the permissions, links and traffic that the app needs", () => {
    const info = read("ios/Lakeside/Info.plist");
    expect(info.match(/NS\w+UsageDescription/g)?.sort()).toEqual([
        "NSCameraUsageDescription",
        "NSFaceIDUsageDescription",
        "NSPhotoLibraryUsageDescription",
    ]);
    expect(info).toMatch(/NSAllowsArbitraryLoads<\/key>\s*<false\/>/);
    expect(info).toContain("<string>Manrope_600SemiBold.ttf</string>");
    expect(info).not.toContain("NSAllowsLocalNetworking");
    expect(info).toContain("<string>mortgage-lending</string>");
    expect(read("ios/Lakeside/Lakeside.entitlements")).toContain("applinks:loans.example.com");
});

test("other apps can share PDFs and pictures with it, and iOS says why it wants photos", () => {
    const manifest = read("android/app/src/main/AndroidManifest.xml");
    for (const action of ["SEND", "SEND_MULTIPLE"]) {
        const [filter] = manifest.match(`action\\.${action}"[^]*?</intent-filter>`)!;
        expect(filter.match(/(?<=mimeType=")[^"]+/g)).toEqual(["application/pdf", "image/*"]);
    }
    const extension = read("ios/expo-sharing-extension/Info.plist");
    expect(extension).toMatch(/CFBundleDisplayName<\/key>\s*<string>Lakeside</);
    expect(extension).toMatch(/com\.adobe\.pdf[^]*public\.image/);
    for (const target of ["Lakeside", "expo-sharing-extension"])
        expect(read(`ios/${target}/${target}.entitlements`)).toContain(
            "group.com.example.homeloans",
        );
    // The store refuses an extension whose build number or team is not the app's.
    const project = read("ios/Lakeside.xcodeproj/project.pbxproj");
    const settings = project.match(/buildSettings = \{[^}]*expo-sharing-extension\/Info[^}]*/g)!;
    expect(settings).toHaveLength(2);
    for (const each of settings) {
        expect(each).toMatch(/CURRENT_PROJECT_VERSION = "?57/);
        expect(each).toMatch(/DEVELOPMENT_TEAM = "?AB12CD34EF/);
    }
    expect(read("ios/Lakeside/Info.plist")).toMatch(
        /uses the camera to scan[^]*Lakeside sends only the pictures that you choose/,
    );
});

test("the app and its share extension each carry a privacy manifest", () => {
    for (const target of ["Lakeside", "expo-sharing-extension"])
        expect(read(`ios/${target}/PrivacyInfo.xcprivacy`)).toMatch(
            /UserDefaults<[^]*>1C8F\.1<[^]*FileTimestamp<[^]*>C617\.1</,
        );
    const phases = read("ios/Lakeside.xcodeproj/project.pbxproj").match(
        /isa = PBXResourcesBuildPhase;[^}]*/g,
    )!;
    expect(phases.map((phase) => phase.match(/PrivacyInfo\.xcprivacy/g)?.length)).toEqual([1, 1]);
});

test("iOS starts the app from a scene", () => {
    expect(read("ios/Lakeside/Info.plist")).toContain("<string>EXExpoAppSceneDelegate</string>");
    const delegate = read("ios/Lakeside/AppDelegate.swift");
    expect(delegate).toContain("ExpoReactNativeFactoryProvider");
    expect(delegate).not.toContain("UIWindow(frame:");
});

test("Android drops an old link before anything reads it", () => {
    expect(read("android/app/src/main/java/com/example/homeloans/MainActivity.kt")).toMatch(
        /LAUNCHED_FROM_HISTORY[^]*savedInstanceState != null[^]*intent = [^]*super\.onCreate/,
    );
});

test("on Android a PDF that is closed while it is drawn ends only the thread that draws it", () => {
    expect(read("android/app/src/main/java/com/example/homeloans/MainApplication.kt")).toMatch(
        /super\.onCreate\(\)[^]*setDefaultUncaughtExceptionHandler[^]*"PDF renderer"[^]*loadReactNative\(/,
    );
});

test("the stores get the build number, the team and the answer on encryption", () => {
    const info = read("ios/Lakeside/Info.plist");
    expect(info).toMatch(/CFBundleVersion<\/key>\s*<string>57</);
    expect(info).toMatch(/ITSAppUsesNonExemptEncryption<\/key>\s*<false\/>/);
    expect(read("ios/Lakeside.xcodeproj/project.pbxproj")).toMatch(
        /DEVELOPMENT_TEAM = "?AB12CD34EF/,
    );
    expect(read("android/app/build.gradle")).toContain("versionCode 57");
});

test("only a debug build has the debug key, and no password is written down", () => {
    const gradle = read("android/app/build.gradle");
    expect(gradle.match(/.*\n.*signingConfigs\.debug/g)).toEqual([
        expect.stringMatching(/debug \{/),
    ]);
    expect(gradle).toContain('file(signingSetting("ANDROID_KEYSTORE"))');
    expect(gradle).toContain("release.signingConfig = null");
    expect(gradle).not.toContain("three tall pines");
});

test("every built-in font draws text as it was typed, one glyph for each character", () => {
    const typed = "501(c)(3) a--b -> <3 office";
    const files = ["ios/Fonts", "android/app/src/main/assets/fonts"].flatMap((fonts) =>
        ["300Light", "400Regular", "600SemiBold", "700Bold"].map(
            (face) => `${fonts}/Manrope_${face}.ttf`,
        ),
    );
    const count = `for (const file of process.argv.slice(2))
        console.log(require("fontkit").openSync(file).layout(process.argv[1]).glyphs.length)`;
    expect(run("-e", count, typed, ...files).stdout).toBe(`${typed.length}\n`.repeat(8));
    expect(read("ios/Lakeside.xcodeproj/project.pbxproj")).toContain(
        'path = "Fonts/Manrope_700Bold.ttf"',
    );
});

test("Reanimated keeps a sheet open, and `expo install --fix` cannot take it back to 4.5.1", () => {
    const { version } = require("react-native-reanimated/package.json");
    expect(version.localeCompare("4.5.3", "en", { numeric: true })).toBeGreaterThanOrEqual(0);
    expect(require("./package.json").expo.install.exclude).toContain("react-native-reanimated");
});

test("left unset, the build number rises with time", () => {
    const now = jest.spyOn(Date, "now");
    const builds = ["2027-01-10T09:00Z", "2027-01-10T09:01Z"].map((time) => {
        now.mockReturnValue(Date.parse(time));
        const { ios, android } = configWith({});
        expect(ios.buildNumber).toBe(String(android.versionCode));
        return android.versionCode;
    });
    now.mockRestore();
    expect(builds).toEqual([539_100, 539_101]);
    expect(configWith({ NON_EXEMPT_ENCRYPTION: " True" }).ios.config.usesNonExemptEncryption).toBe(
        true,
    );
});

test.each([
    ["EXPO_PUBLIC_API_URL", "http://loans.example.com"],
    ["BUILD_NUMBER", "1.2"],
    ["BUILD_NUMBER", "202701101200"],
    ["NON_EXEMPT_ENCRYPTION", "maybe"],
])("%s=%s stops the build", (name, value) => {
    expect(() => configWith({ [name]: value })).toThrow(`${name} must`);
});
