import { writeFileSync } from "node:fs";
import path from "node:path";
import { recentChanges } from "@mortgage/core/listings/marks";
import type { Criteria } from "@mortgage/core/listings/search";
import { DAY, MINUTE } from "@mortgage/core/time/days";
import sharp from "sharp";
import { beforeEach, describe, expect, test } from "vitest";
import { runCommand } from "../../test/process";
import { serverForFile } from "../../test/server";
import type { Person } from "../demo/caller";
import { readListings } from "./import/readListings";
import { storeHomes } from "./import/storeHomes";

const server = await serverForFile();
const HEADER = "id,address,city,state,price,beds,baths,type,status";
const HOMES = [
    "1,12 Oak St,Kent,OH,350000,3,2,house,active",
    "2,5 Mill Ct,Kent,OH,200000,1,1,condo,active",
    "3,8 Bay Rd,Mystic,CT,500000,4,3,townhouse,pending",
];
const fileOf = (rows: string[]) => [HEADER, ...rows, ""].join("\n");
const load = (rows: string[]) => storeHomes(server.services, readListings(fileOf(rows)));
const many = (count: number) =>
    Array.from({ length: count }, (_, i) => `m${i},${i} Long Rd,Kent,OH,300000,3,2,house,active`);

let buyer: Person;
const found = async (query: Criteria = {}) =>
    (await buyer.call("GET /listings", { query } as never)).items.map((home) => home.address);
const alerts = async () => (await buyer.call("GET /notifications/inbox")).items;

beforeEach(async () => {
    await server.services.db.deleteFrom("listings").execute();
    await server.services.db.deleteFrom("savedSearches").execute();
    buyer = await server.person("borrower");
    await load(HOMES);
});

describe("searching", () => {
    test.each<[Criteria, string[]]>([
        [{}, ["8 Bay Rd", "5 Mill Ct", "12 Oak St"]],
        [{ location: "kent, ohio" }, ["5 Mill Ct", "12 Oak St"]],
        [{ location: "CT" }, ["8 Bay Rd"]],
        [{ location: "Mill Ct" }, ["5 Mill Ct"]],
        [{ location: "k_nt" }, []],
        [{ minPrice: 350_000, maxPrice: 350_000 }, ["12 Oak St"]],
        [{ minPrice: 350_000.01 }, ["8 Bay Rd"]],
        [{ minBeds: 3, type: "any" }, ["8 Bay Rd", "12 Oak St"]],
        [{ type: "condo" }, ["5 Mill Ct"]],
    ])("%j finds the homes that would raise its alert", async (criteria, addresses) => {
        expect(await found(criteria)).toEqual(addresses);
        await server.services.db.deleteFrom("listings").execute();
        await buyer.call("POST /saved-searches", { body: criteria });
        await load(HOMES);
        const counts = (await alerts()).map(({ title }) => parseInt(title));
        expect(counts).toEqual(addresses.length > 0 ? [addresses.length] : []);
    });

    test.each(["Kent, OH", "Kent"])("%j neither finds nor alerts for Kent St", async (location) => {
        await buyer.call("POST /saved-searches", { body: { location } });
        await load(["4,70 Kent St,Akron,OH,300000,3,2,house,active"]);
        expect([await found({ location }), await alerts()]).toEqual([
            ["5 Mill Ct", "12 Oak St"],
            [],
        ]);
    });

    test("blank filters match everything, and a price may be typed", async () => {
        const query = { location: "", minPrice: "", maxPrice: "$350,000", minBeds: "", type: "" };
        const { items } = await buyer.call("GET /listings", { query } as never);
        expect(items).toMatchObject([
            { price: 200_000 },
            { price: 350_000, beds: 3, baths: 2, status: "active" },
        ]);
    });

    test.each([
        { minPrice: "cheap" },
        { minBeds: 2.5 },
        { type: "castle" },
        { minPrice: 2, maxPrice: 1 },
    ])("%j is refused by field", async (query) => {
        const reply = await buyer.attempt("GET /listings", { query } as never);
        expect([reply.statusCode, Object.keys(reply.json().fields)]).toEqual([
            400,
            [Object.keys(query).at(-1)],
        ]);
    });

    test("pages cover every home once", async () => {
        await load(many(110));
        const ids = [];
        let cursor: string | undefined;
        do {
            const page = await buyer.call("GET /listings", {
                query: { location: "long rd", cursor },
            });
            ids.push(...page.items.map((home) => home.id));
            cursor = page.nextCursor ?? undefined;
        } while (cursor);
        expect([ids.length, new Set(ids).size]).toEqual([110, 110]);
    });
});

test("a second import updates and removes, and leaves alone what it does not name", async () => {
    const result = await load([
        HOMES[0].replace("350000", "340000"),
        HOMES[1].replace("active", "sold"),
    ]);
    expect(result).toMatchObject({ added: 0, updated: 1, removed: 1 });
    expect((await buyer.call("GET /listings")).items).toMatchObject([
        { price: 500_000 },
        { price: 340_000 },
    ]);
});

