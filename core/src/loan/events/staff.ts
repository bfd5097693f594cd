import { rule } from "./rule";

export const STAFF_EVENTS = {
    /** It takes the verdict's place in the history, whose reason may have been meant for another loan. */
    verdictUndone: rule<{ name: string; wasRejected: boolean }>({
        seenBy: "follow",
        stale: ["loan", "inbox"],
        history: ({ name, wasRejected }) =>
            `Took back the ${wasRejected ? "rejection" : "acceptance"} of ${name}`,
    }),
    noteChanged: rule({ stale: ["notes"] }),
    leadsChanged: rule({ stale: ["leads"] }),
    leadNudged: rule<{ name: string; hasStarted: boolean }>({
        stale: [],
        notifies: {
            as: "milestone",
            to: {
                named: ({ name, hasStarted }) => ({
                    title: `A reminder from ${name}`,
                    body: hasStarted
                        ? "Your application is saved. Pick it up where you left off."
                        : "You can start your application whenever you are ready.",
                }),
            },
        },
    }),
};
