import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import type { Page } from "@playwright/test";
import type axe from "axe-core";
import { findNewLooks } from "./textLooks";

declare const window: { loadAxe(): typeof axe };

const SOURCE = readFileSync(createRequire(import.meta.url).resolve("axe-core/axe.min.js"), "utf8");
/** For the start of every page. Its process then compiles axe once, and a page runs it on first use. */
export const AXE_ON_DEMAND = `window.loadAxe = () => {
    if (!window.axe) { ${SOURCE}\n}
    return window.axe;
};`;
const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
/** The themes differ in colour alone, and no other rule looks at colour. */
const COLOUR_RULES = ["color-contrast", "link-in-text-block"];

/** Contrast is most of axe's time, so a look that has passed in this worker is not judged again. */
const passedLooks = new Set<string>();

function described(violations: axe.Result[]): string[] {
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 240)}`),
    );
}

/** What breaks WCAG 2.2 AA, contrast aside. */
export async function structureFaults(page: Page): Promise<string[]> {
    const violations = await page.evaluate(async (runOnly) => {
        const rules = { "color-contrast": { enabled: false } };
        const resultTypes = ["violations" as const];
        return (await window.loadAxe().run({ runOnly, rules, resultTypes, selectors: false }))
            .violations;
    }, WCAG_22_AA);
    return described(violations);
}

export async function colourFaults(page: Page): Promise<string[]> {
    const looks = await page.evaluateHandle(findNewLooks, [...passedLooks]);
    const { violations, passed } = await looks.evaluate(async (looks, runOnly) => {
        if (looks.size === 0) return { violations: [], passed: [] };
        const options = { runOnly, selectors: false, elementRef: true };
        const { violations, passes, incomplete } = await window
            .loadAxe()
            .run([...looks.values()], options);
        const nodesOf = (results: axe.Result[]) =>
            results.find(({ id }) => id === "color-contrast")?.nodes ?? [];
        // axe cannot judge text on a gradient, however often it is asked.
        const passed = [...looks.keys()].filter((look) =>
            [...nodesOf(passes), ...(look.includes("gradient") ? nodesOf(incomplete) : [])].some(
                ({ element }) => element === looks.get(look),
            ),
        );
        return { violations, passed };
    }, COLOUR_RULES);
    await looks.dispose();
    if (violations.length === 0) for (const look of passed) passedLooks.add(look);
    return described(violations);
}
