import type { Message } from "@mortgage/core/api/messages";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { GoneState } from "@/components/States";
import { useApiQuery } from "@/data/api/queries";
import type { ScreenProps } from "@/navigation/params";
import { PageViewer } from "@/features/documents/components/PageViewer";
import {
    FileUnderCondition,
    useFilingChoices,
} from "@/features/paperless/components/FileUnderCondition";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";

const FILE = "GET /loans/:id/messages/:messageId/attachment";

const HIDDEN = {
    title: "This file is no longer shared with you",
    message: "The message that it came with has been hidden.",
};

function Attachment({
    message,
    attachment,
}: {
    message: Message;
    attachment: NonNullable<Message["attachment"]>;
}): ReactElement {
    const { id, loanId, senderName } = message;
    const params = { id: loanId, messageId: id };
    const share = useSaveFile(attachment.name, attachment.mime, FILE);
    const choices = useFilingChoices(message);
    return (
        <StackScreen
            title={attachment.name}
            subtitle={share.progress ?? `From ${senderName}`}
            scroll={false}
            footer={
                choices.length > 0 && <FileUnderCondition message={message} choices={choices} />
            }
            action={
                <IconButton
                    kind="quiet"
                    icon={Share}
                    label="Save or share"
                    disabled={share.pending || !share.online}
                    onPress={() => share.run({ params })}
                />
            }
        >
            <PageViewer
                name={attachment.name}
                pages={attachment.pages}
                route={`${FILE}/pages/:page`}
                params={params}
            />
        </StackScreen>
    );
}

export default function AttachmentScreen({
    loanId,
    messageId,
}: ScreenProps<"Attachment">): ReactElement {
    const message = useApiQuery("GET /loans/:id/messages/:messageId", {
        params: { id: loanId, messageId },
    });
    return (
        <QueryScreen title="Attachment" query={message} gone={HIDDEN}>
            {(data) =>
                data.attachment ? (
                    <Attachment message={data} attachment={data.attachment} />
                ) : (
                    <StackScreen title="Attachment">
                        <GoneState
                            title="That message has no file"
                            message="Its words are in the conversation."
                        />
                    </StackScreen>
                )
            }
        </QueryScreen>
    );
}
