import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { drafts } from "@/features/application/storage/drafts";
import { setCached } from "@/data/api/cache";
import { refreshStale } from "@/data/changes/staleQueries";
import { enqueue } from "@/data/outbox/outbox";
import { confirm } from "@/components/confirm";
import { toast } from "@/components/toast";
import { shareFile } from "@/device/sharing/sharing";
import { navigate } from "@/navigation/navigate";
import { fakeServer, refuse, signInAs, stopApp } from "../../../../test/fakeServer";
import { press, showScreen, type } from "../../../../test/showScreen";
import AffordabilityScreen from "../afford/AffordabilityScreen";
import CompareScreen from "../compare/CompareScreen";
import { calculatorDrafts, keepCalculatorDraft } from "../storage/calculatorDrafts";
import { renameScenario, saveScenario } from "../storage/scenarios";
import PaymentScreen from "./PaymentScreen";
import RateSheetScreen from "./RateSheetScreen";

jest.mock("@/device/sharing/sharing", () => ({ shareFile: jest.fn() }));
jest.mock("@/navigation/navigate");
jest.mock("@/components/toast");
jest.mock("@/components/confirm");

const NONE = { items: [], nextCursor: null };

async function show(element, routes = {}, before = async () => {}) {
    const server = fakeServer({
        "GET /rate-sheet": () => EXAMPLE_RATE_SHEET,
        "GET /scenarios": () => NONE,
        "GET /loans": () => NONE,
        ...routes,
    });
    await signInAs();
    await before();
    showScreen(element);
    return server;
}

afterEach(() => act(async () => stopApp()));

test("a comparison is read out by row, shared, and handed to the application", async () => {
    await show(<CompareScreen price={400_000} />, {
        "POST /comparisons/pdf": () => Uint8Array.of(37).buffer,
    });
    await type("Down payment", "40000");
    await press("Compare loans");
    await screen.findByText("The 15-year loan saves");
    await press(/^Each month/);
    await screen.findByLabelText(/^Monthly payment: 30-year \$2,942\.11;.*\$2,825\.05, best$/);

    await press("Share as a PDF");
    await waitFor(() =>
        expect(shareFile).toHaveBeenCalledWith(
            expect.objectContaining({ mime: "application/pdf" }),
        ),
    );

    await press(/^FHA 30-year/);
    await press("Apply with this: FHA");
    await waitFor(() => expect(navigate).toHaveBeenCalledWith("Application"));
    expect((await drafts.read()).prefill).toEqual({
        purpose: "purchase",
        program: "fha",
        price: 400_000,
        downPayment: 40_000,
    });
});

test("the native slider's float becomes a round price with a verdict", async () => {
    await show(<AffordabilityScreen />);
    await type("Income before tax", "96k");
    await type("Down payment", "20k");
    await press(/^Can I afford this one/);
    const slider = await screen.findByLabelText("Price slider");
    fireEvent(slider, "valueChange", 199_999.98);
    expect(await screen.findByText("Yes, it fits")).toBeTruthy();
    expect(screen.getByLabelText("Home price")).toHaveDisplayValue("200,000");
});

test("what was unfolded stays so through a fault, and a fault keeps its own fold open", async () => {
    await show(<AffordabilityScreen />);
    await type("Income before tax", "96k");
    await press(/^What would help/);
    await press(/^Rate, tax and insurance/);
    await type("Interest rate", "26");
    await waitFor(() => expect(screen.queryByTestId("levers")).not.toBeOnTheScreen());
    await press(/^Rate, tax and insurance/);
    await type("Interest rate", "6");
    expect(await screen.findByText("Rate falls to 5.5%")).toBeVisible();
});

const sheetAt = (conventional30, taxRate = 1.1) => ({
    ...EXAMPLE_RATE_SHEET,
    rates: { ...EXAMPLE_RATE_SHEET.rates, conventional30 },
    taxRate,
    updatedAt: `2027-01-0${Math.floor(conventional30)}T15:00:00.000Z`,
    revision: 1,
});

test("what was filled in follows the sheet, and what was typed stays, though it be the same figure", async () => {
    await show(<AffordabilityScreen />, { "GET /rate-sheet": () => sheetAt(6) });
    await press(/^Rate, tax and insurance/);
    await type("Interest rate", "6.0");
    await act(async () => setCached("GET /rate-sheet", {}, sheetAt(7, 2)));
    await screen.findByText(/^30 years at 6%, 2% tax/);
    screen.unmount();
    expect((await calculatorDrafts.read()).afford).toMatchObject({ rate: 6, typed: ["rate"] });
});

