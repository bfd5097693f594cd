import type { TermsReply } from "@mortgage/core/api/terms";
import { areDifferent } from "@mortgage/core/finance/terms/disclosed";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { formatPricing } from "@mortgage/core/finance/terms/lock";
import type { NoticeKind } from "@mortgage/core/documents/kinds";
import type { Day } from "@mortgage/core/time/days";
import FileDiff from "lucide-react-native/icons/file-diff";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";
import { navigate } from "@/navigation/navigate";
import { cashWords } from "../wording";
import { DisclosureChecks } from "./DisclosureChecks";

function useTermsOn(loanId: string, on?: Day): TermsReply | undefined {
    const params = { id: loanId };
    return useApiQuery("GET /loans/:id/terms", {
        params,
        ...(on && { query: { on }, persist: false }),
    }).data;
}

export function useChangedSince(loanId: string, day?: Day): boolean {
    const then = useTermsOn(loanId, day)?.recorded?.figures;
    const now = useTermsOn(loanId)?.recorded?.figures;
    return Boolean(then && now && areDifferent(then, now));
}

/** For the officer, as a disclosure is sent or recorded: the figures that will be kept with it. */
export function BeforeSending({
    loanId,
    kind,
    on,
    isRead,
}: {
    loanId: string;
    kind: NoticeKind;
    /** Its day, if that was before today. */
    on?: Day;
    /** Its figures were read from its file. */
    isRead?: boolean;
}): ReactElement | null {
    const reply = useTermsOn(loanId, on);
    if (!reply || (kind !== "loan_estimate" && kind !== "closing_disclosure")) return null;
    const figures = reply.recorded?.figures;
    const cash = figures && cashWords(figures.cashToClose);
    return (
        <>
            <Txt variant="detail" tone="secondary">
                {isRead
                    ? "Once it is sent, its figures are offered as the loan's terms, for the loan officer to confirm."
                    : figures && cash
                      ? `${on ? "That day's" : "Today's"} terms are kept with it: ${formatPricing(figures)}, ${formatToTheCent(figures.payment)} a month, ${cash.value} ${cash.label.toLowerCase()}.${on ? "" : " If it says otherwise, edit the terms first."}`
                      : "No terms are recorded, so it will have no figures to compare."}
            </Txt>
            {kind === "closing_disclosure" && <DisclosureChecks reply={reply} />}
        </>
    );
}

/** For whoever reads a Closing Disclosure. One for an earlier home has nothing beside it. */
export function ChangesButton(params: { loanId: string; sendingId: string }): ReactElement | null {
    const reply = useTermsOn(params.loanId);
    if (!reply?.disclosed.some(({ sendingId }) => sendingId === params.sendingId)) return null;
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
