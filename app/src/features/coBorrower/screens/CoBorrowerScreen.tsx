import type { CoBorrower } from "@mortgage/core/api/coBorrower";
import type { Loan } from "@mortgage/core/api/loans";
import { isFinal } from "@mortgage/core/loan/status";
import UserMinus from "lucide-react-native/icons/user-minus";
import UserX from "lucide-react-native/icons/user-x";
import type { ReactElement } from "react";
import { confirm } from "@/components/confirm";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { toast, toastError } from "@/components/toast";
import { Txt } from "@/components/Txt";
import { together } from "@/data/api/loadable";
import { useApiMutation } from "@/data/api/mutations";
import { useApiQuery } from "@/data/api/queries";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { goBack } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { Addition } from "../added/Addition";
import { InviteCard } from "../components/InviteCard";
import { SharedSigning } from "../components/SharedSigning";

function OfficerActions({ loan, person }: { loan: Loan; person: CoBorrower }): ReactElement {
    const params = { id: loan.id };
    const whenInFront = useWhenInFront();
    const removing = useApiMutation("DELETE /loans/:id/co-borrower", {
        onError: toastError,
        onSuccess(_, { query }) {
            toast(query?.only ? "Account taken off" : "Co-borrower removed");
            if (!query?.only) whenInFront(goBack);
        },
    });
    async function takeOff(): Promise<void> {
        const sure = await confirm({
            title: "Take this account off the loan?",
            message: !loan.coBorrowerName
                ? `${person.email} loses the loan at once, and its answers are deleted. You can then invite ${person.name} again.`
                : `${person.email} loses the loan at once, and what it received in the app no longer counts. The next account that staff invite reads ${person.name}'s private answers. If this one sent anything, the messages and files so far stay closed to it.`,
            action: "Take it off",
            danger: true,
            icon: UserX,
        });
        if (sure) await removing.run({ params, query: { only: "account" } });
    }
    async function remove(): Promise<void> {
        const sure = await confirm({
            title: `Remove ${person.name} from the loan?`,
            message: !loan.coBorrowerName
                ? "They lose it at once, and their answers are deleted. The application stays as it is."
                : "They lose it at once. The application is amended and the signed original kept. Their income stops counting, and instant letters pause. Amend any accounts and debts that are theirs alone.",
            action: "Remove",
            danger: true,
            icon: UserMinus,
        });
        if (sure) await removing.run({ params });
    }
    return (
        <MenuGroup>
            {person.state === "joined" && (
                <MenuRow
                    icon={UserX}
                    tone="neutral"
                    label="The wrong person joined"
                    detail="Take the account off, and keep the application"
                    onPress={takeOff}
                />
            )}
            {!isFinal(loan.status) && (
                <MenuRow icon={UserMinus} tone="bad" label="Remove co-borrower" onPress={remove} />
            )}
        </MenuGroup>
    );
}

function Standing({ loan, person }: { loan: Loan; person: CoBorrower }): ReactElement {
    if (loan.submittedAt && !loan.coBorrowerName) {
        return (
            <Addition loan={loan}>
                <OfficerActions loan={loan} person={person} />
            </Addition>
        );
    }
    if (!person.name) return <Txt tone="secondary">This loan has no co-borrower.</Txt>;
    const joined = person.state === "joined";
    const manages = loan.rights.includes("manage");
    const isUndecided = loan.status === "submitted" || loan.status === "processing";
    // The application's address may be the very one that was taken off.
    const askAddress = loan.status !== "draft" && person.state === "none" && !person.byBirthDate;
    const waysIn = person.byBirthDate
        ? "with the application's e-mail address and their date of birth, or by an invite"
        : "by an invite";
    return (
        <>
            <Txt tone="secondary">
                {joined
                    ? "Both borrowers see the application, its documents and its messages. Each signs for themselves."
                    : `${person.name} has not signed in, so gets disclosures on paper. They can sign in ${waysIn}.`}
            </Txt>
            {manages && isUndecided && <SharedSigning loanId={loan.id} name={person.name} />}
            <InviteCard loanId={loan.id} askAddress={askAddress} />
            {manages && (joined || !isFinal(loan.status)) && (
                <OfficerActions loan={loan} person={person} />
            )}
            {!manages && joined && loan.status !== "draft" && (
                <Txt variant="detail" tone="secondary">
                    If the wrong person has joined, or one of you should come off the loan, tell
                    your loan officer.
                </Txt>
            )}
        </>
    );
}

export default function CoBorrowerScreen({ loanId }: ScreenProps<"CoBorrower">): ReactElement {
    const params = { id: loanId };
    const query = together(
        useApiQuery("GET /loans/:id", { params }),
        useApiQuery("GET /loans/:id/co-borrower", { params }),
        (loan, person) => ({ loan, person }),
    );
    return (
        <QueryScreen title="Co-borrower" query={query}>
            {(both) => (
                <StackScreen title="Co-borrower">
                    <Standing {...both} />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
