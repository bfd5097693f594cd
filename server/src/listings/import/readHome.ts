import { createHash } from "node:crypto";
import { formatDollars, MAX_AMOUNT, toCents } from "@mortgage/core/finance/money/cents";
import {
    HIDDEN_ADDRESS,
    placeWords,
    plainName,
    UNIT_SIGN,
    type Place,
} from "@mortgage/core/listings/places";
import { MOST_BEDS, type HomeType, type ListingStatus } from "@mortgage/core/listings/search";
import { stateCode, STATES } from "@mortgage/core/loan/application/places/states";
import { readAmount } from "@mortgage/core/text/amounts";
import type { Home } from "../tables";
import { bare, type Fields } from "./columns";

/** A row that can't be read. Whatever is stored for that home stays as it is. */
export class BadRow extends Error {}

/** Below this, a price is a rent or lost its thousands to an unquoted comma. */
const LOWEST_PRICE = 1000;
const LONGEST_TEXT = 200;
const LONGEST_URL = 2000;

const OFF_MARKET: [RegExp, string][] = [
    [/sold|closed|pastsale/, "sold"],
    [/rent|lease/, "a rental"],
    [
        /withdrawn|expired|cancel|delete|hold|incomplete|offmarket|inactive|notforsale/,
        "off the market",
    ],
];
const NOT_A_HOME: [RegExp, string][] = [
    [/\b(?:lease|rentals?|rent)\b|residentiallease/, "a rental"],
    [/\b(?:land|lots?|acreage)\b|vacantland|unimproved/, "land"],
    [
        /commercial|business|industrial|office|retail|parking|timeshare|boat ?slip|moorage/,
        "not a home",
    ],
];
const STATUSES: [RegExp, ListingStatus][] = [
    [/pending|contingent|undercontract|backup/, "pending"],
    [/comingsoon|preonmarket/, "coming_soon"],
    [/^$|active|forsale|^new|available|backonmarket|pricechange/, "active"],
];
const TYPES: [RegExp, HomeType][] = [
    [/town|rowho/, "townhouse"],
    [/condo|coop|apartment/, "condo"],
    [/singlefamily|house|detached|cabin|ranch|^sf[rh]$/, "house"],
];

function firstMatch<Value>(patterns: [RegExp, Value][], text: string): Value | undefined {
    return patterns.find(([pattern]) => pattern.test(text))?.[1];
}

function quoted(text: string): string {
    return `"${text.length > 40 ? `${text.slice(0, 40)}…` : text}"`;
}

function isAllowed(flag: string | undefined): boolean {
    if (flag === undefined || /^(?:true|t|yes|y|1)$/i.test(flag)) return true;
    if (/^(?:false|f|no|n|0)$/i.test(flag)) return false;
    throw new BadRow(`the display flag ${quoted(flag)} is neither yes nor no`);
}

/** Why a row's home must not be shown, if it must not. */
export function whyNotShown({
    status = "",
    saleType = "",
    type = "",
    subtype = "",
    display,
}: Fields): string | undefined {
    return (
        firstMatch(OFF_MARKET, bare(`${status} ${saleType}`)) ??
        // A manufactured home "on land" is a home.
        firstMatch(
            NOT_A_HOME,
            `${type} ${subtype}`
                .toLowerCase()
                .replace(/_/g, " ")
                .replace(/\b(?:on|with) land/, ""),
        ) ??
        (isAllowed(display) ? undefined : "marked not for display")
    );
}

/** Adds the unit, unless the address names it already: after a sign such as "Apt", or at its end. */
function withUnit(address: string, unit: string): string {
    const [street, ...rest] = address.split(",");
    const [name, words] = [plainName(unit), plainName(street)];
    const afterSign = address.split(UNIT_SIGN).slice(1);
    const hasIt =
        afterSign.some((text) => `${plainName(text)} `.startsWith(`${name} `)) ||
        // "8 Avenue A" is too short to end in a unit.
        (words.endsWith(` ${name}`) && words.slice(0, -name.length).trim().split(" ").length > 2);
    if (!address || !name || hasIt) return address;
    return [`${street} ${UNIT_SIGN.test(unit) ? "" : "Unit "}${unit}`, ...rest].join(",");
}

function placeOf(fields: Fields): Place {
    const { streetNumber, streetPrefix, streetName, streetSuffix, streetDirection } = fields;
    const { unit, city = "", state = "", zip = "" } = fields;
    const parts = [streetNumber, streetPrefix, streetName, streetSuffix, streetDirection];
    const street = fields.address ?? (streetName ? parts.filter(Boolean).join(" ") : "");
    return {
        address: unit ? withUnit(street, unit) : street,
        city,
        state: Object.hasOwn(STATES, state) ? state : stateCode(state),
        // A spreadsheet takes a ZIP code for a number and drops its leading zeros.
        zip: zip.replace(/^(\d{3,5})(?:\.0+|-\d{4})?$/, (_, digits: string) =>
            digits.padStart(5, "0"),
        ),
        neighborhood: fields.neighborhood,
    };
}

/** A hash, since the seller may have hidden the address. */
export function addressKey(...parts: string[]): string {
    return `address:${createHash("sha256")
        .update(plainName(parts.join(" ")))
        .digest("base64url")}`;
}

