import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { drafts } from "@/features/application/storage/drafts";
import { setCached } from "@/data/api/cache";
import { refreshStale } from "@/data/changes/staleQueries";
import { enqueue } from "@/data/outbox/outbox";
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

jest.mock("@/device/sharing/sharing", () => ({ shareFile: jest.fn() }));
jest.mock("@/navigation/navigate");
jest.mock("@/components/toast");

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
    await waitFor(() => expect(screen.queryByTestId("levers")).toBeNull());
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
])("with %j kept from last time and 7%% on the sheet, the rate is %s", async (kept, shown) => {
    await show(<PaymentScreen />, { "GET /rate-sheet": () => sheetAt(7) }, async () => {
        await keepCalculatorDraft("payment", { amount: 300_000, years: 30, ...kept });
    });
    expect(await screen.findByLabelText("Interest rate")).toHaveDisplayValue(shown);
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
