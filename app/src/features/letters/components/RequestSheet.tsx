import {
    type Letter,
    letterAddress,
    letterOffer,
    type LetterRequest,
    propertyOf,
} from "@mortgage/core/api/letters";
import { leastDownAt, letterOutcome, type Offer, offerWords } from "@mortgage/core/loan/letters";
import BadgeCheck from "lucide-react-native/icons/badge-check";
import MapPin from "lucide-react-native/icons/map-pin";
import { type ReactElement, useMemo, useState } from "react";
import { useFormState } from "react-hook-form";
import type { z } from "zod";
import { Button } from "@/components/Button";
import {
    DownPaymentField,
    FormError,
    MoneyField,
    type TypedForm,
    useAfterTyping,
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
import type { HomeOffered } from "@/navigation/params";
import { confirmIssue, ShareButton, toastOutcome, viewLetter } from "./letterButtons";
import { OfferFigure } from "./OfferFigure";
import { OfferSummary } from "./OfferSummary";
import { PropertyFields } from "./PropertyFields";
import { OFFER_LABELS, standingLine } from "../wording";

type RequestForm = TypedForm<LetterRequest, LetterRequest>;

interface AskButtonProps {
    form: RequestForm;
    terms: LetterTerms;
    busy: boolean;
    onPress: () => unknown;
}

const OFFER = letterOffer();

/** The figures as they are typed, also while the address is unfinished. */
function readOffer(form: RequestForm): Omit<Offer, "purpose"> | undefined {
    const [price, downPayment] = form.getValues(["price", "downPayment"]);
    return OFFER.safeParse({ price, downPayment }).data;
}

function useOffer(form: RequestForm, { loan }: LetterTerms): Offer | undefined {
    const figures = useAfterTyping(form, readOffer);
    return figures && { ...figures, purpose: loan.purpose };
}

/** This and the button are the only parts that are drawn again on each keystroke. */
function LiveSummary({ form, terms }: Pick<AskButtonProps, "form" | "terms">): ReactElement {
    return <OfferSummary offer={useOffer(form, terms)} terms={terms} />;
}

function AskButton({ form, terms, ...button }: AskButtonProps): ReactElement {
    const offer = useOffer(form, terms);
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
    home: HomeOffered;
    onClose: () => void;
}

/** Mount it to open it, so that each request starts afresh. */
export function RequestSheet({ terms, home, onClose }: RequestSheetProps): ReactElement {
    const { price = null, street = "", city = "", state = "", zip = "" } = home;
    const { loan, limits } = terms;
    const labels = OFFER_LABELS[loan.purpose];
    const [issued, setIssued] = useState<Letter>();
    const [namesProperty, setNamesProperty] = useState([street, city, state, zip].every(Boolean));
    const schema = useMemo((): z.ZodType<LetterRequest, LetterRequest> => {
        const offer = letterOffer(loan.purpose);
        return namesProperty ? offer.safeExtend({ address: letterAddress }) : offer;
    }, [loan.purpose, namesProperty]);
    const form = useTypedForm(schema, {
        price,
        downPayment: Math.max(loan.downPayment ?? 0, leastDownAt(price ?? 0, limits)),
        address: { street, unit: "", city, state, zip },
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
    const submit = form.submit(async (body) => {
        if (!asking.online) return;
        const offer = { ...body, purpose: loan.purpose, address: propertyOf(body) };
        if (!terms.approves || (await confirmIssue(offer))) await asking.run(body);
    });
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
                        autoFocus={!price}
                        form={form}
                        name="price"
                        label={labels.price}
                        onDone={submit}
                    />
                    <DownPaymentField
                        form={form}
                        name="downPayment"
                        priceName="price"
                        priceWord={offerWords(loan.purpose).price}
                        label={labels.downPayment}
                    />
                    {/* Above the address, so that it stays in view over the keyboard. */}
                    <LiveSummary form={form} terms={terms} />
                    {namesProperty && <PropertyFields form={form} onDone={submit} />}
                    <Button
                        kind="text"
                        size="small"
                        icon={namesProperty ? undefined : MapPin}
                        label={
                            namesProperty ? "Leave the address out" : "Add the property's address"
                        }
                        onPress={() => {
                            form.clearErrors("address");
                            setNamesProperty(!namesProperty);
                        }}
                    />
                    <AskButton form={form} terms={terms} busy={asking.pending} onPress={submit} />
                </>
            )}
        </Sheet>
    );
}
