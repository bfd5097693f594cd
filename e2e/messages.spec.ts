import type { Page } from "@playwright/test";
import { picture, say } from "../server/test/messages";
import type { Person } from "./support/api";
import { expectStored } from "./support/browser";
import { pickFiles } from "./support/controls";
import {
    checkScreen,
    expect,
    goOffline,
    goOnline,
    restartApp,
    storedText,
    test,
} from "./support/fixtures";

const composer = (page: Page) => page.getByLabel("Message", { exact: true });
const bubble = (page: Page, text: string) => page.getByTestId("message").filter({ hasText: text });

async function send(page: Page, text: string) {
    await composer(page).fill(text);
    await page.getByRole("button", { name: "Send", exact: true }).click();
    await expect(bubble(page, text)).toBeVisible();
}

async function arrived(reader: Person, id: string) {
    const { items } = await reader.call("GET /loans/:id/messages", { params: { id } });
    return items.map(({ body, attachment }) => [body, attachment?.name].join(" ").trim()).reverse();
}

test("borrower, officer and agent talk live, and hidden messages stay from the agent", async ({
    people,
    open,
}) => {
    const { borrower, agent, officer, loan } = await people.teamWithLoan();
    await officer.call("PATCH /me", { body: { phone: "614-555-0142" } });
    await say(officer, loan.id, "I have your application, and it looks good so far.");
    await say(agent, loan.id, "We're seeing the house on Oak Street on Saturday.");
    const agents = await open(agent, `loans/${loan.id}/messages`);
    const page = await open(borrower, "messages");

    await expect(page.getByRole("button", { name: "Call Dana Whitfield" })).toBeVisible();
    await expect(page.getByRole("button", { name: "E-mail Luis Ortega" })).toBeVisible();
    await expect(page.getByText("2 unread", { exact: true })).toBeVisible();
    await checkScreen(page, "Messages");
    await page.getByRole("button", { name: /Dana and Luis/ }).click();
    await expect(page.getByText("Dana and Luis will see this")).toBeVisible();

    await send(page, "My bonus is $8,000");
    await expect(bubble(agents, "My bonus")).toBeVisible();
    await page.getByRole("checkbox", { name: "Hide from agent" }).click();
    await expect(page.getByText("Only Dana will see this")).toBeVisible();
    await pickFiles(page, { "Gift letter.png": await picture() }, "Attach a file");
    await expect(page.getByRole("button", { name: "Remove Gift letter.png" })).toBeVisible();
    await send(page, "Here is the letter");
    await say(officer, loan.id, "Thank you, I have it.");
    await expect(bubble(page, "Thank you")).toBeVisible();
    await expect(bubble(page, "Here is the letter")).toContainText("Hidden from agent");
    await checkScreen(page, "Thread");

    await page.getByRole("button", { name: "Open Gift letter.png" }).click();
    await expect(page.getByRole("img", { name: "Gift letter.png, page 1" }).first()).toBeVisible();
    await checkScreen(page, "Attachment");
    await page.getByRole("button", { name: "Go back" }).click();

    await page.getByRole("button", { name: "People in this conversation" }).click();
    await page.getByRole("button", { name: "Hide a sent message from the agent" }).click();
    await bubble(page, "My bonus").getByRole("button", { name: "Hide" }).click();
    await page.getByRole("button", { name: "Hide message" }).click();
    await expect(bubble(agents, "Thank you")).toBeVisible();
    await expect(agents.getByTestId("message")).toHaveCount(3);
    await expect(agents.getByRole("checkbox")).toHaveCount(0);

    await page.getByRole("button", { name: "Go back" }).click();
    await expect(page.getByRole("button", { name: /Dana and Luis/ })).not.toContainText("unread");

    await borrower.call("PUT /loans/:id/consent", {
        params: { id: loan.id },
        body: { consent: false },
    });
    await expect(agents.getByText("This loan is no longer shared with you")).toBeVisible();
    await expect(agents.getByTestId("message")).toHaveCount(0);
    await agents.getByRole("button", { name: "See your clients" }).click();
    await expect(agents.getByText("Hasn't applied or shared their loan yet")).toBeVisible();
});

