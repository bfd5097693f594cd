import type { LoanDocument } from "@mortgage/core/api/documents";
import type { Signing } from "@mortgage/core/api/signing";
import { formatPages } from "@mortgage/core/documents/limits";
import FileImage from "lucide-react-native/icons/file-image";
import FileText from "lucide-react-native/icons/file-text";
import Lock from "lucide-react-native/icons/lock";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { navigate } from "@/navigation/navigate";
import { formatMoment } from "@/utils/moments";
import { markOf, titleOf } from "../wording";

interface DocumentCardProps {
    document: LoanDocument;
    /** What it answers, where the screen does not say. */
    purpose?: string;
    signing?: Signing;
}

export function DocumentCard({ document, purpose, signing }: DocumentCardProps): ReactElement {
    const { id, loanId, name, mime, pages, createdAt, rejectReason } = document;
    const { label, tone } = markOf(document, signing);
    const opens = name !== null;
    return (
        <ListCard
            testID="document"
            icon={!opens ? Lock : mime === "application/pdf" ? FileText : FileImage}
            tone={opens ? "accent" : "neutral"}
            title={titleOf(document)}
            marks={[{ label: rejectReason ? `${label}: ${rejectReason}` : label, tone }]}
            detail={`${formatPages(pages)} · ${purpose ?? formatMoment(createdAt)}`}
            excerpt={opens}
            onPress={opens ? () => navigate("Review", { loanId, documentId: id }) : undefined}
        />
    );
}
