import type { AskedGift, GiftLink } from "@mortgage/core/api/paperless";
import {
    GIFT_LINK_DAYS,
    giftLetterOf,
    isStillTrue,
    type GiftLetter,
    type GiftLinkEnd,
    type GiftLinkState,
} from "@mortgage/core/conditions/giftLetter";
import type { Application } from "@mortgage/core/loan/application/schema";
import { ruleOf, type EventType } from "@mortgage/core/loan/events/table";
import { isFinal } from "@mortgage/core/loan/status";
import { DAY, formatDay, shiftDay, type Day } from "@mortgage/core/time/days";
import { lenderToday, loadLender } from "../accounts/lender";
import { currentApplication } from "../application/store";
import {
    checkUncleared,
    conditionsOf,
    findCondition,
    type StoredCondition,
} from "../conditions/store";
import type { Api, UserTx } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { countAttempt, type AttemptLimit } from "../platform/attempts";
import { conflict, invalidField, notFound } from "../platform/errors";
import { idAfter, newToken } from "../platform/ids";
import { queueMail } from "../platform/mail";
import type { Services, Tx } from "../platform/services";
import { inReview, wantedUnder } from "./answers";
import type { GiftLinkRow, GiftLinkWords } from "./tables";

const LINKS: AttemptLimit = {
    name: "gift links",
    most: 30,
    window: DAY,
    refusal: "Too many links.",
};
const TOO_MANY_MAILS = "Too many e-mails. You can share the link instead.";
const MAILS: AttemptLimit = { name: "gift mails", most: 5, window: DAY, refusal: TOO_MANY_MAILS };

export function tokenHash({ cipher }: Services, token: string): string {
    return cipher.digest("gift link", token);
}

export function wordsOfLink({ cipher }: Services, row: GiftLinkRow): GiftLinkWords {
    return cipher.open<GiftLinkWords>(row.sealed, row.id);
}

export function stateOf({ endedAs, lastDay }: GiftLinkRow, today: Day): GiftLinkState {
    return endedAs ?? (lastDay < today ? "expired" : "open");
}

export async function endLink(
    tx: Tx,
    id: string,
    endedAs: GiftLinkEnd,
    details?: Partial<Pick<GiftLinkRow, "documentId" | "storageKey" | "unneededSince">>,
): Promise<void> {
    await tx.db
        .updateTable("giftLinks")
        .set({ endedAs, endedAt: tx.now(), ...details })
        .where("id", "=", id)
        .where("endedAs", "is", null)
        .execute();
}

/** Another amount gets a new condition, which shows what became of the old one's link until it has its own. */
async function latestLink(
    services: Services,
    { id, loanId }: StoredCondition,
    giftId: string,
    letter: GiftLetter,
): Promise<GiftLink | null> {
    const rows = await services.db
        .selectFrom("giftLinks")
        .selectAll()
        .where("loanId", "=", loanId)
        .where("giftId", "=", giftId)
        .orderBy("id", "desc")
        .execute();
    const row = rows.find(({ conditionId }) => conditionId === id) ?? rows[0];
    if (!row) return null;
    const { giver, email, letter: asSent } = wordsOfLink(services, row);
    const isSigned = row.endedAs === "signed";
    const isOutdated = isSigned ? !isStillTrue(asSent, letter) : row.endedAs === "outdated";
    if (row.conditionId !== id && !isOutdated) return null;
    return {
        ...{ id: row.id, giver, email, lastDay: row.lastDay },
        state: isOutdated ? "outdated" : stateOf(row, await lenderToday(services)),
        signedAt: isSigned ? row.endedAt : null,
        inReview: !isOutdated && Boolean(await inReview(services, row.documentId)),
    };
}

/** A condition that the officer added can be for any gift, and one from release 0.1.0 is for all. */
export async function giftsUnder(
    services: Services,
    condition: StoredCondition,
    application: Application,
): Promise<AskedGift[]> {
    if (condition.template !== "giftLetter") return [];
    const wanted = await wantedUnder(services, condition, application);
    const gifts = application.assets.gifts.filter(
        ({ id }) => wanted?.some(({ subject }) => subject?.id === id) ?? true,
    );
    return Promise.all(
        gifts.map(async (gift) => {
            const letter = giftLetterOf(application, gift);
            const link = await latestLink(services, condition, gift.id!, letter);
            return { conditionId: condition.id, giftId: gift.id!, letter, link };
        }),
    );
}

