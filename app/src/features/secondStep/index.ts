// One lazy chunk: code that two chunks share would load at start-up.
export { default as SecondStep } from "./screens/SecondStepScreen";
export { default as SecondStepSettings } from "./screens/SecondStepSettingsScreen";
