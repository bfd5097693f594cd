import { countOf } from "@mortgage/core/finance/money/format";
import ScanLine from "lucide-react-native/icons/scan-line";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { navigate } from "@/navigation/navigate";
import { discardScan } from "../discardScan";
import { useScanPurpose } from "../hooks/useScanPurpose";
import { type Scan, useUnsentScans } from "../storage/scannedPages";

const LOST =
    "You are no longer on their loan. If you keep them, they can be sent once you are back on it.";

export function UnsentScan({ scan }: { scan: Scan }): ReactElement {
    const { loanId, conditionId, pages } = scan;
    const { title, obstacle, isLoanLost } = useScanPurpose(scan);
    return (
        <ListCard
            icon={ScanLine}
            tone="warn"
            title={`${countOf(pages.length, "scanned page")} not sent`}
            marks={obstacle ? [{ label: obstacle, tone: "warn" }] : []}
            detail={title}
            onPress={() =>
                isLoanLost ? discardScan(pages, LOST) : navigate("Scan", { loanId, conditionId })
            }
        />
    );
}

export function UnsentScans({ loanId }: { loanId: string }): ReactElement | null {
    const scans = useUnsentScans().filter((scan) => scan.loanId === loanId);
    if (scans.length === 0) return null;
    return (
        <MenuGroup>
            {scans.map((scan) => (
                <UnsentScan key={scan.id} scan={scan} />
            ))}
        </MenuGroup>
    );
}
