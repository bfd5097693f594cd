import type { Letter } from "@mortgage/core/api/letters";
import { describeOffer } from "@mortgage/core/loan/letters";
import { dayOf } from "@mortgage/core/time/days";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { QueryView } from "@/components/QueryView";
import { Txt } from "@/components/Txt";
import { asOf, useLetterPdf, useLetterTerms } from "../hooks/useLetters";
import { useApiQuery } from "@/data/api/queries";

import { PdfView } from "@/device/files/PdfView";
import type { ScreenProps } from "@/navigation/params";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { ShareButton } from "../components/letterButtons";
import { approvalLine, standingLine, STANDINGS } from "../wording";

function Viewer({ letter, approves }: { letter: Letter; approves?: boolean }): ReactElement {
    const pdf = useLetterPdf(letter);

    const { label, tone } = STANDINGS[letter.standing];
    return (
        <StackScreen
            title="Pre-approval letter"
            subtitle={describeOffer(letter)}
            scroll={false}
            pinned={
                <>
                    <Banner tone={tone} title={label} message={standingLine(letter)} />
                    {approves && letter.approvedByName ? (
                        <Txt variant="detail" tone="secondary">
                            {approvalLine(letter)}
                        </Txt>
                    ) : null}
                </>
            }
            footer={letter.standing === "valid" && <ShareButton letter={letter} />}
        >
            <QueryView query={pdf}>
                {(bytes) => <PdfView bytes={bytes} label="The letter" />}
            </QueryView>
        </StackScreen>
    );
}

export default function LetterScreen({ loanId, letterId }: ScreenProps<"Letter">): ReactElement {
    const query = useApiQuery("GET /letters/:id", { params: { id: letterId }, loanId });
    const { today = dayOf(new Date()), approves } = useLetterTerms(loanId).data ?? {};
    return (
        <QueryScreen title="Pre-approval letter" query={query}>
            {(letter) => <Viewer letter={asOf(letter, today)} approves={approves} />}
        </QueryScreen>
    );
}
