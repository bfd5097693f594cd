import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle, Path } from "react-native-svg";
import { BrandMark } from "@/components/BrandMark";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useTextScale } from "@/device/accessibility/textSize";
import { layout } from "@/styles/layout";
import { ThemeScope } from "@/theme/ThemeScope";
import { CARD_GRADIENTS, ON_GRADIENT, RADIUS, SPACE, WHITE } from "@/theme/tokens";

const FAR_ROOFS =
    "M0 96V58l26-20 26 20v-8h30V26l34-24 34 24v34l28-20 28 20V44h44v10l38-30 38 30v4l24-18 30 22v34z";
const NEAR_ROOFS =
    "M0 96V80l40-28 40 28V70h56v8l22-16 22 16V56l48-36 20 15V24h12v20l16 12v20l34-22 34 22h36v20z";
const WINDOWS = "M208 58h14v14h-14zM234 58h14v14h-14zM33 74h14v12H33zM303 74h14v12h-14z";

const ROOMY_HEIGHT = 740;

function Street(): ReactElement {
    return (
        <View aria-hidden style={styles.street}>
            <Svg
                width="100%"
                height="100%"
                viewBox="0 0 380 96"
                preserveAspectRatio="xMidYMax slice"
            >
                <Circle cx={322} cy={20} r={13} fill="#F2E2B3" />
                <Path d={FAR_ROOFS} fill={WHITE} opacity={0.12} />
                <Path d={NEAR_ROOFS} fill="#0A2C66" />
                <Path d={WINDOWS} fill="#F2E2B3" />
            </Svg>
        </View>
    );
}

interface WelcomeHeroProps {
    lenderName: string;
    nmls?: string;
}

export function WelcomeHero({ lenderName, nmls }: WelcomeHeroProps): ReactElement {
    // On a small phone, the e-mail field must still show without scrolling.
    const roomy = useWindowDimensions().height / useTextScale() >= ROOMY_HEIGHT;
    return (
        <LinearGradient
            colors={CARD_GRADIENTS.blue}
            start={{ x: 0, y: 0 }}
            end={{ x: 1, y: 1 }}
            style={styles.hero}
        >
            <ThemeScope value={ON_GRADIENT}>
                <Stack gap={roomy ? "xl" : "md"} style={styles.words}>
                    <Row style={styles.brand}>
                        <BrandMark size={32} color={WHITE} />
                        <View style={layout.grow}>
                            <Txt variant="strong">{lenderName}</Txt>
                            {nmls ? (
                                <Txt variant="caption" tone="secondary">
                                    NMLS {nmls}
                                </Txt>
                            ) : null}
                        </View>
                    </Row>
                    <Stack gap="sm">
                        <Txt variant={roomy ? "figure" : "heading"}>
                            Your home loan, from start to keys
                        </Txt>
                        {roomy && (
                            <Txt tone="secondary">
                                Apply, send documents and get pre-approval letters, wherever you
                                are.
                            </Txt>
                        )}
                    </Stack>
                </Stack>
            </ThemeScope>
            <Street />
        </LinearGradient>
    );
}

const styles = StyleSheet.create({
    hero: {
        marginBottom: SPACE.md,
        borderRadius: RADIUS.large,
        overflow: "hidden",
        backgroundColor: CARD_GRADIENTS.blue[1],
    },
    words: { padding: SPACE.xl, paddingBottom: SPACE.sm },
    brand: { minHeight: 38 },
    street: { aspectRatio: 380 / 96, marginBottom: -1 },
});
