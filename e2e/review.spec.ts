import { samplePdf } from "../server/src/demo/sampleDocuments";
import { expectStored } from "./support/browser";
import { button } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";
import { makeLoan } from "./support/people";

test("an officer nudges a lead, leaves a note, and reviews two loans' files in one queue", async ({
    people,
    open,
}) => {
    const { officer, borrower, loan } = await people.teamWithLoan();
    const other = await people.borrower(officer, "Ines Duarte");
    const otherLoan = await makeLoan({ officer, borrower: other });
    await people.borrower(officer, "Theo Marsh");
    for (const [who, { id: loanId }, title] of [
        [borrower, loan, "First"],
        [other, otherLoan, "Second"],
    ] as const)
        await who.call("POST /documents", { form: { loanId, file: await samplePdf({ title }) } });
    const desk = await open(officer, `loans/${loan.id}/notes`);
    await desk.getByLabel("New note").fill("Called the appraiser");
    await expectStored(desk, officer, "Called the appraiser");
    await desk.reload();
    await button(desk, "Add note").click();
    await expect(button(desk, /^Remove your note/)).toBeVisible();
    await checkScreen(desk, "Notes");
    await button(desk, "Go back").click();

    await button(desk, "Leads").click();
    await button(desk, /Theo Marsh.*Not started/).click();
    await button(desk, "Send a nudge").click();
    await expect(button(desk, /Theo Marsh.*Nudged/)).toBeVisible();
    await checkScreen(desk, "Leads");
    await button(desk, "Go back").click();

    const opened = (title: string) =>
        expect(desk.getByRole("img", { name: `${title}.pdf, page 1` })).toBeVisible();
    await button(desk, "Review 2 files").click();
    await opened("First");
    await expect(button(desk, "Accept")).toBeEnabled();
    await desk.keyboard.down("a");
    await opened("Second");
    await expect(button(desk, "Accept")).toBeEnabled();
    // Still held, so this is a repeat.
    await desk.keyboard.down("a");
    await desk.keyboard.up("a");
    await checkScreen(desk, "ReviewQueue");
    await desk.keyboard.press("r");
    await desk.getByLabel("Reason", { exact: true }).pressSequentially("Use a sharp scan");
    await desk.keyboard.press("Enter");
    await expect(desk.getByText("Nothing left to review")).toBeVisible();

    await desk.keyboard.press("u");
    await opened("Second");
    await desk.keyboard.press("s");
    await expect(desk.getByText("You skipped 1 file")).toBeVisible();
    await button(desk, /^Undo accept/).click();
    await opened("First");
    await expect(desk.getByText("2 to review")).toBeVisible();
});
