import { PAPERWORK_EVENTS, type ConditionData } from "./paperwork";
import { rule, type EventRule, type Notices } from "./rule";

type Answer = ConditionData & { files: number };
type Giver = { giver: string };

const DELIVERED = PAPERWORK_EVENTS.answerDelivered;

/** To an agent it is an upload like any other. */
function likeAnUpload<More = object>(
    history: (data: Answer & More) => string,
    to: Notices<Answer & More> = {},
): EventRule<Answer & More> {
    const notifies = DELIVERED.notifies!;
    return { ...DELIVERED, history, notifies: { ...notifies, to: { ...notifies.to, ...to } } };
}

function unseenByAgent<Data>(history: (data: Data) => string): EventRule<Data> {
    return rule({ seenBy: "finances", stale: ["loan"], history });
}

export const PAPERLESS_EVENTS = {
    explanationSigned: likeAnUpload(({ title }) => `Wrote and signed a letter for "${title}"`),
    messageFiled: likeAnUpload(({ title }) => `Filed a message's file under "${title}"`),
    giftLinkMade: unseenByAgent<Giver & { mailed: boolean }>(
        ({ giver, mailed }) => `${mailed ? "Mailed" : "Made"} a gift letter's link for ${giver}`,
    ),
    giftLinkCancelled: unseenByAgent<Giver>(
        ({ giver }) => `Cancelled the gift letter's link for ${giver}`,
    ),
    giftLinksOutdated: rule<{ givers: string[] }>({
        seenBy: "finances",
        stale: ["loan"],
        notifies: {
            as: "condition",
            to: {
                borrower: ({ givers }) => ({
                    title: `Send ${givers.join(" and ")} a new gift letter`,
                    body: "Its details changed, so the last link no longer works.",
                }),
            },
        },
    }),
    giftLetterSigned: likeAnUpload<Giver>(({ giver }) => `${giver} signed the gift letter`, {
        borrower: ({ giver }) => ({
            title: `${giver} signed the gift letter`,
            body: "Your loan officer will review it.",
        }),
    }),
};
