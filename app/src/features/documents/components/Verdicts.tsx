import type { LoanDocument } from "@mortgage/core/api/documents";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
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
                                body: { decision: "accept" },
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

interface ReceiptBarProps {
    document: LoanDocument;
    /** The first page that its reader has not been shown. */
    unseen: number | undefined;
}

export function ReceiptBar({ document: { id, pages }, unseen }: ReceiptBarProps): ReactElement {
    const acknowledge = useApiMutation("POST /documents/:id/acknowledge", {
        onSuccess: () => toast("Receipt confirmed"),
        onError: toastError,
    });
    return (
        <>
            <Txt variant="detail" tone="secondary" center>
                {unseen === undefined
                    ? "This says only that you received it. It doesn't commit you to the loan."
                    : `You haven't seen page ${unseen} of ${pages} yet. Look through every page, or save a copy, to confirm.`}
            </Txt>
            <Button
                label="Confirm receipt"
                busy={acknowledge.pending}
                disabled={!acknowledge.online || unseen !== undefined}
                onPress={() => acknowledge.run({ params: { id } })}
            />
        </>
    );
}
