import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TESTS = ["**/*.test.*", "*/test/**", "e2e/**"];
const NODE_PROGRAMS = ["server/**", "e2e/**", "bench/**", "scripts/**", "*.config.*"];

/** Forbids each folder of `app/src` the folders that stand above it. */
const appLayers = Object.entries({
    data: ["screens", "navigation", "components"],
    device: ["screens", "navigation", "data"],
    components: ["screens", "navigation", "data"],
    theme: ["screens", "navigation", "data", "components"],
    styles: ["screens", "navigation", "data", "components"],
    utils: ["screens", "navigation", "data", "components", "device"],
}).map(([folder, above]) => ({
    target: `app/src/${folder}`,
    from: above.map((name) => `app/src/${name}`),
}));

export default defineConfig(
    globalIgnores(["**/dist", "**/.expo", "app/android", "app/ios", "data", "test-results"]),
    expo,
    { files: ["**/*.ts", "**/*.tsx"], rules: tseslint.configs.recommended.at(-1).rules },
    {
        settings: {
            react: { version: "19.2" },
            "import/ignore": ["node_modules"],
            "import/resolver": { typescript: { project: "app/tsconfig.json" } },
        },
        rules: {
            // The compiler checks these, and much faster.
            "import/namespace": "off",
            "import/named": "off",
            "import/default": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
            "import/no-cycle": ["error", { ignoreExternal: true }],
            "import/no-restricted-paths": [
                "error",
                {
                    zones: [
                        { target: "core", from: ["app", "server"] },
                        { target: "app", from: "server" },
                        { target: "server", from: "app" },
                        ...appLayers,
                    ],
                },
            ],
        },
    },
    {
        files: ["**/*.ts", "**/*.tsx"],
        ignores: TESTS,
        rules: {
            "@typescript-eslint/explicit-function-return-type": [
                "error",
                { allowExpressions: true },
            ],
        },
    },
    {
        files: ["core/src/**"],
        ignores: TESTS,
        rules: {
            "no-restricted-imports": [
                "error",
                { patterns: ["node:*", "react", "react-*", "expo*"] },
            ],
            "no-restricted-syntax": [
                "error",
                {
                    selector:
                        "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
                    message: "Core has no clock. Take the time as an argument.",
                },
            ],
        },
    },
    {
        files: ["server/src/**/*.ts"],
        ignores: TESTS,
        languageOptions: { parserOptions: { project: "server/tsconfig.json" } },
        rules: { "@typescript-eslint/no-floating-promises": "error" },
    },
    {
        files: NODE_PROGRAMS,
        rules: { "react-hooks/rules-of-hooks": "off", "expo/no-dynamic-env-var": "off" },
    },
    {
        files: TESTS,
        rules: {
            "@typescript-eslint/no-explicit-any": "off",
            "@typescript-eslint/no-require-imports": "off",
        },
    },
);
