import { CARD_GRADIENTS, DARK, inverseOf, LIGHT, ON_GRADIENT, WHITE } from "./tokens";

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

test.each([
    ["light", LIGHT],
    ["dark", DARK],
])("%s text keeps 4.5:1 on every ground", (_, theme) => {
    const { colors } = theme;
    const tones = Object.values(theme.tones);
    const plain = [colors.onSurface, colors.onSurfaceVariant];
    const { background, surface, surfaceContainerLow, surfaceVariant } = colors;
    const surfaces = [background, surface, surfaceContainerLow, surfaceVariant];
    const inks = tones.map(({ ink }) => ink);
    const tints = tones.map(({ tint }) => tint);
    const solids = tones.map(({ solid }) => solid);
    const inverse = inverseOf(theme).colors;

    expect(faint([...plain, ...inks], surfaces)).toEqual([]);
    expect(faint(plain, tints)).toEqual([]);
    expect(tones.flatMap(({ ink, tint }) => faint([ink], [tint]))).toEqual([]);
    expect(faint([WHITE], solids)).toEqual([]);
    expect(
        faint([colors.inverseOnSurface, inverse.onSurfaceVariant], [colors.inverseSurface]),
    ).toEqual([]);
});

// axe cannot judge text over a gradient.
test("text keeps 4.5:1 on the cards' gradients", () => {
    const grounds = Object.values(CARD_GRADIENTS).flat();
    expect(faint([WHITE, ON_GRADIENT.colors.onSurfaceVariant], grounds)).toEqual([]);
});
