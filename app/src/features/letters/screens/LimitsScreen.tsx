import { letterLimitFields, type LoanLetterLimits } from "@mortgage/core/api/letters";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { countOf } from "@mortgage/core/finance/money/format";
import type { Purpose } from "@mortgage/core/loan/kinds";
import { brokenLimit, describeOffer, offerWords } from "@mortgage/core/loan/letters";
import { proposedLimits } from "@mortgage/core/loan/qualifying/atLimits";
import type { Deal } from "@mortgage/core/loan/qualifying/deal";
import { leastPercentDown, letterBands } from "@mortgage/core/loan/qualifying/letterBands";
import { dealOf } from "@mortgage/core/loan/qualifying/qualify";
import { formatPercent } from "@mortgage/core/text/amounts";
import { formatDay, shiftDay } from "@mortgage/core/time/days";
import { type ReactElement, useMemo } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import {
    asNumber,
    CheckField,
    IntegerField,
    MoneyField,
    PercentField,
    useTypedForm,
} from "@/components/form";
import { Txt } from "@/components/Txt";
import { together } from "@/data/api/loadable";
import { catchUp } from "@/data/changes/channel";
import { setCached } from "@/data/api/cache";
import { ApiError } from "@/data/api/errors";
import { request } from "@/data/api/client";
import { OthersChangesBanner } from "@/features/shell/OthersChangesBanner";
import { type LetterTerms, useLetterTerms } from "../hooks/useLetters";
import type { ScreenProps } from "@/navigation/params";
import { formatMoment } from "@/utils/moments";
import { type LoanFile, useLoanFile } from "@/features/qualifying/hooks/useLoanFile";
import { FormScreen } from "@/features/shell/FormScreen";
import { QueryScreen } from "@/features/shell/StackScreen";
import { useOthersChanges } from "@/features/shell/useOthersChanges";
import { AtLimits } from "../components/AtLimits";
import { LettersOut } from "../components/LettersOut";
import { WHY_LAPSED } from "../wording";

const schema = z.object(letterLimitFields).required({ letterDays: true });

type Values = Pick<
    z.output<typeof schema>,
    "letterMaxPrice" | "letterMinDown" | "letterMinDownPercent" | "letterDays"
>;

const amountOrNone = (dollars: number | null): string =>
    dollars === null ? "blank" : formatDollars(dollars);

function changesFor(purpose: Purpose): Record<keyof Values, (value: number | null) => string> {
    const { price, downPayment } = offerWords(purpose);
    return {
        letterMaxPrice: (most) => `The highest ${price} is now ${amountOrNone(most)}.`,
        letterMinDown: (least) => `The least ${downPayment} is now ${amountOrNone(least)}.`,
        letterMinDownPercent: (least) => `The least percent is now ${least ?? "blank"}.`,
        letterDays: (days) => `Letters now last ${countOf(days!, "day")}.`,
    };
}

function asSaved(limits: LoanLetterLimits): Values & { revision: number } {
    return {
        letterMaxPrice: limits.maxPrice,
        letterMinDown: limits.minDown,
        letterMinDownPercent: limits.minDownPercent,
        letterDays: limits.days,
        revision: limits.revision,
    };
}

function percentHint(deal: Deal): string {
    const [ordinary] = letterBands(deal, { maxPrice: null, minDown: null });
    if (!ordinary) return "The program does not lend on this kind of home.";
    const [usual, own] = [ordinary.leastPercent, leastPercentDown(deal)].map((each) =>
        formatPercent(each),
    );
    const blank = `Left blank, it is the program's ${usual}.`;
    return own === usual ? blank : `${blank} This loan's own least is ${own}.`;
}

