import type { LoanHome } from "@mortgage/core/api/home";
import type { Sending, SendingRecipient, Signing } from "@mortgage/core/api/signing";
import { consentStateOf } from "@mortgage/core/documents/eConsent";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import {
    copiesOwed,
    hasReceivedEstimate,
    stepFor,
    waiverObstacle,
} from "@mortgage/core/documents/sent";
import { receivedOn } from "@mortgage/core/loan/clocks/disclosures";
import { hasRight, whoOf } from "@mortgage/core/loan/rights";
import { isFinal } from "@mortgage/core/loan/status";
import { dayOf } from "@mortgage/core/time/days";
import { consentsOn } from "../disclosures/consents";
import { recipientsOf, titleOf } from "../documents/sending";
import { signedCopyFor } from "../documents/store";
import type { Ctx } from "../http/call";
import { isBeforeTheirTime } from "../loan/formerCoBorrower";
import type { StoredDisclosure, StoredSending } from "../loan/sendings";
import { borrowersOf, type Borrower, type LoanRecord } from "../loan/store";
import type { Tables } from "../platform/database/types";
import { currentWaiver, isCancelled, type SigningRecords } from "./records";

interface View extends SigningRecords {
    ctx: Ctx;
    loan: LoanRecord;
    isOpen: boolean;
    consents: Awaited<ReturnType<typeof consentsOn>>;
    receipts: Tables["receipts"][];
}

function recipientOf(
    view: View,
    sendingId: string,
    { who, name, userId }: Borrower,
    document?: StoredSending,
): SendingRecipient {
    const { ctx, loan, isOpen } = view;
    const isOwn = (row: { documentId: string; userId: string }): boolean =>
        row.documentId === sendingId && row.userId === userId;
    const copies = view.given.filter((copy) => copy.sendingId === sendingId && copy.who === who);
    const confirmedAt = view.receipts.find(isOwn)?.at ?? null;
    const answer = view.signatures.findLast(isOwn);
    const decline = answer?.storageKey === null ? answer : undefined;
    const readsNote = userId === ctx.user.id || hasRight(ctx.user.id, loan, "manage");
    const needsPaper = isOpen && copiesOwed(view, who).some(({ id }) => id === sendingId);
    const consent = consentStateOf(view.consents.get(userId));
    const isDelivered = copies.some(
        ({ by }) => by === "app" || (by === "mail" && consent === "given"),
    );
    const step =
        isOpen && document
            ? stepFor(document.asks, {
                  consent,
                  needsPaper,
                  isDelivered: document.notice === "other" || isDelivered,
                  hasConfirmed: confirmedAt !== null,
                  isSettled: answer !== undefined || isCancelled(view, document),
              })
            : null;
    return {
        ...{ who, name, needsPaper, confirmedAt, step },
        copies: copies.map((copy) => ({ ...copy, receivedOn: receivedOn(copy) })),
        signedAt: answer?.storageKey ? answer.at : null,
        declinedAt: decline?.at ?? null,
        note: decline && readsNote ? ctx.cipher.open<string>(decline.sealed, decline.id) : null,
    };
}

function sentInApp(view: View, document: StoredSending): Sending {
    const { ctx, loan } = view;
    const { id } = document;
    const addressed = recipientsOf(loan, document).map(({ who }) => who);
    const people = borrowersOf(loan).filter(
        ({ who }) =>
            addressed.includes(who) ||
            view.given.some((copy) => copy.sendingId === id && copy.who === who),
    );
    return {
        ...document,
        ...{ sendingId: id, documentId: id, kind: document.notice },
        title: isBeforeTheirTime(ctx, loan, document)
            ? NOTICE_NAMES[document.notice]
            : titleOf(ctx, document),
        cancelled: isCancelled(view, document),
        removable: !view.receipts.some(({ documentId }) => documentId === id),
        hasSignedCopy: signedCopyFor(ctx, loan, view.signatures, id) !== undefined,
        recipients: people.map((each) =>
            recipientOf(view, id, each, addressed.includes(each.who) ? document : undefined),
        ),
    };
}

function sentOnPaper(
    view: View,
    { sendingId, kind, sentOn, restartsWait }: StoredDisclosure,
): Sending {
    return {
        ...{ sendingId, kind, sentOn, restartsWait, title: NOTICE_NAMES[kind] },
        ...{
            documentId: null,
            asks: null,
            cancelled: false,
            removable: false,
            hasSignedCopy: false,
        },
        recipients: borrowersOf(view.loan)
            .map((each) => recipientOf(view, sendingId, each))
            .filter(({ copies }) => copies.length > 0),
    };
}

export async function presentSigning(
    ctx: Ctx,
    loan: LoanRecord,
    records: SigningRecords,
): Promise<Signing> {
    const { sent, given, counted, today, lender } = records;
    const ids = sent.map(({ id }) => id);
    const view: View = {
        ...{ ...records, ctx, loan, isOpen: loan.submittedAt !== null && !isFinal(loan.status) },
        consents: await consentsOn(ctx.db, loan.id),
        receipts:
            ids.length > 0
                ? await ctx.db
                      .selectFrom("receipts")
                      .selectAll()
                      .where("documentId", "in", ids)
                      .execute()
                : [],
    };
    const onPaper = new Map(
        given
            .filter(({ sendingId }) => !ids.includes(sendingId))
            .map((copy) => [copy.sendingId, copy]),
    );
    const sendings = [
        ...sent.map((document) => sentInApp(view, document)),
        ...[...onPaper.values()].map((copy) => sentOnPaper(view, copy)),
    ];
    return {
        today,
        isOpen: view.isOpen,
        appliedOn: loan.submittedAt && dayOf(loan.submittedAt, lender.timeZone),
        you: whoOf(ctx.user.id, loan) ?? null,
        borrowers: borrowersOf(loan).map(({ who, name, userId }) => ({
            ...{ who, name, signedIn: userId !== null },
            consent: consentStateOf(view.consents.get(userId)),
            consentAt: view.consents.get(userId)?.at ?? null,
            hasEstimate: hasReceivedEstimate(counted, who, today),
        })),
        sendings: sendings.sort((a, b) =>
            a.sentOn + a.sendingId < b.sentOn + b.sendingId ? -1 : 1,
        ),
        intent: records.intent ?? null,
        waiver: currentWaiver(records) ?? null,
        waiverObstacle: waiverObstacle(counted, borrowersOf(loan), today),
    };
}

/** The caller's own next step, and its document. The officer gets the first borrower's who has one. */
export async function signingOnHome(
    ctx: Ctx,
    loan: LoanRecord,
    records: SigningRecords | undefined,
): Promise<Pick<LoanHome, "disclosure" | "signingStep">> {
    if (!records || !hasRight(ctx.user.id, loan, "finances"))
        return { disclosure: null, signingStep: null };
    const { isOpen, you, borrowers, sendings, intent } = await presentSigning(ctx, loan, records);
    const isOwn = ({ who }: { who: string }): boolean => you === null || who === you;
    for (const { sendingId: id, title: name, recipients } of sendings) {
        const signingStep = recipients.find((each) => isOwn(each) && each.step)?.step;
        if (signingStep) return { disclosure: { id, name }, signingStep };
    }
    const isEstimating =
        isOpen &&
        !sendings.some(({ kind, cancelled }) => kind === "closing_disclosure" && !cancelled);
    const asksIntent =
        isEstimating && !intent && borrowers.some((each) => isOwn(each) && each.hasEstimate);
    return { disclosure: null, signingStep: asksIntent ? "intent" : null };
}
