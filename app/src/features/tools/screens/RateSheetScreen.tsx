import { rateSheetBody } from "@mortgage/core/api/scenarios";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { FIGURES, PROGRAM_SHORT_NAMES } from "@mortgage/core/finance/programs/programs";
import { type RateSheet, rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { PROGRAMS } from "@mortgage/core/loan/kinds";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Columns } from "@/components/Columns";
import { MoneyField, PercentField, useTypedForm } from "@/components/form";
import { Section } from "@/components/Section";
import { setCached } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { useApiQuery } from "@/data/api/queries";
import { FormScreen } from "@/features/shell/FormScreen";
import { QueryScreen } from "@/features/shell/StackScreen";
import { PriceShareFields } from "../components/fields";

const TITLE = "Rate sheet";

function limitHint(limit: { everywhere: number; costlyCounties: number }): string {
    return `${formatDollars(limit.everywhere)} to ${formatDollars(limit.costlyCounties)}, by county`;
}

function RateSheetForm({ sheet }: { sheet: RateSheet }): ReactElement {
    const form = useTypedForm(rateSheetBody, sheet);
    return (
        <FormScreen
            title={TITLE}
            form={form}
            done="Rates published"
            save={async (body) =>
                setCached("GET /rate-sheet", {}, await request("PUT /rate-sheet", { body }))
            }
        >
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
                <Columns>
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
                <MoneyField
                    optional
                    form={form}
                    name="conformingLimit"
                    label="Conforming"
                    hint={limitHint(FIGURES.conventional.limit)}
                />
                <MoneyField
                    optional
                    form={form}
                    name="fhaLimit"
                    label="FHA limit"
                    hint={limitHint(FIGURES.fha.limit)}
                />
            </Section>
        </FormScreen>
    );
}

export default function RateSheetScreen(): ReactElement {
    const query = useApiQuery("GET /rate-sheet", { staleTime: 0 });
    // The form takes its values once, so it must not start from a copy that is about to be replaced.
    const data = query.isFetching && !query.isFetchedAfterMount ? undefined : query.data;
    return (
        <QueryScreen title={TITLE} query={{ data, error: query.error, refetch: query.refetch }}>
            {(sheet) => <RateSheetForm sheet={sheet} />}
        </QueryScreen>
    );
}
