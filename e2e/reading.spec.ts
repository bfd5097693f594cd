import { dayOf, shiftDay } from "@mortgage/core/time/days";
import { sampleStatement, sampleStub } from "../server/src/demo/sampleDocuments";
import { button, pickFiles, tap } from "./support/controls";
import { checkScreen, expect, test } from "./support/fixtures";

const bytesOf = async (file: Promise<File>) => Buffer.from(await (await file).arrayBuffer());

test("files dropped in find their conditions, and borrower and officer act on what was read", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    const { name } = borrower.user;
    const today = dayOf(new Date());
    const page = await open(borrower, `loans/${loan.id}/conditions`);
    await tap(page, "Drop them all in");
    const files = {
        "a.pdf": await bytesOf(sampleStatement(name, today)),
        "b.pdf": await bytesOf(sampleStub(name, shiftDay(today, -100))),
    };
    await pickFiles(page, files, "Choose files");
    await expect(page.getByTestId("unplaced")).toHaveText([/For: Account/, /For: Pay stub/]);
    await checkScreen(page, "PlaceFiles");
    await tap(page, "Confirm 2 files");
    await tap(page, "See what is left");
    await expect(button(page, /^Pay stub/)).toContainText("Submitted, 1 file");

    await tap(page, /^Check a file\. This stub is from/);
    await tap(page, "Send it anyway");
    await expect(button(page, "Send it anyway")).toBeHidden();

    const desk = await open(officer, `loans/${loan.id}/review`);
    await tap(desk, "Ask why $12,000 was deposited");
    await expect(desk.getByText("Asked", { exact: true })).toBeVisible();
    await tap(desk, "Accept");
    await expect(desk.getByText("The borrower saw this and sent it anyway.")).toBeVisible();
    await tap(desk, "Reject");
    await tap(desk, "Reject for this reason");
    await tap(page, "Go back");
    await expect(button(page, /^Pay stub/)).toContainText("Rejected: Out of date");
    await expect(button(page, /^Explain a deposit of \$12,000/)).toBeVisible();
});
