import path from "node:path";
import { AxeBuilder } from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

const WCAG_22_AA = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"];
const NARROW = { width: 320, height: 640 };

async function settle(page: Page): Promise<void> {
    await page.evaluate(async () => {
        const frame = () => new Promise((resolve) => requestAnimationFrame(resolve));
        const ending = document
            .getAnimations()
            .filter((animation) => animation.effect?.getComputedTiming().endTime !== Infinity);
        await Promise.allSettled(ending.map((animation) => animation.finished));
        await frame();
        await frame();
    });
}

async function violations(page: Page): Promise<string[]> {
    const axe = new AxeBuilder({ page }).setLegacyMode();
    const results = await axe
        .options({ resultTypes: ["violations"], iframes: false })
        .withTags(WCAG_22_AA)
        .analyze();
    return results.violations.flatMap(({ id, nodes }) =>
        nodes.map(({ html, failureSummary }) => `${id}: ${failureSummary} ${html.slice(0, 240)}`),
    );
}

/** Text and controls that run off the side, unless they are in a row that scrolls sideways. */
function overflowing(page: Page): Promise<string[]> {
    return page.evaluate(() => {
        const scrollsSideways = (element: Element | null): boolean =>
            element !== null &&
            (/auto|scroll/.test(getComputedStyle(element).overflowX) ||
                scrollsSideways(element.parentElement));
        const showsSomething = (element: Element) =>
            element.matches("input, textarea, button, a, [role=button]") ||
            Array.from(element.childNodes).some((node) => node instanceof Text && node.data.trim());
        const found = Array.from(document.querySelectorAll("body *"))
            .filter((element) => showsSomething(element) && element.checkVisibility())
            .filter((element) => !element.closest("[aria-hidden=true], [inert]"))
            .filter((element) => getComputedStyle(element).display !== "inline")
            .filter((element) => {
                const { left, right } = element.getBoundingClientRect();
                return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element);
            })
            .map((element) => element.textContent?.slice(0, 60) || element.outerHTML.slice(0, 120));
        return document.documentElement.scrollWidth > innerWidth ? ["the page", ...found] : found;
    });
}

/**
 * Checks the screen as it stands with axe, dark and light, and for overflow at 320 wide. With
 * SCREENSHOTS set to a folder, it saves `name-dark.png`, `name-light.png` and `name-320.png` there.
 */
export async function checkScreen(page: Page, name: string): Promise<void> {
    const folder = process.env.SCREENSHOTS;
    const check = async (look: string, problems: (page: Page) => Promise<string[]>) => {
        await settle(page);
        let found = await problems(page);
        // A fade that is under way reads as low contrast.
        for (let tries = 0; found.length > 0 && tries < 3; tries++) {
            await page.waitForTimeout(500);
            found = await problems(page);
        }
        if (folder) await page.screenshot({ path: path.join(folder, `${name}-${look}.png`) });
        expect.soft(found, `${name}, ${look}`).toEqual([]);
    };

    for (const colorScheme of ["dark", "light"] as const) {
        await page.emulateMedia({ colorScheme });
        await check(colorScheme, violations);
    }
    const viewport = page.viewportSize()!;
    await page.setViewportSize(NARROW);
    await check("320", overflowing);
    await page.setViewportSize(viewport);
    await settle(page);
}
