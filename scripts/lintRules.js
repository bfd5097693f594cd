// The project's own rules for Oxlint.

/**
 * A rule that refuses whatever one of the selectors matches.
 * @param {string[]} selectors
 * @param {string} message
 * @returns {object}
 */
function refusing(selectors, message) {
    return {
        /** @param {{ report: (problem: object) => void }} context */
        create: (context) => ({
            [selectors.join(", ")]: (/** @type {object} */ node) =>
                context.report({ node, message }),
        }),
    };
}

/** @type {(side: string) => string} */
const isRole = (side) =>
    `:matches(${["name", "property.name", "expression.property.name"].map((at) => `[${side}.${at}=/^role$|Role$/]`).join(", ")})`;

/** @type {(side: string) => string} */
const isEnv = (side) => `[${side}.object.name="process"][${side}.property.name="env"]`;

export default {
    meta: { name: "project" },
    rules: {
        "no-role-comparison": refusing(
            [
                `BinaryExpression[operator=/^[!=]=/][right.raw=/^"/]${isRole("left")}`,
                `BinaryExpression[operator=/^[!=]=/][left.raw=/^"/]${isRole("right")}`,
                `SwitchStatement${isRole("discriminant")}`,
            ],
            "Ask for a right, with `rights.includes` or `accountMay`. Where only wording differs, use a table keyed by role.",
        ),
        "no-clock": refusing(
            [
                "MemberExpression[object.name='Date'][property.name='now']",
                "NewExpression[callee.name='Date'][arguments.length=0]",
            ],
            "Core has no clock. Take the time as an argument.",
        ),
        "no-indirect-env": refusing(
            [
                `MemberExpression[computed=true]${isEnv("object")}`,
                `VariableDeclarator[id.type="ObjectPattern"]${isEnv("init")}`,
            ],
            "A build fills in a setting only where it is written out as `process.env.NAME`.",
        ),
    },
};
