import type { InviteLink } from "@mortgage/core/api/partners";
import Printer from "lucide-react-native/icons/printer";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share2 from "lucide-react-native/icons/share-2";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { QrCode } from "@/components/QrCode";
import { Stack } from "@/components/Stack";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { shareText } from "@/device/sharing/sharing";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";

const TITLE = "Your QR code";

function OpenHouse({ link, qrCode }: InviteLink): ReactElement {
    const { name } = useUser();
    const poster = useSaveFile("Open house.pdf", "application/pdf", "GET /me/invite-link/pdf");
    const replacing = useApiMutation("POST /me/invite-link", {
        onSuccess: () => toast("You have a new link"),
        onError: toastError,
    });
    async function replace(): Promise<void> {
        const sure = await confirm({
            title: "Replace your link?",
            message:
                "The link and every printed QR code stop working, also for anyone who scanned and has not joined yet. Your clients stay yours.",
            action: "Replace link",
            cancel: "Keep it",
            danger: true,
            icon: RefreshCw,
        });
        if (sure) await replacing.run({});
    }
    function share(): Promise<unknown> {
        return shareText(link).then((how) => how === "copied" && toast("Link copied"), toastError);
    }
    return (
        <StackScreen title={TITLE}>
            <Card>
                <Stack>
                    <QrCode {...qrCode} label="QR code of your link" maxWidth={320} />
                    <Stack gap="xs">
                        <Txt center variant="heading">
                            {name}
                        </Txt>
                        <Txt
                            center
                            selectable
                            variant="detail"
                            tone="secondary"
                            testID="invite-link"
                        >
                            {link}
                        </Txt>
                    </Stack>
                </Stack>
            </Card>
            <Txt tone="secondary">
                Show it at an open house, or print it. It does not expire, and everyone who scans it
                and signs in becomes your client.
            </Txt>
            <Columns>
                <Button kind="tinted" icon={Share2} label="Share link" onPress={share} />
                <Button
                    kind="tinted"
                    icon={Printer}
                    label="Print a sign"
                    busy={poster.pending}
                    disabled={!poster.online}
                    onPress={() => poster.run({})}
                />
            </Columns>
            <Button
                danger
                kind="text"
                size="small"
                label="Replace this link"
                busy={replacing.pending}
                disabled={!replacing.online}
                onPress={replace}
            />
        </StackScreen>
    );
}

export default function OpenHouseScreen(): ReactElement {
    return (
        <QueryScreen title={TITLE} query={useApiQuery("GET /me/invite-link")}>
            {(link) => <OpenHouse {...link} />}
        </QueryScreen>
    );
}
