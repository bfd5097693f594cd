import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactElement, useRef } from "react";
import { Pressable, ScrollView, View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { Txt } from "@/components/Txt";
import type { ScannedPage } from "../storage/scannedPages";
import { pressOnSpace } from "@/device/accessibility/pressOnSpace";
import { layout } from "@/styles/layout";
import { themedStyles } from "@/styles/themedStyles";
import { CARD_GRADIENTS, RADIUS, SPACE, WHITE } from "@/theme/tokens";
import { FONT } from "@/theme/typography";
import { PagePicture, shapeOf } from "./PagePicture";
import { fitShape } from "./Stage";

const THUMBNAIL = { width: 45, height: 60 };

interface PageStripProps {
    pages: ScannedPage[];
    chosenId: string;
    onChoose: (id: string) => void;
}

export function PageStrip({ pages, chosenId, onChoose }: PageStripProps): ReactElement {
    const styles = useStyles();
    const scroller = useRef<ScrollView>(null);
    return (
        <ScrollView
            ref={scroller}
            horizontal
            showsHorizontalScrollIndicator={false}
            style={styles.scroller}
            onContentSizeChange={() =>
                pages.at(-1)?.id === chosenId && scroller.current?.scrollToEnd({ animated: false })
            }
        >
            <View role="radiogroup" aria-label="Pages" style={styles.line}>
                {pages.map((page, index) => (
                    <Pressable
                        key={page.id}
                        role="radio"
                        aria-checked={page.id === chosenId}
                        aria-label={`Page ${index + 1}${page.warning ? `, ${page.warning}` : ""}`}
                        onPress={() => onChoose(page.id)}
                        {...pressOnSpace(() => onChoose(page.id))}
                        style={({ pressed }) => [
                            styles.ring,
                            page.id === chosenId && styles.chosen,
                            pressed && layout.pressed,
                        ]}
                    >
                        <View style={styles.thumbnail}>
                            <PagePicture page={page} size={fitShape(shapeOf(page), THUMBNAIL)} />
                        </View>
                        <View style={[styles.number, page.warning && styles.warned]}>
                            {page.warning && <Glyph icon={TriangleAlert} size={11} color={WHITE} />}
                            <Txt
                                variant="caption"
                                allowFontScaling={false}
                                style={styles.numberText}
                            >
                                {index + 1}
                            </Txt>
                        </View>
                    </Pressable>
                ))}
            </View>
        </ScrollView>
    );
}

const useStyles = themedStyles(({ tones }) => ({
    scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.gutter },
    line: { flexDirection: "row", gap: SPACE.xs, paddingHorizontal: SPACE.gutter },
    ring: { padding: 2, borderRadius: RADIUS.field, borderWidth: 2, borderColor: "transparent" },
    chosen: { borderColor: tones.accent.ink },
    thumbnail: {
        ...THUMBNAIL,
        alignItems: "center",
        justifyContent: "center",
        overflow: "hidden",
        borderRadius: 8,
        backgroundColor: CARD_GRADIENTS.graphite[1],
    },
    number: {
        position: "absolute",
        right: 4,
        bottom: 4,
        flexDirection: "row",
        alignItems: "center",
        gap: 2,
        paddingHorizontal: 5,
        borderRadius: RADIUS.pill,
        backgroundColor: tones.accent.solid,
    },
    warned: { backgroundColor: tones.warn.solid },
    numberText: { color: WHITE, fontFamily: FONT.bold },
}));
