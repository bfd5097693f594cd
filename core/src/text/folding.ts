/** Letters that Unicode does not split into a plain letter and a mark, as an English keyboard types them. */
const TYPED_AS: Record<string, string> = {
    ...{ đ: "d", ð: "d", ħ: "h", ı: "i", ł: "l", ŋ: "n", ø: "o", ŧ: "t", ə: "e", ς: "σ" },
    ...{ æ: "ae", œ: "oe", ß: "ss", þ: "th" },
};

/** Text without case, accents or punctuation, so that "obrien" finds O’Brien and "lucja" Łucja. */
export function folded(text: string): string {
    return (
        text
            .normalize("NFKD")
            .toLowerCase()
            // Unicode counts the ʻokina and its like as letters.
            .replace(/[^\p{L}\p{N}\s]|[\u02b9-\u02bf]/gu, "")
            .replace(/[^ -~]/g, (letter) => TYPED_AS[letter] ?? letter)
    );
}
