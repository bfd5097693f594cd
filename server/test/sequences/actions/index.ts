import type { RouteKey } from "@mortgage/core/api/routes";
import type { Actions } from "../walk";
import accounts from "./accounts";
import addedPart from "./addedPart";
import application from "./application";
import closing from "./closing";
import coBorrower from "./coBorrower";
import conditions from "./conditions";
import contracts from "./contracts";
import desk from "./desk";
import documents from "./documents";
import entry from "./entry";
import letters from "./letters";
import loans from "./loans";
import messages from "./messages";
import milestones from "./milestones";
import paperless from "./paperless";
import people from "./people";
import reading from "./reading";
import signing from "./signing";
import team from "./team";
import terms from "./terms";
import time from "./time";
import tools from "./tools";

/** An action makes one valid change through the real routes, and the same change to the model. */
export const ACTIONS: Actions = {
    ...{
        ...accounts,
        ...people,
        ...coBorrower,
        ...application,
        ...loans,
        ...milestones,
        ...conditions,
    },
    ...{ ...documents, ...signing, ...closing, ...letters, ...messages, ...tools, ...time },
    ...team,
    ...terms,
    ...contracts,
    ...desk,
    ...reading,
    ...paperless,
    ...addedPart,
    ...entry,
};

/** The routes that have no action and no screen, and why. */
export const LEFT_OUT: Partial<Record<RouteKey, string>> = {
    "POST /setup": "It works once, before there is anyone to act.",
    "POST /auth/sign-out": "It ends a sign-in, which no reply shows.",
    "POST /auth/revoke": "It ends a sign-in, which no reply shows.",
    "POST /auth/second-step": "It starts a sign-in, and everyone here keeps their first.",
    "POST /auth/second-step/enrolment": "It is read before sign-in, when nothing polls.",
    "POST /me/recovery-codes": "It takes a new code from the app, which comes every 30 seconds.",
    "GET /me/second-step": "The clock alone changes it, and its screen asks again when refused.",
    "PUT /me/password": "Its hashing would take most of the run.",
    "POST /comparisons/pdf": "It stores nothing.",
    "POST /estimates/read": "It stores nothing.",
    "GET /notifications": "It is the poll that every step ends with.",
    "GET /invites/:code": "It is read before sign-in, when nothing polls.",
    "GET /me/invites/:code": "It is read once, just before the code is used.",
    "GET /me/invitations/:loanId": "It is read once, just before joining.",
    "GET /me/password": "The clock alone changes it, and its form asks again when refused.",
    "GET /health": "It never changes.",
    "GET /openapi.json": "It never changes.",
};
