import { expect, test } from "vitest";
import { isRespelling } from "./respelling";

test.each([
    ["Dana Whitfield", "Dina Whitfield", true],
    ["Dana Whitfield", "Dana Marie Whitfield", true],
    ["Jose Nunez", "José Núñez-Ruiz", true],
    ["Lone Star Credit Union", "Lonestar CU", true],
    ["Brightlien Helth", "Brightline Health, Inc.", true],
    ["Brightline", "Briteline", true],
    ["418 Alder Court", "418 Alder Ct.", true],
    ["Dana Whitfield", "John Whitfield", false],
    ["Brightline Health", "Taco Hut", false],
    ["Brightline Health", "Brightside Health", false],
    ["Chase Bank", "Ally Bank", false],
    ["GE", "Google", false],
    ["IBM", "IBX", false],
])("%s and %s: %s", (a, b, expected) => {
    expect([isRespelling(a, b), isRespelling(b, a)]).toEqual([expected, expected]);
});
