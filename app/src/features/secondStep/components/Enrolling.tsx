import type { Enrolment } from "@mortgage/core/api/secondStep";
import Copy from "lucide-react-native/icons/copy";
import ExternalLink from "lucide-react-native/icons/external-link";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import { type ComponentType, type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Columns } from "@/components/Columns";
import type { StackHeaderProps } from "@/components/Headers";
import { QrCode } from "@/components/QrCode";
import type { ScreenBodyProps } from "@/components/Screen";
import { Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { reach } from "@/device/system/reach";
import { CodeField, type SendCode, useCodeForm } from "./CodeField";
import { copy, RecoveryCodes } from "./RecoveryCodes";

const NO_APP = "No authenticator app opened. Install one, or copy the key into it.";

interface EnrollingProps {
    enrolment: Enrolment;
    Frame: ComponentType<StackHeaderProps & ScreenBodyProps>;
    /** Why they are here, if they did not ask to be. */
    reason?: string;
    finish: SendCode;
    onGiveUp: () => void;
}

/** The recovery codes come first, so that no lost reply or kill leaves someone enrolled without them. */
export function Enrolling({
    enrolment,
    Frame,
    reason,
    finish,
    onGiveUp,
}: EnrollingProps): ReactElement {
    const { key, link, qrCode, recoveryCodes } = enrolment;
    const [saved, setSaved] = useState(false);
    const code = useCodeForm(finish);
    if (!saved) {
        return (
            <Frame
                title="Save recovery codes"
                subtitle="Step 1 of 2"
                scrollKey={1}
                onBack={onGiveUp}
                footer={<Button label="I have saved them" onPress={() => setSaved(true)} />}
            >
                {reason ? (
                    <Banner icon={ShieldCheck} title="Set up two-step sign-in" message={reason} />
                ) : null}
                <RecoveryCodes codes={recoveryCodes} />
            </Frame>
        );
    }
    return (
        <Frame
            title="Add to an authenticator"
            subtitle="Step 2 of 2"
            scrollKey={2}
            onBack={() => setSaved(false)}
            footer={<Button label="Finish" busy={code.pending} onPress={code.submit} />}
        >
            <Txt tone="secondary">
                Scan this with any authenticator app, or open one on this device. If it lists this
                account already, replace that entry.
            </Txt>
            <Card>
                <Stack>
                    <QrCode {...qrCode} label="QR code for an authenticator app" maxWidth={280} />
                    <Stack gap="xs">
                        <Txt center variant="eyebrow" tone="secondary">
                            Or type this key
                        </Txt>
                        <Txt center selectable variant="detail" testID="authenticator-key">
                            {key.replace(/.{4}(?=.)/g, "$& ")}
                        </Txt>
                    </Stack>
                </Stack>
            </Card>
            <Columns>
                <Button
                    kind="tinted"
                    icon={ExternalLink}
                    label="Open app"
                    onPress={() => reach(link, NO_APP)}
                />
                <Button
                    kind="tinted"
                    icon={Copy}
                    label="Copy key"
                    onPress={() => copy("Key", key)}
                />
            </Columns>
            <CodeField of={code} />
        </Frame>
    );
}
