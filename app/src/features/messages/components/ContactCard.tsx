import type { Contact } from "@mortgage/core/api/accounts";
import type { Role } from "@mortgage/core/loan/kinds";
import { formatPhone, phoneLink } from "@mortgage/core/text/phone";
import Mail from "lucide-react-native/icons/mail";
import Phone from "lucide-react-native/icons/phone";
import type { ReactElement } from "react";
import { StyleSheet } from "react-native";
import { Avatar } from "@/components/Avatar";
import { IconButton } from "@/components/IconButton";
import { ListCard } from "@/components/ListCard";
import { Row } from "@/components/Stack";
import { reach } from "@/device/system/reach";

export const ROLE_TITLES: Record<Role, string> = {
    borrower: "Borrower",
    agent: "Agent",
    officer: "Loan officer",
};

interface ContactCardProps {
    contact: Omit<Contact, "id">;
    title?: string;
}

export function ContactCard({
    contact,
    title = ROLE_TITLES[contact.role],
}: ContactCardProps): ReactElement {
    const { name, email, phone, nmls } = contact;
    const address = encodeURIComponent(email).replace("%40", "@");
    return (
        <ListCard
            aria-label={`${title} ${name}`}
            leading={<Avatar name={name} />}
            title={name}
            detail={nmls ? `${title} · NMLS\u00a0${nmls}` : title}
            trailing={
                <Row style={styles.ways}>
                    {phone ? (
                        <IconButton
                            icon={Phone}
                            tone="accent"
                            label={`Call ${name}`}
                            onPress={() =>
                                reach(phoneLink(phone), `Call ${formatPhone(phone)} from a phone.`)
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
            }
        />
    );
}

const styles = StyleSheet.create({
    ways: { gap: 0, marginVertical: -4, marginRight: -8 },
});
