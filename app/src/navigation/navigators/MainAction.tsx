import { isFinal } from "@mortgage/core/loan/status";
import FileCheck from "lucide-react-native/icons/file-check";
import FilePlus from "lucide-react-native/icons/file-plus";
import PenLine from "lucide-react-native/icons/pen-line";
import UserPlus from "lucide-react-native/icons/user-plus";
import { type ComponentType, type ReactElement, useState } from "react";
import { IconButton } from "@/components/IconButton";
import { toastError } from "@/components/toast";
import { useApiQuery } from "@/data/api/queries";
import { linkTo } from "../linkTo";
import { navigate } from "../navigate";
import type { Persona } from "../tabs";

/** Sends a document while a loan is under way, and otherwise opens the application. */
function AddToLoan(): ReactElement {
    const { data } = useApiQuery("GET /home", { staleTime: Infinity });
    const loan = data?.latest?.loan;
    const underWay = loan && loan.status !== "draft" && !isFinal(loan.status);
    return underWay ? (
        <IconButton
            kind="solid"
            icon={FilePlus}
            label="New document"
            {...linkTo("Upload", { loanId: loan.id })}
        />
    ) : (
        <IconButton
            kind="solid"
            icon={PenLine}
            label="Apply for a loan"
            onPress={() => navigate("Application")}
        />
    );
}

function InviteClient(): ReactElement {
    const [sheet, setSheet] = useState<ReactElement | null>(null);
    function open(): Promise<void> {
        return import("@/features/partners/components/InviteSheet").then(
            ({ InviteSheet }) =>
                setSheet(<InviteSheet inviting="client" onClose={() => setSheet(null)} />),
            () => toastError({ message: "Check your connection and try again." }),
        );
    }
    return (
        <>
            <IconButton kind="solid" icon={UserPlus} label="Invite client" onPress={open} />
            {sheet}
        </>
    );
}

function ReviewFiles(): ReactElement {
    return (
        <IconButton
            kind="solid"
            icon={FileCheck}
            label="Review files"
            onPress={() => navigate("ReviewQueue")}
        />
    );
}

/** The round blue button at the end of each role's tab bar. */
export const MAIN_ACTIONS: Record<Persona, ComponentType> = {
    borrower: AddToLoan,
    agent: InviteClient,
    officer: InviteClient,
    processor: ReviewFiles,
};
