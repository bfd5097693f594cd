import { TOTP } from "otpauth";
import { caller, person } from "./support/api";
import { button, field, proveAddress } from "./support/controls";
import { checkScreen, expect, restartApp, storedText, test } from "./support/fixtures";
import { codeFor, freshEmail } from "./support/people";
import { startServer } from "./support/server";

test("a new borrower signs in with a code, a role and a name", async ({ open, people, server }) => {
    await people.officer();
    const email = freshEmail("maya");
    const page = await open(null);
    await expect(page.getByText("Prairie Home Lending")).toBeVisible();
    await checkScreen(page, "welcome");

    await field(page, "E-mail address").fill("maya@example");
    await page.keyboard.press("Enter");
    await expect(page.getByRole("alert")).toHaveText(/like name@example.com/);
    await field(page, "E-mail address").fill(` ${email.toUpperCase()} `);
    await expect(page.getByRole("alert")).toBeHidden();
    await page.keyboard.press("Enter");

    await expect(page.getByText(/newest file of the outbox folder/)).toBeVisible();
    const code = await codeFor(server, email);
    await field(page, "Six-digit code").fill(code === "000000" ? "111111" : "000000");
    await button(page, "Continue").click();
    await expect(page.getByRole("alert")).toHaveText(/wrong or has expired/);
    await checkScreen(page, "welcome-code");
    await field(page, "Six-digit code").fill(`${code.slice(0, 3)} ${code.slice(3)}`);
    await button(page, "Continue").click();

    await button(page, "Create account").click();
    await expect(page.getByRole("alert")).toHaveText(["Choose borrower or agent", "Enter a name"]);
    await page.getByRole("radio", { name: /Borrower/ }).press("Space");
    await field(page, "Full name").fill("Maya Okafor");
    await checkScreen(page, "welcome-profile");
    await button(page, "Create account").click();
    const tabs = ["Loan", "Tools", "Listings", "Messages", "More"];
    await expect(page.getByRole("tab")).toHaveCount(tabs.length);
    for (const [index, name] of tabs.entries())
        await expect(page.getByRole("tab").nth(index)).toHaveAccessibleName(name);
});

test("an agent's lasting link names its sender and links the new account, though the app is killed for the mail", async ({
    open,
    people,
    server,
}) => {
    const agent = await people.agent(await people.officer());
    const host = await open(agent, "open-house");
    const path = (await host.getByTestId("invite-link").innerText()).split("/app/")[1];
    await checkScreen(host, "OpenHouse");
    await host.goto(`/app/${path}`);
    await expect(host.getByText("This is your own invite")).toBeVisible();
    await checkScreen(host, "ScannedInvite");
    const email = freshEmail("noor");
    let page = await open(null, path);
    await expect(page.getByText("Luis Ortega invited you")).toBeVisible();
    await field(page, "E-mail address").fill(email);
    await button(page, "Send me a code").click();
    await expect(field(page, "Six-digit code")).toBeVisible();
    await expect.poll(() => storedText(page)).toContain("awaitedCode");
    page = await restartApp(page);
    await field(page, "Six-digit code").fill(await codeFor(server, email));
    await button(page, "Continue").click();

    await expect(field(page, "Invite code")).toHaveValue(/^\w{8}$/);
    const code = await field(page, "Invite code").inputValue();
    await expect(page.getByRole("radio", { name: /Borrower/ })).toBeChecked();
    await field(page, "Full name").fill("Noor Haddad");
    await button(page, "Create account").click();
    await expect(page.getByRole("tab", { name: "Loan", selected: true })).toBeVisible();
    expect((await people.signIn(email)).user.agentId).toBe(agent.user.id);

    const late = await open(null, `invite/${code}`);
    await expect(late.getByText("Invite already used")).toBeVisible();
    await proveAddress(late, server, freshEmail("late"));
    await late.getByRole("radio", { name: /Borrower/ }).click();
    await field(late, "Full name").fill("Sam Late");
    await button(late, "Create account").click();
    await button(late, "Continue without the invite").click();
    await expect(late.getByRole("tab", { name: "Loan" })).toBeVisible();
});

