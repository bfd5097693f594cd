import { formatAddress, fullName } from "@mortgage/core/loan/application/applicants";
import { countyMatters } from "@mortgage/core/loan/application/places/area";
import { placeOf } from "@mortgage/core/loan/application/figures";
import {
    type Asked,
    questionsOnCard,
    worded,
} from "@mortgage/core/loan/application/questions/asked";
import { type Program, PROGRAMS } from "@mortgage/core/loan/kinds";
import KeyRound from "lucide-react-native/icons/key-round";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { CARD_LOOKS } from "./cards";
import type { Question, PageSetting } from "./question";
import { joined, partIn } from "./wording";

const PROGRAM_NOTES: Record<Program, string> = {
    conventional30: "The usual choice",
    conventional15: "Less interest in all",
    fha: "Easier on credit",
    va: "For those who served",
    usda: "For rural homes",
    arm5_6: "Fixed for 5 years",
};

const SEPARATELY = "people.coBorrower.separately";

type Touch = (setting: PageSetting, asked: Asked) => Partial<Question>;

const signatureHint: Touch = ({ answers }, { who = "borrower" }) => ({
    hint: `Type ${fullName(answers.people?.[who])}`,
});

/** What only the phone adds to a few questions, by their paths. */
const TOUCHES: Record<string, Touch | undefined> = {
    "property.purpose": () => ({
        icons: { purchase: KeyRound, refinance: RefreshCw },
        details: {
            purchase: "Whether or not you have found it yet",
            refinance: "Replace the loan on your home",
        },
    }),
    "property.program": ({ paymentFor }) => ({
        details: Object.fromEntries(
            PROGRAMS.map((key) => [key, joined(paymentFor(key), PROGRAM_NOTES[key])]),
        ),
    }),
    // A calculator may have given it, so the form holds it before it is asked.
    "property.area.state": ({ answers }) =>
        answers.property?.address === null ? { none: "Not sure yet" } : { kind: "carried" },
    "people.borrower.livesInProperty": ({ answers }) => ({
        hint: formatAddress(answers.property?.address) || undefined,
    }),
    "people.coBorrower.email": (setting) =>
        partIn(setting) === "borrower"
            ? {
                  label: "Their e-mail",
                  hint: "Whoever has this address can then read the application, its documents and its messages.",
              }
            : {},
    "people.coBorrower.livesWithBorrower": ({ answers, yours }) => {
        const name = yours && answers.people?.borrower?.firstName;
        return name ? { label: `Same addresses as ${name}?` } : {};
    },
    "people.coBorrower": ({ answers, isInvited }) => ({
        separatelyPath: SEPARATELY,
        beforeNo: answers.people?.coBorrower?.firstName
            ? {
                  title: "Remove the co-borrower?",
                  message: `Their details, income and signature will be deleted${isInvited ? ", and their invite will stop working" : ""}.`,
                  action: "Remove",
              }
            : undefined,
    }),
    "statements.shareWithAgent": ({ hasAgent }, { question }) => ({
        label: `${question.label} (optional)`,
        hidden: hasAgent === false,
    }),
    "statements.borrower.signature": signatureHint,
    "statements.coBorrower.signature": signatureHint,
};

function isAboutUser(
    { answers: { property }, amending, yours = "borrower" }: PageSetting,
    path: string,
): boolean {
    const livesInIt = property?.purpose === "refinance" && property.occupancy === "primary";
    return (
        !amending &&
        (path.startsWith(`people.${yours}.`) || (livesInIt && path.startsWith("property.address.")))
    );
}

function controlFor(asked: Asked, setting: PageSetting): Question {
    const { question, path, hidden, check, value } = asked;
    const { kind = "text", label, labels, options = {} } = question;
    const base = { path, hidden, label, hint: worded(question.hint, asked) || undefined };
    const optional = check.def.type === "optional" || check.def.type === "default";
    const mayBeBlank = optional && !worded(question.needed, asked) && !question.unless;
    switch (kind) {
        case "cards":
            return {
                ...base,
                kind,
                ...CARD_LOOKS[path.split(".").at(-1)!](
                    !(value as [] | undefined)?.length,
                    setting.answers,
                    asked.who,
                ),
                questions: (card, index) =>
                    questionsOnCard(asked, card, index).flatMap((each) =>
                        controlsFor(each, setting),
                    ),
            };
        case "yesNo":
            return { ...base, kind, labels, yes: true, no: false };
        case "gate":
            return {
                ...base,
                kind: "yesNo",
                labels,
                yes: {},
                no: optional ? undefined : null,
                asTick: optional,
            };
        case "choice":
        case "several":
            return { ...base, kind, options, optional: mayBeBlank };
        case "tick":
        case "downPayment":
            return { ...base, kind };
        default: {
            const [preface, autofill] = [
                worded(question.preface, asked),
                isAboutUser(setting, path),
            ];
            const paired = worded(question.paired, asked);
            return { ...base, kind, paired, preface, autofill, optional: mayBeBlank };
        }
    }
}

function countyControls(
    { path, value, question: { label } }: Asked,
    { answers }: PageSetting,
): Question[] {
    const namePath = `${path}Name`;
    const hidden = value === undefined && !countyMatters(answers);
    return [
        { kind: "county", path, label, hidden, namePath, state: placeOf(answers).state },
        { kind: "carried", path: namePath, label, hidden },
    ];
}

/** The controls that ask one of core's questions. */
export function controlsFor(asked: Asked, setting: PageSetting): Question[] {
    const { path, hidden, value, question } = asked;
    if (worded(question.implied, asked)) return [];
    if (path === "property.area.county") return countyControls(asked, setting);
    const control = {
        ...controlFor(asked, setting),
        ...TOUCHES[path]?.(setting, asked),
    } as Question;
    if (path === "people.coBorrower")
        return [
            control,
            { kind: "carried", path: SEPARATELY, label: question.label, hidden: !value },
        ];
    if (!question.unless) return [control];
    const first: Question = {
        kind: "yesNo",
        path,
        hidden,
        label: question.unless,
        yes: null,
        no: "",
    };
    // The two share one answer, so hiding the second would clear the first.
    return (value ?? null) === null ? [first] : [first, { ...control, blank: "" } as Question];
}
