import type { Tx } from "../platform/services";

/** The job that judges waiting letters again. */
export const AFTER_NEW_LOAN_LIMITS = "issue covered letters";

/** Makes that job due now. */
export async function loanLimitsChanged({ db }: Tx): Promise<void> {
    await db.deleteFrom("jobRuns").where("name", "=", AFTER_NEW_LOAN_LIMITS).execute();
}
