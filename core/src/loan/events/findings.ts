import type { FindingCode } from "../../reading/kinds";
import { rule } from "./rule";

/** What was read stays with the file. */
const ADVICE: Record<FindingCode, string> = {
    wrong_kind: "It may not be the document that was asked for. Open it to move or replace it.",
    other_name: "It seems to be someone else's. Open it to put that right.",
    duplicate: "It was sent before. Open it to put that right.",
    blurred: "It is hard to read. Open it to take it again.",
    out_of_date: "It seems too old. Open it to send a newer one.",
    wrong_year: "It seems to be for another year. Open it to send the right one.",
    expired: "It seems to have expired. Open it to send a current one.",
    missing_pages: "Pages seem to be missing. Open it to add them.",
};

export const FINDING_EVENTS = {
    documentRead: rule({ seenBy: "finances", stale: ["readings"] }),
    documentFlagged: rule<{ code: FindingCode }>({
        seenBy: "own",
        stale: [],
        notifies: {
            as: "finding",
            to: { borrower: ({ code }) => ({ title: "Check a file", body: ADVICE[code] }) },
        },
    }),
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
                              title: "A disclosure was sent as the wrong form",
                              body: "Take it back, and send it again.",
                          },
            },
        },
    }),
};
