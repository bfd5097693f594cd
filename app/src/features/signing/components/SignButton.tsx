import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Txt } from "@/components/Txt";

interface SignButtonProps {
    label: string;
    action: { pending: boolean; online: boolean };
    onPress: () => unknown;
}

/** A signature is never queued, since its time and its document must be the ones that the signer saw. */
export function SignButton({
    label,
    action: { pending, online },
    onPress,
}: SignButtonProps): ReactElement {
    return (
        <>
            {!online && (
                <Txt center variant="detail" tone="warn">
                    Signing needs a connection. What you entered is kept on this phone.
                </Txt>
            )}
            <Button
                size="large"
                label={label}
                busy={pending}
                disabled={!online}
                onPress={onPress}
            />
        </>
    );
}
