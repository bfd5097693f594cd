const { readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { IOSConfig, withFinalizedMod } = require("expo/config-plugins");

const DISPLAY_NAME = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

/** expo-sharing names its iOS extension "expo-sharing-extension", and gives it no team to sign it. */
module.exports = function withShareExtension(config) {
    return withFinalizedMod(config, [
        "ios",
        (mod) => {
            const root = mod.modRequest.platformProjectRoot;
            const file = path.join(root, "expo-sharing-extension", "Info.plist");
            const name = mod.name.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
            const info = readFileSync(file, "utf8");
            writeFileSync(
                file,
                info.replace(DISPLAY_NAME, (_, before) => before + name),
            );
            const team = mod.ios?.appleTeamId;
            if (team)
                IOSConfig.DevelopmentTeam.setDevelopmentTeamForPbxproj(
                    mod.modRequest.projectRoot,
                    team,
                );
            return mod;
        },
    ]);
};
