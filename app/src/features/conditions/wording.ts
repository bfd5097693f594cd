import type { Condition } from "@mortgage/core/api/conditions";
import { type ConditionStatus, waitsForBorrower } from "@mortgage/core/conditions/rules";
import { dayOf, daysBetween, formatDay } from "@mortgage/core/time/days";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import Clock from "lucide-react-native/icons/clock";
import FileUp from "lucide-react-native/icons/file-up";
import type { Mark } from "@/components/Badge";
import type { Icon } from "@/components/Glyph";

export const CONDITION_LOOKS: Record<ConditionStatus, Mark & { icon: Icon }> = {
    rejected: { label: "Rejected", tone: "bad", icon: CircleAlert },
    open: { label: "Open", tone: "accent", icon: FileUp },
    submitted: { label: "Submitted", tone: "warn", icon: Clock },
    cleared: { label: "Cleared", tone: "good", icon: CircleCheck },
};

export function dueMark({ dueDate, status, voluntary }: Condition): Mark | null {
    if (!dueDate || !waitsForBorrower(status)) return null;
    const day = formatDay(dueDate);
    if (voluntary) return { label: `Helpful by ${day}`, tone: "neutral" };
    const left = daysBetween(dayOf(new Date()), dueDate);
    if (left < 0) return { label: `Overdue since ${day}`, tone: "bad" };
    const soon = ["today", "tomorrow"][left];
    return { label: `Due ${soon ?? day}`, tone: soon ? "warn" : "neutral" };
}
