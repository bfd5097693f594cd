/** A request that the server turns down, with a message fit to show. */
export class Refusal extends Error {
    /** What the caller goes on with, where a sign-in needs its second step. */
    ticket?: string;

    constructor(
        readonly status: number,
        readonly code: string,
        message: string,
        readonly fields?: Record<string, string>,
    ) {
        super(message);
    }
}

export function notFound(what: string): Refusal {
    return new Refusal(404, "not_found", `That ${what} was not found.`);
}

export function signedOut(): Refusal {
    return new Refusal(401, "signed_out", "Please sign in again.");
}

export function forbidden(message = "Your account can't do that."): Refusal {
    return new Refusal(403, "forbidden", message);
}

export function conflict(code: string, message: string): Refusal {
    return new Refusal(409, code, message);
}

export function invalidField(field: string, message: string): Refusal {
    return new Refusal(400, "invalid", message, { [field]: message });
}

/** Something that whoever runs the command must put right. It is printed without a stack trace. */
export class CommandError extends Error {}

/** What may be logged of an unexpected error. Its message is left out, since it can quote data. */
export function loggable(error: unknown): { type: string; code?: string; frames?: string[] } {
    if (!(error instanceof Error)) return { type: typeof error };
    const frames = error.stack?.replace(error.message, "").split("\n").slice(1, 9);
    return { type: error.name, code: codeOf(error), frames: frames?.map((line) => line.trim()) };
}

export function codeOf(error: unknown): string | undefined {
    return (error as NodeJS.ErrnoException | undefined)?.code;
}
