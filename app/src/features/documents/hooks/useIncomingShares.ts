import { useEffect } from "react";
import { toast, toastError } from "@/components/toast";
import { toApiError } from "@/data/api/errors";
import { useSession } from "@/data/session/session";
import { incomingShare, watchIncomingShares } from "@/device/sharing/incoming";
import { navigationRef, navigate } from "@/navigation/navigate";
import { collectShare, hasSharedFiles } from "../storage/sharedIn";

/** Opens what another app shares, once someone is signed in. Under the lock it opens unseen. */
export function useIncomingShares(): void {
    const status = useSession((session) => session.status);
    useEffect(() => {
        if (status === "signedOut") {
            return watchIncomingShares(() => {
                if (incomingShare())
                    toast({ title: "Sign in to send what you shared", tone: "accent" });
            });
        }
        if (status !== "signedIn") return undefined;
        let wanted = false;
        function open(): void {
            if (!wanted || !navigationRef.isReady()) return;
            wanted = false;
            navigate("SharedFiles");
        }
        function openIf(asking: Promise<boolean>): Promise<void> {
            return asking.then((yes) => {
                wanted ||= yes;
                open();
            });
        }
        const stops = [
            navigationRef.addListener("ready", open),
            watchIncomingShares(() =>
                openIf(collectShare()).catch((error) => {
                    if (toApiError(error).code !== "cancelled") toastError(error);
                }),
            ),
        ];
        openIf(hasSharedFiles()).catch(() => {});
        return () => stops.forEach((stop) => stop());
    }, [status]);
}
