const { withAppBuildGradle } = require("expo/config-plugins");

// Gradle reads the settings as it runs, so that no password is written into the project.
const SIGNING = `
def signingSetting = { name -> System.getenv(name) ?: findProperty(name) }
if (signingSetting("ANDROID_KEYSTORE")) {
    def upload = android.signingConfigs.maybeCreate("release")
    upload.storeFile = file(signingSetting("ANDROID_KEYSTORE"))
    upload.storePassword = signingSetting("ANDROID_KEYSTORE_PASSWORD")
    upload.keyAlias = signingSetting("ANDROID_KEY_ALIAS") ?: "upload"
    upload.keyPassword = signingSetting("ANDROID_KEY_PASSWORD") ?: upload.storePassword
    android.buildTypes.release.signingConfig = upload
} else {
    android.buildTypes.release.signingConfig = null
    logger.warn("ANDROID_KEYSTORE is not set, so a release build is left unsigned.")
}
`;

/** Expo's template signs releases with the debug key, which everybody has. */
module.exports = function withReleaseSigning(config) {
    return withAppBuildGradle(config, (mod) => {
        const script = mod.modResults.contents.replace(
            /(release \{[^{}]*?)(?:\s*\/\/.*)*\s*signingConfig\s*=?\s*signingConfigs\.debug/,
            "$1",
        );
        mod.modResults.contents = script.includes(SIGNING) ? script : script + SIGNING;
        return mod;
    });
};
