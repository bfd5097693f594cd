import { DAY } from "@mortgage/core/time/days";
import { expect } from "vitest";
import { isUnderway, seesFinances, unseat, waits } from "../model";
import { action, type Actions } from "../walk";

const ORDER = ["submitted", "processing", "approved", "clear_to_close", "closed"] as const;

export default {
    "move a loan on": action(7, "PATCH /loans/:id", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const status = ORDER[ORDER.indexOf(loan.status as never) + 1];
        const { items } = await walk.read(loan.officer, "GET /loans/:id/conditions", loan.id);
        const isBlocked =
            (status === "clear_to_close" || status === "closed") &&
            (loan.files.some(waits) || items.some((condition) => condition.status !== "cleared"));
        const moved = await walk.attempt(
            loan.officer,
            "PATCH /loans/:id",
            { loan, body: { status } },
            ["conditions_uncleared", "files_waiting", "waiting_period"],
        );
        const onPaper = loan.paper.map(({ kind }) => kind);
        const isUndisclosed = status === "closed" && !onPaper.includes("closing_disclosure");
        const mayWait =
            status === "closed" &&
            (onPaper.length < 2 || loan.addedLate || loan.files.some(({ notice }) => notice));
        if (isBlocked || isUndisclosed) expect(moved, "a blocked move is refused").toBeFalsy();
        else if (!mayWait) expect(moved, "a move that nothing blocks is made").toBeTruthy();
        if (moved) loan.status = status;
        if (loan.adding && !isUnderway(loan)) unseat(loan);
    }),

    "withdraw or deny a loan": action(0.8, "PATCH /loans/:id", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const status = walk.pick(["withdrawn", "denied"] as const);
        const reason = walk.secrets.plant("a reason for denial", (user) =>
            seesFinances(user, loan),
        );
        const factor = walk.secrets.plant(
            "a factor of the borrower's score",
            (user) =>
                seesFinances(user, loan) && (user === loan.borrower || user.role !== "borrower"),
        );
        const date = walk.server.services.now(-30 * DAY).slice(0, 10);
        const borrower = { score: 600, date, provider: "Acme", factors: [factor] };
        const bureaus = [{ name: "Acme", address: "1 Elm St", phone: "8005550100" }];
        const denial = { reasons: [reason], creditReport: { bureaus, scores: { borrower } } };
        const body = { status, ...(status === "denied" && denial) };
        await walk.send(loan.officer, "PATCH /loans/:id", { loan, body });
        loan.status = status;
        if (loan.adding) unseat(loan);
    }),

    "ask to withdraw": action(1, "POST /loans/:id/withdrawal", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        await walk.send(loan.borrower, "POST /loans/:id/withdrawal", { loan });
        walk.isPrivate = true;
    }),

    "drop a request to withdraw": action(1, "DELETE /loans/:id/withdrawal", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        const user = walk.pick([loan.borrower, loan.officer]);
        await walk.send(user, "DELETE /loans/:id/withdrawal", { loan });
        walk.isPrivate = true;
    }),

    "mark the Loan Estimate as sent": action(1, "POST /loans/:id/estimate-sent", async (walk) => {
        const loan = walk.pickLoan(
            (each) =>
                isUnderway(each) &&
                !each.files.some(({ notice }) => notice) &&
                each.paper.length === 0,
        );
        await walk.send(loan.officer, "POST /loans/:id/estimate-sent", { loan });
        loan.estimateMarked = true;
    }),

    "record a notice of what is missing": action(
        1,
        "POST /loans/:id/incomplete-notice",
        async (walk) => {
            const loan = walk.pickLoan(({ status }) =>
                ["submitted", "processing"].includes(status),
            );
            const read = async () =>
                (await walk.read(loan.officer, "GET /loans/:id/overview", loan.id)).loan;
            walk.pick([await read()].filter(({ openConditions }) => openConditions > 0));
            await walk.send(loan.officer, "POST /loans/:id/incomplete-notice", { loan });
            expect((await read()).decisionDue).toBeNull();
            walk.isPrivate = true;
        },
    ),

    "take that notice back": action(1, "DELETE /loans/:id/incomplete-notice", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        await walk.send(loan.officer, "DELETE /loans/:id/incomplete-notice", { loan });
        walk.isPrivate = true;
    }),

    "take that mark back": action(1, "DELETE /loans/:id/estimate-sent", async (walk) => {
        const loan = walk.pickLoan(isUnderway);
        await walk.send(loan.officer, "DELETE /loans/:id/estimate-sent", { loan });
        loan.estimateMarked = false;
    }),
} satisfies Actions;
