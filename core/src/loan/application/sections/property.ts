import { z } from "zod";
import { text } from "../../../api/fields";
import { PROGRAM_NAMES } from "../../kinds";
import { address, addressFields } from "../addresses";
import * as names from "../choices";
import {
    ask,
    choice,
    type Context,
    gate,
    money,
    moneyOrZero,
    type Question,
    words,
} from "../parts";

export const isPurchase = ({ all }: Context): boolean => all.property?.purpose !== "refinance";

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
const terms = {
    program: choice("Loan program", PROGRAM_NAMES, { page: "program" }),
    vaUse: choice("Your VA benefit", names.VA_USES, {
        when: ({ here }) => here.program === "va",
        needed: "Choose one",
    }).optional(),
    taxPerYear: moneyOrZero("Property tax a year", cost).optional(),
    insurancePerYear: moneyOrZero("Home insurance a year", cost).optional(),
    hoaPerMonth: moneyOrZero("HOA dues a month", cost).optional(),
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
