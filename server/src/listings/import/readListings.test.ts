import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { CommandError } from "../../platform/errors";
import { readListings } from "./readListings";

const HEADER = "id,address,city,state,zip,price,beds,baths,sqft,type,status,photoUrl";
const OAK = "7,12 Oak St,Amherst,MA,01002,289900,3,2.5,1740,house,active,https://example.com/1.jpg";
const ELM = "8,4 Peña Way,Amherst,MA,01002,214000,1,1,,condo,pending,";
const CLEAN = `${HEADER}\n${OAK}\n${ELM}\n`;

const withRow = (row: string) => readListings(`${HEADER}\n${ELM}\n${row}\n`);
const reso = (...listings: object[]) =>
    readListings(
        JSON.stringify({
            value: listings.map((listing, index) => ({
                ListingKey: `K${index}`,
                UnparsedAddress: "60 Plover Path",
                ListPrice: 455000,
                BedroomsTotal: 4,
                BathroomsFull: 2,
                ...listing,
            })),
        }),
    );

describe("our own columns", () => {
    test("give a home in cents", () => {
        expect(readListings(CLEAN).homes).toMatchObject([
            {
                address: "12 Oak St",
                city: "Amherst",
                state: "MA",
                zip: "01002",
                price: 28_990_000,
                beds: 3,
                baths: 2.5,
                sqft: 1740,
                type: "house",
                status: "active",
                photoUrl: "https://example.com/1.jpg",
            },
            { address: "4 Peña Way", sqft: null, type: "condo", status: "pending", photoUrl: "" },
        ]);
    });

    test.each([
        ["semicolons and a decimal comma", CLEAN.replaceAll(",", ";").replace("2.5", "2,5")],
        [
            "points for thousands beside decimal commas",
            CLEAN.replaceAll(",", ";").replace("289900;3;2.5;1740", "289.900;3;2,5;1.740"),
        ],
        [
            "tags",
            CLEAN.replace("12 Oak St", "<a href=/7><b>12</b> Oak<br>St</a><script>x</script>"),
        ],
        ["entities", CLEAN.replace("4 Peña Way", "&lt;p&gt;4&nbsp;Pe&ntilde;a Way&lt;/p&gt;")],
        ["tabs", CLEAN.replaceAll(",", "\t")],
        ["Windows line ends", CLEAN.replaceAll("\n", "\r\n")],
        ["upper-case names", CLEAN.replace(HEADER, HEADER.toUpperCase())],
        ["upper-case labels", CLEAN.replace("house,active", "HOUSE,Active")],
        ["a formatted price", CLEAN.replace("289900", '"$289,900"')],
        [
            "a title and empty rows",
            `Homes for sale, by price\n\n${CLEAN.replace(OAK, `,,,\n${OAK}\n`)}`,
        ],
        ["Excel's separator line", `sep=;\n${CLEAN.replaceAll(",", ";")}`],
        ["a header repeated further down", CLEAN.replace(ELM, `${HEADER}\n${ELM}`)],
        ["spaces after separators", CLEAN.replaceAll(",", ", ")],
        ["a ZIP code without its zero", CLEAN.replaceAll("01002", "1002")],
        ["a state's name", CLEAN.replaceAll("MA", "Massachusetts")],
        [
            "numbers as decimals",
            CLEAN.replace("7,12", "7.0,12").replace("289900,3", "289900.00,3.0"),
        ],
        ["full-width digits", CLEAN.replace("289900,3", "２８９９００,３")],
        ["exponents", CLEAN.replace("289900,3,2.5,1740", "2.899E+05,3E+00,2.5E+00,1.74E+03")],
        ["N/A for a blank", CLEAN.replace(",,condo", ",N/A,condo")],
    ])("%s change nothing", (_, text) => {
        expect(readListings(text)).toEqual(readListings(CLEAN));
    });

    test.each([
        ["289900", "", "it has no price"],
        ["289900", "call us", 'the price "call us" is unclear'],
        ["289900", "289.900", "Is that 289,900?"],
        ["289900", "$289,900", "more cells than the header"],
        ["289900", "1850000000", "is not between"],
        [",3,", ",three,", '"three" is not a number of beds'],
        ["12 Oak St", "", "it has no address"],
        ["12 Oak St", "x".repeat(300), "longer than 200 characters"],
        ["12 Oak St", "Total:", "it sums up other rows"],
        ["active", "maybe", 'the status "maybe"'],
        ["7,", "7.1E+12,", "a spreadsheet rounded the id"],
    ])("with %j as %j, the row is reported and nothing is withdrawn", (from, to, reason) => {
        const { homes, report, withdrawn } = withRow(OAK.replace(from, to));
        expect([homes.length, withdrawn]).toEqual([1, []]);
        expect(report).toEqual([expect.stringMatching(/^Row 3 skipped/)]);
        expect(report[0]).toContain(reason);
    });

    test("a photo that is not https is left out, and the home is kept", () => {
        const { homes, report } = withRow(OAK.replace("https", "http"));
        expect(homes[1].photoUrl).toBe("");
        expect(report[0]).toMatch(/^Row 3 loaded without its photo/);
    });

    test("a home with no baths is kept", () => {
        const { homes, report } = withRow(OAK.replace("2.5", ""));
        expect(homes[1]).toMatchObject({ address: "12 Oak St", baths: 0 });
        expect(report).toEqual(["Row 3 loaded without its baths, since it gives none."]);
    });

    test("every unit is a home of its own, and is named once", () => {
        const units = [
            ["50 W 12th St", "1", "50 W 12th St Unit 1"],
            ["50 W 12th St", "2", "50 W 12th St Unit 2"],
            ["50 W 12th St", "1-2", "50 W 12th St Unit 1-2"],
            ["50 W 12th St", "2-1", "50 W 12th St Unit 2-1"],
            ["8 Birch Ave", "A", "8 Birch Ave Unit A"],
            ["8 Birch Ave", "#B", "8 Birch Ave #B"],
            ["8 Birch Ave Apt. C", "Unit c", "8 Birch Ave Apt. C"],
            ["8 Birch Ave 4", "4", "8 Birch Ave 4"],
            ["8 Avenue A", "A", "8 Avenue A Unit A"],
            ["9 Elm St, Erie, PA", "P", "9 Elm St Unit P, Erie, PA"],
        ];
        const rows = units.map(([street, unit]) => `"${street}",${unit},210000,1,1\n`);
        const { homes } = readListings(`address,unit,price,beds,baths\n${rows.join("")}`);
        expect(homes.map(({ address }) => address)).toEqual(units.map((unit) => unit[2]));
    });

    test("of two rows for one listing the later wins", () => {
        const { homes, report } = withRow(ELM.replace("214000", "209000"));
        expect(homes).toMatchObject([{ price: 20_900_000 }]);
        expect(report).toEqual(["Row 2 skipped: row 3 is the same listing."]);
    });

    test("a row that the file's end cuts off is not trusted", () => {
        const { report } = readListings(`${HEADER}\n${ELM}\n${OAK.slice(0, OAK.indexOf(".5"))}`);
        expect(report).toEqual(["Row 3 skipped: the file ends in the middle of it."]);
    });
});

