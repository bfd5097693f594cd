import { countOf } from "@mortgage/core/finance/money/format";
import Files from "lucide-react-native/icons/files";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { navigate } from "@/navigation/navigate";
import { useUnplaced } from "../hooks/useUnplaced";
import { FindingsNotice } from "./FindingsNotice";

/** A borrower's docked bar on Conditions. */
export function DropBar({ loanId }: { loanId: string }): ReactElement {
    const { files, queued } = useUnplaced(loanId);
    const left = files.items.length + queued;
    return (
        <>
            <FindingsNotice loanId={loanId} />
            <Button
                kind={left > 0 ? "primary" : "tinted"}
                icon={Files}
                label={left > 0 ? `Place ${countOf(left, "file")}` : "Drop them all in"}
                onPress={() => navigate("PlaceFiles", { loanId })}
            />
        </>
    );
}
