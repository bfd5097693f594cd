import { countOf } from "@mortgage/core/finance/money/format";
import Trash from "lucide-react-native/icons/trash-2";
import { confirm } from "@/components/confirm";
import { removePages, type ScannedPage } from "./storage/scannedPages";

/** Asks first. Resolves to whether the pages are gone. */
export async function discardScan(
    pages: ScannedPage[],
    message = "Nothing here has been uploaded yet.",
): Promise<boolean> {
    const title = `Discard ${countOf(pages.length, "scanned page")}?`;
    const question = {
        title,
        message,
        action: "Discard",
        cancel: "Keep",
        danger: true,
        icon: Trash,
    };
    const sure = await confirm(question);
    if (sure) await removePages(pages);
    return sure;
}
