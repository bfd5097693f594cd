import type { ErrorBody } from "@mortgage/core/api/fields";

/** A failed request. `status` is 0 when no reply came. The message is fit to show. */
export class ApiError extends Error {
    readonly status: number;
    readonly code: string;
    readonly fields: Record<string, string>;
    /** What a sign-in goes on with, where it needs a second step. */
    readonly ticket?: string;

    constructor(status: number, { code, message, fields = {}, ticket }: ErrorBody) {
        super(message);
        this.name = "ApiError";
        this.status = status;
        this.code = code;
        this.fields = fields;
        this.ticket = ticket;
    }

    /** The server has not refused: the same request may work later, or may have worked already. */
    get temporary(): boolean {
        return this.status >= 500 || [0, 401, 408, 429].includes(this.status);
    }
}

export function offlineError(): ApiError {
    return new ApiError(0, {
        code: "offline",
        message: "You're offline. Check your connection and try again.",
    });
}

export function phoneFullError(): ApiError {
    return new ApiError(400, {
        code: "phone_full",
        message: "This phone has no room for the file. Free up some space, then try again.",
    });
}

export function cancelledError(): ApiError {
    return new ApiError(0, { code: "cancelled", message: "That was cancelled." });
}

export function toApiError(error: unknown): ApiError {
    if (error instanceof ApiError) return error;
    const message = error instanceof Error ? error.message : "Something went wrong. Try again.";
    return new ApiError(400, { code: "failed", message });
}

/** For a `catch`, where a thing that has gone already is no failure. */
export function unlessGone(error: unknown): undefined {
    if (!(error instanceof ApiError) || error.status !== 404) throw error;
}
