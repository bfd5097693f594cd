import { randomBytes, randomInt } from "node:crypto";
import { INVITE_ALPHABET } from "@mortgage/core/loan/invites";

const TIME_DIGITS = 14;

let last = 0;

/** An unguessable id. Ids sort by when they were made, so lists page by them. */
export function newId(): string {
    last = Math.max(last + 1, Date.now() * 1000);
    return last.toString(16).padStart(TIME_DIGITS, "0") + randomBytes(8).toString("hex");
}

/** A new id that sorts after this one, as all later ones will, though its maker's clock ran ahead. */
export function idAfter(id: string): string {
    last = Math.max(last, parseInt(id.slice(0, TIME_DIGITS), 16) || 0);
    return newId();
}

/** An id that sorts with `first`, by a place of up to 255, whenever it is made. */
export function idBeside(first: string, place: number): string {
    return (
        first.slice(0, TIME_DIGITS) +
        place.toString(16).padStart(2, "0") +
        randomBytes(7).toString("hex")
    );
}

/** An id that sorts between this one and its next neighbour. */
export function idJustAfter(id: string): string {
    return (BigInt(`0x${id}`) + BigInt(randomInt(1, 2 ** 32)))
        .toString(16)
        .padStart(id.length, "0");
}

/** A code that people may have to type. */
export function newCode(length: number): string {
    return Array.from({ length }, () => INVITE_ALPHABET[randomInt(INVITE_ALPHABET.length)]).join(
        "",
    );
}

export function newToken(): string {
    return randomBytes(32).toString("base64url");
}
