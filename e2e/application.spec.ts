import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { sampleApplication, type SampleKind } from "@mortgage/core/loan/application/samples";
import type { Locator, Page } from "@playwright/test";
import type { Person } from "./support/api";
import { expectStored } from "./support/browser";
import { button, field } from "./support/controls";
import {
    checkScreen,
    expect,
    goOffline,
    goOnline,
    restartApp,
    storedText,
    test,
} from "./support/fixtures";
import { Borrowing } from "./support/borrowing";
import { expectReceived, received } from "./support/received";
import { fillWizard, signAgain, submitWizard } from "./support/wizard";

function sampleFor({ user }: Person, kind?: SampleKind) {
    return sampleApplication(kind, { name: user.name, email: user.email, shareWithAgent: true });
}

function checking(page: Page, ...titles: string[]) {
    return async (title: string) => {
        const wanted = process.env.SCREENSHOTS || titles.includes(title);
        if (wanted) await checkScreen(page, `wizard-${title.toLowerCase().replace(/\W+/g, "-")}`);
    };
}

test("A first-time salaried buyer applies in at most 26 typed fields, and no secret rests in the clear", async ({
    people,
    open,
    server,
}) => {
    const { officer, borrower } = await people.team();
    const application = sampleFor(borrower);
    const page = await open(borrower, "application");
    const onFilled = checking(
        page,
        "What are you planning?",
        "Your identity",
        "job",
        "Agree and sign",
    );
    const { taps, typedFields } = await fillWizard(page, application, { onFilled });
    expect([taps, typedFields]).toEqual([63, 25]);
    await expect(page.getByRole("main").getByTestId("verdict")).toContainText("looks like a fit");
    await expect(page.getByText("$9,869.75").first()).toBeVisible();
    await checkScreen(page, "Application-review");
    const whileDraft = await storedText(page);

    await page.getByRole("button", { name: "Submit application" }).dblclick();
    await expect(page.getByRole("heading", { name: "What happens next" })).toBeVisible();
    await checkScreen(page, "Receipt");
    await page.getByRole("button", { name: "See your copy" }).click();
    await expect(page.getByText("***-**-8391")).toBeVisible();
    await expectReceived(officer, application);
    await page.goto("/app/");
    await button(page, /Where you stand.*Looks like a fit/).click();
    await expect(page.getByText("Funds at hand").first()).toBeVisible();

    const files = readdirSync(server.dataDir, { recursive: true, withFileTypes: true })
        .filter((entry) => entry.isFile())
        .map((entry) => readFileSync(path.join(entry.parentPath, entry.name), "latin1"));
    const places = {
        whileDraft,
        phone: await storedText(page),
        data: files.join(),
        log: server.log(),
    };
    expect(places.whileDraft).toContain("drafts");
    expect(places.data).toContain(borrower.user.email);
    expect(places.log).toContain("/application/:step");
    for (const [place, text] of Object.entries(places)) {
        expect(/512-?44-?8391|[\s":$]118,?437\b/.test(text), place).toBe(false);
    }
});

test("A self-employed couple with a gift and a rental applies", async ({ people, open }) => {
    const { officer, borrower } = await people.team();
    const application = sampleFor(borrower, "selfEmployedCouple");
    const page = await open(borrower, "application");
    await fillWizard(page, application);
    await submitWizard(page);
    await expectReceived(officer, application);
});

test("A double tap or click never lands on the next page, sheet or dialog", async ({
    people,
    open,
}) => {
    const { borrower } = await people.teamWithLoan({ status: "draft" });
    const page = await open(borrower, "application?step=4");
    const hands = new Borrowing(page);
    const title = (name: string) => page.getByRole("heading", { name, exact: true });
    const touchscreen = await page.context().newCDPSession(page);
    let timestamp = Date.now() / 1000;

    /** The second tap waits for what the first opens, and is stamped 150 ms after it. */
    async function doubleTap(name: string | RegExp, opens: Locator) {
        const { x, y, width, height } = (await button(page, name).boundingBox())!;
        for (const pause of [1, 0.15]) {
            timestamp += pause;
            const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
            await touchscreen.send("Input.dispatchTouchEvent", {
                type: "touchStart",
                touchPoints,
                timestamp,
            });
            await touchscreen.send("Input.dispatchTouchEvent", {
                type: "touchEnd",
                touchPoints: [],
                timestamp,
            });
            await expect(opens).toBeVisible();
        }
    }

    await doubleTap("Continue", title("Any help with the down payment?"));
    await doubleTap("Add a gift or grant", title("Add gift or grant"));
    await doubleTap("Cancel", title("Any help with the down payment?"));
    await button(page, "No gifts").dblclick();
    await hands.press("Back");
    await expect(title("Any help with the down payment?")).toBeVisible();
});

test("Acceptance check 2: a draft begun offline and killed in mid-field resumes at step 3", async ({
    people,
    open,
}) => {
    const borrower = await people.borrower();
    let page = await open(borrower);
    await expect(page.getByText("No loan yet")).toBeVisible();
    await goOffline(page);
    await page.getByRole("button", { name: "Start application" }).click();
    await fillWizard(page, sampleFor(borrower), { steps: [1, 2] });
    await page.getByRole("button", { name: "Add a job" }).click();
    await page.getByLabel("Employer", { exact: true }).fill("Brightline Health");
    await page.getByLabel("Started", { exact: true }).pressSequentially("03/20");
    await expectStored(page, borrower, '"03/20"');
    await expect(page.getByTestId("sync-status")).toHaveText("Saved on this phone");

    page = await restartApp(page);
    await expect(page.getByText("Step 3 of 6", { exact: true }).last()).toBeVisible();
    await expect(page.getByLabel("Employer", { exact: true })).toHaveValue("Brightline Health");
    await expect(page.getByLabel("Started", { exact: true })).toHaveValue("03/20");
    expect((await borrower.call("GET /loans")).items).toEqual([]);

    await goOnline(page);
    await expect(page.getByTestId("sync-status")).toHaveText("Saved");
    expect((await received(borrower)).answers).toMatchObject({
        property: { price: 380000 },
        people: { borrower: { birthDate: "1991-04-17" } },
        income: { borrower: { jobs: [{ since: "03/20" }] } },
    });
});

test("Acceptance check 3: offline, Submit is disabled under the banner, and sends pending edits later", async ({
    people,
    open,
}) => {
    const { borrower, officer } = await people.teamWithLoan({ status: "draft" });
    const page = await open(borrower, "application");
    const hands = new Borrowing(page);
    const submit = page.getByRole("button", { name: "Submit application" });
    await expect(submit).toBeEnabled();
    await goOffline(page);
    await hands.press("Edit Property and purpose");
    await hands.choose("Kind of home", "Condo");
    await hands.press("Review");
    await signAgain(page, borrower.user.name);
    await expect(submit).toBeDisabled();
    await expect(page.getByRole("status").getByText("Offline", { exact: true })).toBeVisible();
    await checkScreen(page, "Application-offline");

    await goOnline(page);
    await submitWizard(page);
    expect((await received(officer)).answers.property?.type).toBe("condo");
});

test("Errors appear on leaving a field, Continue goes to the first, and a short history is pointed out", async ({
    people,
    open,
}) => {
    const { borrower } = await people.teamWithLoan({ status: "draft" });
    const page = await open(borrower, "application?step=2");
    const hands = new Borrowing(page);
    await hands.next();
    await expect(page.getByLabel("Social Security number")).toHaveValue("***-**-8391");
    await field(page, "Date of birth").fill("2/30/1990");
    await page.keyboard.press("Enter");
    await expect(page.getByLabel("Social Security number")).toBeFocused();
    await expect(page.getByText("That month has no such day")).toBeVisible();
    await hands.press("Continue");
    await expect(field(page, "Date of birth")).toBeFocused();
    await checkScreen(page, "Application-error");
    await field(page, "Date of birth").fill("Feb 28, 1990");
    await hands.next();
    await hands.next();

    await hands.press("Add an earlier address");
    await hands.press("Close");
    await expect(page.getByText("Needs details")).toBeHidden();
    await hands.press(/92 Lamar Boulevard/);
    await field(page, "Moved in").fill(`1/${new Date().getFullYear()}`);
    await hands.press("Save address");
    await expect(page.getByText(/address history covers \d+ of the last 24 months/)).toBeVisible();
    await hands.press("Add an earlier address");
    await field(page, "City").fill("Waco");
    await hands.press("Close");
    await hands.press("Discard");
    await expect(page.getByText("Waco")).toBeHidden();
    await checkScreen(page, "Application-gap");
    await hands.press("Review");
    await signAgain(page, borrower.user.name);
    await submitWizard(page);
});

test("Two devices merge different steps, and the borrower chooses on the same step and loses the reply to Submit", async ({
    people,
    open,
}) => {
    const { borrower, loan } = await people.teamWithLoan({ status: "draft" });
    const page = await open(borrower, "application?step=1");
    const hands = new Borrowing(page);
    await expect(page.getByRole("radio", { name: "House", exact: true })).toBeChecked();
    await goOffline(page);
    await hands.choose("Kind of home", "Condo");
    const elsewhere = [
        ["1", { ...sampleFor(borrower).property, type: "townhouse" }],
        ["5", { debts: [{ kind: "lease", creditor: "Summit Leasing", payment: 300 }] }],
    ] as const;
    for (const [step, payload] of elsewhere) {
        await borrower.call("PUT /loans/:id/application/:step", {
            params: { id: loan.id, step },
            body: { payload, complete: true },
        });
    }

    await goOnline(page);
    await expect(page.getByText("Which answers are right?")).toBeVisible();
    await expect(page.getByText("Townhouse")).toBeVisible();
    expect((await received(borrower)).answers.property?.type).toBe("townhouse");
    await checkScreen(page, "Application-conflict");
    await hands.press("Keep this device's answers");
    await hands.press("Review");
    await expect(page.getByText("Summit Leasing")).toBeVisible();
    await expect.poll(async () => (await received(borrower)).answers.property?.type).toBe("condo");
    await signAgain(page, borrower.user.name);

    await borrower.call("PUT /loans/:id/application/:step", {
        params: { id: loan.id, step: "5" },
        body: { payload: { debts: [] }, complete: true },
    });
    await expect(page.getByText("Changed since signing: Debts.")).toBeVisible();
    await expect(page.getByText("Summit Leasing")).toBeHidden();
    await signAgain(page, borrower.user.name);
    await page.route("**/submit", async (route) => {
        await route.fetch();
        await route.abort();
    });
    await submitWizard(page);
});

test("Two open wizards follow each other, under an open sheet too", async ({ people, open }) => {
    const { borrower } = await people.teamWithLoan({ status: "draft" });
    const pages = [
        await open(borrower, "application?step=5"),
        await open(borrower, "application?step=5"),
    ];
    const [a, b] = pages.map((page) => new Borrowing(page));
    for (const hands of [b, a]) {
        await hands.press("Add a debt");
        await hands.choose("Kind of debt", "Credit card");
    }
    await Promise.all(
        ["Alpha Card", "Bravo Card"].map((name, index) =>
            pages[index].getByLabel("Paid to").pressSequentially(name, { delay: 120 }),
        ),
    );
    for (const page of pages) {
        await expect(page.getByLabel("Paid to")).toBeFocused();
        await page.getByLabel("Balance").fill("900");
        await new Borrowing(page).press("Save debt");
    }
    for (const page of pages)
        for (const name of ["Harbor Visa", "Alpha Card", "Bravo Card"])
            await expect(page.getByText(name)).toBeVisible();

    await a.press("Review");
    await signAgain(pages[0], borrower.user.name);
    await b.press("Review");
    await expect(pages[1].getByText("Ready to submit")).toBeVisible();
    await borrower.call("DELETE /me/agent");
    for (const page of pages) await expect(page.getByText("Sharing is now off")).toBeVisible();
    await submitWizard(pages[0]);
    await expect(pages[1].getByText("Your application is in")).toBeVisible();
});

test("Removing the co-borrower asks first, and takes their income and signature too", async ({
    people,
    open,
}) => {
    const { borrower } = await people.teamWithLoan({
        status: "draft",
        sample: "selfEmployedCouple",
    });
    const page = await open(borrower, "application?step=3");
    const hands = new Borrowing(page);
    await hands.press("Back");
    for (const title of [
        "Where does Noor live?",
        "About Noor's household",
        "Noor's identity",
        "Who is the co-borrower?",
    ]) {
        await expect(page.getByRole("heading", { name: title })).toBeVisible();
        await hands.press("Back");
    }
    await hands.choose("Who is borrowing", "Just me");
    await hands.press("Remove");
    await hands.next();
    await hands.type("Signature", borrower.user.name);
    await hands.next();
    await expect(page.getByRole("heading", { name: "Ready to submit" })).toBeVisible();
    await expect.poll(async () => JSON.stringify(await received(borrower))).not.toContain("Haddad");
});

test("The officer reveals and corrects an SSN while another device amends that step, and the borrower sees the amendment", async ({
    people,
    open,
}) => {
    const { officer, borrower, loan } = await people.teamWithLoan({ status: "submitted" });
    const page = await open(officer, `loans/${loan.id}/application`);
    const hands = new Borrowing(page);
    await expect(page.getByText("90%")).toBeVisible();
    await hands.press("Amend Borrower details");
    await hands.press("Continue");
    await page.getByLabel("Social Security number").fill("512 44 8319");
    await hands.press("Review");
    await page.getByLabel("Note to the borrower").fill("Two digits were swapped.");
    await expectStored(page, officer, "Two digits were swapped.");
    await page.reload();
    await expect(page.getByText("You began this amendment before the app closed")).toBeVisible();
    const { people: theirs } = sampleFor(borrower);
    theirs.borrower.dependents = 3;
    const body = { step: 2, payload: theirs, note: "Three children." } as const;
    await officer.call("POST /loans/:id/amendments", { params: { id: loan.id }, body });
    await expect(page.getByText("Amended since you began")).toBeVisible();
    await checkScreen(page, "Amend");
    await hands.press("Save amendment");
    await hands.press("Reveal Maya's SSN");
    await hands.press("Reveal");
    await expect(page.getByText("512-44-8319")).toBeVisible();
    expect((await received(borrower)).answers.people?.borrower?.dependents).toBe(3);

    const copy = await open(borrower, `loans/${loan.id}/application`);
    await expect(copy.getByText("Two digits were swapped.")).toBeVisible();
    await expect(copy.getByRole("button", { name: /Amend|Reveal/ })).toHaveCount(0);
    await checkScreen(copy, "ApplicationCopy");
    await copy.getByRole("radio", { name: "As signed" }).click();
    await expect(copy.getByText("***-**-8319")).toHaveCount(0);
    await expect(copy.getByText("***-**-8391")).toBeVisible();
    await expect(copy.getByRole("button", { name: /Export/ })).toHaveCount(0);

    await page.getByRole("radio", { name: "As signed" }).click();
    const [asked, saved] = await Promise.all([
        page.waitForRequest(/export\/pdf/),
        page.waitForEvent("download"),
        hands.press(/^Export as signed/),
    ]);
    expect(asked.url()).toContain("version=signed");
    expect(saved.suggestedFilename()).toBe("Application of Maya Okafor, as signed.pdf");
});

test("A borrower whose loan was withdrawn starts from their last answers", async ({
    people,
    open,
}) => {
    const { officer, borrower, loan } = await people.teamWithLoan({ status: "submitted" });
    const page = await open(borrower, "application");
    await expect(page.getByText("Your application is in")).toBeVisible();
    await officer.call("PATCH /loans/:id", {
        params: { id: loan.id },
        body: { status: "withdrawn" },
    });
    await page.reload();
    const hands = new Borrowing(page);
    await hands.press("Use my last answers");
    await expect(page.getByRole("radio", { name: /^Buy a home/ })).toBeChecked();
    await hands.press("Review");
    await expect(page.getByText("Brightline Health")).toBeVisible();
    await expect(page.getByText("Not started")).toHaveCount(1);
});
