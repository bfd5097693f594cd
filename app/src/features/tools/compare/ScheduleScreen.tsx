import { formatToTheCent, formatWholeDollars } from "@mortgage/core/finance/money/format";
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
import ChevronDown from "lucide-react-native/icons/chevron-down";
import ChevronUp from "lucide-react-native/icons/chevron-up";
import { type ReactElement, useMemo, useState } from "react";
import { FlatList, Pressable, StyleSheet, View } from "react-native";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { Glyph } from "@/components/Glyph";
import { ProgressBar } from "@/components/ProgressBar";
import { Divider, Row, Stack } from "@/components/Stack";
import { ErrorState } from "@/components/States";
import { Txt } from "@/components/Txt";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { layout } from "@/styles/layout";
import { SPACE, TOUCH_TARGET } from "@/theme/tokens";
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

function YearCard({ year, principal }: { year: LoanYear; principal: number }): ReactElement {
    const [open, setOpen] = useState(false);
    return (
        <Card style={styles.year}>
            <Pressable
                role="button"
                aria-expanded={open}
                onPress={() => setOpen(!open)}
                style={({ pressed }) => [styles.head, pressed && layout.pressed]}
            >
                <Row spread wrap gap="xs" style={layout.grow}>
                    <Txt variant="strong">{`Year ${year.number}`}</Txt>
                    <Txt variant="label" tabular>{`${formatWholeDollars(year.balance)} left`}</Txt>
                </Row>
                <Glyph icon={open ? ChevronUp : ChevronDown} />
            </Pressable>
            <ProgressBar
                label={`Paid off by year ${year.number}`}
                fraction={1 - year.balance / principal}
                tone="good"
            />
            <PeriodFigures period={year} />
            {open &&
                year.months.map((month) => (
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
        </Card>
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
                renderItem={({ item }) => <YearCard year={item} principal={principal / 100} />}
                ListHeaderComponent={
                    <Txt variant="detail" tone="secondary">
                        {`Tap a year for its months. Insurance here is mortgage insurance only.${armNote}`}
                    </Txt>
                }
                ListFooterComponent={<Disclaimer />}
                contentContainerStyle={[layout.page, styles.list]}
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
    list: { gap: SPACE.md },
    year: { gap: SPACE.sm, paddingTop: SPACE.xs },
    head: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.sm,
        minHeight: TOUCH_TARGET,
        marginBottom: -SPACE.xs,
    },
});
