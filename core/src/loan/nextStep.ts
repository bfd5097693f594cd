import type { AdditionSummary } from "../api/addedPart";
import { describeDue, isVoluntary } from "../conditions/rules";
import type { SigningStep } from "../documents/sent";
import { countOf } from "../finance/money/format";
import type { LockState } from "../finance/terms/lock";
import { formatDay, type Day } from "../time/days";
import type { Who } from "./application/steps";
import { formatDayAt } from "./closing";
import type { ContractStatus, ProposalKind } from "./contracts";
import type { MilestoneStatus } from "./milestones";
import { closingHold, type Tallies } from "./needs";
import { isFinal, type LoanStatus } from "./status";

export interface Standing {
    loan: Tallies & { estimateSentAt: string | null };
    /** The most pressing of those that wait for the borrower, in words that the reader may see. */
    condition: {
        title: string;
        rejectReason: string | null;
        dueDate: Day | null;
        who?: Who | null;
    } | null;
    /** A document from the lender that waits for the reader, and what it waits for. */
    disclosure: { name: string } | null;
    signingStep?: SigningStep | null;
    withdrawalAsked: boolean;
    addition?: AdditionSummary | null;
    closing?: { closingDate: Day | null; time: string | null } | null;
    timeline?: { today: Day } | null;
    contract?: { kind: ProposalKind; status: ContractStatus } | null;
    terms?: { lockState: LockState } | null;
    milestones: { name: string; status: MilestoneStatus; isClosing: boolean }[];
}

export interface NextStep {
    /** Null once nobody has anything left to do. */
    holder: "borrower" | "officer" | null;
    /** Which borrower, where it is one of two. */
    who?: Who | null;
    title: string;
    detail: string;
    action?: "upload" | SigningStep | "notice" | "close" | "addedPart" | "agree";
}

const BY_STATUS: Record<LoanStatus, [title: string, detail: string]> = {
    draft: ["Finish the application", "The loan officer sees it once it is submitted."],
    submitted: ["Review the application", "Processing starts after this first look."],
    processing: ["Decide on the loan", "The file is being checked. Nothing is missing for now."],
    approved: ["Clear the loan to close", "It is approved, and no condition is left."],
    clear_to_close: ["Arrange the closing", "All that remains is to sign."],
    closed: ["The loan has closed", "Its documents and history stay here."],
    withdrawn: ["The loan was withdrawn", "Nothing more will happen with it."],
    denied: ["The loan was not approved", "The lender has sent a written notice."],
};

const CONTRACT_STEPS: Record<ProposalKind, [title: string, detail: string]> = {
    offer: ["Accept the contract", "It then joins the loan, with its dates and conditions."],
    change: ["Accept the contract's change", "The earlier terms stand until then."],
    end: ["Confirm that the contract fell through", "The search for a home then resumes."],
};

function uploadStep(
    condition: NonNullable<Standing["condition"]>,
    loan: Standing["loan"],
): NextStep {
    const waiting = loan.openConditions;
    const asked = isVoluntary(loan) ? "Optional for now, and sending it early saves time." : "";
    const notes = [
        condition.rejectReason
            ? `Not accepted: ${condition.rejectReason.replace(/[^.!?]$/u, "$&.")}`
            : asked,
        condition.dueDate && `${describeDue(condition.dueDate, isVoluntary(loan))}.`,
        closingHold(loan) && "Closing waits for this.",
        waiting > 1 && `${countOf(waiting - 1, "more condition")} after this one.`,
    ];
    const detail = notes.filter(Boolean).join(" ") || "It is the last one.";
    return {
        holder: "borrower",
        who: condition.who,
        title: condition.title,
        detail,
        action: "upload",
    };
}

function signingWords(step: SigningStep, name = ""): [title: string, detail: string] {
    const words: Record<SigningStep, [string, string]> = {
        consent: [
            "Choose how you get documents",
            `${name} is waiting. Agree to read and sign in the app, or ask for paper.`,
        ],
        receipt: [name, "Read it, then confirm that it reached you."],
        signature: [name, "Read every page, then sign it."],
        intent: [
            "Do you want to go ahead?",
            "Once you have compared your Loan Estimate, say whether you intend to proceed.",
        ],
    };
    return words[step];
}

const ADDED_STEP_WORDS = {
    open: ["Fill in your part", "Your details, income and declarations. Then sign and send it."],
    returned: ["Correct your part", "The lender sent it back with a note."],
    lapsed: ["Sign your part again", "The application was amended after you signed."],
} as const;

/** For a co-borrower who is being added, or for a borrower who has yet to agree to that. */
function additionStep({ name, state, agreed, isYours }: AdditionSummary): NextStep {
    if (isYours && state !== "sent") {
        const [title, detail] = ADDED_STEP_WORDS[state];
        return { holder: "borrower", who: "coBorrower", title, detail, action: "addedPart" };
    }
    const detail = "The application changes only once the loan officer accepts the new part.";
    if (agreed)
        return { holder: "officer", title: "Accept your part", detail, action: "addedPart" };
    const title = `Agree to apply with ${isYours ? "you" : name}`;
    const action = isYours ? "addedPart" : "agree";
    return { holder: "borrower", who: "borrower", title, detail, action };
}

/** The one thing that the loan waits for, and who holds it. */
export function nextStepOf(standing: Standing): NextStep {
    const { loan, condition, disclosure, withdrawalAsked, milestones } = standing;
    const [title, detail] = BY_STATUS[loan.status];
    if (isFinal(loan.status))
        return {
            holder: null,
            title,
            detail,
            ...(loan.status === "denied" && { action: "notice" }),
        };
    if (withdrawalAsked) {
        const detail = "The loan stays open until the loan officer withdraws it.";
        return { holder: "officer", title: "Confirm the withdrawal", detail };
    }
    const { addition } = standing;
    if (addition?.isYours) return additionStep(addition);
    const action = standing.signingStep ?? (disclosure && "receipt");
    if (action) {
        const [title, detail] = signingWords(action, disclosure?.name);
        return { holder: "borrower", title, detail, action };
    }
    if (addition?.joined && !addition.agreed) return additionStep(addition);
    if (condition) return uploadStep(condition, loan);
    if (standing.contract?.status === "waiting") {
        const [title, detail] = CONTRACT_STEPS[standing.contract.kind];
        return { holder: "officer", title, detail };
    }
    if (standing.terms?.lockState === "asked") {
        const detail = "The rate floats until the loan officer confirms.";
        return { holder: "officer", title: "Answer the request to lock", detail };
    }
    if (loan.waitingFiles > 0) {
        const detail = `${closingHold(loan) ?? `${countOf(loan.waitingFiles, "file")} sent in and waiting`}.`;
        return { holder: "officer", title: "Review the documents", detail };
    }
    const current = milestones.find(({ status }) => status === "current");
    if (loan.status === "clear_to_close" && current && !current.isClosing) {
        return { holder: "officer", title: current.name, detail: "It comes before the signing." };
    }
    const { closingDate, time } = (loan.status === "clear_to_close" && standing.closing) || {};
    if (closingDate && standing.timeline && closingDate < standing.timeline.today) {
        const detail = `It was set for ${formatDay(closingDate)}.`;
        return { holder: "officer", title: "Record the closing", detail };
    }
    if (closingDate && time) {
        const detail = `On ${formatDayAt(closingDate, time)}.`;
        return { holder: "borrower", title: "Sign at the closing", detail, action: "close" };
    }
    return { holder: loan.status === "draft" ? "borrower" : "officer", title, detail };
}
