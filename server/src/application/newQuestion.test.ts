import { yesNo } from "@mortgage/core/loan/application/questions/kinds";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { applicationSchema } from "@mortgage/core/loan/application/schema";
import { expect, onTestFinished, test } from "vitest";
import { readPdf } from "../../test/pdf";
import { newTeam, serverForFile } from "../../test/server";
import { draftLoan, submittedLoan } from "../demo/application";

const server = await serverForFile();
const LABEL = "Is any of this in dispute?";

/** Declares one more required question in step 5, as a later release would. */
function addQuestion() {
    const shape: Record<string, unknown> = applicationSchema.shape;
    const { debts } = applicationSchema.shape;
    shape.debts = debts.extend({ disputed: yesNo(LABEL) });
    onTestFinished(() => void (shape.debts = debts));
}

test("after a required question is added, an older loan still reads, exports and takes amendments", async () => {
    const { borrower, officer } = await newTeam(server);
    const params = { id: (await submittedLoan(borrower)).id };
    const { property, debts } = sampleApplication();
    addQuestion();
    const amend = (step: 1 | 5, payload: any) =>
        officer.call("POST /loans/:id/amendments", { params, body: { step, payload } });

    expect((await amend(1, { ...property, price: 400000 })).changes).toHaveLength(1);
    expect((await amend(5, { debts: [] })).changes).toHaveLength(1);
    expect((await amend(5, { ...debts, disputed: true })).changes).toContainEqual(
        expect.objectContaining({ label: expect.stringContaining(LABEL), after: "Yes" }),
    );
    await expect(amend(5, debts)).rejects.toThrow("Choose yes or no");
    expect((await officer.attempt("GET /loans/:id/export/mismo", { params })).statusCode).toBe(200);
    const pdf = await officer.attempt("GET /loans/:id/export/pdf", { params });
    expect(JSON.stringify(await readPdf(pdf.rawPayload))).toContain(LABEL);
    const { signedCopy } = await borrower.call("GET /loans/:id/application", { params });
    expect(JSON.stringify(signedCopy)).not.toContain(LABEL);
});

test("an older draft is asked the new question at Submit", async () => {
    const { borrower } = await newTeam(server);
    const params = { id: (await draftLoan(borrower)).id };
    addQuestion();
    expect((await borrower.attempt("POST /loans/:id/submit", { params })).json().fields).toEqual({
        "debts.disputed": "Choose yes or no",
    });
});
