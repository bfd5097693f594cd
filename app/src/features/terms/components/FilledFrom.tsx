import type { TermsToConfirm } from "@mortgage/core/api/estimates";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import FileCheck from "lucide-react-native/icons/file-check";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";

/** What a disclosure changed in the form below. */
export function FilledFrom({
    kind,
    changes,
    unread,
    unlike,
    printed,
}: TermsToConfirm): ReactElement {
    const totals = Object.entries({
        "closing costs": printed.closingCosts,
        "cash to close": printed.cashToClose,
    })
        .flatMap(([name, dollars]) =>
            dollars === null ? [] : `${formatDollars(dollars)} in ${name}`,
        )
        .join(" and ");
    const lines = [
        ...changes.map((change) => `• ${change}`),
        unread.length > 0 && `Not read, so left as it was: ${unread.join(", ")}.`,
        totals && `It prints ${totals}.`,
    ];
    return (
        <>
            <Banner
                icon={FileCheck}
                title={`Filled in from the ${NOTICE_NAMES[kind]}. Nothing changes until you save.`}
                message={lines.filter(Boolean).join("\n")}
            />
            {unlike.length > 0 && (
                <Banner
                    tone="warn"
                    title="It differs from the application"
                    message={unlike.join(" ")}
                />
            )}
        </>
    );
}
