import { phone } from "./phone";

/** Stands in for expo-sharing. What was shared into the app outlives it, in `phone.shared`. */
export const shareAsync = jest.fn(async () => {});

export const getSharedPayloads = () =>
    phone.shared.map(({ value, shareType }) => ({ value, shareType }));

export const getResolvedSharedPayloadsAsync = jest.fn(async () => phone.shared);

export function clearSharedPayloads() {
    const { Directory, Paths } = require("expo-file-system");
    const copies = new Directory(Paths.cache, "expo-sharing");
    if (copies.exists) copies.delete();
    phone.shared = [];
}
