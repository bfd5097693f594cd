import type { Role } from "@mortgage/core/loan/kinds";
import { isProcessor } from "@mortgage/core/loan/rights";

/** Whose screens someone gets. A processor has an officer's, but for those that are `licensed`. */
export type Persona = Role | "processor";

export function personaOf(user: { role: Role; nmls: string | null }): Persona {
    return isProcessor(user) ? "processor" : user.role;
}

export const TABS_OF = {
    borrower: ["Loan", "Tools", "Listings", "Messages", "More"],
    agent: ["Clients", "Tools", "Listings", "Messages", "More"],
    officer: ["Pipeline", "Partners", "Messages", "News", "More"],
    processor: ["Pipeline", "Messages", "More"],
} as const satisfies Record<Persona, readonly string[]>;

export type TabName = (typeof TABS_OF)[Role][number];

const TAB_NAMES = new Set<string>(Object.values(TABS_OF).flat());

export function isTab(name: string): name is TabName {
    return TAB_NAMES.has(name);
}
