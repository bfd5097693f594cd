import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactNode } from "react";
import { EmptyState } from "@/components/States";
import { useApiQuery } from "@/data/api/queries";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import { goBack } from "@/navigation/navigate";
import type { ScreenProps } from "@/navigation/params";
import { OwnPart } from "./OwnPart";
import { SentPart } from "./SentPart";
import { standingInWords } from "./wording";

export default function AddedPartScreen({ loanId }: ScreenProps<"AddedPart">): ReactNode {
    const query = useApiQuery("GET /loans/:id/added-part", { params: { id: loanId } });
    return (
        <QueryScreen title="New co-borrower" query={query}>
            {({ part }) => {
                const Part = part?.isYours ? OwnPart : SentPart;
                if (part?.shown) return <Part loanId={loanId} part={part} shown={part.shown} />;
                return (
                    <StackScreen title="New co-borrower">
                        <EmptyState
                            icon={UserPlus}
                            title={part ? `With ${part.name}` : "No part is waiting"}
                            message={
                                part
                                    ? `${standingInWords(part)}.`
                                    : "The loan's history says what became of it."
                            }
                            action={{ label: "Back to the loan", kind: "tinted", onPress: goBack }}
                        />
                    </StackScreen>
                );
            }}
        </QueryScreen>
    );
}
