import type { FastifyReply, FastifyRequest } from "fastify";
import { codeOf, loggable, Refusal } from "../platform/errors";

const BY_STATUS: Record<number, [code: string, message: string]> = {
    404: ["not_found", "There is nothing at this address."],
    413: ["too_large", "That is too large to send."],
    415: ["wrong_type", "Send JSON, with the header Content-Type: application/json."],
};

const OUT_OF_SPACE = /^(ENOSPC|EDQUOT|SQLITE_FULL|53100)$/;
const UNREACHABLE =
    /^(ECONN|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENOTFOUND|EAI_AGAIN|STORE_FAILED|SQLITE_(BUSY|IOERR)|08|57P|53|40)/;
/** The PostgreSQL driver gives these no code. */
const CONNECTION_LOST =
    /Connection terminated|timeout exceeded when trying to connect|not queryable|Query read timeout/;

function asRefusal(error: Error & { statusCode?: number }): Refusal {
    if (error instanceof Refusal) return error;
    const { statusCode = 500 } = error;
    if (statusCode >= 400 && statusCode < 500) {
        return new Refusal(
            statusCode,
            ...(BY_STATUS[statusCode] ?? ["unreadable", "The request could not be read."]),
        );
    }
    const code = String(codeOf(error));
    if (OUT_OF_SPACE.test(code)) {
        return new Refusal(
            507,
            "storage_full",
            "The server is out of space, so nothing was saved. Try again later.",
        );
    }
    if (UNREACHABLE.test(code) || CONNECTION_LOST.test(error.message)) {
        return new Refusal(
            503,
            "unavailable",
            "The server can't reach its storage right now. Try again in a moment.",
        );
    }
    return new Refusal(
        500,
        "server_error",
        "Something went wrong on our side. Try again in a moment.",
    );
}

/** What the caller is told. A fault of the server's own is logged. */
export function refusalFor(request: FastifyRequest, error: unknown): Refusal {
    const refusal = asRefusal(error as Error);
    if (refusal.status >= 500) request.log.error({ fault: loggable(error) }, "request failed");
    return refusal;
}

export function sendFailure(error: Error, request: FastifyRequest, reply: FastifyReply): void {
    const { status, code, message, fields, ticket } = refusalFor(request, error);
    void reply.status(status).type("application/json").send({ code, message, fields, ticket });
}
