import type { Page } from "@playwright/test";
import { say } from "../server/test/messages";
import { decryptedText } from "./support/browser";
import { button, confirm, field, tap } from "./support/controls";
import { expect, restartApp, test } from "./support/fixtures";
import { codeFor, freshEmail } from "./support/people";

/** The server does what is asked, and the phone never hears. */
function loseReply(page: Page, address: string) {
    return page.route(
        address,
        async (route) => {
            await route.fetch();
            await route.abort("connectionreset");
        },
        { times: 1 },
    );
}

test("what an agent may no longer see leaves their screen and their storage", async ({
    people,
    open,
}) => {
    const { borrower, agent, officer, loan } = await people.teamWithLoan();
    const params = { id: loan.id };
    const share = (consent: boolean) =>
        borrower.call("PUT /loans/:id/consent", { params, body: { consent } });
    const { id: conditionId } = await officer.call("POST /loans/:id/conditions", {
        params,
        body: { title: "Divorce decree", detail: "" },
    });
    await say(officer, loan.id, "Nearly there.");
    let page = await open(agent, "notifications");
    const stored = () => decryptedText(page, agent);
    await expect.poll(stored).toContain("Divorce decree");

    page = await restartApp(page, `loans/${loan.id}/messages`);
    await expect.poll(stored).toContain("Nearly there.");
    await officer.call("PATCH /loans/:id/conditions/:conditionId", {
        params: { ...params, conditionId },
        body: { personal: true },
    });
    await expect.poll(stored).not.toContain("Divorce decree");

    await share(false);
    await expect(page.getByText("This loan is no longer shared with you")).toBeVisible();
    await expect.poll(stored).not.toContain(loan.id);
    await share(true);
    await expect(page.getByText("Nearly there.").last()).toBeVisible();
});

test("a lost reply to signing up, to a code or to deleting the account ends in success", async ({
    people,
    open,
    server,
}) => {
    const agent = await people.agent();
    const { code } = await agent.call("POST /invites", { body: { kind: "client" } });
    const email = freshEmail();
    const page = await open(null, "sharing");
    await field(page, "E-mail address").fill(email);
    await tap(page, "Send me a code");
    await field(page, "Six-digit code").fill(await codeFor(server, email));
    await tap(page, "Continue");
    await page.getByRole("radio", { name: /^Borrower/ }).click();
    await field(page, "Full name").fill("Maya Okafor");
    await loseReply(page, "**/auth/verify");
    await tap(page, "Create account");
    await expect(page.getByText(/^You're offline/)).toBeVisible();
    await tap(page, "Create account");

    await expect(button(page, "Use code")).toBeVisible();
    await field(page, "Invite code").fill(code);
    await loseReply(page, "**/redeem");
    await tap(page, "Use code");
    await expect(button(page, "Remove my agent")).toBeVisible();
    await tap(page, "Use code");
    await expect(page.getByText("Luis Ortega is now your agent")).toBeVisible();
    await field(page, "Invite code").fill(code);
    await tap(page, "Use code");
    await expect(page.getByText("Invite already used", { exact: true })).toBeVisible();

    await page.goto("/app/more/delete-account");
    await tap(page, "Delete my account");
    await loseReply(page, "**/me");
    await confirm(page, "Delete for good");
    await expect(page.getByText("Your account has been deleted")).toBeVisible();
    await expect(page.getByText("Please sign in again")).toBeHidden();
});
