export const ESTIMATE_DISCLAIMER =
    "These figures are estimates only, not an offer or a commitment to lend. Contact your loan officer for advice tailored to you.";

/** 12 CFR 1026.19(e)(2)(ii) sets these words, at the top of a written estimate in 12 points or more. */
export const WRITTEN_ESTIMATE_WARNING =
    "Your actual rate, payment, and costs could be higher. Get an official Loan Estimate before choosing a loan.";
