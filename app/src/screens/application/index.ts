// One entry for all four: on the web, code that two lazy entries share loads at start-up.
export { default as Amend } from "./AmendScreen";
export { default as Copy } from "./CopyScreen";
export { default as Receipt } from "./ReceiptScreen";
export { default as Wizard } from "./WizardScreen";
