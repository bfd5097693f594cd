module.exports = (api) => {
    // Paper's plugin imports its components one by one, which Jest has no need of.
    const plugins = api.env("test") ? [] : ["react-native-paper/babel"];
    return { presets: ["babel-preset-expo"], plugins };
};
