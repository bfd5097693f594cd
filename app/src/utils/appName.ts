/** The lender's name if the build was given one. The web build is the same for every lender. */
export const APP_NAME = process.env.EXPO_PUBLIC_LENDER_NAME?.trim() || "Home Loans";
