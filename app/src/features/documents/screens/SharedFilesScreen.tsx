import { takesFiles, waitsForBorrower } from "@mortgage/core/conditions/rules";
import { formatSize } from "@mortgage/core/documents/limits";
import { accountMay } from "@mortgage/core/loan/rights";
import { useNavigation } from "@react-navigation/native";
import Share from "lucide-react-native/icons/share";
import X from "lucide-react-native/icons/x";
import { type ReactElement, useEffect, useState } from "react";
import { Button } from "@/components/Button";
import { IconButton } from "@/components/IconButton";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { EmptyState } from "@/components/States";
import { toastError } from "@/components/toast";
import { useAction } from "@/data/api/mutations";
import { useUser } from "@/data/session/session";
import { usePageChange } from "@/device/controls/strayTaps";
import { PurposeRows } from "@/features/conditions/components/PurposeRows";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { whoseLoan } from "@/features/loan/wording";
import { StackScreen } from "@/features/shell/StackScreen";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { goBack, replaceScreen } from "@/navigation/navigate";
import { LoanChoice } from "../components/LoanChoice";
import { RefusedFiles } from "../components/UploadBar";
import { dropSharedFiles, sendSharedFiles, sharedIn } from "../storage/sharedIn";
import { iconOf } from "../wording";

const TITLE = "Add to a loan";

function WaitingFiles(): ReactElement {
    const { files, refused } = sharedIn.useStore().value;
    return (
        <>
            <RefusedFiles files={refused} />
            {files.length > 0 && (
                <MenuGroup>
                    {files.map((file) => (
                        <ListCard
                            key={file.key}
                            icon={iconOf(file)}
                            title={file.name}
                            detail={formatSize(file.sizeBytes)}
                            trailing={
                                <IconButton
                                    kind="quiet"
                                    icon={X}
                                    label={`Leave out ${file.name}`}
                                    onPress={() => dropSharedFiles(file).catch(toastError)}
                                />
                            }
                        />
                    ))}
                </MenuGroup>
            )}
        </>
    );
}

interface PurposeChoiceProps {
    loanId: string;
    onOtherLoan?: () => void;
    onChoose: (conditionId?: string) => void;
}

function PurposeChoice({ loanId, onOtherLoan, onChoose }: PurposeChoiceProps): ReactElement {
    const query = useLoanConditions(loanId);
    return (
        <StackScreen
            title={TITLE}
            subtitle={whoseLoan(query.data?.loan)}
            footer={
                onOtherLoan && (
                    <Button kind="tinted" label="Choose another loan" onPress={onOtherLoan} />
                )
            }
        >
            <WaitingFiles />
            <QueryView query={query}>
                {({ loan, conditions }) => {
                    const open = conditions.filter((each) => takesFiles(loan, each));
                    const wanted = open.filter(({ status }) => waitsForBorrower(status));
                    const inReview = open.filter((each) => !wanted.includes(each));
                    return (
                        <Section title="What is it for?" detail="It is sent when you choose">
                            <PurposeRows
                                conditions={[...wanted, ...inReview]}
                                onChoose={onChoose}
                            />
                        </Section>
                    );
                }}
            </QueryView>
        </StackScreen>
    );
}

/** What another app has shared, and where it should go. */
export default function SharedFilesScreen(): ReactElement {
    const { files, refused } = sharedIn.useStore().value;
    const [loanId, setLoanId] = useState<string>();
    const applies = accountMay(useUser(), "apply");
    const navigation = useNavigation();
    const whenInFront = useWhenInFront();
    const send = useAction(sendSharedFiles, {
        onSuccess: (_, target) =>
            whenInFront(() =>
                target.conditionId
                    ? replaceScreen("Upload", target)
                    : replaceScreen("Documents", { loanId: target.loanId }),
            ),
        onError: toastError,
    });
    usePageChange(loanId);
    useEffect(
        () => navigation.addListener("beforeRemove", () => void dropSharedFiles().catch(() => {})),
        [navigation],
    );

    if (files.length === 0 && !send.pending) {
        return (
            <StackScreen title={TITLE}>
                <WaitingFiles />
                <EmptyState
                    icon={Share}
                    title={refused.length > 0 ? "Nothing was added" : "No files to send"}
                    message="In your bank's app or your mail, open a PDF or picture, tap Share and choose this app."
                    action={{ label: "Done", kind: "tinted", onPress: goBack }}
                />
            </StackScreen>
        );
    }
    return loanId ? (
        <PurposeChoice
            loanId={loanId}
            onOtherLoan={applies ? undefined : () => setLoanId(undefined)}
            onChoose={(conditionId) => send.run({ loanId, conditionId })}
        />
    ) : (
        <StackScreen title={TITLE} scroll={false}>
            <LoanChoice header={<WaitingFiles />} onChoose={setLoanId} />
        </StackScreen>
    );
}
