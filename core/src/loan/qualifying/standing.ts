import type { ApplicationDraft } from "../application/steps";
import { type Program, PROGRAMS } from "../kinds";
import { type Change, smallestChanges } from "./changes";
import { finding, pointOf, type Verdict } from "./findings";
import { type Qualification, qualify, type Setting } from "./qualify";

/** "Where you stand": the application's own program in full, and a word on each of the six. */
export interface Standing extends Qualification {
    programs: { program: Program; verdict: Verdict }[];
    changes: Change[];
}

export function standingOf(draft: ApplicationDraft, setting: Setting): Standing {
    const own = qualify(draft, setting);
    return {
        ...own,
        programs: PROGRAMS.map((program) => ({
            program,
            verdict: (program === draft.property?.program ? own : qualify(draft, setting, program))
                .verdict,
        })),
        changes: smallestChanges(draft, setting),
    };
}

/** From a lender who holds the application, "does not fit" would be a denial with no notice. */
export function asToldAfterSubmit<
    Told extends Pick<Standing, "verdict" | "findings" | "programs" | "changes">,
>(standing: Told): Told {
    const softened = (verdict: Verdict): Verdict => (verdict === "fits" ? verdict : "review");
    const findings = standing.findings.map((found) =>
        found.verdict === "fits"
            ? found
            : finding(
                  found.code,
                  "review",
                  `Your loan officer will review ${pointOf(found.code).topic}.`,
              ),
    );
    return {
        ...standing,
        verdict: softened(standing.verdict),
        findings: [...new Map(findings.map((found) => [found.message, found])).values()],
        programs: standing.programs.map((each) => ({ ...each, verdict: softened(each.verdict) })),
        changes: [],
    };
}
