import { type Quad, type Size, WHOLE_PHOTO } from "@mortgage/core/scan/geometry";
import type { PageWarning } from "@mortgage/core/scan/quality";
import { randomUUID } from "expo-crypto";
import { readPrivateFile, removePrivateFile, writePrivateFile } from "@/device/files/files";
import type { StudiedPhoto } from "@/device/camera/pagePhoto";
import { currentUserId } from "@/data/session/session";
import { decryptBytes, encryptBytes } from "@/data/storage/storage";
import { createStoredState } from "@/data/storage/storedState";
import type { Replaced } from "@/features/documents/storage/keptFiles";

export interface ScanTarget extends Replaced {
    loanId: string;
    conditionId?: string;
}

/** A page that is scanned and not yet queued. Its pictures lie encrypted in the app's own storage. */
export interface ScannedPage extends ScanTarget {
    id: string;
    size: Size;
    /** Fractions of the photo as it was taken. */
    corners: Quad;
    edgesFound: boolean;
    /** Quarter turns clockwise. */
    turns: number;
    warning: PageWarning | null;
}

const PICTURES = ["photo", "preview"] as const;

const scans = createStoredState<ScannedPage[]>("scans", []);

function isFor({ loanId, conditionId }: ScanTarget): (page: ScannedPage) => boolean {
    return (page) => page.loanId === loanId && page.conditionId === conditionId;
}

export function useScannedPages(target: ScanTarget): ScannedPage[] {
    return scans.useStore((state) => state.value).filter(isFor(target));
}

export function scannedPages(target: ScanTarget): ScannedPage[] {
    return scans.useStore.getState().value.filter(isFor(target));
}

export async function readPicture(
    id: string,
    which: (typeof PICTURES)[number],
): Promise<Uint8Array> {
    const sealed = await readPrivateFile(currentUserId(), `${id}.${which}`);
    if (!sealed) throw new Error("The photo is no longer on this phone.");
    return decryptBytes(sealed);
}

async function dropPictures(userId: string, id: string): Promise<void> {
    for (const which of PICTURES) await removePrivateFile(userId, `${id}.${which}`);
}

/** Adds a page at the end, or in the place of the one that it retakes. Resolves to its id. */
export async function keepPage(
    target: ScanTarget,
    taken: StudiedPhoto,
    inPlaceOf?: string,
): Promise<string> {
    const userId = currentUserId();
    const { size, corners, warning } = taken;
    const page = {
        ...target,
        id: randomUUID(),
        size,
        corners: corners ?? WHOLE_PHOTO,
        edgesFound: corners !== null,
        turns: 0,
        warning,
    };
    try {
        // A list that can't be read would refuse every page from now on.
        if (scans.useStore.getState().status === "unreadable") await scans.reset();
        for (const which of PICTURES)
            await writePrivateFile(userId, `${page.id}.${which}`, await encryptBytes(taken[which]));
    } catch (error) {
        await dropPictures(userId, page.id);
        throw error;
    }
    await scans.update((pages) =>
        inPlaceOf ? pages.map((old) => (old.id === inPlaceOf ? page : old)) : [...pages, page],
    );
    if (inPlaceOf) await dropPictures(userId, inPlaceOf);
    return page.id;
}

export function changePage(
    id: string,
    change: Partial<Pick<ScannedPage, "corners" | "turns">>,
): void {
    void scans.update((pages) =>
        pages.map((page) => (page.id === id ? { ...page, ...change } : page)),
    );
}

export function swapPages(one: ScannedPage, other: ScannedPage): void {
    void scans.update((pages) =>
        pages.map((page) => (page.id === one.id ? other : page.id === other.id ? one : page)),
    );
}

/** Gives a scan another purpose. Its pages follow any that were scanned for that already. */
export function movePages(from: ScanTarget, conditionId: string | undefined): Promise<boolean> {
    const isMoved = isFor(from);
    return scans.update((pages) => [
        ...pages.filter((page) => !isMoved(page)),
        ...pages.filter(isMoved).map((page) => ({ ...page, conditionId, replaces: undefined })),
    ]);
}

export async function removePages(gone: ScannedPage[]): Promise<void> {
    const userId = currentUserId();
    await scans.update((pages) => pages.filter((page) => !gone.some(({ id }) => id === page.id)));
    for (const { id } of gone) await dropPictures(userId, id);
}

/** The pages that were scanned for one purpose. */
export interface Scan extends ScanTarget {
    id: string;
    pages: ScannedPage[];
}

/** Across all loans. */
export function useUnsentScans(): Scan[] {
    const all = scans.useStore((state) => state.value);
    return all
        .filter((page) => all.find(isFor(page)) === page)
        .map(({ id, loanId, conditionId }) => ({
            ...{ id, loanId, conditionId },
            pages: all.filter(isFor({ loanId, conditionId })),
        }));
}
