import { countOf } from "@mortgage/core/finance/money/format";
import { isLicensed } from "@mortgage/core/loan/rights";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { RadioRows } from "@/components/ToggleRows";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { navigate } from "@/navigation/navigate";

interface HandoverSheetProps {
    loanIds: string[];
    /** Names a single loan. */
    borrowerName?: string;
    onClose: () => void;
}

export function HandoverSheet({
    loanIds,
    borrowerName,
    onClose,
}: HandoverSheetProps): ReactElement {
    const officers = useApiQuery("GET /officers");
    const [officerId, setOfficerId] = useState<string>();
    const whenInFront = useWhenInFront();
    const handOver = useApiMutation("POST /me/handover", {
        onSuccess({ handed, skipped }) {
            onClose();
            whenInFront(() => navigate("Pipeline"));
            const title =
                borrowerName && handed
                    ? `${borrowerName}'s loan was handed over`
                    : `Handed over ${countOf(handed, "loan")}`;
            const body = `${countOf(skipped, "loan")} had ended or moved meanwhile.`;
            toast(skipped > 0 ? { title, body, tone: "warn" } : title);
        },
    });
    return (
        <Sheet
            open
            onClose={onClose}
            title="Hand to another officer"
            detail={`They take ${loanIds.length > 1 ? `${loanIds.length} loans and their` : "the loan and its"} messages in your place. Letter limits pause until they confirm them.`}
        >
            <QueryView query={officers}>
                {({ items }) =>
                    !items.some(isLicensed) ? (
                        <Banner message="You are the only loan officer. Add another under More, Team." />
                    ) : (
                        <>
                            <RadioRows
                                label="Loan officer"
                                options={items.filter(isLicensed).map(({ id, name, email }) => ({
                                    value: id,
                                    label: name,
                                    detail: email,
                                }))}
                                value={officerId}
                                onChange={setOfficerId}
                            />
                            {handOver.error && (
                                <Banner tone="bad" message={handOver.error.message} />
                            )}
                            <Button
                                size="large"
                                label="Hand over"
                                busy={handOver.pending}
                                disabled={!officerId || !handOver.online}
                                onPress={() =>
                                    officerId && handOver.run({ body: { officerId, loanIds } })
                                }
                            />
                        </>
                    )
                }
            </QueryView>
        </Sheet>
    );
}
