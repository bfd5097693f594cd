import { DOWN_TOO_LARGE } from "@mortgage/core/api/fields";
import { formatAddress } from "@mortgage/core/loan/application/applicants";
import { afterProposal, leavesHome, withoutHome } from "@mortgage/core/loan/contracts";
import { whyNoContract } from "@mortgage/core/loan/status";
import { hasRight } from "@mortgage/core/loan/rights";
import { currentApplication } from "../application/store";
import { fileContract } from "../contracts/filing";
import { endContract, leaveHome } from "../contracts/leaving";
import { checkTerms, proposeContract, proposeEnd } from "../contracts/proposing";
import {
    contractsOf,
    recordOnContract,
    settleContract,
    type StoredContract,
    waitingOne,
} from "../contracts/store";
import type { Api, UserTx } from "../http/call";
import { issueCovered } from "../letters/issuing";
import { openLoanToChange } from "../loan/access";
import { moveDates } from "../loan/clocks";
import type { LoanRecord } from "../loan/store";
import { conflict, invalidField } from "../platform/errors";
import { releaseLockWithHome } from "../terms/lock";
import { amendApplication } from "./application/amend";

/** Gives the contract as it then stands, or as it ended. */
async function accept(tx: UserTx, loan: LoanRecord, shownId?: string): Promise<StoredContract> {
    const reason = whyNoContract(loan);
    if (reason) throw conflict("no_contract", reason);
    const contracts = await contractsOf(tx, loan);
    const [offer, { current }] = [waitingOne(contracts, shownId), contracts];
    const application = await currentApplication(tx, loan);
    const home = formatAddress(offer.address);
    if (offer.kind === "end") {
        const note = `The contract for ${home} fell through.`;
        await amendApplication(tx, loan, withoutHome(application), { note });
        return (await contractsOf(tx, loan)).earlier.find(({ id }) => id === current!.id)!;
    }

    const isChange = offer.kind === "change";
    await checkTerms(tx, offer, isChange ? current : null);
    const amended = afterProposal(application, offer);
    const { property } = amended;
    if (property.purpose === "purchase" && property.downPayment >= property.price)
        throw invalidField("downPayment", DOWN_TOO_LARGE);
    if (leavesHome(application, offer)) {
        await leaveHome(tx, loan, offer.arrival);
        await releaseLockWithHome(tx, loan);
    }
    if (current && isChange) await settleContract(tx, current, "replaced");
    else if (current) await endContract(tx, loan, current, null);
    const filed = isChange ? current!.documentIds : [];
    const documentIds = [...new Set([...filed, ...offer.documentIds])];
    const accepted = await settleContract(tx, { ...offer, documentIds }, "accepted");
    await amendApplication(tx, loan, amended, { note: `From the contract for ${home}.` });
    await fileContract(tx, loan, amended, offer.documentIds);
    const { closingDate, financingDate } = offer;
    await moveDates(tx, loan, { closingDate, financingDate });
    await recordOnContract(tx, loan, "contractAccepted", accepted);
    return accepted;
}

/** The officer's own word needs no second look. */
async function acceptOrAnnounce(
    tx: UserTx,
    loan: LoanRecord,
    proposal: StoredContract,
    atOnce = false,
): Promise<StoredContract> {
    if (atOnce) return accept(tx, loan);
    await recordOnContract(tx, loan, "contractProposed", proposal);
    return proposal;
}

export function contractChangeRoutes(api: Api): void {
    api.staged("POST /loans/:id/contract", async (ctx, { params, body, commit }) => {
        const contract = await commit(async (tx) => {
            const loan = await openLoanToChange(tx, params.id, body.accept ? "manage" : "follow");
            return acceptOrAnnounce(tx, loan, await proposeContract(tx, loan, body), body.accept);
        });
        if (body.accept) await issueCovered(ctx, params.id);
        return contract;
    });

    api.staged("POST /loans/:id/contract/accept", async (ctx, { params, body, commit }) => {
        const contract = await commit(async (tx) =>
            accept(tx, await openLoanToChange(tx, params.id, "manage"), body.offerId),
        );
        await issueCovered(ctx, params.id);
        return contract;
    });

    api.staged("POST /loans/:id/contract/end", async (ctx, { params, body, commit }) => {
        const contract = await commit(async (tx) => {
            const loan = await openLoanToChange(tx, params.id, "follow");
            const decides = hasRight(tx.user.id, loan, "manage");
            return acceptOrAnnounce(tx, loan, await proposeEnd(tx, loan, body), decides);
        });
        await issueCovered(ctx, params.id);
        return contract;
    });
}
