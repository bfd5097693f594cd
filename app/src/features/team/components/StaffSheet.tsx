import type { Contact } from "@mortgage/core/api/accounts";
import type { Staff } from "@mortgage/core/api/team";
import { isLicensed } from "@mortgage/core/loan/rights";
import UserMinus from "lucide-react-native/icons/user-minus";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Sheet } from "@/components/Sheet";
import { toast, toastError } from "@/components/toast";
import { RadioRows, SwitchRow } from "@/components/ToggleRows";
import { useApiMutation } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import { ContactCard } from "@/features/messages/components/ContactCard";
import { optionOf } from "../wording";

interface StaffSheetProps {
    colleague: Staff;
    staff: Staff[];
    onClose: () => void;
}

/** For an officer who manages the staff. */
export function StaffSheet({ colleague, staff, onClose }: StaffSheetProps): ReactElement {
    const { id, name } = colleague;
    const user = useUser();
    const hasLoans = isLicensed(colleague);
    const heirs: Contact[] = [user, ...staff.filter((each) => isLicensed(each) && each.id !== id)];
    const [heirId, setHeirId] = useState<string>();
    const heir = heirs.find((each) => each.id === heirId);
    const naming = useApiMutation("PATCH /officers/:id", { onError: toastError });
    const removing = useApiMutation("DELETE /officers/:id", {
        onSuccess() {
            toast(`${name} was removed`);
            onClose();
        },
    });

    async function remove(): Promise<void> {
        const loans = heir
            ? `${heir.name} takes their loans and borrowers, and their partnerships end.`
            : "They leave every loan that they are on.";
        const sure = await confirm({
            title: `Remove ${name}?`,
            message: `They are signed out everywhere. ${loans}`,
            action: "Remove",
            danger: true,
            icon: UserMinus,
        });
        if (sure) await removing.run({ params: { id }, query: { to: heir?.id } });
    }

    const choosing = hasLoans && heir;
    return (
        <Sheet
            open
            title={choosing ? `Remove ${name}` : name}
            detail={colleague.email}
            onClose={onClose}
        >
            {choosing ? (
                <Section quiet title="Who takes their loans">
                    <RadioRows
                        label="Who takes their loans"
                        options={heirs.map(optionOf)}
                        value={heirId}
                        onChange={setHeirId}
                    />
                </Section>
            ) : (
                <MenuGroup>
                    <ContactCard contact={colleague} />
                    {hasLoans && (
                        <SwitchRow
                            label="Manages the staff"
                            detail="Adds and removes colleagues, you included"
                            value={colleague.managesStaff}
                            disabled={!naming.online || naming.pending}
                            onChange={(managesStaff) =>
                                void naming.run({ params: { id }, body: { managesStaff } })
                            }
                        />
                    )}
                </MenuGroup>
            )}
            {removing.error && <Banner tone="bad" message={removing.error.message} />}
            <Button
                danger
                kind={choosing ? "primary" : "tinted"}
                size="large"
                label="Remove from the staff"
                busy={removing.pending}
                disabled={!removing.online}
                onPress={hasLoans && !heir ? () => setHeirId(user.id) : remove}
            />
        </Sheet>
    );
}
