import { type Sums, worksheetParts } from "@mortgage/core/loan/qualifying/worksheetParts";
import type { ReactElement } from "react";
import { Fold } from "@/components/Fold";
import { MenuGroup } from "@/components/MenuGroup";
import { Divider, Stack } from "@/components/Stack";
import { ValueRow } from "@/components/ValueRow";

/** Each income, debt and sum with what it counts for and why, folded under its total. */
export function Worksheet({ standing }: { standing: Sums }): ReactElement {
    return (
        <MenuGroup>
            {worksheetParts(standing).map(({ title, rows, total }) => (
                <Fold
                    key={title}
                    title={title}
                    detail={total.note ? `${total.value}, verified` : total.value}
                >
                    <Stack gap="sm">
                        {rows.map((row, index) => (
                            <ValueRow key={index} {...row} />
                        ))}
                        <Divider />
                        <ValueRow strong {...total} />
                    </Stack>
                </Fold>
            ))}
        </MenuGroup>
    );
}
