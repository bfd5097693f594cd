import type { QrCode } from "@mortgage/core/api/qrCode";
import { encode } from "uqr";

/** One path, so that no seams show between its squares. */
export function qrCodeOf(text: string): QrCode {
    const { data, size } = encode(text, { ecc: "M", border: 0 });
    const runs = data.flatMap((row, y) =>
        Array.from(
            row.map(Number).join("").matchAll(/1+/g),
            ({ index, 0: { length } }) => `M${index} ${y}h${length}v1h-${length}z`,
        ),
    );
    return { size, path: runs.join("") };
}
