import type { Condition } from "@mortgage/core/api/conditions";
import type { Explanation } from "@mortgage/core/api/paperless";
import PenLine from "lucide-react-native/icons/pen-line";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Txt } from "@/components/Txt";
import { navigate } from "@/navigation/navigate";
import { useBegunLetter } from "../storage/explanations";

interface ExplanationCardProps {
    condition: Condition;
    /** Unknown while offline. */
    explanation?: Explanation;
}

export function ExplanationCard({
    condition,
    explanation,
}: ExplanationCardProps): ReactElement | null {
    const { id: conditionId, loanId } = condition;
    const begun = useBegunLetter(conditionId);
    if (explanation?.inReview && !begun) return null;
    if (explanation?.obstacle)
        return condition.status === "submitted" ? null : (
            <Banner icon={PenLine} message={explanation.obstacle} />
        );
    const label = begun?.text
        ? "Continue your letter"
        : explanation?.lastText
          ? "Edit your letter"
          : "Write the letter";
    return (
        <Card>
            <Txt variant="section" level={2}>
                Write and sign it here
            </Txt>
            <Txt tone="secondary">A few sentences are enough, and there is nothing to print.</Txt>
            <Button
                icon={PenLine}
                label={label}
                onPress={() => navigate("Explanation", { loanId, conditionId })}
            />
        </Card>
    );
}
