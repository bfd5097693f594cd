/** Hosts that deliver to another's mailboxes. */
const SAME_HOST = new Map([
    ["googlemail.com", "gmail.com"],
    ["me.com", "icloud.com"],
    ["mac.com", "icloud.com"],
    ["pm.me", "proton.me"],
    ["protonmail.com", "proton.me"],
]);

function mailboxOf(address: string): string {
    const [given, givenHost = ""] = address.toLowerCase().split("@");
    const host = SAME_HOST.get(givenHost) ?? givenHost;
    const [name] = given.split("+");
    return `${host === "gmail.com" ? name.replaceAll(".", "") : name}@${host}`;
}

/** Whether two e-mail addresses are plainly one inbox, as with a `+tag` or Gmail's dots. */
export function isSameMailbox(one: string, other: string): boolean {
    return mailboxOf(one) === mailboxOf(other);
}
