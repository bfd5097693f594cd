import { FINDING_CODES } from "@mortgage/core/reading/kinds";
import { expect } from "vitest";
import { pdfOf } from "../../documents";
import {
    cameLater,
    follows,
    isUnderway,
    membersOf,
    seesFinances,
    statusesOf,
    waits,
} from "../model";
import type { Delivery, Loan, Upload } from "../model";
import { action, type Actions, type Walk } from "../walk";

const FINISH = "POST /loans/:id/deliveries/:deliveryId/finish";
const REVIEW = "POST /documents/:id/review";
const MOVE = "POST /documents/:id/move";
const PAGE = await pdfOf();

export function fileNamed(name: string): File {
    return new File([PAGE], `${name}.pdf`);
}

/** Sends one more file of a delivery, at any of the places that are left. */
async function sendPart(
    walk: Walk,
    loan: Loan,
    delivery: Delivery & { replaces?: string },
    refusals: string[],
    notice?: "loan_estimate" | "other",
): Promise<boolean> {
    const { id, uploader, condition, size, placesLeft, replaces } = delivery;
    const place = walk.pick(placesLeft);
    const name = walk.secrets.plant(
        "a file's name",
        (user) => seesFinances(user, loan) || (user === uploader && follows(user, loan)),
    );
    const form = {
        ...{ loanId: loan.id, conditionId: condition?.id, notice, replaces, file: fileNamed(name) },
        ...(size > 1 && { deliveryId: id, deliverySize: size, deliveryPlace: place }),
    };
    const stored = await walk.attempt(uploader, "POST /documents", { loan, form }, refusals);
    if (!stored) return false;
    walk.note(`  is ${stored.id}`);
    const mayReplace = replaces !== undefined || condition?.rejectedAt !== undefined;
    loan.files.push({ id: stored.id, delivery, place, mayReplace, notice, status: "uploaded" });
    placesLeft.splice(placesLeft.indexOf(place), 1);
    return true;
}

export function newDelivery(
    walk: Walk,
    parts: Pick<Delivery, "uploader" | "condition" | "size">,
): Delivery {
    const placesLeft = [1, 2, 3].slice(0, parts.size);
    return { ...parts, id: `delivery${walk.step}`, placesLeft, begunAt: walk.step };
}

function arriving(loan: Loan): Delivery[] {
    return loan.deliveries.filter(
        ({ placesLeft, uploader, condition }) =>
            isUnderway(loan) &&
            placesLeft.length > 0 &&
            follows(uploader, loan) &&
            (!condition || loan.conditions.includes(condition)),
    );
}

function pickFile(walk: Walk, fits: (file: Upload, loan: Loan) => unknown): [Loan, Upload] {
    const filesOn = (loan: Loan): Upload[] => loan.files.filter((file) => fits(file, loan));
    const loan = walk.pickLoan((each) => isUnderway(each) && filesOn(each).length > 0);
    return [loan, walk.pickRecent(filesOn(loan))];
}

