import type { Role } from "@mortgage/core/loan/kinds";
import type { Area, ScreenEntry } from "../routes/screenEntry";
import { accountArea } from "../routes/account";
import { applicationArea } from "../routes/application";
import { contractArea } from "../routes/contract";
import { coBorrowerArea } from "../routes/coBorrower";
import { deskArea } from "../routes/desk";
import { documentsArea } from "../routes/documents";
import { lettersArea } from "../routes/letters";
import { listingsArea } from "../routes/listings";
import { loanArea } from "../routes/loan";
import { messagesArea } from "../routes/messages";
import { paperlessArea } from "../routes/paperless";
import { scanArea } from "../routes/scan";
import { signingArea } from "../routes/signing";
import { termsArea } from "../routes/terms";
import { toolsArea } from "../routes/tools";
import type { Screens } from "../params";
import { isTab, type TabName, TABS_OF } from "../tabs";

const AREAS: Area<Screens> = {
    ...loanArea,
    ...documentsArea,
    ...deskArea,
    ...applicationArea,
    ...coBorrowerArea,
    ...lettersArea,
    ...contractArea,
    ...toolsArea,
    ...paperlessArea,
    ...termsArea,
    ...messagesArea,
    ...accountArea,
    ...scanArea,
    ...signingArea,
    ...listingsArea,
};

export type AnyEntry = ScreenEntry<object>;
const ENTRIES = AREAS as Record<string, AnyEntry>;

export function tabsFor(role: Role): [TabName, AnyEntry][] {
    return TABS_OF[role].filter((name) => ENTRIES[name]).map((name) => [name, ENTRIES[name]]);
}

export function stackFor(role: Role): [string, AnyEntry][] {
    return Object.entries(ENTRIES).filter(
        ([name, { roles }]) => !isTab(name) && (roles?.includes(role) ?? true),
    );
}
