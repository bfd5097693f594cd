import type { Loan } from "@mortgage/core/api/loans";
import { NOTICE_KINDS, NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import Paperclip from "lucide-react-native/icons/paperclip";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { RadioRows } from "@/components/ToggleRows";
import { queueUpload } from "../storage/uploads";
import { useAction } from "@/data/api/mutations";
import { type GivenFile, pickFiles } from "@/device/files/filePicker";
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

function NoticeForm({ loan, onClose }: SendNoticeProps): ReactElement {
    const { data: signing } = useSigning(loan.id);
    const [choices, setChoices] = useState<Notice>({
        notice: loan.estimateSentAt ? "closing_disclosure" : "loan_estimate",
        asks: "receipt",
    });
    const [file, setFile] = useState<GivenFile>();
    const send = useAction(
        async (chosen: GivenFile) => {
            const [refused] = await queueUpload({ loanId: loan.id, ...choices }, [chosen]);
            if (refused) throw new Error(refused.message);
        },
        { onSuccess: onClose, onError: () => setFile(undefined) },
    );
    const choose = useAction(() => pickFiles({ multiple: false }), {
        onSuccess([picked = file]) {
            send.reset();
            setFile(picked);
        },
    });
    const error = send.error ?? choose.error;
    return (
        <>
            <RadioRows
                label="Kind of document"
                options={OPTIONS}
                value={choices.notice}
                onChange={(notice) => setChoices({ ...choices, notice, restartsWait: false })}
            />
            {signing && <NoticeChoices signing={signing} value={choices} onChange={setChoices} />}
            <BeforeSending loanId={loan.id} kind={choices.notice} />
            <Button
                kind="outline"
                icon={Paperclip}
                label={file?.name ?? "Choose file"}
                onPress={() => choose.run()}
            />
            {error && <Banner tone="bad" message={error.message} />}
            <Button
                size="large"
                label="Send"
                disabled={!file}
                busy={send.pending}
                onPress={() => file && send.run(file)}
            />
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
