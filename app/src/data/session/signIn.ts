import type { Session, User } from "@mortgage/core/api/accounts";
import { QueryObserver } from "@tanstack/react-query";
import { AppState } from "react-native";
import { keepAppOffline, watchNetwork } from "@/device/system/network";
import { claimStorage } from "@/device/keys/storageLock";
import { readSecret, removeSecret, writeSecret } from "@/device/keys/vault";
import { forgetOpenedLink } from "@/device/sharing/links";
import { keyOf, queryClient } from "../api/cache";
import "../api/cacheOnDisk";
import { catchUp, hasCursor, notificationChannel } from "../changes/channel";
import { recheckNetwork, request } from "../api/client";
import { onResume, useConnection } from "../api/connection";
import "../outbox/outbox";
import { forgetAwaitedCode } from "./awaitedCode";
import { putPlaceAway, returnToPlace } from "./place";
import { revokeLater, sendRevocations } from "./revocations";
import {
    openScope,
    currentScope,
    closeScope,
    type UserScope,
    useSession,
    wipeParts,
} from "./session";
import { decodeStored, encodeStored, SAVE_FAILED, wipeStored } from "../storage/storage";

const SIGN_OUT_PATIENCE_MS = 3000;
const START_PATIENCE_MS = 500;

let watching = false;
let leaving: Promise<unknown> = Promise.resolve();

function keepSession(session: Session): Promise<void> {
    return writeSecret("session", encodeStored("session", session));
}

function leave({ expired = false } = {}): void {
    closeScope();
    useSession.setState({ status: "signedOut", user: null, expired });
}

/** The profile is a query that is always on screen, so it follows changes like any other. */
function followProfile({ ended }: UserScope): void {
    const profile = new QueryObserver(queryClient, {
        queryKey: keyOf("GET /me"),
        queryFn: ({ signal }) => request("GET /me", { signal }),
        // It must be taken again even if unchanged, since `setUser` may have had another meanwhile.
        structuralSharing: false,
        notifyOnChangeProps: ["data"],
        meta: { persist: false },
    });
    ended.addEventListener(
        "abort",
        profile.subscribe(({ data }) => data && setUser(data)),
    );
}

/** For a start with no stored replies. There may be drafts, so a slow line must not hold it up. */
function catchUpIfQuick(): Promise<unknown> {
    return Promise.race([catchUp(), new Promise((late) => setTimeout(late, START_PATIENCE_MS))]);
}

async function enter({ token, user }: Session, { online = false } = {}): Promise<void> {
    const expire = (): void => {
        // If this fails, the dead token meets another 401 at the next start.
        leaving = removeSecret("session").catch(() => {});
        putPlaceAway(user.id);
        leave({ expired: true });
    };
    try {
        const scope = await openScope({ userId: user.id, token, expire });
        // With a cursor from before the first queries, none of them has to be asked twice.
        if (online) await catchUp();
        else if (!hasCursor()) await catchUpIfQuick();
        if (scope.ended.aborted) return;
        followProfile(scope);
    } catch (error) {
        closeScope();
        throw error;
    }
    await notificationChannel.register();
    useSession.setState({ status: "signedIn", user, expired: false });
}

function watchDevice(): void {
    watching = true;
    watchNetwork((connected) => useConnection.setState({ connected }));
    AppState.addEventListener("change", (state) => {
        useConnection.setState({ foreground: state !== "background" });
        if (state === "active") void recheckNetwork();
    });
    onResume(() => void queryClient.invalidateQueries({}, { cancelRefetch: false }));
    onResume(sendRevocations);
    keepAppOffline();
}

function stepAside(): void {
    closeScope();
    useSession.setState({ status: "elsewhere", user: null, expired: false });
}

/** Opens what the phone holds, without depending on the network. Call it again after `unreadable`. */
export async function startData({ takeOver = false } = {}): Promise<void> {
    // Android can rebuild the app's views and keep its memory. Opening again would drop the lock.
    if (currentScope()) return;
    if (!watching) watchDevice();
    await claimStorage({ takeOver, onElsewhere: stepAside });
    void sendRevocations();
    try {
        const kept = await readSecret("session");
        if (!kept) return leave();
        await enter(decodeStored<Session>("session", kept));
    } catch {
        useSession.setState({ status: "unreadable" });
    }
}

/** Takes the reply of `POST /auth/verify` or `POST /setup`. */
export async function signIn(session: Session): Promise<void> {
    await leaving;
    await keepSession(session).catch(() => Promise.reject(new Error(SAVE_FAILED)));
    await Promise.all([forgetAwaitedCode(), returnToPlace(session.user.id)]);
    await enter(session, { online: true });
    void sendRevocations();
}

/** Takes a newer copy of the signed-in user. */
export function setUser(user: User): void {
    const scope = currentScope();
    if (scope?.userId !== user.id) return;
    if (JSON.stringify(user) === JSON.stringify(useSession.getState().user)) return;
    useSession.setState({ user });
    // The next start fetches the profile again, so a failure here loses nothing.
    keepSession({ token: scope.token, user }).catch(() => {});
}

/**
 * Ends the sign-in and wipes all that the phone holds for this user, unsent work included: ask
 * first if `useUnsentCount()` is above zero. It works offline, except with `everywhere`.
 */
export async function signOut({ everywhere = false } = {}): Promise<void> {
    const scope = currentScope();
    if (scope) {
        await request("POST /auth/sign-out", {
            body: { everywhere },
            patienceMs: everywhere ? undefined : SIGN_OUT_PATIENCE_MS,
        }).catch((error) => {
            if (scope.ended.aborted) return undefined;
            if (everywhere) throw error;
            return revokeLater(scope.token);
        });
    }
    await wipeUser(scope?.userId);
}

/** The phone's half of signing out. */
export async function wipeUser(userId: string | undefined): Promise<void> {
    forgetOpenedLink();
    leave();
    const wiping = Promise.all([
        removeSecret("session"),
        userId && wipeParts(userId).finally(() => wipeStored(userId)),
    ]);
    leaving = wiping.catch(() => {});
    await wiping;
}
