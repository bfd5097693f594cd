import { scannedPageName } from "@mortgage/core/documents/kinds";
import { startingAt } from "@mortgage/core/scan/geometry";
import { cropForUpload } from "@/device/camera/pagePhoto";
import { startDelivery } from "@/features/documents/storage/uploads";
import { readPicture, removePages, scannedPages, type ScanTarget } from "./scannedPages";

/**
 * Queues the scanned pages as one delivery, numbered from `firstNumber`. If one fails, all stay
 * and it rejects with the reason: the others alone could clear the condition without it.
 */
export async function sendPages(target: ScanTarget, firstNumber: number): Promise<void> {
    const pages = scannedPages(target);
    const delivery = startDelivery(target);
    try {
        for (const [index, page] of pages.entries()) {
            const cropped = await readPicture(page.id, "photo")
                .then((photo) => cropForUpload(photo, page.size, page.corners))
                .catch(() => {
                    throw new Error(
                        `Page ${index + 1} couldn't be prepared. Try again, or retake it.`,
                    );
                });
            // The server puts the first corner at the top left, which turns the page.
            const corners = startingAt(cropped.corners, -page.turns);
            const name = scannedPageName(firstNumber + index);
            await delivery.add({ name, bytes: cropped.bytes, corners });
        }
    } catch (error) {
        await delivery.drop();
        throw error;
    }
    await delivery.queue();
    await removePages(pages);
}
