const reactNative = require("@react-native/jest-preset/jest/resolver");

/** Metro takes these libraries from their source, where an index need not load all that it lists. */
function asMetroDoes(manifest) {
    const { name, "react-native": source } = manifest;
    // A library's inner folder may have a manifest with no name.
    const isNative = name?.startsWith("react-native-") ?? true;
    return isNative && typeof source === "string" ? { ...manifest, main: source } : manifest;
}

module.exports = (request, options) =>
    reactNative(request, { ...options, packageFilter: asMetroDoes });
