export function capitalized(text: string): string {
    return text.charAt(0).toUpperCase() + text.slice(1);
}

export function sentence(text: string): string {
    return `${capitalized(text)}.`;
}
