import { rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { type ReactElement, useEffect } from "react";
import { Banner } from "@/components/Banner";
import type { Start } from "./CalculatorStart";

export const ELSEWHERE = {
    changed: "This scenario was changed on another device",
    deleted: "This scenario was deleted on another device",
};

interface ReopenedNoticesProps {
    start: Start<never>;
    isChanged: boolean;
    /** Makes every rate follow the sheet, typed or not. */
    dropRates: () => void;
}

/** What has happened since a scenario was saved. With nothing typed, the screen follows another device. */
export function ReopenedNotices({
    start,
    isChanged,
    dropRates,
}: ReopenedNoticesProps): ReactElement {
    const { reopened, sheet, takeTodaysSheet, restart } = start;
    const follows = reopened?.elsewhere === "changed" && !isChanged;
    useEffect(() => {
        if (follows) restart();
    }, [follows, restart]);

    // Without its sheet, a scenario cannot tell a typed rate from one that was filled in.
    const hasSheet = Boolean(reopened?.scenario.sheet);
    function takeTodays(): void {
        if (!hasSheet) dropRates();
        takeTodaysSheet?.();
    }

    return (
        <>
            {reopened?.elsewhere && !follows && (
                <Banner
                    tone="warn"
                    title={ELSEWHERE[reopened.elsewhere]}
                    message="Your figures are still here, and can be saved as a new one."
                />
            )}
            {takeTodaysSheet && (
                <Banner
                    title="Newer rates have been published"
                    message={
                        hasSheet
                            ? `This scenario keeps what it was saved with: ${rateSource(sheet)}.`
                            : "This scenario keeps the rates that it was saved with."
                    }
                    action={{ label: "Use today's rates", onPress: takeTodays }}
                />
            )}
        </>
    );
}
