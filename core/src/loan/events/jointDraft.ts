import { type EventRule, rule, type Wording } from "./rule";

/** Each is for the borrower who did not act, and `name` is the first name of the one who did. */
function news(words: (name: string) => Wording): EventRule<{ name: string }> {
    return rule({
        seenBy: "own",
        stale: [],
        notifies: { as: "milestone", to: { borrower: ({ name }) => words(name) } },
    });
}

export const JOINT_DRAFT_EVENTS = {
    readyToSign: news((name) => ({
        title: "Your application is ready to sign",
        body: `${name}'s part is in. Review the whole application, then sign.`,
    })),
    otherSigned: news((name) => ({
        title: `${name} has signed`,
        body: "Review the application and sign it too. Then either of you can submit.",
    })),
    bothSigned: news((name) => ({
        title: `${name} has signed too`,
        body: "Either of you can now submit the application.",
    })),
    signatureLapsed: news((name) => ({
        title: `${name} changed the application`,
        body: "Your signature has lapsed. Review the change, then sign again.",
    })),
    nudged: news((name) => ({
        title: `${name} is waiting for your part`,
        body: "Open the application to see what is left.",
    })),
};
