import type { Page } from "@playwright/test";
import { seatCoBorrower } from "../server/src/demo/couple";
import { samplePdf } from "../server/src/demo/sampleDocuments";
import { readPdf } from "../server/test/pdf";
import { expectStored } from "./support/browser";
import { button, confirm, field, pickFiles, tap } from "./support/controls";
import { checkScreen, expect, restartApp, test } from "./support/fixtures";

const STATEMENT = "Our home goes to auction on Friday. We give up both waits.";

async function pdfOf(title: string, pages: number): Promise<Record<string, Buffer>> {
    return {
        [`${title}.pdf`]: Buffer.from(await (await samplePdf({ title, pages })).arrayBuffer()),
    };
}

function choose(page: Page, name: string): Promise<void> {
    return page.getByRole("radio", { name, exact: true }).click();
}

test("a borrower consents, confirms, signs and waives, while the other gets paper", async ({
    people,
    open,
}) => {
    const { officer, borrower, loan } = await people.teamWithLoan({ sample: "selfEmployedCouple" });
    await seatCoBorrower(borrower, loan.id, await people.borrower(undefined, "Noor Haddad"));
    const path = `loans/${loan.id}`;
    const desk = await open(officer, `${path}/disclosures`);
    let phone = await open(borrower);

    await tap(desk, "Send document");
    await expect(
        desk.getByText("No electronic consent from Maya Okafor and Noor Haddad"),
    ).toBeVisible();
    await pickFiles(desk, await pdfOf("Estimate", 2));
    await tap(desk, "Send");

    await tap(phone, "Choose now");
    await checkScreen(phone, "EConsent");
    await tap(phone, "Open the PDF to agree");
    const page = phone.getByRole("document").locator("canvas").first();
    const [, code] = /Your code\s+(\d{6})/.exec((await page.textContent())!)!;
    await field(phone, "Code in the PDF").fill(code);
    await tap(phone, "I agree");
    await expect(phone.getByText("You haven't seen page 2 of 2")).toBeVisible();
    await expect(button(phone, "Confirm receipt")).toBeDisabled();
    await tap(phone, "Next page");
    await tap(phone, "Confirm receipt");
    await tap(phone, "Go ahead with this loan");
    await confirm(phone, "I intend to proceed");

    await expect(desk.getByText("Maya Okafor gave it in the app")).toBeVisible();
    await expect(desk.getByText("Give Noor Haddad the Loan Estimate on paper.")).toBeVisible();
    await checkScreen(desk, "Disclosures");
    for (const next of [/^Handed over/, /^Emergency waiver/]) {
        await tap(desk, /^Record paper/);
        await choose(desk, "By hand");
        await tap(desk, "Record it");
        await expect(desk.getByText(next)).toBeVisible();
        await expect(button(desk, "Record it")).toBeHidden();
    }

    await tap(desk, "Send document");
    for (const name of ["Something else", "A signature", "Maya Okafor"]) await choose(desk, name);
    await pickFiles(desk, await pdfOf("Rider", 1));
    await tap(desk, "Send");
    await phone.goto("/app/");
    await tap(phone, "Read and sign");
    await tap(phone, "Sign");
    await choose(phone, "Draw");
    const pad = phone.getByRole("img", { name: "Signature pad" });
    await pad.hover({ position: { x: 30, y: 90 } });
    const { x, y } = (await pad.boundingBox())!;
    await phone.mouse.down();
    for (const step of [1, 2, 3, 4])
        await phone.mouse.move(x + step * 60, y + (step % 2 ? 20 : 110));
    await phone.mouse.up();
    await expect(phone.getByRole("img", { name: "Your drawn signature" })).toBeVisible();
    await tap(phone, "Sign the document");
    const saving = phone.waitForEvent("download");
    await tap(phone, "Save the signed copy");
    const signed = Buffer.concat(await (await (await saving).createReadStream()).toArray());
    expect((await readPdf(signed)).pages[1]).toMatch(/Maya Okafor.*Drawn.*one-time code/);

    await phone.goto(`/app/${path}/waiver`);
    await field(phone, "Your full name").fill("Maya Okafor");
    await field(phone, "In your own words").fill(STATEMENT);
    await checkScreen(phone, "Waiver");
    await expectStored(phone, borrower, STATEMENT);
    phone = await restartApp(phone, `${path}/waiver`);
    await expect(field(phone, "In your own words")).toHaveValue(STATEMENT);
    await tap(phone, "Sign the waiver");
    await expect(phone.getByText("It counts once every borrower has signed")).toBeVisible();
});
