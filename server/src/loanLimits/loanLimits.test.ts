import { writeFileSync } from "node:fs";
import path from "node:path";
import { LOAN_LIMITS } from "@mortgage/core/finance/programs/loanLimits";
import { beforeEach, describe, expect, it } from "vitest";
import { HARRIS, hudFile, hudUpload, TRAVIS } from "../../test/hudFiles";
import { emptyInstallation, serve, testFolder } from "../../test/operations/installation";
import { runCommand } from "../../test/process";
import { newTeam, serverForFile } from "../../test/server";
import { countyName } from "./countyNames";
import { readHudFile } from "./readHudFile";

const server = await serverForFile();
const { officer, borrower } = await newTeam(server);
const { year, floor, ceiling } = LOAN_LIMITS;
const NONE = { fha: null, conforming: null, fhaYear: null, conformingYear: null };
const TRAVIS_LIMITS = [900_000, 1_200_000, 1_500_000, 1_800_000];
const WHOLE = hudFile({ year });
const LINES = WHOLE.split("\r\n");

const load = (file: Parameters<typeof hudUpload>[0]) =>
    officer.attempt("POST /loan-limits/files", hudUpload(file));
const limitsIn = (state: string, county: string) =>
    borrower.call("GET /loan-limits", { query: { state, county } });
const read = (text: string) => readHudFile(Buffer.from(text));

beforeEach(async () => void (await server.services.db.deleteFrom("countyLimits").execute()));

describe("a county's limits", () => {
    it("are null until a file of that kind has the county", async () => {
        expect(await limitsIn("TX", "453")).toEqual(NONE);
        expect((await load(WHOLE)).json()).toEqual({ kind: "fha", year, counties: 2 });
        expect(await limitsIn("tx", "453")).toEqual({ ...NONE, fha: TRAVIS_LIMITS, fhaYear: year });
        expect(await limitsIn("OH", "453")).toEqual(NONE);
    });

    it("from a past year never lower the built-in floor", async () => {
        const counties = [HARRIS, TRAVIS, { ...TRAVIS, place: "AK020" }];
        await load(hudFile({ kind: "conforming", year: year - 2, counties }));
        expect(await limitsIn("TX", "201")).toMatchObject({
            conforming: floor.conforming,
            conformingYear: year - 2,
        });
        expect((await limitsIn("TX", "453")).conforming).toEqual(TRAVIS_LIMITS);
        expect((await limitsIn("AK", "020")).conforming).toEqual(ceiling);
    });

    it("are replaced by the same year or a later one, and the other kind stays", async () => {
        await load(hudFile({ kind: "conforming", year: year - 1 }));
        await load(WHOLE);
        await load(hudFile({ year, counties: [{ ...TRAVIS, oneUnit: 910_000 }] }));
        expect((await limitsIn("TX", "453")).fha![0]).toBe(910_000);
        expect((await limitsIn("TX", "201")).fha).toBeNull();
        await Promise.all([year + 1, year, year + 1].map((year) => load(hudFile({ year }))));
        expect((await borrower.call("GET /loan-limits/files")).items).toEqual([
            { kind: "conforming", year: year - 1, counties: 2 },
            { kind: "fha", year: year + 1, counties: 2 },
        ]);
    });

    it("are asked for by a three-digit code", async () => {
        const query = { state: "TX", county: "Travis" };
        const reply = await borrower.attempt("GET /loan-limits", { query });
        expect([reply.statusCode, reply.json().fields]).toEqual([
            400,
            { county: expect.stringContaining("three-digit") },
        ]);
    });
});

it.each([
    ["an older year", hudFile({ year: year - 1 }), `older than those already loaded, for ${year}`],
    ["a year far ahead", hudFile({ year: 2099 }), "dated 2099"],
    ["nothing", "", "empty"],
    ["a web page", "<html><body>Not found</body></html>\n", "not one of HUD's"],
    ["something huge", WHOLE.repeat(6000), "not one of HUD's"],
    ["UTF-16", new Uint8Array(Buffer.from(`\uFEFF${WHOLE}`, "utf16le")), "save it as UTF-8"],
    ["another program", WHOLE.replaceAll("203B", "HECM"), 'program "HECM"'],
    ["both kinds", WHOLE + hudFile({ kind: "conforming" }), "mixes FHA and conforming"],
    ["no floor row", LINES.toSpliced(1, 1).join("\n"), "nation's floor"],
    ["no county", hudFile({ counties: [] }), "no counties"],
    ["a shifted line", WHOLE.replace("NON-METRO", "NON-METRO "), "Line 3 is not in"],
    ["a lost figure", WHOLE.replace("1500000" + "1800000TX", "0000000" + "1800000TX"), "line 4"],
    ["a county twice", hudFile({ counties: [TRAVIS, { ...HARRIS, place: "TX453" }] }), "3 and 4"],
    ["its end lost", `${LINES.slice(0, 3).join("\r\n")}\r\n`, "cut off"],
])("a file with %s is refused with the cause, and changes nothing", async (_, file, cause) => {
    await load(hudFile({ year, counties: [{ ...TRAVIS, oneUnit: 777_000 }] }));
    const reply = await load(file);
    expect([400, 409]).toContain(reply.statusCode);
    expect(reply.json().message).toContain(cause);
    expect((await limitsIn("TX", "453")).fha![0]).toBe(777_000);
});

