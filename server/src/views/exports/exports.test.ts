import { execFileSync } from "node:child_process";
import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import * as choices from "@mortgage/core/loan/application/choices";
import { SAMPLE_KINDS, sampleApplication } from "@mortgage/core/loan/application/samples";
import { applicationSchema, type Application } from "@mortgage/core/loan/application/schema";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { PROGRAMS } from "@mortgage/core/loan/kinds";
import { withValueAt } from "@mortgage/core/text/typed";
import { describe, expect, test } from "vitest";
import { convert } from "xmlbuilder2";
import { readPdf } from "../../../test/pdf";
import { newTeam, serverForFile } from "../../../test/server";
import { draftLoan, submittedLoan, type SampleLoan } from "../../demo/application";
import { mismoXml } from "./mismo/message";

const server = await serverForFile();
const AWKWARD = `R&D; &amp; &#65; <b>"O'Neil"</b> ]]> 李 😀`;

async function exported(options: SampleLoan) {
    const team = await newTeam(server);
    const params = { id: (await submittedLoan(team.borrower, options)).id };
    const xml = String(await team.officer.call("GET /loans/:id/export/mismo", { params }));
    return { ...team, params, xml };
}

function values(xml: string, name: string) {
    return [...xml.matchAll(new RegExp(`<${name}>([^<]*)<`, "g"))].map((match) => match[1]);
}

function xmlOf(application: Application, updatedAt: string | null = null) {
    const at = "2027-01-06T03:00:00.000Z";
    return mismoXml({
        ...{ application, original: application, consents: [], amendments: [] },
        ...{ loanId: "1", borrowerName: "", submittedAt: at, exportedAt: at },
        lender: { name: "L", address: "", nmls: "", regulator: "", timeZone: "America/Chicago" },
        officer: { id: "2", role: "officer", name: "O", email: "o@x.co", phone: null, nmls: "7" },
        setting: { sheet: { ...EXAMPLE_RATE_SHEET, updatedAt }, today: "2027-01-10" },
    });
}

/** The `n`th of a series that between them give every fixed answer, with awkward text throughout. */
function unusualApplication(n: number) {
    const all = (names: object) => Object.keys(names);
    const nth = (names: object) => all(names)[n % all(names).length];
    const app = sampleApplication("selfEmployedCouple");
    const { borrower } = app.people;
    const { declarations } = app.statements.borrower;
    const address = {
        street: AWKWARD,
        unit: "#4\u0007\uffff",
        city: "Añasco",
        state: "PR",
        zip: "00610-1234",
    };
    const job = { kind: "employed", employer: AWKWARD, title: "Cook", pay: 20, payPeriod: "week" };
    return applicationSchema.parse({
        ...app,
        property: {
            ...app.property,
            address: n === 0 ? null : address,
            type: nth(choices.PROPERTY_TYPES),
            occupancy: nth(choices.OCCUPANCIES),
            program: PROGRAMS[n % PROGRAMS.length],
            vaUse: "exempt",
            hoaPerMonth: 40,
        },
        people: {
            ...app.people,
            borrower: {
                ...borrower,
                ...{ middleName: "Q", suffix: "Jr.", ssn: "912705678" },
                citizenship: nth(choices.CITIZENSHIPS),
                maritalStatus: nth(choices.MARITAL_STATUSES),
                military: nth(choices.MILITARY_SERVICES),
                language: nth(choices.LANGUAGES),
                residences: [
                    {
                        address,
                        since: "2026-02",
                        housing: nth(choices.HOUSING_KINDS),
                        costPerMonth: 9,
                    },
                    ...borrower.residences,
                ],
            },
        },
        income: {
            borrower: {
                jobs: [
                    {
                        ...job,
                        since: "2026-01",
                        phone: "5125550100",
                        bonusPerYear: 12,
                        commissionPerYear: 24,
                    },
                    { ...job, since: "2020-01", until: "2025-12" },
                ],
                otherIncome: all(choices.INCOME_KINDS).map((kind) => ({ kind, perMonth: 1 })),
            },
        },
        assets: {
            accounts: all(choices.ACCOUNT_KINDS).map((kind) => ({
                kind,
                institution: "B",
                balance: 0,
                lastFour: "0042",
            })),
            gifts: [
                {
                    kind: nth(choices.GIFT_KINDS),
                    source: nth(choices.GIFT_SOURCES),
                    amount: 5,
                    deposited: true,
                },
            ],
            properties: [
                { ...app.assets.properties[0], plan: nth(choices.PROPERTY_PLANS), mortgage: null },
            ],
        },
        debts: {
            debts: all(choices.DEBT_KINDS).map((kind) => ({
                kind,
                creditor: "C",
                payment: 5,
                paymentsLeft: 3,
            })),
        },
        statements: {
            ...app.statements,
            borrower: {
                ...app.statements.borrower,
                declarations: {
                    ...declarations,
                    ownedHome: {
                        occupancy: nth(choices.OCCUPANCIES),
                        title: nth(choices.TITLE_KINDS),
                    },
                    borrowedMoney: { amount: 100 },
                    bankruptcy: { chapters: all(choices.BANKRUPTCY_CHAPTERS) },
                },
                demographics: {
                    ethnicity: all(choices.ETHNICITIES),
                    race: all(choices.RACES),
                    sex: all(choices.SEXES).slice(0, (n % 2) + 1),
                },
            },
        },
    });
}

