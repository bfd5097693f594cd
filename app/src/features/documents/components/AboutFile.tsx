import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";

interface AboutFileProps {
    title: string;
    lines: string[];
}

/** In large text, what heads a file would leave no room for its page, so it waits in a sheet. */
export function AboutFile({ title, lines }: AboutFileProps): ReactElement {
    const [open, setOpen] = useState(false);
    return (
        <>
            <Button kind="text" size="small" label="Details" onPress={() => setOpen(true)} />
            <Sheet open={open} title="This file" onClose={() => setOpen(false)}>
                <Txt variant="strong">{title}</Txt>
                <Txt tone="secondary">{lines.filter(Boolean).join("\n")}</Txt>
            </Sheet>
        </>
    );
}
