import type { AdditionSummary } from "@mortgage/core/api/addedPart";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { MenuRow } from "@/components/MenuGroup";
import { useApiQuery } from "@/data/api/queries";
import { linkTo } from "@/navigation/linkTo";
import { standingInWords } from "./wording";

interface AdditionRowProps {
    loanId: string;
    addition: AdditionSummary | null;
}

export function AdditionRow({ loanId, addition }: AdditionRowProps): ReactElement {
    // Fetched ahead, so that the part's pages open offline.
    useApiQuery("GET /loans/:id/added-part", {
        params: { id: loanId },
        enabled: addition?.isYours === true,
    });
    const [label, detail] = !addition
        ? ["Add a co-borrower"]
        : addition.isYours
          ? ["Your place on this loan", "You are being added as its co-borrower"]
          : [`Adding ${addition.name}`, standingInWords(addition)];
    return (
        <MenuRow
            icon={UserPlus}
            label={label}
            detail={detail}
            {...linkTo("CoBorrower", { loanId })}
        />
    );
}
