import { becomeIdle } from "./support/browser";
import { button, field } from "./support/controls";
import { checkScreen, expect, goOffline, storedText, test } from "./support/fixtures";

test("the profile and password are changed, and typing is not lost unasked", async ({
    open,
    people,
}) => {
    const borrower = await people.borrower();
    const page = await open(borrower, "more");
    await expect(button(page, "Profile, Maya Okafor")).toBeVisible();
    await checkScreen(page, "More");

    await button(page, "Profile, Maya Okafor").click();
    await field(page, "Phone").fill("+1 512.555.0142");
    await field(page, "Full name").fill("Maya Okafor-Reyes");
    await expect(field(page, "Phone")).toHaveValue("(512) 555-0142");
    await checkScreen(page, "Profile");
    await button(page, "Go back").click();
    await checkScreen(page, "confirm");
    await button(page, "Keep editing").click();
    await button(page, "Save").click();
    await expect(button(page, "Profile, Maya Okafor-Reyes")).toBeVisible();
    expect((await borrower.call("GET /me")).phone).toBe("5125550142");

    await button(page, "Set a password").click();
    await field(page, "New password").fill("short");
    await button(page, "Save").click();
    await expect(page.getByRole("alert")).toHaveText("Use at least 10 characters");
    await checkScreen(page, "Password");
    await field(page, "New password").fill("three tall pines");
    await button(page, "Save").click();
    await button(page, "Change password").click();
    await expect(field(page, "New password")).toBeVisible();
    await expect(field(page, "Current password")).toBeHidden();
    await button(page, "Go back").click();

    await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
    await button(page, "Share the app").click();
    await expect(page.getByTestId("toast")).toHaveText("Link copied");
    expect(await page.evaluate(() => navigator.clipboard.readText())).toContain("/app/");

    await button(page, "Legal").click();
    await expect(page.getByText("Equal Housing Opportunity")).toBeVisible();
    await expect(page.getByText("NMLS 300400")).toBeVisible();
    await checkScreen(page, "Legal");
    await page.goBack();
    await expect(page).toHaveURL(/\/app\/more$/);
});

test("settings are kept, and one that cannot be saved moves back", async ({ open, people }) => {
    const borrower = await people.borrower();
    const page = await open(borrower, "more");
    await page.getByRole("radio", { name: "Dark" }).click();
    await page.getByRole("switch", { name: "E-mail" }).click();
    await expect.poll(async () => (await borrower.call("GET /me")).emailEnabled).toBe(false);

    await page.reload();
    await expect(page.getByRole("radio", { name: "Dark" })).toBeChecked();
    await expect(page.getByRole("main")).toHaveCSS("background-color", "rgb(21, 19, 15)");
    await expect(page.getByRole("switch", { name: "E-mail" })).not.toBeChecked();

    await goOffline(page);
    await page.getByRole("switch", { name: "Alerts" }).click();
    await expect(page.getByTestId("toast")).toHaveText(/offline/);
    await expect(page.getByRole("switch", { name: "Alerts" })).toBeChecked();
});

test("signing out asks, ends the sign-in and wipes the phone", async ({ open, people }) => {
    const borrower = await people.borrower();
    const page = await open(borrower, "more");
    await button(page, "Sign out").click();
    await page.getByRole("dialog").getByRole("button", { name: "Sign out" }).click();
    await expect(field(page, "E-mail address")).toBeVisible();
    await expect(page).toHaveURL(/\/app\/$/);
    await expect.poll(() => storedText(page)).not.toContain(borrower.user.id);
    await expect(borrower.call("GET /me")).rejects.toThrow(/401/);
});

test("the officer edits the lender's details, which a borrower cannot open", async ({
    open,
    people,
}) => {
    const officer = await people.officer();
    const page = await open(officer, "more");
    await page.getByRole("button", { name: "Lender details" }).click();
    await expect(field(page, "Lender's name")).toHaveValue("Prairie Home Lending");
    await checkScreen(page, "Lender");
    await field(page, "Lender's address").fill("410 Elm Street, Springfield, IL 62701");
    const { lender, revision: baseRevision } = await officer.call("GET /lender");
    const colleagues = { body: { ...lender!, nmls: "7654321", baseRevision } };
    await officer.call("PUT /lender", colleagues);
    await expect(officer.call("PUT /lender", colleagues)).rejects.toThrow("have changed since");
    await expect(page.getByText("The NMLS id is now 7654321.")).toBeVisible();
    await button(page, "Save").click();
    await expect(page.getByTestId("toast")).toHaveText("Lender details saved");
    expect((await officer.call("GET /lender")).lender).toMatchObject({
        address: expect.stringMatching(/^410 Elm/),
        nmls: "7654321",
    });
    await officer.call("PUT /lender", { body: lender! });

    const other = await open(await people.borrower(), "more/lender");
    await expect(other.getByRole("tab", { name: "Loan", selected: true })).toBeVisible();
});

test("an account is deleted once its loan is finished, and is told what stays", async ({
    open,
    people,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    const page = await open(borrower, "more/delete-account");
    await expect(page.getByText("Your loan is still open")).toBeVisible();

    await officer.call("PATCH /loans/:id", {
        params: { id: loan.id },
        body: { status: "withdrawn" },
    });
    await expect(page.getByText(/at least 25 months/)).toBeVisible();
    await checkScreen(page, "DeleteAccount");
    await button(page, "Delete my account").click();
    await button(page, "Delete for good").click();
    await expect(field(page, "E-mail address")).toBeVisible();
    await expect(borrower.call("GET /me")).rejects.toThrow(/401/);
});

test("a tab that was left or is drawn ahead is out of the keyboard's reach, and Back returns the focus in the chosen one", async ({
    open,
    people,
}) => {
    const page = await open(await people.borrower());
    const start = page.getByRole("button", { name: /^Start/, includeHidden: true }).first();
    await start.focus();
    await becomeIdle(page);
    const signOut = page.getByRole("button", { name: "Sign out", includeHidden: true });
    await signOut.focus();
    await expect(start).toBeFocused();
    await expect(page.getByRole("main")).toHaveCount(1);
    await page.getByRole("tab", { name: "More" }).click();
    await start.focus();
    await expect(start).not.toBeFocused();

    await button(page, "Profile, Maya Okafor").press("Enter");
    await button(page, "Go back").press("Enter");
    await expect(button(page, "Profile, Maya Okafor")).toBeFocused();
});
