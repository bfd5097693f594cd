import type { Letter } from "@mortgage/core/api/letters";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { describeDown } from "@mortgage/core/loan/letters";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Money } from "@/components/Money";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { FONT } from "@/theme/typography";

/** A letter's price as a sheet's large light amount, over the rest of the offer. */
export function OfferFigure({ letter }: { letter: Letter }): ReactElement {
    const { price, downPayment, purpose, address } = letter;
    return (
        <Stack gap="xs">
            <Money variant="display" style={styles.light}>
                {formatDollars(price)}
            </Money>
            <Txt tone="secondary">
                {describeDown(downPayment, purpose)}
                {address ? ` · ${address}` : ""}
            </Txt>
        </Stack>
    );
}

const styles = StyleSheet.create({ light: { fontFamily: FONT.light } });
