import { dayAsTyped } from "@mortgage/core/text/dates";
import { formatDay, shiftDay } from "@mortgage/core/time/days";
import { OFFERED_HOME } from "../server/src/demo/contracts";
import { pdfOf } from "../server/test/documents";
import { expectStored } from "./support/browser";
import { button, field, fill, pickFiles, tap } from "./support/controls";
import { checkScreen, expect, restartApp, test } from "./support/fixtures";

test("an offer goes from its letter to the loan with one tap, moves, and falls through", async ({
    people,
    open,
}) => {
    const { officer, agent, loan } = await people.teamWithLoan({ stillLooking: true });
    const params = { id: loan.id };
    const body = { price: 380_000, downPayment: 38_000, address: OFFERED_HOME };
    const letter = await officer.call("POST /loans/:id/letters", { params, body });
    const { today } = await officer.call("GET /loans/:id/contract", { params });
    const inDays = (days: number) => dayAsTyped(shiftDay(today, days));

    let page = await open(agent, `loans/${loan.id}/letters/${letter.id}`);
    await tap(page, "Offer accepted");
    await fill(page, { "Closing date": inDays(2), "Financing deadline": inDays(20) });
    await fill(page, { "Earnest money": "4,000" });
    await expect(page.getByText("This must be on or before the closing date")).toBeVisible();
    await fill(page, { "Closing date": inDays(35) });
    await pickFiles(page, { "contract.pdf": Buffer.from(await (await pdfOf(22)).arrayBuffer()) });
    await expectStored(page, agent, "contract.pdf");

    page = await restartApp(page, `loans/${loan.id}/contract/edit`);
    await expect(field(page, "Closing date")).toHaveValue(inDays(35));
    await expect(field(page, "Purchase price")).toHaveValue(/380,000/);
    await checkScreen(page, "ContractForm");
    await tap(page, "Send to loan officer");
    await expect(button(page, "Take it back")).toBeVisible();

    const desk = await open(officer, `loans/${loan.id}`);
    await tap(desk, /^Review the contract/);
    await expect(desk.getByText("Proof of earnest money")).toBeVisible();
    await expect(desk.getByText("contract.pdf")).toBeVisible();
    await checkScreen(desk, "Contract");
    await tap(desk, "Accept");
    await expect(button(desk, "Change dates or terms")).toBeVisible();
    const { items } = await officer.call("GET /loans/:id/conditions", { params });
    expect(items.find(({ title }) => title === "Purchase contract")?.status).toBe("submitted");

    await tap(page, "Change dates or terms");
    await fill(page, { "Closing date": inDays(42) });
    await tap(page, "Send to loan officer");
    await expect(desk.getByText(`Was ${formatDay(shiftDay(today, 35))}`)).toBeVisible();
    await checkScreen(desk, "Contract-change");
    await tap(desk, "Accept");

    await tap(desk, "It fell through");
    await fill(desk, { Reason: "The inspection found a bad roof" });
    await tap(desk, "Resume search");
    await expect(page.getByText(/^Fell through/)).toBeVisible();
    await checkScreen(page, "Contract-ended");
});
