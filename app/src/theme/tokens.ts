export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, gutter: 20 } as const;
export const RADIUS = { field: 12, card: 16, tile: 20, hero: 24, sheet: 32, pill: 999 } as const;

export const TOUCH_TARGET = 44;
/** How wide content grows on a tablet or a desktop. */
export const COLUMN_WIDTH = 680;

export const WHITE = "#FFFFFF";
export const HERO_GRADIENT = ["#3A5CFF", "#2F3FD4", "#1E2A8A"] as const;
export const NAVY_GRADIENT = ["#1B1E2F", "#2A2F4F", "#1A1D2B"] as const;

export type Tone = "accent" | "good" | "warn" | "bad" | "neutral";

export interface ToneColors {
    /** Text and icons on the page or a card. */
    ink: string;
    /** A pale ground, and the text that passes 4.5:1 on it. */
    tint: string;
    onTint: string;
    /** Bars and charts. Never under text. */
    bar: string;
    /** A ground under white text. */
    solid: string;
}

export interface Theme {
    dark: boolean;
    colors: {
        page: string;
        card: string;
        quiet: string;
        text: string;
        secondary: string;
        border: string;
        /** The edge of a control, which needs 3:1. */
        outline: string;
        backdrop: string;
        scrim: string;
    };
    tones: Record<Tone, ToneColors>;
}

function tone(ink: string, tint: string, onTint: string, bar: string, solid: string): ToneColors {
    return { ink, tint, onTint, bar, solid };
}

export const LIGHT: Theme = {
    dark: false,
    colors: {
        page: "#F9FAFB",
        card: WHITE,
        quiet: "#F3F4F6",
        text: "#111827",
        secondary: "#69707E",
        border: "#E5E7EB",
        outline: "#8B92A0",
        backdrop: "#E6ECFD",
        scrim: "rgba(15, 23, 42, 0.5)",
    },
    tones: {
        accent: tone("#595CF0", "#DAE2FF", "#4548D4", "#595CF0", "#595CF0"),
        good: tone("#0B7F59", "#DDF7EB", "#09704E", "#10B981", "#0B7F59"),
        warn: tone("#9C6406", "#FFF7ED", "#8A5805", "#F59E0B", "#9C6406"),
        bad: tone("#DF1313", "#FEE9E9", "#BF1010", "#EF4444", "#DF1313"),
        neutral: tone("#69707E", "#F3F4F6", "#565D6B", "#8B92A0", "#565D6B"),
    },
};

export const DARK: Theme = {
    dark: true,
    colors: {
        page: "#0F172A",
        card: "#1E293B",
        quiet: "#1E293B",
        text: "#F8FAFC",
        secondary: "#94A3B8",
        border: "#334155",
        outline: "#66768E",
        backdrop: "#171E3C",
        scrim: "rgba(2, 6, 16, 0.7)",
    },
    tones: {
        accent: tone("#8083F4", "#2D3564", "#AEB1F9", "#8083F4", "#595CF0"),
        good: tone("#10B981", "#1A3C44", "#34D399", "#10B981", "#0B7F59"),
        warn: tone("#F59E0B", "#3A3733", "#FBBF24", "#F59E0B", "#9C6406"),
        bad: tone("#F15D5D", "#3D2D3C", "#F89191", "#EF4444", "#DF1313"),
        neutral: tone("#94A3B8", "#2B384C", "#B4C0D0", "#66768E", "#475569"),
    },
};

function darkenedForTints(base: Theme): Theme {
    const tones = Object.entries(base.tones).map(([name, colors]) => [
        name,
        { ...colors, ink: colors.onTint },
    ]);
    return {
        ...base,
        colors: { ...base.colors, secondary: base.tones.neutral.onTint },
        tones: Object.fromEntries(tones),
    };
}

/** The same themes for text that stands on a tint, where the usual shades miss 4.5:1. */
export const LIGHT_ON_TINT = darkenedForTints(LIGHT);
export const DARK_ON_TINT = darkenedForTints(DARK);

/** For the gradient cards, which are dark in both themes. */
export const ON_GRADIENT: Theme = {
    ...DARK_ON_TINT,
    colors: {
        ...DARK.colors,
        text: WHITE,
        secondary: "#F3F5FF",
        border: "rgba(255, 255, 255, 0.22)",
    },
    tones: {
        ...DARK_ON_TINT.tones,
        accent: tone(WHITE, "rgba(10, 16, 70, 0.35)", WHITE, WHITE, "#595CF0"),
    },
};
