import { askByTemplate } from "../server/src/demo/paperless";
import { samplePdf } from "../server/src/demo/sampleDocuments";
import { expectStored } from "./support/browser";
import { button, field, fill, tap } from "./support/controls";
import { checkScreen, expect, restartApp, test } from "./support/fixtures";

test("a borrower answers four conditions with no paper", async ({ people, open }) => {
    const { officer, borrower, loan } = await people.teamWithLoan({ sample: "selfEmployedCouple" });
    const params = { id: loan.id };
    await askByTemplate(officer, loan.id, "explanation");
    const { items } = await officer.call("GET /loans/:id/conditions", { params });
    const pathOf = (kind: string) =>
        `loans/${loan.id}/upload?conditionId=${items.find(({ template }) => template === kind)!.id}`;

    let phone = await open(borrower, pathOf("explanation"));
    await tap(phone, "Write the letter");
    await fill(phone, { "Your letter": "I was ill in 2021.", "Your full name": "Signed By Me" });
    await expectStored(phone, borrower, "Signed By Me");
    phone = await restartApp(phone, pathOf("explanation"));
    await tap(phone, "Continue your letter");
    await expect(field(phone, "Your full name")).toHaveValue("Signed By Me");
    await checkScreen(phone, "Explanation");
    await tap(phone, "Sign and send");
    await expect(phone.getByTestId("document")).toContainText("Letter of explanation (signed)");
    const [{ id }] = (await officer.call("GET /loans/:id/documents", { params })).items;
    await officer.call("POST /documents/:id/review", {
        params: { id },
        body: { decision: "reject", reason: "Say which months" },
    });
    await tap(phone, "Edit your letter");
    await expect(field(phone, "Your letter")).toHaveValue("I was ill in 2021.");
    await expect(field(phone, "Your full name")).toHaveValue("");

    phone = await restartApp(phone, pathOf("giftLetter"));
    await tap(phone, "Send the link");
    await phone.getByRole("radio", { name: "Share it myself" }).click();
    await field(phone, "The giver's full name").fill("Rosa Alvarez");
    await tap(phone, "Make the link");
    const url = await phone.getByTestId("gift-link").innerText();
    await tap(phone.getByRole("dialog"), "Close");
    await expect(phone.getByTestId("gift")).toContainText("Waiting for Rosa Alvarez to sign");
    await checkScreen(phone, "Upload-gift");

    const giver = await phone.context().newPage();
    await giver.goto(url);
    await giver.getByLabel("Your address").fill("7 Mill Lane, Dayton, OH 45402");
    await giver.getByLabel("Your phone").fill("937 555 0142");
    await giver.getByLabel("The bank").fill("Miami Valley Bank");
    await giver.getByLabel("I agree").check();
    await giver.getByLabel("Type your full name").fill("Rosa Alvarez");
    await checkScreen(giver, "gift letter");
    await tap(giver, "Sign the letter");
    await expect(giver.getByRole("link", { name: "Download your copy" })).toBeVisible();
    await giver.close();
    await expect(phone.getByTestId("gift")).toContainText("Rosa Alvarez signed");

    const form = {
        loanId: loan.id,
        attachment: "true",
        file: await samplePdf({ title: "Binder" }),
    };
    const { id: attachmentKey } = await borrower.call("POST /documents", { form });
    const message = await borrower.call("POST /loans/:id/messages", {
        params,
        body: { attachmentKey },
    });
    phone = await restartApp(phone, `loans/${loan.id}/messages/${message.id}`);
    await tap(phone, "File under a condition");
    await tap(phone.getByRole("dialog"), /^Homeowner's insurance/);
    await expect(phone.getByRole("dialog")).toBeHidden();
    phone = await restartApp(phone, pathOf("insurance"));
    await expect(phone.getByTestId("document")).toContainText("Binder");
    await expect(phone.getByText("Prairie Home Lending, ISAOA/ATIMA")).toBeVisible();
    await expect(button(phone, "Copy the loan number")).toBeVisible();
    await checkScreen(phone, "Upload-insurance");
});
