import type { RouteKey } from "@mortgage/core/api/routes";
import type { CallInput, Person } from "../../src/demo/caller";
import type { Team, TestServer } from "../server";

/** A new team with no loan yet, and who is about to call. A row that reads `caller` is prepared for each. */
export type World = Team & { server: TestServer; caller: Person | undefined };

export interface Statuses {
    borrower: number;
    agent: number;
    officer: number;
    /** Users who have nothing to do with the team: one status, or [borrower, agent, officer]. */
    stranger: number | [number, number, number];
    /** With no token. 401 unless given. */
    nobody?: number;
}

export type AccessCases = {
    [Key in RouteKey]?: Statuses & {
        /** Sets up whatever a valid call needs, and returns that call. */
        prepare?: (world: World) => Promise<CallInput<Key>> | CallInput<Key>;
    };
};

export const ANYBODY: Statuses = {
    borrower: 200,
    agent: 200,
    officer: 200,
    stranger: 200,
    nobody: 200,
};
export const SIGNED_IN: Statuses = { borrower: 200, agent: 200, officer: 200, stranger: 200 };
export const OFFICERS: Statuses = {
    borrower: 403,
    agent: 403,
    officer: 200,
    stranger: [403, 403, 200],
};

/** For a route under a loan: these roles may, the loan's other people get 403, and strangers 404. */
export function onLoan(...roles: ("borrower" | "agent" | "officer")[]): Statuses {
    const status = (role: (typeof roles)[number]) => (roles.includes(role) ? 200 : 403);
    return {
        borrower: status("borrower"),
        agent: status("agent"),
        officer: status("officer"),
        stranger: 404,
    };
}
