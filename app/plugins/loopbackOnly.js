const { mkdirSync, writeFileSync } = require("node:fs");
const { withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

const rulesFor = (hosts) => `<?xml version="1.0" encoding="utf-8"?>
<network-security-config>
    <base-config cleartextTrafficPermitted="false" />
    <domain-config cleartextTrafficPermitted="true">
        ${hosts.map((host) => `<domain includeSubdomains="false">${host}</domain>`).join("")}
    </domain-config>
</network-security-config>
`;

/** Android's own switch for plain HTTP is all or nothing. */
module.exports = function withLoopbackOnly(config, hosts) {
    const withRules = withDangerousMod(config, [
        "android",
        (mod) => {
            const folder = `${mod.modRequest.platformProjectRoot}/app/src/main/res/xml`;
            mkdirSync(folder, { recursive: true });
            writeFileSync(`${folder}/network_rules.xml`, rulesFor(hosts));
            return mod;
        },
    ]);
    return withAndroidManifest(withRules, (mod) => {
        const [application] = mod.modResults.manifest.application;
        application.$["android:networkSecurityConfig"] = "@xml/network_rules";
        return mod;
    });
};
