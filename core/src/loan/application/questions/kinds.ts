import { z } from "zod";
import * as fields from "../../../api/fields";
import { MOST_CARDS } from "../cardIds";
import { isMonth, NOT_A_MONTH } from "../months";
import { ssnDigits } from "../ssn";

// eslint-disable-next-line @typescript-eslint/no-explicit-any -- The answers' type is inferred from the questions, which so cannot name it.
export type Answers = Record<string, any>;

/** What a question may depend on: the answers beside it, the whole draft, and whom it is about. */
export interface Context {
    here: Answers;
    all: Answers;
    who?: "borrower" | "coBorrower";
}
export type Depends<Value> = Value | ((context: Context) => Value);

type Numeric = "money" | "moneyOrLoss" | "count" | "decimal" | "percent" | "digits";
export type TypedKind = Numeric | "text" | "date" | "month" | "ssn" | "phone" | "email" | "state";

export interface Question {
    kind?: TypedKind | "downPayment" | "choice" | "several" | "yesNo" | "gate" | "tick" | "cards";
    label: string;
    hint?: Depends<string | undefined>;
    /** Words to read before answering. Unlike a hint, an error does not replace them. */
    preface?: Depends<string>;
    when?: (context: Context) => unknown;
    /** Another step decides whether it is asked. Passed over, it is null, which holds its step open once it is asked. */
    reopens?: boolean;
    /** Makes an optional answer required while it is asked, with this message. */
    needed?: Depends<string | false>;
    /** The wizard's page, and the heading in a copy, for this question and those after it. */
    page?: string;
    heading?: string;
    /** It follows from another answer, so it is kept, but neither asked nor printed. */
    implied?: Depends<boolean>;
    /** What a copy prints for an answer that is a code. */
    printed?: (context: Context) => string;
    /** A copy prints it on one line with its neighbours. */
    partOf?: "Address" | "Name";
    /** Shares its line in the wizard with the next question. */
    paired?: Depends<boolean>;
    /** A question asked first. A yes to it makes this answer null. */
    unless?: string;
    options?: Record<string, string>;
    /** The words for yes and for no. */
    labels?: string[];
}
type More = Partial<Question>;
type Asks<Check> = (label: string, more?: More) => Check;

export const QUESTIONS = z.registry<{ question: More }>();
const CHOOSE = "Choose one";

/** A check with its question, whose label also describes the field in the API. */
export function ask<Check extends z.ZodType>(check: Check, question: More): Check {
    const about = [question.label, check.description].filter(Boolean).join(". ");
    const asked = about ? check.describe(about) : check.clone();
    QUESTIONS.add(asked as z.ZodType, { question });
    return asked;
}

export function asking<Check extends z.ZodType>(kind: Question["kind"], check: Check): Asks<Check> {
    return (label, more) => ask(check, { kind, label, ...more });
}

export const money = asking("money", fields.amount);
export const moneyOrZero = asking("money", fields.amountOrZero);
export const yesNo = asking("yesNo", z.boolean("Choose yes or no"));
export const tick = asking("tick", z.boolean());
export const phone = asking("phone", fields.phone);
export const month = asking(
    "month",
    z.string(NOT_A_MONTH).refine(isMonth, NOT_A_MONTH).describe("YYYY-MM"),
);
export const ssn = asking(
    "ssn",
    z
        .string("Enter all nine digits")
        .overwrite(ssnDigits)
        .regex(/^(\d{9}|\*{3}-\*{2}-\d{4})$/, { error: "Enter all nine digits", abort: true })
        .refine((digits) => !/^(000|666|\d{3}00|\d{5}0000)/.test(digits), "Check this number")
        .describe("Or an ITIN. Replies mask it; sending the mask back keeps the stored number."),
);

export function words(label: string, check: z.ZodString, more?: More): z.ZodString {
    return asking("text", check)(label, more);
}

export function between(least: number, most: number): z.ZodNumber {
    const message = `Enter a number from ${least} to ${most}`;
    return z.number(message).min(least, message).max(most, message);
}

export function count(label: string, least: number, most: number, more?: More): z.ZodNumber {
    return asking("count", between(least, most).int("Enter a whole number"))(label, more);
}

type OneOf<Key extends string> = z.ZodEnum<{ [K in Key]: K }>;

export function oneOf<Key extends string>(names: Record<Key, string>): OneOf<Key> {
    return z.enum(Object.keys(names) as Key[], CHOOSE) as OneOf<Key>;
}

export function choice<Key extends string>(
    label: string,
    options: Record<Key, string>,
    more?: More,
): OneOf<Key> {
    return ask(oneOf(options), { kind: "choice", label, options, ...more });
}

export function several<Key extends string>(
    label: string,
    options: Record<Key, string>,
): z.ZodArray<OneOf<Key>> {
    const message = "Choose at least one";
    const list = z.array(oneOf(options), message).min(1, message);
    return ask(list.max(Object.keys(options).length), { kind: "several", label, options });
}

/** A yes or no, where a yes opens a group of answers and a no is null. */
export function gate<Shape extends z.ZodRawShape>(
    label: string,
    shape: Shape,
    more?: More,
): z.ZodNullable<z.ZodObject<Shape>> {
    return ask(z.object(shape, CHOOSE).nullable(), { kind: "gate", label, ...more });
}

/** A list, whose label names one of its cards. */
export function cards<Card extends z.ZodType>(
    label: string,
    card: Card,
    more?: More,
): z.ZodDefault<z.ZodArray<Card>> {
    const list = z.array(card).max(MOST_CARDS, `List at most ${MOST_CARDS}`);
    return ask(list.default([]), { kind: "cards", label, ...more });
}

export const id = fields.id.optional().describe("Kept through every edit. Given if left out");

/** For a question on a card that only some kinds of card ask. */
export function ofKind(...kinds: string[]): (context: Context) => boolean {
    return ({ here }) => kinds.includes(here.kind);
}
