import { fullName } from "@mortgage/core/loan/application/applicants";
import {
    BANKRUPTCY_CHAPTERS,
    ETHNICITIES,
    OCCUPANCIES,
    RACES,
    SEXES,
    TITLE_KINDS,
} from "@mortgage/core/loan/application/choices";
import {
    CONSENT_NAMES,
    CONSENT_TEXTS,
    CONSENT_VERSION,
    type ConsentKind,
} from "@mortgage/core/loan/application/consents";
import { DECLARATION_QUESTIONS } from "@mortgage/core/loan/application/declarations";
import type { Declarations } from "@mortgage/core/loan/application/schema";
import { applicantKeys, type Who } from "@mortgage/core/loan/application/steps";
import {
    choice,
    gate,
    onlyIf,
    type Page,
    type Question,
    type Setting,
    typed,
    yesNo,
} from "./question";
import { voiceFor } from "./wording";

const several = { kind: "several" } as const;

function titleFor(setting: Setting, who: Who, title: string): string {
    const alone = applicantKeys(setting.answers).length === 1;
    const name = setting.answers.people?.[who]?.firstName;
    return alone || !name ? title : `${name}: ${title.toLowerCase()}`;
}

function declarationPages(setting: Setting, who: Who): Page[] {
    const { property, people, statements } = setting.answers;
    const path = `statements.${who}.declarations`;
    const { ownedHome, borrowedMoney, bankruptcy } = statements?.[who]?.declarations ?? {};
    const ask = (key: keyof Declarations): Question =>
        yesNo(`${path}.${key}`, DECLARATION_QUESTIONS[key]);
    const open = (key: keyof Declarations): Question =>
        gate(`${path}.${key}`, DECLARATION_QUESTIONS[key]);
    const livesApart = who === "coBorrower" && !people?.coBorrower?.livesWithBorrower;
    const ownsNow = who === "borrower" && people?.borrower?.residences?.[0]?.housing === "own";
    return [
        {
            id: `${who}-home`,
            title: titleFor(setting, who, "About this loan"),
            intro: "Every lender must ask these. A yes does not rule you out.",
            known: ownsNow ? { [`${path}.ownedHome`]: { occupancy: "primary" } } : undefined,
            questions: [
                ...onlyIf(livesApart && property?.occupancy === "primary", ask("willLiveThere")),
                open("ownedHome"),
                ...onlyIf(
                    ownedHome,
                    choice(`${path}.ownedHome.occupancy`, "How it was used", OCCUPANCIES),
                    choice(`${path}.ownedHome.title`, "How you owned it", TITLE_KINDS),
                ),
                ...onlyIf(property?.purpose !== "refinance", ask("tiedToSeller")),
                open("borrowedMoney"),
                ...onlyIf(
                    borrowedMoney,
                    typed("money", `${path}.borrowedMoney.amount`, "Amount borrowed"),
                ),
                ask("priorityLien"),
            ],
        },
        {
            id: `${who}-finances`,
            title: titleFor(setting, who, "About your finances"),
            questions: (
                [
                    "otherMortgage",
                    "newCredit",
                    "coSigner",
                    "judgments",
                    "federalDebt",
                    "lawsuit",
                ] as const
            ).map(ask),
        },
        {
            id: `${who}-past`,
            title: titleFor(setting, who, "The last seven years"),
            questions: [
                ...(["deedInLieu", "shortSale", "foreclosure"] as const).map(ask),
                open("bankruptcy"),
                ...onlyIf(
                    bankruptcy,
                    choice(
                        `${path}.bankruptcy.chapters`,
                        "Which kind",
                        BANKRUPTCY_CHAPTERS,
                        several,
                    ),
                ),
            ],
        },
    ];
}

function signingPages(setting: Setting, who: Who): Page[] {
    const { answers, hasAgent } = setting;
    const path = `statements.${who}`;
    const texts = CONSENT_TEXTS[answers.statements?.consentVersion ?? CONSENT_VERSION];
    const consent = (kind: ConsentKind, at = `${path}.${kind}`): Question => ({
        kind: "tick",
        path: at,
        label: CONSENT_NAMES[kind] + (kind === "shareWithAgent" ? " (optional)" : ""),
        hint: texts[kind],
    });
    const { isUser, you } = voiceFor(setting, who);
    return [
        {
            id: `${who}-demographics`,
            title: titleFor(setting, who, "Fair lending questions"),
            intro: "Federal law has lenders ask, so that it can check that everyone is treated fairly. You need not answer, and neither your answers nor declining may affect the decision. Choose all that apply.",
            questions: [
                choice(`${path}.demographics.ethnicity`, "Ethnicity", ETHNICITIES, several),
                choice(`${path}.demographics.race`, "Race", RACES, several),
                choice(`${path}.demographics.sex`, "Sex", SEXES, several),
            ],
        },
        {
            id: `${who}-sign`,
            title: titleFor(setting, who, "Agree and sign"),
            intro: isUser
                ? "Your loan officer sees none of this until you review and submit it."
                : `Hand the phone to ${you}, who must agree and sign in person.`,
            known: { "statements.consentVersion": CONSENT_VERSION },
            questions: [
                consent("electronicRecords"),
                consent("creditCheck"),
                ...onlyIf(answers.people?.coBorrower, consent("jointApplication")),
                ...(who === "borrower"
                    ? onlyIf(
                          hasAgent !== false,
                          consent("shareWithAgent", "statements.shareWithAgent"),
                      )
                    : []),
                typed("text", `${path}.signature`, "Signature", {
                    preface: texts.signature,
                    hint: `Type ${fullName(answers.people?.[who])}`,
                }),
            ],
        },
    ];
}

export function statementPages(setting: Setting): Page[] {
    return applicantKeys(setting.answers).flatMap((who) => [
        ...declarationPages(setting, who),
        ...(setting.amending ? [] : signingPages(setting, who)),
    ]);
}
