import { useTextScale } from "./textSize";

/** Whether text is so large that what sits side by side has to be stacked. */
export function useLargeText(): boolean {
    return useTextScale() > 1.25;
}
