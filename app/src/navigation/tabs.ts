import type { Role } from "@mortgage/core/loan/kinds";

export const TABS_OF = {
    borrower: ["Loan", "Tools", "Listings", "Messages", "More"],
    agent: ["Clients", "Tools", "Listings", "Messages", "More"],
    officer: ["Pipeline", "Partners", "Messages", "News", "More"],
} as const satisfies Record<Role, readonly string[]>;

export type TabName = (typeof TABS_OF)[Role][number];

const TAB_NAMES = new Set<string>(Object.values(TABS_OF).flat());

export function isTab(name: string): name is TabName {
    return TAB_NAMES.has(name);
}
