import type { Lead } from "@mortgage/core/api/leads";
import { STEP_NAMES, STEPS } from "@mortgage/core/loan/application/steps";
import { DAYS_BETWEEN_NUDGES, mayNudge } from "@mortgage/core/loan/leads";
import { isLicensed } from "@mortgage/core/loan/rights";
import { formatPhone } from "@mortgage/core/text/phone";
import BellRing from "lucide-react-native/icons/bell-ring";
import MessageCircle from "lucide-react-native/icons/message-circle";
import UserRoundSearch from "lucide-react-native/icons/user-round-search";
import { type ReactElement, useState } from "react";
import { Avatar } from "@/components/Avatar";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { Sheet } from "@/components/Sheet";
import { EmptyState } from "@/components/States";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";
import { usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { ContactCard } from "@/features/messages/components/ContactCard";
import { StackScreen } from "@/features/shell/StackScreen";
import { linkTo } from "@/navigation/linkTo";
import { navigate } from "@/navigation/navigate";
import { formatRecentDay } from "@/utils/moments";
import { unbroken } from "@/utils/unbroken";

function standingOf({ step }: Lead): string {
    return step ? `Step ${step} of ${STEPS.length}: ${STEP_NAMES[step]}` : "Not started";
}

function backgroundOf({ joinedAt, referredBy, unassigned, nudgedAt }: Lead): string {
    const on = (instant: string): string =>
        unbroken(formatRecentDay(instant)).replace(/^\D+$/, (word) => word.toLowerCase());
    return [
        `Joined ${on(joinedAt)}${nudgedAt ? ` · Nudged ${on(nudgedAt)}` : ""}`,
        referredBy && `Referred by ${referredBy}`,
        unassigned && "No officer yet",
    ]
        .filter(Boolean)
        .join("\n");
}

function LeadSheet({ lead, onClose }: { lead: Lead; onClose: () => void }): ReactElement {
    const { id, name, email, phone, loanId } = lead;
    const [openedAt] = useState(() => new Date().toISOString());
    const isDue = mayNudge(lead, openedAt);
    const nudge = useApiMutation("POST /leads/:id/nudge", {
        onError: toastError,
        onSuccess({ emailed }) {
            onClose();
            const body = emailed ? undefined : "They turned e-mail off, so it waits in their app.";
            toast({ title: `Reminder sent to ${name}`, body });
        },
    });
    return (
        <Sheet
            open
            onClose={onClose}
            title="Follow up"
            detail={`${standingOf(lead)} · ${backgroundOf(lead)}`}
        >
            <ContactCard
                contact={{ name, email, phone, role: "borrower", nmls: null }}
                title={[email, phone && formatPhone(phone)].filter(Boolean).join(" · ")}
            />
            <Txt variant="detail" tone="secondary">
                {isDue
                    ? "A nudge is a short reminder, in the app and by e-mail."
                    : `They can be nudged once in ${DAYS_BETWEEN_NUDGES} days.`}
            </Txt>
            {loanId && (
                <Button
                    kind="tinted"
                    size="large"
                    icon={MessageCircle}
                    label="Write a message"
                    {...linkTo("Thread", { loanId })}
                />
            )}
            <Button
                size="large"
                icon={BellRing}
                label="Send a nudge"
                busy={nudge.pending}
                disabled={!isDue || !nudge.online}
                onPress={() => nudge.run({ params: { id } })}
            />
        </Sheet>
    );
}

export default function LeadsScreen(): ReactElement {
    const hasClients = isLicensed(useUser());
    const query = usePagedQuery("GET /leads");
    const [chosenId, setChosenId] = useState<string>();
    const chosen = query.items.find(({ id }) => id === chosenId);
    if (chosenId && !chosen) setChosenId(undefined);
    return (
        <StackScreen
            title="Leads"
            subtitle="Their answers stay private until they submit"
            scroll={false}
        >
            <PagedList
                query={query}
                renderItem={(lead) => (
                    <ListCard
                        leading={<Avatar name={lead.name} />}
                        title={lead.name}
                        marks={[
                            { label: standingOf(lead), tone: lead.step ? "accent" : "neutral" },
                        ]}
                        detail={backgroundOf(lead)}
                        onPress={() => setChosenId(lead.id)}
                    />
                )}
                empty={
                    <EmptyState
                        icon={UserRoundSearch}
                        title="No leads"
                        message="People who join or start an application are here until they submit."
                        action={
                            hasClients
                                ? { label: "Invite someone", onPress: () => navigate("Partners") }
                                : undefined
                        }
                    />
                }
            />
            {chosen && <LeadSheet lead={chosen} onClose={() => setChosenId(undefined)} />}
        </StackScreen>
    );
}
