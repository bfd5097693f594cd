import { readFileSync } from "node:fs";
import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import type { Page } from "@playwright/test";
import { readPdf } from "../server/test/pdf";
import { expectStored } from "./support/browser";
import { button, field, fill, tap } from "./support/controls";
import { checkScreen, expect, goOffline, goOnline, restartApp, test } from "./support/fixtures";

const row = (page: Page, label: string) => page.getByRole("group", { name: `${label}:` });

const changeLoan = (page: Page, name: string) => tap(page, new RegExp(`^${name} \\$.*Change$`));

async function expectDisclaimer(page: Page) {
    await expect(page.getByText(/estimates only/)).toBeVisible();
    await expect(button(page, "Contact your loan officer")).toBeVisible();
}

test("Acceptance check 4: $300,000 at 6% for 30 years is $1,798.65", async ({ people, open }) => {
    const page = await open(await people.borrower(), "tools");
    await tap(page, /^Payment calculator/);
    await expect(page).toHaveTitle(/^Payment calculator · /);
    await fill(page, { "Loan amount": "$300,000", "Interest rate": "6" });
    await tap(page, /^Term/);
    await page.getByRole("radio", { name: "30 years" }).click();
    await expect(page.getByTestId("headline")).toContainText("$1,798.65");
    await checkScreen(page, "Payment");

    await fill(page, { "Interest rate": "26" });
    await expect(page.getByText("Enter 0 to 25%")).toBeVisible();
    await expect(page.getByTestId("headline")).not.toContainText("$");

    await field(page, "Interest rate").fill("22.");
    await expect(page.getByTestId("headline")).toContainText("at 22%");
    await page.keyboard.type("2");
    await expect(page.getByTestId("headline")).toContainText("at 22.2%");
    await fill(page, { "Loan amount": "300k", "Interest rate": "6,5" });
    await expect(page.getByTestId("live-figure")).toContainText("$1,896.20");

    await expectDisclaimer(page);
    await tap(page, "Contact your loan officer");
    await expect(page).toHaveURL(/\/messages/);
});

test("Acceptance check 5: a refinance saves $200 a month and breaks even at 20 months", async ({
    people,
    open,
}) => {
    const page = await open(await people.borrower(), "tools/refinance");
    await fill(page, { "Old payment": "2,000", "New payment": "1,800", "Closing costs": "4,000" });
    const headline = page.getByTestId("headline");
    await expect(headline).toContainText(/savings\$200a month/);
    await expect(headline).toContainText("Break-even at 20 months");

    await tap(page, /^Over the life of the loan/);
    await fill(page, { "Months left on the old loan": "300" });
    await expect(page.getByText("you pay $52,000 more over the life of the loan")).toBeVisible();
    await expectDisclaimer(page);
    await checkScreen(page, "Refinance");

    await fill(page, { "New payment": "2,100" });
    await expect(headline).toContainText(/cost\$100a monthNo break-even/);
});

test("a buyer compares loans, fixes a broken rule, shares a PDF and applies", async ({
    people,
    open,
}) => {
    const page = await open(await people.borrower(), "tools/compare");
    await fill(page, { "Home price": "400000", "Down payment": "400000" });
    await expect(page.getByText("The down payment must be less than the price")).toBeVisible();
    await fill(page, { "Down payment": "40000" });
    await tap(page, "Compare loans");
    await expect(page.getByTestId("headline")).toContainText(
        /^The 15-year loan saves\$16,538over 5 years/,
    );
    await tap(page, /^Each month/);
    await tap(page, /^Over time/);
    await expect(row(page, "Monthly payment")).toHaveAccessibleName(
        /30-year \$2,942\.11; FHA \$2,921\.\d\d; 15-year \$3,656\.15; 5\/6 ARM \$2,825\.05, best/,
    );
    await expectDisclaimer(page);
    await checkScreen(page, "Compare");

    await changeLoan(page, "5/6 ARM");
    const sheet = page.getByRole("dialog");
    await fill(sheet, { "Down payment for this loan": "10000", "Interest rate": "4" });
    await checkScreen(page, "Compare-loan");
    await tap(sheet, "Update loan");
    await expect(page.getByText("Needs at least 5% down.", { exact: true })).toBeVisible();
    await expect(row(page, "Monthly payment")).toHaveAccessibleName(
        /, best; 15-year.*ARM [$\d,.]+$/,
    );
    await tap(page, "Put down $20,000");
    await expect(row(page, "Monthly payment")).toHaveAccessibleName(/ARM [$\d,.]+, best$/);

    await changeLoan(page, "15-year");
    await tap(sheet, "Remove");
    await changeLoan(page, "FHA");
    await tap(sheet, "Duplicate");
    await changeLoan(page, "30-year");
    await fill(sheet, { Name: "30-year <bank>" });
    await tap(sheet, "Update loan");
    await page.getByRole("radio", { name: "10 years" }).click();
    await expect(row(page, "Cost over 10 years")).toHaveAccessibleName(
        /30-year.*FHA A.*FHA B.*ARM/,
    );

    const saving = page.waitForEvent("download");
    await tap(page, "Share as a PDF");
    const pdf = await readPdf(readFileSync(await (await saving).path()));
    expect(pdf.text).toContain("Monthly payment $2,942.11");
    expect(pdf.text).toContain("30-year <bank>: Conventional 30-year.");

    await tap(page, /^30-year <bank> ?Conventional/);
    await tap(page, "Schedule of 30-year <bank>");
    await tap(page, /^Year 1 /);
    await expect(page.getByText("$359,674.56 left")).toBeVisible();
    await checkScreen(page, "Schedule");
    await page.reload();
    await expect(page.getByText("Conventional 30-year, $360,000 at 6.5%")).toBeVisible();

    await page.goto("/app/tools/compare");
    await tap(page, /^FHA 30-year B/);
    await tap(page, "Apply with this: FHA B");
    await expect(page).toHaveURL(/\/application/);

    await expect(page.getByRole("radio", { checked: true }).first()).toBeVisible();
    await page.goBack();
    await tap(page, "Start from my application");
    await expect(page.getByTestId("loan-heads")).toContainText(/^FHA\$.*30-year\$/);
});

