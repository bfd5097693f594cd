export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;
export const RADIUS = { field: 12, card: 14, large: 16, sheet: 20, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** How wide content grows on a tablet or a desktop. */
export const COLUMN_WIDTH = 680;

export const WHITE = "#FFFFFF";
const BLUE = "#0066FF";

/** The grounds of the blue card and its variants, the same in both themes. */
export const CARD_GRADIENTS = {
    blue: [BLUE, "#0047B8"],
    green: ["#0E7C52", "#085C3B"],
    graphite: ["#3A3F4A", "#23272F"],
} as const;

export type Tone = "accent" | "good" | "warn" | "bad" | "neutral";

export interface ToneColors {
    /** Text and icons, on any surface or tint. */
    ink: string;
    /** A pale ground. */
    tint: string;
    /** Bars and charts. Never under text. */
    bar: string;
    /** A ground under white text. */
    solid: string;
}

/** Material 3's roles for what has no tone. */
export interface SurfaceColors {
    /** The page. */
    background: string;
    /** A card. */
    surface: string;
    /** A sheet or a dialog. */
    surfaceContainerLow: string;
    /** A filled input or a quiet button. */
    surfaceVariant: string;
    onSurface: string;
    /** Secondary text. */
    onSurfaceVariant: string;
    /** The edge of a control, which needs 3:1. */
    outline: string;
    /** A card's hairline. */
    outlineVariant: string;
    /** The edge of a chip or an outlined button, which has to show on a card too. */
    pillEdge: string;
    /** The line between a card's rows. */
    separator: string;
    /** The tab bar, a toast, a chosen chip. */
    inverseSurface: string;
    inverseOnSurface: string;
    scrim: string;
}

export interface Theme {
    dark: boolean;
    colors: SurfaceColors;
    tones: Record<Tone, ToneColors>;
    /** Blue, green, ochre, rust, plum and teal. */
    chart: readonly string[];
}

function tone(ink: string, tint: string, bar: string, solid: string): ToneColors {
    return { ink, tint, bar, solid };
}

export const LIGHT: Theme = {
    dark: false,
    colors: {
        background: "#F7F4EF",
        surface: WHITE,
        surfaceContainerLow: "#FCFAF6",
        surfaceVariant: "#EDE8DD",
        onSurface: "#26231D",
        onSurfaceVariant: "#656158",
        outline: "#8A857A",
        outlineVariant: "#E7E2D8",
        pillEdge: "#E7E2D8",
        separator: "#F0ECE3",
        inverseSurface: "#26231D",
        inverseOnSurface: "#F4F1EA",
        scrim: "rgba(21, 19, 15, 0.5)",
    },
    tones: {
        accent: tone("#0059E0", "#DCE6FB", BLUE, BLUE),
        good: tone("#3E7049", "#DDF0E0", "#0E7C52", "#3E7049"),
        warn: tone("#6E5410", "#F2E2B3", "#A8702E", "#8C6A14"),
        bad: tone("#BA1A1A", "#F6DAD2", "#BA1A1A", "#BA1A1A"),
        neutral: tone("#5F5A4E", "#EDE8DD", "#8A857A", "#5F5A4E"),
    },
    chart: [BLUE, "#0E7C52", "#A8702E", "#B85C38", "#6D3FA0", "#0E6E7C"],
};

export const DARK: Theme = {
    dark: true,
    colors: {
        background: "#15130F",
        surface: "#1D1B16",
        surfaceContainerLow: "#1D1B16",
        surfaceVariant: "#2B2820",
        onSurface: "#F2EFE8",
        onSurfaceVariant: "#A6A095",
        outline: "#8A857A",
        outlineVariant: "#2B2820",
        pillEdge: "#454137",
        separator: "#26231D",
        inverseSurface: "#F2EFE8",
        inverseOnSurface: "#26231D",
        scrim: "rgba(0, 0, 0, 0.7)",
    },
    tones: {
        accent: tone("#7FA9FF", "#1A2740", "#7FA9FF", BLUE),
        good: tone("#7FB389", "#1F3324", "#7FB389", "#3E7049"),
        warn: tone("#E0BE6A", "#40330F", "#D9A05B", "#8C6A14"),
        bad: tone("#FFB4AB", "#3A2620", "#E5948A", "#BA1A1A"),
        neutral: tone("#A6A095", "#2B2820", "#8A857A", "#5F5A4E"),
    },
    chart: ["#7FA9FF", "#7FB389", "#D9A05B", "#E08A60", "#B79CE0", "#6FC4D4"],
};

/** For what stands on `inverseSurface`. */
export function inverseOf({ dark }: Theme): Theme {
    return dark ? LIGHT : DARK;
}

const WHITE_ON_SHADE = tone(WHITE, "rgba(0, 10, 40, 0.25)", WHITE, BLUE);
const FAINT_WHITE = "rgba(255, 255, 255, 0.24)";

/** For what stands on a card's gradient. */
export const ON_GRADIENT: Theme = {
    ...DARK,
    colors: {
        ...DARK.colors,
        onSurface: WHITE,
        onSurfaceVariant: "#F7F9FF",
        surfaceVariant: FAINT_WHITE,
        outline: FAINT_WHITE,
        outlineVariant: FAINT_WHITE,
        pillEdge: FAINT_WHITE,
        separator: FAINT_WHITE,
    },
    tones: { ...DARK.tones, accent: WHITE_ON_SHADE, neutral: WHITE_ON_SHADE },
};
