import { phone } from "./phone";

/** Stands in for expo-sharing. What was shared into the app outlives it, in `phone.shared`. */
export const shareAsync = jest.fn(async () => {});

function copiesFolder() {
    const { Directory, Paths } = require("expo-file-system");
    const { Platform } = require("react-native");
    return new Directory(Paths.cache, Platform.OS === "ios" ? "app-group" : "expo-sharing");
}

/** iOS's extension makes it at once, and Android's module when it is asked. */
export function writeSharedCopy(place: number, name: string, content: string | Uint8Array): string {
    const { File } = require("expo-file-system");
    const copy = new File(copiesFolder(), `${place}`, name);
    copy.create({ intermediates: true, overwrite: true });
    copy.write(content);
    return copy.uri;
}

export const getSharedPayloads = () =>
    phone.shared.map(({ value, shareType }) => ({ value, shareType }));

export const getResolvedSharedPayloadsAsync = jest.fn(async () =>
    phone.shared.map(({ content, ...payload }, place) => ({
        ...payload,
        contentUri: writeSharedCopy(place, payload.originalName!, content!),
    })),
);

export function clearSharedPayloads() {
    const copies = copiesFolder();
    if (copies.exists) copies.delete();
    phone.shared = [];
}