test("a Redfin-style download keeps homes for sale and reports the rest by row", () => {
    const { homes, report, withdrawn } = readListings(
        [
            "SALE TYPE,PROPERTY TYPE,ADDRESS,CITY,STATE OR PROVINCE,ZIP OR POSTAL CODE,PRICE,BEDS,BATHS,LOCATION,SQUARE FEET,$/SQUARE FEET,STATUS,SOURCE,MLS#",
            '"A note from the listing service"',
            "MLS Listing,Condo/Co-op,3 Weir Walk,Kent,OH,44240,199000,2,1,Riverside,800,249,Active,An MLS,1",
            "MLS Listing,Multi-Family (2-4 Unit),5 Weir Walk,Kent,OH,44240,299000,4,2,,,,Contingent,An MLS,2",
            "MLS Listing,Vacant Land,0 Weir Walk,Kent,OH,44240,50000,,,,,,Active,An MLS,3",
            "PAST SALE,Townhouse,7 Weir Walk,Kent,OH,44240,250000,3,2,,,,,An MLS,4",
        ].join("\n"),
    );
    expect(homes).toMatchObject([
        { type: "condo", sqft: 800, words: expect.stringContaining(" riverside ") },
        { type: "other", status: "pending" },
    ]);
    expect(report).toEqual(["Row 5 skipped: land.", "Row 6 skipped: sold."]);
    expect(withdrawn).toHaveLength(2);
});

