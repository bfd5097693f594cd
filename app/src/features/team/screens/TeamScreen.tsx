import { isLicensed } from "@mortgage/core/loan/rights";
import { staffTitle } from "@mortgage/core/loan/team";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ReactElement, useState } from "react";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { useApiQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { linkTo } from "@/navigation/linkTo";
import { NewStaffSheet } from "../components/NewStaffSheet";
import { PersonRow } from "../components/PersonRow";
import { StaffSheet } from "../components/StaffSheet";
import { Teammates } from "../components/Teammates";
import { daysLine } from "../wording";

function StaffList({ managesStaff }: { managesStaff: boolean }): ReactElement {
    const user = useUser();
    const query = useApiQuery("GET /officers");
    const [open, setOpen] = useState<string>();
    const close = (): void => setOpen(undefined);
    return (
        <QueryView query={query}>
            {({ items }) => {
                const chosen = items.find(({ id }) => id === open);
                return (
                    <Section quiet title="Staff">
                        <MenuGroup>
                            {managesStaff && (
                                <MenuRow
                                    icon={UserPlus}
                                    label="Add to the staff"
                                    onPress={() => setOpen("new")}
                                />
                            )}
                            {[{ ...user, managesStaff }, ...items].map((each) => (
                                <PersonRow
                                    key={each.id}
                                    name={each.name}
                                    details={[
                                        each.id === user.id && "You",
                                        staffTitle(each),
                                        each.managesStaff && "Manages the staff",
                                    ]}
                                    onPress={
                                        managesStaff && each.id !== user.id
                                            ? () => setOpen(each.id)
                                            : undefined
                                    }
                                />
                            ))}
                        </MenuGroup>
                        {managesStaff && open === "new" && <NewStaffSheet onClose={close} />}
                        {managesStaff && chosen && (
                            <StaffSheet colleague={chosen} staff={items} onClose={close} />
                        )}
                    </Section>
                );
            }}
        </QueryView>
    );
}

export default function TeamScreen(): ReactElement {
    const hasLoans = isLicensed(useUser());
    const query = useApiQuery("GET /me/teammates");
    return (
        <QueryScreen title="Team" query={query}>
            {({ items, helping, managesStaff }) => (
                <StackScreen title="Team" onRefresh={query.refetch}>
                    {hasLoans && (
                        <Section
                            quiet
                            title="On all your loans"
                            detail="A teammate added here also joins your future loans. To cover time away, give a first and a last day."
                        >
                            <Teammates teammates={items} />
                            <MenuGroup>
                                <MenuRow
                                    icon={ArrowRightLeft}
                                    tone="neutral"
                                    label="Hand loans over"
                                    detail="Some or all, for good"
                                    {...linkTo("Handover")}
                                />
                            </MenuGroup>
                        </Section>
                    )}
                    {helping.length > 0 && (
                        <Section quiet title="You are on all the loans of">
                            <MenuGroup>
                                {helping.map((officer) => (
                                    <PersonRow
                                        key={officer.id}
                                        name={officer.name}
                                        details={[daysLine(officer)]}
                                    />
                                ))}
                            </MenuGroup>
                        </Section>
                    )}
                    <StaffList managesStaff={managesStaff} />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
