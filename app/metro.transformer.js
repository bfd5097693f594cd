// Expo's transformer, but a file that compiles the same for iOS and Android is compiled once.
const expo = require(require("expo/metro-config").unstable_transformerPath);

/** All that Expo's compiler replaces by platform. */
const NAMES_THE_PLATFORM = /Platform|EXPO_OS|use dom/;
const PHONES = ["ios", "android"];

/** By file, until the other platform takes it. Metro gives a file to the same worker each time. */
const waiting = new Map();

async function transform(config, projectRoot, file, source, options) {
    const compile = () => expo.transform(config, projectRoot, file, source, options);
    const { platform, ...rest } = options;
    const isCommon = options.type === "module" && !NAMES_THE_PLATFORM.test(source);
    // Tree shaking changes a result afterwards.
    const isFinal = !options.dev && !options.customTransformOptions?.optimize;
    if (!PHONES.includes(platform) || !isCommon || !isFinal) return compile();

    const inputs = JSON.stringify(rest) + source;
    const twin = waiting.get(file);
    waiting.delete(file);
    if (twin?.inputs === inputs) return twin.result;
    const result = compile();
    waiting.set(file, { inputs, result });
    return result;
}

module.exports = { ...expo, transform };
