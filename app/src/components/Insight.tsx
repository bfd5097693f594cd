import type { ReactElement } from "react";
import { layout } from "@/styles/layout";
import type { Tone } from "@/theme/tokens";
import { Glyph, type Icon } from "./Glyph";
import { Row } from "./Stack";
import { Txt } from "./Txt";

interface InsightProps {
    icon: Icon;
    tone?: Tone;
    children: string;
}

/** One plain sentence under the blue card. At most one to a screen. */
export function Insight({ icon, tone = "accent", children }: InsightProps): ReactElement {
    return (
        <Row gap="sm">
            <Glyph icon={icon} tone={tone} size={16} />
            <Txt variant="detail" tone="secondary" style={layout.grow}>
                {children}
            </Txt>
        </Row>
    );
}
