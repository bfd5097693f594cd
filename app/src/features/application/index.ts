// One entry for all of these: on the web, code that two lazy entries share loads at start-up.
export { default as AddedPart } from "../coBorrower/added/AddedPartScreen";
export { default as Amend } from "./screens/AmendScreen";
export { default as Copy } from "./screens/CopyScreen";
export { default as Receipt } from "./screens/ReceiptScreen";
export { default as Standing } from "./screens/StandingScreen";
export { default as Wizard } from "./screens/WizardScreen";
export { DraftVerdict, openReview } from "./components/DraftVerdict";
export { isDone } from "./draftAnswers";
export { OtherBorrower } from "./components/OtherBorrower";
export { headlineOf, jointOf } from "./turns";
