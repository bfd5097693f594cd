import { randomUUID } from "node:crypto";
import type { Received, RouteKey } from "@mortgage/core/api/routes";
import { expect } from "vitest";
import type { CallInput, Person } from "../../src/demo/caller";
import { seededRandom } from "../random";
import type { TestServer } from "../server";
import { membersOf, type Loan, type User } from "./model";
import { Secrets } from "./secrets";

export interface Action {
    /** The write routes that it may call. */
    routes: RouteKey[];
    weight: number;
    /** Picks everything first: with nothing to pick from, another action is tried. */
    run(walk: Walk): Promise<unknown>;
}

export type Actions = Record<string, Action>;

export function action(weight: number, routes: RouteKey | RouteKey[], run: Action["run"]): Action {
    return { weight, routes: [routes].flat(), run };
}

export class NothingToPick extends Error {}

export interface SentRequest {
    user: User;
    route: RouteKey;
    input: CallInput<RouteKey>;
    loan?: Loan;
    reply: string;
    day: number;
    step: number;
}

type Input<Key extends RouteKey> = CallInput<Key> & { loan?: Loan };

/** One sequence: its server, its model and its dice. */
export class Walk {
    readonly users: User[] = [];
    readonly loans: Loan[] = [];
    readonly secrets = new Secrets();
    readonly sent: SentRequest[] = [];
    readonly log: string[] = [];
    /** What must never change again, by a name for it. */
    readonly frozen = new Map<string, unknown>();
    readonly random: () => number;
    step = 0;
    /** Whole days that have passed. */
    day = 0;
    action?: Action;
    /** Who sent this step's last write. */
    actor?: User;
    /** The loan that the last step was about. Steps tend to stay with it. */
    focus?: Loan;
    /** While set, no other loan is picked. */
    pinned?: Loan;
    /** Set by a step that no agent may learn of. */
    isPrivate = false;
    /** Set by a step that must change nothing. */
    isRepeat = false;

    constructor(
        readonly server: TestServer,
        readonly seed: number,
    ) {
        this.random = seededRandom(seed * 1000);
    }

    chance(share: number): boolean {
        return this.random() < share;
    }

    pick<Item>(items: readonly Item[]): Item {
        if (items.length === 0) throw new NothingToPick();
        return items[Math.floor(this.random() * items.length)];
    }

    /** Mostly one of the last three, so that steps meet on the same thing. */
    pickRecent<Item>(items: readonly Item[]): Item {
        return this.pick(this.chance(0.85) ? items.slice(-3) : items);
    }

    present(...roles: User["role"][]): User[] {
        return this.users.filter(
            ({ role, gone }) => !gone && (roles.length === 0 || roles.includes(role)),
        );
    }

    /** Mostly someone on the loan in focus. */
    pickUser(...roles: User["role"][]): User {
        const all = this.present(...roles);
        const near = all.filter((user) => this.focus?.everyone.has(user));
        return this.pick(near.length > 0 && this.chance(0.7) ? near : all);
    }

    pickLoan(fits: (loan: Loan) => unknown): Loan {
        const loans = this.pinned ? [this.pinned] : this.loans;
        const all = loans.filter((loan) => membersOf(loan).length > 0 && fits(loan));
        const stays = this.focus && all.includes(this.focus) && this.chance(0.9);
        return stays ? this.focus! : this.pickRecent(all);
    }

    /** The officer or a teammate, for work that a processor may do too. */
    pickStaff(loan: Loan): User {
        return this.pick([loan.officer, ...(loan.team ?? [])]);
    }

    userWithId(id: string): User {
        return this.users.find((user) => user.id === id)!;
    }

    addUser(role: User["role"], caller: Person): User {
        const label = role + (this.users.filter((user) => user.role === role).length + 1);
        const user = { label, role, caller, id: caller.user.id, gone: false };
        this.users.push(user);
        return user;
    }

    note(line: string): void {
        this.log.push(`      ${line}`);
    }

    /** A read that an action needs to choose what to do. */
    read<Key extends RouteKey>(
        user: User,
        route: Key,
        id?: string,
    ): Promise<Received<Key, "response">> {
        return user.caller.call(route, { params: { id } } as never) as never;
    }

    /** A write that must succeed. With `loan`, that is its `:id` unless the params name another. */
    async send<Key extends RouteKey>(
        user: User,
        route: Key,
        input: Input<Key> = {},
    ): Promise<Received<Key, "response">> {
        return (await this.attempt(user, route, input, []))!;
    }

    /** A write that may be refused with one of these codes, and then gives nothing. */
    async attempt<Key extends RouteKey>(
        user: User,
        route: Key,
        { loan, ...given }: Input<Key>,
        refusals: string[],
    ): Promise<Received<Key, "response"> | undefined> {
        expect(this.action!.routes, "an action lists its routes").toContain(route);
        const params = { id: loan?.id, ...given.params };
        const headers = { "idempotency-key": randomUUID() };
        const input = { ...given, params, headers } as CallInput<Key>;
        const reply = await user.caller.attempt(route, input);
        const sent = JSON.stringify({ ...given.params, ...(given.body ?? given.form ?? {}) });
        this.note(
            `${user.label} ${route} ${loan?.label ?? ""} ${sent.slice(0, 240)} → ${reply.statusCode}`,
        );
        this.focus = loan ?? this.focus;
        this.actor = user;
        if (reply.statusCode !== 200) {
            expect(refusals, reply.body).toContain(reply.json().code);
            return undefined;
        }
        this.sent.push({
            user,
            route,
            input,
            loan,
            reply: reply.body,
            day: this.day,
            step: this.step,
        });
        return reply.json();
    }
}
