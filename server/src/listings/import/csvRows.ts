import { CsvError, parse } from "csv-parse/sync";
import { CommandError } from "../../platform/errors";
import { bare, fieldsOf, findColumns, requireColumns, type Field, type FileRow } from "./columns";

const SEPARATORS = [",", ";", "\t", "|"];
const HEADER_WITHIN = 50;
const LONGEST_HEADER = 20_000;
const OPTIONS = {
    relax_column_count: true,
    relax_quotes: true,
    ltrim: true,
    record_delimiter: ["\r\n", "\n", "\r"],
};

interface Header {
    line: number;
    separator: string;
    names: string[];
    columns: Map<Field, number>;
}

/** The line near the top, and the separator, that give the most known names. Titles may stand above it. */
function findHeader(text: string): Header {
    const candidates = text.split(/\r\n|\n|\r/, HEADER_WITHIN).flatMap((content, index) =>
        SEPARATORS.map((separator) => {
            const options = { ...OPTIONS, delimiter: separator, skip_records_with_error: true };
            const [names = []] = parse(content.slice(0, LONGEST_HEADER), options);
            return { line: index + 1, separator, names, columns: findColumns(names) };
        }),
    );
    return candidates.reduce((best, header) =>
        header.columns.size > best.columns.size ? header : best,
    );
}

function refuseTwins({ names, columns }: Header): void {
    for (const column of columns.values()) {
        if (names.filter((name) => bare(name) === bare(names[column])).length > 1) {
            throw new CommandError(
                `It has two columns named ${names[column]}. Remove or rename one.`,
            );
        }
    }
}

function records(text: string, { line, separator }: Header): string[][] {
    try {
        return parse(text, { ...OPTIONS, delimiter: separator, from_line: line });
    } catch (error) {
        if (!(error instanceof CsvError)) throw error;
        throw new CommandError(
            `A quotation mark after row ${Number(error.records) + line - 1} is never closed, or the file was cut short.`,
        );
    }
}

/** A file that writes 2,5 for two and a half means 289,900 by 289.900. */
function hasDecimalCommas(rows: string[][], { columns }: Header): boolean {
    const numbers = (["price", "baths", "sqft"] as const).flatMap(
        (name) => columns.get(name) ?? [],
    );
    return rows.some((cells) => numbers.some((at) => /^\$?[\d.]+,\d\d?$/.test(cells[at] ?? "")));
}

export function* csvRows(text: string): Generator<FileRow> {
    const header = findHeader(text);
    const { line, names, columns } = header;
    requireColumns(columns, "column");
    refuseTwins(header);
    const rows = records(text, header);
    const priceColumn = columns.get("price")!;
    const groupsWithPoints = header.separator !== "," && hasDecimalCommas(rows, header);
    for (const [index, cells] of rows.entries()) {
        const isHeader = cells[priceColumn] === names[priceColumn];
        // One filled cell is a note, such as the one under the header of a Redfin download.
        if (isHeader || cells.filter((cell) => cell.trim()).length <= 1) continue;
        const isCut =
            index === rows.length - 1 && cells.length < names.length && !/[\r\n]$/.test(text);
        const isLong = cells.slice(names.length).some((cell) => cell.trim());
        const fields = fieldsOf(columns, (column) => cells[column] ?? "");
        if (groupsWithPoints)
            fields.price &&= fields.price.replace(/^\$? ?(\d{1,3})\.(\d{3})(?: ?\$)?$/, "$1$2");
        yield {
            place: `Row ${line + index}`,
            fields,
            fault: isLong
                ? `it has more cells than the header; put quotes around any value that holds "${header.separator}"`
                : isCut
                  ? "the file ends in the middle of it"
                  : undefined,
        };
    }
}
