import { consentFields, type Signing } from "@mortgage/core/api/signing";
import {
    E_CONSENT_POINTS,
    E_CONSENT_STATEMENT,
    E_CONSENT_VERSION,
} from "@mortgage/core/documents/eConsent";
import Download from "lucide-react-native/icons/download";
import FileText from "lucide-react-native/icons/file-text";
import Printer from "lucide-react-native/icons/printer";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { FormError, TextField, useTypedForm } from "@/components/form";
import { IconButton } from "@/components/IconButton";
import { Stack } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { download } from "@/data/api/client";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { PdfView } from "@/device/files/PdfView";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { goBack, replaceScreen } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { useSigning } from "../hooks/useSigning";
import { consentWords } from "../wording";

const TITLE = "Electronic delivery";
const PDF = "GET /loans/:id/e-consent/pdf";

type Props = ScreenProps<"EConsent">;

function SaveButton({ loanId }: Props): ReactElement {
    const save = useSaveFile("Electronic consent.pdf", "application/pdf", PDF);
    return (
        <IconButton
            kind="quiet"
            icon={Download}
            label="Save a copy"
            disabled={save.pending || !save.online}
            onPress={() => save.run({ params: { id: loanId } })}
        />
    );
}

function CodeStep({
    loanId,
    documentId,
    pdf,
    onBack,
}: Props & { pdf: Uint8Array; onBack: () => void }): ReactElement {
    const form = useTypedForm(consentFields, { code: "" });
    const whenInFront = useWhenInFront();
    const agree = useApiMutation("POST /loans/:id/e-consent", {
        onError: form.showError,
        onSuccess() {
            toast("You now get documents in the app");
            whenInFront(() =>
                documentId ? replaceScreen("Review", { loanId, documentId }) : goBack(),
            );
        },
    });
    const submit = form.submit(({ code }) =>
        agree.run({ params: { id: loanId }, body: { code, version: E_CONSENT_VERSION } }),
    );
    return (
        <StackScreen
            title={TITLE}
            scroll={false}
            onBack={onBack}
            action={<SaveButton loanId={loanId} />}
            footer={
                <>
                    <TextField
                        form={form}
                        name="code"
                        label="Code in the PDF"
                        inputMode="numeric"
                        autoComplete="off"
                    />
                    <FormError form={form} />
                    <Txt variant="caption" tone="secondary">
                        {E_CONSENT_STATEMENT}
                    </Txt>
                    <Button
                        label="I agree"
                        busy={agree.pending}
                        disabled={!agree.online}
                        onPress={submit}
                    />
                </>
            }
        >
            <PdfView bytes={pdf} label="The consent, with your code" />
        </StackScreen>
    );
}

function PaperButton({ loanId, hasConsented }: Props & { hasConsented: boolean }): ReactElement {
    const label = hasConsented ? "Withdraw consent" : "I want paper instead";
    const withdraw = useApiMutation("DELETE /loans/:id/e-consent", {
        onSuccess: () => toast("Your loan officer will send paper"),
        onError: toastError,
    });
    async function ask(): Promise<void> {
        const sure = await confirm({
            title: "Get paper from now on?",
            message:
                "It is free, but it can take longer and so delay your closing. You can change your mind here.",
            action: "Send me paper",
            icon: Printer,
        });
        if (sure) await withdraw.run({ params: { id: loanId } });
    }
    return (
        <Button
            kind={hasConsented ? "outline" : "text"}
            label={label}
            busy={withdraw.pending}
            disabled={!withdraw.online}
            onPress={ask}
        />
    );
}

function Consent({ signing, ...props }: Props & { signing: Signing }): ReactElement {
    const { loanId } = props;
    const [pdf, setPdf] = useState<Uint8Array>();
    const open = useAction(() => download(PDF, { params: { id: loanId } }), {
        onSuccess: setPdf,
        onError: toastError,
    });
    const own = signing.borrowers.find(({ who }) => who === signing.you);
    const hasConsented = own?.consent === "given";
    if (pdf) return <CodeStep {...props} pdf={pdf} onBack={() => setPdf(undefined)} />;
    return (
        <StackScreen
            title={TITLE}
            action={hasConsented && <SaveButton loanId={loanId} />}
            footer={
                signing.isOpen && (
                    <>
                        {!hasConsented && (
                            <Button
                                icon={FileText}
                                label="Open the PDF to agree"
                                busy={open.pending}
                                disabled={!open.online}
                                onPress={() => open.run()}
                            />
                        )}
                        {own?.consent !== "withdrawn" && (
                            <PaperButton loanId={loanId} hasConsented={hasConsented} />
                        )}
                    </>
                )
            }
        >
            {own && own.consent !== "none" ? (
                <Banner tone={hasConsented ? "good" : "neutral"} title={consentWords(own)} />
            ) : (
                <Txt tone="secondary">
                    Read and sign your papers here, with no wait for the mail. To show that you can
                    open them, you will type a code from a PDF.
                </Txt>
            )}
            <Card>
                {E_CONSENT_POINTS.map(({ title, text }) => (
                    <Stack key={title} gap="xs">
                        <Txt variant="strong" level={2}>
                            {title}
                        </Txt>
                        <Txt tone="secondary">{text}</Txt>
                    </Stack>
                ))}
            </Card>
        </StackScreen>
    );
}

export default function EConsentScreen(props: Props): ReactElement {
    return (
        <QueryScreen title={TITLE} query={useSigning(props.loanId)}>
            {(signing) => <Consent {...props} signing={signing} />}
        </QueryScreen>
    );
}
