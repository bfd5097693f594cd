import LogOut from "lucide-react-native/icons/log-out";
import { confirm } from "@/components/confirm";
import { toastError } from "@/components/toast";
import { signOut } from "@/data/session/signIn";
import { useUnsentCount } from "@/data/outbox/jobs";
import { useScannedPageCount } from "@/features/scan/storage/scannedPages";

/** Asks first, and says what would be lost. */
export function useSignOut(): (options?: { everywhere: boolean }) => Promise<void> {
    const unsent = useUnsentCount() + useScannedPageCount();
    return async (options) => {
        const items = unsent === 1 ? "1 item has" : `${unsent} items have`;
        const agreed = await confirm({
            title: options?.everywhere ? "Sign out on every device?" : "Sign out?",
            message:
                unsent > 0
                    ? `${items} not been sent yet, and will be lost. Send your work first to keep it.`
                    : "Your account keeps everything. What is saved on this device is erased.",
            action: unsent > 0 ? "Sign out anyway" : "Sign out",
            danger: unsent > 0,
            icon: LogOut,
        });
        if (agreed) await signOut(options).catch(toastError);
    };
}
