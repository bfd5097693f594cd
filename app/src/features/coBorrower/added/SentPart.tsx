import { type AddedPart, sendingBack } from "@mortgage/core/api/addedPart";
import { withAddedPart } from "@mortgage/core/loan/application/joint/addedPart";
import { applicable } from "@mortgage/core/loan/application/questions/applicable";
import { describeApplication, type Section } from "@mortgage/core/loan/application/describe";
import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { useFormState } from "react-hook-form";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { ApplicationSections } from "@/features/application/components/ApplicationSections";
import { PageTitle } from "@/features/application/form/PageTitle";
import { AmendmentPreview } from "@/features/qualifying/components/AmendmentPreview";
import { StackScreen } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { linkTo } from "@/navigation/linkTo";
import { goBack } from "@/navigation/navigate";
import { SharedSigningBanner } from "../components/SharedSigning";
import type { Shown } from "./storage";

interface SentPartProps {
    loanId: string;
    part: AddedPart;
    shown: Shown;
}

function sectionsAdded(before: ApplicationDraft, after: ApplicationDraft): Section[] {
    const known = describeApplication(before).flatMap(({ groups }) =>
        groups.map(({ title }) => title),
    );
    return describeApplication(applicable(after))
        .map((section) => ({
            ...section,
            groups: section.groups.filter(({ title }) => !known.includes(title)),
        }))
        .filter(({ step }) => step > 1);
}

function ReturnSheet({
    loanId,
    part,
    shown,
    onClose,
}: SentPartProps & { onClose: () => void }): ReactElement {
    const form = useTypedForm(sendingBack, { note: "" });
    const { isDirty } = useFormState({ control: form.control });
    const whenInFront = useWhenInFront();
    const returning = useApiMutation("POST /loans/:id/added-part/return", {
        onError: form.showError,
        onSuccess() {
            toast(`Sent back to ${part.name}`);
            onClose();
            whenInFront(goBack);
        },
    });
    const { loanRevision } = shown;
    return (
        <Sheet open title="Send the part back" dirty={isDirty} onClose={onClose}>
            <TextField
                multiline
                autoFocus
                form={form}
                name="note"
                label="What to change"
                hint={`Only ${part.name} reads this.`}
            />
            <FormError form={form} />
            <Button
                size="large"
                label="Send it back"
                busy={returning.pending}
                disabled={!returning.online}
                onPress={form.submit(({ note }) =>
                    returning.run({ params: { id: loanId }, body: { note, loanRevision } }),
                )}
            />
        </Sheet>
    );
}

function Decision(props: SentPartProps): ReactElement {
    const { loanId, part, shown } = props;
    const { loanRevision } = shown;
    const [seen, setSeen] = useState(loanRevision);
    const [isReturning, setIsReturning] = useState(false);
    const whenInFront = useWhenInFront();
    const accepting = useApiMutation("POST /loans/:id/added-part/accept", {
        onSuccess() {
            toast(`${part.name} is on the application`);
            whenInFront(goBack);
        },
    });
    const problem = part.obstacle ?? accepting.error?.message;
    return (
        <>
            {seen !== loanRevision ? (
                <Banner
                    tone="warn"
                    message="This changed after you opened it. Check it again."
                    action={{ label: "I have checked it", onPress: () => setSeen(loanRevision) }}
                />
            ) : (
                problem && <Banner tone="warn" message={problem} />
            )}
            <Columns least={100}>
                <Button kind="tinted" label="Send back" onPress={() => setIsReturning(true)} />
                <Button
                    label="Accept"
                    busy={accepting.pending}
                    disabled={!accepting.online || part.obstacle !== null || seen !== loanRevision}
                    onPress={() =>
                        accepting.run({ params: { id: loanId }, body: { loanRevision } })
                    }
                />
            </Columns>
            {isReturning && <ReturnSheet {...props} onClose={() => setIsReturning(false)} />}
        </>
    );
}

/** What a sent part would add, for the first borrower to read and the officer to decide on. */
export function SentPart(props: SentPartProps): ReactElement {
    const { loanId, part, shown } = props;
    const loan = useApiQuery("GET /loans/:id", { params: { id: loanId } }).data;
    const manages = loan?.rights.includes("manage");
    const whole = withAddedPart(shown.application, shown.answers);
    return (
        <StackScreen title="New co-borrower" footer={manages && <Decision {...props} />}>
            <PageTitle
                title={`${part.name}'s part`}
                intro={
                    manages
                        ? "Accepting amends the application and keeps the signed original. Conditions follow, instant letters pause, and both need a Closing Disclosure."
                        : "It joins your application once your loan officer accepts it."
                }
            />
            {part.givenFrom && <SharedSigningBanner name={part.name} from={part.givenFrom} />}
            {manages && <AmendmentPreview brief loanId={loanId} answers={whole} />}
            <ApplicationSections sections={sectionsAdded(shown.application, whole)} />
            {manages && (
                <MenuGroup>
                    <MenuRow
                        icon={UserMinus}
                        tone="neutral"
                        label="Their place on the loan"
                        detail="Remove them instead"
                        {...linkTo("CoBorrower", { loanId })}
                    />
                </MenuGroup>
            )}
        </StackScreen>
    );
}
