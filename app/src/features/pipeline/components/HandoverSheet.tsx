import type { Loan } from "@mortgage/core/api/loans";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { RadioRows } from "@/components/ToggleRows";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { navigate } from "@/navigation/navigate";

interface HandoverSheetProps {
    loan: Loan;
    open: boolean;
    onClose: () => void;
}

export function HandoverSheet({ loan, open, onClose }: HandoverSheetProps): ReactElement {
    const officers = useApiQuery("GET /officers", { enabled: open });
    const [officerId, setOfficerId] = useState<string>();
    const handOver = useApiMutation("POST /loans/:id/handover", {
        onSuccess() {
            onClose();
            navigate("Pipeline");
            toast(`${loan.borrowerName}'s loan was handed over`);
        },
    });
    return (
        <Sheet
            open={open}
            onClose={onClose}
            title="Hand to another officer"
            detail="They take the loan and its messages, and you no longer see it."
        >
            <QueryView query={officers}>
                {({ items }) =>
                    items.length === 0 ? (
                        <Banner message="You are the only loan officer. Whoever runs the server can add another." />
                    ) : (
                        <>
                            <RadioRows
                                label="Loan officer"
                                options={items.map(({ id, name, email }) => ({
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
                                    officerId &&
                                    handOver.run({ params: { id: loan.id }, body: { officerId } })
                                }
                            />
                        </>
                    )
                }
            </QueryView>
        </Sheet>
    );
}
