import { sampleApplication } from "@mortgage/core/loan/application/samples";
import type { Page } from "@playwright/test";
import { Borrowing } from "./support/borrowing";
import { decryptedText } from "./support/browser";
import { button } from "./support/controls";
import { checkScreen, expect, goOffline, goOnline, test } from "./support/fixtures";
import { freshEmail } from "./support/people";
import { agreeAndSign, fillSteps } from "./support/wizard";

function expectHeading(page: Page, name: string): Promise<void> {
    return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

test("Two borrowers fill in their own parts on two phones, sign in turn, and both get a receipt", async ({
    people,
    open,
}) => {
    const { officer, borrower } = await people.team();
    const { name, email } = borrower.user;
    const couple = sampleApplication("selfEmployedCouple", { name, email });
    const application = sampleApplication("salaried", { name, email });
    const address = freshEmail("noor");
    application.people.coBorrower = { ...couple.people.coBorrower!, email: address };
    application.income.coBorrower = couple.income.coBorrower;
    application.statements.coBorrower = couple.statements.coBorrower;

    const his = await open(borrower, "application");
    const maya = new Borrowing(his, {
        part: "borrower",
        async onFilled(title) {
            if (title === "Applying with someone?") await checkScreen(his, "wizard-invite");
        },
    });
    await fillSteps(maya, application, [1]);
    await goOffline(his);
    await fillSteps(maya, application, [2, 3, 4, 5, 6]);
    await expectHeading(his, "Waiting for Noor");
    await expect(his.getByRole("main").getByText("The invite is waiting to be sent")).toBeVisible();
    await goOnline(his);
    const code = /Code (\S+)/.exec(
        await his.getByRole("main").getByTestId("co-borrower-code").innerText(),
    )![1];

    const profile = { role: "borrower", name: "Noor Haddad", inviteCode: code } as const;
    const coBorrower = await people.signIn(address, profile);
    const hers = await open(coBorrower);
    const progress = his.getByRole("main").getByTestId("other-borrower");
    await expect(progress).toContainText("DetailsTo do");
    await expect(hers.getByRole("main").getByTestId("other-borrower")).toContainText(
        "DeclarationsDone",
    );
    await checkScreen(hers, "Loan-joint-draft");
    await button(his, "Remind Noor").click();
    await expect
        .poll(async () => (await coBorrower.call("GET /notifications/inbox")).items)
        .toContainEqual(expect.objectContaining({ title: "Maya is waiting for your part" }));

    const noor = new Borrowing(hers, { part: "coBorrower" });
    await noor.press("Continue application");
    await expectHeading(hers, "Your name and contact");
    await fillSteps(noor, application, [2, 3]);
    await expect(progress).toContainText("DetailsDoneIncomeDoneDeclarationsTo do");
    await checkScreen(his, "Application-waiting");
    await expect(hers.getByText("Lone Star Credit Union")).toBeVisible();
    for (let page = 0; page < 4; page++) await noor.next();
    await fillSteps(noor, application, [6]);

    await expectHeading(his, "Ready to sign");
    await maya.press("Sign the application");
    await agreeAndSign(maya, { jointApplication: true, signature: name }, true);
    await expectHeading(his, "Waiting for Noor to sign");
    // A single buyer takes 63 and 25. The invite is three fields, the joint consent and coming back to sign.
    expect([maya.taps, maya.typedFields]).toEqual([63 + 2, 25 + 3]);

    await expect(hers.getByRole("main").getByTestId("other-borrower")).toContainText(
        "SignatureDone",
    );
    await noor.press("Edit Debts");
    await noor.press(/^Harbor Visa/);
    await noor.field("Balance").fill("2400");
    await noor.press("Save debt");
    await noor.next();
    await expect(his.getByRole("main").getByText("Your signature has lapsed")).toBeVisible();
    await noor.press("Sign the application");
    await agreeAndSign(noor, application.statements.coBorrower!, true);
    await expect(progress).toContainText("SignatureDone");
    await maya.press("Sign again");
    await maya.type("Signature", name);
    await maya.next();

    for (const page of [his, hers]) await expectHeading(page, "Ready to submit");
    await expect(his.getByRole("main").getByTestId("sync-status")).toHaveText("Saved");
    expect(await decryptedText(his, borrower)).not.toMatch(/\*-9054/);
    expect(await decryptedText(hers, coBorrower)).not.toMatch(/\*-8391/);
    await noor.press("Submit application");
    for (const page of [his, hers]) await expectHeading(page, "What happens next");
    const [loan] = (await officer.call("GET /loans")).items;
    expect(loan).toMatchObject({ coBorrowerName: "Noor Haddad", agentConsent: true });
});
