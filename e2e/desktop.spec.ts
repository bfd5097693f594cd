import { structureFaults } from "./support/axe";
import { DESKTOP } from "./support/browser";
import { button, field, tap } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("on a desktop an officer works by keyboard and mouse, and Back and reload keep the place", async ({
    demo,
    open,
}) => {
    const page = await open(await demo("officer"), "pipeline?view=all", DESKTOP);
    const row = (name: RegExp) => page.getByRole("row", { name });
    const title = (name: string) => page.getByRole("heading", { level: 1, name });
    await expect(row(/Priya Raman/)).toBeVisible();
    const first = (await page.getByRole("row").nth(1).boundingBox())!;
    const tabs = (await page.getByRole("tablist").boundingBox())!;
    expect((tabs.y - first.y) / first.height, "rows above the tab bar").toBeGreaterThan(12);

    await row(/Priya Raman/).press("Enter");
    await expect(title("Priya Raman")).toBeVisible();
    await expect(row(/Priya Raman/)).toBeFocused();
    expect(await structureFaults(page)).toEqual([]);
    await page.keyboard.press("ArrowUp");
    await page.keyboard.press("Enter");
    await expect(title("Priya Raman")).toBeHidden();
    await row(/Priya Raman/).click();
    await expect(title("Priya Raman")).toBeVisible();

    await page.goBack();
    await expect(title("Priya Raman")).toBeHidden();
    await expect(row(/Priya Raman/)).toBeFocused();
    await page.goForward();

    await tap(page, /^Hand to another/);
    await page.setViewportSize({ width: 600, height: 800 });
    await expect(page.getByRole("grid", { includeHidden: true })).toHaveCount(0);
    await expect(page.getByRole("dialog")).toBeVisible();
    await page.setViewportSize(DESKTOP.viewport);
    await page.keyboard.press("Escape");
    await expect(row(/Priya Raman/)).toHaveAttribute("aria-selected", "true");

    await tap(page, /^Milestones/);
    await expect(page).toHaveURL(/milestones$/);
    await page.reload();
    await button(page, "Add milestone").press("Enter");
    const sheet = page.getByRole("dialog");
    await expect(field(sheet, "Name")).toBeInViewport();
    await page.keyboard.press("Escape");
    await expect(sheet).toBeHidden();
    await expect(button(page, "Add milestone")).toBeFocused();

    await page.goBack();
    await expect(page.getByText("Loan-to-value")).toBeVisible();
    await page.goBack();
    await expect(page.getByRole("radio", { name: /^All/ })).toBeChecked();
});

test("the browser's Back closes a sheet, then turns the wizard back a page", async ({
    people,
    open,
}) => {
    const { borrower } = await people.teamWithLoan({ status: "draft" });
    const page = await open(borrower, "", DESKTOP);
    const title = page.getByRole("heading", { level: 2 }).first();
    async function back() {
        const place = () => page.evaluate("navigation.currentEntry.index");
        const before = await place();
        await page.evaluate("navigation.back().committed.then(() => {})");
        // The app undoes the browser's step, and a second Back must not overtake that.
        await expect.poll(place).toBe(before);
    }
    await tap(page, /^(Continue|Review and submit)/);
    await tap(page, "Edit Income");
    await tap(page, /Brightline Health/);
    await expect(page.getByRole("dialog")).toBeVisible();
    await back();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(page.getByRole("main").getByText("Step 3 of 6")).toBeVisible();
    await back();
    await expect(title).toHaveText("Applying with someone?");
    await expect(page).toHaveURL(/\/application$/);

    await tap(page, "Go back");
    await expect(page.getByRole("tab", { name: "Loan", selected: true })).toBeVisible();
});
