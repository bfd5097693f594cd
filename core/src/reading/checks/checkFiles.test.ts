import { describe, expect, test } from "vitest";
import * as papers from "../../../test/papers";
import { laterPage, pageOf, read, scan, statement, stub, w2 } from "../../../test/papers";
import { documentsToAsk } from "../../conditions/checklist";
import { sampleApplication } from "../../loan/application/samples";
import type { Application } from "../../loan/application/schema";
import { splitName } from "../../text/names";
import { readDocument } from "../readDocument";
import type { DocumentReading } from "../reading";
import { fileChecker } from "./checkFiles";
import { factsOf } from "./facts";
import { largeDepositsOf } from "./largeDeposits";
import type { LoanFile, LoanFiles } from "./loanFiles";
import { namingOf } from "./people";

/** Dana, with two jobs, two accounts and a gift, and Sam with a business. */
function couple(): Application {
    const application = sampleApplication("selfEmployedCouple");
    const { income, assets } = sampleApplication();
    const [job] = income.borrower.jobs;
    const [account] = assets.accounts;
    Object.assign(application.people.coBorrower!, { firstName: "Sam", lastName: "Ortiz" });
    application.income.coBorrower!.jobs = application.income.borrower.jobs;
    application.income.borrower.jobs = [job, { ...job, id: "b", employer: "Cedar Clinic" }];
    application.assets.accounts = [
        { ...account, lastFour: "4821" },
        { ...account, id: "b", institution: "Harbor Bank", lastFour: "2024" },
    ];
    application.assets.gifts = [
        {
            ...{ id: "g", kind: "cash_gift", source: "relative", amount: 9000 },
            giver: "Ruth Whitfield",
            deposited: false,
        },
    ] as Application["assets"]["gifts"];
    return application;
}

const STUB = "Pay stub: Dana, Brightline Health";
const W2 = "W-2 forms: Dana";
const BANK = "Account statements: Lone Star Credit Union checking ending 4821";
const ID = "Photo ID: Dana";

type Sent = DocumentReading | Partial<LoanFile>;

/** A condition's id is its title. One that the application does not call for is the officer's own. */
function check(title: string | null, sent: Sent[], more: Partial<LoanFiles> = {}) {
    const application = couple();
    const asked = documentsToAsk(application);
    const typed = title && !asked.some((each) => each.title === title) ? [{ title }] : [];
    const conditions = [...asked, ...typed].map((each) => ({
        ...{ id: each.title, status: "open" as const, detail: "", note: null, template: null },
        ...each,
        who: ("who" in each && each.who) || null,
    }));
    const files = sent.map((each, at): LoanFile => ({
        ...{
            id: `${at}`,
            conditionId: title,
            notice: null,
            status: "uploaded",
            unplaced: title ? 0 : 1,
        },
        ...{ sentOn: "2027-01-10", state: "done", fingerprint: `${at}`, reading: null },
        ...("papers" in each ? { reading: each } : each),
    }));
    return files.map(
        fileChecker({ application, conditions, files, arriving: [], isJoining: false, ...more }),
    );
}

const told = (...given: Parameters<typeof check>) =>
    check(...given).flatMap(({ findings }) => findings.map(({ message }) => message));
const codes = (title: string | null, ...sent: Sent[]) =>
    check(title, sent).flatMap(({ findings }) => findings.map(({ code }) => code));

const NOVEMBER = "11/01/2026 to 11/30/2026";
const first = (of: number, period?: string) => statement({ number: `Page 1 of ${of}`, period });

