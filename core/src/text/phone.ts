/** `(512) 555-0142` from ten digits. */
export function formatPhone(digits: string): string {
    return digits.replace(/^(\d{3})(\d{3})(\d{4})$/, "($1) $2-$3");
}
