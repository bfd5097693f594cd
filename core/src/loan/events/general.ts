import { NEUTRAL_TITLE } from "../../conditions/rules";
import { countOf } from "../../finance/money/format";
import { rule, type Wording } from "./rule";

const asStored = (words: Wording): Wording => words;

export const GENERAL_EVENTS = {
    newsPublished: rule<{ officerName: string; title: string }>({
        stale: ["news"],
        notifies: {
            as: "news",
            to: {
                named: ({ officerName, title }) => ({
                    title: `News from ${officerName}`,
                    body: title,
                }),
            },
        },
    }),
    newsChanged: rule({ stale: ["news"] }),
    homesMatched: rule<{ count: number; search: string }>({
        stale: ["listings", "searches"],
        notifies: {
            as: "listing",
            to: {
                named: ({ count, search }) => ({
                    title: `${countOf(count, "new home")} for your saved search`,
                    body: search,
                }),
            },
        },
    }),
    listingsChanged: rule({ stale: ["listings"] }),
    searchesChanged: rule({ stale: ["searches"] }),
    scenariosChanged: rule({ stale: ["scenarios"] }),
    ratesPublished: rule({ stale: ["rates"] }),
    loanLimitsLoaded: rule({ stale: ["rates"] }),
    lenderChanged: rule({ stale: ["everything"] }),
    dayTurned: rule({ stale: ["loan"] }),
    inboxRead: rule({ stale: ["inbox"] }),

    /** Release 0.1.0 stored sentences. These two keep them as they were written. */
    storedHistory: rule<{ summary: string }>({ stale: [], history: ({ summary }) => summary }),
    storedNotice: rule<Wording & { namesCondition: boolean }>({
        stale: [],
        notifies: {
            as: "milestone",
            to: {
                named: asStored,
                borrower: asStored,
                officer: asStored,
                agent(words, { sharedTitle }) {
                    const stands = [sharedTitle, NEUTRAL_TITLE].some((title) =>
                        `${words.body} · `.startsWith(`${title} · `),
                    );
                    return stands || !words.namesCondition
                        ? words
                        : { ...words, body: sharedTitle };
                },
            },
        },
    }),
};
