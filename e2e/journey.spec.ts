import { readFileSync } from "node:fs";
import { formatToTheCent } from "@mortgage/core/finance/money/format";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { dayAsTyped } from "@mortgage/core/text/dates";
import { type Day, daysBetween, formatDay, shiftDay } from "@mortgage/core/time/days";
import type { Page } from "@playwright/test";
import { clearConditions } from "../server/src/demo/conditions";
import { OFFERED_HOME } from "../server/src/demo/contracts";
import { samplePdf } from "../server/src/demo/sampleDocuments";
import { readPdf } from "../server/test/pdf";
import { caller, type Person } from "./support/api";
import { Borrowing } from "./support/borrowing";
import { decryptedText } from "./support/browser";
import { type ServerClock, serverClock } from "./support/clock";
import { button, confirm, field, fill, pickFiles, proveAddress, tap } from "./support/controls";
import { checkScreen, expect, goOffline, goOnline, test as onSqlite } from "./support/fixtures";
import { freshEmail } from "./support/people";
import { expectReceived } from "./support/received";
import { type TestServer, withOwnServices } from "./support/server";
import { agreeAndSign, fillSteps, fillWizard, submitWizard } from "./support/wizard";

const test = onSqlite.extend<object, { clock: ServerClock }>({
    clock: [
        // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from its pattern.
        async ({}, use) => {
            const clock = serverClock();
            await use(clock);
            clock.dispose();
        },
        { scope: "worker" },
    ],
    server: [({ clock }, use) => withOwnServices(use, clock.env), { scope: "worker" }],
});

/** Long enough for both waits, whichever Sundays and holidays fall in them. */
const DAYS_TO_DISCLOSURE = 8;
const DAYS_TO_CLOSING = 14;

test.describe.configure({ timeout: 1_200_000 });

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });
// A tap would wait for the toast that lies over the button to go.
const back = (page: Page) => button(page, "Go back").press("Enter");
const choose = (page: Page, name: string) => page.getByRole("radio", { name, exact: true }).click();

function expectHeading(page: Page, name: string): Promise<void> {
    return expect(page.getByRole("heading", { name, exact: true })).toBeVisible();
}

async function upload(page: Page, title: string) {
    const buffer = Buffer.from(await (await samplePdf({ title })).arrayBuffer());
    await pickFiles(page, { [`${title}.pdf`]: buffer });
}

async function download(page: Page, opener: string | RegExp): Promise<Buffer> {
    const saved = page.waitForEvent("download");
    await button(page, opener).last().click();
    return readFileSync(await (await saved).path());
}

async function signUp(page: Page, server: TestServer, who: { name: string; email: string }) {
    await proveAddress(page, server, who.email);
    await field(page, "Full name").fill(who.name);
    // The invite's preview settles the role.
    await expect(page.getByRole("radio", { name: /^Borrower/, checked: false })).toHaveCount(0);
    const reply = page.waitForResponse((each) => each.url().endsWith("/auth/verify") && each.ok());
    await tap(page, "Create account");
    return (await reply).json() as Promise<Pick<Person, "token" | "user">>;
}

async function move(desk: Page, action: string, result: string) {
    await tap(desk, action);
    await confirm(desk, action);
    await expect(shown(desk, "loan-hero")).toContainText(result);
}

/** Conditions are all answered alike, so those that are left are cleared through the API. */
async function clearToClose(desk: Page, officer: Person, id: string) {
    await clearConditions(officer, id);
    await move(desk, "Approve loan", "Approved");
    await move(desk, "Mark clear to close", "Clear to close");
}

async function send(desk: Page, notice: string, ...choices: string[]) {
    await tap(desk, /^Disclosures/);
    await tap(desk, "Send document");
    for (const name of [notice, ...choices]) await choose(desk, name);
    await upload(desk, notice);
    await tap(desk, "Send");
    await expect(desk.getByRole("dialog")).toBeHidden();
    await back(desk);
}

