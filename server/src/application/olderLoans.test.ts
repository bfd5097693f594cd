import { draftFrom } from "@mortgage/core/loan/application/steps";
import { expect, test } from "vitest";
import { openFixture, recordedIn } from "../../test/formats/fixtures";
import { Caller } from "../demo/caller";
import { DEMO_PASSWORD } from "../demo/stage";

test("a loan of 0.1.0 keeps its conditions through a respelling, and its payment while the sheet stood", async () => {
    const { tokens, ids } = recordedIn("0.1.0/awkward");
    const officer = new Caller((await openFixture("0.1.0/awkward", "backup")).app, tokens.Olive);
    const params = { id: ids["Pat's loan"] };
    const list = async () => (await officer.call("GET /loans/:id/conditions", { params })).items;
    const { items, signedCopy } = await officer.call("GET /loans/:id/application", { params });
    expect(signedCopy?.summary.at(-1)?.note).toContain("6.5%");

    const before = JSON.stringify(await list());
    const respell = (text: string) =>
        text.replaceAll("Lone Star", "Lonestar").replaceAll("Brightline", "Briteline");
    const { income, assets } = JSON.parse(respell(JSON.stringify(draftFrom(items))));
    await officer.call("POST /loans/:id/amendments", {
        params,
        body: { step: 3, payload: income },
    });
    await officer.call("POST /loans/:id/amendments", {
        params,
        body: { step: 4, payload: assets },
    });
    expect(before).toMatch(/Brightline.*Lone Star/);
    expect(JSON.stringify(await list())).toBe(respell(before));
});

test("a loan of 0.1.0 shows no payment as signed where the sheet has changed since", async () => {
    const { app } = await openFixture("0.1.0", "backup");
    const body = { email: "borrower@example.com", password: DEMO_PASSWORD };
    const borrower = new Caller(
        app,
        (await new Caller(app).call("POST /auth/verify", { body })).token,
    );
    const [{ id }] = (await borrower.call("GET /loans")).items;
    const { signedCopy } = await borrower.call("GET /loans/:id/application", { params: { id } });
    expect(signedCopy?.summary.slice(-2)).toMatchObject([
        { label: "Loan-to-value" },
        { label: "Estimated payment", value: "Not on record" },
    ]);
});

test("a loan of 0.1.0 is asked only for what an amendment adds", async () => {
    const { tokens, ids } = recordedIn("0.1.0/awkward");
    const officer = new Caller((await openFixture("0.1.0/awkward", "backup")).app, tokens.Olive);
    const params = { id: ids["Pat's loan"] };
    const list = async () => (await officer.call("GET /loans/:id/conditions", { params })).items;
    const before = await list();
    const { assets } = draftFrom(
        (await officer.call("GET /loans/:id/application", { params })).items,
    );
    const accounts = [...assets!.accounts!, { ...assets!.accounts![0], id: "twin" }];
    const body = { step: 4 as const, payload: { ...assets, accounts } };
    await officer.call("POST /loans/:id/amendments", { params, body });
    const after = await list();
    expect(after).toEqual(expect.arrayContaining(before));
    expect(after).toHaveLength(before.length + 1);
});