export function sourceKeyOf(fields: Fields): string {
    const { id, source = "" } = fields;
    if (id === undefined) {
        const { address, city, state, zip } = placeOf(fields);
        return addressKey(address, city, state, zip);
    }
    if (/^\d[.,]\d+e\+\d+$/i.test(id)) {
        throw new BadRow(
            `a spreadsheet rounded the id to ${quoted(id)}; format that column as text`,
        );
    }
    // A spreadsheet may have taken the id for a number, and grouped it or given it decimals.
    const isNumber = /^(?:\d+|\d{1,3}(?:[,. ]\d{3})+)(?:[.,]00?)?$/.test(id);
    const plain = isNumber ? id.replace(/[.,]00?$|^0+(?=\d)|\D/g, "") : id.toLowerCase();
    return `id:${bare(source)}:${plain}`;
}

/** A spreadsheet's 2.5E+00 as 2.5. */
function withoutExponent(text: string): string {
    return /^\d(?:\.\d+)?e\+?\d+$/i.test(text) ? String(Number(text)) : text;
}

function priceOf(text: string | undefined): number {
    if (text === undefined) throw new BadRow("it has no price");
    const reading = readAmount(withoutExponent(text).replace(/^(\d{4,}),(\d\d?)$/, "$1.$2"));
    if ("problem" in reading)
        throw new BadRow(`the price ${quoted(text)} is unclear. ${reading.problem}`);
    if (reading.value >= LOWEST_PRICE && reading.value <= MAX_AMOUNT) return toCents(reading.value);
    throw new BadRow(
        `the price ${quoted(text)} is not between ${formatDollars(LOWEST_PRICE)} and ${formatDollars(MAX_AMOUNT)}`,
    );
}

function rooms(name: "beds" | "baths", text: string | undefined): number {
    if (text === undefined) throw new BadRow(`it has no number of ${name}`);
    const digits = /^(\d+(?:[.,]\d+)?) ?(?:b[a-z]*)?$/i.exec(
        withoutExponent(text).replace(/^studio$/i, "0"),
    )?.[1];
    const count = Number(digits?.replace(",", "."));
    if (count <= MOST_BEDS && (name === "baths" || Number.isInteger(count))) return count;
    throw new BadRow(`${quoted(text)} is not a number of ${name}`);
}

function bathsOf({
    baths,
    fullBaths,
    threeQuarterBaths = "0",
    halfBaths = "0",
    bathCount,
}: Fields): number {
    if (baths !== undefined || fullBaths === undefined)
        return rooms("baths", baths ?? bathCount ?? "0");
    return (
        rooms("baths", fullBaths) +
        0.75 * rooms("baths", threeQuarterBaths) +
        0.5 * rooms("baths", halfBaths)
    );
}

function areaOf(text: string): number | null {
    const reading = readAmount(
        withoutExponent(text)
            .replace(/ ?(?:sq\.? ?ft\.?|sf)$/i, "")
            // No home has 1.21 square feet.
            .replace(/^(\d{1,2})\.(\d{3})$/, "$1$2")
            .replace(/^(\d+),(\d\d?)$/, "$1.$2"),
    );
    return "value" in reading && reading.value >= 0 && reading.value < 1e6
        ? Math.round(reading.value)
        : null;
}

/** The home in a row, and what of it had to be left out. */
export function readHome(fields: Fields): { home: Home; leftOut: string[] } {
    const place = placeOf(fields);
    if (!place.address) throw new BadRow("it has no address");
    if (/^(?:(?:grand|sub)?totals?|sum|average)$/.test(bare(place.address)))
        throw new BadRow("it sums up other rows");
    const tooLong = [...Object.values(place), fields.id, fields.source].find(
        (text) => text?.length > LONGEST_TEXT,
    );
    if (tooLong) throw new BadRow(`${quoted(tooLong)} is longer than ${LONGEST_TEXT} characters`);
    const status = firstMatch(STATUSES, bare(fields.status ?? ""));
    if (!status)
        throw new BadRow(
            `the status ${quoted(fields.status!)} is not active, pending, coming soon, sold or withdrawn`,
        );

    const leftOut = [];
    const sqft = areaOf(fields.sqft ?? "0");
    if (sqft === null)
        leftOut.push(`its size, since ${quoted(fields.sqft!)} is not a number of square feet`);
    const baths = bathsOf(fields);
    if (!baths) leftOut.push("its baths, since it gives none");
    const { photoUrl = "" } = fields;
    const hasPhoto =
        /^https:\/\//i.test(photoUrl) && photoUrl.length <= LONGEST_URL && URL.canParse(photoUrl);
    if (photoUrl && !hasPhoto)
        leftOut.push(`its photo, since ${quoted(photoUrl)} is not an https address`);

    const address = isAllowed(fields.displayAddress) ? place.address : "";
    const home = {
        sourceKey: sourceKeyOf(fields),
        address: address || HIDDEN_ADDRESS,
        city: place.city,
        state: place.state,
        zip: place.zip,
        ...placeWords({ ...place, address }),
        price: priceOf(fields.price),
        beds: rooms("beds", fields.beds),
        baths,
        sqft: sqft || null,
        type: firstMatch(TYPES, bare(fields.subtype ?? fields.type ?? "")) ?? "other",
        photoUrl: hasPhoto ? new URL(photoUrl).href : "",
        status,
    };
    return { home, leftOut };
}
