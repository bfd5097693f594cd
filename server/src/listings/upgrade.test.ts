import { sql } from "kysely";
import { expect, onTestFinished, test } from "vitest";
import { scratchDatabase } from "../../test/database";
import { newTeam, startServer, TEST_KEY } from "../../test/server";
import { submittedLoan } from "../demo/application";
import { MIGRATIONS } from "../migrations";
import { refoldNames } from "../migrations/listingPlaces";
import { closeServices, memoryStorage, openServices, openStorage } from "../platform/open";
import { readSettings } from "../platform/settings";
import { testFolder } from "../../test/operations/installation";
import { readListings } from "./import/readListings";
import { storeHomes } from "./import/storeHomes";
import { searchListings, toFilter } from "./search";

const FILE = `address,neighborhood,city,state,zip,price,beds,baths,photoUrl,InternetAddressDisplayYN
70 Austin Street,Søren Park,Dallas,TX,75201,300000,3,2,https://127.0.0.1/1.jpg,
5 Oak Court,,Austin,TX,78701,300000,3,2,,no
`;
/** What release 0.1.0 stored for that file. */
const WORDS = " 70 austin street søren park dallas tx texas 75201 st @tx ";
const KEYS = [
    "address: 70 austin street dallas tx texas 75201 st @tx ",
    "address: 5 oak court austin tx texas 78701 ct @tx ",
];
const OLD_ROWS = sql`insert into listings values
    ('1', ${KEYS[0]}, '70 Austin Street', 'Dallas', 'TX', '75201', ${WORDS},
        30000000, 3, 2, null, 'other', 'https://127.0.0.1/1.jpg', 'active', '2027-01-01'),
    ('2', ${KEYS[1]}, 'Address on request', 'Austin', 'TX', '78701', ' austin tx texas 78701 @tx ',
        30000000, 3, 2, null, 'other', '', 'active', '2027-01-01')`;

test("homes that 0.1.0 stored are found as new ones are, name no outside host, and are not imported twice", async () => {
    const { url, drop } = await scratchDatabase();
    const settings = readSettings({
        DATA_DIR: testFolder(),
        DATA_KEY: TEST_KEY,
        DATABASE_URL: url,
    });
    const steps = {
        ...MIGRATIONS,
        "014-with-homes": async (db) => void (await OLD_ROWS.execute(db)),
    };
    const services = await openServices(
        settings,
        url ? openStorage(settings) : memoryStorage(),
        steps,
    );
    onTestFinished(() => closeServices(services).then(drop));
    const found = async (location: string) =>
        (await searchListings(services.db, toFilter({ location }))).items;

    expect(await found("Austin, TX")).toMatchObject([{ id: "2", listedAt: null }]);
    expect(await found("Soren Park, TX")).toMatchObject([
        { id: "1", photoUrl: expect.stringMatching(/^\/listing-photos\/1\//) },
    ]);
    expect(await storeHomes(services, readListings(FILE))).toMatchObject({
        added: 0,
        unchanged: 2,
    });
    const stored = await services.db.selectFrom("listings").selectAll().execute();
    expect(JSON.stringify(stored)).not.toMatch(/\boak\b/i);
});

test("a name as 0.1.0 kept it for search is found from an English keyboard", async () => {
    const server = await startServer();
    onTestFinished(() => server.close());
    const { borrower, officer } = await newTeam(server);
    await submittedLoan(borrower);
    await server.services.db.updateTable("loanMembers").set({ searchName: "łucja đang" }).execute();
    await refoldNames(server.services.db);
    const { items } = await officer.call("GET /pipeline", { query: { search: "Lucja Dang" } });
    expect(items).toHaveLength(1);
});
