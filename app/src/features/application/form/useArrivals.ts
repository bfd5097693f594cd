import type { ApplicationDraft } from "@mortgage/core/loan/application/steps";
import { useEffect, useEffectEvent } from "react";

export type OnArrival = (answers: ApplicationDraft, before: ApplicationDraft) => void;

/** Subscribes to answers that come from another device. It returns the way to stop. */
export type Follow = (listener: OnArrival) => () => void;

export function useArrivals(follow: Follow | undefined, onArrival: OnArrival): void {
    const arrive = useEffectEvent(onArrival);
    useEffect(() => follow?.((answers, before) => arrive(answers, before)), [follow]);
}
