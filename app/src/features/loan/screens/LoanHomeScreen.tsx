import type { LoanHome } from "@mortgage/core/api/home";
import { isFinal } from "@mortgage/core/loan/status";
import Calculator from "lucide-react-native/icons/calculator";
import FolderOpen from "lucide-react-native/icons/folder-open";
import MessageCircle from "lucide-react-native/icons/message-circle";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { MenuGroup } from "@/components/MenuGroup";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";

import { linkTo } from "@/navigation/linkTo";
import type { ScreenProps } from "@/navigation/params";
import { JointDraft } from "@/features/application/components/JointDraft";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { borrowerNames } from "@/features/coBorrower/wording";
import { BorrowerLinks } from "../components/BorrowerLinks";
import { LinkRow } from "@/features/shell/LinkRow";
import { LoanCards } from "../components/LoanCards";
import { Draft } from "../components/StartCards";
import { TeammatesRow } from "../components/TeammatesRow";

function AgentLinks({ home }: { home: LoanHome }): ReactElement {
    const { loan, officerName } = home;
    const loanId = loan.id;
    return (
        <>
            <MenuGroup>
                <LinkRow
                    icon={MessageCircle}
                    label="Messages"
                    detail={`With ${borrowerNames(loan)} and ${officerName}`}
                    to={["Thread", { loanId }]}
                />
                {!isFinal(loan.status) && home.teammates.length > 0 && <TeammatesRow {...home} />}
                <LinkRow icon={FolderOpen} label="Documents" to={["Documents", { loanId }]} />
                <LinkRow
                    icon={Calculator}
                    label="Check affordability"
                    to={[
                        "Affordability",
                        { clientId: loan.borrowerId, clientName: loan.borrowerName },
                    ]}
                />
            </MenuGroup>
            <Txt center variant="detail" tone="secondary">
                The application stays between your client and the lender.
            </Txt>
        </>
    );
}

function Actions({ loanId }: { loanId: string }): ReactElement {
    return (
        <Columns>
            <Button kind="tinted" label="Upload" {...linkTo("Upload", { loanId })} />
            <Button label="Request letter" {...linkTo("Letters", { loanId, request: true })} />
        </Columns>
    );
}

/** An agent's client, or one of the borrower's own loans. */
export default function LoanHomeScreen({ loanId }: ScreenProps<"LoanHome">): ReactElement {
    const query = useApiQuery("GET /loans/:id/home", { params: { id: loanId } });
    const own = query.data?.loan.rights.includes("own") ?? false;
    return (
        <>
            <JointDraft loan={own ? query.data?.loan : undefined} />
            <QueryScreen title="Loan" query={query}>
                {(home) =>
                    home.loan.status === "draft" ? (
                        <StackScreen title="Your loan">
                            <Draft loanId={loanId} progress={null} />
                        </StackScreen>
                    ) : (
                        <StackScreen
                            title={own ? "Your loan" : borrowerNames(home.loan)}
                            onRefresh={query.refetch}
                            footer={!isFinal(home.loan.status) && <Actions loanId={loanId} />}
                        >
                            <LoanCards home={home} />
                            {own ? <BorrowerLinks home={home} /> : <AgentLinks home={home} />}
                        </StackScreen>
                    )
                }
            </QueryScreen>
        </>
    );
}
