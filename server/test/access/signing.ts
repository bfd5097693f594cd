import { consentCodeOf, giveConsent } from "../../src/demo/signing";
import { giveDisclosures } from "../../src/demo/disclosures";
import { pdfOf } from "../documents";
import { onLoan, type AccessCases, type World } from "./cases";
import { submitted } from "./loans";

const signature = "Avery Stone";
const HIDDEN = { agent: 404 };

async function request(world: World) {
    const { id: loanId } = (await submitted(world)).params;
    await giveConsent(world.borrower, loanId);
    const { id } = await world.officer.call("POST /documents", {
        form: { loanId, notice: "other", asks: "signature", file: await pdfOf() },
    });
    return { params: { id }, body: { signature, note: "The rate is wrong" } };
}

async function disclosed(world: World) {
    const { params } = await submitted(world);
    await giveDisclosures(world.officer, params.id);
    const { today } = await world.officer.call("GET /loans/:id/timeline", { params });
    return { params, today };
}

export default {
    "GET /loans/:id/signing": { ...onLoan("borrower", "officer"), prepare: submitted },
    "GET /loans/:id/e-consent/pdf": { ...onLoan("borrower"), prepare: submitted },
    "POST /loans/:id/e-consent": {
        ...onLoan("borrower"),
        async prepare(world) {
            const { params } = await submitted(world);
            return { params, body: { code: await consentCodeOf(world.borrower, params.id) } };
        },
    },
    "DELETE /loans/:id/e-consent": { ...onLoan("borrower"), prepare: submitted },
    "POST /documents/:id/sign": { ...onLoan("borrower"), ...HIDDEN, prepare: request },
    "POST /documents/:id/decline": { ...onLoan("borrower"), ...HIDDEN, prepare: request },
    "POST /documents/:id/cancel": {
        ...onLoan("officer"),
        ...HIDDEN,
        prepare: async (world) => ({ params: (await request(world)).params }),
    },
    "GET /documents/:id/signed": {
        ...onLoan("borrower", "officer"),
        ...HIDDEN,
        async prepare(world) {
            const call = await request(world);
            await world.borrower.call("POST /documents/:id/sign", call);
            return { params: call.params };
        },
    },
    "POST /loans/:id/intent": { ...onLoan("borrower"), prepare: disclosed },
    "POST /loans/:id/intent/record": {
        ...onLoan("officer"),
        async prepare(world) {
            const { params, today } = await disclosed(world);
            return { params, body: { who: "borrower", by: "phone", givenOn: today } };
        },
    },
    "DELETE /loans/:id/intent/record": { ...onLoan("officer"), prepare: submitted },
    "POST /loans/:id/waiver": {
        ...onLoan("borrower"),
        async prepare(world) {
            const { params } = await disclosed(world);
            await giveConsent(world.borrower, params.id);
            return {
                params,
                body: { signature, statement: "Our home is sold at auction on Friday." },
            };
        },
    },
    "POST /loans/:id/waiver/record": {
        ...onLoan("officer"),
        async prepare(world) {
            const { params, today } = await disclosed(world);
            const scan = await world.officer.call("POST /documents", {
                form: { loanId: params.id, attachment: "true", file: await pdfOf() },
            });
            return { params, body: { documentId: scan.id, signedOn: today } };
        },
    },
} satisfies AccessCases;
