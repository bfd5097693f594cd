import { paperWaiver, waiverFields } from "@mortgage/core/api/signing";
import type { Day } from "@mortgage/core/time/days";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { DateField, FormError, TextField, useTypedForm } from "@/components/form";
import { toast } from "@/components/toast";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { type GivenFile, pickFiles } from "@/device/files/filePicker";
import { dropKeptFile, keepFile, sendKeptFile } from "@/features/documents/storage/keptFiles";
import { forgetUnsigned, useKeptUntilSigned } from "../storage/unsigned";
import { SignatureField } from "./SignatureField";
import { SignButton } from "./SignButton";

const SIGNED_ON = paperWaiver.pick({ signedOn: true });

/** The law forbids a printed form, so the field starts empty and suggests no wording. */
export function WaiverForm({
    loanId,
    onDone,
}: {
    loanId: string;
    onDone: () => void;
}): ReactElement {
    const subject = { loanId, key: "waiver" };
    const form = useTypedForm(waiverFields, { statement: "", signature: "" });
    useKeptUntilSigned(form, subject);
    const write = useApiMutation("POST /loans/:id/waiver", {
        onError: form.showError,
        onSuccess() {
            forgetUnsigned(subject);
            toast("Signed");
            onDone();
        },
    });
    return (
        <>
            <TextField
                multiline
                form={form}
                name="statement"
                label="In your own words"
                hint="Describe the emergency, and say which waiting period you give up."
            />
            <SignatureField form={form} name="signature" />
            <FormError form={form} />
            <SignButton
                label="Sign the waiver"
                action={write}
                onPress={form.submit((body) => write.run({ params: { id: loanId }, body }))}
            />
        </>
    );
}

export function PaperWaiverForm({ loanId, today }: { loanId: string; today: Day }): ReactElement {
    const form = useTypedForm(SIGNED_ON, { signedOn: today });
    const [scan, setScan] = useState<{ id: string; name: string }>();

    async function upload(given?: GivenFile): Promise<void> {
        if (!given) return;
        const kept = await keepFile(given);
        const { id } = await sendKeptFile(kept, { loanId, attachment: true }, {}).finally(() =>
            dropKeptFile(kept),
        );
        form.clearErrors();
        setScan({ id, name: kept.name });
    }

    const choose = useAction(async () => upload((await pickFiles({ multiple: false }))[0]), {
        onError: form.showError,
    });
    const record = useApiMutation("POST /loans/:id/waiver/record", {
        onError: form.showError,
        onSuccess: () => toast("Recorded"),
    });
    return (
        <>
            <Button
                kind="outline"
                icon={Paperclip}
                label={scan?.name ?? "Choose the scan"}
                busy={choose.pending}
                disabled={!choose.online}
                onPress={() => choose.run()}
            />
            <DateField calendar form={form} name="signedOn" label="Day the last borrower signed" />
            <FormError form={form} />
            <Button
                size="large"
                label="Record the waiver"
                busy={record.pending}
                disabled={!record.online || !scan}
                onPress={form.submit(
                    ({ signedOn }) =>
                        scan &&
                        record.run({
                            params: { id: loanId },
                            body: { documentId: scan.id, signedOn },
                        }),
                )}
            />
        </>
    );
}
