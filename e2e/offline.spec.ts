import { say } from "../server/test/messages";
import { codeFor } from "./support/people";
import { expect, goOffline, goOnline, storedText, test } from "./support/fixtures";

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

    await page.getByLabel("E-mail address", { exact: true }).fill(email);
    await page.getByRole("button", { name: "Send me a code" }).click();
    await page.getByLabel("Six-digit code").fill(await codeFor(server, email, 1));
    await page.getByRole("button", { name: "Continue" }).click();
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
    await expect.poll(() => storedText(page)).toContain("/cache");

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
