import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { request } from "../api/client";
import { backoff, useConnection } from "../api/connection";
import { DEVICE, listStored, removeStored, saveStored } from "../storage/storage";

const MOST_TRIES = 5;

/** Keeps only the token's hash, which can end the sign-in but cannot use it. */
export async function revokeLater(token: string): Promise<void> {
    const tokenHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, token);
    await saveStored(DEVICE, `revocations/${tokenHash}`, true);
}

/** Tells the server of the sign-outs that it missed. What keeps failing waits for the next call. */
export async function sendRevocations(tries = 1): Promise<void> {
    try {
        for (const key of await listStored(DEVICE, "revocations")) {
            await request("POST /auth/revoke", { body: { tokenHash: key.split("/")[1] } });
            await removeStored(DEVICE, key);
        }
    } catch {
        // A network is reported a moment before it carries anything, and nobody signed out polls.
        if (tries < MOST_TRIES && useConnection.getState().connected)
            setTimeout(() => void sendRevocations(tries + 1), backoff(tries));
    }
}
