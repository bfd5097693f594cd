import { z } from "zod";
import { text } from "../../../api/fields";
import { addressAnywhere } from "../places/addresses";
import * as names from "../choices";
import {
    type Answers,
    cards,
    choice,
    count,
    gate,
    id,
    money,
    moneyOrZero,
    ofKind,
    tick,
    words,
    yesNo,
} from "../questions/kinds";
import { earnsRent, isPurchase, mortgage } from "./property";

const lastFour = z.string().regex(/^\d{4}$/, "Enter the last 4 digits");
const account = z.object({
    id,
    kind: choice("Kind of account", names.ACCOUNT_KINDS),
    institution: words("Bank or firm", text(100, "Enter the bank or firm")),
    balance: moneyOrZero("Balance"),
    lastFour: words("Last 4 digits", lastFour, { kind: "digits" }).optional(),
});
const gift = z.object({
    id,
    kind: choice("Kind", names.GIFT_KINDS),
    source: choice("From", names.GIFT_SOURCES),
    giver: words("The giver's name", text(100, "Enter the name"), {
        hint: "They will sign a short letter.",
    }).optional(),
    amount: money("Amount"),
    deposited: yesNo("Is it already in an account that you listed?"),
});
const isForSale = ({ plan }: Answers): boolean => plan === "pending_sale";
const isRental = (home: Answers): boolean =>
    home.occupancy === "investment" && !isForSale(home) && Boolean(home.rentPerMonth);
const ownedProperty = z.object({
    id,
    address: addressAnywhere,
    value: money("What it is worth"),
    occupancy: choice("How it is used", names.OCCUPANCIES),
    plan: choice("Your plan for it", names.PROPERTY_PLANS),
    rentPerMonth: moneyOrZero("Rent received a month", {
        hint: ({ here }) =>
            here.occupancy === "primary" ? "Only if you will move out and rent it" : "",
        when: ({ here }) => here.occupancy && here.occupancy !== "second_home" && !isForSale(here),
    }).default(0),
    saleProceeds: moneyOrZero("What the sale will bring", {
        hint: "After its mortgage and costs. Leave it blank until there is a contract.",
        when: ({ here }) => isForSale(here),
    }).optional(),
    costsPerMonth: moneyOrZero("Tax, insurance and dues a month").default(0),
    mortgage: gate("Does it have a mortgage?", mortgage),
});
export const assets = z.object({
    accounts: cards("account", account, { page: "accounts", heading: "Paid toward the home" }),
    earnestMoney: moneyOrZero("Earnest money paid", {
        hint: "The deposit that went with your offer",
        when: (context) => isPurchase(context) && context.all.property?.address,
        reopens: true,
    }).default(0),
    sellerCredit: moneyOrZero("Seller's credit", {
        hint: "What the seller has agreed to pay toward your closing costs",
        when: (context) => isPurchase(context) && context.all.property?.address,
    }).optional(),
    gifts: cards("gift or grant", gift, {
        page: "gifts",
        when: isPurchase,
        reopens: true,
    }),
    properties: cards("property", ownedProperty, { page: "properties" }).describe(
        "Real estate owned, other than the one refinanced",
    ),
    landlordForAYear: yesNo("Have you been a landlord for a year or more?", {
        heading: "Rental experience",
        hint: "If not, rent counts only up to that home's own payment.",
        when: ({ here, all: { property = {} } }) =>
            (earnsRent(property) && property.rentPerMonth) || here.properties?.some(isRental),
    }).optional(),
});

const isCard = ofKind("revolving");
const isBorrowed = ofKind("revolving", "installment", "student");
const PAYMENT_HINTS: Record<string, string | undefined> = {
    revolving: "The minimum. If blank, 5% of the balance counts.",
    student: "Enter 0 if nothing is due now.",
};
const debt = z.object({
    id,
    kind: choice("Kind of debt", names.DEBT_KINDS),
    creditor: words("Paid to", text(100, "Enter who is paid")),
    balance: moneyOrZero("Balance", { when: isBorrowed, needed: "Enter what is owed" }).optional(),
    payment: moneyOrZero("Payment a month", {
        hint: ({ here }) => PAYMENT_HINTS[here.kind],
        needed: (debt) => !isCard(debt) && "Enter the monthly payment",
    }).optional(),
    paymentsLeft: count("Payments left", 1, 600, {
        hint: "With 10 or fewer, it may not count against you.",
        when: ofKind("installment", "alimony", "child_support"),
    }).optional(),
    studentPlan: choice("Repayment plan", names.STUDENT_PLANS, {
        when: ofKind("student"),
    }).optional(),
    paidOffAtClosing: tick("It will be paid off at closing", { when: isBorrowed }).default(false),
});
export const debts = z.object({
    debts: cards("debt", debt, { page: "debts" }),
    childCarePerMonth: moneyOrZero("Child care a month", {
        heading: "Household",
        hint: "A VA loan counts it as a debt.",
        when: ({ all: { property, people } }) =>
            property?.program === "va" &&
            (people?.borrower?.dependents || people?.coBorrower?.dependents),
    }).optional(),
});

export type Account = z.infer<typeof account>;
export type Gift = z.infer<typeof gift>;
export type OwnedProperty = z.infer<typeof ownedProperty>;
export type Debt = z.infer<typeof debt>;
