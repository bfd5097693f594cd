import type { Loan } from "@mortgage/core/api/loans";
import { NOTICE_KINDS, NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { type Missent, missentAs } from "@mortgage/core/reading/estimates/missent";
import type { Estimate } from "@mortgage/core/reading/estimates/schema";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactElement, useEffect, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { Sheet } from "@/components/Sheet";
import { RadioRows } from "@/components/ToggleRows";
import { type OpenedFile, openFile, readEstimateIn } from "../storage/keptFiles";
import { queueUpload } from "../storage/uploads";
import { cancelledError } from "@/data/api/errors";
import { useAction } from "@/data/api/mutations";
import { pickFiles } from "@/device/files/filePicker";
import { type Notice, NoticeChoices } from "@/features/signing/components/NoticeChoices";
import { useSigning } from "@/features/signing/hooks/useSigning";
import { BeforeSending } from "@/features/terms/components/WithDisclosures";

const OPTIONS = NOTICE_KINDS.map((value) => ({
    value,
    label: value === "other" ? "Something else" : NOTICE_NAMES[value],
}));

interface SendNoticeProps {
    loan: Loan;
    onClose: () => void;
}

/** If it can't be read now, as when offline, the server reads it on arrival and warns then. */
function useEstimateIn(file?: OpenedFile): { estimate?: Estimate; isReading: boolean } {
    const [read, setRead] = useState<{ file: OpenedFile; estimate?: Estimate }>();
    useEffect(() => {
        if (!file) return;
        const wanted = new AbortController();
        void readEstimateIn(file, wanted.signal)
            .catch(() => undefined)
            .then((estimate) => wanted.signal.aborted || setRead({ file, estimate }));
        return () => wanted.abort();
    }, [file]);
    const isRead = read?.file === file;
    return { estimate: isRead ? read?.estimate : undefined, isReading: Boolean(file) && !isRead };
}

function confirmSending({ message }: Missent): Promise<boolean> {
    return confirm({ title: "Send it anyway?", message, action: "Send it", danger: true });
}

function NoticeForm({ loan, onClose }: SendNoticeProps): ReactElement {
    const { data: signing } = useSigning(loan.id);
    const [choices, setChoices] = useState<Notice>({
        notice: loan.estimateSentAt ? "closing_disclosure" : "loan_estimate",
        asks: "receipt",
    });
    const [file, setFile] = useState<OpenedFile>();
    const { estimate, isReading } = useEstimateIn(file);
    const missent = estimate && missentAs(choices.notice, estimate, loan);
    const send = useAction(
        async () => {
            if (missent && !(await confirmSending(missent))) throw cancelledError();
            const [refused] = await queueUpload({ loanId: loan.id, ...choices }, [file!]);
            if (refused) throw new Error(refused.message);
        },
        { onSuccess: onClose },
    );
    const choose = useAction(
        async () => {
            const [picked] = await pickFiles({ multiple: false });
            send.reset();
            if (picked) setFile(await openFile(picked));
        },
        { onError: () => setFile(undefined) },
    );
    const setKind = (notice: Notice["notice"]): void =>
        setChoices({ ...choices, notice, restartsWait: false });
    const waits = isReading && choices.notice !== "other";
    const error = [send.error, choose.error].find((each) => each && each.code !== "cancelled");
    return (
        <>
            <RadioRows
                label="Kind of document"
                options={OPTIONS}
                value={choices.notice}
                onChange={setKind}
            />
            {signing && <NoticeChoices signing={signing} value={choices} onChange={setChoices} />}
            <BeforeSending
                loanId={loan.id}
                kind={choices.notice}
                isRead={Boolean(estimate?.kind) && !missent}
            />
            <Button
                kind="outline"
                icon={Paperclip}
                label={file?.name ?? "Choose file"}
                onPress={() => choose.run()}
            />
            {error && <Banner tone="bad" message={error.message} />}
            {estimate?.kind === null && choices.notice !== "other" && (
                <Banner
                    tone="warn"
                    message={`No ${NOTICE_NAMES[choices.notice]} could be made out in this file. Check that it is the right one.`}
                />
            )}
            {missent?.code === "other_borrower" && (
                <Banner tone="bad" title="This is another borrower's" message={missent.message} />
            )}
            {missent?.code === "other_kind" && (
                <Banner
                    tone="warn"
                    message={missent.message}
                    action={{
                        label: `Make it a ${NOTICE_NAMES[estimate!.kind!]}`,
                        onPress: () => setKind(estimate!.kind!),
                    }}
                />
            )}
            <Button
                size="large"
                kind={missent ? "outline" : "primary"}
                danger={Boolean(missent)}
                label={waits ? "Checking whose it is…" : missent ? "Send anyway" : "Send"}
                disabled={!file || waits}
                busy={send.pending}
                onPress={() => send.run()}
            />
            {waits && (
                <Button
                    kind="text"
                    size="small"
                    label="Skip the check and send"
                    onPress={() => send.run()}
                />
            )}
        </>
    );
}

export function SendNoticeSheet({
    open,
    ...props
}: SendNoticeProps & { open: boolean }): ReactElement {
    return (
        <Sheet
            open={open}
            onClose={props.onClose}
            title="Send a document"
            detail="The agent can't open it."
        >
            <NoticeForm {...props} />
        </Sheet>
    );
}
