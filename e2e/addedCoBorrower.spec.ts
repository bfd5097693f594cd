import { sampleApplication } from "@mortgage/core/loan/application/samples";
import type { Page } from "@playwright/test";
import { Borrowing } from "./support/borrowing";
import { decryptedText, expectStored } from "./support/browser";
import { button, field } from "./support/controls";
import { checkScreen, expect, goOffline, goOnline, test } from "./support/fixtures";
import { freshEmail } from "./support/people";
import { agreeAndSign, fillSteps } from "./support/wizard";

function expectHeading(page: Page, name: string): Promise<void> {
    return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

test("A co-borrower who is added after Submit fills in and signs their part, and the officer accepts it", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    const params = { id: loan.id };
    const email = freshEmail("noor");
    const couple = sampleApplication("selfEmployedCouple", { coBorrowerEmail: email });

    const desk = await open(officer, `loans/${loan.id}`);
    await button(desk, "Add a co-borrower").click();
    await field(desk, "Their name").fill("Noor Haddad");
    await field(desk, "Their e-mail").fill(email);
    await button(desk, "Send invite").click();
    await expect(desk.getByTestId("co-borrower-code")).toBeVisible();
    const { code } = await officer.call("GET /loans/:id/co-borrower", { params });
    const profile = { role: "borrower", name: "Noor Haddad", inviteCode: code! } as const;
    const added = await people.signIn(email, profile);

    const hers = await open(added);
    const noor = new Borrowing(hers, { part: "coBorrower" });
    await expect(hers.getByTestId("next-step")).toContainText("Fill in your part");
    await noor.press("Open your part");
    await expectHeading(hers, "Your name and contact");
    await goOffline(hers);
    await fillSteps(noor, couple, [2, 3]);
    await noor.card("account", async () => {
        await noor.choose("Kind of account", "Savings");
        await noor.type("Bank or firm", "Pecan Bank");
        await noor.type("Balance", 18_000);
    });
    await noor.next();
    await expectStored(hers, added, '"page":"properties"');
    await goOnline(hers);
    await hers.reload();
    await expectHeading(hers, "Own any other real estate?");
    await noor.next();
    await noor.next();
    await fillSteps(noor, couple, [6]);
    await expectHeading(hers, "Review, then sign");
    await checkScreen(hers, "AddedPart");
    await noor.press("Sign the application");
    await agreeAndSign(noor, couple.statements.coBorrower!, false);
    await noor.press("Send to the loan officer");
    await expect(hers.getByTestId("next-step")).toContainText("Agree to apply with you");
    await expect.poll(() => decryptedText(hers, added)).not.toMatch(/\b467-?21-?9054\b|\*-8391/);

    const first = await open(borrower);
    await button(first, "Read and agree").click();
    await expect(first.getByTestId("added-part")).toContainText("Has signed and sent");
    await checkScreen(first, "CoBorrower-added");
    await button(first, "Agree to apply with Noor Haddad").click();
    await expect(first.getByTestId("joint-consent")).toContainText("You have agreed");

    await button(desk, "Read their part").click();
    await button(desk, "Send back").click();
    await field(desk, "What to change").fill("Please check your savings.");
    await button(desk, "Send it back").click();
    await expect(hers.getByTestId("next-step")).toContainText("Correct your part");
    const payload = sampleApplication("salaried", { price: 390_000 }).property;
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 1, payload } });
    await expect(hers.getByTestId("next-step")).toContainText("Sign your part again");
    await noor.press("Open your part");
    await expect(hers.getByText("Please check your savings.")).toBeVisible();
    await noor.press("Sign again");
    await noor.type("Signature", "Noor Haddad");
    await noor.next();
    await noor.press("Send to the loan officer");

    await desk.goto(`/app/loans/${loan.id}`);
    await button(desk, "Review the new co-borrower's part").click();
    await expect(desk.getByText("Pecan Bank")).toBeVisible();
    await expect(desk.getByLabel("After this amendment").last()).toContainText("Was $");
    await checkScreen(desk, "AddedPart-officer");
    await button(desk, "Accept").click();
    await expect(button(desk, /Noor has signed in/)).toBeVisible();
    await expect(button(hers, "Upload now")).toBeVisible();
});
