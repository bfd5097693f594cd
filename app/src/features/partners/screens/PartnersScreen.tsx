import Handshake from "lucide-react-native/icons/handshake";
import { type ReactElement, useState } from "react";
import { PagedList } from "@/components/PagedList";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import { TabScreen } from "@/features/shell/TabScreen";
import { InviteSheet, type Inviting } from "../components/InviteSheet";
import { OpenInvites } from "../components/OpenInvites";
import { PartnershipRow } from "../components/PartnershipRow";
import { PartnershipSheet } from "../components/PartnershipSheet";

export default function PartnersScreen(): ReactElement {
    const query = usePagedQuery("GET /partnerships");
    const [inviting, setInviting] = useState<Inviting>();
    const [openId, setOpenId] = useState<string>();
    const opened = query.items.find(({ id }) => id === openId);
    const pendingFirst = ["pending", "active"].flatMap((status) =>
        query.items.filter((partnership) => partnership.status === status),
    );
    return (
        <TabScreen eyebrow="Real-estate agents" title="Partners" scroll={false}>
            <PagedList
                query={query}
                items={pendingFirst}
                header={
                    <Section
                        quiet
                        title="Your agents"
                        action={{ label: "Invite agent", onPress: () => setInviting("agent") }}
                    />
                }
                renderItem={(partnership) => (
                    <PartnershipRow partnership={partnership} onOpen={setOpenId} />
                )}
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
            {opened && (
                <PartnershipSheet partnership={opened} onClose={() => setOpenId(undefined)} />
            )}
        </TabScreen>
    );
}
