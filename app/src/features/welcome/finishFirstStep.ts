import type { Session } from "@mortgage/core/api/accounts";
import type { ApiError } from "@/data/api/errors";
import { keepAwaitedCode, useSecondStep } from "@/data/session/awaitedCode";
import { signIn } from "@/data/session/signIn";

/** Signs in with the reply, or opens the second step if it asks for one. `onPassed` runs before either. */
export async function finishFirstStep(
    reply: Promise<Session>,
    onPassed?: () => void,
): Promise<void> {
    const passed = await reply.catch((error: ApiError) => error.ticket ?? Promise.reject(error));
    onPassed?.();
    if (typeof passed !== "string") return signIn(passed);
    await keepAwaitedCode({ ticket: passed });
    useSecondStep.setState({ ticket: passed });
}
