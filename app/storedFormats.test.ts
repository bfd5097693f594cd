import { routes } from "@mortgage/core/api/routes";
import { File } from "expo-file-system";
import { fakeServer, stopApp } from "./test/fakeServer";
import { setConnected } from "./test/phone";
import first from "./test/formats/0.1.0.json";
import { heldOnPhone, RECORDED, restorePhone, sendQueue } from "./test/formats/phoneState";
import "@/features/backgroundWork";
import { startData } from "@/data/session/signIn";
import { drafts } from "@/features/application/storage/drafts";
import { pagedKeyOf, queryClient, readKey } from "@/data/api/cache";
import { flushLane } from "@/data/outbox/jobs";
import { describeJob } from "@/data/outbox/kinds";
import { useOutbox } from "@/data/outbox/outbox";
import { readPicture, scannedPages } from "@/features/scan/storage/scannedPages";
import { composers } from "@/features/messages/storage/composer";
import { useSession } from "@/data/session/session";
import { loadStored } from "@/data/storage/storage";

afterEach(stopApp);

// If this fails, an update would lose what is on users' phones. Convert it; keep the fixture.
test("a phone as version 1 left it opens whole, and all its queued work is sent", async () => {
    const append = jest.spyOn(FormData.prototype, "append");
    const sentFiles = {};
    const server = fakeServer({
        "POST /loans": () => ({ id: "L1" }),
        "PUT /loans/:id/application/:step": ({ body }) => ({ ...body, step: 1, revision: 1 }),
        "POST /documents": async ({ body }) => {
            const index = append.mock.calls.findIndex(
                ([name], call) => name === "file" && append.mock.contexts[call] === body,
            );
            const { name, uri } = append.mock.calls[index][1];
            sentFiles[name] = await new File(uri).text();
            return { id: "D1" };
        },
        "POST /loans/:id/messages": () => ({ id: "M1", loanId: "L1" }),
        "PUT /scenarios/:id": ({ body }) => body,
    });
    await restorePhone(first);
    setConnected(false);
    await startData();

    expect(useSession.getState()).toMatchObject({
        status: "signedIn",
        user: { name: "Maya Okafor" },
    });
    expect(queryClient.getQueryData(pagedKeyOf("GET /threads")).pages[0].items[0].unread).toBe(2);
    expect((await drafts.read()).steps[1].payload).toEqual({ purpose: "purchase", price: 380000 });
    expect(await composers.read()).toMatchObject({
        L1: { body: "Half a thought", begunWith: [] },
    });
    expect(await loadStored("borrower-1", "preferences/lock")).toBe(true);
    const [scanned] = scannedPages({ loanId: "L1", conditionId: "C1" });
    expect([...(await readPicture(scanned.id, "photo"))]).toEqual([1, 2, 3]);
    const { jobs } = useOutbox.getState();
    expect(jobs.map((job) => describeJob(job).title)).toEqual([
        "Your application",
        "Pay stub.pdf",
        "Message with Gift letter.pdf",
        "Save a scenario",
    ]);

    setConnected(true);
    await Promise.all(jobs.map(({ lane }) => flushLane(lane)));
    const bodyOf = (route) => server.callsTo(route)[0].body;
    expect(bodyOf("PUT /loans/:id/application/:step").payload.price).toBe(380000);
    expect(bodyOf("PUT /scenarios/:id").inputs).toEqual({ amount: 300000, rate: 6, years: 30 });
    expect(bodyOf("POST /loans/:id/messages")).toMatchObject({
        body: "Here it is",
        hiddenFromAgent: true,
        readers: [],
        attachmentKey: "D1",
    });
    expect(sentFiles).toEqual({
        "Pay stub.pdf": "%PDF-1.4 stub %%EOF",
        "Gift letter.pdf": "%PDF-1.4 gift %%EOF",
    });
    expect(server.callsTo("POST /documents")[0].token).toBe("token-borrower-1");
});

test.each(RECORDED)(
    "a phone as $name left it holds the same, and sends the same",
    async (saved) => {
        await restorePhone(saved);
        setConnected(false);
        await startData();

        expect(await heldOnPhone()).toMatchObject(saved.held);
        const cached = queryClient
            .getQueryCache()
            .findAll({ predicate: ({ state }) => !!state.data });
        expect(cached).toHaveLength(saved.cachedReplies);
        // A reply that has gained a field needs a step in `cacheUpgrades`.
        for (const { queryKey, state } of cached)
            expect(state.data).toMatchObject(
                routes[readKey(queryKey).route].response.parse(state.data),
            );
        expect(await sendQueue()).toMatchObject(saved.sent);
    },
);
