import type { StorageClaim } from "./storageLock";

/** On a reload the old page lets go within this. */
const PATIENCE_MS = 1000;

let held = false;
let waiting: AbortController | undefined;

/** Tabs share storage but not memory, so two at once would write over each other's work. */
export async function claimStorage({ takeOver, onElsewhere }: StorageClaim): Promise<void> {
    if (held) return;
    waiting?.abort();
    const { signal } = (waiting = new AbortController());
    const slow = setTimeout(onElsewhere, PATIENCE_MS);
    await new Promise<void>((granted) => {
        navigator.locks
            .request("storage", takeOver ? { steal: true } : { signal }, () => {
                clearTimeout(slow);
                held = true;
                granted();
                return new Promise(() => {});
            })
            .catch(() => {
                clearTimeout(slow);
                if (signal.aborted) return;
                held = false;
                onElsewhere();
            });
    });
}
