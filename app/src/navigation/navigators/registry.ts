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
import { teamArea } from "../routes/team";
import { termsArea } from "../routes/terms";
import { toolsArea } from "../routes/tools";
import type { Screens } from "../params";
import { isTab, type Persona, type TabName, TABS_OF } from "../tabs";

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
    ...teamArea,
    ...termsArea,
    ...messagesArea,
    ...accountArea,
    ...scanArea,
    ...signingArea,
    ...listingsArea,
};

export type AnyEntry = ScreenEntry<object>;
const ENTRIES = AREAS as Record<string, AnyEntry>;

export function tabsFor(role: Persona): [TabName, AnyEntry][] {
    return TABS_OF[role].filter((name) => ENTRIES[name]).map((name) => [name, ENTRIES[name]]);
}

function mayOpen(persona: Persona, { roles, licensed }: AnyEntry): boolean {
    if (persona !== "processor") return roles?.includes(persona) ?? true;
    return !licensed && (roles?.includes("officer") ?? true);
}

export function stackFor(role: Persona): [string, AnyEntry][] {
    return Object.entries(ENTRIES).filter(([name, entry]) => !isTab(name) && mayOpen(role, entry));
}
