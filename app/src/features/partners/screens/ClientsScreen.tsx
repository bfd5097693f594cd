import Handshake from "lucide-react-native/icons/handshake";
import SearchX from "lucide-react-native/icons/search-x";
import Users from "lucide-react-native/icons/users";
import { type ReactElement, useState } from "react";
import { useDebounce } from "use-debounce";
import { Banner } from "@/components/Banner";
import { PagedList } from "@/components/PagedList";
import { SearchField } from "@/components/SearchField";
import { EmptyState } from "@/components/States";
import { usePagedQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { InviteSheet, type Inviting } from "../components/InviteSheet";
import { OpenInvites } from "../components/OpenInvites";
import { TabScreen, useGreeting } from "@/features/shell/TabScreen";
import { ClientRow } from "../components/ClientRow";

const TYPING_PAUSE_MS = 200;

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
            action={{ label: "Enter their code", ...linkTo("Partner") }}
        />
    );
}

export default function ClientsScreen(): ReactElement {
    const [typed, setTyped] = useState("");
    const [search] = useDebounce(typed.trim(), TYPING_PAUSE_MS);
    const all = usePagedQuery("GET /clients");
    const found = usePagedQuery("GET /clients", {
        query: { search },
        enabled: search !== "",
        keepPrevious: true,
        persist: false,
    });
    const [inviting, setInviting] = useState<Inviting>();
    const field = (
        <SearchField label="Search by name or address" value={typed} onChange={setTyped} />
    );
    const nothing = search ? (
        <EmptyState
            icon={SearchX}
            title="No client matches"
            message="Try part of a name, or the street on a contract or a letter."
        />
    ) : (
        <EmptyState
            icon={Users}
            title="No clients yet"
            message="Invite one to follow their loan and get pre-approval letters for their offers."
            action={{ label: "Invite your first client", onPress: () => setInviting("client") }}
        />
    );
    return (
        <TabScreen
            eyebrow={useGreeting()}
            title="Clients"
            scroll={false}
            pinned={(all.items.length > 0 || typed !== "") && field}
        >
            <PagedList
                query={search ? found : all}
                header={search ? null : <PartnerPrompt />}
                renderItem={(client) => <ClientRow {...client} />}
                empty={nothing}
                footer={search ? null : <OpenInvites onOpen={setInviting} />}
            />
            {inviting && <InviteSheet inviting={inviting} onClose={() => setInviting(undefined)} />}
        </TabScreen>
    );
}
