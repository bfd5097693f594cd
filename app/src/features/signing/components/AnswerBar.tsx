import type { Sending, Signing } from "@mortgage/core/api/signing";
import PenLine from "lucide-react-native/icons/pen-line";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { navigate } from "@/navigation/navigate";
import { forgetUnsigned, useHasUnsigned } from "../storage/unsigned";
import { namesOf } from "../wording";
import { asksIntent, IntentButton } from "./Intent";
import { SignedCopyButton } from "./SignedCopyButton";
import { DeclineSheet, SignSheet } from "./SignSheets";

interface AnswerProps {
    loanId: string;
    signing: Signing;
    sending: Sending;
    /** The first page that its reader has not been shown, as "page 2 of 5". */
    unseen: string | undefined;
}

function Note({ children }: { children: string }): ReactElement {
    return (
        <Txt variant="detail" tone="secondary" center>
            {children}
        </Txt>
    );
}

function unseenWords(unseen: string, purpose: string): string {
    return `You haven't seen ${unseen} yet. Look through every page, or save a copy, to ${purpose}.`;
}

function Receipt({ sending, unseen }: AnswerProps): ReactElement {
    const acknowledge = useApiMutation("POST /documents/:id/acknowledge", {
        onSuccess: () => toast("Receipt confirmed"),
        onError: toastError,
    });
    return (
        <>
            <Note>
                {unseen
                    ? unseenWords(unseen, "confirm")
                    : "This says only that you received it. It doesn't commit you to the loan."}
            </Note>
            <Button
                label="Confirm receipt"
                busy={acknowledge.pending}
                disabled={!acknowledge.online || unseen !== undefined}
                onPress={() => acknowledge.run({ params: { id: sending.sendingId } })}
            />
        </>
    );
}

function Sign({ loanId, sending, unseen }: AnswerProps): ReactElement {
    const [sheet, setSheet] = useState<"sign" | "decline">();
    // Whoever began a signature has read it all already.
    const left = useHasUnsigned({ loanId, key: sending.sendingId }) ? undefined : unseen;
    const shared = { loanId, sending, onClose: () => setSheet(undefined) };
    return (
        <>
            {left && <Note>{unseenWords(left, "sign")}</Note>}
            <Columns>
                <Button kind="tinted" label="Decline" onPress={() => setSheet("decline")} />
                <Button
                    icon={PenLine}
                    label="Sign"
                    disabled={left !== undefined}
                    onPress={() => setSheet("sign")}
                />
            </Columns>
            <SignSheet {...shared} open={sheet === "sign"} />
            <DeclineSheet {...shared} open={sheet === "decline"} />
        </>
    );
}

function Consent({ loanId }: AnswerProps): ReactElement {
    return (
        <>
            <Note>To confirm or sign in the app, first agree to electronic delivery.</Note>
            <Button
                label="Choose how you get documents"
                onPress={() => navigate("EConsent", { loanId })}
            />
        </>
    );
}

function Cancel({ sending }: AnswerProps): ReactElement {
    const cancel = useApiMutation("POST /documents/:id/cancel", {
        onSuccess: () => toast("Request cancelled"),
        onError: toastError,
    });
    async function ask(): Promise<void> {
        const sure = await confirm({
            title: "Cancel this request?",
            message: `${namesOf(sending.recipients.filter(({ signedAt }) => !signedAt))} can then no longer sign it. The document stays on the loan.`,
            action: "Cancel the request",
            cancel: "Keep it",
            danger: true,
        });
        if (sure) await cancel.run({ params: { id: sending.sendingId } });
    }
    return (
        <Button
            danger
            kind="outline"
            label="Cancel the request"
            busy={cancel.pending}
            disabled={!cancel.online}
            onPress={ask}
        />
    );
}

function actionFor(props: AnswerProps): ReactElement | undefined {
    const { loanId, signing, sending } = props;
    const { you, isOpen, borrowers } = signing;
    if (!isOpen) return undefined;
    const takesSignatures = sending.asks === "signature" && !sending.cancelled;
    const unsigned = sending.recipients.filter(({ signedAt }) => takesSignatures && !signedAt);
    if (!you) return unsigned.length > 0 && !sending.removable ? <Cancel {...props} /> : undefined;
    const own = sending.recipients.find(({ who }) => who === you);
    const consents = borrowers.some(({ who, consent }) => who === you && consent === "given");
    const signs = own !== undefined && unsigned.includes(own);
    if (!consents && (signs || own?.needsPaper)) return <Consent {...props} />;
    if (signs) return <Sign {...props} />;
    if (own?.step === "receipt") return <Receipt {...props} />;
    if (sending.kind !== "loan_estimate" || sending.cancelled || !asksIntent(signing))
        return undefined;
    return (
        <>
            <Note>Take your time to compare. Nothing goes ahead until you say so.</Note>
            <IntentButton loanId={loanId} />
        </>
    );
}

/** Also clears the kept signature, whose reply may have been lost. */
function Signed({ loanId, sending }: AnswerProps): ReactElement {
    const key = sending.sendingId;
    useEffect(() => forgetUnsigned({ loanId, key }), [loanId, key]);
    return <SignedCopyButton sending={sending} />;
}

/** What the reader can do about a document that the lender sent, or null for a screen with no bar. */
export function answerBar(props: AnswerProps): ReactElement | null {
    const action = actionFor(props);
    if (!action && !props.sending.hasSignedCopy) return null;
    return (
        <>
            {props.sending.hasSignedCopy && <Signed {...props} />}
            {action}
        </>
    );
}
