import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import type { Program } from "@mortgage/core/loan/kinds";
import { qualify } from "@mortgage/core/loan/qualifying/qualify";
import { screen } from "@testing-library/react-native";
import { showScreen } from "../../../../test/showScreen";
import { Measures } from "./Measures";

function show(program: Program) {
    const setting = { sheet: EXAMPLE_RATE_SHEET, today: "2027-01-10" };
    showScreen(
        <Measures standing={qualify(sampleApplication("salaried", { program }), setting)} />,
    );
}

test("a VA loan shows what is left each month, and the higher guide that plenty of it earns", () => {
    show("va");
    expect(screen.getByText(/VA wants \$441 for a household of 1/)).toBeVisible();
    expect(screen.getByText("Total debt ratio (guide 50%)")).toBeVisible();
    expect(screen.queryByText("Payment in the ratios")).toBeNull();
});

test("an ARM shows the higher payment that its ratios use", () => {
    show("arm5_6");
    expect(screen.getByText("Payment in the ratios")).toBeVisible();
});
