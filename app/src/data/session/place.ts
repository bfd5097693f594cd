import { leadsToInvite } from "@mortgage/core/loan/invites";
import { addressBar, forgetOpenedLink, setOpenedLink, useOpenedLink } from "@/device/sharing/links";
import { loadStored, removeStored, saveStored } from "../storage/storage";

/** When a sign-in runs out, where it stood is put away with the rest of that user's things. */
export function putPlaceAway(userId: string): void {
    const address = addressBar();
    const link = address ?? useOpenedLink.getState().url;
    // An invite is for whoever opened it.
    if (link && leadsToInvite(link)) return setOpenedLink(link);
    forgetOpenedLink();
    if (address) void saveStored(userId, "preferences/place", address);
}

/** An invite that has been opened since comes first. Failing here only starts them at home. */
export async function returnToPlace(userId: string): Promise<void> {
    const place = await loadStored<string>(userId, "preferences/place").catch(() => undefined);
    if (!place) return;
    removeStored(userId, "preferences/place").catch(() => {});
    if (!leadsToInvite(useOpenedLink.getState().url)) setOpenedLink(place);
}
