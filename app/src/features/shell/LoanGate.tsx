import type { Role } from "@mortgage/core/loan/kinds";
import type { ReactElement, ReactNode } from "react";
import { GoneState } from "@/components/States";
import { useIsLoanLost } from "@/data/changes/lostLoans";
import { useUser } from "@/data/session/session";
import { goHome } from "@/navigation/navigate";
import { StackScreen } from "./StackScreen";

/** The server tells someone who is not on a loan nothing of it, not even which of these it was. */
const WORDS: Record<Role, { title: string; message: string; home: string }> = {
    borrower: {
        title: "You aren't on this application",
        message:
            "The draft was discarded, you were taken off it, or the link is for another account.",
        home: "Go to your loan",
    },
    agent: {
        title: "This loan is no longer shared with you",
        message: "Your client stopped sharing it, or chose another agent.",
        home: "See your clients",
    },
    officer: {
        title: "This loan is no longer with you",
        message:
            "It went to another loan officer, your time on it ended, or its borrower discarded the draft.",
        home: "Go to your pipeline",
    },
};

function LostLoanScreen(): ReactElement {
    const { home, ...words } = WORDS[useUser().role];
    return (
        <StackScreen title="Loan" onBack={goHome}>
            <GoneState {...words} action={{ label: home, onPress: goHome }} />
        </StackScreen>
    );
}

interface LoanGateProps {
    params?: { loanId?: string };
    children: ReactNode;
}

/** Takes the place of a whole screen, sheets and forms included, once its loan is lost. */
export function LoanGate({ params, children }: LoanGateProps): ReactNode {
    return useIsLoanLost(params?.loanId) ? <LostLoanScreen /> : children;
}
