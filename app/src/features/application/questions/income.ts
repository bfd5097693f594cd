import { INCOME_KINDS, JOB_KINDS, PAY_PERIODS } from "@mortgage/core/loan/application/choices";
import { describeJobDates } from "@mortgage/core/loan/application/describe";
import { isCurrentJob, jobIncome } from "@mortgage/core/loan/application/income";
import type { Job, OtherIncome } from "@mortgage/core/loan/application/schema";
import { applicantKeys, type Draft, type Who } from "@mortgage/core/loan/application/steps";
import Briefcase from "lucide-react-native/icons/briefcase";
import HandCoins from "lucide-react-native/icons/hand-coins";
import {
    cards,
    choice,
    onlyIf,
    type Page,
    type Question,
    type Setting,
    typed,
    yesNo,
} from "./question";
import { aMonth, joined, voiceFor } from "./wording";

function jobQuestions(job: Draft<Job>, path: string): Question[] {
    const ownsIt = job.kind === "self_employed";
    const optional = true;
    return [
        choice(`${path}.kind`, "Kind of work", JOB_KINDS, {
            hint: "Self-employed means owning 25% or more of the business.",
        }),
        typed("text", `${path}.employer`, ownsIt ? "Business name" : "Employer"),
        typed("text", `${path}.title`, "Job title"),
        typed("month", `${path}.since`, "Started"),
        yesNo(`${path}.until`, "Still working there?", { yes: null, no: "" }),
        // It shares its answer with the question above, so hiding it would clear that too.
        ...(isCurrentJob(job) ? [] : [typed("month", `${path}.until`, "Left", { blank: "" })]),
        ...onlyIf(
            !ownsIt,
            typed("money", `${path}.pay`, "Base pay before tax"),
            choice(`${path}.payPeriod`, "Pay period", PAY_PERIODS),
            ...onlyIf(
                job.payPeriod === "hour",
                typed("count", `${path}.hoursPerWeek`, "Hours a week"),
            ),
            typed("money", `${path}.overtimePerYear`, "Overtime a year", { optional }),
            typed("money", `${path}.bonusPerYear`, "Bonus a year", { optional }),
            typed("money", `${path}.commissionPerYear`, "Commission a year", { optional }),
        ),
        ...onlyIf(
            ownsIt,
            typed("percent", `${path}.ownershipPercent`, "Share owned"),
            typed("money", `${path}.profitPerYear`, "Profit a year", {
                hint: "That share, after expenses, as on the last tax return",
            }),
        ),
        typed("phone", `${path}.phone`, "Work phone", { optional }),
    ];
}

function earnerPages(setting: Setting, who: Who): Page[] {
    const { doYou, you, isUser } = voiceFor(setting, who);
    const hasJobs = Boolean(setting.answers.income?.[who]?.jobs?.length);
    return [
        {
            id: `${who}-jobs`,
            title: `Where ${doYou} work?`,
            intro: "Add each current job, and earlier ones to cover two years.",
            skipLabel: "No job",
            questions: [
                cards<Draft<Job>>({
                    path: `income.${who}.jobs`,
                    label: "Jobs",
                    noun: "job",
                    addLabel: hasJobs ? "Add another job" : "Add a job",
                    icon: Briefcase,
                    blank: { kind: "employed", until: null },
                    face: (job) => ({
                        title: job.employer ?? "Job",
                        detail: joined(job.title, describeJobDates(job)),
                        value: isCurrentJob(job) ? aMonth(jobIncome(job).total) : undefined,
                    }),
                    questions: jobQuestions,
                }),
            ],
        },
        {
            id: `${who}-other`,
            title: isUser ? "Any other income?" : `Any other income for ${you}?`,
            intro: "You need not reveal alimony, child support or separate maintenance unless you want it to count. Rent from a property comes in the next step.",
            skipLabel: "No other income",
            questions: [
                cards<Draft<OtherIncome>>({
                    path: `income.${who}.otherIncome`,
                    label: "Other income",
                    noun: "income",
                    addLabel: "Add other income",
                    icon: HandCoins,
                    blank: {},
                    face: ({ kind, perMonth }) => ({
                        title: kind ? INCOME_KINDS[kind] : "Income",
                        detail: "Before tax",
                        value: aMonth(perMonth),
                    }),
                    questions: (_, path) => [
                        choice(`${path}.kind`, "Kind of income", INCOME_KINDS),
                        typed("money", `${path}.perMonth`, "Amount a month"),
                    ],
                }),
            ],
        },
    ];
}

export function incomePages(setting: Setting): Page[] {
    return applicantKeys(setting.answers).flatMap((who) => earnerPages(setting, who));
}
