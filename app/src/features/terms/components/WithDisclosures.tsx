import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { formatPricing } from "@mortgage/core/finance/terms/lock";
import type { NoticeKind } from "@mortgage/core/documents/kinds";
import FileDiff from "lucide-react-native/icons/file-diff";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";
import { navigate } from "@/navigation/navigate";
import { cashWords } from "../wording";
import { DisclosureChecks } from "./DisclosureChecks";

/** For the officer, as a disclosure is sent or recorded: the figures that will be kept with it. */
export function BeforeSending({
    loanId,
    kind,
}: {
    loanId: string;
    kind: NoticeKind;
}): ReactElement | null {
    const { data: reply } = useApiQuery("GET /loans/:id/terms", { params: { id: loanId } });
    if (!reply || (kind !== "loan_estimate" && kind !== "closing_disclosure")) return null;
    const figures = reply.recorded?.figures;
    const cash = figures && cashWords(figures.cashToClose);
    return (
        <>
            <Txt variant="detail" tone="secondary">
                {figures && cash
                    ? `Today's terms are kept with it: ${formatPricing(figures)}, ${formatToTheCent(figures.payment)} a month, ${cash.value} ${cash.label.toLowerCase()}. If it says otherwise, edit the terms first.`
                    : "No terms are recorded, so it will have no figures to compare."}
            </Txt>
            {kind === "closing_disclosure" && <DisclosureChecks reply={reply} />}
        </>
    );
}

/** For whoever reads a Closing Disclosure. */
export function ChangesButton(params: { loanId: string; sendingId: string }): ReactElement {
    return (
        <Button
            kind="text"
            size="small"
            icon={FileDiff}
            label="What changed since the estimate"
            onPress={() => navigate("TermsChanges", params)}
        />
    );
}
