import { expect, test } from "vitest";
import { splitName } from "./names";

test.each([
    ["Mary Ann Smith", "Mary|Ann|Smith|"],
    [" Dana   Whitfield ", "Dana||Whitfield|"],
    ["Suryani", "Suryani|||"],
    ["Ana María de la Cruz", "Ana|María|de la Cruz|"],
    ["Dr. Pieter van der Berg", "Pieter||van der Berg|"],
    ["Martin L. King, Jr.", "Martin|L.|King|Jr."],
    ["Smith,Mary Ann", "Mary|Ann|Smith|"],
    ["Van Le", "Van||Le|"],
    ["", "|||"],
])("%j splits as %s", (name, parts) => {
    expect(Object.values(splitName(name)).join("|")).toBe(parts);
});
