import { submittedLoan } from "../../src/demo/application";
import { say, uploadAttachment } from "../messages";
import { onLoan, SIGNED_IN, type AccessCases, type World } from "./cases";

const READERS = onLoan("borrower", "agent", "officer");

async function thread({ borrower }: World) {
    return { params: { id: (await submittedLoan(borrower)).id } };
}

async function message(world: World, withFile = false) {
    const { id } = (await thread(world)).params;
    const attachmentKey = withFile ? await uploadAttachment(world.borrower, id) : undefined;
    const sent = await say(world.borrower, id, "Hello", { attachmentKey });
    return { params: { id, messageId: sent.id } };
}

export default {
    "GET /threads": SIGNED_IN,
    "GET /loans/:id/thread": { ...READERS, prepare: thread },
    "GET /loans/:id/messages": { ...READERS, prepare: thread },
    "POST /loans/:id/messages": {
        ...READERS,
        prepare: async (world) => ({ ...(await thread(world)), body: { body: "Hello" } }),
    },
    "POST /loans/:id/messages/read": {
        ...READERS,
        async prepare(world) {
            const { params } = await message(world);
            return { params, body: { messageId: params.messageId } };
        },
    },
    "POST /loans/:id/messages/:messageId/hide": {
        ...onLoan("borrower", "officer"),
        prepare: (world) => message(world),
    },
    "POST /loans/:id/messages/:messageId/settle": {
        ...onLoan("officer"),
        prepare: (world) => message(world),
    },
    "GET /loans/:id/messages/:messageId/attachment": {
        ...READERS,
        prepare: (world) => message(world, true),
    },
    "GET /loans/:id/messages/:messageId": { ...READERS, prepare: (world) => message(world) },
    "GET /loans/:id/messages/:messageId/attachment/pages/:page": {
        ...READERS,
        prepare: async (world) => ({
            params: { ...(await message(world, true)).params, page: "1" },
        }),
    },
} satisfies AccessCases;
