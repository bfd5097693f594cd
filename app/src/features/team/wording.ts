import type { Contact } from "@mortgage/core/api/accounts";
import { describeDays, staffTitle, type TeammateDays } from "@mortgage/core/loan/team";
import { capitalized } from "@mortgage/core/text/sentences";

export function daysLine(days: TeammateDays): string {
    return capitalized(describeDays(days) || "for good");
}

/** For a choice among colleagues, two of whom may share a name. */
export function optionOf(colleague: Contact): { value: string; label: string; detail: string } {
    const { id, name, email } = colleague;
    return { value: id, label: name, detail: `${staffTitle(colleague)} · ${email}` };
}
