import { fakeServer, signInAs, stopApp } from "../../../test/fakeServer";
import { paperRecorder } from "./recordPaper";

afterEach(stopApp);

test.each([
    ["the same day", "2027-01-04", 0],
    ["a corrected day", "2027-01-08", 1],
])("a lost reply, then %s: one record, of that day", async (_, sentOn, takenBack) => {
    const records = new Map<string, object>();
    const server = fakeServer({
        "POST /loans/:id/disclosures"({ body, idempotencyKey: sendingId = "" }) {
            if (records.has(sendingId)) return { sendingId };
            records.set(sendingId, { ...body, sendingId, who: "borrower" });
            if (server.callsTo("POST /loans/:id/disclosures").length > 1) return { sendingId };
            throw new Error("connection reset");
        },
        "GET /loans/:id/disclosures": () => ({ items: [...records.values()] }),
        "DELETE /loans/:id/disclosures/:sendingId": ({ params }) => ({
            ok: records.delete(params.sendingId),
        }),
    });
    await signInAs();
    const record = paperRecorder("L1");
    const paper = { kind: "closing_disclosure", by: "hand", sentOn: "2027-01-04" } as const;
    await expect(record(paper)).rejects.toMatchObject({ temporary: true });
    await record({ ...paper, sentOn });
    expect([...records.values()]).toMatchObject([{ sentOn }]);
    expect(server.callsTo("DELETE /loans/:id/disclosures/:sendingId")).toHaveLength(takenBack);
});
