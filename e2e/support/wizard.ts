import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import * as names from "@mortgage/core/loan/application/choices";
import { monthAsTyped } from "@mortgage/core/loan/application/months";
import { questionsOf } from "@mortgage/core/loan/application/questions/asked";
import type { Application, Job, Person, Statement } from "@mortgage/core/loan/application/schema";
import { type Step, STEPS } from "@mortgage/core/loan/application/steps";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { dayAsTyped } from "@mortgage/core/text/dates";
import { formatSsn } from "@mortgage/core/text/ssn";
import { expect, type Page } from "@playwright/test";
import { Borrowing, type WizardOptions } from "./borrowing";

function askedOf({ options: { part } }: Borrowing, application: Application) {
    return applicantsOf(application).filter(({ who }) => who === (part ?? who));
}

async function fillProperty(hands: Borrowing, { property }: Application) {
    await hands.choose("I want to", names.PURPOSE_NAMES[property.purpose]);
    await hands.choose("Kind of home", names.PROPERTY_TYPES[property.type]);
    await hands.choose("How it will be used", names.OCCUPANCIES[property.occupancy]);
    await hands.next();
    if (property.purpose === "purchase") {
        await hands.choose("Have you found a home?", property.address ? "I have" : "Still looking");
    }
    if (property.address) await hands.address(property.address);
    await hands.next();
    if (property.purpose === "purchase") {
        await hands.type("Purchase price", property.price);
        await hands.type("Down payment", property.downPayment);
    } else {
        await hands.type("Home value", property.price);
        await hands.mortgage(property.currentLoan);
        await hands.type("Cash to take out", property.cashOut || undefined);
    }
    await hands.next();
    await hands.choose("Loan program", PROGRAM_NAMES[property.program]);
    await hands.next();
    if (property.vaUse) {
        await hands.choose("Your VA benefit", names.VA_USES[property.vaUse]);
        await hands.next();
    }
    if (property.address) await hands.next();
}

async function fillPerson(hands: Borrowing, person: Person & { livesWithBorrower?: boolean }) {
    await hands.type("First name", person.firstName);
    if (person.oneName) await hands.tick("Only one legal name");
    await hands.type("Last name", person.lastName);
    await hands.type("Phone", person.phone);
    await hands.type("E-mail", person.email);
    await hands.next();
    await hands.type("Date of birth", dayAsTyped(person.birthDate));
    await hands.type("Social Security number", formatSsn(person.ssn));
    await hands.choose("Citizenship", names.CITIZENSHIPS[person.citizenship]);
    await hands.next();
    await hands.choose("Marital status", names.MARITAL_STATUSES[person.maritalStatus]);
    await hands.type("Dependents", person.dependents || undefined);
    await hands.choose("U.S. military service", names.MILITARY_SERVICES[person.military]);
    await hands.next();
    if (person.livesWithBorrower !== undefined) {
        await hands.answer(/^Same addresses as/, person.livesWithBorrower);
    }
    for (const home of person.residences) {
        await hands.card("address", async () => {
            await hands.address(home.address);
            await hands.type("Moved in", monthAsTyped(home.since));
            await hands.choose("Rent or own", `${names.HOUSING_KINDS[home.housing]}$`);
            await hands.type("Rent a month", home.costPerMonth);
        });
    }
    await hands.next();
}

async function fillPeople(hands: Borrowing, { people }: Application) {
    const { part } = hands.options;
    const { borrower, coBorrower } = people;
    if (part !== "coBorrower") {
        await fillPerson(hands, borrower);
        await hands.choose("Who is borrowing", part ? "Invite" : coBorrower ? "We'll" : "Just me");
        if (part) {
            await hands.type("First name", coBorrower!.firstName);
            await hands.type("Last name", coBorrower!.lastName);
            await hands.type("Their e-mail", coBorrower!.email);
        }
        await hands.next();
    }
    if (coBorrower && part !== "borrower") await fillPerson(hands, coBorrower);
}

async function fillJob(hands: Borrowing, job: Job) {
    await hands.choose("Kind of work", names.JOB_KINDS[job.kind]);
    await hands.type(job.kind === "employed" ? "Employer" : "Business name", job.employer);
    await hands.type("Job title", job.title);
    await hands.type("Started", monthAsTyped(job.since));
    if (job.until) {
        await hands.answer("Still working there?", false);
        await hands.type("Left", monthAsTyped(job.until));
    }
    if (job.kind === "self_employed") {
        await hands.type("Share owned", job.ownershipPercent);
        return hands.type("Profit a year", job.profitPerYear);
    }
    await hands.type("Base pay before tax", job.pay);
    await hands.choose("Pay period", names.PAY_PERIODS[job.payPeriod]);
    await hands.type("Hours a week", job.hoursPerWeek);
    await hands.type("Overtime a year", job.overtimePerYear || undefined);
}

async function fillIncome(hands: Borrowing, application: Application) {
    for (const { jobs, otherIncome } of askedOf(hands, application)) {
        for (const job of jobs) await hands.card("job", () => fillJob(hands, job));
        await hands.next();
        for (const { kind, perMonth } of otherIncome) {
            await hands.card("income", async () => {
                await hands.choose("Kind of income", names.INCOME_KINDS[kind]);
                await hands.type("Amount a month", perMonth);
            });
        }
        await hands.next();
    }
}

