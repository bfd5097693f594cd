import { submittedLoan } from "../../src/demo/application";
import { askByTemplate, GIVER_ANSWERS, shareGiftLink } from "../../src/demo/paperless";
import { say, uploadAttachment } from "../messages";
import { ANYBODY, onLoan, type AccessCases, type World } from "./cases";
import { submitted } from "./loans";

async function withGift({ borrower }: World) {
    return (await submittedLoan(borrower, { sample: "selfEmployedCouple" })).id;
}

async function linked(world: World) {
    const id = await withGift(world);
    return { params: { id, ...(await shareGiftLink(world.borrower, id)) }, body: GIVER_ANSWERS };
}

export default {
    "GET /loans/:id/paperless": { ...onLoan("borrower", "agent", "officer"), prepare: submitted },
    "POST /loans/:id/conditions/:conditionId/explanation": {
        ...onLoan("borrower"),
        async prepare(world) {
            const { id } = (await submitted(world)).params;
            const { id: conditionId } = await askByTemplate(world.officer, id, "explanation");
            const body = { text: "I was ill for three months.", signature: "Avery Stone" };
            return { params: { id, conditionId }, body };
        },
    },
    "POST /loans/:id/conditions/:conditionId/gift-link": {
        ...onLoan("borrower", "officer"),
        async prepare(world) {
            const id = await withGift(world);
            const { gifts } = await world.borrower.call("GET /loans/:id/paperless", {
                params: { id },
            });
            const [{ conditionId, giftId }] = gifts!;
            return { params: { id, conditionId }, body: { giftId, giver: "Rosa Stone" } };
        },
    },
    "DELETE /loans/:id/gift-links/:linkId": {
        ...onLoan("borrower", "officer"),
        prepare: async (world) => ({ params: (await linked(world)).params }),
    },
    "GET /gift/:token": {
        ...ANYBODY,
        prepare: async (world) => ({ params: (await linked(world)).params }),
    },
    "POST /gift/:token": { ...ANYBODY, prepare: linked },
    "GET /gift/:token/pdf": {
        ...ANYBODY,
        async prepare(world) {
            const call = await linked(world);
            await world.server.nobody.call("POST /gift/:token", call);
            return { params: call.params };
        },
    },
    "POST /loans/:id/messages/:messageId/file": {
        ...onLoan("borrower", "agent", "officer"),
        async prepare(world) {
            const { id } = (await submitted(world)).params;
            const { id: conditionId } = await askByTemplate(world.officer, id, "repairs");
            const attachmentKey = await uploadAttachment(world.agent, id);
            const { id: messageId } = await say(world.agent, id, "", { attachmentKey });
            return { params: { id, messageId }, body: { conditionId } };
        },
    },
} satisfies AccessCases;
