import type { Person } from "../../src/demo/caller";

// What the product promises, written apart from the code under test: import no rule from core or server.

export interface User {
    /** How the log of steps names them. */
    label: string;
    role: "borrower" | "agent" | "officer" | "processor";
    caller: Person;
    id: string;
    gone: boolean;
    /** The step at which they deleted their account. */
    deletedAt?: number;
    agent?: User;
    /** Those on all of an officer's loans. */
    places?: Places;
    managesStaff?: boolean;
}

/** Each colleague's first and last day, counted from the walk's start. */
export type Places = Map<User, [first: number, last: number]>;

export interface Condition {
    id: string;
    /** The marker in its title, if the officer typed it. */
    title?: string;
    personal: boolean;
    /** The step of its last rejection since the officer cleared or reopened it. */
    rejectedAt?: number;
    lastDecision?: "cleared" | "accepted";
}

export interface Delivery {
    id: string;
    uploader: User;
    condition?: Condition;
    size: number;
    placesLeft: number[];
    begunAt: number;
}

export interface Upload {
    id: string;
    delivery: Delivery;
    place: number;
    /** It came after a rejection, so it may stand in that file's place. */
    mayReplace: boolean;
    notice?: string;
    /** The first borrower has confirmed that they received it. */
    isConfirmed?: boolean;
    status: "uploaded" | "accepted" | "rejected";
}

export interface Message {
    id: string;
    sender: User;
    /** The agent whom its writer was shown, until it is hidden. */
    agent?: User;
    /** Each has a copy of its file, as their own upload. */
    filedBy?: User[];
}

export interface Loan {
    id: string;
    label: string;
    status: string;
    borrower: User;
    officer: User;
    places?: Places;
    /** Its teammates of today. */
    team?: User[];
    agent?: User;
    /** The first borrower's consent. */
    shared: boolean;
    /** The application names a co-borrower, who may not have joined. */
    isJoint?: boolean;
    /** Once they have joined. */
    coBorrower?: User;
    seatedAt?: number;
    /** The ids of its files and messages when a co-borrower was last amended off. */
    formerTime?: string[];
    /** A co-borrower's account has left since Submit, so only the officer invites the next. */
    placeWasLeft?: boolean;
    /** The added part that is on the application. It goes with the place to another account. */
    acceptedPart?: object;
    coShared?: boolean;
    invited?: User;
    /** While a co-borrower is being added after Submit. */
    adding?: { agreed?: boolean; sent?: boolean };
    /** One was, and may lack the disclosures from before. */
    addedLate?: boolean;
    /** Everyone whose address it has ever listed or invited. */
    everNamed: Set<User>;
    /** Everyone who has ever had a part on it. */
    everyone: Set<User>;
    /** Set while every step of its draft is complete. */
    signed?: { shareWithAgent: boolean };
    conditions: Condition[];
    deliveries: Delivery[];
    files: Upload[];
    messages: Message[];
    /** The readers that each person's composer last showed. */
    composers: Map<User, string[]>;
    limits?: { maxPrice: number; setOnDay: number; lapsed: boolean; setBy?: User };
    estimateMarked: boolean;
    /** Disclosures handed to every borrower, long ago. */
    paper: { kind: string; sendingId: string }[];
}

export const isDraft = (loan: Loan): boolean => loan.status === "draft";
export const isFinished = (loan: Loan): boolean =>
    ["closed", "withdrawn", "denied", "discarded"].includes(loan.status);
export const isUnderway = (loan: Loan): boolean => !isDraft(loan) && !isFinished(loan);

export function borrowersOf({ borrower, coBorrower }: Loan): User[] {
    return coBorrower ? [borrower, coBorrower] : [borrower];
}

/** Sharing needs both, and the going of one who said no does not start it. */
export function unseat(loan: Loan): void {
    if (loan.coBorrower && !loan.coShared) loan.shared = false;
    if (loan.coBorrower) loan.formerTime = [...loan.files, ...loan.messages].map(({ id }) => id);
    if (loan.coBorrower && !isDraft(loan)) loan.placeWasLeft = true;
    Object.assign(loan, { coBorrower: undefined, invited: undefined, isJoint: false });
    loan.adding = loan.acceptedPart = undefined;
    if (isDraft(loan)) loan.signed = undefined;
}

export const cameLater = (user: User, loan: Loan, id: string): boolean =>
    user === loan.coBorrower &&
    Boolean(loan.formerTime?.includes(id)) &&
    !loan.files.some((file) => file.id === id && (file.notice || file.delivery.uploader === user));

