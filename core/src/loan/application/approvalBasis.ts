import { programRatios } from "../../finance/programs/programs";
import type { RateSheet } from "../../finance/programs/rateSheet";
import type { Day } from "../../time/days";
import { brokenLimit, type LetterLimits } from "../letters";
import { applicantsOf } from "./applicants";
import { findGaps } from "./gaps";
import { isCurrentJob } from "./income";
import type { Application } from "./schema";
import { isSameSubject, jobSubject, personSubject, type Subject } from "./subjects";
import { assetsOf, debtsPerMonth, incomePerMonth, loanFigures, summarize } from "./summary";

/** Points of debt ratio by which a real home's costs may pass the rate sheet's typical ones. */
const COSTS_ALLOWANCE = 3;

interface Approval {
    limits: Pick<LetterLimits, "maxPrice" | "minDown">;
    sheet: RateSheet;
    today: Day;
}

function fixedFacts(application: Application): string {
    const { program, purpose, occupancy, type } = application.property;
    return JSON.stringify([
        [program, purpose, occupancy, type === "townhouse" ? "single_family" : type],
        applicantsOf(application).map((each) => [each.ssn, each.citizenship, each.declarations]),
        [incomePerMonth(application), debtsPerMonth(application)],
    ]);
}

function earnersAndSources(application: Application): Subject[] {
    return applicantsOf(application).flatMap((applicant) => [
        personSubject(applicant),
        ...applicant.jobs.filter(isCurrentJob).map(jobSubject),
        ...applicant.otherIncome.map(({ kind }) => ({ name: kind })),
    ]);
}

/** Earnest money comes with a home that is found, whether or not an account is lowered for it. */
function assetsChanged(before: Application, after: Application): boolean {
    const { earnestMoney } = before.assets;
    const apart = assetsOf({ ...after, assets: { ...after.assets, earnestMoney } });
    const [was, now] = [before, after].map(assetsOf);
    return now < was || (now !== was && apart !== was);
}

function leavesLimits(before: Application, after: Application, { limits }: Approval): boolean {
    const [was, now] = [before, after].map(loanFigures);
    const maxPrice = Math.max(limits.maxPrice ?? 0, was.price);
    const minDown = Math.min(limits.minDown ?? 0, was.downPayment);
    return brokenLimit(now, { maxPrice, minDown }) !== undefined;
}

/** The officer accepted the program's guideline, the application as it was, and a home at the limits. */
function ratioTooHigh(before: Application, after: Application, approval: Approval): boolean {
    const { program, purpose, vaUse } = before.property;
    const { maxPrice, minDown } = approval.limits;
    const downPayment = minDown ?? loanFigures(before).downPayment;
    const property = { program, purpose, vaUse, price: maxPrice ?? 0, downPayment };
    const [now, was, atLimits] = [after, before, { ...before, property }].map(
        (draft) => summarize(draft, approval.sheet).debtRatio ?? 0,
    );
    return now > Math.max(programRatios(program).total, was, atLimits + COSTS_ALLOWANCE);
}

/** Such as a down payment under the program's least or above the assets, or a shorter job history. */
function opensGap(before: Application, after: Application, { sheet, today }: Approval): boolean {
    const [was, now] = [before, after].map((draft) =>
        findGaps(draft, summarize(draft, sheet), today).map(({ path }) => path),
    );
    return now.some((path) => !was.includes(path) && !/(residences|debts)$/.test(path));
}

/** Whether an amendment changes what an officer's letter limits rest on. */
export function undoesApproval(
    before: Application,
    after: Application,
    approval: Approval,
): boolean {
    const known = earnersAndSources(before);
    return (
        fixedFacts(before) !== fixedFacts(after) ||
        earnersAndSources(after).some((now) => !known.some((was) => isSameSubject(was, now))) ||
        [assetsChanged, leavesLimits, ratioTooHigh, opensGap].some((test) =>
            test(before, after, approval),
        )
    );
}
