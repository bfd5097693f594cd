import { compile } from "html-to-text";
import { CommandError } from "../../platform/errors";

/** What each field may be called: our own name first, then Redfin's, RESO's and common others. */
const NAMES = {
    id: ["id", "ListingKey", "MLS#", "ListingId", "MLS number", "MLS id"],
    source: ["source", "OriginatingSystemName"],
    address: ["address", "UnparsedAddress", "street address"],
    streetNumber: ["StreetNumber"],
    streetPrefix: ["StreetDirPrefix"],
    streetName: ["StreetName"],
    streetSuffix: ["StreetSuffix"],
    streetDirection: ["StreetDirSuffix"],
    unit: ["unit", "UnitNumber"],
    city: ["city"],
    state: ["state", "state or province"],
    zip: ["zip", "zip or postal code", "PostalCode", "zip code"],
    neighborhood: ["neighborhood", "location", "SubdivisionName"],
    price: ["price", "ListPrice", "asking price"],
    beds: ["beds", "BedroomsTotal", "bedrooms"],
    baths: ["baths", "BathroomsTotalDecimal", "bathrooms"],
    fullBaths: ["BathroomsFull"],
    threeQuarterBaths: ["BathroomsThreeQuarter"],
    halfBaths: ["BathroomsHalf"],
    bathCount: ["BathroomsTotalInteger"],
    sqft: ["sqft", "square feet", "LivingArea"],
    type: ["type", "property type"],
    subtype: ["PropertySubType"],
    status: ["status", "StandardStatus"],
    saleType: ["sale type"],
    photoUrl: ["photoUrl", "photo"],
    display: ["display", "InternetEntireListingDisplayYN"],
    displayAddress: ["InternetAddressDisplayYN"],
};

export type Field = keyof typeof NAMES;

/** One listing of a file, whatever its format. A blank field is left out. */
export type Fields = Partial<Record<Field, string>>;

export interface FileRow {
    /** Where a person finds it: "Row 4" or "Listing 4". */
    place: string;
    fields: Fields;
    /** Why its cells can't be trusted, if they can't. */
    fault?: string;
}

const NEEDED: Record<string, Field[]> = {
    address: ["address", "streetName"],
    price: ["price"],
    beds: ["beds"],
};

/** A name or label without its case, spacing, punctuation and any note in brackets. */
export function bare(name: string): string {
    // Redfin has both "$/SQUARE FEET" and "SQUARE FEET".
    return name
        .toLowerCase()
        .replace(/^\s*\$/, "price")
        .replace(/\([^()]*\)|[^a-z0-9]/g, "");
}

const KNOWN = new Map(
    Object.entries(NAMES).flatMap(([field, names]) =>
        names.map((name, rank) => [bare(name), { field: field as Field, rank }] as const),
    ),
);

/** The column of each field. Of two names for one field, the earlier in `NAMES` wins. */
export function findColumns(names: string[]): Map<Field, number> {
    const named = names.flatMap((name, column) => {
        const known = KNOWN.get(bare(name));
        return known ? [{ ...known, column }] : [];
    });
    named.sort((a, b) => b.rank - a.rank || b.column - a.column);
    return new Map(named.map(({ field, column }) => [field, column]));
}

export function requireColumns(columns: Map<Field, unknown>, noun: "column" | "field"): void {
    const missing = Object.keys(NEEDED).filter(
        (need) => !NEEDED[need].some((field) => columns.has(field)),
    );
    if (missing.length === 0) return;
    const names = missing.map((need) => `${need} (or ${NAMES[need as Field][1]})`);
    throw new CommandError(`It has no ${noun} for ${new Intl.ListFormat("en").format(names)}.`);
}

/** What spreadsheets and people write for "nothing". */
const BLANK = /^(?:[-\u2013\u2014]+|#?n\/?a|null|nan|)$/i;

/** Feeds that were made for web pages leave tags and entities in these. */
const WRITTEN_FOR_THE_WEB = /^(?:address|street|unit|city|state|zip|neighborhood)/;
const MARKUP = /<\/?[a-z!][^<>]*>|&#?\w+;/i;
const readHtml = compile({
    wordwrap: false,
    limits: { maxDepth: 20 },
    selectors: [
        ...["a", "h1", "h2", "h3", "h4", "h5", "h6"].map((selector) => ({
            selector,
            format: "inline",
        })),
        { selector: "img", format: "skip" },
    ],
});

function withoutHtml(text: string): string {
    // Twice, since some feeds escape their tags.
    const once = MARKUP.test(text) ? readHtml(text) : text;
    return MARKUP.test(once) ? readHtml(once) : once;
}

export function fieldsOf(columns: Map<Field, number>, cell: (column: number) => string): Fields {
    const fields: Fields = {};
    for (const [field, column] of columns) {
        const text = (WRITTEN_FOR_THE_WEB.test(field) ? withoutHtml(cell(column)) : cell(column))
            .normalize("NFKC")
            .replace(/[\s\p{Cc}\p{Surrogate}\u200b]+/gu, " ")
            .trim()
            // A spreadsheet keeps digits as text with ="01360" or '01360.
            .replace(/^="(.*)"$|^'(\d+)$/, "$1$2");
        if (!BLANK.test(text)) fields[field] = text;
    }
    return fields;
}
