/** Twelve digits that can be read over the phone. They follow from the id's random end, so they never change. */
export function loanNumberOf(loanId: string): string {
    return String(1e11 + (parseInt(loanId.slice(-12), 16) % 9e11));
}

/** In fours, for reading aloud. */
export function formatLoanNumber(number: string): string {
    return number.replace(/\d{4}(?=\d)/g, "$& ");
}
