import type { Signing } from "@mortgage/core/api/signing";
import { formatDay } from "@mortgage/core/time/days";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { navigate } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { SendingGroup } from "../components/SendingGroup";
import { PaperWaiverForm, WaiverForm } from "../components/WaiverForms";
import { useSigning } from "../hooks/useSigning";

const TITLE = "Emergency waiver";

interface WaiverProps {
    loanId: string;
    signing: Signing;
}

function Standing({ waiver }: { waiver: NonNullable<Signing["waiver"]> }): ReactElement {
    if (waiver.waivedOn)
        return (
            <Banner
                tone="good"
                title={`The waiting periods are waived from ${formatDay(waiver.waivedOn)}`}
            />
        );
    return waiver.state === "waiting" ? (
        <Banner tone="warn" title="It counts once every borrower has signed" />
    ) : (
        <Banner
            tone="neutral"
            title="The last waiver no longer counts"
            message="It was cancelled, a later disclosure restarted a wait, or the borrowers changed."
        />
    );
}

function WhoCannotSign({ borrowers, you }: Signing): ReactElement | null {
    const other = borrowers.find(({ who, consent }) => you && who !== you && consent !== "given");
    if (!other) return null;
    return (
        <Banner
            message={`${other.name} must sign too, and can do that here only after ${other.signedIn ? "agreeing" : "signing in and agreeing"} to electronic delivery. Or both sign one on paper, and give it to your loan officer.`}
        />
    );
}

function NewWaiver({ loanId, signing }: WaiverProps): ReactElement | null {
    const { you, borrowers, waiver, waiverObstacle, today } = signing;
    const [rewriting, setRewriting] = useState(false);
    if (waiverObstacle) return <Banner message={waiverObstacle} />;
    if (!you) {
        return (
            <Section
                title="Record one signed on paper"
                detail="It must be in the borrowers' own words, dated, and signed by each. They can also write it here in the app."
            >
                <PaperWaiverForm loanId={loanId} today={today} />
            </Section>
        );
    }
    if (!borrowers.some(({ who, consent }) => who === you && consent === "given")) {
        const action = {
            label: "Choose how you get documents",
            onPress: () => navigate("EConsent", { loanId }),
        };
        return (
            <Banner
                message="To sign one here, first agree to electronic delivery. Or write it on paper and give it to your loan officer."
                action={action}
            />
        );
    }
    if (waiver?.state !== "waiting" || rewriting)
        return <WaiverForm loanId={loanId} onDone={() => setRewriting(false)} />;
    const { documentId } = waiver;
    const isOwed = signing.sendings
        .find((each) => each.documentId === documentId)
        ?.recipients.some(({ who, step }) => who === you && step);
    return isOwed ? (
        <Button
            label="Read and sign it"
            onPress={() => navigate("Review", { loanId, documentId })}
        />
    ) : (
        <Button kind="tinted" label="Write a new one instead" onPress={() => setRewriting(true)} />
    );
}

function Waiver({ loanId, signing }: WaiverProps): ReactElement {
    const { waiver, sendings, isOpen } = signing;
    const sending = sendings.find(({ documentId }) => documentId === waiver?.documentId);
    return (
        <StackScreen title={TITLE}>
            <Txt tone="secondary">
                The law gives borrowers some days to study their disclosures before closing. Only a
                real financial emergency, such as a foreclosure sale within those days, lets them
                give that time up.
            </Txt>
            {waiver && <Standing waiver={waiver} />}
            {isOpen && waiver?.state !== "counts" && <WhoCannotSign {...signing} />}
            {sending && <SendingGroup {...{ loanId, signing, sending }} />}
            {isOpen && waiver?.state !== "counts" && (
                <NewWaiver loanId={loanId} signing={signing} />
            )}
        </StackScreen>
    );
}

export default function WaiverScreen({ loanId }: ScreenProps<"Waiver">): ReactElement {
    return (
        <QueryScreen title={TITLE} query={useSigning(loanId)}>
            {(signing) => <Waiver loanId={loanId} signing={signing} />}
        </QueryScreen>
    );
}
