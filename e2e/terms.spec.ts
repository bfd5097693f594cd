import { shiftDay } from "@mortgage/core/time/days";
import { estimatePdf } from "../server/test/estimates";
import { button, confirm, field, fill, pickFiles, tap } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";

test("the officer records terms, the borrower locks them, and the Closing Disclosure is compared", async ({
    people,
    open,
}) => {
    const { officer, borrower, loan } = await people.teamWithLoan();
    const params = { id: loan.id };
    const [desk, phone] = await Promise.all([open(officer, `loans/${loan.id}`), open(borrower)]);

    await tap(desk, /^Record the terms/);
    await fill(desk, { Rate: "6,25", Points: "0.5", Underwriting: "995", Appraisal: "$575" });
    await fill(desk, { "Tax a year": "4200", "Insurance a year": "1800" });
    await tap(desk, /^Add a line to C/);
    await field(desk, "Amount").fill("120");
    await tap(desk, "Save");
    await expect(desk.getByRole("alert")).toContainText("Name this line");
    await field(desk, "Name").fill("Pest inspection");
    await checkScreen(desk, "TermsEditor");
    await tap(desk, "Save");

    const card = phone.getByTestId("terms");
    await expect(card).toContainText(
        /could be higher.*6.25% rate.*Floating.*\$2,748.25.*\$45,090.70/,
    );
    await card.click();
    await tap(phone, "Ask to lock");
    await confirm(phone, "Send request");
    await expect(button(phone, "Take back the request")).toBeVisible();

    const { today } = await officer.call("GET /loans/:id/timeline", { params });
    const body = { closingDate: shiftDay(today, 40) };
    await officer.call("PUT /loans/:id/closing", { params, body });
    await tap(desk, /^Answer the request to lock/);
    await expect(desk.getByTestId("lock")).toContainText("asked to lock 6.25% with 0.5 points");
    await tap(desk, "Lock the rate");
    await desk.getByRole("radio", { name: "30 days" }).click();
    await tap(desk, "Lock it");
    await expect(phone.getByTestId("lock")).toContainText(/Locked until.*ends before the loan/);
    await tap(phone, /^Closing costs, line by line/);
    await expect(phone.getByTestId("cost-lines")).toContainText("Pest inspection$120.00");
    await checkScreen(phone, "Terms");
    await tap(desk, "Extend");
    await desk.getByRole("radio", { name: "+15 days" }).click();
    await tap(desk, "Save the lock");
    await expect(phone.getByTestId("lock")).toContainText("The rate and points hold");

    const give = (kind: "loan_estimate" | "closing_disclosure") =>
        officer.call("POST /loans/:id/disclosures", {
            params,
            body: { kind, by: "hand", sentOn: today },
        });
    await give("loan_estimate");
    await expect(desk.getByTestId("lock")).toContainText("The rate and points hold");
    await tap(desk, "Edit the terms");
    await fill(desk, { Rate: "6.5", Appraisal: "625" });
    await tap(desk, "Save");
    await expect(desk.getByRole("alert")).toContainText("Tell the borrower why");
    await field(desk, "Rate").fill("6.25");
    await tap(desk, "Save");
    await expect(button(desk, "Edit the terms")).toBeVisible();
    await give("closing_disclosure");
    await tap(desk, /^Closing Disclosure beside the estimate/);
    await expect(desk.getByText("$50.00 beyond tolerance")).toBeVisible();
    await expect(desk.getByRole("group", { name: /^Appraisal/ })).toContainText(
        "$575.00$625.00$50.00 more",
    );
    await checkScreen(desk, "TermsChanges");

    await tap(phone, "Compare with other loans");
    await expect(phone.getByTestId("loan-heads")).toContainText(/^Your loan\$[\d,]+\$2,748\/mo/);

    await tap(phone, "Add a lender's estimate");
    const rival = Buffer.from(await (await estimatePdf({}, [1, 3])).arrayBuffer());
    await pickFiles(phone, { "rival.pdf": rival }, "Choose PDF or photos");
    await expect(phone.getByText("Page 2 wasn't found")).toBeVisible();
    await field(phone, "Origination charges").fill("2,950");
    await checkScreen(phone, "Compare");
    await tap(phone, "Add to the comparison");
    await expect(phone.getByTestId("loan-heads")).toContainText(/^Your loan.*Juniper Bank/);

    await desk.goto(`/app/loans/${loan.id}/disclosures`);
    await tap(desk, "Send document");
    await pickFiles(desk, { "theirs.pdf": rival });
    await expect(desk.getByRole("alert")).toContainText("and nobody on this loan");
    await desk.getByRole("radio", { name: "Something else" }).click();
    await tap(desk, "Send anyway");
    await confirm(desk, "Send it");
    await tap(desk, "Take it back");
    await expect(button(desk, "Take it back")).toBeHidden();
});
