import type { HomeType } from "@mortgage/core/listings/search";
import { notFound } from "../platform/errors";

export const DRAWINGS = 24;

const SKIES = [
    ["#8EC5F2", "#E3F2FD"],
    ["#F6B98A", "#FDEBD3"],
    ["#A5B8F3", "#F1E9FB"],
    ["#7FC8D8", "#EAF7F0"],
    ["#B9CFE4", "#F7F3EA"],
];
const WALLS = ["#F4EFE4", "#7C9CB5", "#B9624B", "#E9CF8F", "#8FA88A", "#4F6078", "#D9B8A0"];
const ROOFS = ["#3F4756", "#6B4A3E", "#2F3A45"];
const DOORS = ["#B23A35", "#27496D", "#2F6B55", "#D99A2B"];
const GROUND = 330;

const cycle = <Item>(items: Item[], number: number): Item => items[number % items.length];
const box = (x: number, y: number, width: number, height: number, fill: string): string =>
    `<rect x="${x}" y="${y}" width="${width}" height="${height}" fill="${fill}"/>`;
const repeat = (count: number, draw: (index: number) => string): string =>
    Array.from({ length: count }, (_, index) => draw(index)).join("");

function pane(x: number, y: number, width = 36, height = 44): string {
    return (
        box(x - 3, y - 3, width + 6, height + 6, "#fff") +
        box(x, y, width, height, "#5D7F9E") +
        `<path d="M${x + width / 2} ${y}v${height}M${x} ${y + height / 2}h${width}" stroke="#fff" stroke-width="2"/>`
    );
}

function door(x: number, number: number): string {
    return (
        box(x - 4, GROUND - 66, 42, 66, "#fff") +
        box(x, GROUND - 62, 34, 62, cycle(DOORS, number)) +
        `<path d="M${x - 2} ${GROUND}h38l10 46h-58z" fill="#DDD6C8"/>`
    );
}

function tree(x: number, size: number, leaves: string): string {
    const crown = [
        [0, 1.9, 1],
        [-0.6, 1.4, 0.7],
        [0.6, 1.45, 0.75],
    ].map(
        ([across, up, radius]) =>
            `<circle cx="${x + across * size}" cy="${GROUND - up * size}" r="${radius * size}" fill="${leaves}"/>`,
    );
    return box(x - 5, GROUND - size, 10, size + 8, "#6B4A3E") + crown.join("");
}

function house(number: number): string {
    const [wall, roof] = [cycle(WALLS, number), cycle(ROOFS, number >> 2)];
    const floors = number % 3 === 0 ? 1 : 2;
    const eaves = GROUND - 20 - floors * 76;
    const ridge = number % 2 ? 0 : 90;
    return [
        box(470, GROUND - 84, 120, 84, wall) +
            box(470, GROUND - 84, 120, 84, "#0002") +
            box(486, GROUND - 62, 88, 62, "#F3F4F6"),
        `<path d="M470 ${GROUND - 116}h100l32 34H470z" fill="${roof}"/><path d="M486 ${GROUND}h88l22 46H490z" fill="#C9CBD0"/>`,
        box(400, eaves - 72, 24, 60, "#8C5444") + box(210, eaves, 260, GROUND - eaves, wall),
        `<path d="M190 ${eaves + 2}L${340 - ridge} ${eaves - 66}h${2 * ridge}L490 ${eaves + 2}z" fill="${roof}"/>`,
        pane(236, GROUND - 68, 56) + pane(388, GROUND - 68, 56) + door(323, number),
        floors === 2 ? repeat(3, (i) => pane(246 + i * 76, eaves + 24)) : "",
    ].join("");
}

function townhouses(number: number): string {
    return repeat(3, (unit) => {
        const x = 180 + unit * 136;
        return [
            box(x, 106, 136, GROUND - 106, cycle(WALLS, number + unit * 2)),
            `<path d="M${x - 4} 108l72-46l72 46z" fill="${cycle(ROOFS, number)}"/>`,
            repeat(4, (i) => pane(x + 20 + (i % 2) * 60, 124 + (i >> 1) * 66)),
            pane(x + 20, GROUND - 66) + door(x + 81, number + unit),
        ].join("");
    });
}

function condos(number: number): string {
    return [
        box(200, 62, 370, GROUND - 62, cycle(WALLS, number)) +
            box(192, 52, 386, 12, cycle(ROOFS, number)),
        repeat(12, (i) => {
            const [x, y] = [224 + (i % 4) * 88, 80 + (i >> 2) * 60];
            return pane(x, y, 58, 38) + box(x - 7, y + 26, 72, 17, "#2F3A4599");
        }),
        pane(224, GROUND - 62, 110) + pane(436, GROUND - 62, 110) + door(368, number),
    ].join("");
}

export function typeInDrawing(number: number): HomeType {
    return cycle<HomeType>(["house", "condo", "house", "townhouse", "house", "house"], number);
}

function scene(number: number): string {
    const [high, low] = cycle(SKIES, number);
    const type = typeInDrawing(number);
    return `<svg xmlns="http://www.w3.org/2000/svg" width="1080" height="600" viewBox="20 0 720 400">
        <linearGradient id="sky" x2="0" y2="1"><stop stop-color="${high}"/><stop offset=".8" stop-color="${low}"/></linearGradient>
        ${box(0, 0, 760, 400, "url(#sky)")}
        ${repeat(3, (i) => `<rect x="${(number * 97 + i * 270) % 680}" y="${34 + i * 30}" width="120" height="24" rx="12" fill="#fff" opacity=".6"/>`)}
        <path d="M0 290q130-70 300-10t460-30v150H0z" fill="#A9C9A4"/>${box(0, GROUND - 6, 760, 80, "#7FB069")}
        ${tree(100, 46 + (number % 4) * 6, cycle(["#4E8F5B", "#D98E3F", "#3F7D58"], number >> 1))}${tree(670, 38 + (number % 5) * 4, "#5FA068")}
        ${type === "condo" ? condos(number) : type === "townhouse" ? townhouses(number) : house(number)}
        ${box(0, 374, 760, 26, "#D5D7DC")}
    </svg>`;
}

const drawn = new Map<number, Promise<Buffer>>();

/** A JPEG, since a phone's image view cannot show SVG. */
export function drawing(number: number): Promise<Buffer> {
    if (!Number.isInteger(number) || number < 0 || number >= DRAWINGS) throw notFound("drawing");
    const picture =
        drawn.get(number) ??
        import("sharp").then(({ default: sharp }) =>
            sharp(Buffer.from(scene(number)))
                .jpeg({ quality: 88 })
                .toBuffer(),
        );
    drawn.set(number, picture);
    return picture;
}