function LimitsForm({ loan, limits, today, file }: LetterTerms & { file: LoanFile }): ReactElement {
    const { purpose } = loan;
    const words = offerWords(purpose);
    const { application, setting } = file;
    const deal = dealOf(application, setting);
    const proposal = useMemo(() => proposedLimits(application, setting), [application, setting]);
    const first = proposal ?? deal;
    const form = useTypedForm(schema, {
        ...asSaved(limits),
        ...(!limits.setAt && { letterMaxPrice: first.price, letterMinDown: first.downPayment }),
        revokeAbove: false,
    });
    const others = useOthersChanges(
        form,
        useMemo(() => asSaved(limits), [limits]),
        useMemo(() => changesFor(purpose), [purpose]),
    );
    const [maxPrice = null, minDown = null, minDownPercent = null, days] = useWatch({
        control: form.control,
        name: ["letterMaxPrice", "letterMinDown", "letterMinDownPercent", "letterDays"],
    }).map(asNumber);
    const { widest, leanest } = limits;
    const breaks = Boolean(
        (widest && brokenLimit(widest, { maxPrice, minDown })) ||
        (leanest && brokenLimit(leanest, { maxPrice, minDown, minDownPercent })),
    );

    function takeProposal(): void {
        const figures = { letterMaxPrice: first.price, letterMinDown: first.downPayment };
        for (const name of ["letterMaxPrice", "letterMinDown"] as const) {
            form.setValue(name, figures[name], { shouldDirty: true });
            form.recheck(name, "change");
        }
    }

    async function save(values: z.output<typeof schema>): Promise<void> {
        const body = {
            letterMaxPrice: values.letterMaxPrice ?? null,
            letterMinDown: values.letterMinDown ?? null,
            letterMinDownPercent: values.letterMinDownPercent ?? null,
            letterDays: values.letterDays,
            revokeAbove: breaks && values.revokeAbove,
        };
        const params = { id: loan.id };
        await others.save(
            (limitsRevision) =>
                request("PATCH /loans/:id", { params, body: { ...body, limitsRevision } }),
            async () => {
                const now = await request("GET /loans/:id/letter-limits", { params });
                setCached("GET /loans/:id/letter-limits", { params }, now);
                if (!now.lapsed) return asSaved(now);
                const message =
                    "The loan changed while you had this open. Look at it, then confirm the limits.";
                throw new ApiError(409, { code: "changed", message });
            },
        );
        void catchUp();
    }

    return (
        <FormScreen
            title="Letter limits"
            form={form}
            save={save}
            action={limits.lapsed ? "Confirm limits" : "Save"}
            done="Limits saved"
        >
            <OthersChangesBanner
                title="The limits were changed elsewhere"
                changes={others.changes}
            />
            {limits.lapsed && (
                <Banner
                    tone="warn"
                    title="Instant letters are paused"
                    message={`${WHY_LAPSED} Once you confirm them, letters go out in your name.`}
                />
            )}
            {limits.lapsed && limits.widest && <LettersOut loan={loan} today={today} />}
            <Txt tone="secondary">
                Within these limits, {loan.borrowerName} and their agent get letters at once
                {loan.status === "submitted" ? ", from when the loan is in processing" : ""}.
                Anything else comes to you.
            </Txt>
            {proposal ? (
                <Banner
                    title="The most that qualifies"
                    message={`${describeOffer(proposal)}, by today's estimate.`}
                    action={
                        maxPrice === proposal.price && minDown === proposal.downPayment
                            ? undefined
                            : { label: "Use these figures", onPress: takeProposal }
                    }
                />
            ) : (
                purpose === "purchase" && (
                    <Banner tone="warn" message="By today's estimate, no price qualifies." />
                )
            )}
            <MoneyField
                form={form}
                name="letterMaxPrice"
                label={`Highest ${words.price}`}
                hint="Leave it blank to approve every letter yourself."
            />
            <MoneyField
                form={form}
                name="letterMinDown"
                label={`Least ${words.downPayment}`}
                optional
            />
            <PercentField
                optional
                form={form}
                name="letterMinDownPercent"
                label={`Least percent ${words.down}`}
                hint={`${percentHint(deal)} An offer must meet both minimums, and the agent sees them.`}
            />
            <IntegerField
                form={form}
                name="letterDays"
                label="Days that letters last"
                hint={
                    days && schema.shape.letterDays.safeParse(days).success
                        ? `Saving renews the limits through ${formatDay(shiftDay(today, days))}. No instant letter outlasts them.`
                        : undefined
                }
            />
            {breaks && (
                <CheckField
                    form={form}
                    name="revokeAbove"
                    label="Revoke the letters outside these limits"
                    hint="Otherwise they stay valid until they expire."
                />
            )}
            <AtLimits file={file} limits={{ maxPrice, minDown, minDownPercent }} />
            {limits.setAt ? (
                <Txt variant="detail" tone="secondary">
                    Last set by {limits.setByName} · {formatMoment(limits.setAt)}
                </Txt>
            ) : null}
        </FormScreen>
    );
}

export default function LimitsScreen({ loanId }: ScreenProps<"LetterLimits">): ReactElement {
    const query = together(useLetterTerms(loanId), useLoanFile(loanId), (terms, file) => ({
        ...terms,
        file,
    }));
    return (
        <QueryScreen title="Letter limits" query={query}>
            {(all) => <LimitsForm {...all} />}
        </QueryScreen>
    );
}
