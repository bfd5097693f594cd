const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");
const { withDangerousMod, withPlugins } = require("expo/config-plugins");

const FOLDERS = { ios: "ios/Fonts", android: "android/app/src/main/assets/fonts" };

/** Where each record starts, in an OpenType list of records that begin with a tag. */
function recordsTagged(font, tag, { countAt, first, size }) {
    return Array.from(
        { length: font.readUInt16BE(countAt) },
        (_, index) => first + index * size,
    ).filter((at) => font.toString("latin1", at, at + 4) === tag);
}

function checksum(bytes) {
    let sum = 0;
    for (let at = 0; at < bytes.length; at++) sum += bytes[at] * 256 ** (3 - (at % 4));
    return sum % 2 ** 32;
}

/** Empties the font's `liga` feature, in place. */
function dropLigatures(font) {
    const entryOf = (tag) => recordsTagged(font, tag, { countAt: 4, first: 12, size: 16 })[0];
    const entry = entryOf("GSUB");
    const start = font.readUInt32BE(entry + 8);
    const table = font.subarray(start, start + font.readUInt32BE(entry + 12));
    const list = table.readUInt16BE(6);
    for (const at of recordsTagged(table, "liga", { countAt: list, first: list + 2, size: 6 })) {
        const lookupCountAt = list + table.readUInt16BE(at + 4) + 2;
        table.writeUInt16BE(0, lookupCountAt);
    }
    font.writeUInt32BE(checksum(table), entry + 4);
    const adjustmentAt = font.readUInt32BE(entryOf("head") + 8) + 8;
    font.writeUInt32BE(0, adjustmentAt);
    font.writeUInt32BE((0xb1b0afba - checksum(font)) >>> 0, adjustmentAt);
    return font;
}

const copyFor = (platform, files) => [
    withDangerousMod,
    [
        platform,
        (mod) => {
            const folder = path.join(mod.modRequest.projectRoot, FOLDERS[platform]);
            mkdirSync(folder, { recursive: true });
            for (const file of files) {
                const font = dropLigatures(readFileSync(require.resolve(file)));
                writeFileSync(path.join(folder, path.basename(file)), font);
            }
            return mod;
        },
    ],
];

/**
 * Builds the fonts in without their ligatures, which would draw 501(c)(3) with a copyright sign.
 * React Native accepts `no-common-ligatures`, but its renderer drops it.
 */
module.exports = function withPlainFonts(config, files) {
    return withPlugins(config, [
        copyFor("ios", files),
        copyFor("android", files),
        ["expo-font", { ios: { fonts: [FOLDERS.ios] } }],
    ]);
};
