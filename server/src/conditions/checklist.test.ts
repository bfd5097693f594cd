import { draftFrom } from "@mortgage/core/loan/application/steps";
import { describe, expect, test } from "vitest";
import { newTeam, serverForFile } from "../../test/server";
import { submittedLoan } from "../demo/application";

const server = await serverForFile();
const withoutIds = (payload: object) =>
    JSON.parse(JSON.stringify(payload, (key, value) => (key === "id" ? undefined : value)));

async function couple(send = (payload: object) => payload) {
    const { borrower, officer } = await newTeam(server);
    const params = { id: (await submittedLoan(borrower, { sample: "selfEmployedCouple" })).id };
    const list = async () => (await officer.call("GET /loans/:id/conditions", { params })).items;
    return {
        list,
        async patch(words: string, body: object) {
            const { id } = (await list()).find(({ title }) => title.includes(words))!;
            const at = { ...params, conditionId: id };
            return officer.call("PATCH /loans/:id/conditions/:conditionId", { params: at, body });
        },
        async amend(step: 2 | 3 | 4, edit: (draft: any) => unknown) {
            const { items } = await officer.call("GET /loans/:id/application", { params });
            const draft = draftFrom(items);
            edit(draft);
            const payload: any = send(Object.values(draft)[step - 1]);
            await officer.call("POST /loans/:id/amendments", { params, body: { step, payload } });
        },
    };
}

describe.each([
    ["with ids", undefined],
    ["without ids", withoutIds],
])("amendments sent %s", (_, send) => {
    test("a corrected spelling renames conditions and leaves all else as it was", async () => {
        const { list, patch, amend } = await couple(send);
        await patch("Lone Star", { note: "Both pages", dueDate: "2031-03-02" });
        await patch("Lone Star", { status: "cleared" });
        await patch("Profit and loss statement: Noor", { title: "Noor's P&L, signed" });
        const before = await list();
        await amend(4, (draft) => (draft.assets.accounts[0].institution = "Lonestar CU"));
        await amend(3, (draft) => (draft.income.coBorrower.jobs[0].employer = "Hadad Design"));
        await amend(2, (draft) => (draft.people.coBorrower.firstName = "Nour"));

        const respell = (title: string) =>
            title
                .replace("Lone Star Credit Union", "Lonestar CU")
                .replace("Haddad", "Hadad")
                .replace(": Noor", ": Nour");
        expect(await list()).toEqual(before.map((old) => ({ ...old, title: respell(old.title) })));
    });

    test("another bank is asked for afresh, and what was cleared stays", async () => {
        const { list, patch, amend } = await couple(send);
        await patch("Lone Star", { status: "cleared" });
        const other = { kind: "checking", institution: "Brazos Bank", balance: 120000 };
        await amend(4, (draft) => (draft.assets.accounts = [other]));
        expect((await list()).filter(({ title }) => title.startsWith("Account"))).toMatchObject([
            { title: "Account statements: Brazos Bank checking", status: "open" },
            { title: "Account statements: Lone Star Credit Union checking", status: "cleared" },
        ]);
    });
});

test("two accounts that swap names keep their own conditions, and twins share one", async () => {
    const { list, patch, amend } = await couple();
    const accounts = async () => (await list()).filter(({ title }) => title.startsWith("Account"));
    await amend(4, ({ assets }) => assets.accounts.push({ ...assets.accounts[0], id: "twin" }));
    expect(await accounts()).toHaveLength(1);
    await patch("Lone Star", { status: "cleared" });
    await amend(4, ({ assets }) => (assets.accounts[0].institution = "Brazos"));
    await amend(
        4,
        ({
            assets: {
                accounts: [a, b],
            },
        }) => ([a.institution, b.institution] = [b.institution, a.institution]),
    );
    expect(await accounts()).toMatchObject([
        { title: expect.stringContaining("Lone Star"), status: "open" },
        { title: expect.stringContaining("Brazos"), status: "cleared" },
    ]);
});
