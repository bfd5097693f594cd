import { type ReactElement, useState } from "react";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { usePagedQuery } from "@/data/api/queries";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { CodeForm } from "../components/CodeForm";
import { PartnershipRow } from "../components/PartnershipRow";
import { PartnershipSheet } from "../components/PartnershipSheet";

export default function PartnerScreen(): ReactElement {
    const query = usePagedQuery("GET /partnerships");
    const [openId, setOpenId] = useState<string>();
    const opened = query.items.find(({ id }) => id === openId);
    const partnered = query.items.some(({ status }) => status === "active");
    return (
        <QueryScreen title="Partner" query={query}>
            {() => (
                <StackScreen title="Partner" onRefresh={query.refetch}>
                    <MenuGroup>
                        {query.items.map((partnership) => (
                            <PartnershipRow
                                key={partnership.id}
                                partnership={partnership}
                                onOpen={setOpenId}
                            />
                        ))}
                    </MenuGroup>
                    <Section
                        title={partnered ? "Change partner" : "Partner with a loan officer"}
                        detail={
                            partnered
                                ? "Your partner stays until the new one accepts."
                                : "Clients whom you invite then apply with that officer."
                        }
                    >
                        <CodeForm
                            quiet={Boolean(partnered)}
                            action="Send request"
                            hint="Ask the loan officer for one."
                        />
                    </Section>
                    {opened && (
                        <PartnershipSheet
                            partnership={opened}
                            onClose={() => setOpenId(undefined)}
                        />
                    )}
                </StackScreen>
            )}
        </QueryScreen>
    );
}
