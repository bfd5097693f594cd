import { tap } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";

const BODY = `Down an **eighth** this week. <b>Not bold</b>

## What to do

- Ask about a lock
- Read [the guide](https://example.com/guide), not [this](http://example.com)`;

test("the officer previews, publishes, edits and deletes a post that a borrower reads", async ({
    people,
    open,
}) => {
    const officer = await people.officer();
    const reader = await open(await people.borrower(officer), "news");
    await expect(reader.getByText("No news yet")).toBeVisible();

    const page = await open(officer);
    await page.getByRole("tab", { name: "News" }).click();
    await page.getByRole("button", { name: "Write a post" }).click();
    await page.getByRole("button", { name: "Publish" }).click();
    await expect(page.getByText("Enter a title")).toBeVisible();
    await page.getByLabel("Title", { exact: true }).fill("Rates fell");
    await page.getByLabel("Post", { exact: true }).fill(BODY);
    await expect(page.getByRole("heading", { name: "What to do" })).toBeVisible();
    await checkScreen(page, "NewsEditor");

    await page.getByRole("button", { name: "Go back" }).click();
    await page.getByRole("button", { name: "Keep editing" }).click();
    await page.getByRole("button", { name: "Publish" }).click();

    await expect(reader.getByRole("heading", { name: "Rates fell" })).toBeVisible();
    await expect(reader.getByText("<b>Not bold</b>")).toBeVisible();
    await expect(reader.getByRole("link")).toHaveText(["the guide"]);
    await expect(reader.getByRole("button", { name: /^Edit/ })).toHaveCount(0);
    await checkScreen(reader, "NewsList");

    await reader.goto("/app/loan");
    await tap(reader, /Rates fell/);
    await expect(reader.getByRole("link")).toHaveText(["the guide"]);
    await checkScreen(reader, "NewsPost");
    await reader.goto("/app/news");

    await expect(page.getByRole("button", { name: "Edit Rates fell" })).toBeVisible();
    await checkScreen(page, "News");
    await page.getByRole("button", { name: "Edit Rates fell" }).click();
    await page.getByLabel("Title", { exact: true }).fill("Rates fell again");
    await page.getByRole("button", { name: "Save changes" }).click();
    await page.getByRole("button", { name: "Edit Rates fell again" }).click();
    await reader.reload();
    await expect(reader.getByRole("heading", { name: "Rates fell again" })).toBeVisible();

    await page.getByRole("button", { name: "Delete", exact: true }).click();
    await page.getByRole("button", { name: "Delete post" }).click();
    await expect(page.getByText("No news yet")).toBeVisible();
    await reader.reload();
    await expect(reader.getByText("No news yet")).toBeVisible();
});
