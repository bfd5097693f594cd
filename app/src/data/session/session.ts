import type { User } from "@mortgage/core/api/accounts";
import { create } from "zustand";
import { cancelledError } from "../api/errors";

export interface SessionState {
    /**
     * `unreadable`: the phone's storage failed at start-up, which is not the same as empty.
     * `elsewhere`: another browser tab has the storage.
     */
    status: "starting" | "unreadable" | "elsewhere" | "signedOut" | "signedIn";
    user: User | null;
    /** A sign-in has just run out. Its user's unsent work waits on the phone. */
    expired: boolean;
}

export const useSession = create<SessionState>(() => ({
    status: "starting",
    user: null,
    expired: false,
}));

let lastUser: User | null = null;

/** For screens behind sign-in, which may draw once more while they are being taken away. */
export function useUser(): User {
    return useSession((state) => (lastUser = state.user ?? lastUser))!;
}

/** One user's time in the app. Whatever outlives an `await` checks `ended` before it acts. */
export interface UserScope {
    userId: string;
    token: string;
    ended: AbortSignal;
    expire: () => void;
}

/** Something that holds a user's data in memory. */
export interface UserPart {
    open?: (scope: UserScope) => Promise<void> | void;
    /** Forget everything in memory. What is stored stays. */
    close?: () => void;
    /** On sign-out, delete what is kept outside `storage`, such as files. */
    wipe?: (userId: string) => Promise<void> | void;
}

const parts: UserPart[] = [];
let active: { scope: UserScope; controller: AbortController } | null = null;

export function currentScope(): UserScope | null {
    return active?.scope ?? null;
}

/** Whose files are in use. With nobody signed in, the work counts as cancelled. */
export function currentUserId(): string {
    if (!active) throw cancelledError();
    return active.scope.userId;
}

export function addUserPart(part: UserPart): void {
    parts.push(part);
    if (active) void part.open?.(active.scope);
}

export async function openScope(details: Omit<UserScope, "ended">): Promise<UserScope> {
    closeScope();
    const controller = new AbortController();
    const scope = { ...details, ended: controller.signal };
    active = { scope, controller };
    await Promise.all(parts.map((part) => part.open?.(scope)));
    return scope;
}

export function closeScope(): void {
    if (!active) return;
    const { controller } = active;
    active = null;
    controller.abort();
    for (const part of parts) part.close?.();
}

export async function wipeParts(userId: string): Promise<void> {
    await Promise.all(parts.map((part) => part.wipe?.(userId)));
}
