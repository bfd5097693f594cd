import type { User } from "@mortgage/core/api/accounts";
import { create } from "zustand";
import { cancelledError } from "./errors";

export interface SessionState {
    /**
     * `unreadable`: the phone's storage failed at start-up, which is not the same as empty.
     * `elsewhere`: another browser tab has the storage.
     */
    status: "starting" | "unreadable" | "elsewhere" | "signedOut" | "signedIn";
    user: User | null;
    /** Whose sign-in ran out. Their unsent work waits on the phone. */
    expiredEmail: string | null;
}

export const useSession = create<SessionState>(() => ({
    status: "starting",
    user: null,
    expiredEmail: null,
}));

let lastUser: User | null = null;

/** For screens behind sign-in, which may draw once more while they are being taken away. */
export function useUser(): User {
    return useSession((state) => (lastUser = state.user ?? lastUser))!;
}

/** One user's time in the app. Whatever outlives an `await` checks `ended` before it acts. */
export interface Visit {
    userId: string;
    token: string;
    ended: AbortSignal;
    expire: () => void;
}

/** Something that holds a user's data in memory. */
export interface UserPart {
    open?: (visit: Visit) => Promise<void> | void;
    /** Forget everything in memory. What is stored stays. */
    close?: () => void;
    /** On sign-out, delete what is kept outside `storage`, such as files. */
    wipe?: (userId: string) => Promise<void> | void;
}

const parts: UserPart[] = [];
let active: { visit: Visit; controller: AbortController } | null = null;

export function currentVisit(): Visit | null {
    return active?.visit ?? null;
}

/** Whose files are in use. With nobody signed in, the work counts as cancelled. */
export function currentUserId(): string {
    if (!active) throw cancelledError();
    return active.visit.userId;
}

export function addUserPart(part: UserPart): void {
    parts.push(part);
    if (active) void part.open?.(active.visit);
}

export async function beginVisit(details: Omit<Visit, "ended">): Promise<Visit> {
    endVisit();
    const controller = new AbortController();
    const visit = { ...details, ended: controller.signal };
    active = { visit, controller };
    await Promise.all(parts.map((part) => part.open?.(visit)));
    return visit;
}

export function endVisit(): void {
    if (!active) return;
    const { controller } = active;
    active = null;
    controller.abort();
    for (const part of parts) part.close?.();
}

export async function wipeParts(userId: string): Promise<void> {
    await Promise.all(parts.map((part) => part.wipe?.(userId)));
}
