import type { LoanOverview } from "@mortgage/core/api/pipeline";
import type { ReactElement } from "react";
import { Section } from "@/components/Section";
import { ContactCard } from "@/features/messages/components/ContactCard";

export function People({ borrower, agent }: LoanOverview): ReactElement {
    return (
        <Section title="People">
            <ContactCard contact={borrower} />
            {agent && <ContactCard contact={agent} />}
        </Section>
    );
}
