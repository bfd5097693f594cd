import type { Partnership } from "@mortgage/core/api/partners";
import { accountMay } from "@mortgage/core/loan/rights";
import { formatPhone } from "@mortgage/core/text/phone";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { confirm } from "@/components/confirm";
import { ListCard } from "@/components/ListCard";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { useApiMutation } from "@/data/api/mutations";

export function PartnershipCard({ id, status, partner }: Partnership): ReactElement {
    const { name, email, phone } = partner;
    const pending = status === "pending";
    const mineToAnswer = pending && accountMay(partner, "refer");
    const changing = useApiMutation("PATCH /partnerships/:id", {
        onError: toastError,
        onSuccess: (now) =>
            toast(
                now.status === "active"
                    ? `${name} is now your partner`
                    : pending
                      ? "Request closed"
                      : "Partnership ended",
            ),
    });
    const ending = mineToAnswer ? "Decline" : pending ? "Withdraw request" : "End partnership";

    async function end(): Promise<void> {
        const sure = await confirm({
            title: pending ? "Close this request?" : `End the partnership with ${name}?`,
            message: "Loans under way are not affected. Starting again takes a new code.",
            action: ending,
            danger: true,
        });
        if (sure) await changing.run({ params: { id }, body: { status: "ended" } });
    }

    const button = { size: "small", disabled: !changing.online || changing.pending } as const;
    return (
        <ListCard
            aria-label={name}
            leading={<Avatar name={name} />}
            title={name}
            detail={[email, phone && formatPhone(phone)].filter(Boolean).join("\n")}
            trailing={
                pending ? (
                    <Badge label="Pending" tone="warn" />
                ) : (
                    <Badge label="Active" tone="good" />
                )
            }
        >
            {pending && !mineToAnswer && (
                <Txt variant="detail" tone="secondary">
                    Waiting for {name} to accept. You will be told.
                </Txt>
            )}
            <Columns least={100}>
                <Button {...button} danger kind="outline" label={ending} onPress={end} />
                {mineToAnswer && (
                    <Button
                        {...button}
                        label="Accept"
                        onPress={() => changing.run({ params: { id }, body: { status: "active" } })}
                    />
                )}
            </Columns>
        </ListCard>
    );
}
