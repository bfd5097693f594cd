import { STEP_NAMES, type Step } from "../application/steps";
import { STATUS_NAMES, type LoanStatus } from "../status";
import { rule, type EventRule, type Present, type Wording } from "./rule";

const MOVES: Partial<Record<LoanStatus, [title: string, advice: string]>> = {
    processing: ["The loan is in processing", "The lender has started work on it."],
    approved: ["The loan is approved", "Any conditions that remain must clear before closing."],
    clear_to_close: ["The loan is clear to close", "Your loan officer will arrange the signing."],
    closed: ["The loan has closed", "Congratulations. Its records stay in the app."],
    withdrawn: ["The loan was withdrawn", "You can start a new application at any time."],
    denied: ["There is a decision on the loan", "Open your loan to read the written notice."],
};

/** Everyone on the loan hears `title`. The advice is the borrower's. */
function progress<Data>(
    history: (data: Data) => string,
    title = history,
    advice?: (data: Data) => string,
): EventRule<Data> {
    const named = (data: Data, { borrowerName }: Present): Wording => ({
        title: title(data),
        body: borrowerName,
    });
    const borrower = (data: Data): Wording => ({ title: title(data), body: advice?.(data) });
    return {
        seenBy: "follow",
        stale: ["loan"],
        history,
        notifies: { as: "milestone", to: { borrower, agent: named, officer: named } },
    };
}

/** The agent is not told: until the officer acts, it is between the two of them. */
function withdrawal(
    history: string,
    toBorrower: (isOwn: boolean) => string,
    toOfficer: string,
): EventRule<object> {
    return {
        seenBy: "finances",
        stale: ["loan"],
        history: () => history,
        notifies: {
            as: "milestone",
            to: {
                borrower: (_, { isOwn }) => ({ title: toBorrower(isOwn) }),
                officer: (_, { borrowerName }) => ({ title: toOfficer, body: borrowerName }),
            },
        },
    };
}

function lookedAt<Data>(history: (data: Data) => string): EventRule<Data> {
    return { seenBy: "finances", stale: ["history"], history };
}

type Named = { name: string };

const submittedBy = (_: object, { borrowerName }: Present): Wording => ({
    title: `${borrowerName} submitted an application`,
});

export const PROGRESS_EVENTS = {
    draftStarted: rule({
        seenBy: "finances",
        stale: ["loan"],
        history: () => "Started the application",
    }),
    draftSaved: rule({ seenBy: "finances", stale: ["application"] }),
    draftRenamed: rule({ seenBy: "talk", stale: ["loan"] }),
    draftDiscarded: rule({ seenBy: "talk", stale: ["loan"] }),
    submitted: rule({
        seenBy: "follow",
        stale: ["loan"],
        history: () => "Signed and submitted the application",
        notifies: {
            as: "milestone",
            to: {
                borrower: () => ({
                    title: "Application submitted",
                    body: "Your loan officer has it now.",
                }),
                agent: submittedBy,
                officer: submittedBy,
            },
        },
    }),
    amended: rule<{ step: Step; officerName: string }>({
        seenBy: "finances",
        stale: ["loan"],
        history: ({ step }) => `Amended the application: ${STEP_NAMES[step]}`,
        notifies: {
            as: "milestone",
            to: {
                borrower: ({ step, officerName }) => ({
                    title: "Your application was amended",
                    body: `${officerName} changed "${STEP_NAMES[step]}". Your copy shows how.`,
                }),
            },
        },
    }),
    /** Neither holds a figure, since the borrowers read the history. */
    verified: rule({
        seenBy: "finances",
        stale: ["loan"],
        history: () => "Updated the verified figures",
    }),
    verifiedDropped: rule<{ dropped: string[] }>({
        seenBy: "finances",
        stale: ["loan"],
        history: ({ dropped }) => `To be verified again after the amendment: ${dropped.join("; ")}`,
    }),
    ssnViewed: lookedAt<Named>(({ name }) => `Viewed the SSN of ${name}`),
    exported: lookedAt<{ format: string }>(
        ({ format }) => `Exported the application as ${format}, with the full SSN`,
    ),
    moved: progress<{ status: LoanStatus }>(
        ({ status }) => `Moved the loan to ${STATUS_NAMES[status]}`,
        ({ status }) => MOVES[status]![0],
        ({ status }) => MOVES[status]![1],
    ),
    estimateMarked: progress<object>(
        () => "Marked the Loan Estimate as sent",
        () => "The Loan Estimate has been sent",
    ),
    estimateUnmarked: progress<{ isUploaded: boolean }>(
        () => "Took back the record that the Loan Estimate was sent",
        ({ isUploaded }) =>
            isUploaded
                ? "The Loan Estimate's date was corrected"
                : "The Loan Estimate is still to come",
    ),
    incompleteNoticeMarked: rule<{ sent: boolean }>({
        seenBy: "finances",
        stale: ["loan"],
        history: ({ sent }) =>
            `${sent ? "Recorded" : "Took back the record"} that a notice of what is missing was sent`,
    }),
    withdrawalAsked: withdrawal(
        "Asked to withdraw the loan",
        (isOwn) => `${isOwn ? "You" : "Your co-borrower"} asked to withdraw the loan`,
        "Withdrawal requested",
    ),
    withdrawalDropped: withdrawal(
        "Dropped the request to withdraw",
        () => "Your loan goes on",
        "Withdrawal request dropped",
    ),
    milestoneAdded: progress<Named>(({ name }) => `Added the milestone “${name}”`),
    milestoneRenamed: progress<Named & { from: string }>(
        ({ from, name }) => `Renamed the milestone “${from}” to “${name}”`,
    ),
    milestoneMoved: progress<Named & { order: number }>(
        ({ name, order }) => `Moved the milestone “${name}” to step ${order}`,
    ),
    milestoneCompleted: progress<Named>(({ name }) => `Completed the milestone “${name}”`),
    milestoneDated: progress<Named>(({ name }) => `Changed the date of the milestone “${name}”`),
    milestoneReopened: progress<Named>(({ name }) => `Reopened the milestone “${name}”`),
    milestoneRemoved: progress<Named>(({ name }) => `Removed the milestone “${name}”`),
};