test.each([
    [{ rate: 6, typed: [] }, "7"],
    [{ rate: 6, typed: ["rate"] }, "6"],
    // As release 0.1.0 kept them.
    [{ rate: 6.5 }, "7"],
    [{ rate: 4.25 }, "4.25"],
    [{ rate: 4.25, amount: null }, "7"],
])("with %j kept from last time and 7%% on the sheet, the rate is %s", async (kept, shown) => {
    await show(<PaymentScreen />, { "GET /rate-sheet": () => sheetAt(7) }, async () => {
        await keepCalculatorDraft("payment", { amount: 300_000, years: 30, ...kept });
    });
    expect(await screen.findByLabelText("Interest rate")).toHaveDisplayValue(shown);
});

test("Payment says why a typed insurance rate adds nothing, and refuses a value below the loan", async () => {
    await show(<PaymentScreen />);
    await type("Loan amount", "300000");
    await press(/^Tax, insurance/);
    await type("Mortgage insurance rate", "1");
    await screen.findByText("Mortgage insurance isn't counted yet");
    expect(screen.getByTestId("live-figure")).toHaveTextContent(/^Without mortgage insurance/);
    await type("Home value", "320000");
    await screen.findByText("$250.00");
    await press(/^Tax, insurance/);
    await type("Loan amount", "330000");
    await screen.findByText("The home's value can't be less than the loan");
    expect(screen.getByRole("button", { name: "Show what to fix" })).toBeVisible();
});

test("an unusual figure is published only once it is confirmed", async () => {
    const server = await show(<RateSheetScreen />, { "PUT /rate-sheet": () => sheetAt(6) });
    await type("30-year", "0.065");
    jest.mocked(confirm).mockResolvedValueOnce(false).mockResolvedValueOnce(true);
    await press("Save");
    expect(confirm).toHaveBeenCalledWith(
        expect.objectContaining({ message: "30-year is 0.065%, where 2% to 12% is usual." }),
    );
    expect(server.callsTo("PUT /rate-sheet")).toEqual([]);
    await press("Save");
    await waitFor(() => expect(server.callsTo("PUT /rate-sheet")).toHaveLength(1));
});

test("two clients of one name each keep their own figures", async () => {
    const client = (id) => <AffordabilityScreen clientId={id} clientName="Jo Park" />;
    await show(client("one"));
    await type("Income before tax", "96k");
    screen.unmount();
    showScreen(client("two"));
    expect(await screen.findByLabelText("Income before tax")).toHaveDisplayValue("");
    screen.unmount();
    showScreen(client("one"));
    expect(await screen.findByLabelText("Income before tax")).toHaveDisplayValue("96,000");
});

describe("a comparison", () => {
    const kept = {
        purpose: "purchase",
        price: 350_000,
        downPayment: 12_250,
        choices: [{ program: "conventional30" }, { program: "arm5_6" }],
    };
    const showKept = (element, draft = kept) =>
        show(element, { "GET /rate-sheet": () => ({ ...sheetAt(7), armIndex: 5 }) }, async () => {
            await keepCalculatorDraft("compare", draft);
        });

    test("raises a loan's down payment to its rule, which then follows the price and the others", async () => {
        await showKept(<CompareScreen />, {
            ...kept,
            choices: [kept.choices[0], { program: "fha" }],
        });
        await press("Put down $17,500");
        await screen.findByText("7%, $17,500 down");
        await press(/^30-year .*Change$/);
        await type("Interest rate", "6");
        await press("Update loan");
        await type("Home price", "340000");
        await screen.findByText("6%, $17,000 down");
        await type("Down payment", "50000");
        await screen.findByText("6%, $50,000 down");
    });

    test("takes a loan whose fault is in a field of another program", async () => {
        // As release 0.1.0 kept it, with a copy of the index of its day.
        await showKept(<CompareScreen />, {
            ...kept,
            choices: [{ program: "arm5_6", armIndex: 4 }],
        });
        await press(/^5\/6 ARM .*Change$/);
        await press(/^Points and fees/);
        expect(screen.getByLabelText("Index")).toHaveDisplayValue("5");
        await type("Index", "99");
        await press("FHA", "radio");
        await press("Update loan");
        await screen.findByText("6.25%, $12,250 down");
    });

    test("stays when an affordability row or a price opens another", async () => {
        await showKept(<AffordabilityScreen />);
        await type("Income before tax", "96k");
        await press(/^The most each program allows/);
        await press(/^VA.*, Usual/);
        await press("Compare loans at this price");
        screen.unmount();
        showScreen(<CompareScreen {...jest.mocked(navigate).mock.lastCall[1]} />);
        await screen.findByText("6.125%, $0 down");
        screen.unmount();
        showScreen(<CompareScreen price={500_000} />);
        await screen.findByDisplayValue("500,000");
        screen.unmount();
        expect((await calculatorDrafts.read()).compare).toEqual(kept);
    });
});