/** After any change to a loan. The end is stored, so that undoing the change revives no link. */
export async function endStaleLinks(tx: Tx, loan: LoanRecord, type: EventType): Promise<void> {
    if (!ruleOf(type).stale.includes("loan")) return;
    const links = await tx.db
        .selectFrom("giftLinks")
        .selectAll()
        .where("loanId", "=", loan.id)
        .where("endedAs", "is", null)
        .execute();
    if (links.length === 0) return;
    const application = await currentApplication(tx, loan);
    const conditions = await conditionsOf(tx, loan.id);
    const today = await lenderToday(tx);
    const stranded: string[] = [];
    for (const link of links) {
        const gift = application.assets.gifts.find(({ id }) => id === link.giftId);
        const condition = conditions.find(({ id }) => id === link.conditionId);
        const { letter, giver } = wordsOfLink(tx, link);
        if (gift && !isStillTrue(letter, giftLetterOf(application, gift))) {
            await endLink(tx, link.id, "outdated");
            if (stateOf(link, today) === "open") stranded.push(giver);
        } else if (isFinal(loan.status) || !gift || !condition || condition.status === "cleared")
            await endLink(tx, link.id, "unneeded", { unneededSince: loan.version });
    }
    if (stranded.length > 0) await recordEvent(tx, loan, "giftLinksOutdated", { givers: stranded });
}

/** Mail is not private, so it holds no figure and no address of the home. */
async function mailLink(
    tx: UserTx,
    to: string,
    { letter }: GiftLinkWords,
    url: string,
    lastDay: Day,
): Promise<void> {
    for (const who of [tx.user.id, to]) await countAttempt(tx, MAILS, who);
    const { name: lender } = await loadLender(tx.db);
    const text = [
        `${letter.borrowers.join(" and ")} told ${lender} that you are helping to buy their home. A lender needs a short signed letter for that, which is already filled in.`,
        `Read and sign it here. You need no account:\n${url}`,
        `The link is for you alone, and works through ${formatDay(lastDay, "long")}. We never ask for an account number or for money by e-mail. If you did not expect this, ignore it.`,
    ].join("\n\n");
    await queueMail(tx, { to, subject: `A letter to sign for ${lender}`, text });
}

export function giftLinkRoutes(api: Api): void {
    api.on("POST /loans/:id/conditions/:conditionId/gift-link", async (tx, { params, body }) => {
        const loan = await openLoanToChange(tx, params.id, "finances");
        const condition = await findCondition(tx, loan, params.conditionId);
        checkUncleared(condition);
        const application = await currentApplication(tx, loan);
        const { giftId, email = null } = body;
        const gifts = await giftsUnder(tx, condition, application);
        const gift = gifts.find((each) => each.giftId === giftId);
        if (!gift) throw conflict("no_gift", "This item is not for that gift, or no longer is.");
        const { letter, link: last } = gift;
        if (last?.inReview) throw conflict("already_signed", `${last.giver} has already signed.`);
        const giver = letter.giver ?? body.giver;
        if (!giver) throw invalidField("giver", "Enter the giver's name");
        await countAttempt(tx, LINKS, loan.id);

        if (last) await endLink(tx, last.id, "replaced");
        const [id, token] = [idAfter(loan.lastEventId), newToken()];
        const words: GiftLinkWords = { letter, giver, email };
        const lastDay = shiftDay(await lenderToday(tx), GIFT_LINK_DAYS);
        await tx.db
            .insertInto("giftLinks")
            .values({
                ...{ id, loanId: loan.id, conditionId: condition.id, giftId, lastDay },
                ...{ tokenHash: tokenHash(tx, token), sealed: tx.cipher.seal(words, id) },
            })
            .execute();
        const url = `${tx.publicUrl()}/gift/${token}`;
        if (email) await mailLink(tx, email, words, url, lastDay);
        await recordEvent(tx, loan, "giftLinkMade", { giver, mailed: email !== null });
        // The record of signing names the address, so nobody else may hold a mailed link.
        return { id, url: email ? null : url };
    });

    api.on("DELETE /loans/:id/gift-links/:linkId", async (tx, { params }) => {
        const loan = await openLoanToChange(tx, params.id, "finances");
        const row = await tx.db
            .selectFrom("giftLinks")
            .selectAll()
            .where("loanId", "=", loan.id)
            .where("id", "=", params.linkId)
            .executeTakeFirstOrThrow(() => notFound("link"));
        const { giver } = wordsOfLink(tx, row);
        if (row.endedAs === "signed")
            throw conflict("already_signed", `${giver} has already signed.`);
        if (row.endedAs === "replaced")
            throw conflict(
                "link_replaced",
                "A newer link took its place, and that one still works.",
            );
        if (!row.endedAs) {
            await endLink(tx, row.id, "cancelled");
            await recordEvent(tx, loan, "giftLinkCancelled", { giver });
        }
        return { ok: true };
    });
}
