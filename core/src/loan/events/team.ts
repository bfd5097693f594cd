import { countOf } from "../../finance/money/format";
import { describeDays, type TeammateDays } from "../team";
import { rule, type EventRule, type Wording } from "./rule";

type Named = { name: string };
type Joined = Named & Pick<TeammateDays, "endsOn"> & { title: string; isNews: boolean };

function withDays(words: string, days: Partial<TeammateDays>): string {
    return `${words} ${describeDays(days)}`.trim();
}

function toColleague<Data>(named: (data: Data) => Wording): EventRule<Data> {
    return { stale: ["people"], notifies: { as: "team", to: { named } } };
}

/** Joining and leaving change the members, which makes the loan stale for all of them. */
export const TEAM_EVENTS = {
    teammateJoined: rule<Joined>({
        seenBy: "talk",
        stale: ["history"],
        history: (data) => withDays(`${data.name} joined the loan's team`, data),
        notifies: {
            as: "team",
            when: ({ isNews }) => isNews,
            to: {
                borrower: (data) => ({
                    title: `${data.name} is ${data.endsOn ? "covering" : "also working on"} your loan`,
                    body: `${withDays(data.title, data)}. They read your messages too.`,
                }),
                officer: (data, { borrowerName }) => ({
                    title: withDays("You were put on a loan", data),
                    body: borrowerName,
                }),
            },
        },
    }),
    teammateLeft: rule<Named>({
        seenBy: "talk",
        stale: ["history"],
        history: ({ name }) => `${name} left the loan's team`,
    }),
    teammateDaysSet: rule({ seenBy: "talk", stale: ["people"] }),
    putOnAllLoans: toColleague<Named & TeammateDays>((data) => ({
        title: withDays(`${data.name} put you on all their loans`, data),
    })),
    takenOffAllLoans: toColleague<Named>(({ name }) => ({
        title: `You are no longer on all of ${name}'s loans`,
    })),
    loansHandedOver: toColleague<Named & { count: number }>(({ name, count }) => ({
        title: `You have taken over ${countOf(count, "loan")} from ${name}`,
        body: "Letter limits on them are paused until you confirm them.",
    })),
};
