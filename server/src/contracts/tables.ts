import type { ContractStatus, ProposalKind } from "@mortgage/core/loan/contracts";

/** One for each thing proposed. A loan has at most one that waits, and one that is accepted. */
export interface ContractRow {
    id: string;
    loanId: string;
    kind: ProposalKind;
    status: ContractStatus;
    /** The rest of its `StoredContract`. */
    sealed: string;
    createdAt: string;
    decidedAt: string | null;
}

declare module "../platform/database/types" {
    interface Tables {
        contracts: ContractRow;
    }
}
