import { formatToTheCent } from "@mortgage/core/finance/money/format";
import type { LockState } from "@mortgage/core/finance/terms/lock";
import type { Tone } from "@/theme/tokens";

export const LOCK_TONES: Record<LockState, Tone> = {
    floating: "neutral",
    asked: "accent",
    locked: "good",
    ended: "warn",
};

export function cashWords(cashToClose: number): { label: string; value: string } {
    return {
        label: cashToClose < 0 ? "Cash to you" : "Cash to close",
        value: formatToTheCent(Math.abs(cashToClose)),
    };
}
