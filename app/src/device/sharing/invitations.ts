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
    if (Platform.OS === "web") await Linking.openURL(`sms:?&body=${encodeURIComponent(body)}`);
    else if (await isAvailableAsync()) await sendSMSAsync([], body);
    else throw new Error("This device can't send texts. Share or copy the invite instead.");
}
