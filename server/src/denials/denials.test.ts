import { NATIONAL_BUREAUS } from "@mortgage/core/loan/denial";
import { DAY } from "@mortgage/core/time/days";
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
const used = { date: server.services.now(-2 * DAY).slice(0, 10), provider: "Equifax" };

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
    const { parts } = await borrower.call("GET /loans/:id/denial", { params });
    expect(JSON.stringify(parts)).not.toMatch(/reporting agency|score|outside/);
});

test("each borrower reads the credit section with only their own score", async () => {
    const coBorrower = await server.person("borrower");
    const { officer, borrower, id, params } = await loanIn(server, "submitted", {
        sample: "selfEmployedCouple",
        coBorrowerEmail: coBorrower.user.email,
    });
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

test("an address that the borrower chose to invite gets no score, and the officer is told to mail it", async () => {
    const team = await loanIn(server, "submitted", { sample: "selfEmployedCouple" });
    const { officer, borrower, id, params } = team;
    await nameLender(officer);
    const deny = (date: string) => {
        const scores = { coBorrower: { ...used, date, score: 733, factors: ["Zqb"] } };
        const body = { ...denial, creditReport: { bureaus, scores } };
        return officer.attempt("PATCH /loans/:id", { params, body });
    };
    expect((await deny("2017-01-04")).json().message).toMatch(/Check the year/);
    await deny(used.date);
    const secondAddress = await server.person("borrower");
    await seatCoBorrower(borrower, id, secondAddress);

    const call = { params, query: { who: "coBorrower" } } as const;
    const theirs = await secondAddress.call("GET /loans/:id/denial", call);
    const { text } = await readPdf(await secondAddress.call("GET /loans/:id/denial/pdf", call));
    expect(JSON.stringify(theirs.parts) + text).not.toMatch(/score: 733|Zqb/);
    const toMail = await officer.call("GET /loans/:id/denial", call);
    expect(JSON.stringify(toMail.parts)).toContain("Zqb");
    expect([theirs.scoreByMail, toMail.scoreByMail]).toEqual([true, true]);
});
