import { livesInRefinancedHome } from "@mortgage/core/loan/application/applicants";
import { CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { otherThan } from "@mortgage/core/loan/application/joint/ownParts";
import { applicantKeys, type Who } from "@mortgage/core/loan/application/steps";
import { splitName } from "@mortgage/core/text/names";
import { ownsCurrentHome, unlistedHome } from "./cards";
import type { Page, PageSetting } from "./question";
import { partIn, type Voice, voiceFor } from "./wording";

type Words = Omit<Page, "id" | "questions">;

interface About extends PageSetting, Voice {
    who: Who;
    refinance: boolean;
    /** The other borrower's name, where each fills in their own part. */
    other?: string;
    /** Puts the borrower's name before a title, where there are two of them. */
    named: (title: string) => string;
}

function knownFromAccount({ account, answers, who }: About): Page["known"] {
    // Once the name is saved, a part that its owner cleared stays blank.
    const name = answers.people?.[who]?.firstName ? {} : splitName(account?.name ?? "");
    return {
        ...Object.fromEntries(
            Object.entries(name).map(([part, text]) => [`people.${who}.${part}`, text]),
        ),
        [`people.${who}.email`]: account?.email,
        [`people.${who}.phone`]: account?.phone ?? undefined,
    };
}

function alsoOf(other?: string): string {
    return other
        ? `. You and ${other} share this list, so add any of yours that it lacks`
        : ", a co-borrower's too";
}

/** What each page says above its questions, by the name that core's questions give it. */
const WORDS: Record<string, (about: About) => Words> = {
    purpose: ({ amending }) => ({
        title: "What are you planning?",
        intro: !amending
            ? "Until you submit, your loan officer sees your contact details, who referred you and your step, but no answers."
            : undefined,
    }),
    address: () => ({ title: "Where is the home?" }),
    price: ({ answers, refinance }) => ({
        title: refinance ? "The home and its loan today" : "Price and down payment",
        intro: answers.property?.address && !refinance ? undefined : "A good guess is fine.",
    }),
    program: () => ({
        title: "Which loan suits you?",
        intro: "Not sure? Take the first. Your loan officer can change it later.",
    }),
    va: () => ({
        title: "About the VA loan",
        intro: "VA looks at what a household has left each month. A good guess is fine.",
    }),
    rent: () => ({
        title: "What rent will it bring?",
        intro: "Most of it can count toward the loan. Use the leases, or what homes nearby rent for.",
    }),
    costs: () => ({
        title: "Know the home's costs?",
        intro: "Leave blank what you don't know, and we'll use typical figures.",
    }),

    name: (about) => ({
        title:
            about.isUser || about.who === "borrower"
                ? `${about.Your} name and contact`
                : "Who is the co-borrower?",
        intro: "The legal name, as on a driver's license or passport.",
        known: about.isUser ? knownFromAccount(about) : undefined,
    }),
    identity: ({ Your, other }) => ({
        title: `${Your} identity`,
        intro: other && `${other} does not see your Social Security number or credit score.`,
        why: "A lender must confirm who is borrowing and get a credit report. The number is stored encrypted, and nothing is checked until you submit.",
    }),
    household: ({ your }) => ({
        title: `About ${your} household`,
        why: "Marriage can affect who has rights in the home, and military service can open a VA loan. Your language does not affect the decision, and the lender may not have documents in it.",
    }),
    homes: ({ doYou, isUser, who, refinance, answers }) => ({
        title: `Where ${doYou} live?`,
        intro: "Start with the current home, and go back two years.",
        known:
            isUser && who === "borrower" && refinance
                ? { "people.borrower.livesInProperty": livesInRefinancedHome(answers) }
                : undefined,
    }),
    together: ({ other, isInvited }) => ({
        title: "Applying with someone?",
        intro: "A co-borrower's income counts toward the loan, and so do their debts.",
        skipLabel: other && !isInvited ? "Send invite" : undefined,
    }),

    jobs: ({ doYou }) => ({
        title: `Where ${doYou} work?`,
        intro: "Add each current job, and earlier ones to cover two years.",
        skipLabel: "No job",
    }),
    other: ({ isUser, you }) => ({
        title: isUser ? "Any other income?" : `Any other income for ${you}?`,
        intro: "You need not reveal alimony, child support or separate maintenance unless you want it to count. Rent from a property comes in the next step.",
        skipLabel: "No other income",
    }),

    accounts: ({ other }) => ({
        title: "Where is your money?",
        intro: `List the accounts that will cover closing and savings${alsoOf(other)}.`,
        why: "A lender checks that you can pay what is due at closing and still have something put by. Your agent never sees this.",
        skipLabel: "No accounts",
    }),
    gifts: () => ({
        title: "Any help with the down payment?",
        intro: "A gift or grant is money that you will not have to pay back.",
        skipLabel: "No gifts",
    }),
    properties: ({ answers, refinance }) => ({
        title: refinance ? "Own any other real estate?" : "Own any real estate?",
        intro: unlistedHome(answers)
            ? "You said that you own your home. Add it here, with its mortgage."
            : `Include rentals and second homes, with their mortgages.${refinance ? " Leave out the home being refinanced." : ""}`,
        skipLabel: "None",
    }),

    debts: ({ other }) => ({
        title: "What do you owe?",
        intro: `Cards, loans, leases and support payments${alsoOf(other)}. Leave out rent, mortgages and everyday bills.`,
        skipLabel: "No debts",
    }),

    home: ({ named, who, answers }) => ({
        title: named("About this loan"),
        intro: "Every lender must ask these. A yes does not rule you out.",
        known:
            who === "borrower" && ownsCurrentHome(answers)
                ? { "statements.borrower.declarations.ownedHome": { occupancy: "primary" } }
                : undefined,
    }),
    finances: ({ named }) => ({ title: named("About your finances") }),
    past: ({ named }) => ({ title: named("The last seven years") }),
    demographics: ({ named, other }) => ({
        title: named("Fair lending questions"),
        intro: `Federal law has lenders ask, so that it can check that everyone is treated fairly. You need not answer, and neither your answers nor declining may affect the decision. Choose all that apply.${other ? ` ${other} does not see your answers.` : ""}`,
    }),
    sign: ({ named, isUser, you }) => ({
        title: named("Agree and sign"),
        intro: isUser
            ? "Your loan officer sees none of your answers until you review and submit them."
            : `Hand the phone to ${you}, who must agree and sign in person.`,
        known: { "statements.consentVersion": CONSENT_VERSION },
    }),
};

export function pageWords(page: string, setting: PageSetting, who: Who = "borrower"): Words {
    const { answers } = setting;
    const part = partIn(setting);
    const name = !part && applicantKeys(answers).length > 1 && answers.people?.[who]?.firstName;
    return WORDS[page]({
        ...setting,
        ...voiceFor(setting, who),
        who,
        other: part
            ? answers.people?.[otherThan(part)]?.firstName?.trim() || "Your co-borrower"
            : undefined,
        refinance: answers.property?.purpose === "refinance",
        named: (title) => (name ? `${name}: ${title.toLowerCase()}` : title),
    });
}
