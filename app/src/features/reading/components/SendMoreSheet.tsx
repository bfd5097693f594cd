import type { LoanDocument } from "@mortgage/core/api/documents";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Columns } from "@/components/Columns";
import { Sheet } from "@/components/Sheet";
import { RefusedFiles } from "@/features/documents/components/UploadBar";
import { useChooseFiles } from "@/features/documents/hooks/useChooseFiles";
import { useWhenInFront } from "@/features/shell/useWhenInFront";
import { replaceScreen, returnTo } from "@/navigation/navigate";
import { useUnplaced } from "../hooks/useUnplaced";

const WORDS = {
    replace: ["Replace this file", "It stays on the loan until the new one has arrived."],
    add_pages: ["Add pages", "Send only those that are missing. Blank pages count too."],
    another: ["Send another", "This one stays, since only its sender can remove it."],
} as const;

export type SendMore = keyof typeof WORDS;

interface SendMoreSheetProps {
    document: LoanDocument;
    why: SendMore;
    onClose: () => void;
}

/** The new files go where this one is. */
export function SendMoreSheet({ document, why, onClose }: SendMoreSheetProps): ReactElement {
    const { id, loanId, pages } = document;
    const unplaced = useUnplaced(loanId).files.items.some((each) => each.id === id);
    const place = { loanId, conditionId: document.conditionId ?? undefined };
    const target = why === "replace" ? { ...place, replaces: id, replacedPages: pages } : place;
    const whenInFront = useWhenInFront();
    const { choose, refused } = useChooseFiles({ ...target, unplaced }, () => {
        onClose();
        whenInFront(() =>
            unplaced ? returnTo("PlaceFiles", { loanId }) : returnTo("Upload", place),
        );
    });
    function scan(): void {
        onClose();
        replaceScreen("Scan", target);
    }
    const [title, detail] = WORDS[why];
    return (
        <Sheet open title={title} detail={detail} onClose={onClose}>
            <RefusedFiles files={refused} />
            <Columns>
                {!unplaced && <Button icon={ScanLine} label="Scan" onPress={scan} />}
                <Button
                    kind={unplaced ? "primary" : "tinted"}
                    label="Choose file"
                    busy={choose.pending}
                    onPress={() => choose.run()}
                />
            </Columns>
        </Sheet>
    );
}
