import { readFileSync } from "node:fs";
import { dayAsTyped } from "@mortgage/core/text/dates";
import { shiftDay } from "@mortgage/core/time/days";
import { giveDisclosures } from "../server/src/demo/disclosures";
import { advanceLoan } from "../server/src/demo/loans";
import { button, confirm, fill, tap } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";

test("the officer arranges the closing, everyone follows their dates, and the waits hold it", async ({
    people,
    open,
}) => {
    const { officer, borrower, agent, loan } = await people.teamWithLoan();
    const params = { id: loan.id };
    await advanceLoan(officer, loan.id, "clear_to_close");
    const { today } = await officer.call("GET /loans/:id/timeline", { params });
    const desk = await open(officer, `loans/${loan.id}`);
    const phone = await open(borrower);
    await expect(desk.getByText(/The Closing Disclosure has not been given to Maya/)).toBeVisible();
    await expect(button(desk, "Close loan")).toBeDisabled();

    await tap(desk, /^Closing.*Set its date/);
    await fill(desk, { "Closing date": dayAsTyped(shiftDay(today, 999)) });
    await expect(desk.getByText(/Check the year/)).toBeVisible();
    await fill(desk, { "Closing date": dayAsTyped(shiftDay(today, 3)), Time: "2:30" });
    await fill(desk, { Place: "Acme Title, 1 Elm Street, Springfield" });
    await expect(desk.getByText("This closing date is too soon")).toBeVisible();
    await expect(desk.getByText("Add AM or PM")).toBeVisible();
    await checkScreen(desk, "ArrangeClosing");
    await fill(desk, { "Closing date": dayAsTyped(shiftDay(today, 20)), Time: "2:30pm" });
    await fill(desk, { "Number to call": "217 555 0100" });
    await tap(desk, "Save");

    await expect(phone.getByTestId("closing")).toContainText(/at 2:30 PM.*Acme Title.*photo ID/s);
    await expect(button(phone, "Call (217) 555-0100")).toBeVisible();
    await expect(phone.getByTestId("next-step")).toHaveCount(0);
    await checkScreen(phone, "Loan-closing");
    await phone.getByTestId("dates").click();
    await expect(phone.getByTestId("date").last()).toContainText("First payment");
    await checkScreen(phone, "Dates");
    const download = phone.waitForEvent("download");
    await tap(phone, "Add to calendar");
    expect(readFileSync(await (await download).path(), "utf8")).toContain("T143000");
    await tap(phone, "Go back");

    const agents = await open(agent, `loans/${loan.id}`);
    await expect(agents.getByTestId("closing")).toContainText("Acme Title");
    await expect(agents.getByText("Cash to close")).toHaveCount(0);

    await giveDisclosures(officer, loan.id);
    await tap(desk, "Close loan");
    await expect(desk.getByRole("dialog")).toContainText("The closing is set for");
    await confirm(desk, "Close anyway");
    await expect(phone.getByTestId("after-closing")).toContainText("First payment due");
    await checkScreen(phone, "Loan-closed");
});