async function consentAndConfirm(phone: Page) {
    await tap(phone, "Choose now");
    await tap(phone, "Open the PDF to agree");
    const page = phone.getByRole("document").locator("canvas").first();
    await expect(page).toContainText("Your code");
    const [, code] = /Your code\s+(\d{6})/.exec((await page.textContent())!)!;
    await field(phone, "Code in the PDF").fill(code);
    await tap(phone, "I agree");
    await tap(phone, "Confirm receipt");
}

async function intendToProceed(phone: Page) {
    await tap(phone, "Go ahead with this loan");
    await confirm(phone, "I intend to proceed");
    await expect(button(phone, "Go ahead with this loan")).toBeHidden();
}

async function arrangeClosing(desk: Page, values: Record<string, string> = {}) {
    await tap(desk, /^Closing (Set its|\w+ \d)/);
    await fill(desk, { ...values, Time: "10:30 AM", Place: "Lone Star Title, 5 Oak Street" });
    await tap(desk, "Save");
}

/** The loan cannot close until the server's clock has reached the day. */
async function closeOn(day: Day, today: Day, desk: Page, clock: ServerClock, answer: string) {
    await expect(desk.getByText(/^The waiting period allows closing from/)).toBeVisible();
    await expect(button(desk, "Close loan")).toBeDisabled();
    clock.passDays(daysBetween(today, day));
    await desk.reload();
    await tap(desk, "Close loan");
    await confirm(desk, answer);
    await expect(shown(desk, "loan-hero")).toContainText("Closed");
}

async function onlyLoanOf(officer: Person) {
    const [loan] = (await officer.call("GET /loans")).items;
    const params = { id: loan.id };
    const { today } = await officer.call("GET /loans/:id/timeline", { params });
    return { params, inDays: (days: number) => shiftDay(today, days) };
}

