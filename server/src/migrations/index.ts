import { createAccountTables } from "./firstTables/accounts";
import { createApplicationTables } from "./firstTables/application";
import { createConditionTables } from "./firstTables/conditions";
import { createDocumentTables } from "./firstTables/documents";
import { createNotificationTables } from "./firstTables/notifications";
import { createLetterTables } from "./firstTables/letters";
import { createListingTables } from "./firstTables/listings";
import { createLoanTables } from "./firstTables/loans";
import { createMessageTables } from "./firstTables/messages";
import { createMilestoneTables } from "./firstTables/milestones";
import { createNewsTables } from "./firstTables/news";
import { createPartnerTables } from "./firstTables/partners";
import type { Migrations } from "../platform/database/migrate";
import { createPlatformTables } from "./firstTables/platform";
import { createScenarioTables } from "./firstTables/scenarios";
import { createAddedParts } from "./addedParts";
import { addAgenda } from "./agenda";
import { createClosings } from "./closings";
import { addCoBorrowers } from "./coBorrowers";
import { addContracts } from "./contracts";
import { createCountyLimits } from "./countyLimits";
import { addDesk } from "./desk";
import { addDisclosures } from "./disclosures";
import { addDocumentPlaces } from "./documentPlaces";
import { rewordPlacesAndNames } from "./listingPlaces";
import { recordInvitesAndAskers } from "./invitesAndAskers";
import { rebuildLoanRecord } from "./loanRecord";
import { addOwnParts } from "./ownParts";
import { addLoanTerms } from "./loanTerms";
import { addPaperless } from "./paperless";
import { orderFormerTime } from "./formerTime";
import { orderGiftLinkEnds } from "./giftLinkEnds";
import { addPostRevisions } from "./postRevisions";
import { createReadings } from "./readings";
import { freezeScenarioSheets } from "./scenarioSheets";
import { addSecondStepAndLinks } from "./secondStepAndLinks";
import { freezeSignedCopies } from "./signedCopies";
import { addSigning } from "./signing";
import { addUnplacedFiles } from "./unplacedFiles";
import { addTeammates } from "./teammates";
import { addVerifiedFigures } from "./verifiedFigures";

/** A released step never changes: add a new one after the last. */
export const MIGRATIONS: Migrations = {
    "001-platform": createPlatformTables,
    "002-accounts": createAccountTables,
    "003-loans": createLoanTables,
    "004-notifications": createNotificationTables,
    "005-application": createApplicationTables,
    "006-milestones": createMilestoneTables,
    "007-conditions": createConditionTables,
    "008-documents": createDocumentTables,
    "009-letters": createLetterTables,
    "010-partners": createPartnerTables,
    "011-scenarios": createScenarioTables,
    "012-messages": createMessageTables,
    "013-listings": createListingTables,
    "014-news": createNewsTables,
    "015-loan-record": rebuildLoanRecord,
    "016-signed-copies": freezeSignedCopies,
    "017-post-revisions": addPostRevisions,
    "018-scenario-sheets": freezeScenarioSheets,
    "020-document-places": addDocumentPlaces,
    "021-invites-and-askers": recordInvitesAndAskers,
    "022-listing-places": rewordPlacesAndNames,
    "023-county-limits": createCountyLimits,
    "024-verified-figures": addVerifiedFigures,
    "025-disclosures": addDisclosures,
    "026-own-parts": addOwnParts,
    "027-co-borrowers": addCoBorrowers,
    "028-signing": addSigning,
    "029-contracts": addContracts,
    "030-loan-terms": addLoanTerms,
    "031-closings": createClosings,
    "032-paperless": addPaperless,
    "033-added-parts": createAddedParts,
    "034-readings": createReadings,
    "036-unplaced-files": addUnplacedFiles,
    "038-agenda": addAgenda,
    "039-desk": addDesk,
    "040-teammates": addTeammates,
    "041-second-step-and-links": addSecondStepAndLinks,
    "042-former-time": orderFormerTime,
    "043-gift-link-ends": orderGiftLinkEnds,
};
