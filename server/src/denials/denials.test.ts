import { NATIONAL_BUREAUS } from "@mortgage/core/loan/denial";
import { expect, test } from "vitest";
import { loanIn } from "../../test/loans";
import { readPdf } from "../../test/pdf";
import { serverForFile } from "../../test/server";
import { seatCoBorrower } from "../demo/couple";
import { nameLender } from "../demo/lender";

const server = await serverForFile();
const unnamed = await serverForFile();
const denial = { status: "denied" as const, reasons: ["Limited credit experience"] };
const bureaus = [NATIONAL_BUREAUS[0]];
const used = { date: "2026-06-01", provider: "Equifax" };

test("a denial cannot go out without the lender's address and regulator", async () => {
    const { officer, params } = await loanIn(unnamed, "submitted");
    const reply = await officer.attempt("PATCH /loans/:id", { params, body: denial });
    expect([reply.statusCode, reply.json().code]).toEqual([409, "lender_unset"]);
});

test("one that is silent on credit used no report, and a bad score is refused", async () => {
    const { officer, borrower, params } = await loanIn(server, "submitted");
    await nameLender(officer);
    const good = { ...used, score: 640 };
    for (const [field, scores] of Object.entries({
        "borrower.score": { borrower: { ...good, score: 851 } },
        "borrower.date": { borrower: { ...good, date: "2199-01-01" } },
        "borrower.factors": { borrower: { ...good, factors: ["a", "b", "c", "d", "e"] } },
        coBorrower: { coBorrower: good },
    })) {
        const body = { ...denial, creditReport: { bureaus, scores } };
        const { fields } = (await officer.attempt("PATCH /loans/:id", { params, body })).json();
        expect(Object.keys(fields)).toEqual([`creditReport.scores.${field}`]);
    }
    await officer.call("PATCH /loans/:id", { params, body: denial });
    const notice = JSON.stringify(await borrower.call("GET /loans/:id/denial", { params }));
    expect(notice).not.toMatch(/reporting agency|score|outside/);
});

test("each borrower reads the credit section with only their own score", async () => {
    const team = await loanIn(server, "submitted", { sample: "selfEmployedCouple" });
    const { officer, borrower, id, params } = team;
    const coBorrower = await server.person("borrower");
    await seatCoBorrower(borrower, id, coBorrower);
    await nameLender(officer);
    const scores = {
        borrower: { ...used, score: 617, factors: ["A", "B", "C", "Zqa"], inquiries: true },
        coBorrower: { ...used, score: 733, factors: ["Zqb"] },
    };
    const body = { ...denial, otherSource: true, creditReport: { bureaus, scores } };
    await officer.call("PATCH /loans/:id", { params, body });

    const [first, second] = [/score: 617.*4\. Zqa.*5\. Number of/, /score: 733.*1\. Zqb/];
    for (const [reader, who, own, other] of [
        [borrower, undefined, first, /733|Zqb/],
        [coBorrower, undefined, second, /617|Zqa|inquiries/],
        [officer, "coBorrower", second, /617|Zqa/],
    ] as const) {
        const call = { params, query: { who } };
        const { parts } = await reader.call("GET /loans/:id/denial", call);
        const { text } = await readPdf(await reader.call("GET /loans/:id/denial/pdf", call));
        for (const words of [JSON.stringify(parts), text]) {
            expect(words).toMatch(own);
            expect(words).not.toMatch(other);
            expect(words).toMatch(/free copy.*dispute.*Equifax, P\.O\. Box.*300.*850.*outside/);
        }
    }
    for (const route of ["GET /loans/:id/denial", "GET /loans/:id/denial/pdf"] as const) {
        const reply = await coBorrower.attempt(route, { params, query: { who: "borrower" } });
        expect(reply.statusCode).toBe(403);
    }
});
