import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { expect, test } from "vitest";
import { serverForFile } from "../../test/server";
import { freezeScenarioSheets } from "./scenarioSheets";

const server = await serverForFile();

test("an old scenario gets the rate sheet only if it was made since that was published", async () => {
    const { db, cipher } = server.services;
    const officer = await server.person("officer");
    const publish = (taxRate: number) =>
        officer.call("PUT /rate-sheet", { body: { ...EXAMPLE_RATE_SHEET, taxRate } });
    const { updatedAt } = await publish(2);
    const ownerId = officer.user.id;
    for (const [id, createdAt] of [
        ["before", "2020-01-01T00:00:00.000Z"],
        ["since", updatedAt!],
    ]) {
        const inputs = { oldPayment: 2, newPayment: 1 };
        const result = { monthlySavings: 1, breakEvenMonths: 0, lifetimeDifference: null };
        const sealed = cipher.seal(
            { kind: "refi", name: id, inputs, result },
            `scenario/${ownerId}/${id}`,
        );
        await db
            .insertInto("scenarios")
            .values({ ownerId, id, position: id, sealed, createdAt })
            .execute();
    }

    await freezeScenarioSheets(db, async () => cipher);
    await publish(3);
    const { items } = await officer.call("GET /scenarios");
    expect(items.map(({ name, sheet }) => [name, sheet?.taxRate])).toEqual([
        ["since", 2],
        ["before", undefined],
    ]);
});
