import type { Contact } from "@mortgage/core/api/accounts";
import type { Role } from "@mortgage/core/loan/kinds";
import { formatPhone } from "@mortgage/core/text/phone";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { Linking } from "react-native";
import { Avatar } from "@/components/Avatar";
import { Card } from "@/components/Card";
import { IconButton } from "@/components/IconButton";
import { Row, Stack } from "@/components/Stack";
import { toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { layout } from "@/styles/layout";

export const ROLE_TITLES: Record<Role, string> = {
    borrower: "Borrower",
    agent: "Agent",
    officer: "Loan officer",
};

function reach(url: string, otherwise: string): Promise<void> {
    return Linking.openURL(url).catch(() => toastError({ message: otherwise }));
}

export function ContactCard({ contact }: { contact: Contact }): ReactElement {
    const { name, role, email, phone, nmls } = contact;
    const address = encodeURIComponent(email).replace("%40", "@");
    return (
        <Card aria-label={`${ROLE_TITLES[role]} ${name}`}>
            <Row>
                <Avatar name={name} />
                <Stack gap="xs" style={layout.grow}>
                    <Txt variant="strong">{name}</Txt>
                    <Txt variant="detail" tone="secondary">
                        {ROLE_TITLES[role]}
                        {nmls ? `\nNMLS ${nmls}` : ""}
                    </Txt>
                </Stack>
                <Row gap="xs">
                    {phone ? (
                        <IconButton
                            icon={Phone}
                            tone="accent"
                            label={`Call ${name}`}
                            onPress={() =>
                                reach(`tel:+1${phone}`, `Call ${formatPhone(phone)} from a phone.`)
                            }
                        />
                    ) : null}
                    <IconButton
                        icon={Mail}
                        tone="accent"
                        label={`E-mail ${name}`}
                        onPress={() =>
                            reach(`mailto:${address}`, `No mail app opened. Write to ${email}.`)
                        }
                    />
                </Row>
            </Row>
        </Card>
    );
}
