import type { Invite } from "@mortgage/core/api/partners";
import { formatInviteCode } from "@mortgage/core/loan/invites";
import Ticket from "lucide-react-native/icons/ticket";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { usePagedQuery } from "@/data/api/queries";
import { lastDayOf } from "./InviteSheet";

export function OpenInvites({ onOpen }: { onOpen: (invite: Invite) => void }): ReactElement | null {
    const { items, hasNextPage, loadMore } = usePagedQuery("GET /invites");
    const invites = items.filter(({ kind }) => kind !== "app");
    if (invites.length === 0) return null;
    return (
        <Section quiet title="Invited, not joined yet">
            <MenuGroup>
                {invites.map((invite) => (
                    <ListCard
                        key={invite.code}
                        icon={Ticket}
                        tone="neutral"
                        title={invite.name ?? (invite.kind === "agent" ? "An agent" : "A client")}
                        detail={`${formatInviteCode(invite.code)} · use by ${lastDayOf(invite)}`}
                        onPress={() => onOpen(invite)}
                    />
                ))}
            </MenuGroup>
            {hasNextPage && <Button kind="text" label="Show older invites" onPress={loadMore} />}
        </Section>
    );
}
