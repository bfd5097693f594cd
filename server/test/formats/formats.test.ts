import { readdirSync } from "node:fs";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { describe, expect, test } from "vitest";
import { activeStaff } from "../../src/accounts/officers";
import { enrol } from "../../src/demo/people";
import { everythingStored } from "../decrypted";
import { FIXTURES, openFixture, recordedIn, SOURCES } from "./fixtures";
import { readAgain } from "./answers";

describe.each(readdirSync(FIXTURES))("what was stored in %s opens whole", (name) => {
    test.each(SOURCES)("from its %s", async (source) => {
        const { app, services } = await openFixture(name, source);
        const managers = activeStaff(services.db).where("managesStaff", "=", 1);
        expect(await managers.execute()).toHaveLength(1);
        const answers = await readAgain(app, recordedIn(name));
        expect(answers).toMatchObject(recordedIn(name).answers);
        expect(await everythingStored(services)).toContain("Homeowner's insurance");
        const conditions = Object.keys(answers)
            .filter((key) => /^officer.*conditions$/.test(key))
            .flatMap((key) => answers[key].items);
        expect(
            Object.fromEntries(conditions.map(({ title, template }) => [title, template])),
        ).toMatchObject({
            "Gift letter": "giftLetter",
            "Homeowner's insurance": "insurance",
        });
    });
});

test("a co-borrower whom 0.1.0 listed can join, and finds which conditions are theirs", async () => {
    const { app, services } = await openFixture("0.1.0", SOURCES[0]);
    const { email, birthDate } = sampleApplication("selfEmployedCouple").people.coBorrower!;
    const noor = await enrol(app, services, { role: "borrower", name: "Noor Haddad", email });
    const [{ loanId }] = (await noor.call("GET /home")).invitations;
    await noor.call("POST /me/invitations/:loanId", { params: { loanId }, body: { birthDate } });
    const { items } = await noor.call("GET /loans/:id/conditions", { params: { id: loanId } });
    const owners = Object.fromEntries(items.map(({ title, who }) => [title, who]));
    expect(owners).toMatchObject({ "Photo ID: Noor": "coBorrower", "Photo ID: Elias": "borrower" });
    expect(Object.values(owners)).toContain(null);
});
