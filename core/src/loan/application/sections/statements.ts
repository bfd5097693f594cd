import { z } from "zod";
import { optionalText, text } from "../../../api/fields";
import * as names from "../choices";
import * as consents from "../consents";
import {
    ask,
    choice,
    type Context,
    gate,
    money,
    month,
    type Question,
    several,
    tick,
    words,
    yesNo,
} from "../questions/kinds";
import { isJoint } from "./people";
import { isPurchase } from "./property";

function dateOf(event: string, label: string): z.ZodOptional<z.ZodString> {
    return month(label, { when: ({ here }) => here[event] }).optional();
}

/** Form 1003's declarations, in plain words. */
const declarations = z.object({
    willLiveThere: yesNo("Will you live in this home as your main home?", {
        when: ({ all, here, who }) =>
            all.property?.occupancy === "primary" &&
            (who === "coBorrower"
                ? !all.people?.coBorrower?.livesWithBorrower
                : typeof here.willLiveThere === "boolean"),
        reopens: true,
    }).optional(),
    ownedHome: gate("Have you owned a home in the last three years?", {
        occupancy: choice("How it was used", names.OCCUPANCIES),
        title: choice("How you owned it", names.TITLE_KINDS),
    }),
    tiedToSeller: yesNo("Are you related to the seller, or in business with them?", {
        when: isPurchase,
        needed: "Choose yes or no",
    }).optional(),
    borrowedMoney: gate("Are you borrowing any money for this that you have not listed?", {
        amount: money("Amount borrowed"),
    }),
    priorityLien: yesNo(
        "Will the home carry a lien that could outrank this mortgage, such as a PACE energy loan?",
    ),
    otherMortgage: yesNo("Are you applying for a mortgage on another property?", {
        page: "finances",
    }),
    newCredit: yesNo("Will you apply for any other credit before closing?"),
    coSigner: yesNo("Have you co-signed or guaranteed a debt that you have not listed?"),
    judgments: yesNo("Are there unpaid court judgments against you?"),
    federalDebt: yesNo("Are you behind on a federal debt, such as taxes or a student loan?"),
    lawsuit: yesNo("Are you in a lawsuit that could cost you money?"),
    deedInLieu: yesNo(
        "In the last 7 years, have you handed a home to a lender to avoid foreclosure?",
        { page: "past" },
    ),
    deedInLieuOn: dateOf("deedInLieu", "When it was handed over"),
    shortSale: yesNo("In the last 7 years, have you sold a home for less than its mortgage?"),
    shortSaleOn: dateOf("shortSale", "When it was sold"),
    foreclosure: yesNo("In the last 7 years, have you had a property foreclosed on?"),
    foreclosureOn: dateOf("foreclosure", "When the foreclosure was completed"),
    bankruptcy: gate("In the last 7 years, have you declared bankruptcy?", {
        chapters: several("Which kind", names.BANKRUPTCY_CHAPTERS),
        endedOn: month("When it was discharged or dismissed", {
            hint: "Leave it blank if it is still open.",
        }).optional(),
        dismissed: tick("It was dismissed, not discharged", {
            when: ({ here }) => here.chapters?.some((each: string) => /_1[23]$/.test(each)),
        }).optional(),
    }),
});

function writeIn(
    list: string,
    key: string,
    label: string,
    hint?: string,
): z.ZodOptional<z.ZodString> {
    return words(label, optionalText(100), {
        hint,
        when: ({ here }) => here[list]?.includes(key),
    }).optional();
}
const demographics = z.object({
    ethnicity: several("Ethnicity", names.ETHNICITIES),
    otherHispanic: writeIn(
        "ethnicity",
        "other_hispanic",
        "Other Hispanic or Latino origin",
        "Such as Colombian, Dominican or Salvadoran",
    ),
    race: several("Race", names.RACES),
    tribe: writeIn("race", "american_indian", "Enrolled or principal tribe"),
    otherAsian: writeIn(
        "race",
        "other_asian",
        "Other Asian race",
        "Such as Hmong, Pakistani or Thai",
    ),
    otherPacificIslander: writeIn(
        "race",
        "other_pacific_islander",
        "Other Pacific Islander race",
        "Such as Fijian or Tongan",
    ),
    sex: several("Sex", names.SEXES),
});

function consentText(kind: consents.ConsentKind): (context: Context) => string {
    return ({ all }) => {
        const version: consents.ConsentVersion | undefined = all.statements?.consentVersion;
        return consents.CONSENT_TEXTS[version ?? consents.CONSENT_VERSION][kind];
    };
}
function consent(kind: consents.ConsentKind, more?: Partial<Question>): Question {
    const [label, hint] = [consents.CONSENT_NAMES[kind], consentText(kind)];
    return { kind: "tick", label, hint, labels: ["Agreed", "Not agreed"], page: "sign", ...more };
}
const agreed = z.literal(true, "This is needed to apply");
const signature = text(200, "Type your name to sign").describe("Holds the first and last name");
const statement = z.object({
    declarations: ask(declarations, { page: "home", heading: "declarations" }),
    demographics: ask(demographics, { page: "demographics", heading: "demographic information" }),
    electronicRecords: ask(agreed, consent("electronicRecords", { heading: "consents" })),
    creditCheck: ask(agreed, consent("creditCheck")),
    jointApplication: ask(
        z.boolean(),
        consent("jointApplication", { when: isJoint, needed: "This is needed to apply together" }),
    ).default(false),
    signature: words(consents.CONSENT_NAMES.signature, signature, {
        preface: consentText("signature"),
    }),
    signedFor: z.string().optional().describe("Marks the answers as signed. Leave it out to sign"),
});
const coBorrowersTick = z.boolean().optional().describe("Only in the officer's replies");
export const statements = z.object({
    borrower: statement,
    coBorrower: ask(statement.extend({ shareWithAgent: coBorrowersTick }), { when: isJoint })
        .nullable()
        .default(null),
    shareWithAgent: ask(
        z.boolean().describe("Once both borrowers have signed in, each reads and sends their own"),
        consent("shareWithAgent", { page: "borrower-sign", heading: "Sharing" }),
    ).default(false),
    consentVersion: z.enum(consents.CONSENT_VERSIONS).default(consents.CONSENT_VERSION),
});

export type Demographics = z.infer<typeof demographics>;
export type Statement = z.infer<typeof statement>;
