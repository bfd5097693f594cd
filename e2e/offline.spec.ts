import type { Page } from "@playwright/test";
import { say } from "../server/test/messages";
import { checkScreen, expect, goOffline, goOnline, storedText, test } from "./support/fixtures";
import { expectStored } from "./support/browser";
import { proveAddress } from "./support/controls";

test("an expired sign-in keeps unsent work for its owner, and signing out wipes it", async ({
    people,
    open,
    server,
}) => {
    const officer = await people.officer();
    const borrower = await people.borrower(officer);
    const { email, id: userId } = borrower.user;
    const { id } = await borrower.call("POST /loans", { body: {} });
    const page = await open(borrower, `loans/${id}/messages`);
    await expect(page.getByRole("heading", { name: "No messages yet" })).toBeVisible();
    await goOffline(page);
    await page.getByLabel("Message", { exact: true }).fill("Written in a tunnel");
    await page.getByRole("button", { name: "Send", exact: true }).click();
    await borrower.call("POST /auth/sign-out", { body: { everywhere: true } });
    await goOnline(page);

    await proveAddress(page, server, email, 1);
    await expect
        .poll(async () => (await officer.call("GET /threads")).items[0]?.latest?.preview)
        .toBe("Written in a tunnel");

    await page.goto("/app/more");
    expect(await storedText(page)).toContain(userId);
    await page.getByRole("button", { name: "Sign out" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
    await expect(page.getByLabel("E-mail address", { exact: true })).toBeVisible();
    await expect.poll(() => storedText(page)).not.toContain(userId);
});

test("a sign-in that runs out in the wizard comes back to the same field, for its owner alone", async ({
    people,
    open,
    server,
}) => {
    const { borrower } = await people.teamWithLoan({ status: "draft" });
    const { email } = borrower.user;
    const page = await open(borrower, "application?step=2");
    const middleName = page.getByLabel("Middle name", { exact: true });
    await expect(middleName).toBeVisible();
    await goOffline(page);
    await middleName.fill("Adaeze");
    await borrower.call("POST /auth/sign-out", { body: { everywhere: true } });
    await goOnline(page);

    const address = page.getByLabel("E-mail address", { exact: true });
    await expect(address).toHaveValue("");
    await expect(page).toHaveTitle("Home Loans");
    const other = await people.borrower();
    await proveAddress(page, server, other.user.email, 1);
    await expect(page.getByRole("tab", { name: "Loan", selected: true })).toBeVisible();
    await other.call("POST /auth/sign-out", { body: { everywhere: true } });
    await page.reload();

    await proveAddress(page, server, email, 1);
    await expect(middleName).toHaveValue("Adaeze");
    await expect(page.getByTestId("sync-status")).toHaveText("Saved");
});

test("a second tab waits its turn, and takes over the first one's unsent answers", async ({
    people,
    open,
}) => {
    const { borrower } = await people.teamWithLoan({ status: "draft" });
    const first = await open(borrower, "application?step=2");
    const middleName = (page: Page) => page.getByLabel("Middle name", { exact: true });
    const useHere = (page: Page) => page.getByRole("button", { name: "Use it here" });
    await expect(middleName(first)).toBeVisible();
    await goOffline(first);
    const second = await first.context().newPage();
    await second.goto("/app/application");
    await expect(useHere(second)).toBeVisible();
    await checkScreen(second, "another-tab");

    await middleName(first).fill("Adaeze");
    await useHere(second).click();
    await expect(middleName(second)).toHaveValue("Adaeze");
    await middleName(second).fill("Adaeze Ngozi");
    await useHere(first).click();
    await expect(middleName(first)).toHaveValue("Adaeze Ngozi");

    await second.reload();
    await expect(useHere(second)).toBeVisible();
    await first.close();
    await expect(middleName(second)).toHaveValue("Adaeze Ngozi");
});

test("signing out offline ends the sign-in on the server once it can be reached", async ({
    people,
    open,
}) => {
    const borrower = await people.borrower(await people.officer());
    const status = async () => (await borrower.attempt("GET /me")).statusCode;
    const page = await open(borrower, "more");
    await expect(page.getByRole("button", { name: "Sign out" })).toBeVisible();
    await goOffline(page);
    await page.getByRole("button", { name: "Sign out" }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
    await expect(page.getByLabel("E-mail address", { exact: true })).toBeVisible();
    expect(await status()).toBe(200);
    await page.route("**/auth/revoke", (route) => route.abort(), { times: 1 });
    await goOnline(page);
    await expect.poll(status).toBe(401);
});

test("with the server down the app opens from its copy, and recovers by itself", async ({
    people,
    open,
    server,
}) => {
    const officer = await people.officer();
    const borrower = await people.borrower(officer);
    const { id } = await borrower.call("POST /loans", { body: {} });
    await say(officer, id, "Before the outage");
    const page = await open(borrower, "messages");
    await expect(page.getByText("Dana: Before the outage")).toBeVisible();
    await goOffline(page);
    await goOnline(page);
    await expectStored(page, borrower, "Before the outage");

    await server.kill();
    try {
        await page.reload();
        await expect(page.getByText("Offline", { exact: true })).toBeVisible();
        await expect(page.getByText("Dana: Before the outage")).toBeInViewport();
        await expect(page.locator("#root")).toHaveCSS("height", "844px");
    } finally {
        await server.start();
    }
    await say(officer, id, "After the outage");
    await expect(page.getByText("Dana: After the outage")).toBeVisible();
    await expect(page.getByText("Offline", { exact: true })).toBeHidden();
});
