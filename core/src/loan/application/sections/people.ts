import { z } from "zod";
import { day, email, optionalText, text } from "../../../api/fields";
import { addressAnywhere } from "../places/addresses";
import * as names from "../choices";
import {
    ask,
    cards,
    choice,
    type Context,
    count,
    gate,
    id,
    moneyOrZero,
    month,
    phone,
    ssn,
    tick,
    words,
    yesNo,
} from "../questions/kinds";
import { isPurchase } from "./property";

export const isJoint = ({ all }: Context): boolean => Boolean(all.people?.coBorrower);

const residence = z.object({
    id,
    address: addressAnywhere,
    since: month("Moved in"),
    housing: choice("Rent or own", names.HOUSING_KINDS),
    costPerMonth: moneyOrZero("Rent a month", {
        when: ({ here }) => here.housing === "rent",
        needed: "Enter the rent",
    }).optional(),
});
const residences = cards("address", residence, {
    page: "homes",
    when: ({ here, who }) => who === "borrower" || here.livesWithBorrower === false,
    needed: "Add the current address",
}).describe("Homes of the last two years; the latest is current");

const partOf = "Name";
const hasSeveralNames = ({ here }: Context): boolean => !here.oneName;
const furtherName = { partOf, when: hasSeveralNames } as const;
const details = {
    firstName: words("First name", text(60, "Enter the first name"), {
        page: "name",
        heading: "details",
        partOf,
        paired: hasSeveralNames,
    }),
    lastName: words("Last name", text(60, "Enter the last name"), {
        ...furtherName,
        needed: "Enter the last name",
    }).optional(),
    middleName: words("Middle name", optionalText(60), { ...furtherName, paired: true }).optional(),
    suffix: words("Suffix", optionalText(10), furtherName).optional(),
    oneName: tick("Only one legal name", { partOf }).optional(),
    phone: phone("Phone"),
    email: ask(email, { kind: "email", label: "E-mail" }),
    birthDate: ask(day, { kind: "date", label: "Date of birth", page: "identity" }),
    ssn: ssn("Social Security number", { hint: "Or an ITIN" }),
    ssnMark: z
        .string()
        .optional()
        .describe("Random, and new whenever the SSN changes. Leave it out"),
    citizenship: choice("Citizenship", names.CITIZENSHIPS),
    creditRange: choice("Credit score, roughly", names.CREDIT_RANGES, {
        hint: "Only for the estimate. Nothing is checked until you submit.",
    }).optional(),
    maritalStatus: choice("Marital status", names.MARITAL_STATUSES, { page: "household" }),
    dependents: count("Dependents", 0, 20, {
        hint: ({ who }) => (who === "borrower" ? "" : "Leave out any that are already counted"),
    }).default(0),
    military: choice("U.S. military service", names.MILITARY_SERVICES),
    language: choice("Preferred language", names.LANGUAGES).optional(),
};
const livesWithBorrower = yesNo("Same addresses as the first borrower?", { page: "homes" });
const livesInProperty = yesNo("Do you live in the home being refinanced?", {
    page: "homes",
    when: (context) => !isPurchase(context),
    reopens: true,
}).optional();
const sameSsn = z
    .boolean()
    .optional()
    .describe("A reply says so where the two masks stand for one number. It is never stored");
const separately = z
    .boolean()
    .optional()
    .describe(
        "They are invited to fill in their own part, so only a name and an e-mail are needed",
    );
const borrower = z.object({ ...details, livesInProperty, residences });
export const people = z.object({
    borrower,
    coBorrower: gate(
        "Who is borrowing",
        { ...details, separately, sameSsn, livesWithBorrower, residences },
        { page: "together", heading: "Borrowers", labels: ["With a co-borrower", "Just me"] },
    ),
});

export type Person = Omit<z.infer<typeof borrower>, "livesInProperty">;
export type Residence = z.infer<typeof residence>;
