import type { LoanDocument } from "@mortgage/core/api/documents";
import type { Signing } from "@mortgage/core/api/signing";
import { formatPages } from "@mortgage/core/documents/limits";
import Lock from "lucide-react-native/icons/lock";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { useFlagged } from "@/features/reading/hooks/useReadings";
import { navigate } from "@/navigation/navigate";
import { formatMoment } from "@/utils/moments";
import { iconOf, markOf, titleOf } from "../wording";

interface DocumentCardProps {
    document: LoanDocument;
    /** What it answers, where the screen does not say. */
    purpose?: string;
    signing?: Signing;
}

export function DocumentCard({ document, purpose, signing }: DocumentCardProps): ReactElement {
    const { id, loanId, name, pages, createdAt, rejectReason } = document;
    const { label, tone } = markOf(document, signing);
    const opens = name !== null;
    const finding = useFlagged(loanId).find(({ documentId }) => documentId === id)?.findings[0];
    const about = [purpose, finding?.message].filter(Boolean);
    return (
        <ListCard
            testID="document"
            icon={!opens ? Lock : finding ? TriangleAlert : iconOf(document)}
            tone={!opens ? "neutral" : finding ? "warn" : "accent"}
            title={titleOf(document)}
            marks={[{ label: rejectReason ? `${label}: ${rejectReason}` : label, tone }]}
            detail={[
                formatPages(pages),
                ...(about.length > 0 ? about : [formatMoment(createdAt)]),
            ].join(" · ")}
            excerpt={opens}
            onPress={opens ? () => navigate("Review", { loanId, documentId: id }) : undefined}
        />
    );
}
