import type { ProposalKind } from "../contracts";
import type { EventRule, Present, Wording } from "./rule";

export interface AboutContract {
    kind: ProposalKind;
    /** The home and its price, what changes, or why it fell through. */
    summary: string;
}

type ByKind = Record<ProposalKind, [history: string, title: string]>;

/** Everyone on the loan is told, so it holds only the contract's own facts. */
function aboutContract(words: ByKind): EventRule<AboutContract> {
    const borrower = ({ kind, summary }: AboutContract): Wording => ({
        title: words[kind][1],
        body: summary,
    });
    const named = (data: AboutContract, { borrowerName }: Present): Wording => ({
        ...borrower(data),
        body: `${borrowerName}: ${data.summary}`,
    });
    return {
        stale: ["loan"],
        history: ({ kind, summary }) => `${words[kind][0]}: ${summary}`,
        notifies: { as: "contract", to: { borrower, agent: named, officer: named } },
    };
}

export const CONTRACT_EVENTS = {
    contractProposed: aboutContract({
        offer: ["Reported an accepted offer", "The seller accepted the offer"],
        change: ["Proposed a change to the contract", "A change to the contract is proposed"],
        end: ["Reported that the contract fell through", "The contract is said to be off"],
    }),
    contractAccepted: aboutContract({
        offer: ["Accepted the contract", "The contract is on the loan"],
        change: ["Changed the contract", "The contract has changed"],
        end: ["Ended the contract", "The contract fell through"],
    }),
    contractDeclined: aboutContract({
        offer: ["Declined the contract", "The contract was sent back"],
        change: ["Declined a change to the contract", "The change was sent back"],
        end: ["Kept the contract", "The contract stays on the loan"],
    }),
    contractTakenBack: aboutContract({
        offer: ["Took back the accepted offer", "The offer was taken back"],
        change: ["Took back a change to the contract", "The change was taken back"],
        end: ["Took back that the contract fell through", "The contract goes on"],
    }),
};
