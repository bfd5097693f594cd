import { DAY, MINUTE } from "@mortgage/core/time/days";
import { expect } from "vitest";
import { talks } from "../model";
import { action, type Actions, type SentRequest, type Walk } from "../walk";

const REPLIES_LAST_DAYS = 90;
/** Whoever gives a loan up by a request gets that bare answer again. */
const GIVES_UP = ["POST /loans/:id/handover", "DELETE /loans/:id"];

async function repeat(walk: Walk, sent: SentRequest): Promise<void> {
    const { user, route, input, loan, reply } = sent;
    const again = await user.caller.attempt(route, input);
    walk.note(`${user.label} again: ${route} ${loan?.label ?? ""} → ${again.statusCode}`);
    const isLeaving =
        route === "DELETE /loans/:id/co-borrower" &&
        user.role === "borrower" &&
        user !== loan?.borrower;
    const lostLoan = loan && !talks(user, loan) && !GIVES_UP.includes(route) && !isLeaving;
    const deleted = walk.users.filter(({ deletedAt = -1 }) => deletedAt >= sent.step);
    const namesDeleted = deleted.some(({ caller }) => reply.includes(caller.user.email));
    const wasOnIt = deleted.some((each) => loan?.everyone.has(each));
    // The model does not know which replies the server files under their loan.
    const kept = namesDeleted ? [404, 409] : wasOnIt ? [200, 409] : [200];
    const allowed = user.gone ? [401] : lostLoan ? [404] : kept;
    expect(allowed, again.body).toContain(again.statusCode);
    // Once the other borrower has signed in, a kept reply loses what is private to them.
    const isNarrowed = reply.includes('"yours":null') && !again.body.includes('"yours":null');
    // The first reply to a change of a loan also counts the letters that it then issued.
    if (again.statusCode === 200 && route !== "PATCH /loans/:id" && !isNarrowed)
        expect(again.body).toBe(reply);
    walk.isRepeat = true;
}

function stillKept(walk: Walk): SentRequest[] {
    return walk.sent.filter(({ day }) => walk.day - day < REPLIES_LAST_DAYS - 1);
}

export default {
    "repeat a request whose reply was lost": action(3, [], (walk) =>
        repeat(
            walk,
            walk.chance(0.5) ? walk.pickRecent(stillKept(walk)) : walk.pick(stillKept(walk)),
        ),
    ),

    "repeat one from before a loan was lost": action(2, [], (walk) => {
        const old = stillKept(walk).filter(
            ({ user, loan }) => !user.gone && loan && !talks(user, loan),
        );
        return repeat(walk, walk.pick(old));
    }),

    "let minutes pass": action(2, [], (walk) => walk.server.advance(walk.pick([2, 16]) * MINUTE)),

    "let days pass": action(1, [], (walk) => {
        const days = walk.pick([1, 1, 3, 15, 100]);
        walk.note(`${days} days`);
        walk.day += days;
        return walk.server.advance(days * DAY);
    }),

    "read the uploads": action(1, [], (walk) => walk.server.readFiles()),

    "run the jobs": action(2, [], (walk) => walk.server.runJobs()),
} satisfies Actions;