test("a couple goes from sign-in to closed on two phones, with their officer and agent", async ({
    people,
    open,
    server,
    clock,
}) => {
    const officer = await people.officer();
    const agent = await people.agent(officer);
    const invite = await agent.call("POST /invites", { body: { kind: "client" } });
    const first = { name: "Maya Okafor", email: freshEmail("maya") };
    const second = { name: "Noor Haddad", email: freshEmail("noor") };
    const couple = sampleApplication("selfEmployedCouple", { coBorrowerEmail: second.email });
    const application = sampleApplication("salaried", { ...first, stillLooking: true });
    application.people.coBorrower = couple.people.coBorrower;
    application.income.coBorrower = couple.income.coBorrower;
    application.statements.coBorrower = couple.statements.coBorrower;

    const mayas = await open(null, `invite/${invite.code}`);
    const mayasSession = await signUp(mayas, server, first);
    const maya = new Borrowing(mayas, {
        part: "borrower",
        async onFilled(title) {
            if (title === "Applying with someone?") await checkScreen(mayas, "wizard-invite");
        },
    });

    const code =
        await test.step("Maya fills in her part, mostly offline, and invites Noor", async () => {
            await tap(mayas, "Start application");
            await fillSteps(maya, application, [1]);
            await goOffline(mayas);
            await fillSteps(maya, application, [2, 3, 4, 5, 6]);
            await expectHeading(mayas, "Waiting for Noor");
            await expect(
                mayas.getByRole("main").getByText("The invite is waiting to be sent"),
            ).toBeVisible();
            await goOnline(mayas);
            return /Code (\S+)/.exec(await shown(mayas, "co-borrower-code").innerText())![1];
        });

    const noors = await open(null, `invite/${code}`);
    const noorsSession = await signUp(noors, server, second);
    const noor = new Borrowing(noors, { part: "coBorrower" });
    const phones = [mayas, noors];
    const progress = shown(mayas, "other-borrower");

    await test.step("Noor joins, is reminded, and fills in her own part", async () => {
        await tap(noors, "Join the loan");
        await expect(progress).toContainText("DetailsTo do");
        await expect(shown(noors, "other-borrower")).toContainText("DeclarationsDone");
        await checkScreen(noors, "Loan-joint-draft");
        await tap(mayas, "Remind Noor");
        const asNoor = caller(server.url, noorsSession.token);
        await expect
            .poll(async () => (await asNoor.call("GET /notifications/inbox")).items)
            .toContainEqual(expect.objectContaining({ title: "Maya is waiting for your part" }));
        await noor.press("Continue application");
        await expectHeading(noors, "Your name and contact");
        await fillSteps(noor, application, [2, 3]);
        await expect(progress).toContainText("DetailsDoneIncomeDoneDeclarationsTo do");
        await checkScreen(mayas, "Application-waiting");
        await expect(noors.getByText("Lone Star Credit Union")).toBeVisible();
        for (let page = 0; page < 4; page++) await noor.next();
        await fillSteps(noor, application, [6]);
    });

    await test.step("both sign, Maya again after a change, and both get a receipt", async () => {
        await expectHeading(mayas, "Ready to sign");
        await maya.press("Sign the application");
        await agreeAndSign(maya, { jointApplication: true, signature: first.name }, true);
        await expectHeading(mayas, "Waiting for Noor to sign");
        // A single buyer who is still looking takes 62 and 21. The invite adds three fields, the
        // joint consent and coming back to sign.
        expect([maya.taps, maya.typedFields]).toEqual([62 + 2, 21 + 3]);

        await expect(shown(noors, "other-borrower")).toContainText("SignatureDone");
        await noor.press("Edit Debts");
        await noor.press(/^Harbor Visa/);
        await noor.field("Balance").fill("2400");
        await noor.press("Save debt");
        await noor.next();
        await expect(mayas.getByRole("main").getByText("Your signature has lapsed")).toBeVisible();
        await noor.press("Sign the application");
        await agreeAndSign(noor, application.statements.coBorrower!, true);
        await expect(progress).toContainText("SignatureDone");
        await maya.press("Sign again");
        await maya.type("Signature", first.name);
        await maya.next();

        for (const phone of phones) await expectHeading(phone, "Ready to submit");
        await expect(shown(mayas, "sync-status")).toHaveText("Saved");
        expect(await decryptedText(mayas, mayasSession)).not.toMatch(/\*-9054/);
        expect(await decryptedText(noors, noorsSession)).not.toMatch(/\*-8391/);
        await noor.press("Submit application");
        for (const phone of phones) await tap(phone, "Go to my loan");
    });

    const { params, inDays } = await onlyLoanOf(officer);
    const closingDate = inDays(DAYS_TO_CLOSING);
    const [desk, agents] = await Promise.all([open(officer), open(agent)]);
    const toAgent: Promise<string>[] = [];
    agents.on("response", (reply) => {
        const isData = /json/.test(reply.headers()["content-type"] ?? "");
        if (isData) toAgent.push(reply.text().catch(() => ""));
    });

    await test.step("the officer sets limits, and the agent gets a letter for an offer", async () => {
        await tap(desk, /Maya Okafor.*New application/);
        await move(desk, "Start processing", "Now: Processing");
        await tap(desk, /^Letter limits/);
        await field(desk, "Highest price").fill("400000");
        await tap(desk, "Save");
        await tap(agents, /Maya Okafor.*open conditions/);
        await expect(agents.getByText("Pre-approved up to $400,000")).toBeVisible();
        await tap(agents, "Request letter");
        await field(agents, "Purchase price").fill("372000");
        await tap(agents, "Add the property's address");
        const { street, city, state, zip } = OFFERED_HOME;
        await fill(agents, { "Street address": street, City: city, State: state, "ZIP code": zip });
        await tap(agents, "Get letter");
        await expect(button(agents, "View letter")).toBeVisible();
        const letter = await readPdf(await download(agents, /^Share the/));
        expect(letter.text).toMatch(/Maya Okafor.*Noor Haddad.*\$372,000/);
    });

    await test.step("the offer is accepted, and the officer types none of it", async () => {
        await tap(agents, "View letter");
        await tap(agents, "Offer accepted");
        await fill(agents, {
            "Closing date": dayAsTyped(closingDate),
            "Financing deadline": dayAsTyped(inDays(10)),
        });
        await upload(agents, "Contract");
        await tap(agents, "Send to loan officer");
        await expect(button(agents, "Take it back")).toBeVisible();
        await tap(desk, /^Review the contract/);
        await expect(desk.getByText("Contract.pdf")).toBeVisible();
        await tap(desk, "Accept");
        await expect(button(desk, "Change dates or terms")).toBeVisible();
        await back(desk);
        await expect(desk.getByText(/^27 Juniper Ln, Austin/)).toBeVisible();
        await expect(shown(noors, "loan-hero")).toContainText("$372,000 home");
        await agents.goto(`/app/loans/${params.id}`);
    });

    await test.step("the officer records terms, and locks them when Noor asks", async () => {
        await tap(desk, /^Record the terms/);
        await fill(desk, { Rate: "6.375", Underwriting: "995" });
        await tap(desk, "Save");
        await shown(noors, "terms").click();
        await tap(noors, "Ask to lock");
        await confirm(noors, "Send request");
        await tap(desk, /^Answer the request to lock/);
        await tap(desk, "Lock the rate");
        await choose(desk, "30 days");
        await tap(desk, "Lock it");
        await expect(shown(mayas, "terms")).toContainText(`Locked until ${formatDay(inDays(30))}`);
        for (const page of [noors, desk]) await back(page);
    });

    await test.step("each consents and confirms the Loan Estimate, and Maya goes ahead", async () => {
        await send(desk, "Loan Estimate");
        for (const phone of phones) await consentAndConfirm(phone);
        await intendToProceed(mayas);
        for (const phone of phones) await back(phone);
    });

    await test.step("the documents are accepted, and the loan is clear to close", async () => {
        await tap(noors, /^Conditions/);
        await tap(noors, /^Photo ID: Noor/);
        await upload(noors, "Passport");
        await tap(desk, "Review documents 2 files waiting");
        await expect(desk.getByText("Contract.pdf").first()).toBeVisible();
        await tap(desk, "Accept");
        await expect(desk.getByText("Passport.pdf").first()).toBeVisible();
        await tap(desk, "Accept");
        await back(noors);
        await expect(noors.getByText("Cleared (2)")).toBeVisible();
        for (const page of [noors, desk]) await back(page);
        await clearToClose(desk, officer, params.id);
    });

    await test.step("days later, both sign the Closing Disclosure and get the closing's card", async () => {
        clock.passDays(DAYS_TO_DISCLOSURE);
        await send(desk, "Closing Disclosure", "A signature");
        for (const [phone, { name }] of [
            [mayas, first],
            [noors, second],
        ] as const) {
            await tap(phone, "Read and sign");
            await tap(phone, "Sign");
            await field(phone, "Your full name").fill(name);
            await tap(phone, "Sign the document");
            await expect(button(phone, "Sign the document")).toBeHidden();
            await back(phone);
        }
        await arrangeClosing(desk);
        const when = `${formatDay(closingDate)} at 10:30 AM`;
        for (const page of [...phones, agents])
            await expect(shown(page, "closing")).toContainText(`Closing in 6 days${when}`);
        await expect(shown(noors, "closing")).toContainText(/Cash to close\$.*wire fraud/);
    });

    await test.step("the wait ends, the loan closes, and the borrowers have their papers", async () => {
        await closeOn(closingDate, inDays(DAYS_TO_DISCLOSURE), desk, clock, "Close loan");
        for (const phone of phones)
            await expect(shown(phone, "after-closing")).toContainText(
                /First payment due\w+ 1,.*Amount\$/,
            );
        expect(String(await download(noors, "Download your papers"))).toContain(
            "Closing Disclosure",
        );
        await expect(shown(agents, "loan-hero")).toContainText("Closed");
    });

    await agents.close();
    const seen = (await Promise.all(toAgent)).join();
    expect(seen).toContain("Lone Star Title");
    expect(seen).not.toMatch(
        /income|employer|\bssn\b|ratio"|"rate"|cashToClose|\b118437|6\.375(?!Z)|Brightline|Haddad Design|Harbor Visa|Passport\.pdf/i,
    );
});

