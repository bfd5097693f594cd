import { shareOf } from "../../finance/money/rounding";
import { INCOME_KINDS } from "../application/choices";
import { figure, isCurrentJob, jobIncome, monthly, total } from "../application/income";
import type { Job, OtherIncome } from "../application/schema";
import { applicantKeys, type Draft } from "../application/steps";
import { finding } from "./findings";
import { UNTAXED } from "./guidelines";
import {
    type Line,
    type Lines,
    monthsSince,
    noteUncounted,
    owned,
    type Reading,
    whole,
} from "./worksheet";

const NEVER_TAXED: readonly string[] = ["child_support", "va_compensation", "public_assistance"];
const STEEP_FALL = 0.8;

interface Earned extends Line {
    /** What an underwriter will ask about, though it counts. */
    doubt?: string;
    untaxed?: number;
    fromWork?: boolean;
}

export interface Income extends Lines {
    /** What counts, before anything is added for being untaxed; and the parts of it that differ for tax. */
    cash: number;
    untaxed: number;
    fromWork: number;
}

function notCounted(line: Line, why: string): Line {
    return { ...line, counts: 0, why };
}

/** The lesser of the last year and the two years' average. */
function steadied(line: Line, yearBefore: unknown): Earned {
    if (typeof yearBefore !== "number") return line;
    const before = monthly(figure(yearBefore) - figure(-yearBefore));
    const average = total([(line.stated + before) / 2]);
    if (average < line.stated) return { ...line, counts: average, why: "Two years' average." };
    const doubt = `${line.label} fell by over a fifth in a year, which an underwriter will ask about.`;
    return line.stated < before * STEEP_FALL ? { ...line, doubt } : line;
}

function variablePay(job: Draft<Job>): number {
    const { overtime, bonus, commission } = jobIncome(job);
    return total([overtime, bonus, commission]);
}

function wages(job: Draft<Job>, jobs: Draft<Job>[], { family, today }: Reading): Earned[] {
    const name = job.employer || "a job";
    const base = whole(job.employer || "Job", jobIncome(job).base);
    if (variablePay(job) === 0) return [base];
    const extra = whole(`Overtime, bonus and commission at ${name}`, variablePay(job));
    const months = Math.max(
        ...jobs.filter(variablePay).map(({ since }) => monthsSince(since, today)),
    );
    if (months < 12) return [base, notCounted(extra, "Such pay counts after 12 months.")];
    const steady = steadied(extra, job.variablePayYearBefore);
    const doubt = `VA usually wants two years of the overtime, bonus or commission at ${name}.`;
    return [base, family === "va" && months < 24 ? { ...steady, doubt } : steady];
}

function business(job: Draft<Job>, jobs: Draft<Job>[], { family, today }: Reading): Earned {
    const line = whole(job.employer || "Business", jobIncome(job).base);
    if (line.stated < 0) {
        const current = jobs.filter(isCurrentJob);
        const livesOnWages =
            current.some(({ kind }) => kind === "employed") &&
            !current.some((each) => each.kind === "self_employed" && jobIncome(each).base > 0);
        return family === "conventional" && livesOnWages
            ? { ...line, counts: 0, why: "A side business's loss is left out beside wages." }
            : line;
    }
    const months = monthsSince(job.since, today);
    if (months >= 24) return steadied(line, job.profitYearBefore);
    const hasTaxYear = months >= 11 + Number(today.slice(5, 7));
    const followsWork = jobs.some(({ since }) => monthsSince(since, today) > months);
    if (!hasTaxYear || !followsWork)
        return notCounted(
            line,
            "A business counts after two years, or one full tax year that follows like work.",
        );
    const doubt = `${line.label} is under two years old, so it counts only if it follows like work.`;
    return { ...line, doubt };
}

function otherIncome(income: Draft<OtherIncome>): Earned {
    const { kind = "other" } = income;
    const line = whole(INCOME_KINDS[kind], figure(income.perMonth));
    if (kind === "unemployment" && !income.seasonal)
        return notCounted(line, "It counts only if it is seasonal and has come for two years.");
    if (income.lasting === false && (kind === "alimony" || kind === "child_support"))
        return notCounted(line, "Support counts after 6 months, with 3 years to come.");
    const someUntaxed = kind === "social_security" ? UNTAXED.socialSecurityShare : 0;
    const share = income.untaxed || NEVER_TAXED.includes(kind) ? 100 : someUntaxed;
    return { ...line, untaxed: shareOf(line.stated, share) };
}

/** Every income but rent. */
export function incomeOf(reading: Reading): Income {
    const { draft, family } = reading;
    const earned = applicantKeys(draft).flatMap((who): Earned[] => {
        const { jobs = [], otherIncome: others = [] } = draft.income?.[who] ?? {};
        const work = jobs
            .filter(isCurrentJob)
            .flatMap((job) =>
                (job.kind === "self_employed" ? business : wages)(job, jobs, reading),
            );
        return [
            ...work.map((line) => ({ ...line, fromWork: true })),
            ...others.map(otherIncome),
        ].map((line) => ({ ...line, label: owned(draft, who, line.label) }));
    });

    const untaxed = total(earned.map((line) => line.untaxed));
    const percent = UNTAXED.grossUp[family];
    const grossUp = {
        label: "Added for untaxed income",
        stated: 0,
        counts: shareOf(untaxed, percent),
        why: `Income that is not taxed counts for ${percent}% more.`,
    };
    const lines = earned.map(({ label, stated, counts, why }) => ({ label, stated, counts, why }));
    return {
        lines: untaxed > 0 ? [...lines, grossUp] : lines,
        findings: earned.flatMap((line) => {
            if (line.doubt) return finding("income_history", "review", line.doubt);
            return line.counts === 0 && line.stated > 0 ? noteUncounted(line) : [];
        }),
        cash: total(earned.map(({ counts }) => counts)),
        untaxed,
        fromWork: total(earned.map(({ counts, fromWork }) => fromWork && counts)),
    };
}
