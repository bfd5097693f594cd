import {
    creditBureau,
    type DenialFields,
    denialReason,
    denialReasons,
    scoreFactor,
    scoreUsed,
} from "@mortgage/core/api/denials";
import {
    COMMON_DENIAL_REASONS,
    MAX_SCORE_FACTORS,
    NATIONAL_BUREAUS,
    USUAL_SCORE_RANGE,
} from "@mortgage/core/loan/denial";
import { z } from "zod";
import type { TypedForm, Unfinished } from "@/components/form";

const unused = z.object({ used: z.literal(false) });
const used = { used: z.literal(true) };

const score = z.discriminatedUnion("used", [
    unused,
    scoreUsed.safeExtend({
        ...used,
        factors: z
            .array(scoreFactor.or(z.string().trim().length(0)))
            .overwrite((factors) => factors.filter(Boolean))
            .default([]),
    }),
]);

const report = z.discriminatedUnion(
    "used",
    [
        unused,
        z
            .object({
                ...used,
                national: z.array(z.boolean()),
                another: z.discriminatedUnion("used", [unused, creditBureau.extend(used)]),
                scores: z.object({ borrower: score, coBorrower: score }),
            })
            .refine(({ national, another }) => another.used || national.includes(true), {
                path: ["another", "used"],
                error: "Choose the agency whose report was used",
            }),
    ],
    "Choose one",
);

export const denialSchema = z
    .object({
        ticked: z.array(z.boolean()),
        other: denialReason.optional(),
        report,
        otherSource: z.boolean(),
    })
    .transform(({ ticked, other, report, otherSource }, context): DenialFields => {
        const reasons = COMMON_DENIAL_REASONS.filter((_, at) => ticked[at]);
        const { data, error } = denialReasons.safeParse(other ? [...reasons, other] : reasons);
        if (error) context.addIssue(error.issues[0].message);
        if (!report.used) return { reasons: data, otherSource };
        const { national, another, scores } = report;
        const bureaus = NATIONAL_BUREAUS.filter((_, at) => national[at]);
        const creditReport = {
            bureaus: another.used ? [...bureaus, another] : bureaus,
            scores: {
                borrower: scores.borrower.used ? scores.borrower : undefined,
                coBorrower: scores.coBorrower.used ? scores.coBorrower : undefined,
            },
        };
        return { reasons: data, otherSource, creditReport };
    });

export type DenialForm = TypedForm<z.input<typeof denialSchema>, DenialFields>;

function startingScore(verified?: number): Unfinished<z.input<typeof score>> {
    return {
        ...USUAL_SCORE_RANGE,
        used: verified !== undefined,
        score: verified ?? null,
        provider: "",
        factors: Array.from({ length: MAX_SCORE_FACTORS }, () => ""),
        inquiries: false,
    } as Unfinished<z.input<typeof score>>;
}

export function startingDenial([borrower, coBorrower]: (number | undefined)[]): Unfinished<
    z.input<typeof denialSchema>
> {
    return {
        ticked: COMMON_DENIAL_REASONS.map(() => false),
        other: "",
        otherSource: false,
        report: {
            national: NATIONAL_BUREAUS.map(() => false),
            another: { used: false },
            scores: { borrower: startingScore(borrower), coBorrower: startingScore(coBorrower) },
        },
    };
}
