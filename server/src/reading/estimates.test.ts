import type { NoticeKind } from "@mortgage/core/documents/kinds";
import { checksOf } from "@mortgage/core/finance/terms/disclosed";
import type { SampleChanges } from "@mortgage/core/reading/estimates/samples";
import { expect, test } from "vitest";
import { pdfOf } from "../../test/documents";
import { estimatePdf } from "../../test/estimates";
import { inboxOf, loanIn } from "../../test/loans";
import { newTeam, serverForFile } from "../../test/server";
import type { Person } from "../demo/caller";
import { giveConsent } from "../demo/signing";
import { recordTerms } from "../demo/terms";
import { countAttempt } from "../platform/attempts";
import { ESTIMATES_READ } from "./estimates";

const server = await serverForFile();
const READ = "POST /estimates/read";

test("reads an estimate for anyone signed in, and keeps nothing of it", async () => {
    const { agent } = await newTeam(server);
    const headers = { "idempotency-key": "the-same-key" };
    const first = await agent.call(READ, { form: { file: await estimatePdf() }, headers });
    expect(first.pages).toBeUndefined();
    expect(first).toMatchObject({
        kind: "loan_estimate",
        borrowers: "Dana Whitfield and Omar Haddad",
    });
    expect(first.terms).toEqual({
        ...{ loanAmount: 360_000, rate: 6.375, principalAndInterest: 2245.93 },
        ...{ originationCharges: 2950, closingCosts: 9855, cashToClose: 44_855, apr: 6.712 },
    });

    const form = {
        file: await estimatePdf({ kind: "closing_disclosure" }, [1]),
        withPages: "true",
    };
    const again = await agent.call(READ, { form, headers });
    expect(again).toMatchObject({ kind: "closing_disclosure", missingPages: [2, 3, 5] });
    expect(again.pages).toHaveLength(1);
    expect(await server.services.db.selectFrom("documents").select("id").execute()).toEqual([]);
});

test("gives blanks for another document, refuses what is no document, and has a limit", async () => {
    const { borrower } = await newTeam(server);
    const other = await borrower.call(READ, { form: { file: await pdfOf(), withPages: "true" } });
    expect(other).toMatchObject({ kind: null, terms: { rate: null }, pages: [] });
    const form = { file: new File(["hello"], "estimate.pdf") };
    expect((await borrower.attempt(READ, { form })).body).toContain("file_wrong_kind");

    for (let count = 2; count < ESTIMATES_READ.most; count++)
        await countAttempt(server.services, ESTIMATES_READ, borrower.user.id);
    expect((await borrower.attempt(READ, { form })).statusCode).toBe(429);
});

async function loanToDisclose() {
    const team = await loanIn(server, "processing");
    const { borrower, officer, params, id: loanId } = team;
    await giveConsent(borrower, loanId);
    const { borrowerName } = await officer.call("GET /loans/:id", { params });
    return {
        ...team,
        async send(notice: NoticeKind, changes: SampleChanges = {}) {
            const file = await estimatePdf({ borrowers: borrowerName, ...changes });
            const { id } = await officer.call("POST /documents", {
                form: { loanId, notice, file },
            });
            await server.readFiles();
            return { id };
        },
        checks: () => officer.call("GET /loans/:id/sent-checks", { params }),
        isNeeded: async () =>
            (await officer.call("GET /loans/:id/overview", { params })).loan.needs.includes(
                "terms",
            ),
        terms: () => officer.call("GET /loans/:id/terms", { params }),
    };
}

test("a sent disclosure's terms wait for the officer, and once confirmed are kept with it", async () => {
    const { officer, params, id: loanId, send, checks, terms, isNeeded } = await loanToDisclose();
    const { id } = await send("loan_estimate");
    expect((await terms()).recorded).toBeNull();
    expect(await isNeeded()).toBe(true);
    const filled = (await checks()).toConfirm!;
    expect(filled).toMatchObject({
        documentId: id,
        unread: [],
        terms: { rate: 6.375, points: 0.5, lenderCredits: 500, taxPerYear: 4800 },
    });
    await officer.call("PUT /loans/:id/terms", {
        params,
        body: { terms: filled.terms, documentId: id },
    });
    expect(await checks()).toEqual({ missent: [], toConfirm: null });

    expect(await isNeeded()).toBe(false);

    const final = await send("closing_disclosure", {
        kind: "closing_disclosure",
        underwriting: 1400,
    });
    expect(await isNeeded()).toBe(true);
    const second = (await checks()).toConfirm!;
    expect(second.changes).toEqual([
        "A. Origination charges: $1,150 to $1,400",
        "E. Transfer taxes: $700 to $0",
    ]);
    await officer.call("PUT /loans/:id/terms", {
        params,
        body: { terms: second.terms, documentId: final.id },
    });
    expect(checksOf(await terms(), final.id).excesses).toMatchObject([
        { label: "Underwriting", excess: 250 },
    ]);

    await send("closing_disclosure", { kind: "closing_disclosure", rate: 7 });
    await recordTerms(officer, loanId, { rate: 6 });
    expect((await checks()).toConfirm).toBeNull();
    expect(await isNeeded()).toBe(false);
});

test("another borrower's disclosure warns the officer alone, and can be taken back even once received", async () => {
    const { borrower, agent, officer, params, send, checks, isNeeded } = await loanToDisclose();
    const warnings = async (person: Person) =>
        (await inboxOf(person)).filter(({ title }) => title.startsWith("Another borrower's"));
    const { id } = await send("loan_estimate", { borrowers: "Quentin Zabriskie" });
    expect(await warnings(officer)).toMatchObject([{ read: false }]);
    expect([...(await warnings(borrower)), ...(await warnings(agent))]).toEqual([]);

    await borrower.call("POST /documents/:id/acknowledge", { params: { id } });
    expect(await checks()).toMatchObject({
        missent: [{ documentId: id, code: "other_borrower", isReceived: true }],
        toConfirm: null,
    });
    await officer.call("DELETE /documents/:id/missent", { params: { id } });
    expect((await borrower.attempt("GET /documents/:id/file", { params: { id } })).statusCode).toBe(
        404,
    );
    expect((await officer.call("GET /loans/:id", { params })).estimateSentAt).toBeNull();

    const swapped = await send("loan_estimate", { kind: "closing_disclosure" });
    expect((await checks()).missent).toMatchObject([{ code: "other_kind" }]);
    expect(await isNeeded()).toBe(false);
    await officer.call("POST /documents/:id/missent/dismiss", { params: swapped });
    expect(await isNeeded()).toBe(true);
    expect((await checks()).missent).toEqual([]);
    expect(
        (await officer.attempt("DELETE /documents/:id/missent", { params: swapped })).statusCode,
    ).toBe(409);

    const later = await send("loan_estimate", { borrowers: "Quentin Zabriskie" });
    expect(await isNeeded()).toBe(false);
    await officer.call("DELETE /documents/:id/missent", { params: later });
    expect(await isNeeded()).toBe(true);
});
