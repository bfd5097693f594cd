import { createContext, type RefObject, useCallback, useRef } from "react";
import type { ScrollView, View } from "react-native";
import { SPACE } from "@/theme/tokens";

type Reveal = (view: View) => void;

/** Scrolls the screen or sheet to one of its views. */
export const RevealContext = createContext<Reveal | null>(null);

interface Revealer {
    scroller: RefObject<ScrollView | null>;
    /** For the view that holds all that scrolls. */
    content: RefObject<View | null>;
    reveal: Reveal;
}

export function useRevealer(): Revealer {
    const scroller = useRef<ScrollView>(null);
    const content = useRef<View>(null);
    const reveal = useCallback((view: View) => {
        if (!content.current) return;
        view.measureLayout(content.current, (_, y) => {
            scroller.current?.scrollTo({ y: Math.max(y - SPACE.xl, 0) });
        });
    }, []);
    return { scroller, content, reveal };
}
