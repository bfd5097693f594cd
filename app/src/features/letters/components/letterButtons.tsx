import type { Letter } from "@mortgage/core/api/letters";
import { describeOffer, MAY_START_CLOCK, type Offer } from "@mortgage/core/loan/letters";
import FileBadge from "lucide-react-native/icons/file-badge";
import FileX from "lucide-react-native/icons/file-x";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Share2 from "lucide-react-native/icons/share-2";
import Undo2 from "lucide-react-native/icons/undo-2";
import type { ReactElement } from "react";
import { Button, type ButtonProps } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { toast, toastError } from "@/components/toast";
import { setCached } from "@/data/api/cache";
import { shareLetter } from "../hooks/useLetters";
import { useAction, useApiMutation } from "@/data/api/mutations";
import { navigate } from "@/navigation/navigate";
import { about } from "../wording";

type LetterButtonProps = { letter: Letter } & Pick<ButtonProps, "kind" | "size">;

export function viewLetter(letter: Letter): void {
    const { id, loanId } = letter;
    setCached("GET /letters/:id", { params: { id }, loanId }, letter);
    navigate("Letter", { loanId, letterId: id });
}

export function toastOutcome({ status, message }: Letter): void {
    if (status === "issued") toast("Letter issued");
    else toast({ title: "Sent to the loan officer", body: message ?? undefined, tone: "accent" });
}

export function ShareButton({ letter, ...look }: LetterButtonProps): ReactElement {
    const sharing = useAction(() => shareLetter(letter), { onError: toastError });
    return (
        <Button
            {...about("Share", letter)}
            {...look}
            icon={Share2}
            busy={sharing.pending}
            onPress={sharing.run}
        />
    );
}

/** The officer's own letter goes out whatever the limits, so it is asked for first. */
export function confirmIssue(letter: Offer & Pick<Letter, "address">): Promise<boolean> {
    const property = letter.address ? `, for ${letter.address}` : "";
    const clock = letter.address && letter.purpose !== "refinance" ? ` ${MAY_START_CLOCK}` : "";
    return confirm({
        title: "Issue this letter?",
        message: `It goes out in your name, at ${describeOffer(letter)}${property}. It can be shared at once.${clock}`,
        action: "Issue letter",
        icon: FileBadge,
    });
}

/** Issues a waiting request, or renews an expired letter. */
export function IssueButton({
    letter,
    approves,
    onDone,
    ...look
}: LetterButtonProps & { approves: boolean; onDone: () => void }): ReactElement {
    const renews = letter.standing === "expired";
    const asking = useApiMutation(renews ? "POST /letters/:id/renew" : "POST /letters/:id/issue", {
        onSuccess(outcome) {
            toastOutcome(outcome);
            onDone();
        },
        onError: toastError,
    });
    async function issue(): Promise<void> {
        if (!approves || (await confirmIssue(letter)))
            await asking.run({ params: { id: letter.id } });
    }
    return (
        <Button
            {...about(renews ? "Renew" : "Issue", letter)}
            {...look}
            icon={renews ? RefreshCw : undefined}
            busy={asking.pending}
            disabled={!asking.online}
            onPress={issue}
        />
    );
}

export function WithdrawButton({
    letter,
    onDone,
}: LetterButtonProps & { onDone: () => void }): ReactElement {
    const withdrawing = useApiMutation("POST /letters/:id/withdraw", {
        onSuccess() {
            toast("Request taken back");
            onDone();
        },
        onError: toastError,
    });
    return (
        <Button
            kind="tinted"
            size="large"
            icon={Undo2}
            label="Take back the request"
            busy={withdrawing.pending}
            disabled={!withdrawing.online}
            onPress={() => withdrawing.run({ params: { id: letter.id } })}
        />
    );
}

export function RevokeButton({ letter, ...look }: LetterButtonProps): ReactElement {
    const revoking = useApiMutation("POST /letters/:id/revoke", {
        onSuccess: () => toast("Letter revoked"),
        onError: toastError,
    });
    async function revoke(): Promise<void> {
        const sure = await confirm({
            title: "Revoke this letter?",
            message: `A seller who checks the letter for ${describeOffer(letter)} will be told that it is void. This can't be undone.`,
            action: "Revoke letter",
            danger: true,
            icon: FileX,
        });
        if (sure) await revoking.run({ params: { id: letter.id } });
    }
    return (
        <Button
            {...about("Revoke", letter)}
            {...look}
            danger
            kind="outline"
            busy={revoking.pending}
            disabled={!revoking.online}
            onPress={revoke}
        />
    );
}
