import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { drafts } from "@/features/application/storage/drafts";
import { shareFile } from "@/device/sharing/sharing";
import { navigate } from "@/navigation/navigate";
import { fakeServer, signInAs, stopApp } from "../../../../test/fakeServer";
import { press, showScreen, type } from "../../../../test/showScreen";
import AffordabilityScreen from "../afford/AffordabilityScreen";
import CompareScreen from "../compare/CompareScreen";

jest.mock("@/device/sharing/sharing", () => ({ shareFile: jest.fn() }));
jest.mock("@/navigation/navigate");

const NONE = { items: [], nextCursor: null };

async function show(element, routes = {}) {
    fakeServer({
        "GET /rate-sheet": () => EXAMPLE_RATE_SHEET,
        "GET /scenarios": () => NONE,
        "GET /loans": () => NONE,
        ...routes,
    });
    await signInAs();
    showScreen(element);
}

afterEach(() => act(async () => stopApp()));

test("a comparison is read out by row, shared, and handed to the application", async () => {
    await show(<CompareScreen price={400_000} />, {
        "POST /comparisons/pdf": () => Uint8Array.of(37).buffer,
    });
    await type("Down payment", "40000");
    await press("Compare loans");
    await screen.findByLabelText(/^Monthly payment: 30-year \$2,942\.11;.*\$2,825\.05, best$/);

    await press("Share as a PDF");
    await waitFor(() =>
        expect(shareFile).toHaveBeenCalledWith(
            expect.objectContaining({ mime: "application/pdf" }),
        ),
    );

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
    const slider = await screen.findByLabelText("Price slider");
    fireEvent(slider, "valueChange", 199_999.98);
    expect(await screen.findByText("Yes, it fits")).toBeTruthy();
    expect(screen.getByLabelText("Home price")).toHaveDisplayValue("200,000");
});
