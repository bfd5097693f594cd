import { withValueAt } from "@mortgage/core/text/typed";
import { expect } from "vitest";
import { samplePart } from "../../../src/demo/addedCoBorrower";
import { isStaffOn, isUnderway, lapseLimits, seesFinances, unseat, type Loan } from "../model";
import { action, type Actions, type Walk } from "../walk";
import { learnChecklist } from "./application";
import { join, pickOther } from "./coBorrower";

const INVITE = "POST /loans/:id/co-borrower";
const REMOVE = "DELETE /loans/:id/co-borrower";
const JOINS = ["POST /invites/:code/redeem", "POST /me/invitations/:loanId"] as const;
const SAVE = "PUT /loans/:id/added-part";
const SEND = "POST /loans/:id/added-part/send";
const AGREE = "POST /loans/:id/added-part/agree";
const ACCEPT = "POST /loans/:id/added-part/accept";
const RETURN = "POST /loans/:id/added-part/return";

const hasJoined = (loan: Loan): unknown => loan.adding && loan.coBorrower;

/** Until it is sent, nobody else reads their debt. Nobody but the officer ever reads their tribe. */
async function fillIn(walk: Walk, loan: Loan): Promise<void> {
    const added = loan.coBorrower!;
    const adding = (loan.adding = { agreed: loan.adding!.agreed, wasSent: false, sent: false });
    const creditor = walk.secrets.plant(
        "an added co-borrower's debt",
        (user) => seesFinances(user, loan) && (user === added || adding.wasSent),
    );
    const tribe = walk.secrets.plant(
        "an added co-borrower's demographics",
        (user) =>
            user === added ||
            (user === loan.coBorrower && loan.acceptedPart === adding) ||
            (isStaffOn(user, loan) && adding.wasSent),
    );
    const part = samplePart({ name: "Noor Haddad", email: added.caller.user.email });
    const answers = withValueAt(
        { ...part, debts: { debts: [{ kind: "lease", creditor, payment: 310 }] } },
        ["statements", "coBorrower", "demographics"],
        { ethnicity: ["declined"], race: ["american_indian"], tribe, sex: ["declined"] },
    );
    await walk.send(added, SAVE, { loan, body: { answers } });
    if (walk.chance(0.2)) return;
    await walk.send(added, SEND, { loan });
    Object.assign(adding, { wasSent: true, sent: true });
}

export default {
    "add a co-borrower after Submit": action(4, [INVITE, ...JOINS], async (walk) => {
        const loan = walk.pickLoan((each) => isUnderway(each) && !each.isJoint && !each.coBorrower);
        const guest = pickOther(walk, loan);
        const body = { name: `Noor ${walk.step}`, email: guest.caller.user.email };
        const { code } = await walk.send(loan.officer, INVITE, { loan, body });
        Object.assign(loan, { adding: {}, invited: guest });
        await join(walk, loan, guest, code);
    }),

    "fill in an added part": action(12, [SAVE, SEND], async (walk) => {
        await fillIn(
            walk,
            walk.pickLoan((each) => hasJoined(each) && !each.adding!.sent),
        );
        walk.isPrivate = true;
    }),

    "agree to apply jointly": action(12, AGREE, async (walk) => {
        const loan = walk.pickLoan((each) => hasJoined(each) && !each.adding!.agreed);
        await walk.send(loan.borrower, AGREE, { loan });
        loan.adding!.agreed = walk.isPrivate = true;
    }),

    "decide on an added part": action(12, [ACCEPT, RETURN], async (walk) => {
        const loan = walk.pickLoan((each) => each.adding?.sent);
        const { adding } = loan;
        const { part } = await walk.read(loan.officer, "GET /loans/:id/added-part", loan.id);
        const isSigned = part!.signature === "signed";
        expect(part!.state, "a lapsed part is not with the officer").toBe(
            isSigned ? "sent" : "lapsed",
        );
        if (isSigned && walk.chance(0.2)) {
            await walk.send(loan.officer, RETURN, { loan, body: { note: "Check your debts." } });
        } else {
            const done = await walk.attempt(loan.officer, ACCEPT, { loan }, [
                "not_sent",
                "part_not_ready",
            ]);
            expect(Boolean(done), "accepting takes both").toBe(isSigned && adding!.agreed === true);
            if (done) {
                Object.assign(loan, { adding: undefined, isJoint: true, addedLate: true });
                loan.acceptedPart = adding;
                lapseLimits(loan);
                return learnChecklist(walk, loan);
            }
        }
        adding!.sent = false;
        walk.isPrivate = true;
    }),

    "stop adding a co-borrower": action(1, REMOVE, async (walk) => {
        const loan = walk.pickLoan((each) => each.adding);
        await walk.send(walk.pick([loan.officer, loan.coBorrower ?? loan.officer]), REMOVE, {
            loan,
        });
        unseat(loan);
    }),
} satisfies Actions;
