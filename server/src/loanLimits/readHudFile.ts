import type { LimitKind } from "@mortgage/core/finance/programs/loanLimits";
import { invalidField, type Refusal } from "../platform/errors";

/** HUD's files are under 1 MB. */
export const MOST_BYTES = 4 * 2 ** 20;

const PROGRAMS = new Map<string, LimitKind>([
    ["203B", "fha"],
    ["GSE", "conforming"],
]);
const CEILING_ROW = /^\s*ZZ(203|GSE)/;
const ROW = /^.{60}(.{5}).{8}((?:[ \d]{6}\d){4})([A-Z]{2}\d{3}| {5})/;
/** Weston County, Wyoming, to the end of its line. HUD's files end with it. */
const LAST_ROW = /^.{101}WY045.{68}/;

export interface HudRow {
    /** Both are empty in the nation's rows. */
    state: string;
    county: string;
    name: string;
    /** Dollars, for one to four units. */
    limits: number[];
    kind: LimitKind;
    day: string;
    line: number;
}

export interface HudFile {
    kind: LimitKind;
    year: number;
    counties: HudRow[];
}

function refuse(cause: string): Refusal {
    return invalidField("file", cause);
}

export function notHudFile(): Refusal {
    return refuse(
        "This is not one of HUD's county files, which are plain text with names like cy2027-forward-limits.txt and cy2027-gse-limits.txt.",
    );
}

function readRow(text: string, line: number): HudRow {
    const [, program, figures, place] = ROW.exec(text) ?? [];
    if (!program) throw refuse(`Line ${line} is not in HUD's columns. Download the file again.`);
    const kind = PROGRAMS.get(program.trim());
    if (!kind) {
        throw refuse(
            `Line ${line} is for the program "${program.trim()}". Only HUD's forward (203B) and GSE files can be loaded.`,
        );
    }
    const limits = figures.match(/.{7}/g)!.map(Number);
    if (!limits.every((limit, index) => limit >= (limits[index - 1] ?? 1)))
        throw refuse(`The limits on line ${line} do not rise from one unit to four.`);
    const [state, county] = [place.slice(0, 2).trim(), place.slice(2).trim()];
    const name = text.slice(132, 147).replace(/\s+/g, " ").trim();
    if (state && !name) throw refuse(`Line ${line} names no county. Download the file again.`);
    return { state, county, name, limits, kind, day: text.slice(155, 163), line };
}

/** An editor may drop the blank last line, which does no harm after the last county. */
function isWhole(lines: string[]): boolean {
    const last = lines.at(-1) || lines.at(-2) || "";
    return last.trim() === "" || LAST_ROW.test(last);
}

function yearOf(rows: HudRow[]): number {
    const [floor] = rows.filter((row) => !row.state).sort((a, b) => a.limits[0] - b.limits[0]);
    if (!floor || !/^20\d{6}$/.test(floor.day)) {
        throw refuse(
            "The file lacks the dated row of the nation's floor, which gives its year. Download it again.",
        );
    }
    return Number(floor.day.slice(0, 4));
}

function countiesOf(rows: HudRow[]): HudRow[] {
    const counties = new Map<string, HudRow>();
    for (const row of rows.filter(({ state }) => state)) {
        const earlier = counties.get(row.state + row.county);
        if (earlier && String(earlier.limits) !== String(row.limits))
            throw refuse(`Lines ${earlier.line} and ${row.line} give one county different limits.`);
        counties.set(row.state + row.county, row);
    }
    if (counties.size === 0) throw refuse("The file holds no counties.");
    return [...counties.values()];
}

/** Reads one of HUD's fixed-width county files whole, or refuses it with the cause. */
export function readHudFile(bytes: Uint8Array): HudFile {
    const text = new TextDecoder().decode(bytes);
    if (text.trim() === "") throw refuse("The file is empty.");
    if (text.includes("\0")) {
        throw refuse(
            "The file is not plain text. Load it as HUD publishes it, or save it as UTF-8 text.",
        );
    }
    const lines = text.split(/\r*\n|\r/);
    if (!lines.some((line) => ROW.test(line))) throw notHudFile();
    if (!isWhole(lines))
        throw refuse("The file is cut off: it lacks HUD's blank last line. Download it again.");

    const rows = lines.flatMap((line, index) =>
        line.trim() === "" || CEILING_ROW.test(line) ? [] : readRow(line, index + 1),
    );
    const year = yearOf(rows);
    const { kind } = rows[0];
    if (rows.some((row) => row.kind !== kind))
        throw refuse("The file mixes FHA and conforming limits. Load HUD's two files one by one.");
    return { kind, year, counties: countiesOf(rows) };
}
