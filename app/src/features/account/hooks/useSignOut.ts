import LogOut from "lucide-react-native/icons/log-out";
import { confirm } from "@/components/confirm";
import { toastError } from "@/components/toast";
import { signOut } from "@/data/session/signIn";
import { useUnsentWarning } from "@/features/unsent/hooks/useUnsentWarning";

/** Asks first, and says what would be lost. */
export function useSignOut(): (options?: { everywhere: boolean }) => Promise<void> {
    const unsent = useUnsentWarning();
    return async (options) => {
        const agreed = await confirm({
            title: options?.everywhere ? "Sign out on every device?" : "Sign out?",
            message:
                unsent ?? "Your account keeps everything. What is saved on this device is erased.",
            action: unsent ? "Sign out anyway" : "Sign out",
            danger: Boolean(unsent),
            icon: LogOut,
            overLock: true,
        });
        if (agreed) await signOut(options).catch(toastError);
    };
}
