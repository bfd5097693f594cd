import { type PublishedRateSheet, rateSheetBody } from "@mortgage/core/api/scenarios";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { floorOf, type LimitKind, LOAN_LIMITS } from "@mortgage/core/finance/programs/loanLimits";
import { PROGRAM_SHORT_NAMES } from "@mortgage/core/finance/programs/programs";
import { rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { SHEET_FIGURES, unusualFigures } from "@mortgage/core/finance/programs/sheetFigures";
import { PROGRAMS } from "@mortgage/core/loan/kinds";
import type { ReactElement } from "react";
import type { z } from "zod";
import { Banner } from "@/components/Banner";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { MoneyField, PercentField, useTypedForm } from "@/components/form";
import { Section } from "@/components/Section";
import { setCached } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { cancelledError } from "@/data/api/errors";
import { onceFresh } from "@/data/api/loadable";
import { useApiQuery } from "@/data/api/queries";
import { LimitFiles } from "@/features/places/components/LimitFiles";
import { FormScreen } from "@/features/shell/FormScreen";
import { OthersChangesBanner } from "@/features/shell/OthersChangesBanner";
import { QueryScreen } from "@/features/shell/StackScreen";
import { useOthersChanges } from "@/features/shell/useOthersChanges";
import { PriceShareFields } from "../components/fields";

const TITLE = "Rate sheet";

function limitHint(kind: LimitKind): string {
    return `${formatDollars(floorOf(kind, 1))} to ${formatDollars(LOAN_LIMITS.ceiling[0])}, by county`;
}

const CHANGES = Object.fromEntries(
    SHEET_FIGURES.map(({ name, label, format }) => [
        name,
        (now: number | null) => `${label} is now ${now === null ? "blank" : format(now)}.`,
    ]),
);

function confirmUnusual(doubts: string[]): Promise<boolean> {
    return confirm({
        title: doubts.length > 1 ? "Are these figures right?" : "Is this figure right?",
        message: doubts.join("\n"),
        action: "Publish anyway",
        cancel: "Keep editing",
    });
}

function RateSheetForm({ sheet }: { sheet: PublishedRateSheet }): ReactElement {
    const form = useTypedForm(rateSheetBody, sheet);
    const others = useOthersChanges(form, sheet, CHANGES);

    async function publish(figures: z.output<typeof rateSheetBody>): Promise<void> {
        const doubts = unusualFigures(figures, sheet);
        if (doubts.length > 0 && !(await confirmUnusual(doubts))) throw cancelledError();
        const published = await others.save(
            (baseRevision) => request("PUT /rate-sheet", { body: { ...figures, baseRevision } }),
            () => request("GET /rate-sheet"),
        );
        setCached("GET /rate-sheet", {}, published);
    }

    return (
        <FormScreen title={TITLE} form={form} done="Rates published" save={publish}>
            <OthersChangesBanner
                title="The sheet was changed while you had it open"
                changes={others.changes}
            />
            {!sheet.updatedAt && (
                <Banner
                    tone="warn"
                    message="Calculators and estimates use these examples until you publish your own rates."
                />
            )}
            <Section
                title="Rates"
                detail={`${rateSource(sheet)}. One sheet serves all of this lender's borrowers and agents.`}
            >
                <Columns least={100}>
                    {PROGRAMS.map((program) => (
                        <PercentField
                            key={program}
                            form={form}
                            name={`rates.${program}`}
                            label={PROGRAM_SHORT_NAMES[program]}
                        />
                    ))}
                    <PercentField
                        form={form}
                        name="armIndex"
                        label="ARM index"
                        hint="30-day SOFR"
                    />
                    <PercentField form={form} name="armMargin" label="ARM margin" />
                </Columns>
            </Section>
            <Section title="Typical local costs" detail="Estimates start from these.">
                <PriceShareFields form={form} />
                <MoneyField form={form} name="insurancePerYear" label="Home insurance a year" />
            </Section>
            <Section title="County loan limits">
                <Columns least={160}>
                    <MoneyField
                        optional
                        form={form}
                        name="conformingLimit"
                        label="Conforming"
                        hint={limitHint("conforming")}
                    />
                    <MoneyField
                        optional
                        form={form}
                        name="fhaLimit"
                        label="FHA limit"
                        hint={limitHint("fha")}
                    />
                </Columns>
            </Section>
            <LimitFiles />
        </FormScreen>
    );
}

export default function RateSheetScreen(): ReactElement {
    const query = useApiQuery("GET /rate-sheet", { staleTime: 0 });
    return (
        <QueryScreen title={TITLE} query={onceFresh(query)}>
            {(sheet) => <RateSheetForm sheet={sheet} />}
        </QueryScreen>
    );
}