/** A couple who answer every question that only qualifying asks. */
function thoroughApplication(kind = "mortgage") {
    const answers = {
        "property.type": "two_unit",
        "property.program": "va",
        "property.vaUse": "first",
        "property.householdSize": 5,
        "property.squareFeet": 2345,
        "property.rentPerMonth": 1450,
        "property.shortTermLet": true,
        "property.secondLoan": { kind, amount: 12_500, payment: 95 },
        "property.area": { state: "TX", county: "491", countyName: "Williamson County" },
        "people.borrower.creditRange": "from_720",
        "income.borrower.jobs.0.profitYearBefore": 81_000,
        "income.coBorrower.jobs": [
            {
                ...sampleApplication("vaRefinance").income.borrower.jobs[0],
                variablePayYearBefore: 4321,
            },
        ],
        "income.borrower.otherIncome": [
            { kind: "disability", perMonth: 300, untaxed: true },
            { kind: "unemployment", perMonth: 200, seasonal: true },
            { kind: "alimony", perMonth: 100, lasting: false },
        ],
        "assets.sellerCredit": 3456,
        "assets.landlordForAYear": true,
        "assets.gifts.0.giver": "Miriam Haddad",
        "assets.properties.0.plan": "pending_sale",
        "assets.properties.0.saleProceeds": 98_765,
        "debts.debts.0.kind": "student",
        "debts.debts.0.studentPlan": "income_driven",
        "debts.childCarePerMonth": 678,
        "statements.borrower.declarations.foreclosure": true,
        "statements.borrower.declarations.foreclosureOn": "2021-03",
        "statements.borrower.declarations.bankruptcy": {
            chapters: ["chapter_13"],
            endedOn: "2022-04",
            dismissed: true,
        },
        "statements.borrower.demographics": {
            ethnicity: ["other_hispanic"],
            race: ["american_indian", "other_asian", "other_pacific_islander"],
            sex: ["declined"],
            ...{ otherHispanic: "Dominican", tribe: "Navajo", otherAsian: "Hmong" },
            otherPacificIslander: "Tongan",
        },
    };
    return applicationSchema.parse(
        Object.entries(answers).reduce(
            (all, [path, value]) => withValueAt(all, path.split("."), value),
            sampleApplication("selfEmployedCouple"),
        ),
    );
}

