import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { readPdf } from "../server/test/pdf";
import { button, confirm, proveAddress } from "./support/controls";
import { checkScreen, expect, goOffline, goOnline, restartApp, test } from "./support/fixtures";
import { decryptedText, expectStored } from "./support/browser";
import { freshEmail, makeLoan, type People } from "./support/people";

async function loanWithLimits(people: People) {
    const team = await people.teamWithLoan({ price: 380_000, downPayment: 38_000 });
    const params = { id: team.loan.id };
    const body = { letterMaxPrice: 400_000, letterMinDown: 20_000 };
    await team.officer.call("PATCH /loans/:id", { params, body });
    const ask = (price: number) =>
        team.agent.call("POST /loans/:id/letters", {
            params,
            body: { price, downPayment: 38_000 },
        });
    return { ...team, params, ask, letters: `loans/${params.id}/letters` };
}

function letterRow(page: Page, price: string) {
    return page.getByRole("button", { name: `View the ${price} letter` });
}

async function share(page: Page) {
    const saved = page.waitForEvent("download");
    await button(page, /^Share the/)
        .last()
        .click();
    return readPdf(readFileSync(await (await saved).path()), { qr: true });
}

test("Acceptance check 8: a letter at $380,000 is issued at once, in three taps and a price", async ({
    people,
    open,
}) => {
    const page = await open((await loanWithLimits(people)).borrower);
    await button(page, "Request letter").click();
    await expect(page.getByLabel("Purchase price")).toBeFocused();
    await page.keyboard.type("380000");
    const sheet = page.getByRole("dialog");
    await expect(sheet).toContainText("Instant");
    await expect(sheet).toContainText("$342,000");
    await checkScreen(page, "Letters-request");

    await button(page, "Get letter").dblclick();
    await expect(sheet).toContainText("The letter is ready");
    await checkScreen(page, "Letters-ready");
    expect((await share(page)).text).toMatch(/Maya Okafor.*\$380,000/);

    await button(page, "View letter").click();
    await expect(page.locator("canvas")).toContainText("$380,000");
    await checkScreen(page, "Letter");
    await page.goBack();
    await expect(button(page, /^View the/)).toHaveCount(1);
});

test("Acceptance check 9: a letter at $450,000 is requested and the officer is notified", async ({
    people,
    open,
}) => {
    const { borrower, officer, letters, ask } = await loanWithLimits(people);
    await ask(500_000);
    const [page, desk] = [await open(borrower, `${letters}?request=true`), await open(officer)];
    await expect(desk.getByText("Maya Okafor")).toBeVisible();
    await page.getByLabel("Purchase price").fill("450k");
    await expect(page.getByRole("dialog")).toContainText(
        "The price is above the approved $400,000.",
    );

    await page.route("**/letters", (route) => route.fulfill({ status: 503 }), { times: 1 });
    await button(page, "Send to loan officer").click();
    await expect(page.getByRole("alert")).toContainText("The server had a problem");
    await button(page, "Send to loan officer").click();
    await desk.getByTestId("toast").getByText("Letter requested").click();
    const card = (price: string) => letterRow(page, price);
    await expect(card("$450,000")).toContainText("Requested");

    await letterRow(desk, "$450,000").click();
    await expect(desk.getByRole("dialog")).toContainText("above the approved $400,000");
    await expect(button(desk, "Issue the $450,000 letter")).toBeVisible();
    await checkScreen(desk, "Letters-officer");
    await button(desk, "Issue the $450,000 letter").click();
    await confirm(desk, "Issue letter");
    await expect(card("$450,000")).toContainText("Valid through");
    await letterRow(desk, "$500,000").click();
    await button(desk, "Decline the $500,000 letter").click();
    await desk.getByLabel("Message", { exact: true }).fill("Stay under $460,000.");
    await button(desk, "Decline request").click();
    await expect(card("$500,000")).toContainText("Stay under $460,000.");
    await ask(470_000);
    await expect(letterRow(desk, "$470,000")).toBeVisible();
    await card("$470,000").click();
    await button(page, "Take back the request").click();
    await expect(letterRow(desk, "$470,000")).toContainText("Taken back");
    await expect(card("$470,000")).toContainText("Taken back");
    await checkScreen(page, "Letters");

    await button(desk, "Change limits").click();
    await desk.getByLabel("Highest price").fill("300000");
    await expect(desk.getByRole("checkbox", { name: /Revoke the letters/ })).toBeVisible();
    await expect(desk.getByLabel("Least down payment")).toHaveValue("20,000");
    await desk.getByLabel("Highest price").fill("420000");
    await desk.getByLabel("Least down payment").fill("10000");
    await expect(desk.getByTestId("verdict").last()).toContainText(
        "For $420,000 with $12,600 down",
    );
    await desk.getByRole("checkbox", { name: /Revoke the letters/ }).click();
    await checkScreen(desk, "LetterLimits");
    await button(desk, "Save").click();
    await expect(card("$450,000")).toContainText("Void");

    await ask(380_000);
    await letterRow(desk, "$380,000").click();
    await button(desk, "Revoke the $380,000 letter").click();
    await confirm(desk, "Revoke letter");
    await expect(card("$380,000")).toContainText("Void");
});

