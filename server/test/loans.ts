import type { LoanStatus } from "@mortgage/core/loan/status";
import { submittedLoan, type SampleLoan } from "../src/demo/application";
import type { Person } from "../src/demo/caller";
import { advanceLoan } from "../src/demo/loans";
import { newTeam, type TestServer } from "./server";

/** A new team whose borrower has a loan in that status. */
export async function loanIn(server: TestServer, status: LoanStatus, options?: SampleLoan) {
    const team = await newTeam(server);
    const { id } = await submittedLoan(team.borrower, options);
    await advanceLoan(team.officer, id, status);
    return { ...team, id, params: { id } };
}

export async function inboxOf(person: Person) {
    return (await person.call("GET /notifications/inbox")).items;
}
