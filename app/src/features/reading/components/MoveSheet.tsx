import type { LoanDocument } from "@mortgage/core/api/documents";
import { takesFiles } from "@mortgage/core/conditions/rules";
import FolderInput from "lucide-react-native/icons/folder-input";
import { type ReactElement, type ReactNode, useState } from "react";
import { Button } from "@/components/Button";
import { Sheet } from "@/components/Sheet";
import { PurposeRows } from "@/features/conditions/components/PurposeRows";
import { useLoanConditions } from "@/features/conditions/hooks/useLoanConditions";
import { type Move, useMove } from "../hooks/useMove";

interface MoveSheetProps {
    document: LoanDocument;
    open: boolean;
    onClose: () => void;
    onChoose: (move: Move) => unknown;
    /** A condition that is offered above the others, by `children`. */
    except?: string;
    children?: ReactNode;
}

export function MoveSheet({
    document,
    open,
    onClose,
    onChoose,
    except,
    children,
}: MoveSheetProps): ReactElement {
    const { loan, conditions = [] } = useLoanConditions(document.loanId).data ?? {};
    const others = conditions.filter(
        (each) => ![document.conditionId, except].includes(each.id) && takesFiles(loan!, each),
    );
    return (
        <Sheet open={open} onClose={onClose} title="What is it for?" detail={document.name ?? ""}>
            {children}
            <PurposeRows
                conditions={others}
                onChoose={(conditionId) => {
                    onClose();
                    onChoose({ document, to: others.find(({ id }) => id === conditionId) });
                }}
            />
        </Sheet>
    );
}

export function MoveButton({
    document,
    small,
}: {
    document: LoanDocument;
    small?: boolean;
}): ReactElement {
    const [choosing, setChoosing] = useState(false);
    const move = useMove();
    return (
        <>
            <Button
                kind={small ? "text" : "outline"}
                size={small ? "small" : "regular"}
                icon={FolderInput}
                label={small ? "Move to another item" : "Move"}
                aria-label="Move to another item"
                busy={move.pending}
                disabled={!move.online}
                onPress={() => setChoosing(true)}
            />
            <MoveSheet
                document={document}
                open={choosing}
                onClose={() => setChoosing(false)}
                onChoose={(chosen) => move.run([chosen])}
            />
        </>
    );
}
