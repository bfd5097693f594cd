import { rule, type Notices } from "./rule";

/** For the borrower, and after Submit for the officer. */
function told(title: string, advice: string): Notices<object> {
    return {
        borrower: () => ({ title: `Your co-borrower ${title}`, body: advice }),
        officer: (_, now) => ({ title: `A co-borrower ${title}`, body: now.borrowerName }),
    };
}

function recorded(history: string): { seenBy: "finances"; stale: ["loan"]; history(): string } {
    return { seenBy: "finances", stale: ["loan"], history: () => history };
}

const SHARED = "You share the application, its documents and its messages.";

/** None stores a name, so that nothing stays of one who deletes their account. */
export const CO_BORROWER_EVENTS = {
    coBorrowerInvited: rule(recorded("Invited the co-borrower to sign in")),
    coBorrowerInviteCancelled: rule(recorded("Cancelled the co-borrower's invite")),
    /** `wording` is the version of the consent, if they agreed to share with the agent. */
    coBorrowerJoined: rule<{ wording: string | null; agentLost: boolean }>({
        ...recorded(""),
        history: ({ wording }) =>
            `The co-borrower joined${wording ? `, and agreed to share the loan with the agent (wording of ${wording})` : ""}`,
        notifies: {
            as: "milestone",
            to: {
                ...told("joined", SHARED),
                borrower: ({ agentLost }) => ({
                    title: "Your co-borrower joined",
                    body: agentLost
                        ? "Your agent no longer sees the loan: sharing needs you both, and they have not agreed."
                        : SHARED,
                }),
                coBorrower: (_, now) => ({
                    title: `You joined ${now.borrowerName}'s loan`,
                    body: SHARED,
                }),
            },
        },
    }),
    coBorrowerDeclined: rule({
        ...recorded("The co-borrower declined to sign in"),
        notifies: {
            as: "milestone",
            to: told("declined the invite", "Check the address, or talk it over with them."),
        },
    }),
    coBorrowerLeft: rule({
        ...recorded("The co-borrower left the draft"),
        notifies: {
            as: "milestone",
            to: told("left the application", "Their answers are gone, and yours are kept."),
        },
    }),
    coBorrowerRemoved: rule(recorded("Removed the co-borrower")),
    coBorrowerSignedOff: rule({
        ...recorded("Took off the account that had joined as the co-borrower"),
        notifies: {
            as: "milestone",
            to: {
                borrower: () => ({
                    title: "The co-borrower's account was taken off",
                    body: "The application is unchanged. Give your loan officer the right address to invite.",
                }),
            },
        },
    }),
    /** For the one who has just lost the loan. */
    takenOffLoan: rule<{ discarded: boolean }>({
        stale: ["people"],
        notifies: {
            as: "milestone",
            to: {
                named: ({ discarded }) => ({
                    title: discarded
                        ? "Your shared application was discarded"
                        : "You were taken off a loan as its co-borrower",
                    body: "You can start an application of your own at any time.",
                }),
            },
        },
    }),
};
