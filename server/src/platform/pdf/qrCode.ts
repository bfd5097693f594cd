import { qrCodeOf } from "../qrCode";
import type { Page } from "./page";

export function drawQrCode({ doc }: Page, url: string, x: number, y: number, width: number): void {
    const { size, path } = qrCodeOf(url);
    doc.save()
        .translate(x, y)
        .scale(width / size)
        .path(path)
        .fill("#000000")
        .restore();
}
