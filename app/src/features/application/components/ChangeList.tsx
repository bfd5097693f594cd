import type { Change } from "@mortgage/core/loan/application/amending/changes";
import type { ReactElement } from "react";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";

interface ChangeListProps {
    changes: Change[];
    names?: [before: string, after: string];
}

export function ChangeList({ changes, names = ["Was", "Now"] }: ChangeListProps): ReactElement[] {
    return changes.map(({ label, before, after, card }, index) => (
        <Stack key={index} gap="xs">
            <Txt variant="label">{label}</Txt>
            {card ? (
                <Txt variant="detail" tone="secondary">
                    {before ?? after}
                </Txt>
            ) : (
                <>
                    <ValueRow label={names[0]} value={before ?? "Blank"} />
                    <ValueRow label={names[1]} value={after ?? "Blank"} />
                </>
            )}
        </Stack>
    ));
}