test.each([
    [STUB, w2(), "This looks like a W-2, and a pay stub is needed."],
    [
        BANK,
        papers.CARD_STATEMENT,
        "This looks like a credit card statement, and an account statement is needed.",
    ],
    [
        STUB,
        stub({ paid: "04/29/2026" }),
        "This stub is from April; send one from the last 30 days.",
    ],
    [
        STUB,
        stub({ paid: "12/04/2026" }),
        "This stub is from Dec 4, 2026; send one from the last 30 days.",
    ],
    [
        BANK,
        statement({ period: "09/01/2025 to 09/30/2025" }),
        "This statement is from September 2025; send the latest one.",
    ],
    [W2, w2({ year: 2023 }), "This is a W-2 for 2023, and the last two years are needed."],
    [
        "W-2s for the last two years",
        w2({ year: 2021 }),
        "This is a W-2 for 2021, and the last two years are needed.",
    ],
    ["2026 W2", w2(), "This is a W-2 for 2025, and 2026 is needed."],
    [
        ID,
        papers.license("EXP 01/09/2027"),
        "This ID expired on Jan 9, 2027; send one that is still valid.",
    ],
    [
        "Homeowner's insurance",
        papers.policy("02/01/2026"),
        "This policy ended on Feb 1, 2026; send the current one.",
    ],
    [
        STUB,
        stub({ name: "RAMAN, PRIYA" }),
        "This seems to be for Priya Raman, and names nobody on the loan.",
    ],
    [STUB, stub({ name: "Sam Ortiz" }), "This is Sam's, and this item is for the other borrower."],
    [BANK, first(5), "Pages 2 to 5 of 5 are missing."],
])("%s: %#", (title, page, message) => {
    expect(told(title, [scan(page)])).toEqual([message]);
});

test.each<[string, string, ...string[]]>([
    ["an older stub beside the latest", STUB, stub({ paid: "11/20/2026" }), stub()],
    ["a quarter's statement", BANK, statement({ period: "07/01/2026 to 09/30/2026" })],
    ["the year before last, until the new W-2s are out", W2, w2({ year: 2024 })],
    ["a joint account", BANK, statement({ name: "PAUL GREER OR DANA WHITFIELD" })],
    ["a business's account", BANK, statement({ name: "Juniper Woodworks" })],
    [
        "a giver's statement",
        "Proof of gift transfer: Ruth Whitfield",
        statement({ name: "RUTH WHITFIELD", period: "05/01/2026 to 05/31/2026" }),
    ],
    [
        "a W-2 that comes with a return",
        "Personal tax returns: Sam",
        papers.TAX_RETURN.replace(/Dana M( +)Whitfield/, "Sam   $1Ortiz"),
        w2({ name: "SAM ORTIZ" }),
    ],
    ["a policy's first page", "Homeowner's insurance", `${papers.policy()}\nPage 1 of 40`],
    ["what can't be told", STUB, "A note that says little"],
    ["the back of an id", ID, ""],
])("nothing is said of %s", (_, title, ...pages) => {
    expect(codes(title, ...pages.map((page) => scan(page)))).toEqual([]);
});

test.each([
    ["Most recent paystubs", ["wrong_kind"], ["out_of_date"]],
    ["Pay stub or W-2", [], ["out_of_date"]],
    ["Year-end pay stub", ["wrong_kind"], []],
    ["April pay stub", ["wrong_kind"], []],
    ["Pay stub or offer", [], ["out_of_date"]],
    ["Letter explaining the pay stub", [], []],
    ["Survey", [], []],
])("the officer's own title %j", (title, ofW2, ofOldStub) => {
    expect(codes(title, read(w2()))).toEqual(ofW2);
    expect(codes(title, read(stub({ paid: "04/29/2026" })))).toEqual(ofOldStub);
});

test.each(["Priya Raman", "Sam Ortiz"])(
    "a recent stub of %s does not excuse an old one",
    (name) => {
        const old = read(stub({ paid: "04/29/2026" }));
        expect(codes(STUB, old, read(stub({ name })))).toEqual(["out_of_date", "other_name"]);
    },
);

test("a title that names someone else takes their paper", () => {
    const theirs = read(stub({ name: "Priya Raman" }));
    expect(codes("Priya's pay stub", theirs)).toEqual([]);
    expect(codes("Spouse pay stub", theirs)).toEqual([]);
    expect(codes("Dana's pay stub", theirs)).toEqual(["other_name"]);
});

