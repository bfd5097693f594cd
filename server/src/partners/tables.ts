import type { Partnership } from "@mortgage/core/api/partners";
import type { InviteKind } from "@mortgage/core/loan/invites";

export interface InviteRow {
    id: string;
    codeHash: string;
    /** The code and the invitee's name, so that its maker can send it again. */
    sealed: string;
    fromUserId: string;
    kind: InviteKind;
    expiresAt: string;
    usedBy: string | null;
}

export type PartnershipRow = Omit<Partnership, "partner">;

declare module "../platform/database/types" {
    interface Tables {
        invites: InviteRow;
        partnerships: PartnershipRow;
    }
}
