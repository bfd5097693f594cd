import { setStringAsync } from "expo-clipboard";
import Copy from "lucide-react-native/icons/copy";
import Download from "lucide-react-native/icons/download";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { shareFile } from "@/device/sharing/sharing";
import { APP_NAME } from "@/utils/appName";

export function copy(what: string, text: string): Promise<void> {
    return setStringAsync(text).then(
        (copied) =>
            copied ? toast(`${what} copied`) : toastError({ message: "That could not be copied." }),
        toastError,
    );
}

export function RecoveryCodes({ codes }: { codes: string[] }): ReactElement {
    const text = [`${APP_NAME} recovery codes. Each works once.`, "", ...codes, ""].join("\n");
    function save(): Promise<void> {
        const bytes = new TextEncoder().encode(text);
        return shareFile({ name: "Recovery codes.txt", mime: "text/plain", bytes }).catch(
            toastError,
        );
    }
    return (
        <>
            <Txt tone="secondary">
                If you lose your phone, each of these signs you in once. Keep them away from that
                phone and from your e-mail. You will not see them again.
            </Txt>
            <Card>
                <Columns>
                    {codes.map((code) => (
                        <Txt key={code} center selectable variant="label" testID="recovery-code">
                            {code}
                        </Txt>
                    ))}
                </Columns>
            </Card>
            <Columns>
                <Button
                    kind="tinted"
                    icon={Copy}
                    label="Copy"
                    onPress={() => copy("Codes", text)}
                />
                <Button kind="tinted" icon={Download} label="Save" onPress={save} />
            </Columns>
        </>
    );
}
