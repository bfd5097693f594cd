import { createAccountTables } from "../accounts/tables";
import { createApplicationTables } from "../application/tables";
import { createConditionTables } from "../conditions/tables";
import { createDocumentTables } from "../documents/tables";
import { createNotificationTables } from "../events/tables";
import { createLetterTables } from "../letters/tables";
import { createListingTables } from "../listings/tables";
import { createLoanTables } from "../loan/tables";
import { createMessageTables } from "../messages/tables";
import { createMilestoneTables } from "../milestones/tables";
import { createNewsTables } from "../news/tables";
import { createPartnerTables } from "../partners/tables";
import type { Migrations } from "../platform/database/migrate";
import { createPlatformTables } from "../platform/tables";
import { createScenarioTables } from "../scenarios/tables";
import { rebuildLoanRecord } from "./loanRecord";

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
};
