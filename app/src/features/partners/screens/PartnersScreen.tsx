import Handshake from "lucide-react-native/icons/handshake";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import { TabScreen } from "@/features/shell/TabScreen";
import { InviteSheet, type Inviting } from "../components/InviteSheet";
import { OpenInvites } from "../components/OpenInvites";
import { PartnershipCard } from "../components/PartnershipCard";

export default function PartnersScreen(): ReactElement {
    const query = usePagedQuery("GET /partnerships");
    const [inviting, setInviting] = useState<Inviting>();
    const pendingFirst = ["pending", "active"].flatMap((status) =>
        query.items.filter((partnership) => partnership.status === status),
    );
    return (
        <TabScreen eyebrow="Real-estate agents" title="Partners" scroll={false}>
            <PagedList
                query={query}
                items={pendingFirst}
                header={
                    <Columns>
                        <Button label="Invite agent" onPress={() => setInviting("agent")} />
                        <Button
                            kind="outline"
                            label="Invite client"
                            onPress={() => setInviting("client")}
                        />
                    </Columns>
                }
                renderItem={(partnership) => <PartnershipCard {...partnership} />}
                empty={
                    <EmptyState
                        icon={Handshake}
                        title="No partners yet"
                        message="Invite an agent. Once you accept them, the clients whom they invite come to you."
                    />
                }
                footer={<OpenInvites onOpen={setInviting} />}
            />
            {inviting && <InviteSheet inviting={inviting} onClose={() => setInviting(undefined)} />}
        </TabScreen>
    );
}
