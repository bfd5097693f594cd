import type { Letter } from "@mortgage/core/api/letters";
import { describeOffer, whyNoLetters } from "@mortgage/core/loan/letters";
import { dayOf } from "@mortgage/core/time/days";
import type { ReactElement, ReactNode } from "react";
import { Columns } from "@/components/Columns";
import { Badge } from "@/components/Badge";
import { QueryView } from "@/components/QueryView";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { asOf, type LetterTerms, useLetterPdf, useLetterTerms } from "../hooks/useLetters";
import { useApiQuery } from "@/data/api/queries";

import { PdfView } from "@/device/files/PdfView";
import { returnTo } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import {
    OfferAcceptedButton,
    useTakesOffer,
} from "@/features/contract/components/OfferAcceptedButton";
import { IssueButton, RevokeButton, ShareButton } from "../components/letterButtons";
import { approvalLine, markOf, standingLine } from "../wording";

interface ViewerProps {
    letter: Letter;
    /** Unknown offline, unless the loan's letters were opened before. */
    terms?: LetterTerms;
}

function actionsOn(
    { letter, terms }: ViewerProps,
    takesOffer: boolean,
    onRenewed: () => void,
): ReactNode {
    const { standing, renewedAs } = letter;
    const offerAccepted = takesOffer && <OfferAcceptedButton letter={letter} />;
    // Room for “Offer accepted” on one line.
    const least = takesOffer ? 160 : undefined;
    if (standing === "valid") {
        return (
            <Columns least={least}>
                {terms?.approves && <RevokeButton letter={letter} />}
                {offerAccepted}
                <ShareButton letter={letter} />
            </Columns>
        );
    }
    const renewable =
        standing === "expired" && !renewedAs && terms && !whyNoLetters(terms.loan.status);
    return (
        renewable && (
            <Columns least={least}>
                {offerAccepted}
                <IssueButton letter={letter} approves={terms.approves} onDone={onRenewed} />
            </Columns>
        )
    );
}

function Viewer({ letter, terms }: ViewerProps): ReactElement {
    const pdf = useLetterPdf(letter);
    const whenInFront = useWhenInFront();
    const takesOffer = useTakesOffer(letter.loanId) && !terms?.approves;
    const showLetters = (): void =>
        whenInFront(() => returnTo("Letters", { loanId: letter.loanId }));
    const { label, tone } = markOf(letter);
    return (
        <StackScreen
            title="Pre-approval letter"
            subtitle={describeOffer(letter)}
            scroll={false}
            pinned={
                <>
                    <Row wrap gap="sm">
                        <Badge tone={tone} label={label} />
                        <Txt variant="detail">{standingLine(letter)}</Txt>
                    </Row>
                    {terms?.approves && letter.approvedByName ? (
                        <Txt variant="detail" tone="secondary">
                            {approvalLine(letter)}
                        </Txt>
                    ) : null}
                </>
            }
            footer={actionsOn({ letter, terms }, takesOffer, showLetters)}
        >
            <QueryView query={pdf}>
                {(bytes) => <PdfView bytes={bytes} label="The letter" />}
            </QueryView>
        </StackScreen>
    );
}

export default function LetterScreen({ loanId, letterId }: ScreenProps<"Letter">): ReactElement {
    const query = useApiQuery("GET /letters/:id", { params: { id: letterId }, loanId });
    const terms = useLetterTerms(loanId).data;
    const today = terms?.today ?? dayOf(new Date());
    return (
        <QueryScreen title="Pre-approval letter" query={query}>
            {(letter) => <Viewer letter={asOf(letter, today)} terms={terms} />}
        </QueryScreen>
    );
}
