import { expect, test } from "vitest";
import { locationTerms, placeWords } from "./places";

const home = placeWords({
    address: "9 Cañada Court",
    neighborhood: "O'Neill Park",
    city: "St. Louis",
    state: "MO",
    zip: "63101",
});
const finds = (words: string, typed: string) =>
    locationTerms(typed).every((term) => words.includes(term));

test.each([
    "",
    "st louis",
    "Saint Louis, MO",
    "ST. LOUIS, Missouri 63101-2204",
    "st lou",
    "631",
    "canada ct",
    "9 Cañada Court",
    "oneill",
    "mo",
    "Missouri",
])("%j finds the home", (typed) => expect(finds(home, typed)).toBe(true));

test.each(["CT", "Louisiana", "st louis, IL", "ouis", "63102", "19 Cañada Court", "北京"])(
    "%j does not",
    (typed) => expect(finds(home, typed)).toBe(false),
);

test("an address in one piece is found by its state", () => {
    const words = placeWords({ address: "1 Elm St, Kent, OH 44240", city: "", state: "", zip: "" });
    expect(finds(words, "Ohio")).toBe(true);
});
