import type { Finding } from "@mortgage/core/loan/qualifying/findings";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import type { ReactElement } from "react";
import { TONE_ICONS } from "@/components/Banner";
import { Card } from "@/components/Card";
import { Glyph } from "@/components/Glyph";
import { MenuGroup } from "@/components/MenuGroup";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { layout } from "@/styles/layout";
import { VERDICT_TONES } from "../wording";

export interface FindingsProps {
    findings: readonly Finding[];
    /** Makes each a button. */
    onFinding?: (finding: Finding) => unknown;
}

export function Findings({ findings, onFinding }: FindingsProps): ReactElement | null {
    if (findings.length === 0) return null;
    return (
        <MenuGroup>
            {findings.map((finding, index) => {
                const tone =
                    finding.verdict === "fits" ? "neutral" : VERDICT_TONES[finding.verdict];
                return (
                    <Card key={index} onPress={onFinding && (() => onFinding(finding))}>
                        <Row>
                            <Glyph icon={TONE_ICONS[tone]} tone={tone} size={18} />
                            <Txt variant="detail" style={layout.grow}>
                                {finding.message}
                            </Txt>
                            {onFinding && <Glyph icon={ChevronRight} size={16} />}
                        </Row>
                    </Card>
                );
            })}
        </MenuGroup>
    );
}
