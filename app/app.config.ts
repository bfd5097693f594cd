import type { ExpoConfig } from "expo/config";
import { type ConfigPlugin, withAndroidManifest, withDangerousMod } from "expo/config-plugins";

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const name = process.env.EXPO_PUBLIC_LENDER_NAME?.trim() || "Home Loans";
const appId = process.env.APP_ID ?? "com.example.homeloans";

const LOOPBACK = ["localhost", "127.0.0.1"];
const BLUE = "#0066FF";
const FONT_FILES = ["300Light", "400Regular", "600SemiBold", "700Bold"].map(
    (face) => `@expo-google-fonts/manrope/${face}/Manrope_${face}.ttf`,
);

function serverHost(): string | undefined {
    if (!serverUrl) return undefined;
    const url = URL.canParse(serverUrl) ? new URL(serverUrl) : undefined;
    if (url?.protocol === "https:") return url.hostname;
    if (url?.protocol === "http:" && LOOPBACK.includes(url.hostname)) return undefined;
    throw new Error("EXPO_PUBLIC_API_URL must start with https://, unless it is on localhost.");
}

const NETWORK_RULES = `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <domain-config cleartextTrafficPermitted="true">
        ${LOOPBACK.map((host) => `<domain includeSubdomains="false">${host}</domain>`).join("")}
    </domain-config>
</network-security-config>
`;

/** Android's own switch for plain HTTP is all or nothing. */
const withLoopbackOnly: ConfigPlugin = (config) => {
    const withRules = withDangerousMod(config, [
        "android",
        async (mod) => {
            const { mkdirSync, writeFileSync } = process.getBuiltinModule("node:fs");
            const folder = `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml`;
            mkdirSync(folder, { recursive: true });
            writeFileSync(`${folder}/network_rules.xml`, NETWORK_RULES);
            return mod;
        },
    ]);
    return withAndroidManifest(withRules, (mod) => {
        const application = mod.modResults.manifest.application![0];
        application.$["android:networkSecurityConfig"] = "@xml/network_rules";
        return mod;
    });
};

const host = serverHost();

const config: ExpoConfig = {
    name,
    slug: "mortgage-lending",
    version: "0.2.0",
    scheme: "mortgage-lending",
    platforms: ["ios", "android", "web"],
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    experiments: { baseUrl: "/app" },
    updates: { enabled: false },
    web: { output: "single", favicon: "./assets/favicon.png" },
    ios: {
        bundleIdentifier: appId,
        supportsTablet: true,
        associatedDomains: host ? [`applinks:${host}`] : undefined,
        infoPlist: {
            NSAppTransportSecurity: {
                NSAllowsArbitraryLoads: false,
                NSExceptionDomains: Object.fromEntries(
                    LOOPBACK.map((local) => [local, { NSExceptionAllowsInsecureHTTPLoads: true }]),
                ),
            },
        },
    },
    android: {
        package: appId,
        allowBackup: false,
        adaptiveIcon: {
            foregroundImage: "./assets/mark.png",
            monochromeImage: "./assets/mark.png",
            backgroundColor: BLUE,
        },
        blockedPermissions: [
            "READ_EXTERNAL_STORAGE",
            "WRITE_EXTERNAL_STORAGE",
            "READ_MEDIA_IMAGES",
            "DOWNLOAD_WITHOUT_NOTIFICATION",
            "SYSTEM_ALERT_WINDOW",
            "RECORD_AUDIO",
            "VIBRATE",
        ].map((permission) => `android.permission.${permission}`),
        intentFilters: host
            ? [
                  {
                      action: "VIEW",
                      autoVerify: true,
                      category: ["BROWSABLE", "DEFAULT"],
                      data: [{ scheme: "https", host, pathPrefix: "/app/" }],
                  },
              ]
            : undefined,
    },
    plugins: [
        [
            "expo-camera",
            {
                cameraPermission: `${name} uses the camera to scan documents for your loan.`,
                microphonePermission: false,
                recordAudioAndroid: false,
                barcodeScannerEnabled: false,
            },
        ],
        ["expo-local-authentication", { faceIDPermission: `Face ID unlocks ${name}.` }],
        ["expo-font", { fonts: FONT_FILES }],
        "expo-secure-store",
        [
            "expo-splash-screen",
            { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BLUE },
        ],
    ],
};

export default withLoopbackOnly(config);
