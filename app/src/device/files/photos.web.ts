/** A browser's own picker offers the photo library. */
export async function offerPhotos(_multiple: boolean): Promise<null> {
    return null;
}