export default {
    "begin a delivery": action(8, "POST /documents", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const condition = walk.chance(0.8) ? walk.pickRecent(loan.conditions) : undefined;
        const uploader = walk.pick([loan.borrower, ...membersOf(loan)]);
        const delivery = newDelivery(walk, { uploader, condition, size: walk.pick([1, 1, 2, 3]) });
        const mayBeCleared = condition && statusesOf(loan, condition).includes("cleared");
        const refusals = ["too_many_pages", ...(mayBeCleared ? ["condition_cleared"] : [])];
        if (await sendPart(walk, loan, delivery, refusals)) loan.deliveries.push(delivery);
    }),

    "send its next file": action(5, "POST /documents", async (walk) => {
        const loan = walk.pickLoan((each) => arriving(each).length > 0);
        await sendPart(walk, loan, walk.pick(arriving(loan)), ["too_many_pages"]);
    }),

    "give up on its other files": action(1, FINISH, async (walk) => {
        const loan = walk.pickLoan((each) => arriving(each).length > 0);
        const delivery = walk.pick(arriving(loan));
        await walk.send(delivery.uploader, FINISH, { loan, params: { deliveryId: delivery.id } });
        delivery.placesLeft = [];
    }),

    "accept a file": action(6, REVIEW, async (walk) => {
        const [loan, file] = pickFile(walk, waits);
        const params = { id: file.id };
        await walk.send(walk.pickStaff(loan), REVIEW, {
            loan,
            params,
            body: { decision: "accept" },
        });
        file.status = "accepted";
        if (file.delivery.condition) file.delivery.condition.lastDecision = "accepted";
    }),

    "reject a file": action(4, REVIEW, async (walk) => {
        const [loan, file] = pickFile(
            walk,
            ({ status, notice }) => !notice && status !== "rejected",
        );
        const reason = walk.secrets.plant("a reject reason", (user) => follows(user, loan));
        const note = walk.secrets.plant("a reject note", (user) => seesFinances(user, loan));
        const body = { decision: "reject", reason, note } as const;
        await walk.send(walk.pickStaff(loan), REVIEW, { loan, params: { id: file.id }, body });
        file.status = "rejected";
        const { condition } = file.delivery;
        if (condition) Object.assign(condition, { rejectedAt: walk.step, lastDecision: undefined });
    }),

    "move a file": action(3, MOVE, async (walk) => {
        const [loan, file] = pickFile(walk, waits);
        const { uploader, condition: from } = file.delivery;
        const condition = walk.chance(0.8) ? walk.pickRecent(loan.conditions) : undefined;
        const mover = walk.pick([loan.borrower, walk.pickStaff(loan)]);
        const body = { conditionId: condition?.id ?? null, from: from?.id ?? null };
        const mayBeCleared = condition && statusesOf(loan, condition).includes("cleared");
        const refusals = ["too_many_pages", "signed_here"];
        if (mayBeCleared) refusals.push("condition_cleared");
        const params = { id: file.id };
        const moved = await walk.attempt(mover, MOVE, { loan, params, body }, refusals);
        if (condition === from) walk.isRepeat = true;
        // It is a new delivery, which keeps its place in the list.
        else if (moved)
            Object.assign(file, {
                delivery: newDelivery(walk, { uploader, condition, size: 1 }),
                mayReplace: true,
            });
    }),

    "send a file anyway": action(1, "POST /documents/:id/send-anyway", async (walk) => {
        const [loan, { id }] = pickFile(walk, waits);
        const body = { codes: [walk.pick(FINDING_CODES)] };
        await walk.send(loan.borrower, "POST /documents/:id/send-anyway", {
            loan,
            params: { id },
            body,
        });
        walk.isPrivate = true;
    }),

    "remove a file": action(3, "DELETE /documents/:id", async (walk) => {
        const [loan, file] = pickFile(
            walk,
            ({ status, isConfirmed, delivery }, on) =>
                status === "uploaded" && !isConfirmed && follows(delivery.uploader, on),
        );
        const params = { id: file.id };
        await walk.send(file.delivery.uploader, "DELETE /documents/:id", { loan, params });
        loan.files = loan.files.filter((each) => each !== file);
    }),

    "replace a file": action(1.5, "POST /documents", async (walk) => {
        const [loan, file] = pickFile(
            walk,
            (each, on) => waits(each) && follows(each.delivery.uploader, on),
        );
        const { uploader, condition } = file.delivery;
        const delivery = {
            ...newDelivery(walk, { uploader, condition, size: 1 }),
            replaces: file.id,
        };
        if (await sendPart(walk, loan, delivery, ["too_many_pages", "condition_cleared"]))
            loan.files = loan.files.filter((each) => each !== file);
    }),

    "send a notice": action(1.5, "POST /documents", async (walk) => {
        const loan = walk.pickLoan((each) => isUnderway(each) && each.paper.length < 2);
        const delivery = newDelivery(walk, { uploader: loan.officer, size: 1 });
        await sendPart(walk, loan, delivery, [], walk.pick(["loan_estimate", "other"] as const));
    }),

    "confirm its receipt": action(1, "POST /documents/:id/acknowledge", async (walk) => {
        const [loan, file] = pickFile(walk, ({ notice }) => notice);
        const params = { id: file.id };
        await walk.send(loan.borrower, "POST /documents/:id/acknowledge", { loan, params });
        file.isConfirmed = true;
        // With two borrowers it waits for both.
        const { status } = await walk.read(loan.borrower, "GET /documents/:id", file.id);
        file.status = loan.seatedAt && status === "uploaded" ? file.status : "accepted";
    }),

    "open a file as each person": action(1, [], async (walk) => {
        const [loan, { id, delivery }] = pickFile(walk, () => true);
        for (const user of walk.present()) {
            const reply = await user.caller.attempt("GET /documents/:id/file", { params: { id } });
            const isClosed = cameLater(user, loan, id);
            const mayOpen = (seesFinances(user, loan) && !isClosed) || user === delivery.uploader;
            expect(reply.statusCode, user.label).toBe(
                follows(user, loan) ? (mayOpen ? 200 : 403) : 404,
            );
        }
        walk.isRepeat = true;
    }),
} satisfies Actions;
