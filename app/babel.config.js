/** Jest runs CommonJS, which has no `import()`. */
function importAsRequire({ template, types }) {
    return {
        visitor: {
            CallExpression(path) {
                if (!types.isImport(path.node.callee)) return;
                const [name] = path.node.arguments;
                path.replaceWith(
                    template.expression.ast`Promise.resolve().then(() => require(${name}))`,
                );
            },
        },
    };
}

module.exports = (api) => ({
    presets: ["babel-preset-expo"],
    plugins: [api.env("test") ? importAsRequire : "react-native-paper/babel"],
});
