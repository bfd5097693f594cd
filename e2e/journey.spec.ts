import { giveDisclosures } from "../server/src/demo/disclosures";
import { readFileSync } from "node:fs";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import type { Page } from "@playwright/test";
import { samplePdf } from "../server/src/demo/sampleDocuments";
import { readPdf } from "../server/test/pdf";
import { button, confirm, field, pickFiles, proveAddress } from "./support/controls";
import { expect, test as onSqlite } from "./support/fixtures";
import { freshEmail } from "./support/people";
import { withOwnServices } from "./support/server";
import { fillWizard, submitWizard } from "./support/wizard";

// eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from its pattern.
const test = onSqlite.extend({ server: [({}, use) => withOwnServices(use), { scope: "worker" }] });

const hero = (page: Page) => page.getByTestId("loan-hero");
// A tap would wait for the toast that lies over the button to go.
const back = (page: Page) => button(page, "Go back").press("Enter");

async function upload(page: Page, title: string) {
    const buffer = Buffer.from(await (await samplePdf({ title })).arrayBuffer());
    await pickFiles(page, { [`${title}.pdf`]: buffer });
}

async function move(desk: Page, action: string) {
    await button(desk, action).click();
    await confirm(desk, action);
}

test("a loan runs from sign-in to closed, with borrower, officer and agent signed in at once", async ({
    people,
    open,
    server,
}) => {
    test.slow();
    const officer = await people.officer();
    const agent = await people.agent(officer);
    const { code } = await agent.call("POST /invites", { body: { kind: "client" } });
    const [phone, desk, agents] = await Promise.all([
        open(null, `invite/${code}`),
        open(officer),
        open(agent),
    ]);
    const toAgent: Promise<string>[] = [];
    agents.on("response", (reply) => {
        if (!reply.url().includes("/app/")) toAgent.push(reply.text().catch(() => ""));
    });

    await test.step("a new borrower signs in, fills six steps and submits", async () => {
        const who = { name: "Maya Okafor", email: freshEmail("maya") };
        await proveAddress(phone, server, who.email);
        await field(phone, "Full name").fill(who.name);
        await button(phone, "Create account").click();
        await button(phone, "Start application").click();
        await fillWizard(phone, sampleApplication("salaried", { ...who, shareWithAgent: true }));
        await submitWizard(phone);
        await button(phone, "Go to my loan").click();
        await expect(hero(phone)).toContainText("Submitted");
    });

    await test.step("the officer starts processing, adds a condition and sets limits", async () => {
        await button(desk, /Maya Okafor.*New application/).click();
        await move(desk, "Start processing");
        await button(desk, /^Letter limits/).click();
        await field(desk, "Highest price").fill("400000");
        await button(desk, "Save").click();
        await button(desk, /^Conditions/).click();
        await button(desk, "Add condition").click();
        await field(desk, "Title").fill("Termite report");
        await button(desk, "Save").click();
        await expect(hero(phone)).toContainText("Now: Processing");
        await button(agents, /Maya Okafor.*open conditions/).click();
        await expect(hero(agents)).toContainText("Now: Processing");
    });

    await test.step("the first file is rejected with a reason, and the next accepted", async () => {
        await button(phone, /^Conditions/).click();
        await button(phone, /^Termite report/).click();
        await upload(phone, "Old report");
        await button(desk, "Review 1 file").click();
        await button(desk, "Reject").click();
        await desk.getByRole("radio", { name: "Out of date" }).click();
        await button(desk, "Reject file").click();
        await expect(phone.getByTestId("document")).toContainText("Out of date");
        await back(desk);
        await upload(phone, "New report");
        await button(desk, "Review 1 file").click();
        await button(desk, "Accept").click();
        await back(phone);
        await expect(phone.getByText("Cleared (1)")).toBeVisible();
        await back(phone);
        await back(desk);
    });

    await test.step("the borrower gets a letter as a PDF", async () => {
        await button(phone, "Request letter").click();
        await field(phone, "Purchase price").fill("380000");
        await button(phone, "Get letter").click();
        const saved = phone.waitForEvent("download");
        await button(phone.getByRole("dialog"), /^Share the/).click();
        expect((await readPdf(readFileSync(await (await saved).path()))).text).toMatch(
            /Maya Okafor.*\$380,000/,
        );
    });

    await test.step("the officer clears the rest and takes the loan to closed", async () => {
        const [{ id }] = (await officer.call("GET /loans")).items;
        const { items } = await officer.call("GET /loans/:id/conditions", { params: { id } });
        for (const { title } of items.filter(({ status }) => status !== "cleared")) {
            await desk.getByRole("button", { name: title }).first().click();
            await button(desk, "Clear condition").click();
            await expect(button(desk, "Reopen condition")).toBeVisible();
            await back(desk);
        }
        await button(desk, "Mark clear to close").click();
        await confirm(desk, "Approve and mark");
        await expect(desk.getByText("Every condition is cleared")).toBeHidden();
        await back(desk);
        await giveDisclosures(officer, id);
        await button(desk, "Close loan").click();
        await confirm(desk, "Close anyway");
        await phone.goto("/app/loan");
        for (const page of [phone, agents]) await expect(hero(page)).toContainText("Closed");
    });

    await agents.close();
    const seen = (await Promise.all(toAgent)).join();
    expect(seen).toContain("currentMilestone");
    expect(seen).not.toMatch(
        /income|employer|ssn|ratio"|118437|Brightline|Harbor Visa|Old report/i,
    );
});
