import { expect } from "vitest";
import { confides, isDraft, membersOf, readsMessage, talks, type Message } from "../model";
import { action, type Actions } from "../walk";
import { fileNamed } from "./documents";

const SEND = "POST /loans/:id/messages";
const HIDE = "POST /loans/:id/messages/:messageId/hide";
const SETTLE = "POST /loans/:id/messages/:messageId/settle";
const READ = "POST /loans/:id/messages/read";

export default {
    "send a message": action(7, [SEND, "POST /documents"], async (walk) => {
        const loan = walk.pickLoan(() => true);
        const sender = walk.pick(membersOf(loan, talks));
        const { readers: now } = await walk.read(sender, "GET /loans/:id/thread", loan.id);
        const present = now.map(({ id }) => id);
        // A composer that was opened long ago, one that is up to date, or a program that names nobody.
        const earlier = loan.composers.get(sender) ?? [loan.borrower.id, loan.officer.id];
        const readers = walk.pick([earlier, earlier, present, undefined]);
        loan.composers.set(sender, present);
        const hiddenFromAgent = confides(sender, loan) && walk.chance(0.2);
        const { agent } = loan;
        const isShown =
            agent &&
            talks(agent, loan) &&
            (sender === agent || (readers ?? present).includes(agent.id));
        const message: Message = {
            id: "",
            sender,
            agent: isShown && !hiddenFromAgent ? agent : undefined,
        };
        const words = (isFileName = false): string =>
            walk.secrets.plant(
                `a message on ${loan.label}`,
                (user) =>
                    readsMessage(user, loan, message) ||
                    (isFileName &&
                        confides(user, loan) &&
                        Boolean(message.filedBy?.includes(user))),
            );

        const form = { loanId: loan.id, attachment: "true", file: fileNamed(words(true)) };
        const file =
            walk.chance(0.2) && (await walk.send(sender, "POST /documents", { loan, form }));
        const body = {
            body: words(),
            readers,
            hiddenFromAgent,
            attachmentKey: file ? file.id : null,
        };
        message.id = (await walk.send(sender, SEND, { loan, body })).id;
        loan.messages.push(message);
        walk.isPrivate = !message.agent;
    }),

    "hide a message": action(2, HIDE, async (walk) => {
        const loan = walk.pickLoan(({ messages }) => messages.length > 0);
        const message = walk.pickRecent(
            loan.messages.filter(({ sender }) => sender.role !== "agent"),
        );
        const user = walk.pick(
            membersOf(loan, confides).filter((each) => readsMessage(each, loan, message)),
        );
        await walk.send(user, HIDE, { loan, params: { messageId: message.id } });
        walk.isPrivate = !message.agent || !talks(message.agent, loan);
        message.agent = undefined;
    }),

    "say that a message needs no answer": action(1, SETTLE, async (walk) => {
        const loan = walk.pickLoan((each) => !isDraft(each) && each.messages.length > 0);
        const { id } = walk.pickRecent(loan.messages);
        await walk.send(loan.officer, SETTLE, { loan, params: { messageId: id } });
        const { loan: after } = await walk.read(loan.officer, "GET /loans/:id/overview", loan.id);
        expect(after.unanswered === null || after.unanswered.id > id).toBe(true);
        walk.isPrivate = true;
    }),

    "read a thread": action(2, READ, async (walk) => {
        const loan = walk.pickLoan(({ messages }) => messages.length > 0);
        const user = walk.pick(membersOf(loan, talks));
        const { id } = walk.pickRecent(
            loan.messages.filter((each) => readsMessage(user, loan, each)),
        );
        await walk.send(user, READ, { loan, body: { messageId: id } });
        walk.isPrivate = user.role !== "agent";
    }),

    "read notifications": action(2, "POST /notifications/read", async (walk) => {
        const user = walk.pickUser();
        const { items } = await walk.read(user, "GET /notifications/inbox");
        const { id, refId } = walk.pick(items.slice(0, 1));
        const body = walk.pick([{}, { ids: [id] }, { refId }]);
        await walk.send(user, "POST /notifications/read", { body });
        walk.isPrivate = user.role !== "agent";
    }),
} satisfies Actions;
