const { readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { IOSConfig, withFinalizedMod } = require("expo/config-plugins");

const TARGET = "expo-sharing-extension";
const MANIFEST = "PrivacyInfo.xcprivacy";
const DISPLAY_NAME = /(<key>CFBundleDisplayName<\/key>\s*<string>)[^<]*/;

function rename(file, appName) {
    const name = appName.replaceAll("&", "&amp;").replaceAll("<", "&lt;");
    const info = readFileSync(file, "utf8");
    writeFileSync(
        file,
        info.replace(DISPLAY_NAME, (_, before) => before + name),
    );
}

/** The project's own helpers look for a phase by a label that this target lacks, and would take the app's. */
function addResource(project, name) {
    const { objects } = project.hash.project;
    const group = project.pbxGroupByName(TARGET);
    if (group.children.some(({ comment }) => comment === name)) return;
    const target = Object.values(objects.PBXNativeTarget).find((each) => each.name === TARGET);
    const phase = target.buildPhases
        .map(({ value }) => objects.PBXResourcesBuildPhase[value])
        .find(Boolean);
    const [fileRef, buildFile] = [project.generateUuid(), project.generateUuid()];
    objects.PBXFileReference[fileRef] = {
        isa: "PBXFileReference",
        lastKnownFileType: "text.xml",
        path: name,
        sourceTree: '"<group>"',
    };
    objects.PBXBuildFile[buildFile] = { isa: "PBXBuildFile", fileRef };
    group.children.push({ value: fileRef, comment: name });
    phase.files.push({ value: buildFile, comment: `${name} in Resources` });
}

/**
 * expo-sharing names its iOS extension "expo-sharing-extension", and gives it neither a team to
 * sign it nor the privacy manifest that the store demands of each bundle. It gets the app's.
 */
module.exports = function withShareExtension(config) {
    return withFinalizedMod(config, [
        "ios",
        (mod) => {
            const { projectRoot, platformProjectRoot } = mod.modRequest;
            const folder = path.join(platformProjectRoot, TARGET);
            rename(path.join(folder, "Info.plist"), mod.name);

            const manifest = path.join(IOSConfig.Paths.getSourceRoot(projectRoot), MANIFEST);
            writeFileSync(path.join(folder, MANIFEST), readFileSync(manifest));
            const project = IOSConfig.XcodeUtils.getPbxproj(projectRoot);
            addResource(project, MANIFEST);
            writeFileSync(project.filepath, project.writeSync());

            const team = mod.ios?.appleTeamId;
            if (team) IOSConfig.DevelopmentTeam.setDevelopmentTeamForPbxproj(projectRoot, team);
            return mod;
        },
    ]);
};
