import type { Received } from "@mortgage/core/api/routes";
import { pricedFor } from "@mortgage/core/finance/terms/basis";
import { figuresOf } from "@mortgage/core/finance/terms/figures";
import { isSamePricing } from "@mortgage/core/finance/terms/lock";
import { startingTerms } from "@mortgage/core/finance/terms/starting";
import type { Area, UserTx } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { updateLoan, type LoanRecord } from "../loan/store";
import { invalidField } from "../platform/errors";
import { freezeDisclosed, thawDisclosed, unconfirmedDisclosure } from "./disclosed";
import { changeLock, isLocked, lockRoutes, setLockEnd } from "./lock";
import { lockReminders } from "./reminders";
import { checkRevision, loadBasis, readTerms, termsRevisionOf, writeTerms } from "./store";

type Change = Received<"PUT /loans/:id/terms", "body">;

async function setTerms(tx: UserTx, loan: LoanRecord, change: Change): Promise<void> {
    const before = await readTerms(tx, loan);
    const { basis, application, setting } = await loadBasis(tx, loan, null);
    // An amendment can bring a program that needs these.
    const usual = before?.terms ?? startingTerms(application, setting);
    const { armIndex = usual.armIndex, armMargin = usual.armMargin } = change.terms;
    const terms = { ...change.terms, armIndex, armMargin };
    const { documentId } = change;
    const confirms =
        documentId && (await unconfirmedDisclosure(tx, loan))?.sendingId === documentId;
    const stored = {
        ...before,
        terms,
        pricedFor: pricedFor(basis),
        setAt: tx.now(),
        ...(confirms && { confirmedFrom: documentId }),
    };
    const isRepeat = JSON.stringify(before) === JSON.stringify({ ...stored, setAt: before?.setAt });
    if (isRepeat) return;
    await checkRevision(tx, loan, change.baseRevision);
    if (figuresOf(terms, basis).apr === null)
        throw invalidField("terms.fees", "The origination charges come to more than the loan.");

    if (!before) await freezeDisclosed(tx, loan, null);
    const isRepriced = before && loan.lockEndsOn && !isSamePricing(before.terms, terms);
    if (isRepriced && (await isLocked(tx, loan))) {
        const { lockChangeReason: reason } = change;
        await changeLock(tx, loan, stored, { was: before.terms, endsOn: loan.lockEndsOn!, reason });
    } else {
        await writeTerms(tx, loan, stored);
        if (isRepriced) await setLockEnd(tx, loan, null);
    }
    if (confirms) await thawDisclosed(tx, loan, documentId);
    await updateLoan(tx, loan, { hasTerms: 1 });
    const { rate, points } = terms;
    await recordEvent(tx, loan, "termsSet", { rate, points, isFirst: !before });
}

export const termsArea: Area = {
    jobs: [lockReminders],
    routes(api) {
        api.on("PUT /loans/:id/terms", async (tx, { params, body }) => {
            const loan = await openLoanToChange(tx, params.id, "decide");
            await setTerms(tx, loan, body);
            return { revision: await termsRevisionOf(tx, loan) };
        });
        lockRoutes(api);
    },
};
