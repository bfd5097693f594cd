import { resetPhone } from "./phone";

process.env.EXPO_PUBLIC_API_URL = "https://lender.example.com";
// React records a stack for each element that it makes, and Jest asks for 100 frames.
Error.stackTraceLimit = 12;
// Node's would turn a phone's `{uri, name, type}` into text.
globalThis.FormData = require("react-native/Libraries/Network/FormData").default;

jest.mock("@react-native-async-storage/async-storage", () => require("./phone").asyncStorage);
jest.mock("@react-native-community/netinfo", () => require("./phone").netInfo);
jest.mock("expo-secure-store", () => require("./phone").secureStore);
jest.mock("expo-linking", () => require("./phone").linking);
jest.mock("react-native/Libraries/AppState/AppState", () => ({
    __esModule: true,
    default: require("./phone").appState,
}));
jest.mock("expo-sharing", () => require("./nativeSharing"));
jest.mock("expo-crypto", () => require("./nativeCrypto"));
jest.mock("expo-file-system", () => ({
    ...jest.requireActual("expo-file-system"),
    ...require("./nativeTransfers"),
}));
// Whoever is asked where a file is answers "Files", unless a test says otherwise.
jest.mock("react-native/Libraries/ActionSheetIOS/ActionSheetIOS", () => ({
    __esModule: true,
    default: {
        showActionSheetWithOptions: jest.fn(({ options }, choose) =>
            choose(options.indexOf("Files")),
        ),
    },
}));
// Only the sheet uses it, and the gesture handler does without.
jest.mock("react-native-reanimated", () => ({}));
jest.mock("@/device/accessibility/reduceMotion", () => ({ isMotionReduced: () => true }));
jest.mock("@gorhom/bottom-sheet", () => require("./nativeSheet"));
jest.mock("react-native-keyboard-controller", () =>
    require("react-native-keyboard-controller/jest"),
);
jest.mock(
    "react-native-safe-area-context",
    () => require("react-native-safe-area-context/jest/mock").default,
);
// No test may reach a network: a client that `fakeServer` has not taken over is offline.
jest.mock("axios", () => {
    const axios = jest.requireActual("axios");
    axios.defaults.adapter = () => Promise.reject(new Error("Network Error"));
    return axios;
});

// The app is idle only when a test says so, by calling what this was given.
Object.assign(globalThis, { requestIdleCallback: jest.fn(), cancelIdleCallback: jest.fn() });

beforeEach(resetPhone);
// A sign-in that a failed test left would poll for ever, and Jest would never exit.
afterAll(() => require("@/data/session/session").closeScope());
