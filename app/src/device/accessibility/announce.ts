import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useCover } from "../lock/cover";

/** Has a phone's screen reader say this when it appears. On the web the element's role does that. */
export function useAnnouncement(words: string | undefined): void {
    useEffect(() => {
        if (words && !useCover.getState().locked) AccessibilityInfo.announceForAccessibility(words);
    }, [words]);
}
