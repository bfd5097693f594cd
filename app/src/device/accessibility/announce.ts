import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Has a phone's screen reader say this when it appears. On the web the element's role does that. */
export function useAnnouncement(words: string | undefined): void {
    useEffect(() => {
        if (words) AccessibilityInfo.announceForAccessibility(words);
    }, [words]);
}
