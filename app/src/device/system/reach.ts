import { Linking } from "react-native";
import { toastError } from "@/components/toast";

/** Opens a `tel:` or `mailto:` link, or says what to do on a device that cannot. */
export function reach(url: string, otherwise: string): Promise<void> {
    return Linking.openURL(url).catch(() => toastError({ message: otherwise }));
}
