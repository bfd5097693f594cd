import type { SentChecks as Checks } from "@mortgage/core/api/estimates";
import type { Loan } from "@mortgage/core/api/loans";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import FileCheck from "lucide-react-native/icons/file-check";
import type { ReactElement } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { ListCard } from "@/components/ListCard";
import { Stack } from "@/components/Stack";
import { toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { useLargeText } from "@/device/accessibility/largeText";
import { useRemoval } from "@/features/shell/useRemoval";
import { canManage } from "@/features/loan/wording";
import { goBack, navigate } from "@/navigation/navigate";

function TakeBack({
    found,
    leaves,
}: {
    found: Checks["missent"][number];
    leaves: boolean;
}): ReactElement {
    const { documentId: id, code, message, isReceived } = found;
    const remove = useRemoval(
        "DELETE /documents/:id/missent",
        "Taken back",
        () => leaves && goBack(),
    );
    const isTight = useLargeText() && leaves;
    const dismiss = useApiMutation("POST /documents/:id/missent/dismiss", { onError: toastError });
    async function keep(): Promise<void> {
        if (await confirm({ title: "Leave it on the loan?", message, action: "Leave it" }))
            await dismiss.run({ params: { id } });
    }
    const isLeak = code === "other_borrower";
    const action = {
        label: "Take it back",
        onPress: () => remove.run({ params: { id } }),
        busy: remove.pending,
        disabled: !remove.online,
    };
    if (isTight)
        return (
            <Button
                {...action}
                danger
                size="small"
                label={`${isLeak ? "Another borrower's" : "Wrong form"}: take it back`}
            />
        );
    const advice = !isLeak
        ? "Take it back and send it as what it is, so that the right waiting period runs."
        : isReceived
          ? "It has been opened already, so also tell whoever handles privacy."
          : "It can be opened until you take it back.";
    return (
        <Stack gap="xs">
            <Banner
                tone={isLeak ? "bad" : "warn"}
                title={isLeak ? "Another borrower's disclosure was sent" : "Sent as the wrong form"}
                message={`${message} ${advice}`}
                action={action}
            />
            <Button
                kind="text"
                size="small"
                label="It's right as it is"
                busy={dismiss.pending}
                disabled={!dismiss.online}
                onPress={keep}
            />
        </Stack>
    );
}

export function ConfirmTerms({
    loanId,
    offer: { kind, documentId },
}: {
    loanId: string;
    offer: NonNullable<Checks["toConfirm"]>;
}): ReactElement {
    return (
        <ListCard
            icon={FileCheck}
            tone="accent"
            title="Confirm the terms"
            detail={`Filled in from the ${NOTICE_NAMES[kind]}`}
            onPress={() => navigate("TermsEditor", { loanId, documentId })}
        />
    );
}

/** For staff: what the reading of a loan's sent disclosures, or of one of them, asks of them. */
export function SentChecks({
    loan,
    documentId,
}: {
    loan: Loan;
    documentId?: string;
}): ReactElement | null {
    // Above a document nothing scrolls, so large text leaves little room there.
    const isTight = useLargeText() && documentId !== undefined;
    const enabled = canManage(loan);
    const { data } = useApiQuery("GET /loans/:id/sent-checks", {
        params: { id: loan.id },
        enabled,
        persist: false,
    });
    if (!data || !enabled) return null;
    const isShown = (each: { documentId: string }): boolean =>
        each.documentId === (documentId ?? each.documentId);
    const { missent, toConfirm } = data;
    return (
        <>
            {missent.filter(isShown).map((found) => (
                <TakeBack key={found.documentId} found={found} leaves={Boolean(documentId)} />
            ))}
            {toConfirm && !isTight && isShown(toConfirm) && (
                <ConfirmTerms loanId={loan.id} offer={toConfirm} />
            )}
        </>
    );
}
