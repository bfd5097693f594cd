import { createHash } from "node:crypto";
import { MAX_FILE_BYTES } from "@mortgage/core/documents/limits";
import { HOUR, MINUTE, SECOND } from "@mortgage/core/time/days";
import pLimit from "p-limit";
import { decode } from "../documents/media/decoder";
import { drawingLane } from "../documents/media/lanes";
import { waitIsOver } from "../platform/database/waits";
import { codeOf, notFound, Refusal } from "../platform/errors";
import type { Job } from "../platform/jobs";
import type { Services } from "../platform/services";
import type { ListingRow } from "./tables";

type Source = Pick<ListingRow, "id" | "photoUrl">;

const DOWNLOAD = {
    accept: "image/jpeg, image/png",
    mostBytes: MAX_FILE_BYTES,
    mostTime: 10 * SECOND,
};
const LONGEST_SIDE = 1280;
const RETRY_AFTER = 15 * MINUTE;

const fewAtOnce = pLimit(4);
const underWay = new Map<string, Promise<Buffer>>();

/** It changes with the photo's address, so a phone may keep the picture, and it cannot be guessed. */
function photoIdOf({ id, photoUrl }: Source): string {
    return createHash("sha256").update(`${id} ${photoUrl}`).digest("base64url").slice(0, 22);
}

/** Where a viewer gets a home's photo: always on this server. */
export function photoPath(listing: Source): string {
    const { id, photoUrl } = listing;
    return photoUrl.startsWith("https:") ? `/listing-photos/${id}/${photoIdOf(listing)}` : photoUrl;
}

async function fetchPicture(services: Services, url: string): Promise<Buffer> {
    const given = await services.download(url, DOWNLOAD);
    // It is kept for later viewers, so it stays wanted when this one leaves.
    const wanted = new AbortController().signal;
    return Buffer.from(
        await drawingLane("listings", () => decode(wanted, "shrinkPhoto", given, LONGEST_SIDE)),
    );
}

async function fetchAndKeep(services: Services, listing: Source): Promise<Buffer> {
    const { db, files, log, now } = services;
    const { id: listingId, photoUrl: url } = listing;
    const picture = await fewAtOnce(() => fetchPicture(services, url)).catch((error) => {
        // That this server is busy says nothing of the photo.
        if (error instanceof Refusal && error.status >= 500) throw error;
        log.warn({ listingId, code: codeOf(error) }, "a listing's photo could not be fetched");
    });
    const outcome = {
        storageKey: picture ? await files.save(picture) : null,
        retryAt: now(RETRY_AFTER),
    };
    const kept = await db
        .insertInto("listingPhotos")
        .values({ id: photoIdOf(listing), listingId, url, ...outcome })
        .onConflict((clash) =>
            clash.column("id").doUpdateSet(outcome).where("listingPhotos.storageKey", "is", null),
        )
        .returning("id")
        .executeTakeFirst();
    // Another process was first.
    if (!kept && outcome.storageKey) await files.remove(outcome.storageKey);
    if (!picture) throw notFound("photo");
    return picture;
}

async function keptOrFetched(services: Services, listing: Source): Promise<Buffer> {
    const kept = await services.db
        .selectFrom("listingPhotos")
        .select(["storageKey", waitIsOver(services, "retryAt", RETRY_AFTER).as("mayRetry")])
        .where("id", "=", photoIdOf(listing))
        .executeTakeFirst();
    if (kept?.storageKey) return services.files.read(kept.storageKey);
    if (!services.settings.FETCH_PHOTOS || (kept && !kept.mayRetry)) throw notFound("photo");
    return fetchAndKeep(services, listing);
}

/** A JPEG. It is fetched when it is first viewed, once however many are waiting, and then kept. */
export async function photoOf(services: Services, id: string, photoId: string): Promise<Buffer> {
    const listing = await services.db
        .selectFrom("listings")
        .select(["id", "photoUrl"])
        .where("id", "=", id)
        .executeTakeFirst();
    if (!listing || photoIdOf(listing) !== photoId) throw notFound("photo");
    const picture =
        underWay.get(photoId) ??
        keptOrFetched(services, listing).finally(() => underWay.delete(photoId));
    underWay.set(photoId, picture);
    return picture;
}

export const forgetOldPhotos: Job = {
    name: "remove photos that no listing has",
    every: HOUR,
    async run({ db, files }) {
        const itsListing = db
            .selectFrom("listings")
            .select("listings.id")
            .whereRef("listings.id", "=", db.dynamic.ref("listingPhotos.listingId"))
            .whereRef("photoUrl", "=", db.dynamic.ref("listingPhotos.url"));
        const gone = await db
            .deleteFrom("listingPhotos")
            .where((eb) => eb.not(eb.exists(itsListing)))
            .returning("storageKey")
            .execute();
        for (const { storageKey } of gone) if (storageKey) await files.remove(storageKey);
    },
};
