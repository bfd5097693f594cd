import { checkScreen, expect, test } from "./support/fixtures";

test("an event raises a toast and the bell's count, and a tap opens its screen", async ({
    open,
    people,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    const params = { id: loan.id };
    const ask = (title: string) =>
        officer.call("POST /loans/:id/conditions", { params, body: { title, detail: "" } });
    await borrower.call("POST /notifications/read", { body: {} });
    await ask("Bank statement");
    const page = await open(borrower, "more");

    const bell = page.getByRole("button", { name: /^Notifications/ });
    const toast = page.getByTestId("toast");
    await expect(bell).toHaveAccessibleName("Notifications, 1 unread");
    await expect(toast).toHaveText("");

    await ask("Gift letter");
    await expect(bell).toHaveAccessibleName("Notifications, 2 unread");
    await toast.getByRole("button").click();
    await expect(page).toHaveURL(new RegExp(`${loan.id}/conditions`));
    await page.goBack();
    await expect(bell).not.toHaveAccessibleName("Notifications, 2 unread");
    await borrower.call("POST /notifications/read", { body: {} });

    await page.getByRole("switch", { name: "Alerts" }).click();
    await expect.poll(async () => (await borrower.call("GET /me")).pushEnabled).toBe(false);
    await ask("Homeowner's insurance");
    await officer.call("POST /loans/:id/messages", { params, body: { body: "Nearly there." } });
    await expect(bell).toHaveAccessibleName("Notifications, 2 unread");
    await expect(toast).toHaveText("");

    await bell.click();
    const unread = page.getByRole("button", { name: /^Unread/ });
    await expect(unread).toHaveCount(2);
    await checkScreen(page, "Notifications");
    await unread.first().click();
    await expect(page.getByRole("main").getByText("Nearly there.").last()).toBeVisible();
    await page.goBack();
    await page.getByRole("button", { name: "Mark all read" }).click();
    await expect(unread).toHaveCount(0);
});
