import { formatDollars } from "@mortgage/core/finance/money/cents";
import { shareOf } from "@mortgage/core/finance/money/rounding";
import { formatPercent, readAmount, readPercent } from "@mortgage/core/text/amounts";
import { memo, type ReactElement, useCallback, useEffect, useRef, useState } from "react";
import { type FieldPath, type FieldValues, useWatch } from "react-hook-form";
import { Pressable, View } from "react-native";
import { themedStyles } from "@/styles/themedStyles";
import { TOUCH_TARGET } from "@/theme/tokens";
import { Txt } from "../Txt";
import { DOLLARS } from "./notations";
import { type InputFieldProps, type Notation, TypedField } from "./TypedField";
import { asNumber } from "./useTypedForm";

interface DownPaymentFieldProps<Values extends FieldValues> extends InputFieldProps<Values> {
    /** The name of the form's price field. */
    priceName: NoInfer<FieldPath<Values>>;
    /** What the price is called, such as "home value". */
    priceWord?: string;
    /** A field to keep a typed percentage in, so that the form can reopen with it. */
    percentName?: NoInfer<FieldPath<Values>>;
}

const UNITS = [
    { sign: "$", label: "Use dollars" },
    { sign: "%", label: "Use percent" },
] as const;

function notationFor(inPercent: boolean, price: number | undefined, priceWord: string): Notation {
    return {
        read(text) {
            if (!inPercent && !text.includes("%")) return readAmount(text);
            const reading = readPercent(text);
            if ("problem" in reading) return reading;
            return price
                ? { value: shareOf(price, reading.value) }
                : { problem: `Enter the ${priceWord} first` };
        },
        show(value) {
            if (!inPercent || typeof value === "string") return DOLLARS.show(value);
            return price ? formatPercent((value / price) * 100).replace("%", "") : "";
        },
    };
}

interface UnitsProps {
    inPercent: boolean;
    onSwitch: (toPercent: boolean) => void;
}

const Units = memo(function Units({ inPercent, onSwitch }: UnitsProps): ReactElement {
    const styles = useStyles();
    return (
        <View role="radiogroup" aria-label="Unit" style={styles.units}>
            {UNITS.map(({ sign, label }) => {
                const chosen = inPercent === (sign === "%");
                return (
                    <Pressable
                        key={sign}
                        role="radio"
                        aria-label={label}
                        aria-checked={chosen}
                        onPress={() => onSwitch(sign === "%")}
                        style={styles.target}
                    >
                        <View style={[styles.unit, chosen && styles.chosen]}>
                            <Txt
                                center
                                variant="strong"
                                tone="secondary"
                                maxFontSizeMultiplier={2}
                                style={chosen && styles.chosenSign}
                            >
                                {sign}
                            </Txt>
                        </View>
                    </Pressable>
                );
            })}
        </View>
    );
});

/** Typed in dollars or percent. Its value is always dollars, and a percentage follows the price. */
export function DownPaymentField<Values extends FieldValues>({
    priceName,
    priceWord = "price",
    percentName,
    hint,
    ...props
}: DownPaymentFieldProps<Values>): ReactElement {
    const { form, name } = props;
    const watched = useWatch({ control: form.control, name: [priceName, name] });
    const [price, down] = (watched as unknown[]).map(asNumber);
    const kept = percentName && asNumber(form.getValues(percentName));
    const [inPercent, setInPercent] = useState(kept !== undefined);
    const heldPercent = useRef(kept);
    const hold = useCallback(
        (percent?: number) => {
            if (percentName && percent !== heldPercent.current)
                form.setValue(percentName, percent as never);
            heldPercent.current = percent;
        },
        [form, percentName],
    );

    useEffect(() => {
        if (!price || heldPercent.current === undefined) return;
        form.setValue(name, shareOf(price, heldPercent.current) as never, { shouldDirty: true });
        form.recheck(name, "change");
    }, [form, name, price]);

    const switchTo = useCallback(
        (percent: boolean) => {
            const [whole, part] = (form.getValues([priceName, name]) as unknown[]).map(asNumber);
            hold(percent && whole && part !== undefined ? (part / whole) * 100 : undefined);
            setInPercent(percent);
        },
        [form, name, priceName, hold],
    );

    const other =
        !price || down === undefined
            ? undefined
            : inPercent
              ? `That is ${formatDollars(down)}`
              : `${formatPercent((down / price) * 100, 2)} of the ${priceWord}`;

    return (
        <TypedField
            // What was being typed in one unit must not be shown as the other.
            key={String(inPercent)}
            inputMode="decimal"
            autoComplete="off"
            prefix={inPercent ? undefined : "$"}
            hint={[other, hint].filter(Boolean).join(". ") || undefined}
            notation={notationFor(inPercent, price, priceWord)}
            onChangeText={(text) => {
                const reading = readPercent(text);
                hold(inPercent && "value" in reading ? reading.value : undefined);
            }}
            accessoryWidth={2 * TOUCH_TARGET}
            accessory={<Units inPercent={inPercent} onSwitch={switchTo} />}
            {...props}
        />
    );
}

const useStyles = themedStyles(({ colors }) => ({
    units: { flexDirection: "row" },
    target: { width: TOUCH_TARGET, height: TOUCH_TARGET, padding: 3 },
    unit: { flex: 1, justifyContent: "center", borderRadius: 8 },
    chosen: { backgroundColor: colors.inverseSurface },
    chosenSign: { color: colors.inverseOnSurface },
}));
