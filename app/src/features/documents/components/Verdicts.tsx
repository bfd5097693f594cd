import type { LoanDocument } from "@mortgage/core/api/documents";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { RejectSheet } from "./RejectSheet";

/** Without it, a double tap would also accept the next file, unseen. */
const PAUSE_MS = 500;

interface VerdictBarProps {
    document: LoanDocument;
    onDecided: () => unknown;
}

/** An accepted file can still be rejected, in case the officer sees a fault later. */
export function VerdictBar({ document, onDecided }: VerdictBarProps): ReactElement {
    const [rejecting, setRejecting] = useState(false);
    const [ready, setReady] = useState(false);
    useEffect(() => {
        const timer = setTimeout(setReady, PAUSE_MS, true);
        return () => clearTimeout(timer);
    }, []);
    const accept = useApiMutation("POST /documents/:id/review", {
        onSuccess: onDecided,
        onError: toastError,
    });
    return (
        <>
            <Columns>
                <Button
                    kind="tinted"
                    danger
                    icon={X}
                    label="Reject"
                    disabled={!accept.online || accept.pending}
                    onPress={() => setRejecting(true)}
                />
                {document.status === "uploaded" && (
                    <Button
                        icon={Check}
                        label="Accept"
                        busy={accept.pending}
                        disabled={!accept.online || !ready}
                        onPress={() =>
                            accept.run({
                                params: { id: document.id },
                                body: { decision: "accept", conditionId: document.conditionId },
                            })
                        }
                    />
                )}
            </Columns>
            <RejectSheet
                document={document}
                open={rejecting}
                onClose={() => setRejecting(false)}
                onRejected={onDecided}
            />
        </>
    );
}
