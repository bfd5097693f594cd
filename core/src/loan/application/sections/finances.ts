import { z } from "zod";
import { text } from "../../../api/fields";
import { addressAnywhere } from "../addresses";
import * as names from "../choices";
import {
    cards,
    choice,
    type Context,
    count,
    gate,
    id,
    money,
    moneyOrZero,
    tick,
    words,
    yesNo,
} from "../parts";
import { isPurchase, mortgage } from "./property";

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
    amount: money("Amount"),
    deposited: yesNo("Is it already in an account that you listed?"),
});
const ownedProperty = z.object({
    id,
    address: addressAnywhere,
    value: money("What it is worth"),
    occupancy: choice("How it is used", names.OCCUPANCIES),
    plan: choice("Your plan for it", names.PROPERTY_PLANS),
    rentPerMonth: moneyOrZero("Rent received a month", {
        when: ({ here }) => here.occupancy === "investment",
    }).default(0),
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
    gifts: cards("gift or grant", gift, {
        page: "gifts",
        when: isPurchase,
        reopens: true,
    }),
    properties: cards("property", ownedProperty, { page: "properties" }).describe(
        "Real estate owned, other than the one refinanced",
    ),
});

const isCard = ({ here }: Context): boolean => here.kind === "revolving";
const isBorrowed = ({ here }: Context): boolean =>
    ["revolving", "installment", "student"].includes(here.kind);
const debt = z.object({
    id,
    kind: choice("Kind of debt", names.DEBT_KINDS),
    creditor: words("Paid to", text(100, "Enter who is paid")),
    balance: moneyOrZero("Balance", { when: isBorrowed, needed: "Enter what is owed" }).optional(),
    payment: moneyOrZero("Payment a month", {
        hint: (debt) => (isCard(debt) ? "The minimum. If blank, 5% of the balance counts." : ""),
        needed: (debt) => !isCard(debt) && "Enter the monthly payment",
    }).optional(),
    paymentsLeft: count("Payments left", 1, 600, {
        hint: "With 10 or fewer, it does not count against you.",
        when: ({ here }) => here.kind === "installment",
    }).optional(),
    paidOffAtClosing: tick("It will be paid off at closing", { when: isBorrowed }).default(false),
});
export const debts = z.object({ debts: cards("debt", debt, { page: "debts" }) });

export type Account = z.infer<typeof account>;
export type Gift = z.infer<typeof gift>;
export type OwnedProperty = z.infer<typeof ownedProperty>;
export type Debt = z.infer<typeof debt>;
