import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { AXE_ON_DEMAND, colourFaults } from "./support/axe";
import { doubleText } from "./support/checkScreen";
import { findClipping } from "./support/clipping";
import { field, tap } from "./support/controls";
import { expect, test } from "./support/fixtures";
import { SCREEN_PATHS } from "./support/screens";

test("every registered screen goes through checkScreen", () => {
    const specs = readdirSync(import.meta.dirname)
        .filter((name) => name.endsWith(".spec.ts"))
        .map((name) => readFileSync(path.join(import.meta.dirname, name), "utf8"));
    const calls = specs.join("\n").matchAll(/^ +await checkScreen\(\w+, "(\w+)/gm);
    const checked = new Set(Array.from(calls, ([, name]) => name));
    expect([...SCREEN_PATHS.keys()]).toContain("Pipeline");
    expect([...SCREEN_PATHS.keys()].filter((name) => !checked.has(name))).toEqual([]);
});

test("the coverage page names every screen, and only tests that exist", () => {
    const root = path.join(import.meta.dirname, "..");
    const text = readFileSync(path.join(root, "docs/coverage.md"), "utf8");
    const named = new Set(text.split(/\W+/));
    expect([...SCREEN_PATHS.keys()].filter((name) => !named.has(name))).toEqual([]);
    const files = text.match(/[\w/.]+\.tsx?/g)!;
    expect(files.filter((file) => !existsSync(path.join(root, file)))).toEqual([]);
});

test("the clipping check sees each kind of fault", async ({ page }) => {
    await page.setContent(`<p>Fine</p>
        <div style="height: 9px; overflow: hidden"><div>Hidden</div></div>
        <div style="width: 30px; overflow: hidden; white-space: nowrap">Too long a line</div>
        <div style="width: 30px; overflow-wrap: break-word">$380,000</div>
        <div style="height: 9px; overflow-y: auto">Squeezed</div>`);
    expect(await page.evaluate(findClipping)).toEqual([
        "cut off: Hidden",
        "does not fit: Too long a line",
        "breaks a word: $380,000",
        "no room to scroll: Squeezed",
    ]);
});

test("the contrast check judges a text that has passed again on other paint", async ({ page }) => {
    const fine = `<p style="color: #555">Fine</p>`;
    await page.setContent(fine);
    await page.addScriptTag({ content: AXE_ON_DEMAND });
    expect(await colourFaults(page)).toEqual([]);
    await page.setContent(`${fine}
        <div style="background: #777"><p style="color: #555">On grey</p></div>
        <div style="opacity: 0.4"><p style="color: #555">Faded</p></div>
        <div style="position: relative">
            <div style="position: absolute; inset: 0; z-index: -1; background: #333"></div>
            <p style="color: #555">Underlaid</p>
        </div>`);
    const faults = ["On grey", "Faded", "Underlaid"].map((text) => expect.stringContaining(text));
    expect(await colourFaults(page)).toEqual(faults);
    expect(await colourFaults(page)).toEqual(faults);
});

test("text follows the browser's size, and errors and toasts are announced", async ({
    people,
    open,
}) => {
    const page = await open(await people.borrower(), "more/profile");
    await field(page, "Phone").fill("555");
    await tap(page, "Save");
    await expect(page.getByRole("alert")).toContainText("phone number");

    await doubleText(page);
    await expect(field(page, "Phone")).toHaveCSS("font-size", "32px");
    await expect(page.getByText("Full name")).toHaveCSS("font-size", "22px");

    // A screen reader says what is added to a live region that was there before.
    const region = await page.getByTestId("toast").elementHandle();
    expect(await region!.getAttribute("aria-live")).toBe("polite");
    await field(page, "Phone").fill("512 555 0142");
    await tap(page, "Save");
    await expect.poll(() => region!.textContent()).toBe("Profile saved");
});
