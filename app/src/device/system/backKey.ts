import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** From the bottom of the glass to the top. */
const LAYERS = ["screen", "sheet", "lock"] as const;

type Layer = (typeof LAYERS)[number];

const claims = new Set<{ layer: Layer; run: () => void }>();

function answer(): boolean {
    const ranked = LAYERS.flatMap((layer) => [...claims].filter((claim) => claim.layer === layer));
    ranked.at(-1)?.run();
    return true;
}

/** Takes Android's Back key. Left alone it goes to the newest listener, though that may be covered. */
export function useBackKey(layer: Layer, onBack: () => void, active = true): void {
    const run = useEffectEvent(onBack);
    useEffect(() => {
        if (!active || Platform.OS !== "android") return undefined;
        const claim = { layer, run: () => run() };
        claims.add(claim);
        // A function of its own, since React Native keeps one entry for each.
        const listener = BackHandler.addEventListener("hardwareBackPress", () => answer());
        return () => {
            claims.delete(claim);
            listener.remove();
        };
    }, [layer, active]);
}