test("a home is marked for a week as new or cheaper, until its price rises or it is sold", async () => {
    const [{ id }] = (await buyer.call("GET /listings", { query: { location: "Oak" } })).items;
    const marks = async () =>
        recentChanges(
            await buyer.call("GET /listings/:id", { params: { id } }),
            Date.parse(server.services.now()),
        );
    const marksAt = async (price: string, status = "active") => {
        await load([HOMES[0].replace("350000", price).replace("active", status)]);
        return marks();
    };
    expect(await marks()).toEqual(["New"]);
    await server.advance(8 * DAY);
    expect(await marksAt("340000")).toEqual(["$10,000 lower"]);
    expect(await marksAt("340000", "pending")).toEqual(["$10,000 lower"]);
    expect(await marksAt("345000")).toEqual([]);
    await marksAt("300000");
    await server.advance(8 * DAY);
    expect(await marks()).toEqual([]);
    await load([HOMES[0].replace("active", "sold")]);
    expect((await buyer.attempt("GET /listings/:id", { params: { id } })).statusCode).toBe(404);
});

describe("saved searches", () => {
    const save = (body: Criteria & { alerts?: boolean }) =>
        buyer.call("POST /saved-searches", { body });

    test("saving one twice keeps one, and nobody else sees it", async () => {
        await save({ location: "Kent", maxPrice: 400_000 });
        await save({ location: "kent ", maxPrice: 400_000, alerts: false });
        expect((await buyer.call("GET /saved-searches")).items).toMatchObject([
            { location: "Kent", minPrice: null, maxPrice: 400_000, type: "any", alerts: false },
        ]);
        expect((await (await server.person("agent")).call("GET /saved-searches")).items).toEqual(
            [],
        );
    });

    test("the 51st is refused", async () => {
        for (let minBeds = 1; minBeds <= 50; minBeds++) await save({ minBeds });
        expect((await buyer.attempt("POST /saved-searches", { body: {} })).statusCode).toBe(409);
    });

    test("a large import makes one notification for each search with alerts on", async () => {
        const kent = await save({ location: "Kent" });
        await save({ location: "Mystic" });
        const quiet = await save({ minBeds: 3 });
        await buyer.call("PATCH /saved-searches/:id", {
            params: { id: quiet.id },
            body: { alerts: false },
        });
        await load(many(1200));
        expect(await alerts()).toMatchObject([
            {
                type: "listing",
                refId: kent.id,
                read: false,
                title: "1200 new homes for your saved search",
                body: "Kent",
            },
        ]);
    });

    test("imports within a minute add up in one notification, until it is read", async () => {
        await save({ location: "Kent" });
        await load(many(2));
        await load(many(5));
        const [first, ...others] = await alerts();
        expect([first.title, others]).toEqual(["5 new homes for your saved search", []]);
        await server.services.db.updateTable("notifications").set({ read: 1 }).execute();
        await load(many(6));
        expect((await alerts())[0].title).toBe("1 new home for your saved search");
    });

    test("a price that falls into range notifies once, however often it falls again", async () => {
        await save({ maxPrice: 300_000 });
        for (const price of ["320000", "299000", "299000", "280000"]) {
            await load([HOMES[0].replace("350000", price), HOMES[1]]);
            await server.advance(2 * MINUTE);
        }
        expect(await alerts()).toMatchObject([{ title: "1 new home for your saved search" }]);
    });

    test("an import that dies half way alerts when it is run again", async () => {
        await save({ location: "Kent" });
        const dying = storeHomes(server.services, readListings(fileOf(many(600))), () => {
            throw new Error("Killed");
        });
        await expect(dying).rejects.toThrow("Killed");
        await load(many(600));
        expect(await alerts()).toMatchObject([{ title: "600 new homes for your saved search" }]);
    });
});

test("the demo's pictures are JPEGs, and there are only so many", async () => {
    const picture = await server.nobody.call("GET /listing-drawings/:number", {
        params: { number: "3" },
    });
    expect(await sharp(picture).metadata()).toMatchObject({ format: "jpeg", width: 1080 });
    const missing = await server.nobody.attempt("GET /listing-drawings/:number", {
        params: { number: "99" },
    });
    expect(missing.statusCode).toBe(404);
});

describe("the command", () => {
    function importFile(content: string | Buffer) {
        const file = path.join(server.dataDir, "homes.csv");
        writeFileSync(file, content);
        return runCommand(["listings", "import", file], {
            DATA_DIR: path.join(server.dataDir, "command"),
        });
    }

    test("reads a byte-order mark and reports by row", async () => {
        const { code, out } = await importFile(
            `\ufeff${fileOf([HOMES[0], HOMES[1].replace("active", "sold")])}`,
        );
        expect([code, out]).toEqual([
            0,
            "Row 3 skipped: sold.\n1 added, 0 updated, 0 unchanged, 0 removed, 1 skipped. 0 alerts sent.\n",
        ]);
    });

    test("refuses text that it would garble", async () => {
        const { code, err } = await importFile(
            Buffer.from(fileOf([HOMES[0].replace("Oak", "Peña")]), "latin1"),
        );
        expect(code).toBe(1);
        expect(err).toMatch(/Nothing was imported .* "CSV UTF-8"/);
    });
});
