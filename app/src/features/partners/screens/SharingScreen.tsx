import type { Contact } from "@mortgage/core/api/accounts";
import type { Loan } from "@mortgage/core/api/loans";
import { CONSENT_TEXTS, CONSENT_VERSION } from "@mortgage/core/loan/application/consents";
import { isFinal, STATUS_NAMES } from "@mortgage/core/loan/status";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import UserMinus from "lucide-react-native/icons/user-minus";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { confirm } from "@/components/confirm";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { toast, toastError } from "@/components/toast";
import { SwitchRow } from "@/components/ToggleRows";
import { Txt } from "@/components/Txt";
import { setUser } from "@/data/session/signIn";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { ContactCard } from "@/features/messages/components/ContactCard";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useUser } from "@/data/session/session";
import { consentNeeded, whoIs } from "@/features/coBorrower/wording";
import { CodeForm } from "../components/CodeForm";

function ConsentSwitch({ loan, agentName }: { loan: Loan; agentName: string }): ReactElement {
    const { id: userId } = useUser();
    const setting = useApiMutation("PUT /loans/:id/consent", {
        onError: toastError,
        onSuccess: (saved, { body }) =>
            toast(
                saved.agentConsent
                    ? `${agentName} sees this loan`
                    : body.consent
                      ? `${agentName} sees it once you both agree`
                      : `${agentName} no longer sees this loan`,
            ),
    });
    const past = `${STATUS_NAMES[loan.status]}, started ${formatDay(dayOf(loan.createdAt))}`;
    return (
        <SwitchRow
            label={isFinal(loan.status) ? "Share a past loan" : "Share my loan"}
            detail={
                isFinal(loan.status)
                    ? past
                    : (consentNeeded(loan, userId) ??
                      "Turning this off also takes them out of the messages.")
            }
            value={!loan.consentMissing.includes(whoIs(loan, userId))}
            disabled={!setting.online}
            onChange={(consent) =>
                setting.run({ params: { id: loan.id }, body: { consent, agentId: loan.agentId! } })
            }
        />
    );
}

function Consents({ loans, agent }: { loans: Loan[]; agent: Contact | null }): ReactElement | null {
    const { id: userId } = useUser();
    // A loan that someone was on with another borrower can have an agent who is not theirs.
    const shareable = loans.filter(
        ({ status, agentId, agentConsent, coBorrowerId }) =>
            agentId &&
            status !== "draft" &&
            (agentId === agent?.id || agentConsent || coBorrowerId === userId),
    );
    if (shareable.length === 0) {
        return (
            agent && (
                <Banner
                    title="Nothing is shared yet"
                    message="Your agent sees your loan once you submit it, if you have agreed. That choice is in the last step of your application."
                />
            )
        );
    }
    return (
        <Card>
            {shareable.map((loan) => (
                <ConsentSwitch
                    key={loan.id}
                    loan={loan}
                    agentName={loan.agentId === agent?.id ? agent.name : "Its agent"}
                />
            ))}
            <Txt variant="detail" tone="secondary">
                {CONSENT_TEXTS[CONSENT_VERSION].shareWithAgent}
            </Txt>
        </Card>
    );
}

function RemoveAgent({ agent }: { agent: Contact }): ReactElement {
    const removing = useApiMutation("DELETE /me/agent", {
        onError: toastError,
        onSuccess(user) {
            setUser(user);
            toast("Agent removed");
        },
    });
    async function remove(): Promise<void> {
        const sure = await confirm({
            title: `Remove ${agent.name}?`,
            message:
                "They lose access to your loan and its messages. Adding them again takes a new code.",
            action: "Remove agent",
            danger: true,
            icon: UserMinus,
        });
        if (sure) await removing.run({});
    }
    return (
        <Button
            danger
            kind="text"
            label="Remove my agent"
            busy={removing.pending}
            disabled={!removing.online}
            onPress={remove}
        />
    );
}

export default function SharingScreen(): ReactElement {
    const team = useApiQuery("GET /me/team");
    const loans = useApiQuery("GET /loans");
    const { id: userId } = useUser();
    const joined = loans.data?.items.find(
        ({ coBorrowerId, status }) => coBorrowerId === userId && !isFinal(status),
    );
    return (
        <QueryScreen title="Your agent" query={team}>
            {({ agent }) => (
                <StackScreen title="Your agent">
                    {agent && <ContactCard contact={agent} />}
                    <QueryView query={loans}>
                        {({ items }) => <Consents loans={items} agent={agent} />}
                    </QueryView>
                    {joined ? (
                        <Txt variant="detail" tone="secondary">
                            {joined.borrowerName} chooses the agent for your loan. An agent sees it
                            only while you both agree.
                        </Txt>
                    ) : (
                        <Section
                            title={agent ? "Change agent" : "Add your agent"}
                            detail="A new agent sees nothing until you agree to share your loan."
                        >
                            <CodeForm
                                quiet={Boolean(agent)}
                                action="Use code"
                                hint="Ask your real-estate agent for one."
                            />
                        </Section>
                    )}
                    {agent && !joined && <RemoveAgent agent={agent} />}
                </StackScreen>
            )}
        </QueryScreen>
    );
}
