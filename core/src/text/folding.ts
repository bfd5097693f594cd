/** Text without case, accents or punctuation, so that "obrien" finds O’Brien. */
export function folded(text: string): string {
    return text
        .normalize("NFKD")
        .toLowerCase()
        .replace(/[^\p{L}\p{N}\s]/gu, "");
}
