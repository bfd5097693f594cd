import { stripVTControlCharacters } from "node:util";

const TAIL_LINES = 60;
const MOST_NAMED = 10;
const LINE_WIDTH = 200;

const NOISE = /^\s*$|^\s*at .*(node_modules|node:)/;
/** How Vitest, Jest and Playwright head a failed test, in that order. */
const HEADING = /^ FAIL {2}\S|^ {2}● (?!Console)|^ {2}\d+\) \S/;

/**
 * @param {string[]} lines
 * @returns {string[]} Each failed test's name, with the first line of its error.
 */
function failedTests(lines) {
    const errors = new Map();
    for (const [index, line] of lines.entries()) {
        if (!HEADING.test(line)) continue;
        // Vitest lists together the tests that share an error.
        const error = lines.slice(index).find((next) => !HEADING.test(next));
        errors.set(line.trim(), error?.trim() ?? "");
    }
    return [...errors].slice(0, MOST_NAMED).map(([name, error]) => `  ${name}\n      ${error}`);
}

/**
 * What a run ends with, the most telling last, for a log of which only the end is kept.
 * @param {{ script: string, output: string }[]} failed
 * @returns {string}
 */
export function describeFailures(failed) {
    const scripts = failed.map(({ script, output }) => ({
        script,
        lines: stripVTControlCharacters(output)
            .split("\n")
            .filter((line) => !NOISE.test(line))
            .map((line) => line.slice(0, LINE_WIDTH)),
    }));
    return [
        ...scripts.flatMap(({ script, lines }) => [
            `\nThe end of ${script}:`,
            ...lines.slice(-TAIL_LINES),
        ]),
        "",
        ...scripts.flatMap(({ script, lines }) => [`Failed: ${script}`, ...failedTests(lines)]),
    ].join("\n");
}
