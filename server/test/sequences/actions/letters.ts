import type { Letter } from "@mortgage/core/api/letters";
import { expect } from "vitest";
import { expectFrozen } from "../checks/frozen";
import {
    decides,
    follows,
    isDraft,
    isUnderway,
    LIMIT_DAYS,
    limitsCover,
    membersOf,
} from "../model";
import type { Loan, User } from "../model";
import { action, type Actions, type Walk } from "../walk";

const PRICES = [300_000, 400_000, 500_000];

async function pickLetter(
    walk: Walk,
    fits: (letter: Letter) => unknown,
    loanFits = isUnderway,
): Promise<{ loan: Loan; letter: Letter; params: { id: string } }> {
    const found: { loan: Loan; letter: Letter }[] = [];
    for (const loan of walk.loans.filter((each) => loanFits(each) && follows(each.officer, each))) {
        const { items } = await walk.read(loan.officer, "GET /loans/:id/letters", loan.id);
        found.push(...items.filter(fits).map((letter) => ({ loan, letter })));
    }
    const { loan, letter } = walk.pick(found);
    return { loan, letter, params: { id: letter.id } };
}

/** Only the officer, or limits that this officer set and that still hold, can issue a letter. */
function expectOutcome(walk: Walk, loan: Loan, asker: User, letter: Letter): void {
    const isIssued = decides(asker, loan) || limitsCover(loan, letter.price, walk.day);
    expect(letter.status).toBe(isIssued ? "issued" : "requested");
}

const isWaiting = ({ status }: Letter): boolean => status === "requested";

export default {
    "set the letter limits": action(3, "PATCH /loans/:id", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const letterMaxPrice = walk.pick([...PRICES, null]);
        const letterMinDownPercent = walk.pick([null, 10]);
        const body = {
            letterMaxPrice,
            letterMinDownPercent,
            letterDays: LIMIT_DAYS,
            revokeAbove: walk.chance(0.3),
        };
        const setBy = walk.pick([loan.officer, ...(loan.team ?? [])]);
        const refusals = decides(setBy, loan) ? [] : ["forbidden"];
        const isSet = await walk.attempt(setBy, "PATCH /loans/:id", { loan, body }, refusals);
        expect(Boolean(isSet), "only a loan officer sets limits").toBe(decides(setBy, loan));
        if (!isSet) return;
        loan.limits = letterMaxPrice
            ? { maxPrice: letterMaxPrice, setOnDay: walk.day, lapsed: false, setBy }
            : undefined;
    }),

    "ask for a letter": action(3, "POST /loans/:id/letters", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const asker = walk.pick(membersOf(loan));
        const body = { price: walk.pick(PRICES), downPayment: 125_000 };
        const letter = await walk.send(asker, "POST /loans/:id/letters", { loan, body });
        expectOutcome(walk, loan, asker, letter);
    }),

    "issue a request": action(1, "POST /letters/:id/issue", async (walk) => {
        const { loan, params } = await pickLetter(walk, isWaiting);
        await walk.send(loan.officer, "POST /letters/:id/issue", { loan, params });
    }),

    "decline a request": action(1, "POST /letters/:id/decline", async (walk) => {
        const { loan, params } = await pickLetter(walk, isWaiting);
        const message = walk.secrets.plant("why a letter was declined", (user) =>
            follows(user, loan),
        );
        await walk.send(loan.officer, "POST /letters/:id/decline", {
            loan,
            params,
            body: { message },
        });
    }),

    "take a request back": action(0.5, "POST /letters/:id/withdraw", async (walk) => {
        const { loan, params } = await pickLetter(walk, isWaiting);
        await walk.send(loan.borrower, "POST /letters/:id/withdraw", { loan, params });
    }),

    "revoke a letter": action(0.5, "POST /letters/:id/revoke", async (walk) => {
        const { loan, params } = await pickLetter(walk, ({ standing }) => standing === "valid");
        await walk.send(loan.officer, "POST /letters/:id/revoke", { loan, params });
    }),

    "renew a letter": action(3, "POST /letters/:id/renew", async (walk) => {
        const { loan, params } = await pickLetter(
            walk,
            ({ standing, renewedAs }) => standing === "expired" && !renewedAs,
        );
        const asker = walk.pick(membersOf(loan));
        const letter = await walk.send(asker, "POST /letters/:id/renew", { loan, params });
        expectOutcome(walk, loan, asker, letter);
    }),

    "open a letter as each person": action(1, [], async (walk) => {
        const { loan, params } = await pickLetter(
            walk,
            ({ pdfKey }) => pdfKey,
            (each) => !isDraft(each),
        );
        for (const user of walk.present()) {
            const { statusCode, body } = await user.caller.attempt("GET /letters/:id/pdf", {
                params,
            });
            expect(statusCode, user.label).toBe(follows(user, loan) ? 200 : 404);
            if (statusCode === 200) expectFrozen(walk, `the PDF of ${params.id}`, body);
        }
        walk.isRepeat = true;
    }),
} satisfies Actions;
