import { expect, test } from "vitest";
import { loanWithCondition } from "../../test/documents";
import { newTeam, serverForFile } from "../../test/server";
import { samplePdf } from "../demo/sampleDocuments";
import { readingsOf } from "./store";

const server = await serverForFile();

test("an upload waits, and is then read", async () => {
    const team = await newTeam(server);
    const { loan } = await loanWithCondition(team);
    const file = await samplePdf({ title: "Letter" });
    const { id } = await team.borrower.call("POST /documents", { form: { loanId: loan.id, file } });
    expect((await readingsOf(server.services, loan.id)).get(id)?.state).toBe("waiting");
    await server.readFiles();
    expect((await readingsOf(server.services, loan.id)).get(id)).toMatchObject({
        state: "done",
        reading: { kind: "other" },
    });
});
