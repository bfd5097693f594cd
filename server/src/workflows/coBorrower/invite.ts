import type { CoBorrower } from "@mortgage/core/api/coBorrower";
import { shortName } from "@mortgage/core/loan/application/applicants";
import { draftFrom, type ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { hasRight } from "@mortgage/core/loan/rights";
import { splitName } from "@mortgage/core/text/names";
import { isDeepStrictEqual } from "node:util";
import { activeUser } from "../../accounts/users";
import { readHeldPart } from "../../application/addedPart";
import { withPartState } from "../../application/parts";
import { blankStep, readSteps, writeStep } from "../../application/store";
import type { Api, Ctx, UserTx } from "../../http/call";
import { openLoan } from "../../loan/access";
import { recordEvent } from "../../loan/events";
import { leftAfterSubmit } from "../../loan/members";
import { holderOf, type LoanRecord } from "../../loan/store";
import { inviteeOf, inviteOf, type Invitee } from "../../loan/invite";
import {
    countInvite,
    inviteFor,
    isBorrowersMailbox,
    mailInvite,
    stillWorks,
} from "../../partners/coBorrowerInvites";
import { presentInvite } from "../../partners/invites";
import { conflict, invalidField } from "../../platform/errors";
import type { Services, Tx } from "../../platform/services";
import { beginAddition } from "./addedPlace";

type Named = NonNullable<ApplicationDraft["people"]>["coBorrower"];

export async function namedCoBorrower(services: Services, loan: LoanRecord): Promise<Named> {
    const added = (await readHeldPart(services, loan))?.invitee;
    if (added) return { firstName: added.name, email: added.email };
    return draftFrom(await readSteps(services, loan.id)).people?.coBorrower;
}

/** Whoever joins reads the co-borrower's private answers, which the first borrower may not. */
async function staffChooses({ db, user }: Ctx | UserTx, loan: LoanRecord): Promise<boolean> {
    if (!loan.coBorrowerName || hasRight(user.id, loan, "manage")) return false;
    return Boolean(await leftAfterSubmit(db).where("loanId", "=", loan.id).executeTakeFirst());
}

async function coBorrowerOf(services: Ctx | UserTx, loan: LoanRecord): Promise<CoBorrower> {
    const named = await namedCoBorrower(services, loan);
    const listed = {
        ...{ name: (named && shortName(named)) || null, email: named?.email || null },
        ...{ code: null, link: null, lastDay: null },
        byBirthDate:
            loan.listedEmailHash !== null &&
            !(await isBorrowersMailbox(services, loan, named?.email ?? "")),
        staffChooses: await staffChooses(services, loan),
    };
    const userId = holderOf(loan, "coBorrower");
    if (userId) {
        const { name, email } = { ...listed, ...(await activeUser(services.db, userId)) };
        return { ...listed, state: "joined", name: listed.name ?? name, email };
    }
    const invite = named && (await inviteOf(services, loan.id));
    if (!invite) return { ...listed, state: "none" };
    const { name, email } = inviteeOf(services, invite);
    const invited = { ...listed, name: listed.name ?? name, email };
    if (!(await stillWorks(services, invite)))
        return { ...invited, state: invite.declinedAt ? "declined" : "expired" };
    const { code, link, lastDay } = presentInvite(services, invite);
    return { ...invited, state: "invited", code, link, lastDay };
}

/** The draft lists whoever is invited. Details that the borrower has filled in for them stay. */
async function listOnDraft(tx: Tx, draft: LoanRecord, { name, email }: Invitee): Promise<void> {
    const saved =
        (await readSteps(tx, draft.id)).find(({ step }) => step === 2) ?? blankStep(draft.id, 2);
    const was = await namedCoBorrower(tx, draft);
    const { firstName, lastName } = splitName(name);
    const isTogether = was?.firstName && !was.separately;
    const coBorrower = isTogether
        ? { ...was, email }
        : { ...was, firstName, lastName: lastName ?? "", email, separately: true };
    if (isDeepStrictEqual(was, coBorrower)) return;
    const state = {
        revision: saved.revision + 1,
        edit: undefined,
        ...(!isTogether && { complete: false }),
    };
    await writeStep(tx, {
        ...withPartState(saved, "coBorrower", state),
        payload: { ...saved.payload, coBorrower },
    });
}

async function checkMayChoose(tx: UserTx, loan: LoanRecord, email: string): Promise<void> {
    if (!(await staffChooses(tx, loan)) || (await inviteFor(tx, loan.id, email))) return;
    throw invalidField(
        "email",
        "Another account has been this loan's co-borrower, so only your loan officer can invite the next.",
    );
}

async function invite(tx: UserTx, loan: LoanRecord, invitee: Invitee): Promise<void> {
    if (holderOf(loan, "coBorrower"))
        throw conflict("co_borrower_joined", "The co-borrower has joined already.");
    if (await isBorrowersMailbox(tx, loan, invitee.email)) {
        throw invalidField(
            "email",
            "That address reaches the first borrower. The co-borrower needs their own to sign in.",
        );
    }
    await checkMayChoose(tx, loan, invitee.email);
    await countInvite(tx, loan);
    if (loan.status === "draft") await listOnDraft(tx, loan, invitee);
    else if (!loan.coBorrowerName) await beginAddition(tx, loan, invitee);
    await mailInvite(tx, loan, invitee);
    await recordEvent(tx, loan, "coBorrowerInvited", {});
}

export function invitingRoutes(api: Api): void {
    api.on("GET /loans/:id/co-borrower", async (ctx, { params }) =>
        coBorrowerOf(ctx, await openLoan(ctx, params.id, "finances")),
    );

    // A finished loan can't be changed, but who reads it can.
    api.on("POST /loans/:id/co-borrower", async (tx, { params, body }) => {
        const loan = await openLoan(tx, params.id, "finances");
        await invite(tx, loan, body);
        const invited = await coBorrowerOf(tx, loan);
        return { ...invited, code: invited.code! };
    });
}