it("refuses a request that holds no file", async () => {
    const reply = await officer.attempt("POST /loan-limits/files");
    expect([reply.statusCode, reply.json().message]).toEqual([
        400,
        expect.stringContaining("multipart"),
    ]);
});

it("refuses a file cut at any byte before its blank last line", () => {
    for (let end = 0; end <= WHOLE.length - 177; end++)
        expect(() => read(WHOLE.slice(0, end)), `cut at ${end}`).toThrow();
});

it.each<[string, (text: string) => string]>([
    ["Unix line ends", (text) => text.replaceAll("\r", "")],
    ["old Mac line ends", (text) => text.replaceAll("\n", "")],
    ["a byte order mark", (text) => `\uFEFF${text}`],
    ["trimmed lines", (text) => text.replace(/ +\r/g, "\r")],
    ["more blank lines", (text) => `${text}\n\n`],
    ["both ends trimmed", (text) => text.trim()],
])("reads a file saved with %s alike", (_, save) => {
    const text = hudFile({ counties: [TRAVIS, { ...HARRIS, place: "WY045", name: "WESTON" }] });
    expect(read(save(text))).toEqual(read(text));
});

it("lists a state's counties by name, from both files", async () => {
    const alaskan = [
        { ...TRAVIS, place: "AK198", name: "PRINCE OF WALES" },
        { ...TRAVIS, place: "AK201", name: "PRINCE OF WALES" },
    ];
    await load(hudFile({ counties: [TRAVIS, ...alaskan] }));
    await load(hudFile({ kind: "conforming", counties: [TRAVIS, HARRIS] }));
    const countiesOf = async (state: string) =>
        (await borrower.call("GET /loan-limits/counties", { query: { state } })).items;
    expect(await countiesOf("TX")).toEqual([
        { code: "201", name: "Harris", limits: await limitsIn("TX", "201") },
        { code: "453", name: "Travis", limits: await limitsIn("TX", "453") },
    ]);
    expect(await countiesOf("AK")).toMatchObject([{ code: "198", name: "Prince of Wales-Hyder" }]);
    expect(await countiesOf("OH")).toEqual([]);
});

it.each([
    ["MD", "PRINCE GEORGE'S", "Prince George's"],
    ["IA", "O'BRIEN", "O'Brien"],
    ["TX", "MCLENNAN", "McLennan"],
    ["GA", "DEKALB", "DeKalb"],
    ["FL", "MIAMI-DADE", "Miami-Dade"],
    ["MT", "LEWIS AND CLARK", "Lewis and Clark"],
    ["LA", "EAST BATON ROUG", "East Baton Rouge"],
    ["VA", "FALLS CHURCH CI", "Falls Church City"],
    ["AK", "BETHEL CENSUS A", "Bethel"],
    ["AK", "SITKA CITY AND", "Sitka"],
    ["AK", "KODIAK ISLAND B", "Kodiak Island"],
])("shows %s's %s as %s", (state, hudName, name) => {
    expect(countyName(state, hudName)).toBe(name);
});

it("the command reaches a running server's open screens, and a backup keeps what it loaded", async () => {
    const env = await emptyInstallation();
    const reader = await (await serve(env)).person("borrower");
    const [file, archive] = ["limits.txt", "backup.zip"].map((name) =>
        path.join(testFolder(), name),
    );
    const importFile = () => runCommand(["limits", "import", file], env);
    expect(await importFile()).toMatchObject({
        code: 1,
        err: expect.stringContaining("There is no such file."),
    });

    const since = (await reader.call("GET /notifications")).nextCursor!;
    writeFileSync(file, WHOLE);
    expect(await importFile()).toMatchObject({
        code: 0,
        out: expect.stringContaining(`Loaded FHA limits: 2 counties for ${year}.`),
    });
    const { stale } = await reader.call("GET /notifications", { query: { since } });
    expect(stale).toContainEqual({ topic: "rates", loanId: null });

    await runCommand(["backup", archive], env);
    const restored = await emptyInstallation();
    await runCommand(["restore", archive], restored);
    writeFileSync(file, hudFile({ year: year - 1 }));
    expect(await runCommand(["limits", "import", file], restored)).toMatchObject({
        code: 1,
        err: expect.stringMatching(/^Nothing was imported from .* older than/),
    });
});