describe("a scenario that is saved and reopened", () => {
    /** A server that keeps what it is sent. */
    function shelf(items = []) {
        const state = { items, sheet: sheetAt(6) };
        const routes = {
            "GET /rate-sheet": () => state.sheet,
            "GET /scenarios": () => ({ ...NONE, items: state.items }),
            "PUT /scenarios/:id": ({ params: { id }, body }) => {
                const old = state.items.find((each) => each.id === id);
                const saved = {
                    id,
                    createdAt: "2027-01-06",
                    ...old,
                    ...body,
                    revision: body.newRevision,
                };
                state.items = [saved, ...state.items.filter((each) => each !== old)];
                return saved;
            },
        };
        return { state, routes };
    }

    async function saveAndReopen(state, Screen) {
        await press("Save scenario");
        await press("Save");
        await waitFor(() => expect(state.items).toHaveLength(1));
        screen.unmount();
        state.sheet = { ...sheetAt(7, 2), conformingLimit: 900_000 };
        setCached("GET /rate-sheet", {}, state.sheet);
        showScreen(<Screen scenarioId={state.items[0].id} />);
    }

    test("as a comparison is exactly as left, and what was filled in follows the price", async () => {
        const { state, routes } = shelf();
        await show(<CompareScreen price={400_000} />, routes);
        await press("Use percent", "radio");
        await type("Down payment", "10");
        await press(/^The home and you/);
        await press("Veteran", "checkbox");
        await press("Compare loans");
        await press(/^30-year .*Change$/);
        await type("Down payment for this loan", "80000");
        await press("Update loan");
        await saveAndReopen(state, CompareScreen);

        await screen.findByText("6%, $80,000 down");
        expect(screen.getByText("Veteran")).toBeVisible();
        expect(screen.getByLabelText("Down payment")).toHaveDisplayValue("10");
        await type("Home price", "600000");
        await screen.findByText("6.125%, $60,000 down");
        await press(/^Each month/);
        await screen.findByLabelText(/^Property tax: 30-year \$550/);
        await press("Use today's rates");
        await screen.findByLabelText(/^Property tax: 30-year \$1,000/);
        expect(screen.getByText("7%, $80,000 down")).toBeVisible();
    });

    test("as a budget keeps the price being checked, and its programs' rates", async () => {
        const { state, routes } = shelf();
        await show(<AffordabilityScreen />, routes);
        await type("Income before tax", "96k");
        await type("Down payment", "40k");
        await press(/^Can I afford this one/);
        await type("Home price", "200000");
        await screen.findByText("The $200,000 home fits.");
        await saveAndReopen(state, AffordabilityScreen);

        expect(await screen.findByLabelText("Home price")).toHaveDisplayValue("200,000");
        await press(/^The most each program allows/);
        await press(/^Conventional 30.*, Usual/);
        expect(screen.getByText("At 6%, with tax and insurance")).toBeVisible();
    });

    test("from release 0.1.0 has its figures, and its tax follows the price", async () => {
        const options = [
            { program: "conventional30", rate: 5, downPayment: 20_000 },
            { program: "va", rate: 5.5, downPayment: 14_000 },
        ];
        const inputs = { price: 400_000, taxPerYear: 6000, closingCosts: 7777, options };
        const { routes } = shelf([
            { id: "s1", kind: "compare", name: "Old", inputs, createdAt: "2027-01-01" },
        ]);
        await show(<CompareScreen scenarioId="s1" />, routes);
        await screen.findByText("5%, $20,000 down");
        expect(screen.getByLabelText("Down payment")).toHaveDisplayValue("14,000");
        expect(screen.getByText("Veteran")).toBeVisible();
        expect(screen.getByText("1.5% tax, $0 insurance, $7,777 closing costs")).toBeVisible();
    });

    const inputs = { amount: 300_000, rate: 6, years: 30 };
    const plan = { id: "s1", kind: "payment", name: "Plan", inputs, createdAt: "2027-01-06" };

    test("shows its inputs, if a program has changed them under its form", async () => {
        const form = { ...inputs, amount: 1000, typed: [] };
        await show(<PaymentScreen scenarioId="s1" />, shelf([{ ...plan, form }]).routes);
        expect(await screen.findByLabelText("Loan amount")).toHaveDisplayValue("300,000");
    });

    test("and saved as a new one takes the next changes in the new one", async () => {
        const { state, routes } = shelf([plan]);
        await show(<PaymentScreen scenarioId="s1" />, routes);
        for (const [rate, action] of [
            [5, "Save as a new one"],
            [4, "Save changes"],
        ]) {
            await type("Interest rate", `${rate}`);
            await press("Save scenario");
            await press(action);
            await waitFor(() => expect(state.items[0].inputs.rate).toBe(rate));
        }
        expect(state.items.slice(1)).toEqual([plan]);
    });
});

