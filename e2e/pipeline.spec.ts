import { readFileSync } from "node:fs";
import { dayOf, formatDay, shiftDay } from "@mortgage/core/time/days";
import { clearConditions } from "../server/src/demo/conditions";
import { giveDisclosures } from "../server/src/demo/disclosures";
import { button, confirm, fill } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";

test("Pipeline opens on what needs the officer, and filters and searches", async ({
    demo,
    open,
}) => {
    const page = await open(await demo("officer"));
    await expect(page.getByRole("radio", { name: /^Needs me \(\d/ })).toBeChecked();
    await expect(button(page, /Hannah O’Rourke.*New application/)).toBeVisible();
    await expect(button(page, /Devon Pryce.*Contract to review/)).toBeVisible();
    await expect(button(page, /Camille Dorsey.*Reply/)).toBeVisible();
    await checkScreen(page, "Pipeline");

    // A real click would scroll to it first.
    const closed = page.getByRole("radio", { name: "Closed (2)" });
    await closed.dispatchEvent("click");
    await expect(closed).toBeInViewport({ ratio: 1 });
    await page.reload();
    await expect(button(page, /Grace Lindqvist/)).toBeVisible();
    await expect(button(page, /Hannah/)).toHaveCount(0);
    await page.getByRole("searchbox").fill("orourke");
    await button(page, /Hannah/).click();
    await expect(page.getByText("Loan-to-value")).toBeVisible();
    await checkScreen(page, "LoanDetail");
});

test("the officer edits milestones, exports, and takes a loan to closed", async ({
    people,
    open,
}) => {
    const { officer, borrower, loan } = await people.teamWithLoan({ status: "submitted" });
    const [page, home] = [await open(officer, `loans/${loan.id}`), await open(borrower)];
    for (const action of ["Start processing", "Mark as sent"]) {
        await button(page, action).click();
        await confirm(page, action);
    }
    await expect(page.getByText("Loan Estimate sent")).toBeVisible();

    await button(page, /^Record verified figures/).click();
    await page.getByLabel("First").fill("611");
    await page.getByLabel("Income a month").fill("9,100");
    await expect(page.getByText("Hard to get with a credit score under 620.")).toBeVisible();
    await checkScreen(page, "VerifiedFigures");
    await button(page, "Save").click();
    await expect(page.getByText(/^611 counts/)).toBeVisible();
    await button(page, /^The figures behind it/).click();
    await expect(button(page, /^Income a month.*9,100, verified/)).toBeVisible();

    await button(page, /^Milestones/).click();
    await button(page, "Add milestone").click();
    await page.getByLabel("Name", { exact: true }).fill("Appraisal");
    await page.getByRole("radio", { name: "3" }).click();
    await checkScreen(page, "Milestones-sheet");
    await button(page, "Save").click();
    await expect(home.getByTestId("loan-hero")).toContainText("Now: Appraisal");
    await button(page, "Complete Appraisal").click();
    await expect(home.getByTestId("loan-hero")).toContainText("3 of 7 done");
    await checkScreen(page, "Milestones-officer");
    await button(page, "Go back").click();

    const download = page.waitForEvent("download");
    await button(page, /^Export as MISMO/).click();
    expect(readFileSync(await (await download).path(), "utf8")).toContain("<LastName>Okafor<");

    await clearConditions(officer, loan.id);
    await giveDisclosures(officer, loan.id);
    await page.reload();
    await expect(page.getByText("All conditions are cleared")).toBeVisible();
    await button(page, "Mark clear to close").click();
    await confirm(page, "Mark clear to close");
    await button(page, "Close loan").click();
    await confirm(page, "Close anyway");
    await expect(home.getByTestId("after-closing")).toContainText("The loan has closed");
    await expect(button(page, "Deny loan")).toHaveCount(0);
});

test("a denial takes reasons, and the borrower reads the notice", async ({ people, open }) => {
    const { officer, borrower, loan } = await people.teamWithLoan();
    const page = await open(officer, `loans/${loan.id}`);
    const body = { verified: { scores: { borrower: [598, 611, 640] } } };
    await officer.call("PUT /loans/:id/verified", { params: { id: loan.id }, body });
    await button(page, "Deny loan").click();
    await page.getByRole("radio", { name: "Yes" }).click();
    await page.getByRole("checkbox", { name: /^Experian/ }).click();
    const pulledOn = shiftDay(dayOf(new Date().toISOString()), -10);
    await fill(page, {
        "Its date": pulledOn.replace(/(\d+)-(\d+)-(\d+)/, "$2/$3/$1"),
        "Provided by": "Experian",
        "Factor 2": "Balances",
    });
    await button(page, "Deny and send notice").click();
    await expect(page.getByText("Give at least one reason")).toBeVisible();
    await page.getByRole("checkbox", { name: "Unable to verify income" }).click();
    await page.getByLabel(/^Another reason/).fill("Reserves are under two months");
    await checkScreen(page, "DenyLoan");
    await button(page, "Deny and send notice").click();
    await confirm(page, "Deny loan");
    await expect(page.getByText("2. Reserves are under two months")).toBeVisible();

    const home = await open(borrower);
    await button(home, "Read the notice").click();
    await expect(home.getByText("1. Unable to verify income")).toBeVisible();
    await expect(home.getByText(`score: 611, on ${formatDay(pulledOn, "long")}`)).toBeVisible();
    await expect(home.getByText("1. Balances")).toBeVisible();
    await checkScreen(home, "DenialNotice");
    const download = home.waitForEvent("download");
    await button(home, "Save as PDF").click();
    expect((await download).suggestedFilename()).toBe("Notice of action taken.pdf");
});

test("a loan is handed over, and `officer remove` hands it back", async ({
    people,
    open,
    server,
}) => {
    const { officer, loan } = await people.teamWithLoan({ status: "submitted" });
    const heir = await people.officer("Robin Vale");
    const page = await open(officer, `loans/${loan.id}`);
    await button(page, "Hand to another officer").click();
    await page.getByRole("radio", { name: heir.user.email }).click();
    await button(page, "Hand over").click();
    await expect(page.getByText("No applications yet")).toBeVisible();

    await server.cli("officer", "remove", "--email", heir.user.email, "--to", officer.user.email);
    await expect(button(page, /Maya Okafor.*New application/)).toBeVisible();
    expect((await heir.attempt("GET /me")).statusCode).toBe(401);
});
