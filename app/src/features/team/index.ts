// One entry, so that what these screens share stays out of the app's start.
export { default as Handover } from "./screens/HandoverScreen";
export { default as LoanTeam } from "./screens/LoanTeamScreen";
export { default as Team } from "./screens/TeamScreen";
export { HandoverSheet } from "./components/HandoverSheet";
