import type { LoanStatus } from "@mortgage/core/loan/status";
import { request } from "@/data/api/client";
import { catchUp } from "@/data/changes/channel";

/** Takes a loan through these statuses in turn. Screens follow it as far as it got. */
export async function moveLoan(id: string, way: LoanStatus[]): Promise<void> {
    try {
        for (const status of way)
            await request("PATCH /loans/:id", { params: { id }, body: { status } });
    } finally {
        await catchUp();
    }
}
