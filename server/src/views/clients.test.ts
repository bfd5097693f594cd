import { PAGE_SIZE } from "@mortgage/core/api/fields";
import { expect, test } from "vitest";
import { newTeam, serverForFile } from "../../test/server";
import { submittedLoan } from "../demo/application";
import { OFFERED_HOME, underContract } from "../demo/contracts";
import { advanceLoan } from "../demo/loans";

const server = await serverForFile();

test("live loans come first across pages, and a search finds only what the agent may see", async () => {
    const { officer, agent, borrower } = await newTeam(server);
    const client = (name: string) =>
        server.person("borrower", { name, agentId: agent.user.id, officerId: officer.user.id });
    const { id } = await submittedLoan(borrower, { stillLooking: true });
    const { closingDate } = await underContract({ borrower, officer }, id);
    const applied = await client("Łucja O’Brien");
    const params = await submittedLoan(applied);
    for (let made = 0; made < PAGE_SIZE; made++) await client("Open House");
    const past = await client("Pat Past");
    await advanceLoan(officer, (await submittedLoan(past)).id, "withdrawn");

    const first = await agent.call("GET /clients");
    const second = await agent.call("GET /clients", { query: { cursor: first.nextCursor! } });
    const all = [...first.items, ...second.items];
    expect(new Set(all.map((each) => each.id)).size).toBe(PAGE_SIZE + 3);
    expect([...all.slice(0, 2), all.at(-1)]).toMatchObject([
        { id: applied.user.id, address: null },
        { address: "27 Juniper Ln, Austin, TX 78745", loan: { id, closingDate } },
        { id: past.user.id },
    ]);

    const found = async (search: string) =>
        (await agent.call("GET /clients", { query: { search } })).items.map(({ name }) => name);
    expect(await found(" obrien, LUCJA")).toEqual([applied.user.name]);
    expect(await found("past")).toEqual([past.user.name]);
    expect(await found(OFFERED_HOME.street)).toEqual([borrower.user.name]);
    const contract = await officer.call("GET /loans/:id/contract", { params });
    expect(await found(contract.applied!.address!.street)).toEqual([]);
    const body = { price: 400_000, downPayment: 80_000, address: "9 Quill St, Austin, TX 78745" };
    const letter = await agent.call("POST /loans/:id/letters", { params, body });
    expect(await found("9 Quill Street")).toEqual([applied.user.name]);
    await agent.call("POST /letters/:id/withdraw", { params: letter });
    expect(await found("quill")).toEqual([]);
    await borrower.call("PUT /loans/:id/consent", { params: { id }, body: { consent: false } });
    expect(await found(OFFERED_HOME.street)).toEqual([]);
});