describe("MISMO", () => {
    test("a salaried buyer's identity, pay and terms arrive", async () => {
        const { xml } = await exported({ sample: "salaried" });
        expect(values(xml, "TaxpayerIdentifierValue")).toEqual(["512448391"]);
        expect(values(xml, "CurrentIncomeMonthlyTotalAmount")).toEqual(["9869.75"]);
        expect(values(xml, "BaseLoanAmount")).toEqual(["342000.00"]);
        expect(values(xml, "SalesContractAmount")).toEqual(["380000.00"]);
        expect(values(xml, "PartyRoleType")).toEqual([
            "Borrower",
            "LoanOriginationCompany",
            "LoanOriginator",
        ]);
    });

    test("a couple's gift and rental arrive, and every tie joins two labelled parts", async () => {
        const { xml } = await exported({ sample: "selfEmployedCouple" });
        expect(values(xml, "AssetType")).toEqual(["CheckingAccount", "GiftOfCash"]);
        expect(values(xml, "OwnedPropertyRentalIncomeNetAmount")).toEqual(["200.00"]);
        expect(values(xml, "CurrentIncomeMonthlyTotalAmount")).toEqual(["8000.00", "6000.00"]);
        const labels = [...xml.matchAll(/xlink:label="(\w+)"/g)].map((match) => match[1]);
        const ends = [...xml.matchAll(/xlink:(?:from|to)="(\w+)"/g)].map((match) => match[1]);
        expect(new Set(labels).size).toBe(labels.length);
        expect(new Set(ends)).toEqual(new Set(labels));
    });

    test("a VA refinance pays off the old loan and finances the funding fee", async () => {
        const { xml } = await exported({ sample: "vaRefinance" });
        expect(values(xml, "LiabilityPayoffStatusIndicator")).toEqual(["true", "false"]);
        expect(values(xml, "OwnedPropertySubjectIndicator")).toEqual(["true"]);
        expect(values(xml, "MIAndFundingFeeFinancedAmount")).toEqual(["9933.00"]);
        expect(values(xml, "NoteAmount")).toEqual(["310933.00"]);
    });

    test.each([
        [0, "NoCashOut"],
        [2800, "LimitedCashOut"],
        [3000, "CashOut"],
    ])("$%d back on a balance of $286,000 is %s", async (cashOut, type) => {
        const xml = await xmlOf(
            withValueAt(sampleApplication("vaRefinance"), ["property", "cashOut"], cashOut),
        );
        expect(values(xml, "RefinanceCashOutDeterminationType")).toEqual([type]);
    });

    test("an example rate never reaches the lender's system, and days are the lender's", async () => {
        const application = sampleApplication();
        const unpriced = await xmlOf(application);
        expect(values(unpriced, "NoteRatePercent")).toEqual([]);
        expect(values(unpriced, "HousingExpenseType")).toEqual(["Rent"]);
        expect(values(unpriced, "ApplicationReceivedDate")).toEqual(["2027-01-05"]);
        const priced = await xmlOf(application, "2027-01-04T00:00:00Z");
        expect(values(priced, "NoteRatePercent")).toEqual([
            `${EXAMPLE_RATE_SHEET.rates.conventional30}`,
        ]);
    });

    test("text stays text, and characters that XML cannot hold become spaces", async () => {
        const xml = await xmlOf(unusualApplication(1));
        expect(values(xml, "AddressLineText")).toContain(
            `R&amp;D; &amp;amp; &amp;#65; &lt;b&gt;"O'Neil"&lt;/b&gt; ]]&gt; 李 😀`,
        );
        expect(values(xml, "AddressUnitIdentifier")).toContain("#4  ");
        expect(values(xml, "TaxpayerIdentifierType")[0]).toBe(
            "IndividualTaxpayerIdentificationNumber",
        );
        expect(Object.keys(convert(xml, { format: "object" }))).toEqual(["MESSAGE"]);
    });

    // The schemas are not open source. MISMO_SCHEMA names a copy of DU_Wrapper_3.4.0_B324.xsd.
    const schema = process.env.MISMO_SCHEMA;
    const cases = [
        ...SAMPLE_KINDS.map(
            (sample) => [sample, async () => (await exported({ sample })).xml] as const,
        ),
        ...Object.keys(choices.SECOND_LOAN_KINDS).map(
            (kind) => [`a second ${kind}`, () => xmlOf(thoroughApplication(kind))] as const,
        ),
        ...[0, 1, 2, 3, 4, 5, 6, 7].map(
            (n) => [`unusual answers ${n}`, () => xmlOf(unusualApplication(n), "2027")] as const,
        ),
    ];
    test.runIf(schema).each(cases)("%s validates against the schemas", async (_name, make) => {
        const input = await make();
        const options = ["--nonet", "--noout", "--schema", schema!, "-"];
        expect(() => execFileSync("xmllint", options, { input, stdio: "pipe" })).not.toThrow();
    });
});

