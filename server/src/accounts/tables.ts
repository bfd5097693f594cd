import type { Step } from "@mortgage/core/loan/application/steps";
import type { Role } from "@mortgage/core/loan/kinds";
import type { Flag } from "../platform/database/types";

export interface UserRow {
    id: string;
    role: Role;
    name: string;
    email: string;
    phone: string | null;
    /** When they last changed it, if that is known. */
    phoneSetAt: string | null;
    /** Staff with none are processors. */
    nmls: string | null;
    /** They add and remove staff. While there is a loan officer, at least one does. */
    managesStaff: Flag;
    /** A borrower's officer, or an agent's active partner. */
    officerId: string | null;
    /** A borrower's agent. */
    agentId: string | null;
    /** The officer whose posts they are notified of: their own, or else their agent's partner. */
    newsFrom: string | null;
    /** Shared positions: when that began, and how far they have read all and been mailed. */
    newsSince: number;
    newsRead: number;
    newsMailed: number;
    passwordHash: string | null;
    pushEnabled: Flag;
    emailEnabled: Flag;
    createdAt: string;
    /** Set for a removed officer or a deleted account. The row stays for the records that name it. */
    removedAt: string | null;
}

interface SessionRow {
    tokenHash: string;
    userId: string;
    /** When a code proved the address, if this sign-in was by code. */
    provedAt: string | null;
    /** When it passed the second step, if it did. */
    secondStepAt: string | null;
    expiresAt: string;
}

declare module "../platform/database/types" {
    interface Tables {
        users: UserRow;
        /** A row lasts from joining, or from starting again, until Submit. `step` goes with `loanId`. */
        leads: {
            userId: string;
            loanId: string | null;
            step: Step | null;
            nudgedAt: string | null;
        };
        sessions: SessionRow;
        /** By user: the app's key, and the 30-second step of the last code that was used. */
        authenticators: { id: string; sealed: string; usedStep: number };
        recoveryCodes: { codeHash: string; userId: string };
        /** By sign-in: a key and recovery codes that work once the app's first code is given. */
        enrolments: { id: string; sealed: string; expiresAt: string };
        signInCodes: { emailHash: string; codeHash: string; tries: number; expiresAt: string };
    }
}
