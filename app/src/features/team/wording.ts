import type { Contact } from "@mortgage/core/api/accounts";
import { describeDays, staffTitle, type TeammateDays } from "@mortgage/core/loan/team";

export function daysLine(days: TeammateDays): string {
    const words = describeDays(days) || "for good";
    return words[0].toUpperCase() + words.slice(1);
}

/** For a choice among colleagues, two of whom may share a name. */
export function optionOf(colleague: Contact): { value: string; label: string; detail: string } {
    const { id, name, email } = colleague;
    return { value: id, label: name, detail: `${staffTitle(colleague)} · ${email}` };
}
