export function capitalized(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function sentence(text: string): string {
    return `${capitalized(text)}.`;
}

/** "a", "a and b" or "a, b and c". */
export function listInWords(items: string[]): string {
    return [items.slice(0, -1).join(", "), items.at(-1)].filter(Boolean).join(" and ");
}
