import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { loanFigures } from "@mortgage/core/loan/application/figures";
import { ANSWERS_VERSION } from "@mortgage/core/loan/application/upgrades";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import { qualify } from "@mortgage/core/loan/qualifying/qualify";
import { act, screen, waitFor } from "@testing-library/react-native";
import { Dimensions, StyleSheet, Text } from "react-native";
import { Text as SvgText } from "react-native-svg";
import { setCached } from "@/data/api/cache";
import { drafts, withEdit } from "@/features/application/storage/drafts";
import { navigate, setScreenParams } from "@/navigation/navigate";
import { fakeServer, signInAs, stopApp } from "../../../../test/fakeServer";
import { press, showScreen, type } from "../../../../test/showScreen";
import { calculatorDrafts, keepCalculatorDraft } from "../storage/calculatorDrafts";
import CompareScreen from "./CompareScreen";

jest.mock("@/navigation/navigate");
jest.mock("@/components/toast");

const page = (...items) => ({ items, nextCursor: null });
const travis = (limit) => ({
    code: "453",
    name: "Travis",
    limits: {
        fha: [limit, limit, limit, limit],
        fhaYear: 2100,
        conforming: null,
        conformingYear: null,
    },
});

async function show(element, routes = {}, before = async () => {}) {
    const server = fakeServer({
        "GET /rate-sheet": () => EXAMPLE_RATE_SHEET,
        "GET /scenarios": () => page(),
        "GET /loans": () => page(),
        "GET /loans/:id/terms": () => ({ recorded: null }),
        "GET /loan-limits/counties": () => page(travis(600_000)),
        ...routes,
    });
    await signInAs();
    await before();
    showScreen(element);
    return server;
}

const keeping = (draft) => async () => void (await keepCalculatorDraft("compare", draft));

async function choose(label, option) {
    await press(new RegExp(`^${label}(, [\\w ]+)?$`));
    await press(option, "radio");
}

afterEach(() => act(async () => stopApp()));

test("a state's tax follows the price, and a scenario keeps its names and its county's limits", async () => {
    const saved = [];
    const choices = [{ program: "conventional30" }, { program: "fha" }];
    const routes = {
        "GET /scenarios": () => page(...saved),
        "PUT /scenarios/:id": ({ params, body }) =>
            (saved[0] = { ...params, ...body, createdAt: "2027-01-06" }),
    };
    await show(
        <CompareScreen />,
        routes,
        keeping({ purpose: "purchase", price: 600_000, downPayment: 50_000, choices }),
    );
    await press(/^The home and you/);
    await choose("State", "Texas");
    await choose("County", "Travis");
    await type("Home price", "700000");
    await screen.findByText("The loan is over the limit, which is $600,000 here.");
    await press(/^Each month/);
    await screen.findByLabelText(/^Property tax: 30-year \$816\.67/);
    await press(/^30-year .*Change$/);
    await type("Name", " Credit union ");
    await press("Update loan");
    await press("Save scenario");
    await press("Save");
    await waitFor(() => expect(saved).toHaveLength(1));

    screen.unmount();
    setCached("GET /loan-limits/counties", { query: { state: "TX" } }, page(travis(700_000)));
    showScreen(<CompareScreen scenarioId={saved[0].id} />);
    await screen.findByText("“Credit union” costs");
    await screen.findByText("The loan is over the limit, which is $600,000 here.");
});

test("at 200% the loans' names and figures, and the chart's axes, are twice the size", async () => {
    const window = Dimensions.get("window");
    Dimensions.set({ window: { ...window, width: 390, fontScale: 2 } });
    try {
        await show(<CompareScreen price={400_000} />);
        await type("Down payment", "40000");
        await press("Compare loans");
        await press(/^Over time/);
        await screen.findByLabelText(/^Line chart/);
        expect(screen.getByText(/^\d · 30-year$/)).toBeOnTheScreen();
        const stunted = screen.UNSAFE_getAllByType(Text).filter(({ props }) => {
            const { fontSize } = StyleSheet.flatten(props.style);
            return fontSize * (props.maxFontSizeMultiplier ?? 2) < Math.min(2 * fontSize, 43);
        });
        expect(stunted.map(({ props }) => props.children)).toEqual([]);
        const axes = screen.UNSAFE_getAllByType(SvgText).map(({ props }) => props.fontSize);
        expect(new Set(axes)).toEqual(new Set([22]));
    } finally {
        act(() => Dimensions.set({ window }));
    }
});

test("a rental is held to its own rules, which go on to the application", async () => {
    await show(<CompareScreen price={400_000} />);
    await type("Down payment", "40000");
    await press(/^The home and you/);
    await press("Rental or investment", "radio");
    await choose("Kind of home", "Condo");
    await press("Compare loans");
    await screen.findByText("No loan fits yet");
    expect(screen.queryByText(/FHA/)).toBeNull();
    await type("Down payment", "60000");
    await screen.findByText("The 15-year loan saves");
    await screen.findByText("6.5%, $60,000 down");
    await press(/^Conventional 30-year/);
    await press("Apply with this: 30-year");
    await waitFor(() => expect(navigate).toHaveBeenCalledWith("Application"));
    expect((await drafts.read()).prefill).toMatchObject({ occupancy: "investment", type: "condo" });
});

