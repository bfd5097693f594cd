import { countOf, formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { type CompareInputs } from "@mortgage/core/finance/calculators/inputs";
import { compareInputs } from "@mortgage/core/finance/compare/compareInputs";
import { formatCents } from "@mortgage/core/finance/money/cents";
import { project } from "@mortgage/core/finance/programs/quote";
import {
    type LoanYear,
    type Period,
    scheduleByYear,
} from "@mortgage/core/finance/schedules/yearly";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { formatPercent } from "@mortgage/core/text/amounts";
import { type ReactElement, useMemo } from "react";
import { FlatList, StyleSheet, View } from "react-native";
import { Fold } from "@/components/Fold";
import { GroupCell } from "@/components/GroupCell";
import { Story } from "@/components/Story";
import { Columns } from "@/components/Columns";
import { Divider, Row, Stack } from "@/components/Stack";
import { ErrorState } from "@/components/States";
import { Txt } from "@/components/Txt";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { layout } from "@/styles/layout";
import { SPACE } from "@/theme/tokens";
import { Disclaimer } from "../components/CalculatorFrame";

function readLoan(text: string): CompareInputs | undefined {
    try {
        return compareInputs.parse(JSON.parse(text));
    } catch {
        return undefined;
    }
}

function PeriodFigures({ period }: { period: Period }): ReactElement {
    const figures = [
        ["Principal", period.principal],
        ["Interest", period.interest],
        ["Insurance", period.mortgageInsurance],
    ] as const;
    return (
        <Columns least={72}>
            {figures.map(([label, dollars]) => (
                <View key={label}>
                    <Txt variant="caption" tone="secondary">
                        {label}
                    </Txt>
                    <Txt variant="detail" tabular>
                        {formatToTheCent(dollars)}
                    </Txt>
                </View>
            ))}
        </Columns>
    );
}

function YearRow({ year }: { year: LoanYear }): ReactElement {
    return (
        <Fold
            title={`Year ${year.number}`}
            detail={`${formatWholeDollars(year.balance)} left · ${formatWholeDollars(year.interest)} in interest`}
        >
            <PeriodFigures period={year} />
            {year.months.map((month) => (
                <Stack key={month.number} gap="xs" accessible>
                    <Divider />
                    <Row spread wrap gap="xs">
                        <Txt variant="label">{`Month ${month.number}`}</Txt>
                        <Txt
                            variant="detail"
                            tabular
                        >{`${formatToTheCent(month.balance)} left`}</Txt>
                    </Row>
                    <PeriodFigures period={month} />
                </Stack>
            ))}
        </Fold>
    );
}

function Schedule({ inputs }: { inputs: CompareInputs }): ReactElement {
    const [option] = inputs.options;
    const loan = useMemo(() => project(inputs, option), [inputs, option]);
    const years = useMemo(() => scheduleByYear(loan), [loan]);
    const { principal } = loan.note;
    const armNote =
        option.program === "arm5_6"
            ? " After year 5 it assumes that the index stays where it is today."
            : "";
    return (
        <StackScreen
            title="Payment schedule"
            subtitle={`${PROGRAM_NAMES[option.program]}, ${formatCents(principal)} at ${formatPercent(option.rate)}`}
            scroll={false}
        >
            <FlatList
                data={years}
                keyExtractor={({ number }) => String(number)}
                renderItem={({ item, index }) => (
                    <GroupCell first={index === 0} last={index === years.length - 1}>
                        <YearRow year={item} />
                    </GroupCell>
                )}
                ListHeaderComponent={
                    <Story
                        label="Interest comes to"
                        figure={formatWholeDollars(
                            years.reduce((sum, { interest }) => sum + interest, 0),
                        )}
                        unit={`over ${countOf(years.length, "year")}`}
                        detail={`Tap a year for its months. Insurance here is mortgage insurance only.${armNote}`}
                    />
                }
                ListHeaderComponentStyle={styles.header}
                ListFooterComponent={<Disclaimer />}
                ListFooterComponentStyle={styles.footer}
                contentContainerStyle={layout.page}
            />
        </StackScreen>
    );
}

export default function ScheduleScreen({ loan }: ScreenProps<"Schedule">): ReactElement {
    const inputs = useMemo(() => readLoan(loan), [loan]);
    if (inputs) return <Schedule inputs={inputs} />;
    return (
        <StackScreen title="Payment schedule">
            <ErrorState message="This link is incomplete. Open the schedule from a comparison." />
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    header: { marginBottom: SPACE.md },
    footer: { marginTop: SPACE.lg },
});
