import { type Point, type Quad, WHOLE_PHOTO, withCornerAt } from "@mortgage/core/scan/geometry";
import ArrowDown from "lucide-react-native/icons/arrow-down";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ArrowRight from "lucide-react-native/icons/arrow-right";
import ArrowUp from "lucide-react-native/icons/arrow-up";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import type { Icon } from "@/components/Glyph";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";

const STEP = 0.01;
const CORNERS = ["Top left", "Top right", "Bottom right", "Bottom left"].map((label, value) => ({
    label,
    value,
}));
const ARROWS: [string, Icon, Point][] = [
    ["left", ArrowLeft, [-STEP, 0]],
    ["up", ArrowUp, [0, -STEP]],
    ["down", ArrowDown, [0, STEP]],
    ["right", ArrowRight, [STEP, 0]],
];

interface CornerArrowsProps {
    corners: Quad;
    chosen: number;
    onChoose: (index: number) => void;
    onChange: (corners: Quad) => void;
}

export function CornerArrows({
    corners,
    chosen,
    onChoose,
    onChange,
}: CornerArrowsProps): ReactElement {
    const [x, y] = corners[chosen];
    return (
        <Stack gap="sm">
            <Chips
                scroll
                label="Corner to move"
                options={CORNERS}
                value={chosen}
                onChange={onChoose}
            />
            <Row wrap spread gap="xs">
                <Row gap="sm">
                    {ARROWS.map(([direction, icon, [across, down]]) => (
                        <IconButton
                            key={direction}
                            kind="quiet"
                            icon={icon}
                            label={`Move corner ${direction}`}
                            onPress={() =>
                                onChange(withCornerAt(corners, chosen, [x + across, y + down]))
                            }
                        />
                    ))}
                </Row>
                <Button
                    kind="text"
                    size="small"
                    label="Whole photo"
                    onPress={() => onChange(WHOLE_PHOTO)}
                />
            </Row>
            <Txt variant="caption" tone="secondary" aria-live="polite">
                {CORNERS[chosen].label} is {Math.round(x * 100)}% across and {Math.round(y * 100)}%
                down the photo.
            </Txt>
        </Stack>
    );
}
