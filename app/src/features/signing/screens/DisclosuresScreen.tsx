import type { Signing } from "@mortgage/core/api/signing";
import FilePen from "lucide-react-native/icons/file-pen";
import Siren from "lucide-react-native/icons/siren";
import Smartphone from "lucide-react-native/icons/smartphone";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { useApiQuery } from "@/data/api/queries";
import { QueuedFiles } from "@/features/documents/components/QueuedFiles";
import { SendNoticeSheet } from "@/features/documents/components/SendNoticeSheet";
import { LinkRow } from "@/features/shell/LinkRow";
import { canManage, whoseLoan } from "@/features/loan/wording";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { SentChecks } from "@/features/terms/components/SentChecks";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { IntentCard } from "../components/Intent";
import { PaperSheet } from "../components/PaperSheet";
import { SendingGroup } from "../components/SendingGroup";
import { useSigning } from "../hooks/useSigning";
import { consentWords, hasSent } from "../wording";

const TITLE = "Disclosures";

interface DisclosuresProps {
    loanId: string;
    signing: Signing;
}

function Delivery({ loanId, signing: { borrowers, you } }: DisclosuresProps): ReactElement {
    return (
        <Section quiet title="Electronic delivery">
            <MenuGroup>
                {borrowers.map((borrower) => (
                    <ListCard
                        key={borrower.who}
                        icon={Smartphone}
                        tone={borrower.consent === "given" ? "good" : "neutral"}
                        title={borrower.who === you ? "Your choice" : borrower.name}
                        detail={consentWords(borrower)}
                        onPress={
                            borrower.who === you
                                ? () => navigate("EConsent", { loanId })
                                : undefined
                        }
                    />
                ))}
            </MenuGroup>
        </Section>
    );
}

function Disclosures({
    loanId,
    signing,
    onRefresh,
}: DisclosuresProps & { onRefresh: () => unknown }): ReactElement {
    const { data: loan } = useApiQuery("GET /loans/:id", { params: { id: loanId } });
    const [sheet, setSheet] = useState<"paper" | "send">();
    const onClose = (): void => setSheet(undefined);
    const manages = loan !== undefined && canManage(loan);
    const { sendings, waiver, isOpen } = signing;
    const paperOwed = signing.borrowers.flatMap(({ who, name }) => {
        const titles = sendings
            .filter(({ recipients }) =>
                recipients.some((each) => each.who === who && each.needsPaper),
            )
            .map(({ title }) => `the ${title}`);
        return titles.length > 0 ? `Give ${name} ${titles.join(" and ")} on paper.` : [];
    });
    return (
        <StackScreen
            title={TITLE}
            subtitle={whoseLoan(loan)}
            onRefresh={onRefresh}
            footer={
                manages && (
                    <>
                        <Columns>
                            <Button
                                kind="tinted"
                                label="Record paper"
                                aria-label="Record paper: one given on paper"
                                onPress={() => setSheet("paper")}
                            />
                            <Button label="Send document" onPress={() => setSheet("send")} />
                        </Columns>
                        <PaperSheet {...{ loanId, signing, onClose }} open={sheet === "paper"} />
                        <SendNoticeSheet loan={loan} onClose={onClose} open={sheet === "send"} />
                    </>
                )
            }
        >
            {loan && <SentChecks loan={loan} />}
            {manages && paperOwed.length > 0 && (
                <Banner
                    tone="warn"
                    title="Paper is needed"
                    message={`${paperOwed.join(" ")} It counts once you record it, or once they consent.`}
                />
            )}
            <IntentCard loanId={loanId} signing={signing} />
            <QueuedFiles matches={(upload) => upload.loanId === loanId && Boolean(upload.notice)} />
            {[...sendings].reverse().map((sending) => (
                <SendingGroup key={sending.sendingId} {...{ loanId, signing, sending }} />
            ))}
            {sendings.length === 0 && (
                <EmptyState
                    icon={FilePen}
                    title="Nothing sent yet"
                    message="The Loan Estimate, the Closing Disclosure and anything to sign are kept here."
                />
            )}
            {signing.appliedOn && <Delivery loanId={loanId} signing={signing} />}
            {(waiver || (isOpen && hasSent(signing, "closing_disclosure"))) && (
                <MenuGroup>
                    <LinkRow
                        icon={Siren}
                        label="Emergency waiver"
                        detail={
                            waiver?.state === "counts"
                                ? "The waiting periods are waived"
                                : "Only for a financial emergency"
                        }
                        to={["Waiver", { loanId }]}
                    />
                </MenuGroup>
            )}
        </StackScreen>
    );
}

export default function DisclosuresScreen({ loanId }: ScreenProps<"Disclosures">): ReactElement {
    const query = useSigning(loanId);
    return (
        <QueryScreen title={TITLE} query={query}>
            {(signing) => (
                <Disclosures loanId={loanId} signing={signing} onRefresh={query.refetch} />
            )}
        </QueryScreen>
    );
}
