import type { z } from "zod";
import { accountRoutes } from "./accounts";
import { addedPartRoutes } from "./addedPart";
import { applicationRoutes } from "./application";
import { closingRoutes } from "./closing";
import { coBorrowerRoutes } from "./coBorrower";
import { conditionRoutes } from "./conditions";
import { contractRoutes } from "./contracts";
import { deletionRoutes } from "./deletion";
import { denialRoutes } from "./denials";
import { disclosureRoutes } from "./disclosures";
import { documentRoutes } from "./documents";
import { homeRoutes } from "./home";
import { leadRoutes } from "./leads";
import { letterRoutes } from "./letters";
import { listingRoutes } from "./listings";
import { loanLimitRoutes } from "./loanLimits";
import { loanRoutes } from "./loans";
import { messageRoutes } from "./messages";
import { milestoneRoutes } from "./milestones";
import { newsRoutes } from "./news";
import { noteRoutes } from "./notes";
import { notificationRoutes } from "./notifications";
import { paperlessRoutes } from "./paperless";
import { partnerRoutes } from "./partners";
import { pipelineRoutes } from "./pipeline";
import { qualifyingRoutes } from "./qualifying";
import { estimateRoutes } from "./estimates";
import { readingRoutes } from "./reading";
import { reviewRoutes } from "./review";
import { scenarioRoutes } from "./scenarios";
import { secondStepRoutes } from "./secondStep";
import { serviceRoutes } from "./service";
import { signingRoutes } from "./signing";
import { teamRoutes } from "./team";
import { termsRoutes } from "./terms";

/** Every route of the API. The app imports only the types below, never this value. */
export const routes = {
    ...accountRoutes,
    ...secondStepRoutes,
    ...notificationRoutes,
    ...loanRoutes,
    ...teamRoutes,
    ...denialRoutes,
    ...homeRoutes,
    ...pipelineRoutes,
    ...applicationRoutes,
    ...qualifyingRoutes,
    ...milestoneRoutes,
    ...conditionRoutes,
    ...documentRoutes,
    ...readingRoutes,
    ...estimateRoutes,
    ...disclosureRoutes,
    ...reviewRoutes,
    ...noteRoutes,
    ...leadRoutes,
    ...signingRoutes,
    ...paperlessRoutes,
    ...closingRoutes,
    ...letterRoutes,
    ...termsRoutes,
    ...contractRoutes,
    ...partnerRoutes,
    ...coBorrowerRoutes,
    ...addedPartRoutes,
    ...scenarioRoutes,
    ...loanLimitRoutes,
    ...messageRoutes,
    ...listingRoutes,
    ...newsRoutes,
    ...deletionRoutes,
    ...serviceRoutes,
};

export type Routes = typeof routes;
export type RouteKey = keyof Routes;

type Part = "query" | "body" | "form" | "response";

/** A part of a route as its sender writes it. */
export type Sent<Key extends RouteKey, Name extends Part> =
    Routes[Key] extends Record<Name, infer Schema> ? z.input<Schema> : undefined;

/** A part of a route after validation. */
export type Received<Key extends RouteKey, Name extends Part> =
    Routes[Key] extends Record<Name, infer Schema> ? z.output<Schema> : undefined;
