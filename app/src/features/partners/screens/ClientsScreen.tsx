import type { Client } from "@mortgage/core/api/partners";
import { isFinal } from "@mortgage/core/loan/status";
import Handshake from "lucide-react-native/icons/handshake";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import { navigate } from "@/navigation/navigate";
import { InviteSheet, type Inviting } from "../components/InviteSheet";
import { OpenInvites } from "../components/OpenInvites";
import { TabScreen, useGreeting } from "@/features/shell/TabScreen";
import { ClientRow } from "../components/ClientRow";

/** Loans under way, then people who have not shared one, then finished loans. */
function rankOf({ loan }: Client): number {
    return loan ? (isFinal(loan.status) ? 2 : 0) : 1;
}

function PartnerPrompt(): ReactElement | null {
    const { data, items } = usePagedQuery("GET /partnerships");
    if (!data || items.some(({ status }) => status === "active")) return null;
    if (items.length > 0) {
        const message = `Waiting for ${items[0].partner.name} to accept.`;
        return (
            <Banner
                icon={Handshake}
                tone="warn"
                title="Partner request pending"
                message={message}
            />
        );
    }
    return (
        <Banner
            icon={Handshake}
            title="Partner with a loan officer"
            message="Clients whom you invite then apply with someone you know."
            action={{ label: "Enter their code", onPress: () => navigate("Partner") }}
        />
    );
}

export default function ClientsScreen(): ReactElement {
    const query = usePagedQuery("GET /clients");
    const [inviting, setInviting] = useState<Inviting>();
    return (
        <TabScreen eyebrow={useGreeting()} title="Clients" scroll={false}>
            <PagedList
                query={query}
                items={query.data?.pages.flatMap(({ items }) =>
                    [...items].sort((a, b) => rankOf(a) - rankOf(b)),
                )}
                header={<PartnerPrompt />}
                renderItem={(client) => <ClientRow {...client} />}
                empty={
                    <EmptyState
                        icon={Users}
                        title="No clients yet"
                        message="Invite one to follow their loan and get pre-approval letters for their offers."
                        action={{
                            label: "Invite your first client",
                            onPress: () => setInviting("client"),
                        }}
                    />
                }
                footer={<OpenInvites onOpen={setInviting} />}
            />
            {inviting && <InviteSheet inviting={inviting} onClose={() => setInviting(undefined)} />}
        </TabScreen>
    );
}
