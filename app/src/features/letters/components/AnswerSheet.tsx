import { type Letter, letterDecline } from "@mortgage/core/api/letters";
import { mayWithdraw } from "@mortgage/core/loan/letters";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import type { LetterTerms } from "../hooks/useLetters";
import { about, markOf, standingLine } from "../wording";
import { IssueButton, WithdrawButton } from "./letterButtons";
import { OfferFigure } from "./OfferFigure";

interface AnswerSheetProps {
    /** A request that waits, or was declined or taken back. */
    letter: Letter;
    terms: LetterTerms;
    onClose: () => void;
}

/** Why a request has no letter, and the officer's answer to it. */
export function AnswerSheet({ letter, terms, onClose }: AnswerSheetProps): ReactElement {
    const { approves, loan } = terms;
    const user = useUser();
    const [writing, setWriting] = useState(false);
    const form = useTypedForm(letterDecline, { message: "" });
    const { isDirty } = useFormState({ control: form.control });
    const declining = useApiMutation("POST /letters/:id/decline", {
        onError: form.showError,
        onSuccess() {
            toast("Request declined");
            onClose();
        },
    });
    const waits = letter.standing === "requested";
    const holder = approves ? "Waiting for you" : "Waiting for the loan officer";
    return (
        <Sheet
            open
            title={writing && waits ? "Decline the request" : "Letter request"}
            detail={standingLine(letter)}
            dirty={isDirty && waits}
            onClose={onClose}
        >
            <OfferFigure letter={letter} />
            {writing && waits ? (
                <>
                    <TextField
                        multiline
                        autoFocus
                        form={form}
                        name="message"
                        label="Message"
                        hint="The borrower and their agent both read this, so leave out income and debts."
                    />
                    <FormError form={form} />
                    <Button
                        danger
                        size="large"
                        label="Decline request"
                        busy={declining.pending}
                        disabled={!declining.online}
                        onPress={form.submit((body) =>
                            declining.run({ params: { id: letter.id }, body }),
                        )}
                    />
                </>
            ) : (
                <Banner
                    tone={waits ? "warn" : "neutral"}
                    title={waits ? holder : markOf(letter).label}
                    message={letter.message ?? undefined}
                />
            )}
            {waits && approves && !writing && (
                <Columns>
                    <Button
                        {...about("Decline", letter)}
                        kind="tinted"
                        size="large"
                        disabled={!declining.online}
                        onPress={() => setWriting(true)}
                    />
                    <IssueButton approves letter={letter} size="large" onDone={onClose} />
                </Columns>
            )}
            {waits && mayWithdraw(user.id, loan.rights, letter) && (
                <WithdrawButton letter={letter} onDone={onClose} />
            )}
        </Sheet>
    );
}
