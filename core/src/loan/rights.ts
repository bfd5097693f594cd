import { WHO, type Who } from "./application/steps";
import type { Role } from "./kinds";
import type { LoanStatus } from "./status";

/** The colleagues on a loan beside its officer: a processor, or another loan officer. */
const TEAMMATES = ["processor", "teammate"] as const;
const STAFF = [...TEAMMATES, "officer"] as const;

export const PARTS = [...WHO, "agent", ...STAFF] as const;
export type Part = (typeof PARTS)[number];

/** Who holds each right on a loan. */
const HOLDERS = {
    /** The thread. */
    talk: PARTS,
    /** All of the thread, and keeping a message from the agent. */
    confide: [...WHO, ...STAFF],
    /** Status, milestones, conditions, uploads and letters. */
    follow: PARTS,
    /** The application, what is derived from it, notes to the borrower and everyone's files. */
    finances: [...WHO, ...STAFF],
    /** Answering, signing, sharing and confirming receipt. */
    own: WHO,
    /** The staff's work. */
    manage: STAFF,
    /** What takes an NMLS id: limits, letters, terms, locks, approval and denial. */
    decide: ["officer", "teammate"],
    /** Choosing the teammates, and handing over. */
    assign: ["officer"],
} as const satisfies Record<string, readonly Part[]>;

export type Right = keyof typeof HOLDERS;
export const RIGHTS = Object.keys(HOLDERS) as [Right, ...Right[]];

export interface Member {
    userId: string;
    part: Part;
    /** A borrower's consent to share the loan with its agent. */
    shares: boolean;
}

/** A loan, with the members who are on it now. */
export interface Membership {
    status: LoanStatus;
    members: Member[];
}

export function isBorrower(part: Part | undefined): part is Who {
    return WHO.includes(part as Who);
}

export function isTeammate(part: string): boolean {
    return (TEAMMATES as readonly string[]).includes(part);
}

/** Also on a draft, where staff do not yet manage. */
export function isStaffOn(userId: string, { members }: Pick<Membership, "members">): boolean {
    return members.some(
        (member) => member.userId === userId && (STAFF as readonly Part[]).includes(member.part),
    );
}

/** Which borrower someone is, if either. */
export function whoOf(userId: string, { members }: Pick<Membership, "members">): Who | undefined {
    const part = members.find((member) => member.userId === userId)?.part;
    return isBorrower(part) ? part : undefined;
}

export function consentMissing({ members }: Membership): Who[] {
    return WHO.filter((who) => members.some(({ part, shares }) => part === who && !shares));
}

/** Sharing needs every borrower. */
export function isShared(loan: Membership): boolean {
    return consentMissing(loan).length === 0;
}

/** The one access policy. A draft's answers are the borrowers' alone. */
export function rightsOf(userId: string, loan: Membership): Right[] {
    const part = loan.members.find((member) => member.userId === userId)?.part;
    const isDraft = loan.status === "draft";
    if (!part || (part === "agent" && (isDraft || !isShared(loan)))) return [];
    if (isDraft && !isBorrower(part)) return ["talk", "confide"];
    return RIGHTS.filter((right) => (HOLDERS[right] as readonly Part[]).includes(part));
}

export function hasRight(userId: string, loan: Membership, right: Right): boolean {
    return rightsOf(userId, loan).includes(right);
}

export function membersWith(loan: Membership, right: Right): Member[] {
    return loan.members.filter(({ userId }) => hasRight(userId, loan, right));
}

/** What an account may do apart from any loan. */
const ACCOUNT_RIGHTS = {
    /** Start an application, and have an officer and an agent. */
    apply: ["borrower"],
    /** Have clients, and partner with an officer. */
    refer: ["agent"],
    /** Work for the lender. */
    lend: ["officer"],
} as const satisfies Record<string, Role[]>;

export type AccountRight = keyof typeof ACCOUNT_RIGHTS;

export function accountMay({ role }: { role: Role }, right: AccountRight): boolean {
    return (ACCOUNT_RIGHTS[right] as readonly Role[]).includes(role);
}

/**
 * Whether someone may hold loans, have clients and partners, publish news and rates, and speak for
 * the lender. Staff with no NMLS id are processors, who may not.
 */
export function isLicensed(user: { role: Role; nmls: string | null }): boolean {
    return accountMay(user, "lend") && user.nmls !== null;
}

export function isProcessor(user: { role: Role; nmls: string | null }): boolean {
    return accountMay(user, "lend") && !isLicensed(user);
}
