import type { Contact, User } from "@mortgage/core/api/accounts";
import type { Thread } from "@mortgage/core/api/messages";
import { accountMay } from "@mortgage/core/loan/rights";
import { firstName } from "@/utils/names";

export function othersIn(thread: Thread | undefined, user: User): Contact[] {
    return thread?.readers.filter(({ id }) => id !== user.id).reverse() ?? [];
}

/** A borrower's thread is named for whom it reaches, and anyone else's for its borrower. */
export function threadTitle(thread: Thread, user: User): string {
    if (!accountMay(user, "apply")) return thread.borrowerName;
    const names = othersIn(thread, user).map(({ name }) => name);
    return (names.length > 1 ? names.map(firstName) : names).join(" and ") || "Your loan";
}

export function agentAmong(readers: Contact[]): Contact | undefined {
    return readers.find((reader) => accountMay(reader, "refer"));
}

export function whoReads(readers: Contact[]): string {
    const [first, second] = readers.map(({ name }) => firstName(name));
    if (second) return `${first} and ${second} will see this`;
    return first ? `Only ${first} will see this` : "Nobody else is on this loan";
}

export function whyPrivate(agentName: string): string {
    return `${firstName(agentName)} wasn't shown as a reader when this was written, so it stays private.`;
}
