import { z } from "zod";
import { optionalText, text } from "../../../api/fields";
import { PROGRAM_NAMES } from "../../kinds";
import { address, addressFields } from "../places/addresses";
import * as names from "../choices";
import {
    ask,
    choice,
    type Context,
    count,
    gate,
    money,
    moneyOrZero,
    type Question,
    tick,
    words,
} from "../questions/kinds";
import { HOME_STATES } from "../places/states";

export const isPurchase = ({ all }: Context): boolean => all.property?.purpose !== "refinance";

/** Whether the home being financed brings rent that can count. */
export function earnsRent(home: {
    occupancy?: names.Occupancy;
    type?: names.PropertyType;
}): boolean {
    const { occupancy, type } = home;
    return occupancy === "investment" || (occupancy === "primary" && names.unitsOf(type) > 1);
}

export const mortgage = {
    lender: words("Current lender", text(100, "Enter the lender's name")),
    balance: money("Mortgage balance"),
    payment: money("Mortgage payment a month", { hint: "Principal and interest" }),
};

const purpose: Question = {
    kind: "choice",
    label: "I want to",
    options: names.PURPOSE_NAMES,
    page: "purpose",
    heading: "The home",
};
const home = {
    type: choice("Kind of home", names.PROPERTY_TYPES),
    occupancy: choice("How it will be used", names.OCCUPANCIES),
};
const pricePage = { page: "price", heading: "The loan" };
const knowsCosts = ({ here }: Context): unknown =>
    here.address || (here.taxPerYear ?? here.insurancePerYear ?? here.hoaPerMonth) !== undefined;
const cost = { page: "costs", heading: "The home", when: knowsCosts };
const isVa = ({ here }: Context): boolean => here.program === "va";
const canBeLet = ({ here }: Context): boolean => earnsRent(here);

/** A county of another state than the address's is not used, and so not printed. */
function countyInWords({ here, all }: Context): string {
    const isUsed = here.state && here.state === (all.property?.address?.state ?? here.state);
    return isUsed ? (here.countyName ?? `FIPS code ${here.county}`) : "";
}
const area = z.object({
    state: choice("State", HOME_STATES, {
        hint: "If you know where you will buy. It sets the typical property tax.",
        page: "address",
        heading: "The home",
        implied: ({ all }) => Boolean(all.property?.address),
    }).optional(),
    county: words(
        "County",
        z
            .string()
            .regex(/^\d{3}$/, "Choose a county")
            .describe("FIPS code"),
        {
            page: "program",
            printed: countyInWords,
        },
    ).optional(),
    countyName: optionalText(100).optional().describe("What copies print for the county"),
});
const terms = {
    secondLoan: gate(
        "There will be a second loan on the home",
        {
            kind: choice("Kind of loan", names.SECOND_LOAN_KINDS),
            amount: money("Second loan's amount", {
                hint: (context) =>
                    [
                        context.here.kind === "credit_line" ? "The line's whole limit." : "",
                        isPurchase(context) ? "Count it in the down payment above too." : "",
                    ]
                        .join(" ")
                        .trim(),
            }),
            payment: moneyOrZero("Second loan's payment a month"),
        },
        {
            page: "price",
            hint: (context) =>
                isPurchase(context)
                    ? "Such as down payment assistance. Most buyers have none."
                    : "A second mortgage or credit line that stays open after closing",
        },
    ).optional(),
    program: choice("Loan program", PROGRAM_NAMES, { page: "program" }),
    vaUse: choice("Your VA benefit", names.VA_USES, {
        page: "va",
        hint: "There is no funding fee with VA disability pay, a Purple Heart on active duty, or for an eligible surviving spouse.",
        when: isVa,
        needed: "Choose one",
    }).optional(),
    householdSize: count("People in the household", 1, 20, {
        hint: "Everyone who will live there, on the loan or not",
        when: isVa,
    }).optional(),
    squareFeet: count("The home's square feet", 100, 20_000, {
        hint: "It sets what VA allows for upkeep and utilities.",
        when: isVa,
    }).optional(),
    rentPerMonth: moneyOrZero("Rent it will bring a month", {
        page: "rent",
        heading: "The home",
        hint: ({ here }) =>
            here.occupancy === "primary" ? "From the other units, together" : "Before any costs",
        when: canBeLet,
    }).optional(),
    shortTermLet: tick("It will be rented by the night", { when: canBeLet }).optional(),
    taxPerYear: moneyOrZero("Property tax a year", cost).optional(),
    insurancePerYear: moneyOrZero("Home insurance a year", cost).optional(),
    hoaPerMonth: moneyOrZero("HOA dues a month", cost).optional(),
    area: area.optional().describe("Where the home is. With a state, its typical tax is used"),
};
const purchase = z.object({
    purpose: ask(z.literal("purchase"), purpose),
    ...home,
    address: gate("Have you found a home?", addressFields, {
        page: "address",
        labels: ["I have an address", "Still looking"],
        hint: "You can be pre-approved first and add the address later.",
    }),
    price: money("Purchase price", pricePage),
    downPayment: moneyOrZero("Down payment", { kind: "downPayment", page: "price" }),
    ...terms,
});
const refinance = z.object({
    purpose: ask(z.literal("refinance"), purpose),
    ...home,
    address: ask(address, { page: "address" }),
    price: money("Home value", pricePage),
    currentLoan: ask(z.object(mortgage), { page: "price" }),
    cashOut: moneyOrZero("Cash to take out").default(0),
    ...terms,
});
export const property = z.discriminatedUnion("purpose", [purchase, refinance], "Choose one");

export type Property = z.infer<typeof property>;