test.each([
    ["WHITFIELD, DANA M", "Dana Marie Whitfield", "yes"],
    ["JOSE NUNEZ", "José Núñez-García", "yes"],
    ["Bill O'Brien Jr", "William O’Brien", "yes"],
    ["MARIA DELACRUZ", "María de la Cruz", "yes"],
    ["Dana Whltfleld", "Dana Whitfield", "yes"],
    ["D M Whitfield", "Dana Whitfield", "maybe"],
    ["Marie Whitfield", "Dana Marie Whitfield", "maybe"],
    ["Dana Greer", "Dana Whitfield", "maybe"],
    ["Wei Wang", "伟 王", "maybe"],
    ["Ruth D Whitfield", "Dana Whitfield", "no"],
    ["John Doe", "Jane Doe", "no"],
    ["Priya Raman", "Dana Whitfield", "no"],
])("%s is %s: %s", (printed, name, naming) => {
    expect(namingOf({ names: [printed], words: [] }, splitName(name))).toBe(naming);
});

describe("missing pages", () => {
    test("are counted over the files, in any order, and said once", () => {
        const sent = [laterPage(3, 5), first(5), laterPage(2, 5)].map((page) => scan(page));
        expect(told(BANK, sent)).toEqual(["Pages 4 and 5 of 5 are missing."]);
        expect(told(BANK, [...sent, scan(laterPage(5, 5), laterPage(4, 5))])).toEqual([]);
    });

    test("are counted for each statement of a file", () => {
        const both = read(first(2, NOVEMBER), first(2), laterPage(2, 2));
        expect(told(BANK, [both])).toEqual([
            "Page 2 of 2 is missing from the statement of Nov 30, 2026.",
        ]);
        expect(told(BANK, [both, scan(laterPage(2, 2, NOVEMBER))])).toEqual([]);
    });

    test("may be those whose number was lost or misread", () => {
        expect(told(BANK, [scan(first(3)), scan(""), scan(laterPage(3, 8))])).toEqual([]);
        expect(told(BANK, [scan(first(4)), scan("")])).toEqual([
            "At least 2 of 4 pages are missing.",
        ]);
    });

    test("are not supplied by a rejected page or a second copy", () => {
        const page = { reading: scan(laterPage(2, 3)), fingerprint: "same" };
        const rejected = { reading: scan(laterPage(3, 3)), status: "rejected" } as const;
        expect(told(BANK, [scan(first(3)), page, page, rejected])).toEqual([
            "Page 3 of 3 is missing.",
            "This same file was already sent.",
        ]);
    });

    test("are not told while more is on its way or being read", () => {
        expect(told(BANK, [scan(first(2))], { arriving: [BANK] })).toEqual([]);
        const [held] = check(BANK, [scan(first(2)), { state: "waiting" }]);
        expect(held).toMatchObject({ state: "waiting", findings: [] });
    });
});

test("a copy counts under one condition, also when it was downloaded again or rejected", () => {
    const reading = read(statement());
    expect(codes(BANK, reading, reading)).toEqual(["duplicate"]);
    expect(codes(BANK, { reading, conditionId: "Proof of earnest money" }, reading)).toEqual([]);
    expect(told(BANK, [{ reading, status: "rejected" }, reading])).toEqual([
        "This is the same file that was rejected.",
    ]);
});

test("blur is told only where print is expected", () => {
    const blur = readDocument([pageOf("Eamngs Stalernenl wer lhe grss poy nel oay ytd", 0.3)]);
    expect(codes(STUB, blur)).toEqual(["blurred"]);
    expect(codes("Recent pay stubs", scan(""))).toEqual(["blurred"]);
    expect(codes("Gift letter: Ruth Whitfield", blur)).toEqual([]);
});

