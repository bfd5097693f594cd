import { registerRootComponent } from "expo";
import { config } from "zod";
import App from "./App";
import { loadFonts } from "./src/device/fonts/loadFonts";

// The web build's content policy forbids the code that zod would otherwise try to compile.
config({ jitless: true });
loadFonts();
registerRootComponent(App);
