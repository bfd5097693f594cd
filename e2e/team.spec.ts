import { button, fill } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";
import { freshEmail, makeLoan } from "./support/people";

test("a processor is added and put on a loan, and the loan is handed over", async ({
    people,
    open,
}) => {
    const officer = await people.signIn("first@example.com");
    const heir = await people.officer("Robin Vale");
    const borrower = await people.borrower(officer, "Ines Duarte");
    const loan = await makeLoan({ officer, borrower });
    const email = freshEmail("Pat Okafor");

    const page = await open(officer, "more/team");
    await button(page, "Add to the staff").click();
    await page.getByRole("radio", { name: /^Processor/ }).click();
    await fill(page, { "Full name": "Pat Okafor", "E-mail": email });
    await page.getByRole("dialog").getByRole("button", { name: "Add", exact: true }).click();
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await button(page, "Add a teammate").click();
    await page.getByRole("radio", { name: email }).click();
    await button(page, "Add teammate").click();
    await expect(button(page, /Pat Okafor.*For good/)).toBeVisible();
    await checkScreen(page, "Team");

    const home = await open(borrower);
    await button(home, /^Pat Okafor is on the loan's team/).click();
    await expect(button(home, "E-mail Pat Okafor")).toBeVisible();
    await checkScreen(home, "LoanTeam");

    const desk = await open(await people.signIn(email), `loans/${loan.id}`);
    await expect(button(desk, /^Loan team/)).toBeVisible();
    await expect(button(desk, /Approve|Deny|Letter limits|Record the terms|Hand to/)).toHaveCount(
        0,
    );

    await button(page, /^Hand loans over/).click();
    await page.getByRole("checkbox", { name: /Ines Duarte/ }).click();
    await checkScreen(page, "Handover");
    await button(page, "Hand over 1 loan").click();
    await page.getByRole("radio", { name: heir.user.email }).click();
    await button(page.getByRole("dialog"), "Hand over").click();
    await expect(desk.getByText("This loan is no longer with you")).toBeVisible();
    await expect(button(home, "E-mail Robin Vale")).toBeVisible();
});
