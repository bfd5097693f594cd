import type { ExpoConfig } from "expo/config";

const serverUrl = process.env.EXPO_PUBLIC_API_URL;
const name = process.env.EXPO_PUBLIC_LENDER_NAME?.trim() || "Home Loans";
const appId = process.env.APP_ID ?? "com.example.homeloans";

const LOOPBACK = ["localhost", "127.0.0.1"];
/** Google Play's limit. */
const HIGHEST_BUILD = 2_100_000_000;
const SHARED_KINDS = ["application/pdf", "image/*"];
/** When iOS's share sheet offers the app. Its simpler rules cannot name PDFs. */
const ANY_PDF_OR_PICTURE = `SUBQUERY(extensionItems, $item, SUBQUERY($item.attachments, $file,
    ANY $file.registeredTypeIdentifiers UTI-CONFORMS-TO "com.adobe.pdf" ||
    ANY $file.registeredTypeIdentifiers UTI-CONFORMS-TO "public.image").@count > 0).@count > 0`;
/** Apple's codes for why sharing in uses these: to pass files within the app group, and to clear old ones. */
const API_REASONS = { UserDefaults: ["1C8F.1"], FileTimestamp: ["C617.1"] };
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

/** The stores want a higher one for each upload, so left unset it counts the minutes since 2026. */
function buildNumber(): number {
    const given = process.env.BUILD_NUMBER?.trim();
    if (!given) return Math.floor((Date.now() - Date.UTC(2026, 0)) / 60_000);
    if (/^[1-9]\d*$/.test(given) && Number(given) <= HIGHEST_BUILD) return Number(given);
    throw new Error(`BUILD_NUMBER must be a whole number from 1 to ${HIGHEST_BUILD}.`);
}

/** The app's own encryption is all the system's: TLS, the keychain and CryptoKit. */
function usesNonExemptEncryption(): boolean {
    const given = process.env.NON_EXEMPT_ENCRYPTION?.trim().toLowerCase() || "false";
    if (given === "true" || given === "false") return given === "true";
    throw new Error("NON_EXEMPT_ENCRYPTION must be true or false.");
}

const host = serverHost();
const build = buildNumber();

const config: ExpoConfig = {
    name,
    slug: "mortgage-lending",
    version: "0.2.0",
    scheme: "mortgage-lending",
    platforms: ["ios", "android"],
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",

    updates: { enabled: false },

    ios: {
        bundleIdentifier: appId,
        buildNumber: String(build),
        appleTeamId: process.env.APPLE_TEAM_ID?.trim() || undefined,
        config: { usesNonExemptEncryption: usesNonExemptEncryption() },
        privacyManifests: {
            NSPrivacyAccessedAPITypes: Object.entries(API_REASONS).map(([kind, reasons]) => ({
                NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${kind}`,
                NSPrivacyAccessedAPITypeReasons: reasons,
            })),
        },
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
        versionCode: build,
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
        [
            "expo-image-picker",
            {
                photosPermission: `${name} sends only the pictures that you choose for your loan.`,
                microphonePermission: false,
            },
        ],
        [
            "expo-sharing",
            {
                ios: {
                    enabled: true,
                    appGroupId: `group.${appId}`,
                    activationRule: ANY_PDF_OR_PICTURE,
                },
                android: {
                    enabled: true,
                    singleShareMimeTypes: SHARED_KINDS,
                    multipleShareMimeTypes: SHARED_KINDS,
                },
            },
        ],
        "./plugins/shareExtension",
        ["expo-local-authentication", { faceIDPermission: `Face ID unlocks ${name}.` }],
        // Built with Xcode 27, an app without the scene life cycle crashes at launch.
        ["expo-build-properties", { ios: { enableSceneSupport: true } }],
        ["./plugins/plainFonts", FONT_FILES],
        ["./plugins/loopbackOnly", LOOPBACK],
        "./plugins/releaseSigning",
        "./plugins/freshIntents",
        "./plugins/quietPdfClose",
        "expo-secure-store",
        [
            "expo-splash-screen",
            { image: "./assets/mark.png", imageWidth: 220, backgroundColor: BLUE },
        ],
    ],
};

export default config;
