import type { Route } from "@playwright/test";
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

    await page.getByLabel("Title", { exact: true }).fill("Rates fel");
    const loseReply = (route: Route) => route.fetch().then(() => route.abort());
    await page.route("**/news", loseReply, { times: 1 });
    await page.getByRole("button", { name: "Publish" }).click();
    await expect(reader.getByRole("heading", { name: "Rates fel", exact: true })).toBeVisible();
    await page.getByLabel("Title", { exact: true }).fill("Rates fell");
    await page.getByRole("button", { name: "Publish" }).click();

    await expect(reader.getByRole("heading", { name: "Rates fell" })).toBeVisible();
    const { items } = await officer.call("GET /news");
    expect(items).toHaveLength(1);
    await expect(reader.getByText("<b>Not bold</b>")).toBeVisible();
    await expect(reader.getByRole("link")).toHaveText(["the guide"]);
    await expect(reader.getByRole("button", { name: /^Edit/ })).toHaveCount(0);
    await checkScreen(reader, "NewsList");

    await reader.goto("/app/loan");
    await tap(reader, /Rates fell/);
    await expect(reader.getByRole("link")).toHaveText(["the guide"]);
    await checkScreen(reader, "NewsPost");

    await expect(page.getByRole("button", { name: "Edit Rates fell" })).toBeVisible();
    await checkScreen(page, "News");
    await page.getByRole("button", { name: "Edit Rates fell" }).click();
    await page.getByLabel("Title", { exact: true }).fill("Rates fell again");
    const params = { id: items[0].id };
    await officer.call("PATCH /news/:id", { params, body: { body: "From the desk" } });
    await expect(page.getByLabel("Post", { exact: true })).toHaveValue("From the desk");
    await checkScreen(page, "NewsEditor-changed");
    await page.getByRole("button", { name: "Save changes" }).click();
    await page.getByRole("button", { name: "Edit Rates fell again" }).click();
    await expect(reader.getByRole("heading", { name: "Rates fell again" })).toBeVisible();
    await expect(reader.getByText("From the desk")).toBeVisible();

    await page.getByRole("button", { name: "Delete", exact: true }).click();
    await page.route(`**/news/${params.id}`, (route) =>
        route.request().method() === "DELETE" ? loseReply(route) : route.continue(),
    );
    await page.getByRole("button", { name: "Delete post" }).click();
    await expect(page.getByText("No news yet")).toBeVisible();
    await expect(reader.getByText("This post is no longer here")).toBeVisible();
    await checkScreen(reader, "NewsPost-gone");
    await tap(reader, "All news");
    await expect(reader.getByText("No news yet")).toBeVisible();
});