async function fillAssets(hands: Borrowing, { assets, property }: Application) {
    for (const account of assets.accounts) {
        await hands.card("account", async () => {
            await hands.choose("Kind of account", names.ACCOUNT_KINDS[account.kind]);
            await hands.type("Bank or firm", account.institution);
            await hands.type("Balance", account.balance);
        });
    }
    await hands.type("Earnest money paid", assets.earnestMoney || undefined);
    await hands.next();
    for (const gift of assets.gifts) {
        await hands.card("gift or grant", async () => {
            await hands.choose("Kind", names.GIFT_KINDS[gift.kind]);
            await hands.choose("From", names.GIFT_SOURCES[gift.source]);
            await hands.type("Amount", gift.amount);
            await hands.answer("Is it already in an account that you listed?", gift.deposited);
        });
    }
    if (property.purpose === "purchase") await hands.next();
    for (const owned of assets.properties) {
        await hands.card("property", async () => {
            await hands.address(owned.address);
            await hands.type("What it is worth", owned.value);
            await hands.choose("How it is used", names.OCCUPANCIES[owned.occupancy]);
            await hands.choose("Your plan for it", names.PROPERTY_PLANS[owned.plan]);
            await hands.type("Rent received a month", owned.rentPerMonth || undefined);
            await hands.type("Tax, insurance and dues a month", owned.costsPerMonth || undefined);
            await hands.answer("Does it have a mortgage?", owned.mortgage);
            if (owned.mortgage) await hands.mortgage(owned.mortgage);
        });
    }
    await hands.next();
}

async function fillDebts(hands: Borrowing, { debts }: Application) {
    for (const debt of debts.debts) {
        await hands.card("debt", async () => {
            await hands.choose("Kind of debt", names.DEBT_KINDS[debt.kind]);
            await hands.type("Paid to", debt.creditor);
            await hands.type("Balance", debt.balance);
            await hands.type("Payment a month", debt.payment);
        });
    }
    await hands.next();
}

async function fillStatements(hands: Borrowing, application: Application) {
    for (const { who, declarations, demographics, ...signed } of askedOf(hands, application)) {
        async function declare(...keys: (keyof typeof declarations)[]) {
            for (const key of keys) {
                const asked = questionsOf(6, application).find(({ path }) =>
                    path.endsWith(`.${key}`),
                );
                await hands.answer(asked!.question.label, declarations[key]);
            }
        }
        await declare("ownedHome");
        if (declarations.ownedHome) {
            await hands.choose(
                "How it was used",
                names.OCCUPANCIES[declarations.ownedHome.occupancy],
            );
            await hands.choose("How you owned it", names.TITLE_KINDS[declarations.ownedHome.title]);
        }
        if (application.property.purpose === "purchase") await declare("tiedToSeller");
        await declare("borrowedMoney", "priorityLien");
        await hands.next();
        await declare(
            "otherMortgage",
            "newCredit",
            "coSigner",
            "judgments",
            "federalDebt",
            "lawsuit",
        );
        await hands.next();
        await declare("deedInLieu", "shortSale", "foreclosure", "bankruptcy");
        await hands.next();
        for (const key of demographics.ethnicity)
            await hands.tick(names.ETHNICITIES[key], "Ethnicity");
        for (const key of demographics.race) await hands.tick(names.RACES[key], "Race");
        for (const key of demographics.sex) await hands.tick(names.SEXES[key], "Sex");
        await hands.next();
        const shares = who === "borrower" && application.statements.shareWithAgent;
        if (!hands.options.part) await agreeAndSign(hands, signed, shares);
    }
}

export async function agreeAndSign(
    hands: Borrowing,
    { jointApplication, signature }: Pick<Statement, "jointApplication" | "signature">,
    shares: boolean,
) {
    await hands.tick("Electronic records");
    await hands.tick("Credit check");
    if (jointApplication) await hands.tick("Applying together");
    if (shares) await hands.tick("Sharing with the agent");
    await hands.type("Signature", signature);
    await hands.next();
}

const FILLERS = {
    1: fillProperty,
    2: fillPeople,
    3: fillIncome,
    4: fillAssets,
    5: fillDebts,
    6: fillStatements,
};

export async function fillSteps(
    hands: Borrowing,
    application: Application,
    steps: readonly Step[],
) {
    for (const step of steps) await FILLERS[step](hands, application);
}

/** From the first page of an open wizard to its review page. The hands have counted the work. */
export async function fillWizard(
    page: Page,
    application: Application,
    options: WizardOptions = {},
) {
    const hands = new Borrowing(page, options);
    await fillSteps(hands, application, options.steps ?? STEPS);
    return hands;
}

/** From the review page to the receipt. */
export async function submitWizard(page: Page, options?: WizardOptions) {
    await new Borrowing(page, options).press("Submit application");
    await expect(page.getByRole("heading", { name: "What happens next" })).toBeVisible();
}

/** From a review page that says that a lone borrower's signature has lapsed, and back to it. */
export async function signAgain(page: Page, name: string) {
    const hands = new Borrowing(page);
    await expect(page.getByText("Your signature has lapsed")).toBeVisible();
    await hands.press("Sign again");
    await hands.type("Signature", name);
    await hands.next();
}