test("every answer that qualifying asks for reaches both exports", async () => {
    const { officer, borrower } = await newTeam(server);
    const { id } = await draftLoan(borrower);
    const application = thoroughApplication("credit_line");
    for (const step of STEPS) {
        const body = { payload: application[STEP_KEYS[step]], complete: true };
        await borrower.call("PUT /loans/:id/application/:step", {
            params: { id, step: `${step}` },
            body,
        });
    }
    const params = { id };
    await borrower.call("POST /loans/:id/submit", { params, body: {} });

    const xml = String(await officer.call("GET /loans/:id/export/mismo", { params }));
    const elements = {
        CountyCode: "491",
        CountyName: "Williamson County",
        VAHouseholdSizeCount: "5",
        GrossLivingAreaSquareFeetNumber: "2345",
        RentalEstimatedGrossMonthlyRentAmount: "1450.00",
        HELOCMaximumBalanceAmount: "12500.00",
        InitialPrincipalAndInterestPaymentAmount: "95.00",
        IncomeFederalTaxExemptIndicator: "true",
        SeasonalIncomeIndicator: "true",
        SellerPaidClosingCostsAmount: "3456.00",
        AssetDescription: "From Miriam Haddad",
        AssetCashOrMarketValueAmount: "98765.00",
        LiabilityDescription: "Student loan: Income-driven",
        ExpenseMonthlyPaymentAmount: "678.00",
        HMDAEthnicityOriginTypeOtherDescription: "Dominican",
        HMDARaceTypeAdditionalDescription: "Navajo",
        "ULAD:HMDARaceDesignationOtherAsianDescription": "Hmong",
        "ULAD:HMDARaceDesignationOtherPacificIslanderDescription": "Tongan",
    };
    for (const [name, value] of Object.entries(elements))
        expect(values(xml, name)).toContain(value);
    expect(values(xml, "LoanCommentText")).toEqual([
        "The home, It will be rented by the night: Yes",
        "Dana's details, Credit score, roughly: 720 to 739",
        "Dana's job (Juniper Woodworks), Profit the year before: $81,000",
        expect.stringMatching(/^Dana's income \(Alimony\), Has it been paid.*No$/),
        "Noor's job (Capitol Air Service), Such extra pay the year before: $4,321",
        expect.stringMatching(/landlord for a year.*Yes$/),
        expect.stringMatching(/^Dana's declarations, When the foreclosure.*2021$/),
        expect.stringMatching(/discharged or dismissed.*2022$/),
        expect.stringMatching(/dismissed, not discharged: Yes$/),
    ]);

    const { text } = await readPdf(await officer.call("GET /loans/:id/export/pdf", { params }));
    for (const words of [
        ...["Williamson County", "2345", "$1,450", "Credit line", "$12,500", "720 to 739"],
        ...["$81,000", "$4,321", "$3,456", "Miriam Haddad", "$98,765", "Income-driven", "$678"],
        ...["Dominican", "Navajo", "Hmong", "Tongan"],
    ])
        expect(text).toContain(words);
});

test("one name, an extension, a home abroad, part hours and a loss reach both exports", async () => {
    const { xml, officer, params } = await exported({ sample: "newcomer", name: "Suryani" });
    expect(xml).toMatch(
        /<NAME>\s*<FullName>Suryani<.FullName>\s*<LastName>Suryani<.LastName>\s*<.NAME>/,
    );
    expect(xml).toMatch(
        /TelephoneExtensionValue>204<\S+\s*<ContactPointTelephoneValue>5125550188</,
    );
    expect(xml).toMatch(
        /Guelph<\S+\s*<CountryCode>CA<\S+\s*<PostalCode>N1H 3A4<\S+\s*<StateName>ON</,
    );
    expect(values(xml, "IncomeType")).toEqual(["Base", "SelfEmploymentLoss"]);
    expect(values(xml, "CurrentIncomeMonthlyTotalAmount")).toEqual(["9750.00", "1000.00"]);
    expect(values(xml, "EmploymentMonthlyIncomeAmount")).toEqual(["-1000.00"]);

    const { text } = await readPdf(await officer.call("GET /loans/:id/export/pdf", { params }));
    for (const words of [
        "(512) 555-0188 ext. 204",
        "18 Larch Row, Guelph, ON N1H 3A4, Canada",
        "37.5",
        "A loss of $12,000",
        "Income a month -$1,000",
    ])
        expect(text).toContain(words);
    expect((await officer.call("GET /loans/:id", { params })).borrowerName).toBe("Suryani");
});

test("the PDF holds the answers, the consents and the amendments, and both exports are recorded", async () => {
    const { officer, borrower, params } = await exported({ sample: "selfEmployedCouple" });
    const payload = { ...sampleApplication("selfEmployedCouple").property, price: 525000 };
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 1, payload } });

    const { text } = await readPdf(await officer.call("GET /loans/:id/export/pdf", { params }));
    for (const words of [
        "512-44-8391",
        "Noor Haddad",
        "Brazos Bank",
        "Consents",
        "$520,000",
        "$525,000",
    ])
        expect(text).toContain(words);
    const { items } = await borrower.call("GET /loans/:id/history", { params });
    expect(items.filter(({ summary }) => summary.startsWith("Exported"))).toMatchObject([
        { summary: expect.stringContaining("PDF"), actorName: officer.user.name },
        { summary: expect.stringContaining("MISMO"), actorName: officer.user.name },
    ]);
});