test("an agent checks what a client can afford, and goes on to compare", async ({
    people,
    open,
}) => {
    const page = await open(await people.agent(), "tools/affordability?clientName=Jo%20Park");
    await fill(page, { "Income before tax": "96000", "Debt payments a month": "4000" });
    const headline = page.getByTestId("headline");
    await expect(headline).toContainText("Not affordable at these inputs");

    await tap(page, "List debts one by one");
    await fill(page, { "Other debts": "1000", "Car, a month": "600", "Down payment": "40000" });
    await expect(headline).toContainText(/Jo Park can afford\$256,009/);
    await expect(headline).toContainText("Maximum payment$1,840");
    await tap(page, /^What sets the limit/);
    await tap(page, /^What would help/);
    await expect(page.getByText(/^Debts set the limit/)).toBeVisible();
    await expect(page.getByTestId("levers")).toContainText(/\$200 less debt a month\+\$26,\d{3}/);

    await tap(page, /^Living expenses/);
    await tap(page, /^Can I afford this one/);
    await tap(page, /^The most each program allows/);
    await fill(page, { "Living expenses a month": "4800", "Home price": "300000" });
    const check = page.getByTestId("price-check");
    await expect(check).toContainText(/A stretch.*Less debt a month\$337.*FHA 30-yearFits/);
    await expectDisclaimer(page);
    await checkScreen(page, "Affordability");
    await page.getByRole("slider").fill("200000");
    await expect(check).toContainText("Yes, it fits");
    await expect(page.getByText(/^A comfortable price is \$224,/)).toBeVisible();

    await field(page, "Credit score").evaluate((box) => box.scrollIntoView({ block: "end" }));
    await fill(page, { "Credit score": "9" });
    const fault = page.getByText("Enter a whole number from 300 to 850");
    await expect(fault).toBeInViewport({ ratio: 1 });
    await headline.scrollIntoViewIfNeeded();
    await tap(page, "Show what to fix");
    await expect(fault).toBeInViewport({ ratio: 1 });
    await fill(page, { "Credit score": "" });

    const fha = page.getByRole("button", { name: /^FHA 30-year, Usual/ });
    const [, payment] = /(\$[\d,]+) a month/.exec((await fha.getAttribute("aria-label"))!)!;
    await fha.click();
    await tap(page, "Compare loans at this price");
    await expect(
        page
            .getByRole("button", { name: `, ${payment} a month. Change` })
            .filter({ hasText: "FHA" }),
    ).toBeVisible();
    await tap(page, /^FHA 30-year/);
    await expect(button(page, "Schedule of FHA")).toBeVisible();
    await expect(page.getByText("Apply with th")).toHaveCount(0);
});

test("affordability's figures go into an application, and come from one", async ({
    people,
    open,
}) => {
    const starter = await open((await people.team()).borrower, "tools/affordability");
    await fill(starter, {
        "Down payment": "40000",
        "Debt payments a month": "500",
        "Income before tax": "96000",
    });
    await expect(starter.getByText(/^At \$3\d\d,\d{3}$/)).toBeVisible();
    await tap(starter, "Apply with these figures");
    await checkScreen(starter, "Affordability");
    await tap(starter, "Apply with this loan");
    await expect(starter.getByText("Filled in: the loan, and your income and debts")).toBeVisible();

    const { borrower } = await people.teamWithLoan({ status: "submitted" });
    const page = await open(borrower, "tools/affordability");
    await tap(page, "Fill in from my application");
    await expect(field(page, "Income before tax")).toHaveValue(/^[\d,.]{5,}$/);
    await expect(page.getByTestId("headline")).toContainText(/afford\$\d{3},\d{3}/);
});

