import { expect } from "vitest";
import { readsMessage, talks } from "../model";
import type { Screens } from "../screens";
import type { Walk } from "../walk";

const SAMPLE_SSN = /\b512-?44-?8391\b/;

/** Nobody gets what their part does not allow, and everybody gets what it does. */
export function checkPrivacy(walk: Walk, screens: Screens): void {
    const { user } = screens;
    const closed = walk.loans.filter((loan) => !talks(user, loan));
    for (const { url, status, text, allowed, loan } of screens.all) {
        const where = `${user.label}'s ${url}`;
        const refusals = loan && !talks(user, loan) ? [404] : [403, 404];
        if (!(allowed ? [200] : refusals).includes(status))
            expect.fail(`${where} answered ${status}: ${text}`);
        walk.secrets.expectKeptFrom(user, text, url);
        const named = closed.find(
            ({ id, everNamed }) => text.includes(id) && !(url === "/home" && everNamed.has(user)),
        );
        if (named) expect.fail(`${where} names ${named.label}: ${text}`);
        if (SAMPLE_SSN.test(text)) expect.fail(`${where} holds an SSN`);
    }
    for (const loan of screens.loans) {
        const thread = screens.get("GET /loans/:id/messages", loan);
        if (!thread) continue;
        const readable = loan.messages.filter((message) => readsMessage(user, loan, message));
        expect(
            thread.items.map(({ id }) => id),
            `${user.label}'s messages on ${loan.label}`,
        ).toEqual(
            readable
                .map(({ id }) => id)
                .reverse()
                .slice(0, 50),
        );
    }
}

/** Mail is not private, so it holds nothing that anyone typed, but for who invites a co-borrower. */
export function checkMail(walk: Walk): void {
    for (const { label, caller } of walk.users) {
        const mail = walk.server
            .mailTo(caller.user.email)
            .join()
            .replaceAll(caller.user.email, "")
            .replace(/\S+ has named you/g, "");
        expect(walk.secrets.foundIn(mail), `mail to ${label}`).toEqual([]);
    }
}
