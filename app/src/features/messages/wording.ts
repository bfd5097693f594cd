import type { Contact, User } from "@mortgage/core/api/accounts";
import type { Thread } from "@mortgage/core/api/messages";
import { accountMay } from "@mortgage/core/loan/rights";
import { firstName } from "@/utils/names";
import { borrowerNames } from "@/features/coBorrower/wording";
import { listInWords } from "@mortgage/core/text/sentences";

export function othersIn(thread: Thread | undefined, user: User): Contact[] {
    return thread?.readers.filter(({ id }) => id !== user.id).reverse() ?? [];
}

/** A borrower's thread is named for whom it reaches, and anyone else's for its borrower. */
export function threadTitle(thread: Thread, user: User): string {
    if (!accountMay(user, "apply")) return borrowerNames(thread);
    const names = othersIn(thread, user).map(({ name }) => name);
    return listInWords(names.length > 1 ? names.map(firstName) : names) || "Your loan";
}

export function agentAmong(readers: Contact[]): Contact | undefined {
    return readers.find((reader) => accountMay(reader, "refer"));
}

/** `toJoin` is a co-borrower who has not signed in yet. */
export function whoReads(readers: Contact[], toJoin: string | null): string {
    const names = readers.map(({ name }) => firstName(name));
    if (names.length === 0) return "Nobody else is on this loan";
    const now = `${listInWords(names)} will see this`;
    if (toJoin) return `${now}, and ${firstName(toJoin)} on joining`;
    return names.length > 1 ? now : `Only ${now}`;
}

export function whyPrivate(agentName: string): string {
    return `${firstName(agentName)} wasn't shown as a reader when this was written, so it stays private.`;
}
