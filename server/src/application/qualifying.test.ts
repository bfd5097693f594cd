import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { withValueAt } from "@mortgage/core/text/typed";
import { expect, test } from "vitest";
import { newTeam, serverForFile } from "../../test/server";

const server = await serverForFile();
const ROUTE = "GET /loans/:id/qualification";

/** $8,000 a month, a $400,000 house, $80,000 down and $120,000 in the bank, with no optional answer. */
async function apply(changes: Record<string, unknown> = {}, steps: readonly number[] = STEPS) {
    const team = await newTeam(server);
    const { name, email } = team.borrower.user;
    const answers = Object.entries({
        "income.borrower.jobs.0.pay": 96_000,
        "assets.accounts.0.balance": 120_000,
        "debts.debts": [],
        ...changes,
    }).reduce(
        (all, [path, value]) => withValueAt(all, path.split("."), value),
        sampleApplication("salaried", {
            name,
            email,
            price: 400_000,
            downPayment: 80_000,
            shareWithAgent: true,
        }),
    );
    const params = { id: (await team.borrower.call("POST /loans")).id };
    for (const step of STEPS.filter((each) => steps.includes(each))) {
        await team.borrower.call("PUT /loans/:id/application/:step", {
            params: { ...params, step: String(step) },
            body: { payload: answers[STEP_KEYS[step]], complete: true },
        });
    }
    return { ...team, params };
}

test("a draft is weighed as far as it goes", async () => {
    const [early, whole] = [await apply({}, [1]), await apply()];
    expect(await early.borrower.call(ROUTE, { params: early.params })).toMatchObject({
        verdict: "review",
        ltv: 80,
        debtRatio: null,
    });
    expect(await whole.borrower.call(ROUTE, { params: whole.params })).toMatchObject({
        verdict: "fits",
        debtRatio: 31.74,
        findings: [],
    });
});

test("what does not fit can be submitted, and is then told in full only to the officer", async () => {
    const { borrower, officer, agent, params } = await apply({
        "property.occupancy": "second_home",
    });
    const full = { verdict: "does_not_fit", debtsPerMonth: 1650, debtRatio: 52.37 };
    expect(await borrower.call(ROUTE, { params })).toMatchObject(full);

    await borrower.call("POST /loans/:id/submit", { params });
    expect(await officer.call(ROUTE, { params })).toMatchObject(full);
    const told = await borrower.call(ROUTE, { params });
    expect(told.findings.map(({ message }) => message)).toEqual([
        "Your loan officer will review your debts against your income.",
    ]);
    expect(JSON.stringify(told)).not.toContain("does_not_fit");
    await expect(agent.call(ROUTE, { params })).rejects.toThrow("403");
});
