import type { StandingReply } from "@mortgage/core/api/qualifying";
import type { ReactElement } from "react";
import { TONE_ICONS } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { layout } from "@/styles/layout";
import { VERDICT_TONES, verdictSentence } from "../wording";

interface VerdictCardProps {
    standing: Pick<StandingReply, "program" | "verdict">;
    /** Under the sentence. */
    detail?: string;
    /** Makes the card a button. */
    onPress?: () => unknown;
}

export function VerdictCard({
    standing: { program, verdict },
    detail = "An estimate, not a decision.",
    onPress,
}: VerdictCardProps): ReactElement {
    const tone = VERDICT_TONES[verdict];
    return (
        <Card tone={tone} onPress={onPress} testID="verdict">
            <Row align="flex-start">
                <Glyph icon={TONE_ICONS[tone]} tone={tone} />
                <Stack gap="xs" style={layout.grow}>
                    <Txt variant="strong">{verdictSentence(program, verdict)}</Txt>
                    <Txt variant="detail" tone="secondary">
                        {detail}
                    </Txt>
                </Stack>
            </Row>
        </Card>
    );
}
