import { MEGABYTE } from "@mortgage/core/documents/limits";
import { SECOND } from "@mortgage/core/time/days";
import type { Tasks } from "./decoderThread";
import { ProcessPool } from "./processPool";

const decoders = new ProcessPool<Tasks>({
    thread: "decoderThread",
    mostTime: 45 * SECOND,
    mostMemory: 750 * MEGABYTE,
    mostKeptMemory: 250 * MEGABYTE,
    mostIdle: 20 * SECOND,
});

export const decode = decoders.run.bind(decoders);
export const warmUp = decoders.warmUp.bind(decoders);
export const expectWork = decoders.expectWork.bind(decoders);
