import { registerRootComponent } from "expo";
import App from "./App";
import { loadFonts } from "./src/device/fonts/loadFonts";

loadFonts();
registerRootComponent(App);
