import type { Role } from "@mortgage/core/loan/kinds";
import type { Area, ScreenEntry } from "./area";
import { accountArea } from "./areas/account";
import { applicationArea } from "./areas/application";
import { documentsArea } from "./areas/documents";
import { lettersArea } from "./areas/letters";
import { listingsArea } from "./areas/listings";
import { loanArea } from "./areas/loan";
import { messagesArea } from "./areas/messages";
import { scanArea } from "./areas/scan";
import { toolsArea } from "./areas/tools";
import type { Screens } from "./params";
import { isTab, type TabName, TABS_OF } from "./tabs";

const AREAS: Area<Screens> = {
    ...loanArea,
    ...documentsArea,
    ...applicationArea,
    ...lettersArea,
    ...toolsArea,
    ...messagesArea,
    ...accountArea,
    ...scanArea,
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
