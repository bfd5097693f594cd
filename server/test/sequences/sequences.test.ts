import { routes } from "@mortgage/core/api/routes";
import { expect, test } from "vitest";
import { ON_POSTGRES } from "../database";
import { ACTIONS, LEFT_OUT } from "./actions";
import { OPENINGS } from "./openings";
import { runCrowd, runSequence } from "./run";
import { SCREEN_ROUTES } from "./screens";

// The long run: SEQUENCE_SEEDS=1-50 npx vitest run sequences. One seed, such as 17, repeats its failure.
const { SEQUENCE_SEEDS } = process.env;
const [first, last = first] = (SEQUENCE_SEEDS ?? "1-3").split("-").map(Number);
const seeds = Array.from({ length: last - first + 1 }, (_, index) => first + index);

test("every write has an action and every reply a screen, or a reason for having none", () => {
    const walked = Object.values(ACTIONS).flatMap((action) => action.routes);
    const known: string[] = [...walked, ...SCREEN_ROUTES, ...Object.keys(LEFT_OUT)];
    const isFile = (key: string, spec: object) => key.startsWith("GET") && "produces" in spec;
    const wanted = Object.entries(routes).filter(([key, spec]) => !isFile(key, spec));
    expect([...new Set(known)].sort()).toEqual(wanted.map(([key]) => key).sort());
});

test.each(seeds)(
    "the record holds after each step of sequence %i",
    { timeout: 1_200_000 },
    async (seed) => {
        const blindSteps = [150, 30, 10, 0][seed % 4];
        const steps = SEQUENCE_SEEDS ? 90 : 35;
        await runSequence(seed, {
            opening: OPENINGS[seed % 4],
            blindSteps,
            steps,
            stepsAfterClosing: SEQUENCE_SEEDS ? 30 : 0,
            watchEveryone: Boolean(SEQUENCE_SEEDS) && seed % 5 === 0,
        });
    },
);

test.runIf(ON_POSTGRES && SEQUENCE_SEEDS).each(seeds)(
    "steps that overlap neither deadlock nor fail in sequence %i",
    { timeout: 1_200_000 },
    async (seed) => expect(await runCrowd(seed, OPENINGS[seed % 4], 60)).toEqual([]),
);
