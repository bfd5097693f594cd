import { AccessibilityInfo } from "react-native";

// Until the system has answered, nothing moves.
let reduced = true;

function remember(value: boolean): void {
    reduced = value;
}

void AccessibilityInfo.isReduceMotionEnabled().then(remember);
AccessibilityInfo.addEventListener("reduceMotionChanged", remember);

export function isMotionReduced(): boolean {
    return reduced;
}
