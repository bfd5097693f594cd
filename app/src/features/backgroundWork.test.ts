import { fakeServer, killApp, signInAs, stopApp } from "../../test/fakeServer";

afterEach(stopApp);

test("a lost loan takes a begun signature and offer with it, though their screens never opened", async () => {
    const storage = () => require("@/data/storage/storage");
    const begun = {
        unsigned: [{ loanId: "L1", key: "D1", values: { signature: "Maya Okafor" } }],
        contracts: { L1: { typed: { price: 390_000 }, files: [] } },
    };
    fakeServer();
    const { id } = await signInAs();
    for (const [key, value] of Object.entries(begun)) await storage().saveStored(id, key, value);
    killApp();

    fakeServer();
    await signInAs();
    require("@/data/api/queries").prefetchQuery("GET /loans/:id", { params: { id: "L1" } });
    await jest.advanceTimersByTimeAsync(1000);
    expect(await storage().loadStored(id, "unsigned")).toEqual([]);
    expect(await storage().loadStored(id, "contracts")).toEqual({});
});
