/** Keeps a short phrase, such as a date, on one line. */
export function unbroken(phrase: string): string {
    return phrase.replaceAll(" ", "\u00a0");
}
