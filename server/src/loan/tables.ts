import type { Cents } from "@mortgage/core/finance/money/cents";
import type { AddedState } from "@mortgage/core/loan/application/joint/addedPart";
import type { ClosingAlert } from "@mortgage/core/loan/clocks/closingAlert";
import type { ProposalKind } from "@mortgage/core/loan/contracts";
import type { Program, Purpose } from "@mortgage/core/loan/kinds";
import type { TermsMarks } from "@mortgage/core/loan/needs";
import type { Part } from "@mortgage/core/loan/rights";
import type { LoanStatus } from "@mortgage/core/loan/status";
import type { TeammateDays } from "@mortgage/core/loan/team";
import type { Day } from "@mortgage/core/time/days";
import type { Flag } from "../platform/database/types";

export interface LoanRow extends TermsMarks {
    id: string;
    /** Rises by one with each event. */
    version: number;
    /** Ids that are made under the loan sort after this one, whatever the clock says. */
    lastEventId: string;
    borrowerName: string;
    /** As the submitted application has it, whether or not they have signed in. */
    coBorrowerName: string | null;
    /** A digest of their listed address, for as long as the loan is offered to whoever signs in with it. */
    listedEmailHash: string | null;
    /** The version at which a co-borrower last went, or 0. */
    formerTimeEnd: number;
    /** While a co-borrower is being added after Submit. They are no borrower until it is accepted. */
    addedPart: AddedState | null;
    /** The property's address, from Submit on. */
    sealed: string | null;
    purpose: Purpose;
    program: Program;
    amountCents: Cents | null;
    priceCents: Cents | null;
    downPaymentCents: Cents | null;
    status: LoanStatus;
    letterMaxPriceCents: Cents | null;
    letterMinDownCents: Cents | null;
    /** A handover or an amendment has paused those limits. */
    limitsLapsed: Flag;
    createdAt: string;
    submittedAt: string | null;
    finishedAt: string | null;
    /** When the application first named the property, which starts the Loan Estimate's clock. */
    estimateClockAt: string | null;
    /** When the officer recorded that it went out by other means. */
    estimateMarkedAt: string | null;
    incompleteNoticeAt: string | null;
    /** When, after that notice, the borrower first owed no condition. */
    completedAt: string | null;
    withdrawalAskedAt: string | null;
    /** Staff have said that messages up to this one need no answer. */
    settledMessageId: string | null;
    closingDate: Day | null;
    financingDate: Day | null;
    /** Only `closing/alerts.ts` writes it. */
    closingAlert: ClosingAlert | null;
    hasTerms: Flag;
    lockEndsOn: Day | null;
    updatedAt: string;

    /** From here on, copies that only `refreshCopies` writes. */
    estimateSentAt: string | null;
    estimateGiven: Flag;
    /** A disclosure was sent for a borrower who must get it on paper. */
    paperOwed: Flag;
    currentMilestone: string | null;
    openConditions: number;
    submittedConditions: number;
    clearedConditions: number;
    waitingFiles: number;
    requestedLetters: number;
    waitingContract: ProposalKind | null;
    conditionDue: Day | null;
    fileWaitsSince: string | null;
    unansweredId: string | null;
    unansweredAt: string | null;
    /** `NeedsSince`, as JSON. */
    needsSince: string | null;
}

/** What a member's lists filter and sort by, so that an index serves them. Only `refreshCopies` writes it. */
export interface ListCopy {
    canTalk: Flag;
    canFollow: Flag;
    status: LoanStatus;
    /** For staff: the loan's place in Needs me and among the closings, or null if it has none. */
    needsRank: string | null;
    closingRank: string | null;
    /** The day on which time alone may change `needsRank`. */
    rerankOn: Day | null;
    /** What the loan adds to their review queue. */
    filesToReview: number;
    /** The borrowers, and for staff the agent. */
    searchName: string;
    /** For staff: see `addressDigests`. */
    searchAddress: string;
    /** The last message that they may read, or else the loan's id. Null keeps it out of their threads. */
    threadActivity: string | null;
}

export interface MemberRow extends ListCopy {
    id: string;
    loanId: string;
    userId: string;
    part: Part;
    shares: Flag;
    joinedAt: string;
    leftAt: string | null;
}

/** A colleague on one loan, or else on all of one officer's. Their places as members follow from it. */
export interface TeammateRow extends TeammateDays {
    id: string;
    userId: string;
    loanId: string | null;
    officerId: string | null;
    /** The day on which those places must next change. An ended one stays with none, in case the clock was wrong. */
    dueOn: Day | null;
}

/** A change to many of an officer's loans, for as long as some have yet to follow it. */
export interface TeamChangeRow {
    id: string;
    kind: "teammate" | "handover" | "removal";
    officerId: string;
    /** The teammate, or the heir. After a removal that left no heir, the leaver. */
    userId: string;
    actorId: string | null;
    /** Those that are left, as JSON. A removal lists none, since it takes all. */
    loanIds: string;
    /** How many there were at first. */
    loanCount: number;
}

declare module "../platform/database/types" {
    interface Tables {
        loans: LoanRow;
        loanMembers: MemberRow;
        teammates: TeammateRow;
        teamChanges: TeamChangeRow;
        /** The notice as it was sent. It is never updated. */
        denials: { loanId: string; sealed: string; at: string };
    }
}
