import { Platform, type TextStyle } from "react-native";

export const FACE_WEIGHTS = { Light: 300, Regular: 400, SemiBold: 600, Bold: 700 } as const;

/** Android knows a built-in font by its file's name, iOS by the font's own. */
function fontFamilyFor(face: keyof typeof FACE_WEIGHTS): string {
    if (Platform.OS === "android") return `Manrope_${FACE_WEIGHTS[face]}${face}`;
    return Platform.OS === "web" ? `Manrope-${face}, system-ui, sans-serif` : `Manrope-${face}`;
}

/** One family for each weight. With `fontWeight`, Android fakes a bold and iOS picks another face. */
export const FONT = {
    light: fontFamilyFor("Light"),
    regular: fontFamilyFor("Regular"),
    semibold: fontFamilyFor("SemiBold"),
    bold: fontFamilyFor("Bold"),
} as const;

/** No text grows past this many points: a larger price would break in two. */
const LARGEST_TEXT = 44;

export function mostGrowthOf(fontSize: number): number {
    return LARGEST_TEXT / fontSize;
}

type TypeStyle = Required<
    Pick<TextStyle, "fontSize" | "lineHeight" | "fontFamily" | "letterSpacing">
>;

function type(
    fontSize: number,
    lineHeight: number,
    fontFamily: string,
    letterSpacing = 0,
): TypeStyle {
    return { fontSize, lineHeight, fontFamily, letterSpacing };
}

export const TYPE_SCALE = {
    /** A story's figure. */
    display: type(40, 50, FONT.bold, -1),
    /** The blue card's figure. */
    figure: type(28, 36, FONT.semibold, -0.5),
    title: type(22, 28, FONT.semibold, -0.2),
    heading: type(18, 24, FONT.semibold),
    section: type(16, 22, FONT.semibold),
    strong: type(15, 21, FONT.semibold),
    body: type(15, 22, FONT.regular),
    label: type(14, 20, FONT.semibold),
    detail: type(13, 18, FONT.regular),
    caption: type(12, 16, FONT.regular),
    eyebrow: { ...type(11, 16, FONT.semibold, 0.8), textTransform: "uppercase" },
} satisfies Record<string, TextStyle>;
