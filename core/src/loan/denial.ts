export const MAX_DENIAL_REASONS = 4;

/** The common ones of Regulation B's sample form C-1. An officer may word others. */
export const COMMON_DENIAL_REASONS = [
    "Income insufficient for the amount of credit requested",
    "Excessive obligations in relation to income",
    "Unable to verify income",
    "Length of employment",
    "Delinquent past or present credit obligations",
    "Limited credit experience",
    "Bankruptcy, foreclosure or repossession",
    "Value or type of collateral not sufficient",
    "Insufficient funds to close the loan",
    "Credit application incomplete",
] as const;
