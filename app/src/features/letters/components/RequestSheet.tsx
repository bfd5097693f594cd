import { type Letter, letterRequest, type LetterRequest } from "@mortgage/core/api/letters";
import { letterOutcome } from "@mortgage/core/loan/letters";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { Button } from "@/components/Button";
import {
    DownPaymentField,
    FormError,
    MoneyField,
    TextField,
    type TypedForm,
    useCheckedValues,
    useTypedForm,
} from "@/components/form";
import { Insight } from "@/components/Insight";
import { Sheet } from "@/components/Sheet";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { type LetterTerms, useLetterPdf } from "../hooks/useLetters";
import { useAction } from "@/data/api/mutations";
import { letterAsker } from "../askForLetter";
import { useOnline } from "@/data/api/connection";
import { haptic } from "@/device/feel/haptics";
import { ShareButton, toastOutcome, viewLetter } from "./letterButtons";
import { OfferFigure } from "./OfferFigure";
import { OfferSummary } from "./OfferSummary";
import { OFFER_LABELS, standingLine } from "../wording";

interface AskButtonProps {
    form: TypedForm<LetterRequest, LetterRequest>;
    terms: LetterTerms;
    busy: boolean;
    onPress: () => unknown;
}

/** This and the button are the only parts that are drawn again on each keystroke. */
function LiveSummary({ form, terms }: Pick<AskButtonProps, "form" | "terms">): ReactElement {
    return <OfferSummary offer={useCheckedValues(form)} terms={terms} />;
}

function AskButton({ form, terms, ...button }: AskButtonProps): ReactElement {
    const offer = useCheckedValues(form);
    const online = useOnline();
    const { loan, limits, today } = terms;
    const waits = offer && letterOutcome(loan.status, limits, offer, today).kind === "officer";
    const label = terms.approves ? "Issue letter" : waits ? "Send to loan officer" : "Get letter";
    return (
        <>
            <FormError form={form} />
            {!online && (
                <Txt center variant="label" tone="warn">
                    Offline. Asking for a letter needs a connection.
                </Txt>
            )}
            <Button {...button} size="large" label={label} disabled={!online} />
        </>
    );
}

function Ready({ letter, onClose }: { letter: Letter; onClose: () => void }): ReactElement {
    // Fetched now: a browser opens its share sheet only just after a tap.
    useLetterPdf(letter);
    return (
        <>
            <Stack role="status">
                <OfferFigure letter={letter} />
                <Insight icon={BadgeCheck} tone="good">
                    {standingLine(letter)}
                </Insight>
            </Stack>
            <Stack gap="sm">
                <Button
                    kind="tinted"
                    size="large"
                    label="View letter"
                    onPress={() => {
                        onClose();
                        viewLetter(letter);
                    }}
                />
                <ShareButton letter={letter} size="large" />
            </Stack>
        </>
    );
}

interface RequestSheetProps {
    terms: LetterTerms;
    onClose: () => void;
}

/** Mount it to open it, so that each request starts afresh. */
export function RequestSheet({ terms, onClose }: RequestSheetProps): ReactElement {
    const { loan, limits } = terms;
    const labels = OFFER_LABELS[loan.purpose];
    const [issued, setIssued] = useState<Letter>();
    const form = useTypedForm(letterRequest, {
        price: null,
        downPayment: Math.max(loan.downPayment ?? 0, limits.minDown ?? 0),
        address: "",
    });
    const { isDirty } = useFormState({ control: form.control });
    const [ask] = useState(() => letterAsker(loan.id));
    const asking = useAction(ask, {
        onError: form.showError,
        onSuccess(letter) {
            if (letter.status === "issued") {
                haptic("success");
                return setIssued(letter);
            }
            toastOutcome(letter);
            onClose();
        },
    });
    const submit = form.submit((body) => asking.online && asking.run(body));
    return (
        <Sheet
            open
            title={issued ? "The letter is ready" : "Request a letter"}
            dirty={isDirty && !issued}
            onClose={onClose}
        >
            {issued ? (
                <Ready letter={issued} onClose={onClose} />
            ) : (
                <>
                    <MoneyField
                        big
                        autoFocus
                        form={form}
                        name="price"
                        label={labels.price}
                        onDone={submit}
                    />
                    <DownPaymentField
                        form={form}
                        name="downPayment"
                        priceName="price"
                        label={labels.downPayment}
                    />
                    {/* Above the address, so that it stays in view over the keyboard. */}
                    <LiveSummary form={form} terms={terms} />
                    <TextField
                        optional
                        form={form}
                        name="address"
                        label="Property address"
                        autoCapitalize="words"
                        autoComplete="off"
                        onDone={submit}
                    />
                    <AskButton form={form} terms={terms} busy={asking.pending} onPress={submit} />
                </>
            )}
        </Sheet>
    );
}
