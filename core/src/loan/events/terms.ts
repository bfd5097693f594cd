import { formatPricing, isSamePricing, type Pricing } from "../../finance/terms/lock";
import { formatDay, type Day } from "../../time/days";
import { rule, type EventRule, type Notices, type Wording } from "./rule";

interface Lock extends Pricing {
    endsOn: Day;
}

/** No agent learns of any of these. */
function privately<Data>(history: (data: Data) => string, to: Notices<Data>): EventRule<Data> {
    return rule({ seenBy: "finances", stale: ["loan"], history, notifies: { as: "terms", to } });
}

function lockWords(lock: Lock): string {
    return `${formatPricing(lock)} until ${formatDay(lock.endsOn)}`;
}

function warning(words: string, advice: string): EventRule<{ endsOn: Day }> {
    const say = (whose: string, endsOn: Day): string =>
        `${whose} rate lock ${words.replace("DAY", formatDay(endsOn))}`;
    return privately(({ endsOn }) => say("The", endsOn), {
        borrower: ({ endsOn }) => ({ title: say("Your", endsOn), body: advice }),
        officer: ({ endsOn }, { borrowerName }) => ({ title: say(`${borrowerName}'s`, endsOn) }),
    });
}

function asked({ name, ...pricing }: Pricing & { name: string }): Wording {
    return { title: `${name} asked to lock ${formatPricing(pricing)}` };
}

function tookBack({ name }: { name: string }): Wording {
    return { title: `${name} took back the request to lock` };
}

export const TERMS_EVENTS = {
    termsSet: privately<Pricing & { isFirst: boolean }>(
        (data) => `${data.isFirst ? "Recorded" : "Changed"} the terms, at ${formatPricing(data)}`,
        {
            borrower: ({ isFirst }) => ({
                title: isFirst ? "Your loan's terms are in" : "Your loan's terms changed",
                body: "See the payment and the cash to close.",
            }),
        },
    ),
    /** What lists keep of the terms has followed another change. */
    termsFollowed: rule({ seenBy: "finances", stale: ["loan"] }),
    lockAsked: privately<Pricing & { name: string }>(
        (pricing) => `Asked to lock ${formatPricing(pricing)}`,
        { officer: asked, borrower: asked },
    ),
    lockUnasked: privately<{ name: string }>(() => "Took back the request to lock", {
        officer: tookBack,
        borrower: tookBack,
    }),
    lockDeclined: privately<{ reason: string }>(({ reason }) => `Declined to lock: ${reason}`, {
        borrower: ({ reason }) => ({ title: "Your rate was not locked", body: reason }),
    }),
    rateLocked: privately<Lock & { asked?: Pricing }>((lock) => `Locked ${lockWords(lock)}`, {
        borrower: ({ asked, ...lock }) => ({
            title: `Your rate is locked at ${lockWords(lock)}`,
            ...(asked &&
                !isSamePricing(asked, lock) && {
                    body: `The request was for ${formatPricing(asked)}.`,
                }),
        }),
    }),
    lockExtended: privately<Lock>(({ endsOn }) => `Extended the lock to ${formatDay(endsOn)}`, {
        borrower: ({ endsOn }) => ({ title: `Your rate lock now runs to ${formatDay(endsOn)}` }),
    }),
    lockChanged: privately<Lock & { was: Lock; reason: string }>(
        (data) =>
            `Changed the lock from ${lockWords(data.was)} to ${lockWords(data)}: ${data.reason}`,
        {
            borrower: (data) => ({
                title: `Your rate lock is now ${lockWords(data)}`,
                body: `It was ${lockWords(data.was)}. ${data.reason}`,
            }),
        },
    ),
    lockReleased: privately<{ reason: string }>(({ reason }) => `Released the lock: ${reason}`, {
        borrower: ({ reason }) => ({ title: "Your rate is no longer locked", body: reason }),
    }),
    lockTooShort: warning("ends DAY, before the loan can close", "Ask about extending it."),
    lockEnding: warning("ends DAY", "The loan must be funded by then, or the lock extended."),
    lockEnded: warning("ended DAY", "The rate can change until it is locked again."),
};
