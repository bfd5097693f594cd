import { dayOf } from "@mortgage/core/time/days";
import { sampleStatement } from "../../src/demo/sampleDocuments";
import { loanWithCondition, pdfOf } from "../documents";
import { onLoan, type AccessCases, type World } from "./cases";

const EVERYONE = onLoan("borrower", "agent", "officer");
const NOT_THE_AGENT = onLoan("borrower", "officer");

async function document(world: World) {
    const { upload } = await loanWithCondition(world);
    return { params: { id: (await upload()).id, page: "1" } };
}

async function answered(world: World) {
    const { upload, params } = await loanWithCondition(world);
    await upload();
    return { params };
}

export default {
    "POST /documents": {
        ...EVERYONE,
        prepare: async (world) => ({
            form: { ...(await loanWithCondition(world)).target, file: await pdfOf() },
        }),
    },
    "POST /loans/:id/deliveries/:deliveryId/finish": {
        ...EVERYONE,
        prepare: async (world) => ({
            params: { ...(await answered(world)).params, deliveryId: "a" },
        }),
    },
    "GET /loans/:id/deliveries": { ...EVERYONE, prepare: answered },
    "GET /loans/:id/documents": { ...EVERYONE, prepare: answered },
    "GET /documents/:id": { ...EVERYONE, prepare: document },
    "GET /documents/:id/reading": { ...NOT_THE_AGENT, prepare: document },
    "GET /loans/:id/readings": { ...NOT_THE_AGENT, prepare: answered },
    "GET /documents/:id/file": { ...NOT_THE_AGENT, prepare: document },
    "GET /documents/:id/pages/:page": { ...NOT_THE_AGENT, prepare: document },
    "POST /documents/:id/review": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await document(world)), body: { decision: "accept" } }),
    },
    "POST /documents/:id/move": {
        ...NOT_THE_AGENT,
        prepare: async (world) => ({ ...(await document(world)), body: { conditionId: null } }),
    },
    "POST /documents/:id/send-anyway": {
        ...onLoan("borrower"),
        prepare: async (world) => ({ ...(await document(world)), body: { codes: ["blurred"] } }),
    },
    "POST /documents/:id/deposits/:depositId/ask": {
        ...onLoan("officer"),
        async prepare(world) {
            const { borrower, officer, server } = world;
            const { upload } = await loanWithCondition(world);
            const today = dayOf(server.services.now());
            const params = {
                id: (await upload(await sampleStatement(borrower.user.name, today))).id,
            };
            // The files of earlier rows need no reading.
            await server.services.db.deleteFrom("readings").where("id", "!=", params.id).execute();
            await server.readFiles();
            const { deposits } = await officer.call("GET /documents/:id/reading", { params });
            return { params: { ...params, depositId: deposits[0].id } };
        },
    },
    "POST /documents/:id/acknowledge": {
        ...onLoan("borrower"),
        async prepare(world) {
            const { loan } = await loanWithCondition(world);
            const { id } = await world.officer.call("POST /documents", {
                form: { loanId: loan.id, notice: "loan_estimate", file: await pdfOf() },
            });
            return { params: { id } };
        },
    },
    "DELETE /documents/:id": { ...onLoan("borrower"), prepare: document },
    "GET /loans/:id/conditions/:conditionId/pdf": { ...NOT_THE_AGENT, prepare: answered },
    "GET /loans/:id/documents/zip": { ...NOT_THE_AGENT, prepare: answered },
} satisfies AccessCases;
