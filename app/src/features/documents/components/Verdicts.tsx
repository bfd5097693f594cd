import type { LoanDocument } from "@mortgage/core/api/documents";
import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { type ReactElement, type ReactNode, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { toast, toastError } from "@/components/toast";
import { useOnline } from "@/data/api/connection";
import { useApiMutation } from "@/data/api/mutations";
import { useShortcuts } from "@/device/controls/shortcuts";
import { RejectSheet } from "./RejectSheet";

/** Without it, a double tap or key would also accept the next file, unseen. */
const PAUSE_MS = 500;

const UNANSWERED = {
    title: "No answer came",
    body: "If it went through, that shows here once you are connected.",
    tone: "warn",
} as const;

export interface VerdictBarProps {
    document: LoanDocument;
    /** A page of it has been drawn, or a copy saved. */
    isSeen: boolean;
    /** Says that someone has accepted it. */
    accepted?: string;
    /** Stands in for Accept on a file that is accepted already. */
    wayOn: ReactNode;
    onDecided: (judged: LoanDocument) => void;
}

function AcceptButton({ document, isSeen, onDecided }: VerdictBarProps): ReactElement {
    const [ready, setReady] = useState(false);
    useEffect(() => {
        const timer = isSeen ? setTimeout(setReady, PAUSE_MS, true) : undefined;
        return () => clearTimeout(timer);
    }, [isSeen]);
    const { run, pending, online } = useApiMutation("POST /documents/:id/review", {
        onSuccess: onDecided,
        onError: (error) => (error.status === 0 ? toast(UNANSWERED) : toastError(error)),
    });
    const { id, conditionId } = document;
    const accept = (): unknown =>
        run({ params: { id }, body: { decision: "accept", conditionId, seenAs: "uploaded" } });
    useShortcuts({ a: online && ready && accept });
    return (
        <Button
            icon={Check}
            label="Accept"
            busy={pending}
            disabled={!online || !ready}
            onPress={accept}
        />
    );
}

/** An accepted file can still be rejected, in case the officer sees a fault later. */
export function VerdictBar(props: VerdictBarProps): ReactElement {
    const { document, accepted, wayOn, onDecided } = props;
    const [rejecting, setRejecting] = useState(false);
    const online = useOnline();
    useShortcuts({ r: online && (() => setRejecting(true)) });
    return (
        <>
            <Columns least={85}>
                <Button
                    kind="tinted"
                    danger
                    icon={X}
                    label="Reject"
                    disabled={!online}
                    onPress={() => setRejecting(true)}
                />
                {document.status === "uploaded" ? (
                    <AcceptButton key={document.conditionId} {...props} />
                ) : (
                    wayOn
                )}
            </Columns>
            <RejectSheet
                document={document}
                accepted={accepted}
                open={rejecting}
                onClose={() => setRejecting(false)}
                onRejected={onDecided}
            />
        </>
    );
}
