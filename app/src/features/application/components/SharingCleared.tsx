import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { currentPart, goTo } from "../draftAnswers";
import { drafts } from "../storage/drafts";
import { useDraftLoan } from "../hooks/useDraftLoan";

/** Says so if a change of agent clears the sharing tick while the borrower is looking. */
export function SharingCleared(): ReactElement | null {
    const isTicked = drafts.useStore(({ value }) => value.steps[6]?.payload.shareWithAgent);
    const agentId = useDraftLoan()?.agentId;
    const [agreedTo, setAgreedTo] = useState<string>();
    if (isTicked && agentId && !agreedTo) setAgreedTo(agentId);
    if (isTicked || !agreedTo || agentId === undefined || agentId === agreedTo) return null;
    const choose = (): void => goTo({ step: 6, page: `${currentPart() ?? "borrower"}-sign` });
    return (
        <Banner
            tone="warn"
            title="Sharing is now off"
            message="Your agent changed, and you had agreed to share only with the earlier one."
            action={agentId ? { label: "Choose whether to share", onPress: choose } : undefined}
        />
    );
}
