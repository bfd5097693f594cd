import type { ReactElement } from "react";
import { Section } from "@/components/Section";
import { usePagedQuery } from "@/data/api/queries";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { CodeForm } from "../components/CodeForm";
import { PartnershipCard } from "../components/PartnershipCard";

export default function PartnerScreen(): ReactElement {
    const query = usePagedQuery("GET /partnerships");
    const partnered = query.items.some(({ status }) => status === "active");
    return (
        <QueryScreen title="Partner" query={query}>
            {() => (
                <StackScreen title="Partner" onRefresh={query.refetch}>
                    {query.items.map((partnership) => (
                        <PartnershipCard key={partnership.id} {...partnership} />
                    ))}
                    <Section
                        title={partnered ? "Change partner" : "Partner with a loan officer"}
                        detail={
                            partnered
                                ? "Your partner stays until the new one accepts."
                                : "Clients whom you invite then apply with that officer."
                        }
                    >
                        <CodeForm action="Send request" hint="Ask the loan officer for one." />
                    </Section>
                </StackScreen>
            )}
        </QueryScreen>
    );
}
