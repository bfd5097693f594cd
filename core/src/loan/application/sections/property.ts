import { z } from "zod";
import { text } from "../../../api/fields";
import { PROGRAM_NAMES } from "../../kinds";
import { address, addressFields } from "../addresses";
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
} from "../parts";
import { STATES } from "../states";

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
const area = z.object({
    state: choice("State", STATES, { page: "address", heading: "Area" }).optional(),
    county: words("County", z.string().regex(/^\d{3}$/, "Choose a county"), {
        when: ({ here }) => here.state,
    }).optional(),
});
const terms = {
    secondLoan: gate(
        "Will there be a second loan on the home?",
        {
            kind: choice("Kind of loan", names.SECOND_LOAN_KINDS),
            amount: money("Its balance, or a credit line's limit", {
                hint: (context) =>
                    isPurchase(context) ? "It is part of the down payment above." : "",
            }),
            payment: moneyOrZero("Its payment a month"),
        },
        { page: "price", when: ({ here }) => here.secondLoan !== undefined },
    ).optional(),
    rentPerMonth: moneyOrZero("Rent it will bring a month", {
        hint: ({ here }) => (here.occupancy === "primary" ? "From the other units" : ""),
        when: canBeLet,
    }).optional(),
    shortTermLet: tick("It is let by the night", { when: canBeLet }).optional(),
    program: choice("Loan program", PROGRAM_NAMES, { page: "program" }),
    vaUse: choice("Your VA benefit", names.VA_USES, {
        when: isVa,
        needed: "Choose one",
    }).optional(),
    householdSize: count("People in the household", 1, 20, { when: isVa }).optional(),
    squareFeet: count("The home's square feet", 100, 20_000, { when: isVa }).optional(),
    taxPerYear: moneyOrZero("Property tax a year", cost).optional(),
    insurancePerYear: moneyOrZero("Home insurance a year", cost).optional(),
    hoaPerMonth: moneyOrZero("HOA dues a month", cost).optional(),
    area: ask(area, { when: ({ here }) => here.area !== undefined }).optional(),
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
