import { accountsArea } from "./accounts";
import { applicationArea } from "./application";
import { conditionsArea } from "./conditions";
import { deletionArea } from "./workflows/deletion";
import { documentsArea } from "./documents";
import { exportsArea } from "./views/exports";
import { lettersArea } from "./letters";
import { listingsArea } from "./listings";
import { loansArea } from "./workflows/loans";
import { messagesArea } from "./messages";
import { milestonesArea } from "./milestones";
import { newsArea } from "./news";
import { notificationsArea } from "./notifications";
import { partnersArea } from "./partners";
import { scenariosArea } from "./scenarios";
import type { Area } from "./http/call";
import { serviceArea } from "./http/serviceArea";

export const AREAS: Area[] = [
    serviceArea,
    accountsArea,
    notificationsArea,
    loansArea,
    applicationArea,
    milestonesArea,
    conditionsArea,
    documentsArea,
    lettersArea,
    partnersArea,
    scenariosArea,
    messagesArea,
    listingsArea,
    newsArea,
    exportsArea,
    deletionArea,
];
