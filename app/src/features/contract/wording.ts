import type { Contract, ContractSummary } from "@mortgage/core/api/contracts";
import type { ContractStatus, ProposalKind } from "@mortgage/core/loan/contracts";

export const PROPOSAL_NAMES: Record<ProposalKind, string> = {
    offer: "Accepted offer",
    change: "Change to the contract",
    end: "Report that it fell through",
};

const OUTCOMES: Record<ContractStatus, string> = {
    waiting: "with the loan officer",
    accepted: "Under contract",
    declined: "sent back",
    taken_back: "taken back",
    replaced: "Earlier terms",
    fell_through: "Fell through",
};

/** "Under contract", or "Accepted offer, sent back". */
export function standingOf({ kind, status }: Pick<Contract, "kind" | "status">): string {
    const wasAccepted = ["accepted", "replaced", "fell_through"].includes(status);
    return wasAccepted ? OUTCOMES[status] : `${PROPOSAL_NAMES[kind]}, ${OUTCOMES[status]}`;
}

export function isLive(contract: ContractSummary | null): boolean {
    return contract?.status === "waiting" || contract?.status === "accepted";
}
