import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import { Linking, Platform } from "react-native";

/** Opens the user's own mail app, so that the invitation comes from someone the reader knows. */
export async function composeMail(subject: string, body: string): Promise<void> {
    const query = `subject=${encodeURIComponent(subject)}&body=${encodeURIComponent(body)}`;
    await Linking.openURL(`mailto:?${query}`).catch(() => {
        throw new Error("No mail app opened. Share or copy the invite instead.");
    });
}

export async function composeText(body: string): Promise<void> {
    if (Platform.OS === "web") return Linking.openURL(`sms:?&body=${encodeURIComponent(body)}`);
    // Android calls texts available on any phone, and then fails if no app is set to send them.
    const opened = (await isAvailableAsync()) && (await sendSMSAsync([], body).catch(() => false));
    if (!opened) throw new Error("This device can't send texts. Share or copy the invite instead.");
}
