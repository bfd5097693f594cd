import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { expect } from "vitest";
import {
    borrowersOf,
    isDraft,
    isFinished,
    isUnderway,
    lapseLimits,
    unseat,
    type Loan,
    type User,
} from "../model";
import { action, type Actions, type Walk } from "../walk";
import { learnChecklist } from "./application";

const INVITE = "POST /loans/:id/co-borrower";
const REMOVE = "DELETE /loans/:id/co-borrower";
const REDEEM = "POST /invites/:code/redeem";
const JOIN = "POST /me/invitations/:loanId";
const SAVE = "PUT /loans/:id/application/:step";

const isStanding = (loan: Loan): boolean => loan.status !== "discarded" && !loan.borrower.gone;
const waitsForOne = (loan: Loan): boolean => isStanding(loan) && !loan.coBorrower;

export function pickOther(walk: Walk, loan: Loan): User {
    const other = walk.pick(walk.present("borrower").filter((user) => user !== loan.borrower));
    loan.everNamed.add(other);
    return other;
}

/** `loan.invited` then holds them. */
async function inviteCoBorrower(walk: Walk, loan: Loan, guest: User): Promise<string> {
    const senders = loan.placeWasLeft ? [loan.officer] : [loan.borrower, loan.officer];
    const sender = isDraft(loan) ? loan.borrower : walk.pick(senders);
    const body = { name: "Noor Haddad", email: guest.caller.user.email };
    const { code } = await walk.send(sender, INVITE, { loan, body });
    loan.everNamed.add(guest);
    loan.invited = guest;
    if (isDraft(loan)) Object.assign(loan, { isJoint: true, signed: undefined });
    return code;
}

/** By the code, or from the Loan tab. Their own open loan may be in the way. */
export async function join(walk: Walk, loan: Loan, guest: User, code: string): Promise<void> {
    const own = walk.loans.find(
        (each) => !isFinished(loan) && !isFinished(each) && borrowersOf(each).includes(guest),
    );
    const body = { shareWithAgent: walk.chance(0.7), discardDraft: walk.chance(0.8) };
    const refusals = ["invite_loan_open", "invite_draft_open"];
    const joined = walk.chance(0.5)
        ? await walk.attempt(guest, REDEEM, { params: { code }, body }, refusals)
        : await walk.attempt(guest, JOIN, { params: { loanId: loan.id }, body }, refusals);
    const isFree = !own || (isDraft(own) && body.discardDraft);
    expect(Boolean(joined), "a person is on one open loan at a time").toBe(isFree);
    if (!joined) return;
    if (own?.borrower === guest) own.status = "discarded";
    else if (own) unseat(own);
    loan.everyone.add(guest);
    loan.coBorrower = guest;
    loan.seatedAt = walk.step;
    loan.invited = undefined;
    loan.coShared = body.shareWithAgent && loan.agent !== undefined && !isDraft(loan);
}

export default {
    "fill in a draft for two": action(6, SAVE, async (walk) => {
        const loan = walk.pickLoan((each) => isDraft(each) && !each.signed && !each.isJoint);
        const { email } = pickOther(walk, loan).caller.user;
        const shareWithAgent = loan.agent !== undefined;
        const application = sampleApplication("selfEmployedCouple", {
            shareWithAgent,
            coBorrowerEmail: email,
        });
        for (const step of STEPS) {
            const body = { payload: application[STEP_KEYS[step]], complete: true };
            await walk.send(loan.borrower, SAVE, { loan, params: { step: `${step}` }, body });
        }
        Object.assign(loan, { isJoint: true, signed: { shareWithAgent } });
        walk.isPrivate = true;
    }),

    "invite a co-borrower": action(6, [INVITE, REDEEM, JOIN], async (walk) => {
        const loan = walk.pickLoan(
            (each) => waitsForOne(each) && (isDraft(each) ? walk.chance(0.3) : each.isJoint),
        );
        const guest = pickOther(walk, loan);
        const code = await inviteCoBorrower(walk, loan, guest);
        if (walk.chance(0.8)) await join(walk, loan, guest, code);
        else walk.isPrivate = true;
    }),

    "decline to be a co-borrower": action(1, "DELETE /me/invitations/:loanId", async (walk) => {
        const loan = walk.pickLoan((each) => waitsForOne(each) && each.invited?.gone === false);
        const input = { params: { loanId: loan.id } };
        await walk.attempt(loan.invited!, "DELETE /me/invitations/:loanId", input, [
            "invite_cancelled",
        ]);
        loan.invited = undefined;
        walk.isPrivate = true;
    }),

    "cancel a co-borrower's invite": action(1, REMOVE, async (walk) => {
        const loan = walk.pickLoan((each) => waitsForOne(each) && each.invited);
        await walk.send(loan.borrower, REMOVE, { loan, query: { only: "invite" } });
        loan.invited = undefined;
        walk.isPrivate = true;
    }),

    "take off an account that joined": action(0.5, REMOVE, async (walk) => {
        const loan = walk.pickLoan((each) => isUnderway(each) && each.coBorrower);
        await walk.send(loan.officer, REMOVE, { loan, query: { only: "account" } });
        const { isJoint, adding, formerTime, acceptedPart, coBorrower } = loan;
        const hasSent =
            loan.files.some(({ delivery }) => delivery.uploader === coBorrower) ||
            loan.messages.some(({ sender }) => sender === coBorrower);
        unseat(loan);
        Object.assign(loan, { isJoint, acceptedPart, adding: adding && {} });
        if (!hasSent) loan.formerTime = formerTime;
    }),

    "remove a co-borrower": action(1.5, REMOVE, async (walk) => {
        const loan = walk.pickLoan((each) => !isFinished(each) && each.isJoint);
        const remover = isDraft(loan) ? walk.pick(borrowersOf(loan)) : loan.officer;
        await walk.send(remover, REMOVE, { loan });
        unseat(loan);
        if (isDraft(loan)) return;
        for (const file of loan.files) if (file.isConfirmed) file.status = "accepted";
        loan.formerTime = [...loan.files, ...loan.messages].map(({ id }) => id);
        lapseLimits(loan);
        await learnChecklist(walk, loan);
    }),

    "a co-borrower shares or stops": action(3, "PUT /loans/:id/consent", async (walk) => {
        const loan = walk.pickLoan(
            (each) => isUnderway(each) && each.agent && each.coBorrower?.gone === false,
        );
        loan.coShared = !loan.coShared;
        const body = { consent: loan.coShared };
        await walk.send(loan.coBorrower!, "PUT /loans/:id/consent", { loan, body });
    }),
} satisfies Actions;
