const { withMainActivity } = require("expo/config-plugins");

const SUPER_CALL = "    super.onCreate(null)";
const FORGET = `    val fromRecents =
      (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || fromRecents) {
      intent = android.content.Intent(android.content.Intent.ACTION_MAIN).setComponent(componentName)
    }
`;

/** Android hands an activity its first link or share again when it rebuilds it, or opens it from Recents. */
module.exports = function withFreshIntents(config) {
    return withMainActivity(config, (mod) => {
        const source = mod.modResults.contents.replace(FORGET, "");
        if (!source.includes(SUPER_CALL)) throw new Error("MainActivity.onCreate has changed.");
        mod.modResults.contents = source.replace(SUPER_CALL, FORGET + SUPER_CALL);
        return mod;
    });
};
