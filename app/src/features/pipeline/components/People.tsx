import type { LoanOverview } from "@mortgage/core/api/pipeline";
import type { ReactElement } from "react";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { ContactCard } from "@/features/messages/components/ContactCard";

export function People({ borrower, agent }: LoanOverview): ReactElement {
    return (
        <Section quiet title="People">
            <MenuGroup>
                <ContactCard contact={borrower} />
                {agent && <ContactCard contact={agent} />}
            </MenuGroup>
        </Section>
    );
}
