import { z } from "zod";

export const qrCodeSchema = z.object({
    size: z.int().describe("The squares on one side, without the margin"),
    path: z.string().describe("The dark squares, as an SVG path"),
});
export type QrCode = z.infer<typeof qrCodeSchema>;
