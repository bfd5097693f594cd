import { button, confirm, field, proveAddress } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";
import { freshEmail } from "./support/people";

test("A co-borrower signs up by the invite, follows the loan, and loses it when removed", async ({
    people,
    server,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan({
        sample: "selfEmployedCouple",
        coBorrowerEmail: freshEmail("typo"),
    });
    const params = { id: loan.id };
    const email = freshEmail("noor");

    const first = await open(borrower);
    await button(first, /Noor Haddad.*not signed in/).click();
    await field(first, "Their e-mail").fill(email);
    await button(first, "Send invite").click();
    const card = first.getByTestId("co-borrower-invite");
    await expect(card).toContainText(email);
    await checkScreen(first, "CoBorrower");

    const { code } = await borrower.call("GET /loans/:id/co-borrower", { params });
    const second = await open(null, `invite/${code}`);
    await proveAddress(second, server, email);
    await field(second, "Full name").fill("Noor Haddad");
    await expect(second.getByRole("radio")).toHaveCount(0);
    await button(second, "Create account").click();
    await expect(button(second, "Join the loan")).toBeVisible();
    await second.goto("/app/");
    await expect(button(second, "See the invitation")).toBeVisible();
    await checkScreen(second, "Loan-invited");
    await button(second, "See the invitation").click();
    await expect(second.getByRole("switch", { name: /Share with Luis/ })).not.toBeChecked();
    await checkScreen(second, "Join");
    await button(second, "Join the loan").click();
    await expect(second.getByTestId("next-step")).toContainText("Your turn");
    await expect(card).toContainText("Joined");

    await first.goBack();
    await expect(button(first, /^Your agent/)).toContainText("Noor has not agreed to share");
    await button(second, /^Your agent/).click();
    await second.getByRole("switch", { name: /Share my loan/ }).click();
    await expect(button(first, /^Your agent/)).toContainText("Follows this loan");
    await second.goBack();

    const desk = await open(officer, `loans/${loan.id}`);
    await button(desk, /Noor has signed in/).click();
    await button(desk, "Remove co-borrower").click();
    await confirm(desk, "Remove");
    await expect(second.getByText("No loan yet")).toBeVisible();
    await expect(button(first, /Noor Haddad/)).toHaveCount(0);
});
