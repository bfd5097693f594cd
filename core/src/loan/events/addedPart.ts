import { type EventRule, type Notices, rule } from "./rule";

function news(history: string, to: Notices<object>): EventRule<object> {
    return rule({
        seenBy: "finances",
        stale: ["loan"],
        history: () => history,
        notifies: { as: "milestone", to },
    });
}

/** For a co-borrower who is added after Submit. None stores their name, which goes if they do. */
export const ADDED_PART_EVENTS = {
    additionBegun: news("Began to add a co-borrower", {
        borrower: () => ({
            title: "A co-borrower is being added to your loan",
            body: "Once they join, they see your application, its documents and its messages. Nothing else changes unless you agree to apply together.",
        }),
    }),
    addedPartSaved: rule({ seenBy: "finances", stale: ["application"] }),
    addedPartReopened: rule({ seenBy: "finances", stale: ["loan"] }),
    addedPartSent: news("Signed and sent their part as the new co-borrower", {
        borrower: () => ({
            title: "Your co-borrower has signed their part",
            body: "Once you have agreed to apply together, your loan officer can accept it.",
        }),
        coBorrower: () => ({ title: "Your part is with the loan officer" }),
        officer: (_, now) => ({ title: "A co-borrower's part to review", body: now.borrowerName }),
    }),
    jointlyAgreed: news("Agreed to apply jointly with the new co-borrower", {
        borrower: () => ({ title: "You agreed to apply together" }),
        coBorrower: (_, now) => ({ title: `${now.borrowerName} agreed to apply together` }),
        officer: (_, now) => ({
            title: "A borrower agreed to apply jointly",
            body: now.borrowerName,
        }),
    }),
    addedPartReturned: news("Sent the new co-borrower's part back", {
        coBorrower: () => ({
            title: "Your part was sent back",
            body: "The lender's note says what to change.",
        }),
    }),
    addedPartLapsed: news("The new co-borrower's signature lapsed with the amendment", {
        coBorrower: () => ({
            title: "Your signature has lapsed",
            body: "The application was amended after you signed. Review it, then sign again.",
        }),
    }),
    addedPartAccepted: news("Accepted the new co-borrower's part", {
        borrower: () => ({
            title: "Your co-borrower is on the application",
            body: "Your copy shows the amendment.",
        }),
        coBorrower: () => ({
            title: "You are on the application",
            body: "Your part was accepted. Your loan shows which documents are needed next.",
        }),
    }),
    additionEnded: news("The new co-borrower was not added", {
        borrower: () => ({
            title: "The co-borrower is no longer being added",
            body: "Your application is unchanged.",
        }),
        officer: (_, now) => ({ title: "A co-borrower was not added", body: now.borrowerName }),
    }),
};
