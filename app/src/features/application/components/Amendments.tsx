import type { Amendment } from "@mortgage/core/api/application";
import { STEP_NAMES } from "@mortgage/core/loan/application/steps";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { formatDayAndTime } from "@/utils/moments";
import { ChangeList } from "./ChangeList";

interface AmendmentsProps {
    title: string;
    amendments: Amendment[];
}

/** Newest first. */
export function Amendments({ title, amendments }: AmendmentsProps): ReactElement | null {
    if (amendments.length === 0) return null;
    return (
        <Section title={title}>
            <MenuGroup>
                {[...amendments]
                    .reverse()
                    .map(({ id, step, officerName, createdAt, note, changes }) => (
                        <Card key={id}>
                            <Stack gap="xs">
                                <Txt variant="eyebrow" tone="secondary" level={3}>
                                    {STEP_NAMES[step]}
                                </Txt>
                                <Txt variant="detail" tone="secondary">
                                    {officerName}, {formatDayAndTime(createdAt)}
                                </Txt>
                                {note ? <Txt>{note}</Txt> : null}
                            </Stack>
                            <ChangeList changes={changes} />
                        </Card>
                    ))}
            </MenuGroup>
        </Section>
    );
}
