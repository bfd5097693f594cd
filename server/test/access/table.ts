import accounts from "./accounts";
import addedPart from "./addedPart";
import application from "./application";
import closing from "./closing";
import coBorrower from "./coBorrower";
import conditions from "./conditions";
import contracts from "./contracts";
import deletion from "./deletion";
import desk from "./desk";
import documents from "./documents";
import estimates from "./estimates";
import exported from "./exports";
import letters from "./letters";
import listings from "./listings";
import loanLimits from "./loanLimits";
import loans from "./loans";
import messages from "./messages";
import milestones from "./milestones";
import news from "./news";
import notifications from "./notifications";
import paperless from "./paperless";
import partners from "./partners";
import scenarios from "./scenarios";
import secondStep from "./secondStep";
import signing from "./signing";
import team from "./team";
import terms from "./terms";
import type { AccessCases } from "./cases";

export const ACCESS_TABLE: AccessCases = {
    ...accounts,
    ...secondStep,
    ...notifications,
    ...loans,
    ...team,
    ...application,
    ...milestones,
    ...conditions,
    ...documents,
    ...estimates,
    ...closing,
    ...desk,
    ...signing,
    ...paperless,
    ...letters,
    ...terms,
    ...contracts,
    ...partners,
    ...coBorrower,
    ...addedPart,
    ...scenarios,
    ...loanLimits,
    ...messages,
    ...listings,
    ...news,
    ...exported,
    ...deletion,
};
