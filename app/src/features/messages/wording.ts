import type { Contact, User } from "@mortgage/core/api/accounts";
import type { Thread } from "@mortgage/core/api/messages";
import { firstName } from "@/utils/names";

export function othersIn(thread: Thread | undefined, user: User): Contact[] {
    return thread?.readers.filter(({ id }) => id !== user.id).reverse() ?? [];
}

/** A borrower's thread is named for whom it reaches, and anyone else's for its borrower. */
export function threadTitle(thread: Thread, user: User): string {
    if (user.role !== "borrower") return thread.borrowerName;
    const names = othersIn(thread, user).map(({ name }) => name);
    return (names.length > 1 ? names.map(firstName) : names).join(" and ") || "Your loan";
}

export function whoReads(others: Contact[] | undefined, hiddenFromAgent: boolean): string {
    if (!others)
        return hiddenFromAgent ? "No agent will see this" : "Everyone on this loan will see this";
    const readers = others.filter(({ role }) => !hiddenFromAgent || role !== "agent");
    const [first, second] = readers.map(({ name }) => firstName(name));
    if (second) return `${first} and ${second} will see this`;
    return first ? `Only ${first} will see this` : "Nobody else is on this loan";
}
