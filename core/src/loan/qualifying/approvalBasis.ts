import { applicantsOf } from "../application/applicants";
import { findGaps } from "../application/gaps";
import { isCurrentJob } from "../application/income";
import type { Application } from "../application/schema";
import {
    isSameSubject,
    jobSubject,
    personSubject,
    type Subject,
} from "../application/amending/subjects";
import { brokenLimit, leastDownAt, type OfferLimits } from "../letters";
import { fundsAtHand } from "./funds";
import { ratioTiers } from "./judge";
import { unmetPercent } from "./letterBands";
import { dealOf, type Qualification, qualify, type Setting } from "./qualify";
import { counted } from "./worksheet";

/** Points of debt ratio by which a real home's costs may pass the rate sheet's typical ones. */
const COSTS_ALLOWANCE = 3;

interface Approval extends Setting {
    limits: OfferLimits;
}

/** An application, and where it stands on its own figures. */
interface Version extends Qualification {
    application: Application;
}

function fixedFacts({ application, incomePerMonth, debtsPerMonth }: Version): string {
    const { program, purpose, occupancy, type, secondLoan } = application.property;
    return JSON.stringify([
        [program, purpose, occupancy, type === "townhouse" ? "single_family" : type, secondLoan],
        applicantsOf(application).map((each) => [each.ssn, each.citizenship, each.declarations]),
        [incomePerMonth, debtsPerMonth],
    ]);
}

function earnersAndSources({ application }: Version): Subject[] {
    return applicantsOf(application).flatMap((applicant) => [
        personSubject(applicant),
        ...applicant.jobs.filter(isCurrentJob).map(jobSubject),
        ...applicant.otherIncome.map(({ kind }) => ({ name: kind })),
    ]);
}

/** Earnest money comes and goes with a home, whether or not an account is lowered for it. */
function assetsChanged(before: Version, after: Version): boolean {
    const { earnestMoney } = before.application.assets;
    const { assets } = after.application;
    const apart = counted(
        fundsAtHand({ ...after.application, assets: { ...assets, earnestMoney } }),
    );
    const [was, now] = [before.fundsAvailable, after.fundsAvailable];
    const isHomeGone = before.application.property.address && !after.application.property.address;
    return (now < was && !isHomeGone) || (now !== was && apart !== was);
}

function leavesLimits(was: Version, now: Version, { limits }: Approval): boolean {
    const maxPrice = Math.max(limits.maxPrice ?? 0, was.price);
    const minDown = Math.min(limits.minDown ?? 0, was.downPayment);
    const minDownPercent = Math.min(limits.minDownPercent ?? 0, Math.floor(100 - was.ltv!));
    return brokenLimit(now, { maxPrice, minDown, minDownPercent }) !== undefined;
}

/** The officer accepted the program's guideline, the application as it was, and a home at the limits. */
function ratioTooHigh(before: Version, after: Version, approval: Approval): boolean {
    const { program, purpose, vaUse } = before.application.property;
    const { maxPrice } = approval.limits;
    const downPayment = leastDownAt(maxPrice ?? 0, approval.limits) || before.downPayment;
    const property = { program, purpose, vaUse, price: maxPrice ?? 0, downPayment };
    const [now, was, atLimits] = [
        after,
        before,
        qualify({ ...before.application, property }, approval),
    ].map(({ debtRatio }) => debtRatio ?? 0);
    return now > Math.max(ratioTiers({ program }).usual.total, was, atLimits + COSTS_ALLOWANCE);
}

/** Such as a down payment under the program's least or above the funds, or a shorter job history. */
function breaksRule(before: Version, after: Version, { today }: Approval): boolean {
    const [was, now] = [before, after].map(({ application, findings }) => [
        ...findGaps(application, today).map(({ path }) => path),
        ...findings
            .filter(({ code, verdict }) => verdict === "does_not_fit" || code === "residual_income")
            .map(({ code }) => code),
    ]);
    return now.some((point) => !was.includes(point) && !/(residences|_ratio)$/.test(point));
}

/** Whether an amendment changes what an officer's letter limits rest on. */
export function undoesApproval(from: Application, to: Application, setting: Approval): boolean {
    const approval = { ...setting, verified: undefined, own: undefined };
    const [before, after] = [from, to].map((application) => ({
        ...qualify(application, approval),
        application,
    }));
    const known = earnersAndSources(before);
    return (
        unmetPercent(dealOf(to, setting), setting.limits) !== undefined ||
        fixedFacts(before) !== fixedFacts(after) ||
        earnersAndSources(after).some((now) => !known.some((was) => isSameSubject(was, now))) ||
        [assetsChanged, leavesLimits, ratioTooHigh, breaksRule].some((test) =>
            test(before, after, approval),
        )
    );
}
