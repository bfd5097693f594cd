import { toDollars } from "@mortgage/core/finance/money/cents";
import { fullName } from "@mortgage/core/loan/application/applicants";
import { denialNotice } from "@mortgage/core/loan/denial";
import { dayOf } from "@mortgage/core/time/days";
import { sql } from "kysely";
import { loadLender } from "../../accounts/lender";
import { rowsOf, type OldRow, type Part } from "./rows";

/** Only the reasons were stored. The notice is written out once, over the name of whoever denied it. */
export const freezeDenials: Part = async (db, cipher) => {
    const lender = await loadLender(db);
    for await (const { loanId, sealed, at } of rowsOf(db, "denials", "loanId")) {
        const loan = await db
            .selectFrom("loans")
            .selectAll()
            .where("id", "=", loanId)
            .executeTakeFirstOrThrow();
        const ending = await db
            .selectFrom("history")
            .select("actorId")
            .where("loanId", "=", loanId)
            .where("at", "=", loan.finishedAt)
            .executeTakeFirst();
        const officer = await db
            .selectFrom("users")
            .select(["name", "email"])
            .where("id", "=", ending?.actorId ?? loan.officerId)
            .executeTakeFirstOrThrow();
        const step = await db
            .selectFrom("applicationSteps")
            .select("sealed")
            .where("loanId", "=", loanId)
            .where("step", "=", 2)
            .executeTakeFirstOrThrow();
        const { borrower, coBorrower } = cipher.open<OldRow>(
            step.sealed,
            `application/${loanId}/2`,
        );
        const place = `denial/${loanId}`;
        const parts = denialNotice({
            day: dayOf(at, lender.timeZone),
            applicants: [borrower, coBorrower].filter(Boolean).map(fullName),
            program: loan.program,
            amount: toDollars(loan.amountCents ?? 0),
            reasons: cipher.open(sealed, place),
            lender,
            officer,
        });
        await db
            .updateTable("denials")
            .set({ sealed: cipher.seal({ lender, parts }, place) })
            .where("loanId", "=", loanId)
            .execute();
    }
};

/** Limits lapse where the loan has since changed hands, or its program, borrowers or finances were amended. */
export const lapseOldLimits: Part = async (db, cipher) => {
    const lapse = db
        .updateTable("loans")
        .set({ limitsLapsed: 1 })
        .where("letterMaxPriceCents", "is not", null)
        .where("status", "not in", ["closed", "withdrawn", "denied"]);
    const limits = sql`"letterLimits" where "letterLimits"."loanId" = loans.id`;
    await lapse.where(sql<boolean>`"officerId" != (select "setById" from ${limits})`).execute();
    for await (const { id, loanId, sealed } of rowsOf(db, "amendments")) {
        const { step, changes, createdAt } = cipher.open<OldRow>(sealed, id);
        if (step === 1 && !changes.some(({ label }: OldRow) => /program/i.test(label))) continue;
        await lapse
            .where("id", "=", loanId)
            .where(sql<boolean>`${createdAt} > (select "setAt" from ${limits})`)
            .execute();
    }
};
