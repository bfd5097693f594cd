import { draftLoan } from "../server/src/demo/application";
import { decryptedText, expectStored, holdRequests } from "./support/browser";
import { button, confirm } from "./support/controls";
import { checkScreen, expect, goOffline, restartApp, test } from "./support/fixtures";

test("Acceptance check 1: a new borrower sees the empty state with Start application", async ({
    people,
    open,
}) => {
    const page = await open(await people.borrower());
    await expect(page.getByText("No loan yet")).toBeVisible();
    await checkScreen(page, "Loan-empty");
    await button(page, "Start application").click();
    await expect(page).toHaveURL(/\/app\/application/);
});

test("Acceptance check 10: an agent sees a client's milestones and conditions, and no income", async ({
    people,
    open,
}) => {
    const { agent, officer, borrower, loan } = await people.teamWithLoan();
    const params = { id: loan.id };
    await officer.call("POST /loans/:id/conditions", { params, body: { title: "Termite report" } });
    await people.borrower(agent, "Sam Lee");
    const page = await open(agent, "more");
    const replies: Promise<string>[] = [];
    page.on("response", (reply) => {
        if (/\/(loans|clients)/.test(reply.url()) && !reply.url().includes("/app/"))
            replies.push(reply.text().catch(() => ""));
    });
    await page.getByRole("tab", { name: "Clients" }).click();
    const client = button(page, new RegExp(borrower.user.name)).first();
    await expect(client).toContainText(/\d+ open conditions/);
    await expect(page.getByText("Hasn't applied or shared their loan yet")).toBeVisible();
    await checkScreen(page, "Clients");

    await client.click();
    await expect(page.getByTestId("loan-hero")).toContainText("Now: Processing");
    await expect(button(page, "Upload")).toBeEnabled();
    await expect(button(page, "Request letter").last()).toBeEnabled();
    await checkScreen(page, "LoanHome");

    await button(page, /^Milestones/).click();
    await expect(page.getByTestId("timeline-row")).toHaveCount(6);
    await expect(button(page, "Add milestone")).toHaveCount(0);
    await page.goBack();
    await button(page, /^Conditions/).click();
    await expect(page.getByText("Supporting document").last()).toBeVisible();
    await expect(page.getByText("Termite report").last()).toBeVisible();
    await expect(page.locator("body")).not.toContainText(/salary|debt/i);
    await expectStored(page, agent, "Termite report");
    expect(await decryptedText(page, agent)).not.toMatch(/incomePerMonth|employer|debtRatio/);

    const seen = (await page.locator("body").textContent()) + (await Promise.all(replies)).join();
    expect(seen).toContain("currentMilestone");
    expect(seen).not.toMatch(/income|\b(118,?437|9,?869|58,?400)\b|Brightline|Harbor Visa/i);
});

test("Loan home loads from one route, names the next step, and shows offline", async ({
    demo,
    open,
}) => {
    const borrower = await demo("borrower");
    let page = await open(borrower, "more");
    const release = await holdRequests(page, /^\/(loans|news)/);
    await page.getByRole("tab", { name: "Loan" }).click();
    await expect(page.getByTestId("next-step")).toContainText("Your turn");
    await expect(page.getByTestId("loan-hero")).toContainText("$342,000");
    release();
    await checkScreen(page, "Loan");
    await button(page, /^Where you stand/).click();
    await expect(page.getByTestId("verdict")).toContainText("looks like a fit");
    await checkScreen(page, "Standing");
    await button(page, "Go back").click();
    await button(page, /^Milestones/).click();
    await expect(page.getByText("In progress")).toBeVisible();
    await checkScreen(page, "Milestones");

    await expectStored(page, borrower, "GET /home");
    await goOffline(page);
    page = await restartApp(page);
    await expect(page.getByText("Offline", { exact: true })).toBeVisible();
    await expect(page.getByTestId("loan-hero")).toContainText("$342,000");
});

test("a borrower discards a draft", async ({ people, open }) => {
    const borrower = await people.borrower();
    await draftLoan(borrower, {}, 2);
    const page = await open(borrower);
    await button(page, "Continue application").click();
    await expect(page.getByText("Step 3 of 6").last()).toBeVisible();
    await page.goto("/app/loan");
    await expect(page.getByRole("progressbar", { name: "Steps done" })).toBeVisible();
    await checkScreen(page, "Loan-draft");
    await button(page, "Discard draft").click();
    await confirm(page, "Discard draft");
    await expect(button(page, "Start application")).toBeVisible();
    expect((await borrower.call("GET /loans")).items).toEqual([]);
});

test("a borrower asks to withdraw, and the officer does it", async ({ people, open }) => {
    const { borrower, officer } = await people.teamWithLoan();
    const [home, desk] = [await open(borrower), await open(officer)];
    await button(home, "Ask to withdraw").click();
    await confirm(home, "Ask to withdraw");
    await expect(home.getByTestId("next-step")).toContainText(`With ${officer.user.name}`);

    await button(desk, /Asks to withdraw/).click();
    await button(desk, "Withdraw").click();
    await confirm(desk, "Withdraw loan");
    await expect(home.getByTestId("next-step")).toContainText("The loan was withdrawn");
    await expect(button(home, "Start a new application")).toBeVisible();

    await draftLoan(borrower, {}, 1);
    await home.reload();
    await button(home, /^Past loans/).click();
    await expect(button(home, /Withdrawn/)).toBeVisible();
    await checkScreen(home, "PastLoans");
    await button(home, /Withdrawn/).click();
    await button(home, "History").click();
    await expect(home.getByText("Asked to withdraw the loan")).toBeVisible();
    await checkScreen(home, "LoanHistory");
});
