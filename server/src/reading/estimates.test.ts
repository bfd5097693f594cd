import { expect, test } from "vitest";
import { pdfOf } from "../../test/documents";
import { estimatePdf } from "../../test/estimates";
import { newTeam, serverForFile } from "../../test/server";
import { countAttempt } from "../platform/attempts";
import { ESTIMATES_READ } from "./estimates";

const server = await serverForFile();
const READ = "POST /estimates/read";

test("reads an estimate for anyone signed in, and keeps nothing of it", async () => {
    const { agent } = await newTeam(server);
    const headers = { "idempotency-key": "the-same-key" };
    const first = await agent.call(READ, { form: { file: await estimatePdf() }, headers });
    expect(first.pages).toBeUndefined();
    expect(first).toMatchObject({
        kind: "loan_estimate",
        borrowers: "Dana Whitfield and Omar Haddad",
    });
    expect(first.terms).toEqual({
        ...{ loanAmount: 360_000, rate: 6.375, principalAndInterest: 2245.93 },
        ...{ originationCharges: 2950, closingCosts: 9855, cashToClose: 44_855, apr: 6.712 },
    });

    const form = {
        file: await estimatePdf({ kind: "closing_disclosure" }, [1]),
        withPages: "true",
    };
    const again = await agent.call(READ, { form, headers });
    expect(again).toMatchObject({ kind: "closing_disclosure", missingPages: [2, 3, 5] });
    expect(again.pages).toHaveLength(1);
    expect(await server.services.db.selectFrom("documents").select("id").execute()).toEqual([]);
});

test("gives blanks for another document, refuses what is no document, and has a limit", async () => {
    const { borrower } = await newTeam(server);
    const other = await borrower.call(READ, { form: { file: await pdfOf(), withPages: "true" } });
    expect(other).toMatchObject({ kind: null, terms: { rate: null }, pages: [] });
    const form = { file: new File(["hello"], "estimate.pdf") };
    expect((await borrower.attempt(READ, { form })).body).toContain("file_wrong_kind");

    for (let count = 2; count < ESTIMATES_READ.most; count++)
        await countAttempt(server.services, ESTIMATES_READ, borrower.user.id);
    expect((await borrower.attempt(READ, { form })).status).toBe(429);
});
