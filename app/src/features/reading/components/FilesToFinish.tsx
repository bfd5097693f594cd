import { countOf } from "@mortgage/core/finance/money/format";
import Files from "lucide-react-native/icons/files";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { navigate } from "@/navigation/navigate";
import { useUnplaced } from "../hooks/useUnplaced";
import { FindingsNotice } from "./FindingsNotice";

/** For Loan home, where a borrower who has put the phone away comes back to. */
export function FilesToFinish({ loanId }: { loanId: string }): ReactElement {
    const count = useUnplaced(loanId).files.items.length;
    if (count === 0) return <FindingsNotice loanId={loanId} />;
    return (
        <ListCard
            icon={Files}
            tone="warn"
            title={`Place ${countOf(count, "file")}`}
            detail="Your list stays open until you confirm where each one goes"
            onPress={() => navigate("PlaceFiles", { loanId })}
        />
    );
}
