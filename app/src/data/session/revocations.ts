import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { request } from "../api/client";
import { DEVICE, listStored, removeStored, saveStored } from "../storage/storage";

/** Keeps only the token's hash, which can end the sign-in but cannot use it. */
export async function revokeLater(token: string): Promise<void> {
    const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
    await saveStored(DEVICE, `revocations/${tokenHash}`, true);
}

/** Tells the server of the sign-outs that it missed. What fails waits for the next call. */
export async function sendRevocations(): Promise<void> {
    try {
        for (const key of await listStored(DEVICE, "revocations")) {
            await request("POST /auth/revoke", { body: { tokenHash: key.split("/")[1] } });
            await removeStored(DEVICE, key);
        }
    } catch {
        // Still offline.
    }
}