export const isShared = (loan: Loan): boolean =>
    loan.shared && (!loan.coBorrower || loan.coShared === true);

export const isStaffOn = (user: User, loan: Loan): boolean =>
    user === loan.officer || Boolean(loan.team?.includes(user));

export const decides = (user: User, loan: Loan): boolean =>
    isStaffOn(user, loan) && user.role === "officer";

export function confides(user: User, loan: Loan): boolean {
    const isOnIt = borrowersOf(loan).includes(user) || isStaffOn(user, loan);
    return isOnIt && !user.gone && loan.status !== "discarded";
}

export function talks(user: User, loan: Loan): boolean {
    return confides(user, loan) || (user === loan.agent && isShared(loan));
}

export function follows(user: User, loan: Loan): boolean {
    return talks(user, loan) && (!isDraft(loan) || borrowersOf(loan).includes(user));
}

export function seesFinances(user: User, loan: Loan): boolean {
    return confides(user, loan) && follows(user, loan);
}

export function readsMessage(user: User, loan: Loan, message: Message): boolean {
    if (message.sender !== user && cameLater(user, loan, message.id)) return false;
    return confides(user, loan) || (talks(user, loan) && message.agent === user);
}

export function membersOf(loan: Loan, may = follows): User[] {
    return [...loan.everyone].filter((user) => may(user, loan));
}

export function filesOf(loan: Loan, condition: Condition): Upload[] {
    return loan.files.filter(({ delivery }) => delivery.condition === condition);
}

export const waits = (file: Upload): boolean => file.status === "uploaded" && !file.notice;

/** Whether the last rejection still has no file from a delivery that was begun after it. */
function owesReplacement(loan: Loan, condition: Condition): boolean {
    const { rejectedAt } = condition;
    return (
        rejectedAt !== undefined &&
        !filesOf(loan, condition).some(
            ({ status, delivery }) => status !== "rejected" && delivery.begunAt > rejectedAt,
        )
    );
}

/** The statuses that a condition may have. An accepted file clears it only if no more were to come. */
export function statusesOf(loan: Loan, condition: Condition): string[] {
    if (owesReplacement(loan, condition)) return ["rejected"];
    if (filesOf(loan, condition).some(waits)) return ["submitted"];
    return { cleared: ["cleared"], accepted: ["cleared", "open", "submitted"], none: ["open"] }[
        condition.lastDecision ?? "none"
    ];
}

export const LIMIT_DAYS = 90;

export function limitsCover(loan: Loan, price: number, today: number): boolean {
    const { limits, status } = loan;
    return (
        ["processing", "approved", "clear_to_close"].includes(status) &&
        limits !== undefined &&
        !limits.lapsed &&
        price <= limits.maxPrice &&
        today - limits.setOnDay <= LIMIT_DAYS
    );
}

export function lapseLimits(loan: Loan): void {
    if (loan.limits) loan.limits.lapsed = true;
}

export function giveToOfficer(loan: Loan, officer: User): void {
    loan.officer = officer;
    loan.everyone.add(officer);
    loan.places?.delete(officer);
    lapseLimits(loan);
}

export function seatTeam(loan: Loan, today: number): void {
    const placed = [...(loan.places ?? []), ...(loan.officer.places ?? [])]
        .filter(([user, [first, last]]) => !user.gone && first <= today && today <= last)
        .map(([user]) => user);
    loan.team = [...new Set(placed)];
    for (const user of placed) loan.everyone.add(user);
    const setBy = loan.limits?.setBy;
    if (setBy && !isStaffOn(setBy, loan)) lapseLimits(loan);
}

/** Consent is given to one agent. A finished loan keeps the one that it had. */
export function changeAgent(loans: Loan[], borrower: User, agent?: User): void {
    if (agent && borrower.agent === agent) return;
    for (const loan of loans)
        if (loan.coBorrower === borrower && loan.agent !== agent) loan.coShared = false;
    if (borrower.agent === agent) return;
    borrower.agent = agent;
    for (const loan of loans.filter((each) => each.borrower === borrower)) {
        loan.shared = false;
        if (isFinished(loan)) continue;
        if (loan.signed) loan.signed.shareWithAgent = false;
        loan.coShared = false;
        loan.agent = agent;
        if (agent) loan.everyone.add(agent);
    }
}
