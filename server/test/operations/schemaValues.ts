const TEXTS = [
    ...[
        "",
        " ",
        "0",
        "-1",
        "1e999",
        "NaN",
        "null",
        "true",
        "a",
        "%",
        "_",
        "\\",
        "'",
        '"',
        "a*",
        "(",
        "..",
        "a.b",
    ],
    ...[
        "__proto__",
        "constructor",
        "<b>&amp;</b>",
        "=1+1",
        "line\r\nbreak",
        "\0",
        "\u0007",
        "\u202e",
        "李明",
        "👩‍👩‍👧",
        "ß İ",
    ],
    ...[
        "2027-02-30",
        "2027-01-23",
        "0000-01-01",
        "9999-12-31",
        "2027-01",
        "a@example.com",
        "6145550100",
        "43215",
    ],
    ...["9".repeat(30), "x".repeat(99), "long ".repeat(900)],
];
const NUMBERS = [
    0,
    1,
    -1,
    0.001,
    0.01,
    0.5,
    3,
    6.125,
    25,
    30,
    360,
    99_999.99,
    1e8,
    1e8 + 0.01,
    2 ** 31,
    2 ** 53,
    1e308,
    5e-324,
];
const OTHERS = [null, true, false, [], {}, [[]], [null], { a: { b: 1 } }, "\ud800"];

/** Values for a JSON schema: mostly valid, at and beyond its limits, and sometimes of any other kind. */
export function valuesFrom(random: () => number) {
    const pick = (list) => list[Math.floor(random() * list.length)];
    const odd = () => pick(pick([TEXTS, NUMBERS, OTHERS]));

    function generate(schema, depth = 0) {
        if (depth > 8 || random() < 0.02) return odd();
        const options = schema.anyOf ?? schema.oneOf;
        if (options) return generate(pick(options), depth + 1);
        if (schema.enum) return pick(schema.enum);
        if ("const" in schema) return schema.const;
        const { minimum = schema.exclusiveMinimum ?? 0, maximum = 1e6 } = schema;
        switch (Array.isArray(schema.type) ? pick(schema.type) : schema.type) {
            case "object":
                return Object.fromEntries(
                    Object.entries(schema.properties ?? {})
                        .filter(([name]) => schema.required?.includes(name) || random() < 0.5)
                        .map(([name, inner]) => [name, generate(inner, depth + 1)]),
                );
            case "array":
                if (schema.prefixItems)
                    return schema.prefixItems.map((inner) => generate(inner, depth + 1));
                return Array.from({ length: pick([0, 1, 1, 2, 4]) }, () =>
                    generate(schema.items ?? {}, depth + 1),
                );
            case "integer":
            case "number":
                return pick([
                    minimum,
                    maximum,
                    Math.round(minimum + random() ** 4 * (maximum - minimum)),
                    pick(NUMBERS),
                ]);
            case "boolean":
                return random() < 0.5;
            case "null":
                return null;
            case "string":
                return schema.maxLength && random() < 0.1
                    ? "é".repeat(schema.maxLength)
                    : pick(TEXTS);
            default:
                return odd();
        }
    }

    /** The valid value with one part, at any depth, replaced, added or left out; or a new one. */
    function vary(schema, valid) {
        if (random() < 0.25 || typeof valid !== "object" || valid === null)
            return random() < 0.3 ? odd() : generate(schema);
        const name = pick([...Object.keys(valid), ...Object.keys(schema.properties ?? {})]);
        if (name === undefined) return valid;
        const changed =
            random() < 0.1
                ? undefined
                : vary(schema.properties?.[name] ?? schema.items ?? {}, valid[name]);
        return Object.assign(Array.isArray(valid) ? [...valid] : { ...valid }, { [name]: changed });
    }

    return { vary, oddText: () => pick(TEXTS) };
}
