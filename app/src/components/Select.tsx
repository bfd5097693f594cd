import Check from "lucide-react-native/icons/check";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { Pressable, View } from "react-native";
import { pressOnSpace } from "@/device/accessibility/pressOnSpace";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { RADIUS, SPACE } from "@/theme/tokens";
import type { ChooserProps } from "./Chips";
import { Glyph } from "./Glyph";
import { SearchField } from "./SearchField";
import { Sheet } from "./Sheet";
import { Txt } from "./Txt";

const MOST_WITHOUT_SEARCH = 12;

function Choices<Value>({ label, options, value, onChange }: ChooserProps<Value>): ReactElement {
    const styles = useStyles();
    const [search, setSearch] = useState("");
    const wanted = search.trim().toLowerCase();
    const exact = options.filter((option) => String(option.value).toLowerCase() === wanted);
    const partial = options.filter((option) => option.label.toLowerCase().includes(wanted));
    const found = [...new Set([...exact, ...partial])];
    const long = options.length > MOST_WITHOUT_SEARCH;
    return (
        <>
            {long && (
                <SearchField
                    label="Search"
                    value={search}
                    onChange={setSearch}
                    onSubmit={() => wanted && found.length > 0 && onChange(found[0].value)}
                />
            )}
            <View role="radiogroup" aria-label={label} style={[styles.list, long && styles.steady]}>
                {found.map((option) => (
                    <Pressable
                        key={String(option.value)}
                        role="radio"
                        aria-checked={option.value === value}
                        onPress={() => onChange(option.value)}
                        {...pressOnSpace(() => onChange(option.value))}
                        style={({ pressed }) => [styles.choice, pressed && layout.pressed]}
                    >
                        <View style={layout.grow}>
                            <Txt
                                style={styles.text}
                                tone={option.value === value ? "accent" : undefined}
                            >
                                {option.label}
                            </Txt>
                            {option.detail ? (
                                <Txt variant="detail" tone="secondary">
                                    {option.detail}
                                </Txt>
                            ) : null}
                        </View>
                        {option.value === value && <Glyph icon={Check} tone="accent" />}
                    </Pressable>
                ))}
                {found.length === 0 && <Txt tone="secondary">Nothing matches that.</Txt>}
            </View>
        </>
    );
}

/** One choice from a long list, made in a sheet. */
export function Select<Value>({
    invalid,
    ...chooser
}: ChooserProps<Value> & { invalid?: boolean }): ReactElement {
    const styles = useStyles();
    const [open, setOpen] = useState(false);
    const chosen = chooser.options.find((option) => option.value === chooser.value);
    return (
        <>
            <Pressable
                role="button"
                aria-label={chosen ? `${chooser.label}, ${chosen.label}` : chooser.label}
                aria-expanded={open}
                onPress={() => setOpen(true)}
                style={({ pressed }) => [
                    styles.box,
                    invalid && styles.invalid,
                    pressed && layout.pressed,
                ]}
            >
                <Txt tone={chosen ? undefined : "secondary"} style={[layout.grow, styles.text]}>
                    {chosen?.label ?? "Choose"}
                </Txt>
                <Glyph icon={ChevronDown} />
            </Pressable>
            <Sheet open={open} title={chooser.label} onClose={() => setOpen(false)}>
                <Choices
                    {...chooser}
                    onChange={(value) => {
                        setOpen(false);
                        chooser.onChange(value);
                    }}
                />
            </Sheet>
        </>
    );
}

const useStyles = themedStyles(({ colors, tones }) => ({
    box: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.sm,
        minHeight: 50,
        paddingHorizontal: 13,
        paddingVertical: SPACE.xs,
        borderRadius: RADIUS.field,
        borderWidth: 1,
        borderColor: colors.outline,
        backgroundColor: colors.surfaceVariant,
    },
    invalid: { borderWidth: 2, paddingHorizontal: 12, borderColor: tones.bad.ink },
    text: { fontSize: 16 },
    list: { marginTop: -SPACE.sm },
    steady: { minHeight: 420 },
    choice: {
        flexDirection: "row",
        alignItems: "center",
        gap: SPACE.md,
        minHeight: 48,
        paddingVertical: SPACE.sm,
        borderBottomWidth: 1,
        borderBottomColor: colors.outlineVariant,
    },
}));
