import { samplePart, sendAddedPart } from "../../src/demo/addedCoBorrower";
import { submittedLoan } from "../../src/demo/application";
import { seatCoBorrower } from "../../src/demo/couple";
import { newTeam } from "../server";
import { onLoan, type AccessCases, type World } from "./cases";

/** Someone is being added to the team's loan, and has sent their part. */
async function sent({ server, borrower, officer }: World) {
    const { id } = await submittedLoan(borrower);
    const added = await server.person("borrower", { name: "Noor Haddad" });
    await seatCoBorrower(officer, id, added);
    await sendAddedPart(added, id);
    await borrower.call("POST /loans/:id/added-part/agree", { params: { id } });
    return { params: { id } };
}

/** The team's borrower is being added to someone else's loan. */
async function joining({ server, borrower }: World) {
    const host = await newTeam(server);
    const { id } = await submittedLoan(host.borrower);
    await seatCoBorrower(host.officer, id, borrower);
    const call = { params: { id }, body: { answers: samplePart(borrower.user) } };
    await borrower.call("PUT /loans/:id/added-part", call);
    return call;
}

const ADDED = { borrower: 200, agent: 404, officer: 404, stranger: 404 };

export default {
    "GET /loans/:id/added-part": { ...onLoan("borrower", "officer"), prepare: sent },
    "PUT /loans/:id/added-part": { ...ADDED, prepare: joining },
    "POST /loans/:id/added-part/send": {
        ...ADDED,
        prepare: async (world) => ({ params: (await joining(world)).params }),
    },
    "POST /loans/:id/added-part/agree": { ...onLoan("borrower"), prepare: sent },
    "POST /loans/:id/added-part/accept": { ...onLoan("officer"), prepare: sent },
    "POST /loans/:id/added-part/return": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await sent(world)), body: { note: "Add your job." } }),
    },
} satisfies AccessCases;
