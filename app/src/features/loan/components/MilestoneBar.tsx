import type { Milestone } from "@mortgage/core/api/milestones";
import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Line } from "react-native-svg";
import { CARD_GRADIENTS, WHITE } from "@/theme/tokens";

const HEIGHT = 24;
const MIDDLE = HEIGHT / 2;
/** Percent of the width kept free at each end, for the largest dot. */
const INSET = 4.5;
const FAINT = "rgba(255, 255, 255, 0.45)";

interface MilestoneBarProps {
    milestones: Milestone[];
    color: keyof typeof CARD_GRADIENTS;
}

/** For the hero card. It is a picture of what the words beside it say. */
export function MilestoneBar({ milestones, color }: MilestoneBarProps): ReactElement {
    const gaps = Math.max(milestones.length - 1, 1);
    const radius = gaps > 10 ? 4 : 6;
    const at = (index: number): string => `${INSET + (index / gaps) * (100 - 2 * INSET)}%`;
    return (
        <View aria-hidden testID="milestone-bar">
            <Svg width="100%" height={HEIGHT}>
                {milestones.slice(1).map(({ id, status }, index) => (
                    <Line
                        key={id}
                        x1={at(index)}
                        x2={at(index + 1)}
                        y1={MIDDLE}
                        y2={MIDDLE}
                        strokeWidth={3}
                        stroke={
                            status !== "pending" && milestones[index].status === "done"
                                ? WHITE
                                : FAINT
                        }
                    />
                ))}
                {milestones.map(({ id, status }, index) => (
                    <G key={id}>
                        <Circle
                            cx={at(index)}
                            cy={MIDDLE}
                            r={status === "current" ? radius + 3 : radius - 1}
                            fill={status === "done" ? WHITE : CARD_GRADIENTS[color][1]}
                            stroke={status === "pending" ? FAINT : WHITE}
                            strokeWidth={2}
                        />
                        {status === "current" && (
                            <Circle cx={at(index)} cy={MIDDLE} r={radius - 2} fill={WHITE} />
                        )}
                    </G>
                ))}
            </Svg>
        </View>
    );
}
