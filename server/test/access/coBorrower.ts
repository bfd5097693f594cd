import { submittedLoan } from "../../src/demo/application";
import { onLoan, type AccessCases, type World } from "./cases";

const body = { name: "Noor Haddad", email: "noor@example.com" };

async function couple({ borrower }: World) {
    return { params: { id: (await submittedLoan(borrower, { sample: "selfEmployedCouple" })).id } };
}

/** Someone else's draft invites the team's borrower. */
async function invited({ server, borrower }: World) {
    const host = await server.person("borrower");
    const { id } = await host.call("POST /loans");
    const { name, email } = borrower.user;
    await host.call("POST /loans/:id/co-borrower", { params: { id }, body: { name, email } });
    return { params: { loanId: id } };
}

const INVITEE = { borrower: 200, agent: 404, officer: 404, stranger: 404, prepare: invited };

export default {
    "GET /loans/:id/co-borrower": { ...onLoan("borrower", "officer"), prepare: couple },
    "POST /loans/:id/co-borrower": {
        ...onLoan("borrower", "officer"),
        prepare: async (world) => ({ ...(await couple(world)), body }),
    },
    "DELETE /loans/:id/co-borrower": { ...onLoan("borrower", "officer"), prepare: couple },
    "GET /me/invitations/:loanId": INVITEE,
    "POST /me/invitations/:loanId": INVITEE,
    "DELETE /me/invitations/:loanId": INVITEE,
} satisfies AccessCases;
