import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Txt } from "@/components/Txt";

interface SubmitButtonProps {
    label: string;
    /** As in "Connect to submit them". */
    verb: string;
    action: { error?: Error | null; online: boolean; pending: boolean; run: () => unknown };
}

/** Hands reviewed answers to the lender, and says why where it cannot. */
export function SubmitButton({ label, verb, action }: SubmitButtonProps): ReactElement {
    const { error, online, pending } = action;
    return (
        <>
            {error && online && <Banner tone="bad" message={error.message} />}
            {!online && (
                <Txt center variant="detail" tone="secondary">
                    Your answers are safe. Connect to {verb} them.
                </Txt>
            )}
            <Button label={label} disabled={!online} busy={pending} onPress={() => action.run()} />
        </>
    );
}
