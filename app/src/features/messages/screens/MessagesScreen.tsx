import { accountMay } from "@mortgage/core/loan/rights";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { MenuGroup } from "@/components/MenuGroup";
import { PagedList } from "@/components/PagedList";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { useApiQuery, usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";
import { TabScreen } from "@/features/shell/TabScreen";
import { ContactCard } from "../components/ContactCard";
import { ThreadRow } from "../components/ThreadRow";

const WORDS = {
    borrower: {
        eyebrow: "Your loan team",
        empty: "A conversation with your loan officer opens here as soon as you start an application.",
    },
    agent: {
        eyebrow: "Clients and lender",
        empty: "A conversation opens here when a client applies and shares their loan with you.",
    },
    officer: {
        eyebrow: "Borrowers and agents",
        empty: "Each loan has one conversation. It opens here when a borrower writes or applies.",
    },
};

const START = { label: "Start application", onPress: () => navigate("Application") };

export default function MessagesScreen(): ReactElement {
    const user = useUser();
    const words = WORDS[user.role];
    const team = useApiQuery("GET /me/team", { enabled: !accountMay(user, "lend") }).data;
    const threads = usePagedQuery("GET /threads");
    const contacts = [team?.officer, ...(team?.teammates ?? []), team?.agent].filter(
        (contact) => contact != null,
    );
    return (
        <TabScreen eyebrow={words.eyebrow} title="Messages" scroll={false}>
            <PagedList
                query={threads}
                keyExtractor={({ loanId }) => loanId}
                header={
                    contacts.length > 0 && (
                        <Stack>
                            <MenuGroup>
                                {contacts.map((contact) => (
                                    <ContactCard key={contact.id} contact={contact} />
                                ))}
                            </MenuGroup>
                            {threads.items.length > 0 && <Section quiet title="Conversations" />}
                        </Stack>
                    )
                }
                renderItem={(thread) => <ThreadRow thread={thread} />}
                empty={
                    <EmptyState
                        icon={MessageCircle}
                        title="No conversations yet"
                        message={words.empty}
                        action={accountMay(user, "apply") ? START : undefined}
                    />
                }
            />
        </TabScreen>
    );
}
