import { CommandError } from "../../platform/errors";
import { fieldsOf, findColumns, requireColumns, type FileRow } from "./columns";

type Json = Record<string, unknown>;

function isObject(value: unknown): value is Json {
    return typeof value === "object" && value !== null && !Array.isArray(value);
}

function member(object: Json, lowerCaseName: string): unknown {
    return object[Object.keys(object).find((key) => key.toLowerCase() === lowerCaseName) ?? ""];
}

function textOf(value: unknown): string {
    return typeof value === "object" ? (value ? JSON.stringify(value) : "") : String(value ?? "");
}

function listingsIn(text: string): unknown[] {
    let json: unknown;
    try {
        json = JSON.parse(text);
    } catch (error) {
        throw new CommandError(
            `It is not valid JSON, or was cut short: ${(error as Error).message}.`,
        );
    }
    const listings = isObject(json) ? member(json, "value") : json;
    if (Array.isArray(listings)) return listings;
    throw new CommandError('It has no "value" list, which is where RESO JSON keeps its listings.');
}

function firstPhoto(media: unknown): string {
    const order = (item: Json): number => Number(member(item, "order") ?? Infinity);
    const photos = (Array.isArray(media) ? media : [media])
        .filter(isObject)
        .filter((item) => /^(?:photo|image|$)/i.test(textOf(member(item, "mediacategory"))))
        .sort((a, b) => order(a) - order(b));
    return photos.map((item) => textOf(member(item, "mediaurl")).trim()).find(Boolean) ?? "";
}

export function* resoRows(text: string): Generator<FileRow> {
    const listings = listingsIn(text).map((listing) => (isObject(listing) ? listing : {}));
    const allNames = new Set<string>();
    for (const listing of listings) for (const name in listing) allNames.add(name);
    if (listings.length > 0) requireColumns(findColumns([...allNames]), "field");
    const known = new Set([...allNames].filter((name) => findColumns([name]).size > 0));
    for (const [index, listing] of listings.entries()) {
        const names = Object.keys(listing).filter(
            (name) => known.has(name) && listing[name] !== null,
        );
        const fields = fieldsOf(findColumns(names), (column) => textOf(listing[names[column]]));
        fields.photoUrl ??= firstPhoto(member(listing, "media")) || undefined;
        yield { place: `Listing ${index + 1}`, fields };
    }
}