test("a link opened while signed out opens after a password sign-in", async ({ open, people }) => {
    const borrower = await people.borrower();
    await borrower.call("PUT /me/password", { body: { password: "three tall pines" } });
    const page = await open(null, "more/profile");
    await button(page, "Use a password instead").click();
    await field(page, "E-mail address").fill(borrower.user.email);
    await page.keyboard.press("Enter");
    await expect(field(page, "Password")).toBeFocused();
    await page.keyboard.type("three short pines");
    await button(page, "Sign in").click();
    await expect(page.getByRole("alert")).toHaveText(/don't match/);
    await field(page, "Password").fill("three tall pines");
    await button(page, "Sign in").click();

    await expect(page.getByRole("heading", { name: "Profile" })).toBeVisible();
    await page.reload();
    await button(page, "Go back").click();
    await expect(page.getByRole("tab", { name: "Loan", selected: true })).toBeVisible();
});

test("the set-up link makes the first officer, who behind a proxy adds an authenticator app", async ({
    open,
}) => {
    const server = await startServer();
    try {
        const page = await open(null, "", { extraHTTPHeaders: { via: "1.1 proxy" } });
        await page.goto(`${server.url}/app/`);
        await expect(page.getByText("This lender is not set up yet")).toBeVisible();

        const [nobody, email] = [caller(server.url), freshEmail("early")];
        await nobody.call("POST /auth/code", { body: { email } });
        const session = await nobody.call("POST /auth/verify", {
            body: { email, code: await codeFor(server, email), role: "borrower", name: "Bo Lee" },
        });
        const early = await open(person(server.url, session), "application");
        await expect(early.getByText("The lender has no loan officer yet")).toBeVisible();
        await button(early, "Back to Loan").click();
        await expect(button(early, "Start application")).toBeVisible();

        await page.goto((await server.setupLink()).href);
        await button(page, "Finish set-up").click();
        await expect(field(page, "Full name")).toBeFocused();
        for (const [label, text] of Object.entries({
            "Full name": "Ruth Calloway",
            "E-mail address": "ruth@example.com",
            "Your NMLS id": "100200",
            "Lender's name": "Lakeside Mortgage",
            "Lender's address": "1 Shore Drive, Duluth, MN 55802",
            "Lender's NMLS id": "300400",
            "Federal regulator": "Federal Trade Commission, Washington, DC 20580",
        })) {
            await field(page, label).fill(text);
        }
        await field(page, "Full name").focus();
        await checkScreen(page, "setup");
        await button(page, "Time zone, Central").click();
        await checkScreen(page, "select");
        await page.getByRole("radio", { name: "Mountain" }).click();
        await expect(button(page, "Time zone, Mountain")).toBeFocused();
        await button(page, "Finish set-up").click();

        await expect(page.getByTestId("recovery-code")).toHaveCount(10);
        expect(page.url()).not.toContain("token");
        await button(page, "I have saved them").click();
        const key = await page.getByTestId("authenticator-key").innerText();
        await page.reload();
        await button(page, "I have saved them").click();
        await expect(page.getByTestId("authenticator-key")).toHaveText(key);
        await checkScreen(page, "second-step-enrolment");
        const app = new TOTP({ secret: key.replaceAll(" ", "") });
        await field(page, "Code from the app").fill(app.generate());
        await button(page, "Finish").click();

        await expect(page.getByRole("tab", { name: "Pipeline", selected: true })).toBeVisible();
        await page.goto(`${server.url}/app/more/two-step`);
        await expect(page.getByText("10 codes left")).toBeVisible();
        await checkScreen(page, "SecondStepSettings");
        const { lender } = await (await page.request.get(`${server.url}/lender`)).json();
        expect(lender).toMatchObject({ name: "Lakeside Mortgage", timeZone: "America/Denver" });
    } finally {
        await server.dispose();
    }
});
