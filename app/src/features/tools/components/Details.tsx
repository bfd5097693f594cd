import { type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet } from "react-native";
import { Stack } from "@/components/Stack";
import { useTrailing } from "../hooks/useTrailing";

interface DetailsProps<Checked> {
    /** The checked values, or `undefined` while a field is at fault. */
    of: Checked | undefined;
    children: (checked: Checked) => ReactNode;
}

/** The folded part of a result. A fault only hides it, so that what was unfolded stays so through an edit. */
export function Details<Checked>({ of, children }: DetailsProps<Checked>): ReactElement | null {
    const checked = useTrailing(of);
    const [last, setLast] = useState(checked);
    if (checked && checked !== last) setLast(checked);
    if (!last) return null;
    return (
        <Stack gap="lg" style={!checked && styles.hidden}>
            {children(last)}
        </Stack>
    );
}

const styles = StyleSheet.create({ hidden: { display: "none" } });
