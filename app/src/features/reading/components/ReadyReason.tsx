import type { LoanDocument } from "@mortgage/core/api/documents";
import type { CheckedDocument } from "@mortgage/core/api/reading";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import type { ButtonProps } from "@/components/Button";
import { useReading } from "../hooks/useReadings";

interface ReadyReasonProps extends Pick<ButtonProps, "busy" | "disabled"> {
    document: LoanDocument;
    onSend: (rejection: NonNullable<CheckedDocument["rejectReason"]>) => unknown;
}

/** The reason that the findings give. It stays as it was when its sheet opened. */
export function ReadyReason({ document, onSend, ...state }: ReadyReasonProps): ReactElement | null {
    const [ready] = useState(useReading(document).data?.rejectReason);
    if (!ready) return null;
    return (
        <Banner
            tone="warn"
            title={ready.reason}
            message={`Note to the borrower: ${ready.note}`}
            action={{ ...state, label: "Reject for this reason", onPress: () => onSend(ready) }}
        />
    );
}
