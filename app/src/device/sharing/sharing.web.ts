import type { SharedFile } from "./sharing";

/** False if the browser has no share sheet for this, or would not open it. */
async function offer(data: ShareData): Promise<boolean> {
    if (!navigator.canShare?.(data)) return false;
    return navigator.share(data).then(
        () => true,
        (error: Error) => error.name === "AbortError",
    );
}

/** The share sheet where the browser has one, and a download otherwise. */
export async function shareFile({
    name,
    mime,
    bytes,
}: SharedFile & { bytes: Uint8Array }): Promise<void> {
    const file = new File([bytes as BlobPart], name, { type: mime });
    if (await offer({ files: [file] })) return;
    const href = URL.createObjectURL(file);
    Object.assign(document.createElement("a"), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
}

export async function shareText(text: string): Promise<"shared" | "copied"> {
    if (await offer({ text })) return "shared";
    await navigator.clipboard.writeText(text);
    return "copied";
}
