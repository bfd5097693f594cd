import { expect, test } from "vitest";
import { sampleApplication } from "../loan/application/samples";
import type { Application } from "../loan/application/schema";
import { documentsToAsk, pairWanted } from "./checklist";

const kindsFor = (application: Application) =>
    documentsToAsk(application).map(({ key }) => key.split("/")[0]);

function plain(): Application {
    const application = structuredClone(sampleApplication("salaried"));
    Object.assign(application.assets, {
        gifts: [],
        properties: [],
        accounts: application.assets.accounts.slice(0, 1),
    });
    application.income.borrower.otherIncome = [];
    return application;
}

test("an employee who buys a home", () => {
    expect(kindsFor(plain())).toEqual([
        "photoId",
        "payStub",
        "w2",
        "statements",
        "contract",
        "earnestMoney",
        "insurance",
    ]);
});

test("nothing is asked about a property until there is one", () => {
    const looking = plain();
    looking.property.address = null;
    expect(kindsFor(looking)).toEqual(["photoId", "payStub", "w2", "statements"]);
});

test("a VA refinance", () => {
    const kinds = kindsFor(sampleApplication("vaRefinance"));
    expect(kinds).toEqual(
        expect.arrayContaining([
            "latestStatement",
            "mortgageStatement",
            "taxBill",
            "insurance",
            "vaCertificate",
            "vaService",
        ]),
    );
    expect(kinds).not.toContain("contract");
});

test("each of a couple is asked by name, and a business owner for returns", () => {
    const couple = sampleApplication("selfEmployedCouple");
    const titles = documentsToAsk(couple).map(({ title }) => title);
    expect(titles).toContain(`Photo ID: ${couple.people.borrower.firstName}`);
    expect(titles).toContain(`Photo ID: ${couple.people.coBorrower!.firstName}`);
    expect(kindsFor(couple)).toEqual(
        expect.arrayContaining(["personalReturns", "businessReturns", "profitAndLoss"]),
    );
});

const gift = { kind: "cash_gift", source: "relative", amount: 9000, deposited: false } as const;

test.each<[string, (application: Application) => unknown, string[]]>([
    ["a gift", (a) => a.assets.gifts.push(gift), ["giftLetter", "giftTransfer"]],
    [
        "a gift of equity",
        (a) => a.assets.gifts.push({ ...gift, kind: "equity_gift" }),
        ["giftLetter"],
    ],
    [
        "a benefit",
        (a) => a.income.borrower.otherIncome.push({ kind: "disability", perMonth: 900 }),
        ["awardLetter"],
    ],
    [
        "support received",
        (a) => a.income.borrower.otherIncome.push({ kind: "alimony", perMonth: 900 }),
        ["supportOrder"],
    ],
    ["support paid", (a) => (a.debts.debts[0].kind = "child_support"), ["supportOrder"]],
    [
        "rent",
        (a) =>
            a.assets.properties.push({ rentPerMonth: 1200, address: a.property.address } as never),
        ["leases"],
    ],
    ["USDA", (a) => (a.property.program = "usda"), ["householdIncome"]],
    [
        "a foreclosure",
        (a) => (a.statements.borrower.declarations.foreclosure = true),
        ["discharge", "explanation"],
    ],
    ["a green card", (a) => (a.people.borrower.citizenship = "permanent_resident"), ["residency"]],
])("%s adds documents that the agent cannot tell apart", (_, change, kinds) => {
    const application = plain();
    change(application);
    const usual = documentsToAsk(plain()).map(({ key }) => key);
    const added = documentsToAsk(application).filter(({ key }) => !usual.includes(key));
    expect(added.map(({ key }) => key.split("/")[0])).toEqual(kinds);
    expect(added.every(({ personal }) => personal)).toBe(true);
});

test("leases are asked for where rent counts, and a sale's papers where it does not", () => {
    const couple = sampleApplication("selfEmployedCouple");
    Object.assign(couple.property, { type: "two_unit", rentPerMonth: 1500 });
    expect(kindsFor(couple)).toEqual(expect.arrayContaining(["leases", "homeLeases"]));
    couple.property.address = null;
    couple.assets.properties[0].plan = "pending_sale";
    expect(kindsFor(couple).filter((kind) => /lease|sale/i.test(kind))).toEqual(["sale"]);
});

test("a gift's papers name its giver, who may be filled in or respelled but not replaced", () => {
    function letterFrom(giver?: string) {
        const couple = sampleApplication("selfEmployedCouple");
        couple.assets.gifts[0].giver = giver;
        return documentsToAsk(couple).filter(({ kind }) => kind.startsWith("giftLetter"));
    }
    const now = letterFrom("Miriam Haddad");
    expect(now[0].title).toBe("Gift letter: Miriam Haddad");
    const stands = (was?: string) => pairWanted(letterFrom(was), now).size === 1;
    expect([undefined, "Miriam Hadad", "Tom Whitfield"].map(stands)).toEqual([true, true, false]);
});
