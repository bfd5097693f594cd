import {
    OCCUPANCIES,
    PROPERTY_TYPES,
    PURPOSE_NAMES,
    VA_USES,
} from "@mortgage/core/loan/application/choices";
import { type Program, PROGRAM_NAMES, PROGRAMS } from "@mortgage/core/loan/kinds";
import KeyRound from "lucide-react-native/icons/key-round";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import {
    addressQuestions,
    choice,
    gate,
    mortgageQuestions,
    onlyIf,
    type Page,
    type Setting,
    typed,
} from "./question";
import { joined } from "./wording";

const PROGRAM_NOTES: Record<Program, string> = {
    conventional30: "The usual choice",
    conventional15: "Less interest in all",
    fha: "Easier on credit",
    va: "For those who served",
    usda: "For rural homes",
    arm5_6: "Fixed for 5 years",
};

export function propertyPages({ answers, paymentFor }: Setting): Page[] {
    const { purpose, address, program, occupancy } = answers.property ?? {};
    const refinance = purpose === "refinance";
    const programDetails = PROGRAMS.map((key) => [
        key,
        joined(paymentFor(key), PROGRAM_NOTES[key]),
    ]);
    const pages: Page[] = [
        {
            id: "purpose",
            title: "What are you planning?",
            questions: [
                choice("property.purpose", "I want to", PURPOSE_NAMES, {
                    icons: { purchase: KeyRound, refinance: RefreshCw },
                    details: {
                        purchase: "Whether or not you have found it yet",
                        refinance: "Replace the loan on your home",
                    },
                }),
                choice("property.type", "Kind of home", PROPERTY_TYPES),
                choice("property.occupancy", "How it will be used", OCCUPANCIES),
            ],
        },
        {
            id: "address",
            title: "Where is the home?",
            questions: [
                ...(refinance
                    ? []
                    : [
                          gate("property.address", "Have you found a home?", {
                              labels: ["I have an address", "Still looking"],
                              hint: "You can be pre-approved first and add the address later.",
                          }),
                      ]),
                ...onlyIf(
                    refinance || address,
                    ...addressQuestions("property.address", refinance && occupancy === "primary"),
                ),
            ],
        },
        {
            id: "price",
            title: refinance ? "The home and its loan today" : "Price and down payment",
            intro: address && !refinance ? undefined : "A good guess is fine.",
            questions: [
                typed("money", "property.price", refinance ? "Home value" : "Purchase price"),
                ...onlyIf(!refinance, {
                    kind: "downPayment",
                    path: "property.downPayment",
                    label: "Down payment",
                }),
                ...onlyIf(
                    refinance,
                    ...mortgageQuestions("property.currentLoan"),
                    typed("money", "property.cashOut", "Cash to take out", { optional: true }),
                ),
            ],
        },
        {
            id: "program",
            title: "Which loan suits you?",
            intro: "Not sure? Take the first. Your loan officer can change it later.",
            questions: [
                choice("property.program", "Loan program", PROGRAM_NAMES, {
                    details: Object.fromEntries(programDetails),
                }),
                ...onlyIf(program === "va", choice("property.vaUse", "Your VA benefit", VA_USES)),
            ],
        },
    ];
    const { taxPerYear, insurancePerYear, hoaPerMonth } = answers.property ?? {};
    if (!address && (taxPerYear ?? insurancePerYear ?? hoaPerMonth) === undefined) return pages;
    const optional = true;
    return [
        ...pages,
        {
            id: "costs",
            title: "Know the home's costs?",
            intro: "Leave blank what you don't know, and we'll use typical figures.",
            questions: [
                typed("money", "property.taxPerYear", "Property tax a year", { optional }),
                typed("money", "property.insurancePerYear", "Home insurance a year", { optional }),
                typed("money", "property.hoaPerMonth", "HOA dues a month", { optional }),
            ],
        },
    ];
}
