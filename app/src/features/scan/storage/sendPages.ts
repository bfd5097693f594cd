import { startingAt } from "@mortgage/core/scan/geometry";
import { cropForUpload } from "@/device/camera/pagePhoto";
import { queueUpload } from "@/features/documents/storage/uploads";
import { readPicture, removePages, scannedPages, type ScanTarget } from "./scannedPages";

const UNREADABLE = "The first page here couldn't be prepared. Try again, or retake it.";

/**
 * Queues the scanned pages in order, numbered from `firstNumber`. It stops at the first that fails,
 * keeps that one and the rest, and resolves to the reason.
 */
export async function sendPages(target: ScanTarget, firstNumber: number): Promise<string | null> {
    for (const [index, page] of scannedPages(target).entries()) {
        const cropped = await readPicture(page.id, "photo")
            .then((photo) => cropForUpload(photo, page.size, page.corners))
            .catch(() => null);
        if (!cropped) return UNREADABLE;
        // The server puts the first corner at the top left, which turns the page.
        const corners = startingAt(cropped.corners, -page.turns);
        const name = `Scanned page ${firstNumber + index}.jpg`;
        const [refused] = await queueUpload(target, [{ name, bytes: cropped.bytes, corners }]);
        if (refused) return refused.message;
        await removePages([page]);
    }
    return null;
}
