import path from "node:path";
import { expect, type Page } from "@playwright/test";
import { colourFaults, structureFaults } from "./axe";
import { findClipping } from "./clipping";
import { SCREEN_PATHS } from "./screens";

const NARROW = { width: 320, height: 640 };
const USUAL_TEXT = 16;

/** Waits for animations to end, and for the app to lay itself out after a change of size. */
async function settle(page: Page): Promise<void> {
    await page.evaluate(async () => {
        for (let frames = 0; frames < 3; frames++) await new Promise(requestAnimationFrame);
        const ending = document
            .getAnimations()
            .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity);
        await Promise.allSettled(ending.map((animation) => animation.finished));
    });
}

/** Changes the browser's own text size setting. It holds until the returned function is called. */
export async function doubleText(page: Page): Promise<() => Promise<void>> {
    const devtools = await page.context().newCDPSession(page);
    const setTo = (standard: number) =>
        devtools.send("Page.setFontSizes", { fontSizes: { standard } });
    await setTo(2 * USUAL_TEXT);
    return async () => {
        await setTo(USUAL_TEXT);
        await devtools.detach();
    };
}

/**
 * Checks the screen as it stands: with axe, for clipping at 200% text, and for both in the dark at
 * 320 wide. Name a registered screen as `Screen` or `Screen-state`, and anything else in lower case.
 * With SCREENSHOTS set to a folder, it saves a picture of each look there.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
    if (/^[A-Z]/.test(name)) {
        const address = SCREEN_PATHS.get(name.split("-")[0])?.replace(/:\w+/g, "[^/]+");
        await expect(page, name).toHaveURL(new RegExp(`/app/${address}(\\?|$)`));
    }
    const folder = process.env.SCREENSHOTS;
    async function check(look: string, problems: () => Promise<string[]>): Promise<void> {
        await settle(page);
        let found = await problems();
        // A fade that is under way reads as low contrast.
        for (let tries = 0; found.length > 0 && tries < 3; tries++) {
            await page.waitForTimeout(400);
            found = await problems();
        }
        if (folder) await page.screenshot({ path: path.join(folder, `${name}-${look}.png`) });
        expect.soft(found, `${name}, ${look}`).toEqual([]);
    }
    const clipping = () => page.evaluate(findClipping);
    const viewport = page.viewportSize()!;

    await check("light", async () => [
        ...(await structureFaults(page)),
        ...(await colourFaults(page)),
    ]);

    const restoreText = await doubleText(page);
    await check("200", clipping);
    // Each change redraws the whole app, so the next ones are made together.
    await Promise.all([
        restoreText(),
        page.emulateMedia({ colorScheme: "dark" }),
        page.setViewportSize(NARROW),
    ]);
    await check("320", async () => [...(await clipping()), ...(await colourFaults(page))]);
    if (folder) {
        await page.setViewportSize(viewport);
        await check("dark", () => colourFaults(page));
    }
    await Promise.all([
        page.emulateMedia({ colorScheme: "light" }),
        page.setViewportSize(viewport),
    ]);
    await settle(page);
}
