import { rule } from "./rule";

export const READER_EVENTS = {
    documentRead: rule({ seenBy: "finances", stale: ["readings"] }),
    sentAnyway: rule({ seenBy: "finances", stale: ["readings"] }),
    disclosureMissent: rule<{ code: "other_borrower" | "other_kind"; isDismissed?: boolean }>({
        seenBy: "manage",
        stale: ["readings"],
        notifies: {
            as: "document",
            to: {
                officer: ({ code }) =>
                    code === "other_borrower"
                        ? {
                              title: "Another borrower's disclosure was sent",
                              body: "It names nobody on this loan. Take it back now.",
                          }
                        : {
                              title: "A disclosure was sent under the wrong name",
                              body: "Take it back, and send it again.",
                          },
            },
        },
    }),
};
