import { hash } from "node:crypto";
import type { Sending } from "@mortgage/core/api/signing";
import { expect } from "vitest";
import { consentCodeOf } from "../../../src/demo/signing";
import { expectFrozen } from "../checks/frozen";
import { isStaffOn, borrowersOf, isUnderway, seesFinances, type Loan, type User } from "../model";
import { action, NothingToPick, type Actions, type Walk } from "../walk";
import { fileNamed } from "./documents";

const CONSENT = "POST /loans/:id/e-consent";
const WITHDRAW = "DELETE /loans/:id/e-consent";
const SIGN = "POST /documents/:id/sign";
const DECLINE = "POST /documents/:id/decline";
const CANCEL = "POST /documents/:id/cancel";
const INTENT = [
    "POST /loans/:id/intent",
    "POST /loans/:id/intent/record",
    "DELETE /loans/:id/intent/record",
] as const;
const WAIVE = ["POST /loans/:id/waiver", "POST /loans/:id/waiver/record"] as const;

async function pickSigning(walk: Walk, fits: (loan: Loan) => unknown = () => true) {
    const loan = walk.pickLoan((each) => isUnderway(each) && fits(each));
    return { loan, ...(await walk.read(loan.officer, "GET /loans/:id/signing", loan.id)) };
}

/** No agent may learn of such a step. */
function privately(
    weight: number,
    routes: Parameters<typeof action>[1],
    run: (walk: Walk) => Promise<unknown>,
) {
    return action(weight, routes, async (walk) => {
        await run(walk);
        walk.isPrivate = true;
    });
}

async function consent(walk: Walk, loan: Loan, user = loan.borrower): Promise<void> {
    const code = await consentCodeOf(user.caller, loan.id);
    if (code) await walk.send(user, CONSENT, { loan, body: { code } });
}

/** One who is being added signs nothing until the officer accepts their part. */
function signersOf(loan: Loan): User[] {
    return loan.adding ? [loan.borrower] : borrowersOf(loan);
}

function hasSigned({ recipients }: Sending, loan: Loan, user: User): boolean {
    return Boolean(recipients[borrowersOf(loan).indexOf(user)]?.signedAt);
}

export default {
    "give or withdraw electronic consent": privately(1, [CONSENT, WITHDRAW], async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const user = walk.pick(signersOf(loan));
        if (await consentCodeOf(user.caller, loan.id)) await consent(walk, loan, user);
        else await walk.send(user, WITHDRAW, { loan });
    }),

    "ask for a signature": privately(1, "POST /documents", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const file = fileNamed(walk.secrets.plant("a title", (user) => seesFinances(user, loan)));
        const form = { loanId: loan.id, notice: "other", asks: "signature", file } as const;
        await walk.send(loan.officer, "POST /documents", { loan, form });
    }),

    "sign, decline or cancel": privately(2, [CONSENT, SIGN, DECLINE, CANCEL], async (walk) => {
        const { loan, sendings } = await pickSigning(walk);
        const user = walk.pick(signersOf(loan));
        const open = sendings.filter(({ asks, cancelled }) => asks === "signature" && !cancelled);
        const params = {
            id: walk.pick(open.filter((each) => !hasSigned(each, loan, user))).sendingId,
        };
        const route = walk.pick([SIGN, SIGN, DECLINE, CANCEL] as const);
        if (route === CANCEL) return walk.send(loan.officer, CANCEL, { loan, params });
        const note = walk.secrets.plant(
            "a note",
            (reader) => reader === user || ["officer", "processor"].includes(reader.role),
        );
        if (route === DECLINE) return walk.send(user, DECLINE, { loan, params, body: { note } });
        await consent(walk, loan, user);
        const signature = walk.secrets.plant("a signature", () => false);
        await walk.send(user, SIGN, { loan, params, body: { signature } });
        walk.frozen.delete(`signed copy ${params.id}`);
    }),

    "download a signed copy as each person": action(0.5, [], async (walk) => {
        const { loan, sendings } = await pickSigning(walk);
        const sending = walk.pick(sendings.filter((each) => each.hasSignedCopy));
        const params = { id: sending.sendingId };
        for (const user of walk.present()) {
            const reply = await user.caller.attempt("GET /documents/:id/signed", { params });
            const may = isStaffOn(user, loan) || hasSigned(sending, loan, user);
            expect(reply.statusCode, user.label).toBe(may ? 200 : 404);
            if (may)
                expectFrozen(walk, `signed copy ${params.id}`, hash("sha256", reply.rawPayload));
        }
        walk.isRepeat = true;
    }),

    "give, record or take back intent to proceed": privately(0.7, [...INTENT], async (walk) => {
        const { loan, borrowers, intent, today } = await pickSigning(walk);
        if (!borrowers[0].hasEstimate || intent?.by === "app") throw new NothingToPick();
        if (intent) return walk.send(loan.officer, INTENT[2], { loan });
        if (walk.chance(0.5)) return walk.send(loan.borrower, INTENT[0], { loan });
        await walk.send(loan.officer, INTENT[1], {
            loan,
            body: { who: "borrower", by: "phone", givenOn: today },
        });
    }),

    "waive the waits": privately(0.7, [...WAIVE, CONSENT, "POST /documents"], async (walk) => {
        const { loan, waiver, waiverObstacle, today } = await pickSigning(
            walk,
            ({ paper }) => paper.length === 2,
        );
        if (waiverObstacle || waiver?.state === "counts") throw new NothingToPick();
        if (walk.chance(0.5)) {
            await consent(walk, loan);
            const body = { statement: "The auction of our home is on Friday.", signature: "Avery" };
            return walk.send(loan.borrower, WAIVE[0], { loan, body });
        }
        const form = { loanId: loan.id, attachment: "true", file: fileNamed("scan") };
        const scan = await walk.send(loan.officer, "POST /documents", { loan, form });
        await walk.send(loan.officer, WAIVE[1], {
            loan,
            body: { documentId: scan.id, signedOn: today },
        });
    }),
} satisfies Actions;
