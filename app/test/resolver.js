const reactNative = require("@react-native/jest-preset/jest/resolver");

/** Metro takes these from their source, where an index does not load all that it lists. */
function asMetroDoes(manifest) {
    const source = manifest.name?.startsWith("react-native-") && manifest["react-native"];
    return typeof source === "string" ? { ...manifest, main: source } : manifest;
}

module.exports = (request, options) =>
    reactNative(request, { ...options, packageFilter: asMetroDoes });