test("scenarios are saved, reopened, renamed and deleted offline", async ({ people, open }) => {
    const { borrower, officer } = await people.team();
    const inputs = { oldPayment: 2000, newPayment: 1800 };
    await borrower.call("POST /scenarios", { body: { kind: "refi", name: "Old idea", inputs } });
    let page = await open(borrower);
    await page.waitForFunction(() => {
        const fetched = performance.getEntriesByType("resource").map(({ name }) => name);
        return ["/scenarios", "/me/team"].every((path) => fetched.join().includes(path));
    });
    await goOffline(page);
    await page.getByRole("tab", { name: "Messages" }).click();
    await expect(page.getByText(officer.user.name)).toBeVisible();
    await page.getByRole("tab", { name: "Tools" }).click();
    await expect(page.getByText("Saves $200 a month")).toBeVisible();
    await checkScreen(page, "Tools");

    await tap(page, /^Payment calculator/);
    await fill(page, { "Loan amount": "360000", "Interest rate": "0" });
    await tap(page, "Save scenario");
    await fill(page, { Name: "Family loan" });
    await tap(page, "Save");
    await expect(page.getByRole("dialog")).toHaveCount(0);
    await expectStored(page, borrower, "Family loan");
    await expectStored(page, borrower, "Old idea");

    page = await restartApp(page, "tools");
    await tap(page, /^Family loan.*Waiting to sync/);
    await expect(page.getByTestId("headline")).toContainText("$1,000.00");
    await tap(page, /^Tax, insurance and HOA/);
    await tap(page, "Go back");
    await expect(page).toHaveTitle(/^Tools · /);
    await tap(page, "Rename or delete Family loan");
    await fill(page, { Name: "From Gran" });
    await tap(page, "Save changes");
    await tap(page, "Rename or delete Old idea");
    await tap(page, "Delete scenario");
    await tap(page, "Delete");
    await expect(page.getByText("Old idea")).toHaveCount(0);

    await goOnline(page);
    await expect
        .poll(async () => (await borrower.call("GET /scenarios")).items)
        .toMatchObject([{ name: "From Gran", result: { total: 1000 } }]);
});

test("two officers' rates both stand, and reach open calculators but not what was typed or saved", async ({
    people,
    open,
}) => {
    const { officer, borrower } = await people.team();
    const colleague = await people.officer();
    const page = await open(borrower, "tools/compare");
    await fill(page, { "Home price": "400000", "Down payment": "40000" });
    await tap(page, "Compare loans");
    await changeLoan(page, "FHA");
    await fill(page.getByRole("dialog"), { "Interest rate": "6.250" });
    await tap(page, "Update loan");
    await tap(page, "Save scenario");
    await tap(page, "Save");
    await expect(page.getByText("6.5%, $40,000 down")).toBeVisible();

    const desk = await open(officer, "rate-sheet");
    await fill(desk, { "30-year": "7.125" });
    await checkScreen(desk, "RateSheet");
    try {
        const rates = { ...EXAMPLE_RATE_SHEET.rates, conventional30: 7, fha: 6.75 };
        await colleague.call("PUT /rate-sheet", { body: { ...EXAMPLE_RATE_SHEET, rates } });
        await expect(field(desk, "FHA")).toHaveValue("6.75");
        await tap(desk, "Save");
        await expect(desk.getByText("30-year is now 7%. Save again")).toBeVisible();
        await checkScreen(desk, "RateSheet-changed");
        await tap(desk, "Save");
        await expect(desk.getByText("Rates published")).toBeVisible();
        expect((await officer.call("GET /rate-sheet")).rates).toEqual({
            ...rates,
            conventional30: 7.125,
        });

        await expect(page.getByText("7.125%, $40,000 down")).toBeVisible();
        await expect(
            page.getByText(/Lender's rates of \w+ \d+, \d{4}, except FHA\./),
        ).toBeVisible();

        await page.goto("/app/tools");
        await tap(page, /^\$400,000 home/);
        await expect(page.getByText("6.5%, $40,000 down")).toBeVisible();
        await checkScreen(page, "Compare-saved");
        await tap(page, "Use today's rates");
        await expect(page.getByText("7.125%, $40,000 down")).toBeVisible();
    } finally {
        // The worker's other tests share this server, and count on the example figures.
        await officer.call("PUT /rate-sheet", { body: EXAMPLE_RATE_SHEET });
    }
});
