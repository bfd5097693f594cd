import { writeFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { expectStored } from "./support/browser";
import { button } from "./support/controls";
import { checkScreen, expect, goOffline, restartApp, test } from "./support/fixtures";
import type { TestServer } from "./support/server";

const home = (page: Page, name: string) => page.getByRole("button", { name });

function importRows(server: TestServer, ...rows: string[]) {
    const file = test.info().outputPath("homes.csv");
    writeFileSync(
        file,
        ["address,city,state,price,beds,baths,type,status", ...rows, ""].join("\n"),
    );
    return server.cli("listings", "import", file);
}

test("the demo's homes have pictures from our own server, and lead to a letter", async ({
    demo,
    open,
}) => {
    const borrower = await demo("borrower");
    const page = await open(borrower, "listings");
    const picture = page.locator("img[src*=listing-drawings]").first();
    await expect
        .poll(() => picture.evaluate((image: HTMLImageElement) => image.naturalWidth))
        .toBe(1080);
    await checkScreen(page, "Listings");
    await button(page, "Saved searches").click();
    await expect(page.getByText("Up to $400,000 · 3+ beds")).toBeVisible();
    await checkScreen(page, "SavedSearches");

    await button(page, "Go back").click();
    await home(page, "$10,000 lower").click();
    await page.getByRole("radio", { name: "5% down" }).click();
    await expect(page.getByText("Mortgage insurance")).toBeVisible();
    await checkScreen(page, "Listing");
    await button(page, "Request letter").click();
    await expect(page.getByLabel("Purchase price")).toHaveValue(/^\d{3},900$/);
    await button(page, /^(Get letter|Send to loan officer)$/).click();
    await expect
        .poll(async () => {
            const { latest } = await borrower.call("GET /home");
            const params = { id: latest!.loan.id };
            return (await borrower.call("GET /loans/:id/letters", { params })).items[0].address;
        })
        .toMatch(/Larkspur Lane.*, Dublin, OH 43017$/);
});

test("filters narrow the list, and the last results stay with their time when the call fails", async ({
    people,
    open,
    server,
}) => {
    await importRows(
        server,
        "1 Ash Ln,Yarrow,OH,250000,2,1,condo,active",
        "2 Fir Ln,Yarrow,OH,390000,4,2.5,house,active",
        "3 Yew Ln,Yarrow,OH,610000,5,3,house,active",
        "6 Elm Ln,Yarrow,OH,380000,3,2,house,active",
    );
    const borrower = await people.borrower();
    let page = await open(borrower, "listings");
    await page.getByRole("searchbox").fill("yarrow, oh");
    await expect(button(page, "Save search")).toBeVisible();
    await button(page, "Filters").click();
    await page.getByLabel("Lowest price", { exact: true }).fill("500k");
    await page.getByLabel("Highest price", { exact: true }).fill("$400,000");
    await page.getByRole("radio", { name: "3+" }).click();
    await button(page, "Show homes").click();
    await expect(page.getByText("Enter at least the lowest price")).toBeVisible();
    await checkScreen(page, "Listings-filters");
    await page.getByLabel("Lowest price", { exact: true }).fill("");
    await button(page, "Show homes").click();
    await expect(home(page, "3 Yew Ln")).toBeHidden();
    await expect(home(page, "1 Ash Ln")).toBeHidden();
    await expect(home(page, "2 Fir Ln")).toContainText(/No photo.*\$390,000.*4 beds · 2.5 baths/);

    await expect(home(page, "6 Elm Ln")).toBeVisible();
    await importRows(server, "6 Elm Ln,Yarrow,OH,380000,3,2,house,sold");
    await expect(home(page, "6 Elm Ln")).toBeHidden();

    await goOffline(page);
    await page.getByRole("searchbox").fill("Elsewhere");
    const notice = /yarrow, oh · Up to \$400,000 · 3\+ beds. Updated: Today, \d+:\d\d/;
    await expect(page.getByText(notice)).toBeVisible();
    await checkScreen(page, "Listings-offline");
    await expectStored(page, borrower, "2 Fir Ln");
    page = await restartApp(page, "listings");
    await expect(page.getByText(notice)).toBeVisible();
    await expect(home(page, "2 Fir Ln")).toBeVisible();
    await expect(home(page, "6 Elm Ln")).toBeHidden();
    await button(page, "Filters").click();
    await page.getByLabel("Location", { exact: true }).fill("");
    await page.getByLabel("Highest price", { exact: true }).fill("");
    await page.getByRole("radio", { name: "Any" }).first().click();
    await button(page, "Show homes").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await expect(home(page, "6 Elm Ln")).toBeHidden();
});

test("a saved search alerts once for an import, and leads to its homes", async ({
    people,
    open,
    server,
}) => {
    const borrower = await people.borrower();
    const page = await open(borrower, "saved-searches");
    await button(page, "New search").click();
    await page.getByLabel("Location", { exact: true }).fill("Zephyr");
    await button(page, "Save search").click();
    await expect(page.getByRole("dialog")).toBeHidden();
    await importRows(
        server,
        "4 Bay Rd,Zephyr,OH,300000,3,2,house,active",
        "5 Bay Rd,Zephyr,OH,310000,3,2,house,active",
    );
    await page.getByText("2 new homes for your saved search").click();
    await expect(page.getByRole("searchbox")).toHaveValue("Zephyr");
    await expect(home(page, "5 Bay Rd")).toBeVisible();

    await button(page, "Saved").click();
    await button(page, /^Zephyr.*Alerts on/).click();
    await page.getByRole("switch").click();
    await expect
        .poll(async () => (await borrower.call("GET /saved-searches")).items)
        .toMatchObject([{ alerts: false }]);
    await button(page, "Delete").click();
    await button(page, "Delete search").click();
    await expect(page.getByText("No saved searches")).toBeVisible();
});
