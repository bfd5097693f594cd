import { once } from "node:events";
import { text } from "node:stream/consumers";
import { SMTPServer } from "smtp-server";
import { onTestFinished } from "vitest";

export interface Received {
    from: string;
    to: string;
    message: string;
}

/** Gives the reply code with which to refuse that step, or nothing to go on. */
type Verdict = (address: string) => Promise<number | void> | number | void;

export type RelayRules = Partial<Record<"password" | "sender" | "recipient" | "message", Verdict>>;

/** A real SMTP server on loopback, until the test ends. Its rules may be changed while it runs. */
export async function startRelay(rules: RelayRules = {}, port = 0) {
    const received: Received[] = [];
    async function refusal(step: keyof RelayRules, address: string) {
        const responseCode = await rules[step]?.(address);
        return responseCode ? Object.assign(new Error(`No: ${address}`), { responseCode }) : null;
    }
    const relay = new SMTPServer({
        authOptional: true,
        disabledCommands: ["STARTTLS"],
        disableReverseLookup: true,
        onAuth: async ({ password }, _, done) =>
            done(await refusal("password", password), { user: "lender" }),
        onMailFrom: async ({ address }, _, done) => done(await refusal("sender", address)),
        onRcptTo: async ({ address }, _, done) => done(await refusal("recipient", address)),
        async onData(stream, { envelope }, done) {
            const [from, to] = [envelope.mailFrom.address, envelope.rcptTo[0].address];
            const message = await text(stream);
            const error = await refusal("message", to);
            if (!error) received.push({ from, to, message });
            done(error);
        },
    });
    await once(relay.listen(port, "127.0.0.1"), "listening");
    onTestFinished(() => relay.close());
    return { received, port: relay.server.address().port as number };
}

export function codeIn({ message }: Received): string {
    return /code is (\d{6})/.exec(message)![1];
}
