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
        async amend(step: 1 | 2 | 3 | 4, edit: (draft: any) => unknown) {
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
        expect(await list()).toEqual(
            before.map((old) => ({
                ...old,
                title: respell(old.title),
                whoName: old.whoName?.replace("Noor", "Nour") ?? null,
            })),
        );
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

async function allCleared() {
    const loan = await couple();
    for (const { title } of await loan.list()) await loan.patch(title, { status: "cleared" });
    const open = async () => (await loan.list()).filter(({ status }) => status !== "cleared");
    return { ...loan, open, cleared: await loan.list() };
}

const elsewhere = { street: "9 Elm Street", city: "Waco", state: "TX", zip: "76706" };
const gift = { kind: "cash_gift", source: "relative", amount: 60000, deposited: false };
const HOME = ["Purchase contract (2)", "Proof of earnest money (2)", "Homeowner's insurance (2)"];

test.each<[string, 1 | 2 | 3 | 4, (draft: any) => unknown, string[]]>([
    ["another house", 1, ({ property }) => (property.address = elsewhere), HOME],
    [
        "the house next door",
        1,
        ({ property }) => (property.address.street = "420 Alder Court"),
        HOME,
    ],
    ["a respelled street", 1, ({ property }) => (property.address.street = "418 Alder Ct"), []],
    ["a corrected ZIP code", 1, ({ property }) => (property.address.zip = "78665"), []],
    [
        "another business typed over the first",
        3,
        ({ income }) => (income.coBorrower.jobs[0].employer = "Taco Hut"),
        ["Business tax returns: Noor, Taco Hut", "Profit and loss statement: Noor, Taco Hut"],
    ],
    [
        "a second account of one name",
        4,
        ({ assets }) =>
            assets.accounts.unshift({ ...assets.accounts[0], id: "twin", balance: 2e5 }),
        ["Account statements: Lone Star Credit Union checking (2)"],
    ],
    ["a corrected balance", 4, ({ assets }) => (assets.accounts[0].balance += 120), []],
])("what is cleared stays so, and is asked for again after %s", async (_, step, edit, titles) => {
    const { list, amend, open, cleared } = await allCleared();
    await amend(step, edit);
    expect((await open()).map(({ title }) => title).sort()).toEqual(titles.toSorted());
    expect(await list()).toEqual(expect.arrayContaining(cleared));
});

test("a second gift, and a larger one, each need their own papers", async () => {
    const { amend, patch, open } = await allCleared();
    await amend(4, ({ assets }) => (assets.gifts = [{ ...gift, source: "employer" }]));
    for (const { title } of await open()) await patch(title, { status: "cleared" });
    await amend(4, ({ assets }) => assets.gifts.push({ ...gift, amount: 500, id: "second" }));
    const note = "For the gift of $500";
    expect(await open()).toMatchObject([{ note }, { note }]);
    await amend(4, ({ assets }) => (assets.gifts[0].amount = 90000));
    expect(await open()).toHaveLength(4);
});

test("a smaller gift needs a new letter, and keeps its proof of transfer", async () => {
    const { amend, patch, open } = await allCleared();
    await amend(4, ({ assets }) => (assets.gifts = [gift]));
    for (const { title } of await open()) await patch(title, { status: "cleared" });
    await amend(4, ({ assets }) => (assets.gifts[0].amount = 40000));
    expect(await open()).toMatchObject([
        { title: "Gift letter (3)", note: "For the gift of $40,000" },
    ]);
});

test("a house that is dropped and found again has its papers, and another does not", async () => {
    const { amend, open } = await allCleared();
    let first: unknown;
    await amend(1, ({ property }) => ([first, property.address] = [property.address, null]));
    await amend(1, ({ property }) => (property.address = elsewhere));
    expect(await open()).toHaveLength(3);
    await amend(1, ({ property }) => (property.address = first));
    expect(await open()).toEqual([]);
});
