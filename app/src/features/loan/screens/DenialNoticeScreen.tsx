import type { Who } from "@mortgage/core/loan/application/steps";
import { NOTICE_TITLE } from "@mortgage/core/loan/denial";
import Share from "lucide-react-native/icons/share";
import { type ReactElement, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { Chips } from "@/components/Chips";
import { QueryView } from "@/components/QueryView";
import { Txt } from "@/components/Txt";
import { useApiQuery } from "@/data/api/queries";
import type { ScreenProps } from "@/navigation/params";
import { StackScreen } from "@/features/shell/StackScreen";
import { useSaveFile } from "@/features/shell/useSaveFile";

export default function DenialNoticeScreen({ loanId }: ScreenProps<"DenialNotice">): ReactElement {
    const params = { id: loanId };
    const { data: loan, error } = useApiQuery("GET /loans/:id", { params });
    const [who, setWho] = useState<Who>();
    const call = { params, query: { who } };
    const decides = loan?.rights.includes("manage");
    // It can hold a credit score, which only its owner's phone keeps.
    const query = useApiQuery("GET /loans/:id/denial", {
        ...call,
        persist: !decides,
        enabled: !!(loan ?? error),
    });
    const scoreByMail = query.data?.scoreByMail;
    const save = useSaveFile(`${NOTICE_TITLE}.pdf`, "application/pdf", "GET /loans/:id/denial/pdf");
    return (
        <StackScreen
            title={NOTICE_TITLE}
            footer={
                <Button
                    icon={Share}
                    label="Save as PDF"
                    busy={save.pending}
                    disabled={!save.online || !query.data}
                    onPress={() => save.run(call)}
                />
            }
        >
            {decides && loan?.coBorrowerName && (
                <Chips<Who>
                    label="Whose copy"
                    options={[
                        { value: "borrower", label: loan.borrowerName },
                        { value: "coBorrower", label: loan.coBorrowerName },
                    ]}
                    value={who ?? "borrower"}
                    onChange={setWho}
                />
            )}
            {decides && loan?.coBorrowerName && (!loan.coBorrowerId || scoreByMail) && (
                <Banner
                    tone="warn"
                    title={`Mail ${loan.coBorrowerName} their copy`}
                    message={
                        loan.coBorrowerId
                            ? "They signed in with another address than the application's, so the app leaves out their credit score."
                            : "They have not signed in, so the app cannot give it to them."
                    }
                />
            )}
            {!decides && scoreByMail && (
                <Banner
                    tone="neutral"
                    message="You signed in with another address than the one on the application, so your credit score is left out. Your loan officer mails you the whole notice."
                />
            )}
            <QueryView query={query}>
                {({ parts }) =>
                    parts.map(({ heading, paragraphs }) => (
                        <Card key={heading}>
                            <Txt variant="section" level={2}>
                                {heading}
                            </Txt>
                            {paragraphs.map((paragraph) => (
                                <Txt key={paragraph} selectable>
                                    {paragraph}
                                </Txt>
                            ))}
                        </Card>
                    ))
                }
            </QueryView>
        </StackScreen>
    );
}
