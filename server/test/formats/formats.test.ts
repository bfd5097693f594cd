import { readdirSync } from "node:fs";
import { describe, expect, test } from "vitest";
import { FIXTURES, openFixture, recordedIn, SOURCES } from "./fixtures";
import { readEverything } from "./readEverything";

describe.each(readdirSync(FIXTURES))("what was stored in %s opens whole", (name) => {
    test.each(SOURCES)("from its %s", async (source) => {
        const { app } = await openFixture(name, source);
        expect(await readEverything(app)).toMatchObject(recordedIn(name).answers);
    });
});
