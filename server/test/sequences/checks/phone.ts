import { isStale } from "@mortgage/core/api/staleRoutes";
import type { Staleness } from "@mortgage/core/loan/events/topics";
import { expect } from "vitest";
import { talks, type User } from "../model";
import type { Screen, Screens } from "../screens";
import type { Walk } from "../walk";

/** Someone with no officer yet is shown whoever is least busy, and a job announces a change of who that is. */
const SUGGESTED_OFFICER = ["GET /me/team", "GET /home", "GET /news", "GET /news/:id"];

/** A person's open app: it keeps each reply until a poll calls it stale. */
export class Phone {
    private readonly kept = new Map<string, Screen>();
    /** What the last step left on screen, and what the poll since then has said. */
    private last = { step: 0, screens: [] as Screen[] };
    private stale: Staleness[] = [];
    private officerId?: string;
    private cursor?: string;
    private unread?: number;
    private loanIds: string[] = [];

    constructor(
        private readonly walk: Walk,
        private readonly user: User,
    ) {}

    /** For changes that only the passing of time makes. */
    forgetAll(): void {
        this.kept.clear();
    }

    async poll(): Promise<void> {
        const { walk, user } = this;
        const query = { since: this.cursor, changes: "true" };
        const { stale, items, ...news } = await user.caller.call("GET /notifications", { query });
        walk.secrets.expectKeptFrom(user, JSON.stringify(items), "a poll");

        const mayKnowOf = this.loanIds;
        this.loanIds = walk.loans.filter((loan) => talks(user, loan)).map(({ id }) => id);
        mayKnowOf.push(...this.loanIds);
        if (this.cursor) {
            const isHiddenFromThem = walk.isPrivate && user.role === "agent";
            const unwanted = [...stale, ...items].filter(
                ({ loanId }) =>
                    walk.isRepeat || isHiddenFromThem || (loanId && !mayKnowOf.includes(loanId)),
            );
            expect(unwanted, `${user.label} was woken`).toEqual([]);
            if (isHiddenFromThem) expect(news.nextCursor, "their cursor").toBe(this.cursor);
            if (stale.length === 0) expect(news.unread, `${user.label}'s bell`).toBe(this.unread);
        }
        for (const [url, { route, loan }] of this.kept) {
            if (stale.some((change) => isStale(route, loan?.id, change))) this.kept.delete(url);
        }
        this.stale = stale;
        this.cursor = news.nextCursor;
        this.unread = news.unread;
    }

    /** A reply that no poll has called stale is still what the server would answer. */
    compare(screens: Screens): void {
        const suggested = screens.get("GET /me/team")!.officer?.id;
        const isNewSuggestion = !screens.get("GET /me")!.officerId && suggested !== this.officerId;
        this.officerId = suggested;
        for (const screen of screens.all) {
            const { url, route, text } = screen;
            const kept = this.kept.get(url);
            if (
                kept &&
                kept.text !== text &&
                !(isNewSuggestion && SUGGESTED_OFFICER.includes(route))
            ) {
                expect(
                    JSON.parse(text),
                    `${this.user.label}'s ${url} changed, and nothing refreshed it`,
                ).toEqual(JSON.parse(kept.text));
            }
            this.kept.set(url, screen);
        }
        this.checkWokenForSomething(screens);
        const inbox = screens.get("GET /notifications/inbox")!;
        if (inbox.nextCursor) return;
        expect(this.unread, `${this.user.label}'s bell`).toBe(
            inbox.items.filter(({ read }) => !read).length,
        );
    }

    /** Being woken tells an agent that something happened, so it must be something that they see. */
    private checkWokenForSomething({ all, loans }: Screens): void {
        const { step, screens } = this.last;
        this.last = { step: this.walk.step, screens: all };
        if (this.user.role !== "agent" || step !== this.walk.step - 1) return;
        if (this.user === this.walk.actor) return;
        const isAsBefore = all.every(({ url, text }) =>
            screens.some((screen) => screen.url === url && screen.text === text),
        );
        const wokenBy = this.stale.filter(({ loanId }) => loans.some(({ id }) => id === loanId));
        if (isAsBefore) expect(wokenBy, `${this.user.label} was woken for nothing`).toEqual([]);
    }
}