test("a cash-out refinance goes from sign-in to closed, and its days to cancel pass", async ({
    people,
    open,
    server,
    clock,
}) => {
    const officer = await people.officer();
    const agent = await people.agent(officer);
    const invite = await agent.call("POST /invites", { body: { kind: "client" } });
    const who = { name: "Walter Jennings", email: freshEmail("walter") };
    const phone = await open(null, `invite/${invite.code}`);

    await test.step("Walter signs in, and applies with the keyboard alone", async () => {
        await signUp(phone, server, who);
        await tap(phone, "Start application");
        const application = sampleApplication("vaRefinance", { ...who, shareWithAgent: true });
        await fillWizard(phone, application, { keyboardOnly: true });
        await submitWizard(phone, { keyboardOnly: true });
        await expectReceived(officer, application);
        await tap(phone, "Go to my loan");
    });

    const { params, inDays } = await onlyLoanOf(officer);
    const closingDate = inDays(DAYS_TO_CLOSING);
    const desk = await open(officer, `loans/${params.id}`);

    await test.step("the terms pay off the old loan, and leave him cash", async () => {
        await move(desk, "Start processing", "Now: Processing");
        await tap(desk, /^Record the terms/);
        await fill(desk, { Rate: "6", "Patriot Home Loans": "287,412.55" });
        await tap(desk, "Save");
        await expect(shown(phone, "terms")).toContainText(/6% rate.*Cash to you\$/);
        await shown(phone, "terms").click();
        await expect(phone.getByText("Paying off Patriot Home Loans")).toBeVisible();
        await expect(phone.getByText(formatToTheCent(287_412.55))).toBeVisible();
        await back(phone);
    });

    await test.step("he gets both disclosures, and the closing asks for no money", async () => {
        await send(desk, "Loan Estimate");
        await consentAndConfirm(phone);
        await intendToProceed(phone);
        await back(phone);
        await clearToClose(desk, officer, params.id);
        clock.passDays(DAYS_TO_DISCLOSURE);
        await arrangeClosing(desk, { "Closing date": dayAsTyped(closingDate) });
        await send(desk, "Closing Disclosure");
        await tap(phone, "Read it");
        await tap(phone, "Confirm receipt");
        await expect(button(phone, "Confirm receipt")).toBeHidden();
        await back(phone);
        await expect(shown(phone, "closing")).toContainText(/Cash to you\$.*You bring no money/);
    });

    await test.step("it closes, can be cancelled for three days, and then has its first payment", async () => {
        await closeOn(closingDate, inDays(DAYS_TO_DISCLOSURE), desk, clock, "Close anyway");
        const dates = await officer.call("GET /loans/:id/timeline", { params });
        const lastDay = formatDay(dates.rescissionEnds!);
        await expect(button(desk, /^All dates/)).toContainText(`Right to cancel ends: ${lastDay}`);
        const card = shown(phone, "after-closing");
        await expect(card).toContainText(`You can cancel until${lastDay}`);
        clock.passDays(daysBetween(closingDate, dates.fundingDate!));
        await phone.reload();
        await expect(card).toContainText(
            `The loan has closedFirst payment due${formatDay(dates.firstPayment!)}Amount$`,
        );
    });
});
