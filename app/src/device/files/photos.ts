import {
    launchImageLibraryAsync,
    UIImagePickerPreferredAssetRepresentationMode,
} from "expo-image-picker";
import { ActionSheetIOS, Platform } from "react-native";

type Photo = { name: string; size?: number; uri: string };

const PLACES = ["Photos", "Files", "Cancel"] as const;

function askWhere(): Promise<(typeof PLACES)[number]> {
    return new Promise((resolve) =>
        ActionSheetIOS.showActionSheetWithOptions(
            { title: "Choose from", options: [...PLACES], cancelButtonIndex: 2 },
            (index) => resolve(PLACES[index]),
        ),
    );
}

/**
 * iOS's file picker cannot reach Photos, as Android's and a browser's can. Null means that the file
 * picker is wanted. The system's photo picker needs no permission.
 */
export async function offerPhotos(multiple: boolean): Promise<Photo[] | null> {
    const place = Platform.OS === "ios" ? await askWhere() : "Files";
    if (place !== "Photos") return place === "Files" ? null : [];
    const { assets } = await launchImageLibraryAsync({
        mediaTypes: "images",
        allowsMultipleSelection: multiple,
        orderedSelection: true,
        // A JPEG, where the original may be RAW or a HEIC with more pixels than the server takes.
        preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
        quality: 0.85,
    });
    return (assets ?? []).map(({ fileName, fileSize, uri }) => ({
        name: fileName ?? "Photo",
        size: fileSize,
        uri,
    }));
}
