import { changedSinceSigning, hasLapsed } from "@mortgage/core/loan/application/signatures";
import {
    applicantKeys,
    type ApplicationDraft,
    STEP_NAMES,
    STEPS,
    type Who,
} from "@mortgage/core/loan/application/steps";
import Signature from "lucide-react-native/icons/signature";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { currentPart } from "../draftAnswers";

interface LapsedSignaturesProps {
    answers: ApplicationDraft;
    among: readonly Who[];
    /** The one signer is the reader, whatever their draft says. */
    isOwn?: boolean;
}

/** Says whose signatures no longer stand, and why. */
export function LapsedSignatures({
    answers,
    among,
    isOwn,
}: LapsedSignaturesProps): ReactElement | null {
    const signers = among.filter((who) => hasLapsed(answers, who));
    if (signers.length === 0) return null;
    const changed = signers.flatMap((who) => changedSinceSigning(answers, who));
    const steps = STEPS.filter((step) => changed.includes(step)).map((step) => STEP_NAMES[step]);
    const names = signers.map((who) => answers.people?.[who]?.firstName ?? "The co-borrower");
    const whose =
        applicantKeys(answers).length > 1 && !isOwn && !currentPart(answers)
            ? `${names[0]}'s`
            : "Your";
    return (
        <Banner
            tone="warn"
            icon={Signature}
            title={
                signers.length > 1 ? "Both signatures have lapsed" : `${whose} signature has lapsed`
            }
            message={`Changed since signing: ${steps.join(", ")}. Check the answers, then sign again.`}
        />
    );
}