test("messages written offline outlive a kill and a lost reply, and arrive once, in order", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    const thread = `loans/${loan.id}/messages`;
    await say(officer, loan.id, "Any questions?");
    let page = await open(borrower, thread);
    await expect(bubble(page, "Any questions?")).toBeVisible();
    await goOffline(page);

    await send(page, "First of three");
    await pickFiles(page, { "Stub.png": await picture() }, "Attach a file");
    await expect(page.getByRole("button", { name: "Remove Stub.png" })).toBeVisible();
    await send(page, "Second of three");
    await send(page, "Third of three");
    await composer(page).fill("Half a thought");
    await expect(bubble(page, "Third of three")).toContainText("Waiting for a connection");
    await checkScreen(page, "Thread-offline");
    await expectStored(page, borrower, "Half a thought");
    await expectStored(page, borrower, "Any questions?");
    expect(await storedText(page)).not.toMatch(/of three|Half a|Any questions|PNG|Okafor/);

    page = await restartApp(page, thread);
    await expect(page.getByText("Offline", { exact: true }).last()).toBeVisible();
    await expect(page.getByTestId("message")).toHaveCount(4);
    await expect(composer(page)).toHaveValue("Half a thought");

    page = await restartApp(page, "unsent");
    await expect(page.getByText("Waiting for a connection")).toHaveCount(3);
    await page.route(
        `**/loans/${loan.id}/messages`,
        async (route) => {
            await route.fetch();
            await route.abort("connectionreset");
        },
        { times: 1 },
    );
    await goOnline(page);
    await expect(page.getByText("Everything is sent")).toBeVisible();
    expect(await arrived(officer, loan.id)).toEqual([
        "Any questions?",
        "First of three",
        "Second of three Stub.png",
        "Third of three",
    ]);
});

test("a message that the server refuses is set aside with its reason", async ({ people, open }) => {
    const { borrower, agent, loan } = await people.teamWithLoan();
    const page = await open(agent, "messages");
    await page.getByRole("button", { name: /Maya Okafor/ }).click();
    await expect(page.getByText(/will see this/)).toBeVisible();
    await goOffline(page);
    await send(page, "Offer accepted!");
    await page.getByRole("button", { name: "Go back" }).click();
    await borrower.call("PUT /loans/:id/consent", {
        params: { id: loan.id },
        body: { consent: false },
    });
    await goOnline(page);

    await expect(page.getByText("No conversations yet")).toBeVisible();
    await page.getByRole("button", { name: "See why" }).click();
    await expect(page.getByText("Offer accepted!")).toBeVisible();
    await expect(page.getByText("Not sent. You are no longer in that conversation.")).toBeVisible();
    await checkScreen(page, "Unsent");
    await page.getByRole("button", { name: /Not sent/ }).click();
    await page.getByRole("button", { name: /^Discard/ }).click();
    await page.getByRole("dialog").getByRole("button", { name: "Discard" }).click();
    await expect(page.getByText("Everything is sent")).toBeVisible();
});

test("the officer's card is there with no loan, a draft has its thread, and older messages load", async ({
    people,
    open,
}) => {
    const officer = await people.officer();
    const borrower = await people.borrower(officer);
    const page = await open(borrower, "messages");
    await expect(page.getByRole("button", { name: "E-mail Dana Whitfield" })).toBeVisible();
    await expect(page.getByText("No conversations yet")).toBeVisible();
    await checkScreen(page, "Messages-empty");

    const { id } = await borrower.call("POST /loans", { body: {} });
    for (let n = 1; n <= 60; n++) await say(borrower, id, `Question ${n}?`);
    const officers = await open(officer, "messages");
    await officers.getByRole("button", { name: /Maya Okafor.*60 unread/ }).click();
    await expect(bubble(officers, "Question 60?")).toBeInViewport();
    await officers.getByTestId("thread").hover();
    await expect(async () => {
        await officers.mouse.wheel(0, -2000);
        await expect(bubble(officers, "Question 1?")).toBeInViewport({ timeout: 300 });
    }).toPass();
});
