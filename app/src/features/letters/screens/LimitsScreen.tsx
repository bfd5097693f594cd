import { letterLimitFields, type LoanLetterLimits } from "@mortgage/core/api/letters";
import { minimumDown } from "@mortgage/core/loan/qualifying/deal";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { countOf } from "@mortgage/core/finance/money/format";
import { PROGRAM_NAMES, type Purpose } from "@mortgage/core/loan/kinds";
import { brokenLimit, describeDown, offerWords } from "@mortgage/core/loan/letters";
import { formatDay, shiftDay } from "@mortgage/core/time/days";
import { type ReactElement, useEffect, useMemo, useState } from "react";
import { useWatch } from "react-hook-form";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import { asNumber, CheckField, IntegerField, MoneyField, useTypedForm } from "@/components/form";
import { Txt } from "@/components/Txt";
import { catchUp } from "@/data/changes/channel";
import { setCached } from "@/data/api/cache";
import { ApiError } from "@/data/api/errors";
import { request } from "@/data/api/client";
import { type LetterTerms, useLetterTerms } from "../hooks/useLetters";
import type { ScreenProps } from "@/navigation/params";
import { formatMoment } from "@/utils/moments";
import { FormScreen } from "@/features/shell/FormScreen";
import { QueryScreen } from "@/features/shell/StackScreen";
import { useOthersChanges } from "@/features/shell/useOthersChanges";
import { LettersOut } from "../components/LettersOut";
import { WHY_LAPSED } from "../wording";

const schema = z.object(letterLimitFields).required({ letterDays: true });

type Values = Pick<z.output<typeof schema>, "letterMaxPrice" | "letterMinDown" | "letterDays">;

const amountOrNone = (dollars: number | null): string =>
    dollars === null ? "blank" : formatDollars(dollars);

function changesFor(purpose: Purpose): Record<keyof Values, (value: number | null) => string> {
    const { price, downPayment } = offerWords(purpose);
    return {
        letterMaxPrice: (most) => `The highest ${price} is now ${amountOrNone(most)}.`,
        letterMinDown: (least) => `The least ${downPayment} is now ${amountOrNone(least)}.`,
        letterDays: (days) => `Letters now last ${countOf(days!, "day")}.`,
    };
}

function asSaved({
    maxPrice,
    minDown,
    days,
    revision,
}: LoanLetterLimits): Values & { revision: number } {
    return { letterMaxPrice: maxPrice, letterMinDown: minDown, letterDays: days, revision };
}

function LimitsForm({ loan, limits, today }: LetterTerms): ReactElement {
    const { program, purpose } = loan;
    const words = offerWords(purpose);
    const firstPrice = limits.setAt ? limits.maxPrice : loan.price;
    const form = useTypedForm(schema, {
        letterMaxPrice: firstPrice,
        letterMinDown: limits.setAt
            ? limits.minDown
            : minimumDown(program, firstPrice ?? 0, { purpose }),
        letterDays: limits.days,
        revokeAbove: false,
    });
    const others = useOthersChanges(
        form,
        useMemo(() => asSaved(limits), [limits]),
        useMemo(() => changesFor(purpose), [purpose]),
    );
    const changes = Object.values(others.changes).join(" ");
    const [maxPrice = null, minDown = null, days] = useWatch({
        control: form.control,
        name: ["letterMaxPrice", "letterMinDown", "letterDays"],
    }).map(asNumber);
    const least = maxPrice && minimumDown(program, maxPrice, { purpose });

    // A proposed minimum follows the price. One that was saved or typed is the officer's own.
    const [follows, setFollows] = useState(true);
    useEffect(() => {
        if (follows && !limits.setAt && least !== null) form.setValue("letterMinDown", least);
    }, [form, follows, limits.setAt, least]);

    const breaks =
        limits.widest !== null && brokenLimit(limits.widest, { maxPrice, minDown }) !== undefined;
    async function save(values: z.output<typeof schema>): Promise<void> {
        const body = {
            letterMaxPrice: values.letterMaxPrice ?? null,
            letterMinDown: values.letterMinDown ?? null,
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
            {changes ? (
                <Banner
                    tone="warn"
                    title="The limits were changed elsewhere"
                    message={`${changes} What you typed is kept.`}
                />
            ) : null}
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
                hint="Leave it blank for no minimum."
                onChangeText={() => setFollows(false)}
            />
            {least !== null && (minDown ?? 0) < least && (
                <Banner
                    tone="warn"
                    title="Below the program's minimum"
                    message={`${PROGRAM_NAMES[program]} usually takes ${describeDown(least, purpose)} at that ${words.price}.`}
                />
            )}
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
            {limits.setAt ? (
                <Txt variant="detail" tone="secondary">
                    Last set by {limits.setByName} · {formatMoment(limits.setAt)}
                </Txt>
            ) : null}
        </FormScreen>
    );
}

export default function LimitsScreen({ loanId }: ScreenProps<"LetterLimits">): ReactElement {
    return (
        <QueryScreen title="Letter limits" query={useLetterTerms(loanId)}>
            {(terms) => <LimitsForm {...terms} />}
        </QueryScreen>
    );
}
