import type { Received } from "@mortgage/core/api/routes";
import {
    BLANK_TERMS,
    changedTerms,
    contractProblems,
    type ContractTerms,
    isSameHome,
    pickTerms,
    TERMS,
} from "@mortgage/core/loan/contracts";
import { whyNoContract } from "@mortgage/core/loan/status";
import { lenderToday } from "../accounts/lender";
import { currentApplication } from "../application/store";
import type { UserTx } from "../http/call";
import { refuseProblems } from "../http/input";
import { updateLoan, type LoanRecord } from "../loan/store";
import { conflict, invalidField, Refusal } from "../platform/errors";
import { idAfter } from "../platform/ids";
import { checkFiles } from "./filing";
import { leaveHome } from "./leaving";
import {
    type Contracts,
    contractsOf,
    deleteContract,
    contractRevisionOf,
    saveContract,
    type StoredContract,
} from "./store";

type Offer = Received<"POST /loans/:id/contract", "body">;
type Stamp = "id" | "loanId" | "status" | "proposedById" | "proposedByName" | "createdAt";
type Proposed = Omit<StoredContract, Stamp | "decidedAt" | "arrival">;

/** One's own waiting proposal is no conflict: its reply may have been lost. */
async function openContracts(tx: UserTx, loan: LoanRecord, shown?: string): Promise<Contracts> {
    const reason = whyNoContract(loan);
    if (reason) throw conflict("no_contract", reason);
    const contracts = await contractsOf(tx, loan);
    const isOwn = contracts.waiting?.proposedById === tx.user.id;
    if (shown !== undefined && shown !== contractRevisionOf(contracts) && !isOwn)
        throw conflict(
            "changed",
            "Someone has just changed the contract. Check it, then send again.",
        );
    return contracts;
}

export async function checkTerms(
    tx: UserTx,
    terms: ContractTerms,
    standing: ContractTerms | null,
): Promise<void> {
    refuseProblems(contractProblems(terms, await lenderToday(tx), standing));
}

/** It takes the place of whatever was waiting. */
async function putWaiting(
    tx: UserTx,
    loan: LoanRecord,
    { current, waiting }: Contracts,
    proposed: Proposed,
): Promise<StoredContract> {
    if (waiting) await deleteContract(tx, waiting);
    const [id, at] = [idAfter(loan.lastEventId), tx.now()];
    const known = [current, waiting].find((each) => isSameHome(each?.address, proposed.address));
    return saveContract(tx, {
        ...proposed,
        id,
        loanId: loan.id,
        status: "waiting",
        proposedById: tx.user.id,
        proposedByName: tx.user.name,
        createdAt: at,
        decidedAt: null,
        arrival: known?.arrival ?? { id, at },
    });
}

/** The estimate's clock starts on the day that an address arrives, accepted or not. */
async function startClock(
    tx: UserTx,
    loan: LoanRecord,
    { waiting, earlier: [last] }: Contracts,
    { address, arrival }: StoredContract,
): Promise<void> {
    if (!loan.estimateClockAt) return updateLoan(tx, loan, { estimateClockAt: arrival.at });
    const wasForAnother =
        loan.estimateGiven && !waiting && last && !isSameHome(last.address, address);
    if (wasForAnother && !(await currentApplication(tx, loan)).property.address)
        await leaveHome(tx, loan, arrival);
}

/** An event must follow. Nothing here depends on the application, so no refusal gives it away. */
export async function proposeContract(
    tx: UserTx,
    loan: LoanRecord,
    offer: Offer,
): Promise<StoredContract> {
    const contracts = await openContracts(tx, loan, offer.revision);
    const { current, waiting } = contracts;
    const standing = isSameHome(current?.address, offer.address) ? current : null;
    const corrected = isSameHome(waiting?.address, offer.address) ? waiting : null;
    const given = TERMS.filter((name) => offer[name] !== undefined);
    const terms = {
        ...BLANK_TERMS,
        ...(standing && pickTerms(standing, TERMS)),
        ...pickTerms(offer as ContractTerms, given),
    } as ContractTerms;
    await checkTerms(tx, terms, standing);

    const known = waiting?.documentIds ?? [];
    const documentIds = [...new Set(offer.documentIds ?? corrected?.documentIds)];
    await checkFiles(
        tx,
        loan,
        documentIds.filter((id) => !known.includes(id)),
    );
    const letterId = offer.letterId ?? (corrected ?? standing)?.letterId ?? null;
    const letters = tx.db.selectFrom("letters").select("id").where("loanId", "=", loan.id);
    if (letterId && !(await letters.where("id", "=", letterId).executeTakeFirst()))
        throw invalidField("letterId", "That letter is not of this loan.");
    const changed = standing
        ? changedTerms(standing, terms)
        : TERMS.filter((name) => terms[name] !== null);
    if (changed.length === 0 && documentIds.length === 0)
        throw new Refusal(400, "unchanged", "The contract already says that.");

    const kind = standing ? "change" : "offer";
    const proposed = { ...terms, kind, changed, documentIds, letterId, reason: null } as const;
    const contract = await putWaiting(tx, loan, contracts, proposed);
    await startClock(tx, loan, contracts, contract);
    return contract;
}

/** An event must follow. */
export async function proposeEnd(
    tx: UserTx,
    loan: LoanRecord,
    { reason, revision }: Received<"POST /loans/:id/contract/end", "body">,
): Promise<StoredContract> {
    const contracts = await openContracts(tx, loan, revision);
    const { current, waiting } = contracts;
    if (!current) throw conflict("no_contract", "This loan has no contract.");
    if (waiting?.kind === "offer")
        throw conflict(
            "offer_waiting",
            "An offer on another home is waiting. Accepting it ends this contract.",
        );
    return putWaiting(tx, loan, contracts, {
        ...current,
        kind: "end",
        changed: [],
        documentIds: [],
        reason,
    });
}
