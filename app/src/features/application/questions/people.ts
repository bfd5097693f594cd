import {
    CITIZENSHIPS,
    HOUSING_KINDS,
    LANGUAGES,
    MARITAL_STATUSES,
    MILITARY_SERVICES,
} from "@mortgage/core/loan/application/choices";
import { formatMonth } from "@mortgage/core/loan/application/months";
import type { Residence } from "@mortgage/core/loan/application/schema";
import type { Draft, Who } from "@mortgage/core/loan/application/steps";
import House from "lucide-react-native/icons/house";
import {
    addressQuestions,
    cards,
    choice,
    gate,
    onlyIf,
    type Page,
    type Question,
    type Setting,
    typed,
    yesNo,
} from "./question";
import { aMonth, joined, voiceFor } from "./wording";

function residenceCards(setting: Setting, who: Who): Question {
    const { property, people } = setting.answers;
    const isFirst = !people?.[who]?.residences?.length;
    const livesInIt = property?.purpose === "refinance" && property.occupancy === "primary";
    return cards<Draft<Residence>>({
        path: `people.${who}.residences`,
        label: "Addresses",
        noun: "address",
        addLabel: isFirst ? "Add current address" : "Add an earlier address",
        icon: House,
        blank: isFirst && livesInIt ? { address: property.address, housing: "own" } : {},
        face: ({ address, since, housing, costPerMonth }) => ({
            title: address?.street ?? "Address",
            detail: joined(address?.city, since && `Moved in ${formatMonth(since)}`),
            value: housing === "rent" ? aMonth(costPerMonth) : undefined,
        }),
        questions: (home, path) => [
            ...addressQuestions(`${path}.address`, voiceFor(setting, who).isUser),
            typed("month", `${path}.since`, "Moved in"),
            choice(`${path}.housing`, "Rent or own", HOUSING_KINDS),
            ...onlyIf(
                home.housing === "rent",
                typed("money", `${path}.costPerMonth`, "Rent a month"),
            ),
        ],
    });
}

function knownFromAccount({ account }: Setting): Page["known"] {
    const [first, ...others] = account?.name.trim().split(/\s+/) ?? [];
    return {
        "people.borrower.firstName": first,
        "people.borrower.lastName": others.join(" ") || undefined,
        "people.borrower.email": account?.email,
        "people.borrower.phone": account?.phone ?? undefined,
    };
}

function personPages(setting: Setting, who: Who): Page[] {
    const path = `people.${who}`;
    const { isUser, Your, your, doYou } = voiceFor(setting, who);
    const isCo = who === "coBorrower";
    const autofill = isUser;
    const optional = true;
    return [
        {
            id: `${who}-name`,
            title: isCo ? "Who is the co-borrower?" : `${Your} name and contact`,
            intro: "The legal name, as on a driver's license or passport.",
            known: isUser ? knownFromAccount(setting) : undefined,
            questions: [
                typed("text", `${path}.firstName`, "First name", { autofill, paired: true }),
                typed("text", `${path}.lastName`, "Last name", { autofill }),
                typed("text", `${path}.middleName`, "Middle name", {
                    autofill,
                    optional,
                    paired: true,
                }),
                typed("text", `${path}.suffix`, "Suffix", { autofill, optional }),
                typed("phone", `${path}.phone`, "Phone", { autofill }),
                typed("email", `${path}.email`, "E-mail", { autofill }),
            ],
        },
        {
            id: `${who}-identity`,
            title: `${Your} identity`,
            why: "A lender must confirm who is borrowing and get a credit report. The number is stored encrypted, and nothing is checked until you submit.",
            questions: [
                typed("date", `${path}.birthDate`, "Date of birth", { autofill }),
                typed("ssn", `${path}.ssn`, "Social Security number", { hint: "Or an ITIN" }),
                choice(`${path}.citizenship`, "Citizenship", CITIZENSHIPS),
            ],
        },
        {
            id: `${who}-household`,
            title: `About ${your} household`,
            why: "Marriage can affect who has rights in the home, and military service can open a VA loan. Your language does not affect the decision, and the lender may not have documents in it.",
            questions: [
                choice(`${path}.maritalStatus`, "Marital status", MARITAL_STATUSES),
                typed("count", `${path}.dependents`, "Dependents", {
                    optional,
                    hint: isCo ? "Leave out any that are already counted" : undefined,
                }),
                choice(`${path}.military`, "U.S. military service", MILITARY_SERVICES),
                choice(`${path}.language`, "Preferred language", LANGUAGES, { optional }),
            ],
        },
        {
            id: `${who}-homes`,
            title: `Where ${doYou} live?`,
            intro: "Start with the current home, and go back two years.",
            questions: isCo
                ? [
                      yesNo(`${path}.livesWithBorrower`, "Same addresses as the first borrower?"),
                      ...onlyIf(
                          setting.answers.people?.coBorrower?.livesWithBorrower === false,
                          residenceCards(setting, who),
                      ),
                  ]
                : [residenceCards(setting, who)],
        },
    ];
}

export function peoplePages(setting: Setting): Page[] {
    const hasCoBorrower = Boolean(setting.answers.people?.coBorrower);
    const together: Page = {
        id: "together",
        title: "Applying with someone?",
        intro: "A co-borrower's income counts toward the loan, and so do their debts. They sign on this phone in the last step.",
        questions: [
            gate("people.coBorrower", "Who is borrowing", {
                labels: ["With a co-borrower", "Just me"],
                beforeNo: setting.answers.people?.coBorrower?.firstName
                    ? {
                          title: "Remove the co-borrower?",
                          message: "Their details, income and signature will be deleted.",
                          action: "Remove",
                      }
                    : undefined,
            }),
        ],
    };
    return [
        ...personPages(setting, "borrower"),
        ...(setting.amending ? [] : [together]),
        ...(hasCoBorrower ? personPages(setting, "coBorrower") : []),
    ];
}
