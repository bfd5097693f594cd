import { NavigationContext } from "@react-navigation/native";
import { useContext, useEffect } from "react";
import { AccessibilityInfo } from "react-native";
import { useCover } from "../lock/cover";

/** Has a phone's screen reader say this when it appears. On the web the element's role does that. */
export function useAnnouncement(words: string | undefined): void {
    const navigation = useContext(NavigationContext);
    useEffect(() => {
        if (navigation?.isFocused() === false) return;
        if (words && !useCover.getState().locked) AccessibilityInfo.announceForAccessibility(words);
    }, [navigation, words]);
}
