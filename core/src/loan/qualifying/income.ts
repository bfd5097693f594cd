import { total } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { INCOME_KINDS } from "../application/choices";
import { figure, isCurrentJob, jobIncome, monthly } from "../application/income";
import type { Job, OtherIncome } from "../application/schema";
import { applicantKeys, type Draft } from "../application/steps";
import { type Finding, finding } from "./findings";
import { UNTAXED } from "./guidelines";
import {
    adjusted,
    counted,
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
}

export interface Income extends Lines {
    /** What counts, before anything is added for being untaxed; and the parts of it that differ for tax. */
    cash: number;
    untaxed: number;
    fromWork: number;
}

/** The lesser of the last year and the two years' average. */
function steadied(line: Line, yearBefore: unknown): Earned {
    if (typeof yearBefore !== "number") return line;
    const before = monthly(figure(yearBefore) - figure(-yearBefore));
    const average = total([(line.stated + before) / 2]);
    if (average < line.stated) return adjusted(line, average, "Two years' average.");
    const doubt = `${line.label} fell by over a fifth in a year, which an underwriter will ask about.`;
    return line.stated < before * STEEP_FALL ? { ...line, doubt } : line;
}

function hasVariablePay({ overtimePerYear, bonusPerYear, commissionPerYear }: Draft<Job>): boolean {
    return figure(overtimePerYear) + figure(bonusPerYear) + figure(commissionPerYear) > 0;
}

function wages(job: Draft<Job>, jobs: Draft<Job>[], { family, today }: Reading): Earned[] {
    const pay = jobIncome(job);
    const name = job.employer || "a job";
    const base = whole(job.employer || "Job", pay.base);
    if (pay.total === pay.base) return [base];
    const extra = whole(`Overtime, bonus and commission at ${name}`, pay.total - pay.base);
    const began = jobs.filter(hasVariablePay).map(({ since = "" }) => since);
    const months = monthsSince(began.sort()[0], today);
    if (months < 12) return [base, adjusted(extra, 0, "Such pay counts after 12 months.")];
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
            ? adjusted(line, 0, "A side business's loss is left out beside wages.")
            : line;
    }
    const months = monthsSince(job.since, today);
    if (months >= 24) return steadied(line, job.profitYearBefore);
    const hasTaxYear = months >= 11 + Number(today.slice(5, 7));
    const followsWork = jobs.some(({ since }) => monthsSince(since, today) > months);
    if (!hasTaxYear || !followsWork)
        return adjusted(
            line,
            0,
            "A business counts after two years, or one full tax year that follows like work.",
        );
    const doubt = `${line.label} is under two years old, so it counts only if it follows like work.`;
    return { ...line, doubt };
}

function otherIncome(income: Draft<OtherIncome>): Line {
    const { kind = "other" } = income;
    const line = whole(INCOME_KINDS[kind], figure(income.perMonth));
    if (kind === "unemployment" && !income.seasonal)
        return adjusted(line, 0, "It counts only if it is seasonal and has come for two years.");
    if (income.lasting === false && (kind === "alimony" || kind === "child_support"))
        return adjusted(line, 0, "Support counts after 6 months, with 3 years to come.");
    return line;
}

function untaxedPart(income: Draft<OtherIncome>): number {
    const { kind = "other" } = income;
    const someUntaxed = kind === "social_security" ? UNTAXED.socialSecurityShare : 0;
    const share = income.untaxed || NEVER_TAXED.includes(kind) ? 100 : someUntaxed;
    return shareOf(otherIncome(income).counts, share);
}

/** Every income but rent. */
export function incomeOf(reading: Reading): Income {
    const { draft, family } = reading;
    const lines: Line[] = [];
    const findings: Finding[] = [];
    let [untaxed, fromWork] = [0, 0];
    for (const who of applicantKeys(draft)) {
        const { jobs = [], otherIncome: others = [] } = draft.income?.[who] ?? {};
        const work: Earned[] = [];
        for (const job of jobs.filter(isCurrentJob)) {
            if (job.kind === "self_employed") work.push(business(job, jobs, reading));
            else work.push(...wages(job, jobs, reading));
        }
        for (const { label, stated, counts, why, doubt } of work.concat(others.map(otherIncome))) {
            const line = { label: owned(draft, who, label), stated, counts, why };
            lines.push(line);
            if (doubt) findings.push(finding("income_history", "review", doubt));
            else if (counts === 0 && stated > 0) findings.push(noteUncounted(line));
        }
        fromWork = total([fromWork, counted(work)]);
        untaxed = total([untaxed, ...others.map(untaxedPart)]);
    }

    const percent = UNTAXED.grossUp[family];
    const grossUp = {
        label: "Added for untaxed income",
        stated: 0,
        counts: shareOf(untaxed, percent),
        why: `Income that is not taxed counts for ${percent}% more.`,
    };
    const cash = counted(lines);
    if (untaxed > 0) lines.push(grossUp);
    return { lines, findings, cash, untaxed, fromWork };
}