describe("a saved scenario", () => {
    const inputs = { amount: 300_000, rate: 6, years: 30 };
    const saved = { id: "s1", kind: "payment", name: "Plan", inputs, createdAt: "2027-01-04" };

    test("with no sheet of its own keeps its rate, and offers today's", async () => {
        await show(<PaymentScreen scenarioId="s1" />, {
            "GET /scenarios": () => ({ ...NONE, items: [saved] }),
            "GET /rate-sheet": () => sheetAt(7),
        });
        expect(await screen.findByLabelText("Interest rate")).toHaveDisplayValue("6");
        await press("Use today's rates");
        expect(screen.getByLabelText("Interest rate")).toHaveDisplayValue("7");
    });

    test("follows another device until something is typed, which is then saved as a new one", async () => {
        let items = [saved];
        const elsewhere = (next) => {
            items = next;
            return act(() => refreshStale([{ topic: "scenarios", loanId: null }]));
        };
        const server = await show(<PaymentScreen scenarioId="s1" />, {
            "GET /scenarios": () => ({ ...NONE, items }),
            "PUT /scenarios/:id": ({ params, body }) => ({ ...saved, ...params, ...body }),
        });
        await screen.findByDisplayValue("300,000");
        await elsewhere([{ ...saved, inputs: { ...inputs, amount: 310_000 }, revision: "r2" }]);
        await screen.findByDisplayValue("310,000");

        await type("Interest rate", "5");
        await elsewhere([]);
        await screen.findByText("This scenario was deleted on another device");
        await press("Save scenario");
        await press("Save as a new one");
        await waitFor(() => expect(server.callsTo("PUT /scenarios/:id")).toHaveLength(1));
        const [{ params, body }] = server.callsTo("PUT /scenarios/:id");
        expect(params.id).not.toBe("s1");
        expect(body.inputs).toMatchObject({ amount: 310_000, rate: 5 });
    });

    test("changed offline sends only what changed, and an overtaken edit becomes a copy", async () => {
        const server = fakeServer({
            "PATCH /scenarios/:id": () => Promise.reject(refuse(404)),
            "PUT /scenarios/:id": ({ params, body }) =>
                body.baseRevision ? Promise.reject(refuse(409)) : { ...saved, ...params },
        });
        await signInAs();
        const queuedBy010 = { scenario: saved, deleted: false };
        await enqueue("scenario", queuedBy010, { lane: "scenarios", mergeKey: "s1" });
        await renameScenario(saved, "Renamed");
        const figures = { kind: "payment", inputs: { ...inputs, rate: 7 } };
        await saveScenario({ ...saved, ...figures, revision: "r2" }, saved);

        await waitFor(() =>
            expect(toast).toHaveBeenCalledWith(
                expect.objectContaining({ body: "“Plan” had been changed on another device." }),
            ),
        );
        const writes = server.calls.filter(({ route }) => route.includes("/scenarios/"));
        expect(writes.map(({ params, body }) => [params.id, body])).toEqual([
            ["s1", { kind: "payment", name: "Plan", inputs }],
            ["s1", { name: "Renamed" }],
            ["s1", { ...figures, baseRevision: "0", newRevision: "r2" }],
            ["r2", { ...figures, name: "Plan (edited copy)", newRevision: "r2" }],
        ]);
    });
});
