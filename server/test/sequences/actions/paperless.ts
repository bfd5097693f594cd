import { hash } from "node:crypto";
import { expect } from "vitest";
import { GIVER_ANSWERS } from "../../../src/demo/paperless";
import { expectFrozen } from "../checks/frozen";
import { cameLater, confides, follows, isUnderway, membersOf, seesFinances } from "../model";
import type { Condition, Loan, User } from "../model";
import { action, NothingToPick, type Actions, type Walk } from "../walk";
import { learnChecklist } from "./application";

const ASK = "POST /loans/:id/conditions";
const AMEND = "POST /loans/:id/amendments";
const EXPLAIN = "POST /loans/:id/conditions/:conditionId/explanation";
const LINK = "POST /loans/:id/conditions/:conditionId/gift-link";
const CANCEL = "DELETE /loans/:id/gift-links/:linkId";
const SIGN = "POST /gift/:token";
const FILE = "POST /loans/:id/messages/:messageId/file";

/** The token of each link that was made, by its id. */
const tokens = new Map<string, string>();

function secret(walk: Walk, loan: Loan, what: string): string {
    return walk.secrets.plant(what, (user) => seesFinances(user, loan));
}

function conditionWithId(loan: Loan, id: string): Condition {
    return loan.conditions.find((each) => each.id === id)!;
}

/** A file that came by any of these ways is a delivery of one. A repeat adds none. */
function addAnswer(walk: Walk, loan: Loan, uploader: User, condition: Condition, id?: string) {
    if (!id || loan.files.some((file) => file.id === id)) return;
    const delivery = { id, uploader, condition, size: 1, placesLeft: [], begunAt: walk.step };
    const mayReplace = condition.rejectedAt !== undefined;
    loan.files.push({ id, delivery, place: 1, mayReplace, status: "uploaded" });
}

async function addGift(walk: Walk, loan: Loan): Promise<void> {
    const { items } = await walk.read(loan.officer, "GET /loans/:id/application", loan.id);
    const giver = secret(walk, loan, "a giver's name");
    const gift = { kind: "cash_gift", source: "relative", giver, amount: 5000, deposited: false };
    const payload = { ...items[3].payload, gifts: [gift] };
    await walk.send(loan.officer, AMEND, { loan, body: { step: 4, payload } });
    await learnChecklist(walk, loan);
}

export default {
    "ask for a letter of explanation, or sign one": action(1.5, [ASK, EXPLAIN], async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const { explanations = [] } = await walk.read(
            loan.borrower,
            "GET /loans/:id/paperless",
            loan.id,
        );
        if (explanations.length === 0) {
            const body = { title: "Letter", personal: true, template: "explanation" } as const;
            const { id } = await walk.send(loan.officer, ASK, { loan, body });
            return loan.conditions.push({ id, personal: true });
        }
        const { conditionId } = explanations[0];
        const text = walk.secrets.plant("a letter's text", (user) => user === loan.borrower);
        const stored = await walk.attempt(
            loan.borrower,
            EXPLAIN,
            { loan, params: { conditionId }, body: { text, signature: "Avery" } },
            ["condition_cleared", "letter_waiting", "cannot_sign"],
        );
        addAnswer(walk, loan, loan.borrower, conditionWithId(loan, conditionId), stored?.id);
    }),

    "add a gift, or send, cancel or sign its letter": action(
        3,
        [AMEND, LINK, CANCEL, SIGN],
        async (walk) => {
            const loan = walk.pickLoan(isUnderway);
            const { gifts = [] } = await walk.read(
                loan.officer,
                "GET /loans/:id/paperless",
                loan.id,
            );
            if (gifts.length === 0) {
                if (loan.limits) throw new NothingToPick();
                return addGift(walk, loan);
            }
            const [{ conditionId, giftId, link }] = gifts;
            const user = walk.pick(
                membersOf(loan, seesFinances).filter(
                    (each) => !loan.adding || each !== loan.coBorrower,
                ),
            );
            if (!link || walk.chance(link.state === "open" ? 0.15 : 0.7)) {
                const input = {
                    loan,
                    params: { conditionId },
                    body: { giftId, giver: "Rosa Stone" },
                };
                const made = await walk.attempt(user, LINK, input, [
                    "condition_cleared",
                    "already_signed",
                ]);
                if (made) tokens.set(made.id, made.url!.split("/").at(-1)!);
                return (walk.isPrivate = true);
            }
            if (link.state === "open" && walk.chance(0.2)) {
                await walk.send(user, CANCEL, { loan, params: { linkId: link.id } });
                return (walk.isPrivate = true);
            }
            const { nobody } = walk.server;
            const params = { token: tokens.get(link.id)! };
            const { statusCode } = await nobody.attempt(SIGN, { params, body: GIVER_ANSWERS });
            expect(statusCode, `a link that is ${link.state}`).toBe(
                link.state === "open" ? 200 : 410,
            );
            walk.focus = loan;
            walk.isRepeat = statusCode === 410;
            const copy = await nobody.attempt("GET /gift/:token/pdf", { params });
            if (copy.statusCode === 200)
                expectFrozen(walk, `gift ${link.id}`, hash("sha256", copy.rawPayload));
            const { items } = await loan.officer.caller.call("GET /loans/:id/documents", {
                params: { id: loan.id },
                query: { conditionId },
            });
            for (const { id } of items)
                addAnswer(walk, loan, loan.borrower, conditionWithId(loan, conditionId), id);
        },
    ),

    "file a message's file": action(2, FILE, async (walk) => {
        const loan = walk.pickLoan((each) => isUnderway(each) && each.messages.length > 0);
        const { items } = await walk.read(loan.officer, "GET /loans/:id/messages", loan.id);
        const { id: messageId, senderId } = walk.pick(items.filter(({ attachment }) => attachment));
        const condition = walk.pickRecent(loan.conditions);
        const isReadable = (user: User) =>
            loan.messages.some(({ id, agent }) => id === messageId && agent === user);
        const user = walk.pick(
            membersOf(loan, follows).filter(
                (each) =>
                    (confides(each, loan) && !cameLater(each, loan, messageId)) ||
                    (each.id === senderId && isReadable(each) && !condition.personal),
            ),
        );
        const stored = await walk.attempt(
            user,
            FILE,
            { loan, params: { messageId }, body: { conditionId: condition.id } },
            ["condition_cleared", "too_many_pages"],
        );
        addAnswer(walk, loan, user, condition, stored?.id);
        if (!stored) return;
        if (loan.formerTime?.includes(messageId)) loan.formerTime.push(stored.id);
        const message = loan.messages.find(({ id }) => id === messageId)!;
        if (stored.uploaderId === user.id) (message.filedBy ??= []).push(user);
    }),
} satisfies Actions;
