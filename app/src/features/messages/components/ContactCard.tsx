import type { Contact, Teammate } from "@mortgage/core/api/accounts";
import type { Role } from "@mortgage/core/loan/kinds";
import { isProcessor } from "@mortgage/core/loan/rights";
import { describeDays } from "@mortgage/core/loan/team";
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
import { SPACE } from "@/theme/tokens";

const ROLE_TITLES: Record<Role, string> = {
    borrower: "Borrower",
    agent: "Agent",
    officer: "Loan officer",
};

/** A message that was kept on the phone may not say whether its sender has an NMLS id. */
export function titleOf({ role, nmls = "" }: { role: Role; nmls?: string | null }): string {
    return isProcessor({ role, nmls }) ? "Processor" : ROLE_TITLES[role];
}

interface ContactCardProps {
    contact: Omit<Contact, "id"> & Partial<Pick<Teammate, "endsOn">>;
    title?: string;
}

export function ContactCard({ contact, title = titleOf(contact) }: ContactCardProps): ReactElement {
    const { name, email, phone, nmls, endsOn } = contact;
    const address = encodeURIComponent(email).replace("%40", "@");
    return (
        <ListCard
            aria-label={`${title} ${name}`}
            leading={<Avatar name={name} />}
            title={name}
            detail={[
                title,
                nmls && `NMLS\u00a0${nmls}`,
                endsOn && `Covering ${describeDays({ endsOn })}`,
            ]
                .filter(Boolean)
                .join(" · ")}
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
    ways: { gap: 0, marginVertical: -4, marginHorizontal: -SPACE.md },
});
