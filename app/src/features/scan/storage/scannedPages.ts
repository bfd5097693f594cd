import { type Quad, type Size, WHOLE_PHOTO } from "@mortgage/core/scan/geometry";
import type { PageWarning } from "@mortgage/core/scan/quality";
import { randomUUID } from "expo-crypto";
import { readPrivateFile, removePrivateFile, writePrivateFile } from "@/device/files/files";
import type { StudiedPhoto } from "@/device/camera/pagePhoto";
import { currentUserId } from "@/data/session/session";
import { decryptBytes, encryptBytes } from "@/data/storage/storage";
import { createStoredState } from "@/data/storage/storedState";

export interface ScanTarget {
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

/** Hands each of a loan's scans to a new keeper, and unlists it once that has it. The pictures stay. */
export async function handOverScans(
    loanId: string,
    keep: (pages: ScannedPage[]) => Promise<unknown>,
): Promise<void> {
    const ofLoan = (await scans.read()).filter((page) => page.loanId === loanId);
    for (const conditionId of new Set(ofLoan.map((page) => page.conditionId))) {
        const isInScan = isFor({ loanId, conditionId });
        await keep(ofLoan.filter(isInScan));
        await scans.update((pages) => pages.filter((page) => !isInScan(page)));
    }
}

export async function removePages(gone: ScannedPage[]): Promise<void> {
    const userId = currentUserId();
    await scans.update((pages) => pages.filter((page) => !gone.some(({ id }) => id === page.id)));
    for (const { id } of gone) await dropPictures(userId, id);
}

/** Across all loans, for the warning before signing out. */
export function useScannedPageCount(): number {
    return scans.useStore((state) => state.value.length);
}
