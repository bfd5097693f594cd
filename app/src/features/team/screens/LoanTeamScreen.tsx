import { isFinal } from "@mortgage/core/loan/status";
import { presentAmong } from "@mortgage/core/loan/team";
import type { ReactElement } from "react";
import { MenuGroup } from "@/components/MenuGroup";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { useApiQuery } from "@/data/api/queries";
import { whoseLoan } from "@/features/loan/wording";
import { ContactCard } from "@/features/messages/components/ContactCard";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import type { ScreenProps } from "@/navigation/params";
import { Teammates } from "../components/Teammates";

export default function LoanTeamScreen({ loanId }: ScreenProps<"LoanTeam">): ReactElement {
    const params = { id: loanId };
    const query = useApiQuery("GET /loans/:id", { params });
    const team = useApiQuery("GET /loans/:id/teammates", { params });
    return (
        <QueryScreen title="Loan team" query={query}>
            {(loan) => (
                <StackScreen title="Loan team" subtitle={whoseLoan(loan)} onRefresh={team.refetch}>
                    <QueryView query={team}>
                        {({ officer, items }) => {
                            const assigns = loan.rights.includes("assign");
                            const finished = isFinal(loan.status);
                            return (
                                <>
                                    <MenuGroup>
                                        {[officer, ...(assigns ? [] : presentAmong(items))].map(
                                            (contact) => (
                                                <ContactCard key={contact.id} contact={contact} />
                                            ),
                                        )}
                                    </MenuGroup>
                                    {assigns && (!finished || items.length > 0) && (
                                        <Section
                                            quiet
                                            title="Teammates"
                                            detail="The borrower and their agent see who is on the team."
                                        >
                                            <Teammates
                                                teammates={items}
                                                loanId={loanId}
                                                finished={finished}
                                            />
                                        </Section>
                                    )}
                                </>
                            );
                        }}
                    </QueryView>
                </StackScreen>
            )}
        </QueryScreen>
    );
}
