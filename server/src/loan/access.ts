import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import type { Role } from "@mortgage/core/loan/kinds";
import type { Expression, ExpressionBuilder, SqlBool } from "kysely";
import type { Ctx, UserTx } from "../http/call";
import type { LoanRow } from "./tables";
import { lookup } from "../platform/database/lookup";
import type { Tables } from "../platform/database/types";
import { conflict, forbidden, notFound } from "../platform/errors";
import { locksRows } from "../platform/services";

/** Who holds each right on a loan, among the three people who may be on it. */
const RIGHTS = {
    /** The thread. It is the only right that the officer has on a draft. */
    talk: ["borrower", "agent", "officer"],
    /** Status, milestones, conditions, uploads and letters. */
    follow: ["borrower", "agent", "officer"],
    /** The application, what is derived from it, private notes and everyone's files. */
    finances: ["borrower", "officer"],
    own: ["borrower"],
    manage: ["officer"],
} as const satisfies Record<string, Role[]>;

export type Right = keyof typeof RIGHTS;

type Person = { id: string; role: Role };
type Parties = Pick<LoanRow, "borrowerId" | "agentId" | "agentConsent" | "officerId" | "status">;

/** Everyone who holds a right on the loan now. */
export function peopleWith(loan: Parties, right: Right): Person[] {
    const submitted = loan.status !== "draft";
    const ids: Record<Role, string | null> = {
        borrower: loan.borrowerId,
        agent: submitted && loan.agentConsent ? loan.agentId : null,
        officer: submitted || right === "talk" ? loan.officerId : null,
    };
    return RIGHTS[right].flatMap((role) => (ids[role] ? [{ id: ids[role], role }] : []));
}

export function hasRight(user: Pick<Person, "id">, loan: Parties, right: Right): boolean {
    return peopleWith(loan, right).some(({ id }) => id === user.id);
}

/** The rule of `peopleWith` as a filter on `loans`, for lists. */
export function visibleTo(
    user: Person,
    right: "talk" | "follow" = "follow",
): (eb: ExpressionBuilder<Tables, "loans">) => Expression<SqlBool> {
    return (eb) => {
        const submitted = eb("loans.status", "!=", eb.val("draft" as const));
        if (user.role === "borrower") return eb("loans.borrowerId", "=", user.id);
        if (user.role === "agent") {
            return eb.and([
                eb("loans.agentId", "=", user.id),
                eb("loans.agentConsent", "=", 1),
                submitted,
            ]);
        }
        const theirs = eb("loans.officerId", "=", user.id);
        return right === "talk" ? theirs : eb.and([theirs, submitted]);
    };
}

const loanById = lookup((db) => db.selectFrom("loans").selectAll(), "id");

/**
 * The one way to a loan. Whoever cannot follow it gets 404; whoever can, but lacks the right, 403.
 * In a transaction the loan stays locked, so that changes to it happen one at a time: read the
 * rows under it after this call, not before.
 */
export async function openLoan(ctx: Ctx, loanId: string, right: Right): Promise<LoanRow> {
    const loan = await (locksRows(ctx)
        ? ctx.db
              .selectFrom("loans")
              .selectAll()
              .where("id", "=", loanId)
              .forNoKeyUpdate()
              .executeTakeFirst()
        : loanById(ctx, loanId));
    if (loan && hasRight(ctx.user, loan, right)) return loan;
    throw loan && hasRight(ctx.user, loan, "follow") ? forbidden() : notFound("loan");
}

/** As `openLoan`, for a change. Nothing changes on a finished loan. */
export async function openLoanToChange(tx: UserTx, loanId: string, right: Right): Promise<LoanRow> {
    const loan = await openLoan(tx, loanId, right);
    if (isFinal(loan.status)) {
        throw conflict(
            "loan_finished",
            `This loan is ${STATUS_NAMES[loan.status].toLowerCase()}, so it can't be changed.`,
        );
    }
    return loan;
}
