import { calculateAffordability } from "@mortgage/core/finance/afford/afford";
import { checkPrice } from "@mortgage/core/finance/afford/affordAdvice";
import { answersFrom } from "@mortgage/core/finance/afford/affordAnswers";
import { outlookAt } from "@mortgage/core/finance/afford/affordFit";
import { furthest } from "@mortgage/core/finance/afford/affordPrograms";
import { EXAMPLE_RATE_SHEET as sheet } from "@mortgage/core/finance/programs/rateSheet";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { STEP_KEYS, STEPS } from "@mortgage/core/loan/application/steps";
import { act, screen, waitFor } from "@testing-library/react-native";
import fc from "fast-check";
import { confirm } from "@/components/confirm";
import { setCached } from "@/data/api/cache";
import { currentAnswers } from "@/features/application/draftAnswers";
import { takePrefill } from "@/features/application/prefill";
import { drafts, startDraftWith } from "@/features/application/storage/drafts";
import { saveStep } from "@/features/application/storage/sync";
import { navigate } from "@/navigation/navigate";
import { fakeServer, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { setConnected } from "../../../../test/phone";
import { pause, press, showScreen, type } from "../../../../test/showScreen";
import AffordabilityScreen from "./AffordabilityScreen";
import { gistOf, headlineOf, verdictOn } from "./wording";

jest.mock("@/navigation/navigate");
jest.mock("@/components/toast");
jest.mock("@/components/confirm");

afterEach(() => act(async () => stopApp()));

const page = (items) => ({ items, nextCursor: null });
const limitsOf = (fha) => ({
    fha: [fha, 1e6, 1e6, 1e6],
    conforming: null,
    fhaYear: 2027,
    conformingYear: null,
});
const travis = (fha) => page([{ code: "453", name: "Travis", limits: limitsOf(fha) }]);
const buyer = {
    incomePerMonth: 8000,
    debtsPerMonth: 500,
    downPayment: 40_000,
    rate: 6.5,
    years: 30,
    taxRate: 1.1,
    insurancePerYear: 1800,
} as const;

function figuresWith(change) {
    const inputs = { ...buyer, ...change };
    return { inputs, result: calculateAffordability(inputs), sheet };
}

async function show({
    saved = [] as any[],
    user = undefined as any,
    scenarioId = undefined as any,
} = {}) {
    fakeServer({
        "GET /rate-sheet": () => sheet,
        "GET /loans": () => page([]),
        "GET /loan-limits/counties": () => travis(600_000),
        "GET /scenarios": () => page(saved),
        "PUT /scenarios/:id": ({ params, body }) => {
            saved.push({ ...params, ...body, revision: body.newRevision, createdAt: "2027-01-06" });
            return saved[0];
        },
    });
    await signInAs(user);
    showScreen(<AffordabilityScreen scenarioId={scenarioId} />);
}

async function choose(field, option) {
    await press(field);
    await press(option, "radio");
}

describe("the headline", () => {
    test.each([
        [{ debtsPerMonth: 3280 }, "With cash alone", "Debts leave no room for a loan."],
        [{ downPayment: 0 }, "On income alone", "But a loan needs at least 3.5% down."],
        [{ downPayment: 3500 }, "On income alone", "But with $3,500 down, loans stop at $100,000."],
        [{ creditScore: 400 }, "On income alone", "But a loan is hard to get with that score."],
        [{ downPayment: 0, veteran: true }, "You can afford", expect.stringMatching(/^That keeps/)],
    ])("with %o is %s", (change, label, detail) => {
        expect(headlineOf(figuresWith(change), "You")).toMatchObject({ label, detail });
    });

    test("and a checked price never promise what no program allows", () => {
        const upTo = (max, min = 0) => fc.integer({ min, max });
        const anyChange = fc.record({
            incomePerMonth: fc.oneof(upTo(12_000, 1), upTo(70_000, 12_000)),
            debtsPerMonth: upTo(4000),
            downPayment: fc.oneof(fc.constant(0), upTo(15_000), upTo(300_000)),
            creditScore: upTo(850, 300),
            pmiByScore: fc.constant(true),
            veteran: fc.boolean(),
        });
        const property = fc.property(anyChange, upTo(600_000, 1), (change, price) => {
            const figures = figuresWith(change);
            const { inputs, result } = figures;
            const most = furthest("most", inputs, sheet)?.fit.deal.price ?? 0;
            const promise = headlineOf(figures, "You").label + gistOf(figures);
            if (/can afford|Up to/.test(promise)) {
                expect(result.maxPrice).toBeLessThanOrEqual(most);
                expect(result.atMaxPrice?.loanAmount).toBeGreaterThan(0);
            }
            const { tone } = verdictOn(checkPrice(inputs, price), outlookAt(price, inputs, sheet));
            if (tone === "good")
                expect(price).toBeLessThanOrEqual(Math.max(most, inputs.downPayment));
        });
        fc.assert(property, { seed: 2027, numRuns: 100 });
    });
});

test("a state's tax and a county's limits are filled in, and a saved scenario keeps them", async () => {
    const saved: any[] = [];
    await show({ saved });
    await type("Income before tax", "400k");
    await type("Down payment", "100k");
    await press(/^Rate, tax and insurance/);
    await choose(/^State/, "Texas");
    await choose(/^County/, "Travis");
    await screen.findByText(/1\.4% tax in TX/);
    await press("Save scenario");
    await press("Save");
    await waitFor(() => expect(saved).toHaveLength(1));
    expect(saved[0].inputs).toMatchObject({ taxRate: 1.4, countyLimits: limitsOf(600_000) });

    screen.unmount();
    setCached("GET /loan-limits/counties", { query: { state: "TX" } }, travis(650_000));
    showScreen(<AffordabilityScreen scenarioId={saved[0].id} />);
    await press(/^The most each program allows/);
    await screen.findByLabelText(/^FHA.*Most, \$700,000.*Set by limit/);
    await press(/^Rate, tax and insurance/);
    await choose(/^State/, "Hawaii");
    await screen.findByText(/0\.29% tax in HI/);
    await screen.findByLabelText(/^FHA.*Most, \$656,010/);
    await type("Property tax", "2");
    await choose(/^State/, "Ohio");
    await screen.findByText(/2% tax in OH/);
});

test("a scenario whose score priced nothing reopens at its price, and another score moves it", async () => {
    const { inputs, result } = figuresWith({ creditScore: 630 });
    const saved = [{ id: "s1", kind: "afford", name: "Old", inputs, createdAt: "2027-01-01" }];
    await show({ saved, scenarioId: "s1" });
    const expectPrice = (price) =>
        waitFor(() =>
            expect(screen.getByTestId("live-figure")).toHaveTextContent(
                `Maximum price$${price.toLocaleString("en-US")}`,
            ),
        );
    await expectPrice(result.maxPrice);
    await press(/^Living expenses and credit/);
    await type(/^Credit score/, "631");
    await expectPrice(figuresWith({ mortgageInsuranceRate: 0.94 }).result.maxPrice);
});

describe("the application", () => {
    const loan = {
        purpose: "purchase",
        program: "fha",
        price: 250_000,
        downPayment: 9000,
    } as const;

    test("starts from the figures, with cards for the income and each debt", async () => {
        await show();
        await type("Income before tax", "96k");
        await type("Down payment", "40k");
        await press("List debts one by one");
        await type("Car, a month", "300");
        await type("Student loans", "150");
        await press(/^Living expenses and credit/);
        await type(/^Credit score/, "705");
        await screen.findByText("Score 705");
        // The details follow once typing has paused.
        await pause();
        await press(/^Can I afford this one/);
        await type("Home price", "250000");
        await press(/^FHA 30-year/);
        await press("Apply with this loan");
        await waitFor(() => expect(navigate).toHaveBeenCalledWith("Application"));
        await act(takePrefill);
        const id = expect.any(String);
        expect(currentAnswers()).toMatchObject({
            property: { purpose: "purchase", program: "fha", price: 250_000, downPayment: 40_000 },
            people: { borrower: { creditRange: "from_700" } },
            income: { borrower: { jobs: [{ id, pay: 96_000, payPeriod: "year" }] } },
            debts: {
                debts: [
                    { id, kind: "installment", payment: 300 },
                    { id, kind: "student", payment: 150 },
                ],
            },
        });
    });

    test("keeps every answer that it has, and a step that was passed with none", async () => {
        fakeServer();
        await signInAs();
        setConnected(false);
        const sample: any = { ...sampleApplication(), debts: { debts: [] } };
        sample.people.borrower.creditRange = "from_760";
        for (const step of STEPS.slice(0, 5))
            await saveStep({ step, payload: sample[STEP_KEYS[step]], complete: true });
        const { property: home, ...before } = currentAnswers();
        const answers = answersFrom({ ...buyer, creditScore: 600, state: "HI" }, loan, sheet);
        jest.mocked(confirm).mockResolvedValue(true);
        await startDraftWith({ ...loan, answers });
        await takePrefill();
        expect(currentAnswers()).toMatchObject({ property: { ...home, ...loan }, ...before });
        expect(currentAnswers().property?.area).toBeUndefined();
    });

    test("gets no cards while the lender has a draft that this phone has not seen", async () => {
        fakeServer();
        await signInAs();
        setConnected(false);
        setCached("GET /loans", {}, page([{ id: "loan-1", status: "draft" }]));
        await startDraftWith({ ...loan, answers: answersFrom(buyer, loan, sheet) });
        await takePrefill();
        expect(currentAnswers()).toEqual({ property: expect.objectContaining(loan) });
    });

    test("is never offered for an agent's client", async () => {
        await show({ user: testUser("agent") });
        await type("Income before tax", "96k");
        await press(/^The most each program allows/);
        await press(/^VA.*, Usual/);
        await screen.findByText("Only if eligible");
        expect(screen.queryByText(/^Apply with/)).toBeNull();
        expect((await drafts.read()).prefill).toBeUndefined();
    });
});
