import { useQuery, type UseQueryResult } from "@tanstack/react-query";
import { keyOf } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { DEVICE, loadStored, saveStored } from "@/data/storage/storage";

const ROUTE = "POST /invite-links/:key/invite";

async function inviteFrom(key: string): Promise<string> {
    const held = await loadStored<string>(DEVICE, "scannedInvite").catch(() => undefined);
    const { code } = await request(ROUTE, { params: { key }, body: { held } });
    await saveStored(DEVICE, "scannedInvite", code);
    return code;
}

/** The code that a lasting link makes for this phone. A reload or a second scan gets the same one. */
export function useScannedInvite(key = ""): UseQueryResult<string> {
    return useQuery({
        queryKey: keyOf(ROUTE, { params: { key } }),
        queryFn: () => inviteFrom(key),
        enabled: key !== "",
        // Once a form holds the code, it must not change.
        staleTime: ({ state }) => (state.data ? "static" : 0),
        gcTime: 0,
        meta: { persist: false },
    });
}
