import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import tseslint from "typescript-eslint";

const TESTS = ["**/*.test.*", "*/test/**", "e2e/**"];
const NODE_PROGRAMS = ["server/**", "e2e/**", "bench/**", "scripts/**", "*.config.*"];

/** What Node and browsers have, and a phone's Hermes, with Expo's additions, has not. */
const NOT_ON_PHONES = [
    { property: "toSorted" },
    { property: "toBase64" },
    { property: "throwIfAborted" },
    ...[
        "Array.fromAsync",
        "Object.groupBy",
        "Map.groupBy",
        "Uint8Array.fromBase64",
        "Intl.DisplayNames",
        "Intl.ListFormat",
        "Intl.Locale",
        "Intl.PluralRules",
        "Intl.RelativeTimeFormat",
        "Intl.Segmenter",
        "Intl.supportedValuesOf",
    ].map((name) => ({ object: name.split(".")[0], property: name.split(".")[1] })),
].map((member) => ({ ...member, message: "Phones lack it." }));

const NAMED_ROLE = "/^role$|Role$/";
const isRole = (side) =>
    `:matches(${["name", "property.name", "expression.property.name"].map((at) => `[${side}.${at}=${NAMED_ROLE}]`).join(", ")})`;

const ROLE_COMPARED = {
    selector: [
        `BinaryExpression[operator=/^[!=]=/][right.raw=/^"/]${isRole("left")}`,
        `BinaryExpression[operator=/^[!=]=/][left.raw=/^"/]${isRole("right")}`,
        `SwitchStatement${isRole("discriminant")}`,
    ].join(", "),
    message:
        "Ask for a right, with `rights.includes` or `accountMay`. Where only wording differs, use a table keyed by role.",
};

/** Oxlint runs them, many times faster. */
const REACT_RULES_OFF = Object.fromEntries(
    expo
        .flatMap(({ rules = {} }) => Object.keys(rules))
        .filter((name) => name.startsWith("react"))
        .map((name) => [name, "off"]),
);

export default defineConfig(
    globalIgnores(["**/dist", "**/.expo", "app/android", "app/ios", "data", "test-results"]),
    expo,
    { files: ["**/*.ts", "**/*.tsx"], rules: tseslint.configs.recommended.at(-1).rules },
    {
        rules: {
            ...REACT_RULES_OFF,
            "import/no-duplicates": "off",
            // The compiler checks these, and much faster.
            "import/no-unresolved": "off",
            "import/export": "off",
            "import/namespace": "off",
            "import/named": "off",
            "import/default": "off",
            "import/no-named-as-default": "off",
            "import/no-named-as-default-member": "off",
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
        files: ["*/src/**", "app/App.tsx"],
        ignores: TESTS,
        rules: { "no-restricted-syntax": ["error", ROLE_COMPARED] },
    },
    {
        files: ["core/src/**"],
        ignores: TESTS,
        rules: {
            "no-restricted-imports": [
                "error",
                { patterns: ["node:*", "react", "react-*", "expo*", "zod/*"] },
            ],
            "no-restricted-syntax": [
                "error",
                ROLE_COMPARED,
                {
                    selector:
                        "MemberExpression[object.name='Date'][property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
                    message: "Core has no clock. Take the time as an argument.",
                },
            ],
        },
    },
    {
        files: ["core/src/**", "app/src/**"],
        ignores: [...TESTS, "**/*.web.*"],
        rules: {
            "no-restricted-properties": [
                "error",
                ...NOT_ON_PHONES,
                { property: "formatToParts", message: "For a number it crashes on iOS." },
                {
                    object: "Image",
                    property: "getSize",
                    message: "Android refuses data addresses.",
                },
            ],
            "no-restricted-globals": [
                "error",
                ...["crypto", "document", "Iterator", "localStorage", "location"].map((name) => ({
                    name,
                    message: "Phones lack it.",
                })),
            ],
        },
    },
    {
        files: ["app/**"],
        rules: {
            "no-restricted-imports": [
                "error",
                { patterns: [{ group: ["zod/*"], message: "Metro would bundle a second zod." }] },
            ],
        },
    },
    {
        files: NODE_PROGRAMS,
        rules: {
            "expo/no-dynamic-env-var": "off",
            "expo/no-env-var-destructuring": "off",
        },
    },
    {
        files: TESTS,
        rules: {
            "@typescript-eslint/no-explicit-any": "off",
            "@typescript-eslint/no-require-imports": "off",
        },
    },
);
