import { submittedLoan } from "../../src/demo/application";
import { loanWithCondition } from "../documents";
import { OFFICERS, onLoan, type AccessCases, type World } from "./cases";

async function noted({ borrower, officer }: World) {
    const { id } = await submittedLoan(borrower);
    const body = { body: "Call the appraiser" };
    const note = await officer.call("POST /loans/:id/notes", { params: { id }, body });
    return { params: { id, noteId: note.id } };
}

export default {
    "GET /review-queue": OFFICERS,
    "POST /documents/:id/review/undo": {
        ...onLoan("officer"),
        async prepare(world) {
            const params = { id: (await (await loanWithCondition(world)).upload()).id };
            const body = { decision: "accept" } as const;
            await world.officer.call("POST /documents/:id/review", { params, body });
            return { params, body: {} };
        },
    },
    "GET /loans/:id/notes": { ...onLoan("officer"), prepare: noted },
    "POST /loans/:id/notes": {
        ...onLoan("officer"),
        prepare: async (world) => ({ ...(await noted(world)), body: { body: "Called" } }),
    },
    "DELETE /loans/:id/notes/:noteId": { ...onLoan("officer"), prepare: noted },
    "GET /leads": OFFICERS,
    "POST /leads/:id/nudge": {
        ...OFFICERS,
        stranger: [403, 403, 404],
        prepare: ({ borrower }) => ({ params: { id: borrower.user.id } }),
    },
} satisfies AccessCases;
