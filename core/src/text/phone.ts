import { LONGEST_TYPED, tidy } from "./reading";

const TYPED = /^1?(\d{10})(?:,*(?:extension|extn?|ex?|x|#|;(?:ext=)?|,):?(\d{1,8}))?$/;

/** Ten digits, then any extension after an `x`. Text that is no US number comes back as it is. */
export function tidyPhone(text: string): string {
    if (phoneAbroad(text)) return text;
    const bare = text.length > LONGEST_TYPED ? "" : tidy(text).replace(/[ ().+-]/g, "");
    const [, number, extension] = TYPED.exec(bare) ?? [];
    return number ? number + (extension ? `x${extension}` : "") : text;
}

/** A number with another country's code, as `+44 20 7946 0958`. It keeps its grouping. */
export function phoneAbroad(text: string): string | undefined {
    const typed = text.length > LONGEST_TYPED ? "" : tidy(text).replace(/^(011|00) ?/, "+");
    return /^\+[2-9]\d{6,14}$/.test(typed.replace(/[ ().-]/g, "")) ? typed : undefined;
}

export function phoneParts(phone: string): { number: string; extension?: string } {
    const [number, extension] = phone.split("x");
    return { number, extension };
}

/** `(512) 555-0188 ext. 204`, from a tidy number. */
export function formatPhone(phone: string): string {
    return phone.replace(
        /^(\d{3})(\d{3})(\d{4})(?:x(\d+))?$/,
        (_, area, exchange, line, extension) =>
            `(${area}) ${exchange}-${line}${extension ? ` ext. ${extension}` : ""}`,
    );
}

/** The comma is a pause, after which the phone keys in the extension. */
export function phoneLink(phone: string): string {
    return `tel:+1${phone.replace("x", ",")}`;
}
