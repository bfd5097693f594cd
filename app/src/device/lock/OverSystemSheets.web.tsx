export { Fragment as OverSystemSheets } from "react";
