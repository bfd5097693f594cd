import { submittedLoan } from "../../src/demo/application";
import { pdfOf } from "../documents";
import { estimatePdf } from "../estimates";
import { type AccessCases, onLoan, SIGNED_IN, type World } from "./cases";

async function missent({ borrower, officer, server }: World) {
    const form = { loanId: (await submittedLoan(borrower)).id, notice: "loan_estimate" } as const;
    const { id } = await officer.call("POST /documents", {
        form: { ...form, file: await estimatePdf({}, [1]) },
    });
    await server.readFiles();
    return { params: { id } };
}

export default {
    "POST /estimates/read": {
        ...SIGNED_IN,
        prepare: async () => ({ form: { file: await pdfOf() } }),
    },
    "GET /loans/:id/sent-checks": {
        ...onLoan("officer"),
        prepare: async ({ borrower }) => ({ params: { id: (await submittedLoan(borrower)).id } }),
    },
    "DELETE /documents/:id/missent": { ...onLoan("officer"), prepare: missent },
    "POST /documents/:id/missent/dismiss": { ...onLoan("officer"), prepare: missent },
} satisfies AccessCases;