test("a refinance that pays off a car says that it costs more in the end", async () => {
    // As release 0.1.0 kept it.
    const kept = {
        purpose: "refinance",
        price: 400_000,
        loanAmount: 200_000,
        closingCosts: 5000,
        choices: [{ program: "conventional30", rate: 6 }],
    };
    await show(<CompareScreen />, {}, keeping(kept));
    expect(await screen.findByLabelText("Mortgage balance")).toHaveDisplayValue("200,000");
    await press(/^Payment now/);
    await type("Mortgage payment", "1199.10");
    await type("Mortgage rate", "6");
    await press("Add a debt to pay off");
    await screen.findByText(/needs \$5,000 from you at closing/);
    await type("Balance", "30000");
    await type("Payment a month", "718.39");
    await type("Its interest rate", "7");
    await type("Cash to take out", "10000");
    await screen.findByText(/lowers your payments by \$479 .* costs \$46,853 more/);
    await type("Cash to take out", "100000");
    await screen.findByText("Needs at least 20% equity when cash is taken out.");
    await press("Remove debt 1");
    await screen.findByText(/raises your payments by \$600 .* leaves you \$95,000 in hand/);
});

test.each([
    [
        "draft",
        async () =>
            void (await keepCalculatorDraft("compare", {
                purpose: "refinance",
                price: 400_000,
                loanAmount: 300_000,
                choices: [{ program: "conventional30" }, { program: "fha", loanAmount: 380_000 }],
            })),
        undefined,
    ],
    ["scenario", undefined, "s1"],
])("a %s that never said what is owed has no loan that takes cash out", async (_, before, id) => {
    const options = [
        { program: "conventional30", rate: 6.5, downPayment: 100_000 },
        { program: "fha", rate: 6.25, downPayment: 20_000 },
    ];
    const inputs = { purpose: "refinance", price: 400_000, options };
    const old = { id: "s1", kind: "compare", name: "Old", inputs, createdAt: "2027-01-01" };
    await show(<CompareScreen scenarioId={id} />, { "GET /scenarios": () => page(old) }, before);
    await screen.findByText("6.5%, $300,000 borrowed");
    expect(screen.getByText("6.25%, $380,000 borrowed")).toBeVisible();
    expect(screen.queryByText(/allowed/)).toBeNull();
});

describe("from the borrower's application", () => {
    async function opened() {
        await waitFor(() => expect(setScreenParams).toHaveBeenCalled());
        screen.unmount();
        showScreen(<CompareScreen {...jest.mocked(setScreenParams).mock.lastCall[0]} />);
    }
    beforeEach(() => jest.mocked(setScreenParams).mockClear());

    test("a draft gives its loan and its debts, and the other comparison stays", async () => {
        const { property } = sampleApplication("vaRefinance");
        const car = {
            id: "a",
            kind: "installment",
            creditor: "Auto",
            balance: 9000,
            payment: 400,
            paymentsLeft: 24,
            paidOffAtClosing: true,
        };
        const own = {
            purpose: "purchase",
            price: 350_000,
            choices: [{ program: "fha" }],
            typed: [],
        };
        const answers = { property: { ...property, cashOut: 20_000 } };
        await show(<CompareScreen />, {}, async () => {
            await keepCalculatorDraft("compare", own);
            await drafts.update((draft) =>
                [
                    { step: 1, payload: answers.property, complete: true },
                    { step: 5, payload: { debts: [car] }, complete: true },
                ].reduce(withEdit, draft),
            );
        });
        await press("Start from my application");
        screen.unmount();
        showScreen(<CompareScreen {...jest.mocked(navigate).mock.lastCall[1]} />);
        await opened();
        await screen.findByText(`6.125%, ${formatDollars(loanFigures(answers).amount)} borrowed`);
        expect(screen.getByLabelText("Cash to take out")).toHaveDisplayValue("11,000");
        expect(screen.getByText(/the debts cost .* against \$600 as they stand/)).toBeVisible();
        expect((await calculatorDrafts.read()).compare).toEqual(own);
    });

    test("a submitted one opens in the programs that were asked for", async () => {
        const property = { ...sampleApplication("salaried").property, taxPerYear: undefined };
        const setting = { sheet: EXAMPLE_RATE_SHEET, today: "2027-01-10" };
        const { total } = qualify({ property }, setting, "fha").estimate;
        await show(<CompareScreen fromApplication programs={["fha", "conventional15"]} />, {
            "GET /loans": () => page({ id: "l1", status: "processing" }),
            "GET /loans/:id/application": () =>
                page({
                    step: 1,
                    payload: property,
                    version: ANSWERS_VERSION,
                    complete: true,
                    revision: 1,
                }),
        });
        await opened();
        await screen.findByText(`6.25%, ${formatDollars(property.downPayment)} down`);
        expect(screen.getAllByRole("button", { name: /Change$/ })).toHaveLength(2);
        await press(/^Each month/);
        await screen.findByLabelText(`Monthly payment: FHA ${formatDollars(total, "always")}`, {
            exact: false,
        });
    });

    function submitted(downPayment: number) {
        const { property } = sampleApplication("salaried", { price: 400_000, downPayment });
        const payload = { ...property, type: "manufactured" };
        return {
            "GET /loans": () => page({ id: "l1", status: "submitted" }),
            "GET /loans/:id/application": () =>
                page({ step: 1, payload, version: ANSWERS_VERSION, complete: true, revision: 1 }),
        };
    }

    test("a submitted one is never shown in a program that would not take it", async () => {
        await show(<CompareScreen fromApplication />, submitted(14_000));
        await opened();
        await screen.findByText("6.25%, $14,000 down");
        expect(screen.getAllByRole("button", { name: /Change$/ })).toHaveLength(1);
        expect(screen.queryByText(/allowed/)).toBeNull();
    });

    test("a submitted one that no program takes starts no comparison", async () => {
        await show(<CompareScreen fromApplication />, submitted(0));
        await waitFor(() => expect(setScreenParams).toHaveBeenCalled());
        expect(jest.mocked(setScreenParams).mock.lastCall[0]).not.toHaveProperty("linked");
    });
});
