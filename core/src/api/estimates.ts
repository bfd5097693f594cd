import { z } from "zod";
import { estimateSchema } from "../reading/estimates/schema";
import type { RouteTable } from "./contract";

const edge = z.number();

const pageText = z.object({
    source: z.enum(["text", "ocr", "skipped"]),
    height: edge,
    words: z.array(
        z.object({
            text: z.string(),
            left: edge,
            top: edge,
            right: edge,
            bottom: edge,
            confidence: z.number(),
        }),
    ),
});

export const estimateRoutes = {
    "POST /estimates/read": {
        summary: "Read a Loan Estimate or Closing Disclosure from a PDF or photo. Nothing is kept.",
        form: z.object({
            withPages: z.stringbool().optional().describe("To read several photos as one form"),
        }),
        response: estimateSchema.extend({
            pages: z
                .array(pageText)
                .optional()
                .describe("The words on those pages that hold figures"),
        }),
    },
} as const satisfies RouteTable;
