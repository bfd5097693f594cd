import type { Message } from "@mortgage/core/api/messages";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { ErrorState } from "@/components/States";
import { download } from "@/data/api/client";
import { useApiQuery } from "@/data/api/queries";
import type { ScreenProps } from "@/navigation/params";
import { PageViewer } from "@/features/documents/components/PageViewer";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";

const FILE = "GET /loans/:id/messages/:messageId/attachment";

function Attachment({
    message,
    attachment,
}: {
    message: Message;
    attachment: NonNullable<Message["attachment"]>;
}): ReactElement {
    const { id, loanId, senderName } = message;
    const params = { id: loanId, messageId: id };
    const share = useSaveFile(attachment.name, attachment.mime, () => download(FILE, { params }));
    return (
        <StackScreen
            title={attachment.name}
            subtitle={`From ${senderName}`}
            scroll={false}
            action={
                <IconButton
                    icon={Share}
                    label="Save or share"
                    disabled={share.pending || !share.online}
                    onPress={() => share.run()}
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
        <QueryScreen title="Attachment" query={message}>
            {(data) =>
                data.attachment ? (
                    <Attachment message={data} attachment={data.attachment} />
                ) : (
                    <StackScreen title="Attachment">
                        <ErrorState message="That message has no file." />
                    </StackScreen>
                )
            }
        </QueryScreen>
    );
}
