import { hash } from "node:crypto";
import { expect } from "vitest";
import { consentCodeOf } from "../../../src/demo/signing";
import { expectFrozen } from "../checks/frozen";
import { isUnderway, seesFinances, type Loan } from "../model";
import { action, NothingToPick, type Actions, type Walk } from "../walk";
import { fileNamed } from "./documents";

const CONSENT = "POST /loans/:id/e-consent";
const SIGN = "POST /documents/:id/sign";
const DECLINE = "POST /documents/:id/decline";
const CANCEL = "POST /documents/:id/cancel";
const INTENT = [
    "POST /loans/:id/intent",
    "POST /loans/:id/intent/record",
    "DELETE /loans/:id/intent/record",
] as const;
const WAIVE = ["POST /loans/:id/waiver", "POST /loans/:id/waiver/record"] as const;

/** No agent may learn of any step here. */
async function pickSigning(walk: Walk, fits: (loan: Loan) => unknown = () => true) {
    const loan = walk.pickLoan((each) => isUnderway(each) && fits(each));
    return { loan, ...(await walk.read(loan.officer, "GET /loans/:id/signing", loan.id)) };
}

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

async function consent(walk: Walk, loan: Loan): Promise<void> {
    const code = await consentCodeOf(loan.borrower.caller, loan.id);
    if (code) await walk.send(loan.borrower, CONSENT, { loan, body: { code } });
}

export default {
    "give or withdraw electronic consent": privately(
        1,
        [CONSENT, "DELETE /loans/:id/e-consent"],
        async (walk) => {
            const { loan, borrowers } = await pickSigning(walk);
            if (borrowers[0].consent !== "given") await consent(walk, loan);
            else await walk.send(loan.borrower, "DELETE /loans/:id/e-consent", { loan });
        },
    ),

    "ask for a signature": privately(1, "POST /documents", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const file = fileNamed(walk.secrets.plant("a title", (user) => seesFinances(user, loan)));
        const form = { loanId: loan.id, notice: "other", asks: "signature", file } as const;
        await walk.send(loan.officer, "POST /documents", { loan, form });
    }),

    "sign, decline or cancel": privately(2, [CONSENT, SIGN, DECLINE, CANCEL], async (walk) => {
        const { loan, sendings } = await pickSigning(walk);
        const { sendingId: id } = walk.pick(
            sendings.filter(
                ({ asks, cancelled, recipients }) =>
                    asks === "signature" && !cancelled && !recipients[0].signedAt,
            ),
        );
        const params = { id };
        const route = walk.pick([SIGN, SIGN, DECLINE, CANCEL] as const);
        if (route === CANCEL) return walk.send(loan.officer, CANCEL, { loan, params });
        const note = walk.secrets.plant(
            "a note",
            (user) => user === loan.borrower || user === loan.officer,
        );
        if (route === DECLINE)
            return walk.send(loan.borrower, DECLINE, { loan, params, body: { note } });
        await consent(walk, loan);
        const signature = walk.secrets.plant("a signature", () => false);
        await walk.send(loan.borrower, SIGN, { loan, params, body: { signature } });
    }),

    "download a signed copy as each person": action(0.5, [], async (walk) => {
        const { loan, sendings } = await pickSigning(walk);
        const { sendingId: id, recipients } = walk.pick(
            sendings.filter((each) => each.hasSignedCopy),
        );
        const signers = recipients.filter(({ signedAt }) => signedAt).map(({ who }) => who);
        for (const user of walk.present()) {
            const reply = await user.caller.attempt("GET /documents/:id/signed", {
                params: { id },
            });
            const may =
                user === loan.officer || (user === loan.borrower && signers.includes("borrower"));
            expect(reply.statusCode, user.label).toBe(may ? 200 : 404);
            if (may)
                expectFrozen(walk, `${id} signed by ${signers}`, hash("sha256", reply.rawPayload));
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
