import { setImmediate as nextTurn } from "node:timers/promises";
import pLimit from "p-limit";
import type { Chunks } from "./store";

const inTurn = pLimit(1);

/** All files together take one chunk a turn of the event loop, so that other requests get theirs. */
export async function* paced(chunks: Chunks): AsyncGenerator<Uint8Array> {
    for await (const chunk of chunks) {
        await inTurn(nextTurn);
        yield chunk;
    }
}
