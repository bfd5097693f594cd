import { dayOf } from "@mortgage/core/time/days";
import { expect } from "vitest";
import { sampleStatement } from "../../../src/demo/sampleDocuments";
import { estimatePdf } from "../../estimates";
import { isStaffOn, isUnderway, membersOf, type Loan, type Upload, type User } from "../model";
import { action, type Actions, type Walk } from "../walk";
import { newDelivery } from "./documents";

const ASK = "POST /documents/:id/deposits/:depositId/ask";
const TAKE_BACK = "DELETE /documents/:id/missent";
const DISMISS = "POST /documents/:id/missent/dismiss";
const STRANGERS = await estimatePdf({ borrowers: "Quentin Zabrowski" }, [1]);

async function sendToBeRead(
    walk: Walk,
    loan: Loan,
    uploader: User,
    form: { file: File; notice?: "loan_estimate" },
): Promise<Upload> {
    const { id } = await walk.send(uploader, "POST /documents", {
        loan,
        form: { loanId: loan.id, ...form },
    });
    const delivery = { ...newDelivery(walk, { uploader, size: 1 }), placesLeft: [] };
    const file: Upload = {
        id,
        delivery,
        place: 1,
        mayReplace: false,
        notice: form.notice,
        status: "uploaded",
    };
    loan.files.push(file);
    await walk.server.readFiles();
    return file;
}

export default {
    "ask about a large deposit": action(0.7, ["POST /documents", ASK], async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const staff = walk.pick(membersOf(loan, isStaffOn));
        const file = await sampleStatement(
            loan.borrower.caller.user.name,
            dayOf(walk.server.services.now()),
        );
        const { id } = await sendToBeRead(walk, loan, loan.borrower, { file });
        // A refinance has none.
        const [deposit] = (await walk.read(staff, "GET /documents/:id/reading", id)).deposits;
        if (!deposit) return;
        const asked = await walk.send(staff, ASK, { loan, params: { id, depositId: deposit.id } });
        if (deposit.conditionId) expect(asked.id).toBe(deposit.conditionId);
        else loan.conditions.push({ id: asked.id, personal: true });
    }),

    "send another borrower's disclosure": action(
        0.7,
        ["POST /documents", TAKE_BACK, DISMISS],
        async (walk) => {
            const loan = walk.pickLoan((each) => isUnderway(each) && each.paper.length < 2);
            const staff = walk.pick(membersOf(loan, isStaffOn));
            const file = await sendToBeRead(walk, loan, loan.officer, {
                file: STRANGERS,
                notice: "loan_estimate",
            });
            const route = walk.pick([TAKE_BACK, DISMISS] as const);
            await walk.send(staff, route, { loan, params: { id: file.id } });
            if (route === TAKE_BACK) loan.files = loan.files.filter((each) => each !== file);
            expect((await walk.read(staff, "GET /loans/:id/sent-checks", loan.id)).missent).toEqual(
                [],
            );
        },
    ),
} satisfies Actions;
