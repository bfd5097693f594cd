import {
    DARK,
    DARK_ON_TINT,
    HERO_GRADIENT,
    LIGHT,
    LIGHT_ON_TINT,
    ON_GRADIENT,
    WHITE,
} from "./tokens";

function luminance(hex: string) {
    const [red, green, blue] = hex.match(/\w\w/g)!.map((pair) => {
        const share = parseInt(pair, 16) / 255;
        return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function faint(inks: string[], grounds: string[]) {
    return inks.flatMap((ink) =>
        grounds.flatMap((ground) => {
            const [dark, light] = [luminance(ink), luminance(ground)].sort();
            return (light + 0.05) / (dark + 0.05) < 4.5 ? [`${ink} on ${ground}`] : [];
        }),
    );
}

const inksOf = ({ colors, tones }: typeof LIGHT) => [
    colors.text,
    colors.secondary,
    ...Object.values(tones).map(({ ink }) => ink),
];

// axe cannot judge text over a gradient, or over the backdrop, which is no ancestor of it.
test.each([
    ["light", LIGHT, LIGHT_ON_TINT],
    ["dark", DARK, DARK_ON_TINT],
])("%s text keeps 4.5:1 on every ground", (_, theme, onTint) => {
    const tones = Object.values(theme.tones);
    expect(faint(inksOf(theme), [theme.colors.page, theme.colors.card])).toEqual([]);
    expect(
        faint(inksOf(onTint), [theme.colors.backdrop, ...tones.map(({ tint }) => tint)]),
    ).toEqual([]);
    expect(
        faint(
            [WHITE],
            tones.map(({ solid }) => solid),
        ),
    ).toEqual([]);
    expect(faint([WHITE, ON_GRADIENT.colors.secondary], [...HERO_GRADIENT])).toEqual([]);
});
