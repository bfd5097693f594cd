import { MINUTE } from "@mortgage/core/time/days";
import { LENDER } from "../access/accounts";
import { startServer } from "../server";
import { newProcessor } from "../team";
import { ACTIONS } from "./actions";
import { signUp, WANTED } from "./actions/accounts";
import { inviteClient } from "./actions/people";
import { checkDesk } from "./checks/desk";
import { checkFrozen } from "./checks/frozen";
import { checkLists } from "./checks/lists";
import { Phone } from "./checks/phone";
import { checkMail, checkPrivacy } from "./checks/privacy";
import { checkStanding } from "./checks/standing";
import { closeALoan } from "./ending";
import { seatTeam, type User } from "./model";
import type { Opening } from "./openings";
import { readScreens } from "./screens";
import { NothingToPick, Walk } from "./walk";

const CHECKS = [checkPrivacy, checkStanding, checkLists, checkFrozen, checkDesk];
/** Early in the lender's day, so that only whole days turn the date. */
const START = Date.parse("2030-03-04T07:00:00Z");

export interface Plan {
    opening: Opening;
    /** Steps that are checked only now and then, to gather a long history quickly. */
    blindSteps: number;
    steps: number;
    /** Then one loan is taken to its closing, and this many steps keep to it. */
    stepsAfterClosing: number;
    /** Read every person's screens after each step, and not only those near the change. */
    watchEveryone: boolean;
}

async function gatherPeople(walk: Walk): Promise<void> {
    const { server } = walk;
    server.clock.shift = START - Date.now();
    for (const name of ["Casey Morgan", "Dana Whitfield"])
        walk.addUser("officer", await server.person("officer", { name }));
    walk.users[0].managesStaff = true;
    walk.addUser("processor", await newProcessor(server));
    await walk.users[0].caller.call("PUT /lender", { body: LENDER });
    for (let count = 0; count < WANTED.agent; count++) await signUp(walk, "agent");
    walk.action = ACTIONS["invite a client"];
    for (let count = 0; count < WANTED.borrower; count++)
        await inviteClient(walk, walk.pickUser("agent"), await signUp(walk, "borrower"));
}

/** Takes one action by weight. One that has not been checked yet counts for more. */
async function takeStep(
    walk: Walk,
    taken: Set<string>,
    names = Object.keys(ACTIONS),
): Promise<string> {
    const weightOf = (name: string): number => ACTIONS[name].weight * (taken.has(name) ? 1 : 2);
    const total = names.reduce((sum, name) => sum + weightOf(name), 0);
    walk.step++;
    for (let tries = 0; tries < 1000; tries++) {
        let left = walk.random() * total;
        const name = names.find((each) => (left -= weightOf(each)) < 0)!;
        const heading = `${String(walk.step).padStart(4)}. ${name}`;
        walk.log.push(heading);
        Object.assign(walk, {
            action: ACTIONS[name],
            actor: undefined,
            isPrivate: false,
            isRepeat: false,
        });
        try {
            await walk.action!.run(walk);
            for (const loan of walk.loans) seatTeam(loan, walk.day);
            return name;
        } catch (error) {
            if (!(error instanceof NothingToPick)) throw error;
            walk.log.splice(walk.log.lastIndexOf(heading), 1);
        }
    }
    throw new Error(`Nobody can ${names.join(" or ")}`);
}

async function open(walk: Walk, opening: Opening): Promise<void> {
    for (const [name, until] of opening) {
        if (!until) await takeStep(walk, new Set(), [name]);
        else while (!until(walk.loans[0])) await takeStep(walk, new Set(), [name]);
    }
}

async function checkAll(walk: Walk, phones: Map<User, Phone>, everyone: boolean): Promise<void> {
    const { focus, server } = walk;
    const fetch = (url: string, token: string) =>
        server.app.inject({ url, headers: { authorization: `Bearer ${token}` } });
    const present = walk.present();
    const bystander = present[Math.floor(walk.step / 10) % present.length];
    for (const user of present) {
        if (!phones.has(user)) phones.set(user, new Phone(walk, user));
        await phones.get(user)!.poll();
        if (!everyone && user !== bystander && !focus?.everyone.has(user)) continue;
        const recent = everyone
            ? walk.loans.filter((loan) => loan.everyone.has(user)).slice(-3)
            : [];
        const isWatched = focus && (focus.everyone.has(user) || walk.step % 5 === 0);
        const loans = [...new Set(isWatched ? [focus, ...recent] : recent)];
        const screens = await readScreens(fetch, user, loans);
        for (const check of CHECKS) check(walk, screens);
        phones.get(user)!.compare(screens);
    }
}

/** Walks one seed on a server of its own, and gives the names of the actions that were checked. */
export async function runSequence(seed: number, plan: Plan): Promise<Set<string>> {
    const walk = new Walk(await startServer(), seed);
    const phones = new Map<User, Phone>();
    const taken = new Set<string>();
    try {
        await gatherPeople(walk);
        await open(walk, plan.opening);
        const lastBlind = walk.step + plan.blindSteps;
        while (walk.step < lastBlind) {
            await takeStep(walk, taken);
            if (walk.step % 20 === 0) await checkAll(walk, new Map(), false);
        }
        await checkAll(walk, phones, true);
        const checkedStep = async (names?: string[]): Promise<void> => {
            const { shift } = walk.server.clock;
            taken.add(await takeStep(walk, taken, names));
            if (walk.server.clock.shift - shift > 60 * MINUTE)
                for (const phone of phones.values()) phone.forgetAll();
            await checkAll(walk, phones, plan.watchEveryone);
        };
        while (walk.step < lastBlind + plan.steps) await checkedStep();
        if (plan.stepsAfterClosing > 0) await closeALoan(walk, checkedStep);
        for (let left = plan.stepsAfterClosing; left > 0; left--) await checkedStep();
        await checkAll(Object.assign(walk, { isRepeat: true }), phones, true);
        checkMail(walk);
        return taken;
    } catch (error) {
        (error as Error).message =
            `Seed ${seed}:\n${walk.log.join("\n")}\n\nSeed ${seed}, step ${walk.step}: ${(error as Error).message}`;
        throw error;
    } finally {
        await walk.server.close();
    }
}

/** Takes steps several at a time, which the model cannot follow, and gives the server's failures. */
export async function runCrowd(seed: number, opening: Opening, rounds: number): Promise<string[]> {
    const walk = new Walk(await startServer(), seed);
    const failures: string[] = [];
    const noteFailure = (error: Error): void => {
        if (/deadlock|unavailable|server_error/.test(error.message)) failures.push(error.message);
    };
    try {
        await gatherPeople(walk);
        await open(walk, opening);
        while (walk.step < 40) await takeStep(walk, new Set());
        for (let round = 0; round < rounds && failures.length === 0; round++) {
            // Each step has its own `action`, and shares the rest.
            const steps = Array.from({ length: 8 }, () =>
                takeStep(Object.assign(Object.create(walk), { step: walk.step++ }), new Set()),
            );
            await Promise.all(steps.map((step) => step.catch(noteFailure)));
        }
        return failures.length > 0 ? [...failures, ...walk.log.slice(-30)] : [];
    } finally {
        await walk.server.close();
    }
}