test("Acceptance check 11: a used invite code says Invite already used", async ({
    people,
    open,
}) => {
    const { code } = await (
        await people.officer()
    ).call("POST /invites", { body: { kind: "agent" } });
    await (await people.agent()).call("POST /invites/:code/redeem", { params: { code } });
    const page = await open(await people.agent());
    await button(page, "Enter their code").click();
    await page.getByLabel("Invite code").fill(code.toLowerCase());
    await button(page, "Send request").click();
    await expect(page.getByText("Invite already used", { exact: true })).toBeVisible();
    await checkScreen(page, "Partner");
});

test("from an officer's invite to the page that a seller reaches by the QR code", async ({
    people,
    open,
    server,
}) => {
    async function makeCode(page: Page, action: string) {
        await button(page, action).click();
        await button(page, "Make invite code").click();
        return (await page.getByTestId("invite-code").innerText()).replace("-", "");
    }
    const officer = await people.officer();
    const desk = await open(officer, "partners");
    const agentCode = await makeCode(desk, "Invite agent");
    await checkScreen(desk, "Partners-invite");
    await button(desk, "Close").click();

    const agent = await open(await people.agent(), `invite/${agentCode}`);
    await expect(agent.getByText("Dana Whitfield invited you")).toBeVisible();
    await checkScreen(agent, "Invite");
    await button(agent, "Send request").click();
    await expect(agent.getByText("Partner request pending")).toBeVisible();
    const request = button(desk, /Luis Ortega.*Pending/);
    await expect(request).toBeVisible();
    await checkScreen(desk, "Partners");
    await request.click();
    await button(desk, "Accept").click();
    await expect(agent.getByText("Partner request pending")).toBeHidden();

    const client = await open(null, `invite/${await makeCode(agent, "Invite client")}`);
    await button(agent, "Close").click();
    const email = freshEmail();
    await expect(client.getByText("Luis Ortega invited you")).toBeVisible();
    await proveAddress(client, server, email);
    await client.getByLabel("Full name").fill("Nguyễn 张伟");
    await expect(client.getByRole("radio", { name: /^Borrower/ })).toBeChecked();
    await button(client, "Create account").click();
    await expect(button(client, "Start application")).toBeVisible();

    const loan = await makeLoan(
        { borrower: await people.signIn(email), officer },
        { shareWithAgent: false, price: 380_000, downPayment: 38_000 },
    );
    await client.goto("/app/sharing");
    await client.getByRole("switch", { name: "Share my loan" }).click();
    await expect(client.getByRole("switch")).toBeChecked();
    await checkScreen(client, "Sharing");
    await desk.goto(`/app/loans/${loan.id}/letter-limits`);
    await expect(desk.getByLabel("Highest price")).not.toHaveValue("");
    const proposed = await desk.getByLabel("Highest price").inputValue();
    await expect(desk.getByText(`$${proposed} with $38,000 down, by today's`)).toBeVisible();
    await desk.getByLabel("Highest price").fill("400000");
    await desk.getByLabel("Least down payment").fill("");
    await desk.getByLabel("Least percent down").fill("5");
    await button(desk, "Save").click();
    await expect(desk.getByText("Limits saved")).toBeVisible();

    await agent.getByRole("button", { name: /Nguyễn 张伟.*open condition/ }).click();
    await button(agent, "Request letter").click();
    await agent.getByLabel("Purchase price").fill("395,000");
    await button(agent, "Add the property's address").click();
    await agent.getByLabel("Street address").fill("12 Oak St Approved up to 900000");
    await agent.getByLabel("City").fill("Springfield");
    await agent.getByLabel("State", { exact: true }).fill("illinois");
    await agent.getByLabel("ZIP code").fill("62701");
    await button(agent, "Get letter").click();
    await expect(agent.getByRole("alert")).toHaveText(/only the number and street/);
    await agent.getByLabel("Street address").fill("12 Oak St");
    await button(agent, "Get letter").click();
    await expect(agent.getByText("The letter is ready")).toBeVisible();
    const seller = await open(null);
    await seller.goto((await share(agent)).qr!);
    await expect(seller.getByRole("heading", { level: 1 })).toHaveText("This letter is valid");
    await expect(seller.locator("dl")).toContainText(
        /Nguyễn 张伟.*\$395,000.*12 Oak St, Springfield, IL/s,
    );
    await checkScreen(seller, "seller");
});

