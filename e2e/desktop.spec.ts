import { DESKTOP } from "./support/browser";
import { button, field, tap } from "./support/controls";
import { expect, test } from "./support/fixtures";

test("on a desktop an officer works by keyboard and mouse, and Back and reload keep the place", async ({
    demo,
    open,
}) => {
    const page = await open(await demo("officer"), "pipeline?view=all", DESKTOP);
    const card = button(page, /Priya Raman/);
    const { x, width } = (await card.boundingBox())!;
    expect(width).toBeLessThanOrEqual(680);
    expect(x + width / 2).toBeCloseTo(640, -1);

    await card.press("Enter");
    await expect(page.getByRole("heading", { level: 1, name: "Priya Raman" })).toBeFocused();
    await expect(page.getByTestId("loan-hero")).toBeVisible();
    await page.mouse.move(100, 400);
    await page.mouse.wheel(0, 5000);
    await expect(button(page, "Deny loan")).toBeInViewport();

    await page.goBack();
    await expect(card).toBeFocused();
    await page.goForward();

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
