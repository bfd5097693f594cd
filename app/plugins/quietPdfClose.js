const { withMainApplication } = require("expo/config-plugins");

const SUPER_CALL = "    super.onCreate()\n";
const HANDLER = `    val onCrash = Thread.getDefaultUncaughtExceptionHandler()
    Thread.setDefaultUncaughtExceptionHandler { thread, error ->
      val lostItsFile = error is IllegalStateException || error is NullPointerException
      if (thread.name != "PDF renderer" || !lostItsFile) onCrash?.uncaughtException(thread, error)
    }
`;

/**
 * Android's PDF viewer closes its file under the thread that draws it, which then throws. That
 * thread has been told to quit already, so it may end without taking the app with it.
 */
module.exports = function withQuietPdfClose(config) {
    return withMainApplication(config, (mod) => {
        const source = mod.modResults.contents.replace(HANDLER, "");
        if (!source.includes(SUPER_CALL)) throw new Error("MainApplication.onCreate has changed.");
        mod.modResults.contents = source.replace(SUPER_CALL, SUPER_CALL + HANDLER);
        return mod;
    });
};
