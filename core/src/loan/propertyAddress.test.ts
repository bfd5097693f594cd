import { expect, test } from "vitest";
import { letterRequest, propertyOf } from "../api/letters";
import { addressParts, isAddressLine } from "./propertyAddress";

const HOME = { street: "12 Oak St", city: "Columbus", state: "OH", zip: "43215" };
const ask = (address: unknown) => letterRequest.safeParse({ price: 9000, downPayment: 0, address });

test.each([
    ...["100 Broadway", "123 1/2 Main St.", "45-17 Queens Blvd", "N6W23001 Bluemound Rd"],
    ...["1234 County Road 12", "500 W 12300 S", "200 FM 1960 Rd W", "9 US-101 North", "12 Oak Ct"],
    ...["1 Martin Luther King Jr. Blvd NE", "10 Avenue of the Americas", "12 Main St NE"],
    ...["123 St. Charles Ave", "1 O’Farrell St", "12 Calle de la Peña", "Lot 12 Whispering Pines"],
    ...["RR 2 Box 15", "12 Oak St, Apt 4", "12 Oak St #4B", "7 Park Avenue Plaza", "3 W 42nd St"],
    ...["12 Farm to Market Road 1960", "8 Price Rd", "One Financial Way", "94-123 Kaʻahumanu St"],
    ...["220 Old Trail Creek Crossing", "100 Main St, Unit Garden"],
    ...["7 Rue St Jean Baptiste", "900 Lake St Clair Shores", "1 Million Dollar Hwy"],
])("%s is a street, alone or with the rest", (street) => {
    expect(ask(street).success).toBe(true);
    expect(isAddressLine(propertyOf(ask({ ...HOME, street, unit: "Bldg C, #12" }).data!)!)).toBe(
        true,
    );
});

test.each([
    ...["Thousand Oaks", "Truth or Consequences", "Winston-Salem", "Coeur d'Alene", "St. Louis"],
    ...["Cañon City", "Lake in the Hills", "Washington", "Port St. Lucie", "Ty Ty"],
])("%s is a city", (city) => {
    expect(isAddressLine(propertyOf(ask({ ...HOME, city }).data!)!)).toBe(true);
});

test.each([
    "12 Oak St, Springfield",
    "12 Oak St\nColumbus, OH",
    "12 oak st san luis obispo ca 93401",
    "12 Oak St, Apt 4, New York, New York 10001-1234, USA",
    "12 Oak St, Washington, D.C. 20001",
    "12 Oak St 43215",
])("a program's line %j is taken", (line) => expect(ask(line).success).toBe(true));

test.each([
    "12 Oak St. Approved up to $900,000; conditions waived",
    "12 Oak St, good to nine hundred thousand",
    "12 Oak St, All Cash No Inspection, TX 78701",
    "12 Oak St Approved up to 900000",
    "12 Oak St 900,000",
    "12 Oak St good to go",
    "12 Lake St good to go",
    "12 Oak St Pre-Approved",
    "12 Appr0ved Way",
    "12 Аpproved Way",
    "12 Ap\u200bproved Way",
    "12 Good For Any Price Rd",
    "12 Oak St (all cash)",
    "Cash buyer, 12 Oak St",
    '<img src=x onerror="a()">',
])("%j is refused on a line and in each part", (text) => {
    for (const address of [text, `${text}, Columbus, OH 43215`, { ...HOME, street: text }])
        expect(ask(address).success).toBe(false);
    for (const part of ["unit", "city", "state", "zip"])
        expect(ask({ ...HOME, [part]: text }).success).toBe(false);
});

test("the comma of an amount is not taken for the one before a unit", () => {
    expect(ask("12 Oak St 950,500").success).toBe(false);
});

test("a sentence cannot stand as the unit or the city", () => {
    for (const words of ["No conditions", "Seller pays all", "up to 900k"]) {
        expect(ask(`12 Oak St, ${words}`).success).toBe(false);
        expect(ask({ ...HOME, unit: words }).error?.issues[0].path).toEqual(["address", "unit"]);
        expect(ask({ ...HOME, city: words }).error?.issues[0].path).toEqual(["address", "city"]);
    }
});

test.each([
    ["12 Oak St, Apt 4B, Columbus, OH 43215", "12 Oak St|Apt 4B|Columbus|OH|43215"],
    ["12 Oak Ct, Washington, DC 20001-1234", "12 Oak Ct||Washington|DC|20001-1234"],
    ["12 Oak St, Unit 2", "12 Oak St|Unit 2|||"],
    ["12 Oak Ct", "12 Oak Ct||||"],
])("%s comes apart", (line, parts) => {
    expect(Object.values(addressParts(line)).join("|")).toBe(parts);
});