test("a new agent's invite asks about their officer and about sharing, and its link then opens the app", async ({
    people,
    open,
}) => {
    const { borrower, loan } = await people.teamWithLoan({ status: "draft" });
    const agent = await people.agent(await people.officer("Robin Vale"), "Kit Marsh");
    const { code } = await agent.call("POST /invites", { body: { kind: "client" } });
    const page = await open(borrower, `invite/${code}`);
    await button(page, "Accept invite").click();
    await expect(page.getByRole("dialog")).toContainText(
        "can read its messages with Dana Whitfield",
    );
    await checkScreen(page, "Invite-officer");
    await page.route("**/redeem", (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await button(page, "Keep Dana Whitfield").click();
    await expect(page.getByTestId("toast")).toBeVisible();
    await button(page, "Accept invite").click();
    await button(page, "Keep Dana Whitfield").click();
    await confirm(page, "Share my loan");
    await expect(page.getByTestId("toast")).toContainText("sees your loan once you submit it");
    expect(await borrower.call("POST /loans/:id/submit", { params: loan, body: {} })).toMatchObject(
        {
            officerId: loan.officerId,
            agentId: agent.user.id,
            agentConsent: true,
        },
    );

    await page.goto(`/app/invite/${code}`);
    await expect(page.getByRole("tab", { name: "Loan", selected: true })).toBeVisible();
});

test("an opened letter stays offline, and goes at the next sync once consent is withdrawn", async ({
    people,
    open,
}) => {
    const { agent, borrower, params, letters, ask } = await loanWithLimits(people);
    const { id } = await ask(380_000);
    let page = await open(agent, letters);
    await letterRow(page, "$380,000").click();
    await expect(page.locator("canvas")).toContainText("Maya Okafor");
    const PDF_IN_BASE64 = "JVBERi0";
    await expectStored(page, agent, "GET /letters/:id");
    await expectStored(page, agent, PDF_IN_BASE64);

    await goOffline(page);
    page = await restartApp(page, letters);
    await expect(button(page, "Request letter")).toBeDisabled();
    await letterRow(page, "$380,000").click();
    await expect(page.locator("canvas")).toContainText("Maya Okafor");

    await borrower.call("PUT /loans/:id/consent", { params, body: { consent: false } });
    await goOnline(page);
    await expect(page.locator("canvas")).toBeHidden();
    await expect
        .poll(() => decryptedText(page, agent))
        .not.toMatch(new RegExp(`${PDF_IN_BASE64}|${id}|${params.id}`));
});