test.each([
    [stub({ at: "Cedar Clinic LLC" }), "Pay stub: Dana, Cedar Clinic"],
    [stub({ at: "Paymaster Inc" }), null],
    [w2(), W2],
    [statement(), BANK],
    [
        statement({ bank: "", account: "2024" }),
        "Account statements: Harbor Bank checking ending 2024",
    ],
    [
        statement({ name: "RUTH WHITFIELD", account: "7000" }),
        "Proof of gift transfer: Ruth Whitfield",
    ],
    [papers.license(), ID],
    [papers.CONTRACT, "Purchase contract"],
    ["This gift needs no repayment", "Gift letter: Ruth Whitfield"],
    [papers.CARD_STATEMENT, null],
])("a loose file finds its place (%#)", (page, place) => {
    expect(check(null, [read(page)])).toMatchObject([
        { suggestedConditionId: place, findings: [] },
    ]);
});

test("a file that was sent for no condition is not too old for one", () => {
    const reading = read(stub({ paid: "04/29/2026" }));
    expect(codes(null, reading)).toEqual(["out_of_date"]);
    expect(codes(null, { reading, unplaced: 0 })).toEqual([]);
});

test("a statement that goes on with a credit card's pages is still one", () => {
    const cards = [2, 3].map((page) => `${papers.CARD_STATEMENT}\nPage ${page} of 3`);
    expect(codes(BANK, read(first(3), ...cards))).toEqual([]);
});

test("a loose page follows its first page, also once that is placed", () => {
    const [lead, page] = [scan(first(2)), scan(laterPage(2, 2))];
    const placed = { suggestedConditionId: BANK, findings: [] };
    expect(check(null, [page, lead])).toMatchObject([placed, placed]);
    expect(check(null, [page, { reading: lead, conditionId: BANK }])).toMatchObject([
        placed,
        { findings: [] },
    ]);
});

test("a stub under the other job's condition is offered its own, and is no fault", () => {
    expect(check(STUB, [read(stub({ at: "Cedar Clinic" }))])).toMatchObject([
        { findings: [], suggestedConditionId: "Pay stub: Dana, Cedar Clinic" },
    ]);
});

test("facts stand beside what the application states", () => {
    const fortnight = `${stub()}\nPay period: 12/13/2026 - 12/26/2026`;
    expect(factsOf(read(fortnight), couple())).toEqual([
        { label: "Name", read: "Dana Whitfield", stated: "Dana Whitfield", agrees: true },
        { label: "Pay date", read: "Dec 31, 2026", stated: null, agrees: null },
        {
            ...{ label: "Gross pay", read: "$4,555.27, about $9,870 a month" },
            ...{ stated: "$9,870 a month at Brightline Health", agrees: true },
        },
    ]);
    const figureOf = (page: string) => factsOf(read(page), couple()).at(-1);
    expect(figureOf(statement())).toMatchObject({ stated: "$58,400", agrees: true });
    expect(figureOf(papers.CONTRACT)).toMatchObject({ stated: "$520,000", agrees: false });
});

test("a deposit is large above half a month's income, unless its source is plain", () => {
    const lines = `Deposits and other credits
12/02   ACME PAYROLL   6,000.00
12/03   BRIGHTLINE HEALT PPD   6,000.00
12/04   IRS TREAS 310 TAX REF   6,000.00
12/05   Online transfer from SAV ...2024   6,000.00
12/06   Zelle from Dana Whitfield   6,000.00
12/07   Mobile deposit   5,000.00
12/08   Mobile deposit   5,000.01
12/09   Online transfer from CHK ...7000   6,000.00
12/10   Zelle from Ruth Whitfield   6,000.00
12/11   Transfer from Whitfield D savings   6,000.00
12/12   Transfer from Whitfield R savings   6,000.00`;
    const reading = read(statement({ lines }));
    const days = largeDepositsOf(reading, couple(), 10_000).map(({ date }) => date);
    expect(days).toEqual(["2026-12-08", "2026-12-09", "2026-12-10", "2026-12-12"]);
    expect(largeDepositsOf(reading, sampleApplication("vaRefinance"), 10_000)).toEqual([]);
});
