import { hasRight } from "@mortgage/core/loan/rights";
import { accountsArea } from "./accounts";
import { signedInUser } from "./accounts/sessions";
import { applicationArea } from "./application";
import { closingArea } from "./closing";
import { conditionsArea } from "./conditions";
import { contractsArea } from "./contracts";
import { denialsArea } from "./denials";
import { disclosuresArea } from "./disclosures";
import { documentsArea } from "./documents";
import type { Area, Guards } from "./http/call";
import { serviceArea } from "./http/serviceArea";
import { lettersArea } from "./letters";
import { listingsArea } from "./listings";
import { followers } from "./loan/events";
import { loadLoan } from "./loan/store";
import { loanLimitsArea } from "./loanLimits";
import { messagesArea } from "./messages";
import { milestonesArea } from "./milestones";
import { newsArea } from "./news";
import { notesArea } from "./notes";
import { notificationsArea } from "./notifications";
import { paperlessArea } from "./paperless";
import { endStaleLinks } from "./paperless/giftLinks";
import { partnersArea } from "./partners";
import { readingArea } from "./reading";
import { estimatesArea } from "./reading/estimates";
import { findingsArea } from "./reading/routes";
import { followFindings } from "./reading/tellSender";
import type { Job } from "./platform/jobs";
import { scenariosArea } from "./scenarios";
import { signingArea } from "./signing";
import { termsArea } from "./terms";
import { views } from "./views";
import { workflows } from "./workflows";
import { followAddition } from "./workflows/coBorrower/addedPlace";
import { followTermsAndClosing } from "./workflows/followTerms";
import { followLead } from "./workflows/people/leads";
import { settleTeams, settleTeamsFor } from "./workflows/team/teammates";

for (const follower of [
    followTermsAndClosing,
    endStaleLinks,
    followLead,
    followAddition,
    followFindings,
])
    followers.add(follower);

const AREAS: Area[] = [
    serviceArea,
    accountsArea,
    notificationsArea,
    workflows,
    views,
    applicationArea,
    milestonesArea,
    conditionsArea,
    documentsArea,
    readingArea,
    estimatesArea,
    findingsArea,
    disclosuresArea,
    signingArea,
    paperlessArea,
    closingArea,
    lettersArea,
    termsArea,
    contractsArea,
    denialsArea,
    partnersArea,
    scenariosArea,
    loanLimitsArea,
    messagesArea,
    notesArea,
    listingsArea,
    newsArea,
];

const guards: Guards = {
    async authenticate(services, request) {
        const user = await signedInUser(services, request);
        if (user) await settleTeamsFor(services, user);
        return user;
    },
    async isOnLoan(ctx, loanId) {
        const loan = await loadLoan(ctx, loanId);
        return loan !== undefined && hasRight(ctx.user.id, loan, "talk");
    },
};

/** So that no job mails or signs for a teammate whose days have ended. */
function afterTeams(job: Job): Job {
    return { ...job, run: (services) => settleTeams(services).then(() => job.run(services)) };
}

export const PRODUCT = {
    areas: AREAS.map((area): Area => ({ ...area, jobs: area.jobs?.map(afterTeams) })),
    guards,
};
