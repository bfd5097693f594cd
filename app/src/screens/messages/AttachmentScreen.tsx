import type { Message } from "@mortgage/core/api/messages";
import Share from "lucide-react-native/icons/share";
import type { ReactElement } from "react";
import { IconButton } from "@/components/IconButton";
import { ErrorState } from "@/components/States";
import { toastError } from "@/components/toast";
import { download } from "@/data/client";
import { useAction } from "@/data/mutations";
import { useApiQuery } from "@/data/queries";
import { shareFile } from "@/device/sharing";
import type { ScreenProps } from "@/navigation/params";
import { PageViewer } from "../review/PageViewer";
import { QueryScreen, StackScreen } from "../shell/StackScreen";

const FILE = "GET /loans/:id/messages/:messageId/attachment";

function Attachment({ message }: { message: Message }): ReactElement {
    const { id, loanId, senderName, attachment } = message;
    const params = { id: loanId, messageId: id };
    const share = useAction(
        async (file: { name: string; mime: string }) =>
            shareFile({ ...file, bytes: await download(FILE, { params }) }),
        { onError: toastError },
    );
    if (!attachment) {
        return (
            <StackScreen title="Attachment">
                <ErrorState message="That message has no file." />
            </StackScreen>
        );
    }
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
                    onPress={() => share.run(attachment)}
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
            {(data) => <Attachment message={data} />}
        </QueryScreen>
    );
}
