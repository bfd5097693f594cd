import { LOAN_STATUSES } from "@mortgage/core/loan/status";
import { describe, expect, test } from "vitest";
import { inboxOf, loanIn } from "../../test/loans";
import { readPdf } from "../../test/pdf";
import { serverForFile } from "../../test/server";
import { saveLender } from "../accounts/lender";
import { nameLender } from "../demo/lender";

const server = await serverForFile();
await nameLender(await server.person("officer"));
const reasons = ["Length of employment", "Too few <assets> & reserves"];

describe("the order of statuses", () => {
    test.each([
        ["submitted", ["draft", "approved", "clear_to_close", "closed"]],
        ["processing", ["draft", "submitted", "clear_to_close", "closed"]],
        ["approved", ["draft", "submitted", "processing", "closed"]],
        ["clear_to_close", ["draft", "submitted", "processing", "approved"]],
        ["closed", LOAN_STATUSES],
        ["withdrawn", LOAN_STATUSES],
        ["denied", LOAN_STATUSES],
    ] as const)("from %s, a step back or a skip is refused", async (from, refused) => {
        const { officer, params } = await loanIn(server, from);
        for (const status of refused) {
            const reply = await officer.attempt("PATCH /loans/:id", {
                params,
                body: { status, reasons },
            });
            expect(reply.statusCode, status).toBe(409);
        }
        expect((await officer.call("GET /loans/:id", { params })).status).toBe(from);
    });

    test("an uncleared condition blocks clear to close, and the rest of that request", async () => {
        const { officer, params } = await loanIn(server, "approved");
        const body = { status: "clear_to_close", letterMaxPrice: 5000 } as const;
        const reply = await officer.attempt("PATCH /loans/:id", { params, body });
        expect(reply.json().code).toBe("conditions_uncleared");
        expect((await officer.call("GET /loans/:id", { params })).letterMaxPrice).toBeNull();
    });

    test("of two endings at once, one wins", async () => {
        const { officer, params } = await loanIn(server, "processing");
        const replies = await Promise.all(
            (["withdrawn", "denied"] as const).map((status) =>
                officer.attempt("PATCH /loans/:id", { params, body: { status, reasons } }),
            ),
        );
        expect(replies.map((reply) => reply.statusCode).sort()).toEqual([200, 409]);
    });

    test("a move tells the borrower and the agent, and the history says who and when", async () => {
        const { officer, borrower, agent, params } = await loanIn(server, "approved");
        for (const person of [borrower, agent]) {
            expect(await inboxOf(person)).toContainEqual(
                expect.objectContaining({ title: "The loan is approved", read: false }),
            );
        }
        const { items } = await borrower.call("GET /loans/:id/history", { params });
        expect(items[0]).toMatchObject({
            summary: "Moved the loan to Approved",
            actorName: officer.user.name,
        });
        expect(items.at(-1)).toMatchObject({
            summary: "Started the application",
            actorName: borrower.user.name,
        });
        expect(items[0].at >= items[1].at).toBe(true);
    });
});

describe("a denial", () => {
    test.each([[undefined], [[]], [[" "]], [["a", "b", "c", "d", "e"]]])(
        "is refused with the reasons %j",
        async (given) => {
            const { officer, params } = await loanIn(server, "submitted");
            const reply = await officer.attempt("PATCH /loans/:id", {
                params,
                body: { status: "denied", reasons: given },
            });
            expect(reply.statusCode).toBe(400);
            expect((await officer.attempt("GET /loans/:id/denial", { params })).statusCode).toBe(
                404,
            );
        },
    );

    test("gives the borrower the written notice, and the agent no reason", async () => {
        const lender = {
            name: "Elm Loans",
            address: "1 Elm St",
            nmls: "42",
            regulator: "FTC, Washington",
        };
        await saveLender(server.services.db, { ...lender, timeZone: "America/Chicago" });
        const { officer, borrower, agent, params } = await loanIn(server, "processing", {
            sample: "selfEmployedCouple",
        });
        await officer.call("PATCH /loans/:id", { params, body: { status: "denied", reasons } });

        const onScreen = JSON.stringify(await borrower.call("GET /loans/:id/denial", { params }));
        const { text } = await readPdf(
            await borrower.call("GET /loans/:id/denial/pdf", { params }),
        );
        for (const words of [
            ...reasons,
            ...Object.values(lender),
            "Noor Haddad",
            "Equal Credit Opportunity Act",
        ]) {
            expect(onScreen).toContain(words);
            expect(text.replace(/\s+/g, " ")).toContain(words);
        }
        const agents = [await agent.call("GET /loans/:id/home", { params }), await inboxOf(agent)];
        expect(JSON.stringify(agents)).not.toContain(reasons[0]);
        const stored = await server.services.db.selectFrom("denials").selectAll().execute();
        expect(JSON.stringify(stored)).not.toContain(reasons[0]);
    });
});

test("a long history comes in pages that miss and repeat nothing", async () => {
    const { officer, params } = await loanIn(server, "submitted");
    for (let n = 1; n <= 60; n++)
        await officer.call("POST /loans/:id/conditions", {
            params,
            body: { title: `Change ${n}` },
        });
    const first = await officer.call("GET /loans/:id/history", { params });
    const query = { cursor: first.nextCursor! };
    const second = await officer.call("GET /loans/:id/history", { params, query });
    expect([...first.items, ...second.items].slice(0, 60).map(({ summary }) => summary)).toEqual(
        Array.from({ length: 60 }, (_, n) => `Asked for "Change ${60 - n}"`),
    );
});
