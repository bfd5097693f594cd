import { z } from "zod";
import { amountOrLoss, text } from "../../../api/fields";
import * as names from "../choices";
import {
    type Answers,
    ask,
    asking,
    between,
    cards,
    choice,
    id,
    money,
    moneyOrZero,
    month,
    ofKind,
    phone,
    type Question,
    tick,
    words,
    yesNo,
} from "../questions/kinds";
import { isJoint } from "./people";

const jobKind: Question = {
    kind: "choice",
    label: "Kind of work",
    hint: "Self-employed means owning 25% or more of the business.",
    options: names.JOB_KINDS,
};
const position = {
    title: words("Job title", text(100, "Enter the job title")),
    since: month("Started"),
    until: month("Left", { unless: "Still working there?" }).nullable().default(null),
};
const goesOn = ({ until = null }: Answers): boolean => until === null;
const workPhone = phone("Work phone").optional();
const employment = z.object({
    id,
    kind: ask(z.literal("employed"), jobKind),
    employer: words("Employer", text(100, "Enter the name")),
    ...position,
    pay: money("Base pay before tax"),
    payPeriod: choice("Pay period", names.PAY_PERIODS),
    hoursPerWeek: asking("decimal", between(1, 100))("Hours a week", {
        when: ({ here }) => here.payPeriod === "hour",
        needed: "Enter the usual hours",
    }).optional(),
    overtimePerYear: moneyOrZero("Overtime a year").default(0),
    bonusPerYear: moneyOrZero("Bonus a year").default(0),
    commissionPerYear: moneyOrZero("Commission a year").default(0),
    variablePayYearBefore: moneyOrZero("Such extra pay the year before", {
        hint: "Overtime, bonus and commission together. A lender looks at two years.",
        when: ({ here }) =>
            goesOn(here) && (here.overtimePerYear || here.bonusPerYear || here.commissionPerYear),
    }).optional(),
    phone: workPhone,
});
const business = z.object({
    id,
    kind: ask(z.literal("self_employed"), jobKind),
    employer: words("Business name", text(100, "Enter the name")),
    ...position,
    ownershipPercent: ask(between(25, 100), { kind: "percent", label: "Share owned" }),
    profitPerYear: asking("moneyOrLoss", amountOrLoss)("Profit a year", {
        hint: "That share, after expenses, as on the last tax return. A loss takes a minus sign.",
    }),
    profitYearBefore: asking("moneyOrLoss", amountOrLoss)("Profit the year before", {
        hint: "A lender looks at two years. Leave it blank if the business is newer.",
        when: ({ here }) => goesOn(here),
    }).optional(),
    phone: workPhone,
});
const job = z.discriminatedUnion("kind", [employment, business], "Choose one");
const otherIncome = z.object({
    id,
    kind: choice("Kind of income", names.INCOME_KINDS),
    perMonth: money("Amount a month"),
    untaxed: tick("None of it is taxed", {
        hint: "Untaxed income counts for more.",
        when: ofKind("social_security", "retirement", "disability", "interest_dividends", "other"),
    }).optional(),
    seasonal: yesNo("Is it for seasonal work, and has it come two years running?", {
        when: ofKind("unemployment"),
    }).optional(),
    lasting: yesNo("Has it been paid for 6 months, and will it go on for 3 more years?", {
        when: ofKind("alimony", "child_support"),
    }).optional(),
});
const earnings = z.object({
    jobs: cards("job", job, { page: "jobs" }),
    otherIncome: cards("income", otherIncome, { page: "other" }),
});
export const income = z.object({
    borrower: earnings,
    coBorrower: ask(earnings, { when: isJoint, reopens: true }).nullable().default(null),
});

export type Job = z.infer<typeof job>;
export type OtherIncome = z.infer<typeof otherIncome>;
export type Earnings = z.infer<typeof earnings>;