describe("RESO JSON", () => {
    test("counts half baths and takes the first photo by its order", () => {
        const Media = [
            { MediaURL: "https://example.com/plan.pdf", Order: 0, MediaCategory: "Document" },
            { MediaURL: "https://example.com/2.jpg", Order: 2 },
            { MediaURL: "https://example.com/1.jpg", Order: 1 },
        ];
        expect(
            reso({
                BathroomsHalf: 1,
                BathroomsTotalInteger: 3,
                PropertySubType: "SingleFamilyResidence",
                Media,
            }).homes,
        ).toMatchObject([{ baths: 2.5, type: "house", photoUrl: "https://example.com/1.jpg" }]);
    });

    test("leaves out what must not be shown", () => {
        const { homes, report } = reso(
            { PropertyType: "ResidentialLease" },
            { InternetEntireListingDisplayYN: false },
            { StandardStatus: "Closed" },
            { StandardStatus: "Withdrawn" },
            { PropertyType: "Commercial Sale" },
        );
        expect(homes).toEqual([]);
        expect(report).toEqual([
            "Listing 1 skipped: a rental.",
            "Listing 2 skipped: marked not for display.",
            "Listing 3 skipped: sold.",
            "Listing 4 skipped: off the market.",
            "Listing 5 skipped: not a home.",
        ]);
    });

    test("a seller's hidden address is neither stored nor searchable", () => {
        expect(JSON.stringify(reso({ InternetAddressDisplayYN: false }).homes)).not.toMatch(
            /plover/i,
        );
    });

    test("builds an address from its parts", () => {
        const parts = {
            StreetNumber: 60,
            StreetName: "Plover",
            StreetSuffix: "Path",
            StreetDirSuffix: "NE",
            UnitNumber: "6",
        };
        expect(reso({ UnparsedAddress: null, ...parts }).homes[0].address).toBe(
            "60 Plover Path NE Unit 6",
        );
    });
});

test.each([
    ["", "It is empty."],
    [`${HEADER}\n`, "It has no listings."],
    ["address,city,beds,baths\n1 Elm St,Kent,3,2\n", "no column for price (or ListPrice)."],
    ["name,email\nAl,al@example.com\n", "no column for address"],
    [`${HEADER},Price\n${OAK},1\n`, "two columns named price"],
    [`${CLEAN}9,"1 Elm St\n`, "quotation mark after row 3"],
    [`${HEADER}\n${OAK.replace("289900", "?")}\n`, "No row of it can be read.\nRow 2 skipped"],
    ['{"value": [{"ListingKey": "K', "not valid JSON"],
    ['{"name": "a package"}', 'no "value" list'],
    ['{"value": [{"MemberKey": "M1"}]}', "no field for address"],
])("the wrong file %j is refused with what is missing", (text, message) => {
    expect(() => readListings(text)).toThrow(message);
});

test("whatever a cell or field holds gives a sound home, a report or a clear refusal", () => {
    const oddText = fc.oneof(
        fc.string({ unit: "binary" }),
        fc.string({ unit: fc.constantFrom(...'0123456789.,$-ekKM ";\t\n\0') }),
        fc.constantFrom("__proto__", "constructor", "NaN", "Infinity", "1e999"),
    );
    const inCsv = fc.tuple(fc.nat(11), oddText).map(
        ([at, cell]) =>
            () =>
                withRow(OAK.split(",").with(at, cell).join()),
    );
    const FIELDS =
        "ListingKey ListPrice BedroomsTotal BathroomsHalf LivingArea UnparsedAddress City Media StandardStatus PropertyType PropertySubType";
    const inJson = fc
        .tuple(
            fc.constantFrom(...FIELDS.split(" ")),
            fc.oneof(oddText, fc.jsonValue({ maxDepth: 2 })),
        )
        .map(
            ([name, value]) =>
                () =>
                    reso({}, { [name]: value }),
        );
    const property = fc.property(fc.oneof(inCsv, inJson), (read) => {
        let homes;
        try {
            ({ homes } = read());
        } catch (error) {
            return void expect(error).toBeInstanceOf(CommandError);
        }
        for (const { price, beds, baths, sqft, ...texts } of homes) {
            expect(
                [price, beds, baths * 100, sqft ?? 0]
                    .map(Math.round)
                    .every((n) => n >= 0 && n <= 1e10),
            ).toBe(true);
            expect([price, beds, sqft ?? 0].every(Number.isInteger)).toBe(true);
            expect(
                Object.values(texts).every(
                    (text) => typeof text === "string" && !text.includes("\0"),
                ),
            ).toBe(true);
        }
    });
    fc.assert(property, { seed: 7, numRuns: Number(process.env.FUZZ_REQUESTS ?? 1000) });
});
