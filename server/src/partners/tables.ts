import type { Partnership } from "@mortgage/core/api/partners";
import type { InviteKind } from "@mortgage/core/loan/invites";
import type { Day } from "@mortgage/core/time/days";

export interface InviteRow {
    id: string;
    codeHash: string;
    /** The code and the invitee's name, so that its maker can send it again. Empty once they have left. */
    sealed: string;
    fromUserId: string;
    kind: InviteKind;
    expiresAt: string;
    lastDay: Day;
    cancelledAt: string | null;
    usedBy: string | null;
    /** A co-borrower's invite has a loan and a digest of its one address, until the loan drops it. */
    loanId: string | null;
    emailHash: string | null;
    declinedAt: string | null;
    /** When someone made it by opening its sender's lasting link. */
    scannedAt: string | null;
}

export type PartnershipRow = Omit<Partnership, "partner">;

declare module "../platform/database/types" {
    interface Tables {
        invites: InviteRow;
        /** By user: the key that ends their lasting link. */
        inviteLinks: { id: string; keyHash: string; sealed: string };
        partnerships: PartnershipRow;
    }
}
