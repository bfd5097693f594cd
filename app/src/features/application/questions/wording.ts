import { formatWholeDollars } from "@mortgage/core/finance/money/format";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { figure } from "@mortgage/core/loan/application/income";
import { partToFill } from "@mortgage/core/loan/application/joint/ownParts";
import type { Who } from "@mortgage/core/loan/application/steps";
import type { PageSetting } from "./question";

/** How questions speak of one borrower: "you" to the user, by name otherwise. */
export interface Voice {
    isUser: boolean;
    you: string;
    your: string;
    Your: string;
    doYou: string;
}

/** The one part that is asked for, or null where all are. */
export function partIn({ answers, yours, amending }: PageSetting): Who | null {
    return amending ? null : partToFill(answers, yours);
}

export function voiceFor({ answers, amending, yours = "borrower" }: PageSetting, who: Who): Voice {
    if (who === yours && !amending) {
        return { isUser: true, you: "you", your: "your", Your: "Your", doYou: "do you" };
    }
    const name = answers.people?.[who]?.firstName?.trim() || "the co-borrower";
    const your = `${name}'s`;
    const Your = your.replace(/^the /, "The ");
    return { isUser: false, you: name, your, Your, doYou: `does ${name}` };
}

export function joined(...parts: (string | false | undefined)[]): string {
    return parts.filter(Boolean).join(" · ");
}

export function dollarsOf(value: unknown): string | undefined {
    return typeof value === "number" ? formatDollars(figure(value)) : undefined;
}

export function aMonth(value: unknown): string | undefined {
    return typeof value === "number" && figure(Math.abs(value))
        ? `${formatWholeDollars(value)}/mo`
        : undefined;
}
