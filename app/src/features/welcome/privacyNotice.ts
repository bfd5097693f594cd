import { Linking } from "react-native";
import { toastError } from "@/components/toast";
import { serverAddress } from "@/data/api/client";

export async function openPrivacyNotice(): Promise<void> {
    const address = `${serverAddress()}/privacy`;
    await Linking.openURL(address).catch(() =>
        toastError({ message: `No browser opened. The notice is at ${address}` }),
    );
}
