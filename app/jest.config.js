const path = require("node:path");
const { androidTests } = require("./test/platformTests");

const ALSO_TRANSFORMED = [
    "lucide-react-native",
    "@gorhom",
    "@material",
    "@noble",
    "p-limit",
    "yocto-queue",
];

function project(platform, testMatch) {
    const { watchPlugins, ...preset } = require(`jest-expo/${platform}/jest-preset`);
    const [, { caller }] = preset.transform["\\.[jt]sx?$"];
    const transformer = [
        require.resolve("./test/transformer.js"),
        { caller, configFile: require.resolve("./babel.config.js") },
    ];
    const [packages, ...ignored] = preset.transformIgnorePatterns;
    return {
        ...preset,
        rootDir: path.dirname(require.resolve("./package.json")),
        testMatch,
        testEnvironment: "<rootDir>/test/environment.js",
        resolver: "<rootDir>/test/resolver.js",
        moduleNameMapper: { ...preset.moduleNameMapper, "^@/(.*)$": "<rootDir>/src/$1" },
        transform: { ...preset.transform, "\\.[jt]sx?$": transformer, "\\.mjs$": transformer },
        transformIgnorePatterns: [
            packages.replace("(?!(", `(?!(${ALSO_TRANSFORMED.join("|")}|`),
            ...ignored,
        ],
        setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
        // Looking up a global is slow in Jest's sandbox, and the scanner does so for every pixel.
        sandboxInjectedGlobals: ["Math"],
        // Time passes only while a test waits, so a slow machine sees what a fast one does.
        fakeTimers: {
            enableGlobally: true,
            now: Date.parse("2027-01-10T17:00:00Z"),
            doNotFake: ["nextTick", "queueMicrotask", "setImmediate", "clearImmediate"],
        },
        setupFilesAfterEnv: ["<rootDir>/test/setup.ts"],
    };
}

module.exports = {
    projects: [project("ios", ["<rootDir>/**/*.test.ts?(x)"]), project("android", androidTests())],
    // With a cold cache, a test compiles each library that it is the first to use.
    testTimeout: 300_000,
    // Each file leaves its modules behind, and a process that holds them all spends its time collecting.
    workerIdleMemoryLimit: "1GB",
};
