import { type AffordResult, calculateAffordability } from "../afford/afford";
import { compareLoans } from "../compare/compare";
import { type CompareResult } from "../compare/comparison";
import type { AffordInputs, CompareInputs, PaymentInputs, RefinanceInputs } from "./inputs";
import { calculatePayment, type PaymentResult } from "./payment";
import { calculateRefinance, type RefinanceResult } from "./refinance";

export type Calculation =
    | { kind: "payment"; inputs: PaymentInputs }
    | { kind: "refi"; inputs: RefinanceInputs }
    | { kind: "afford"; inputs: AffordInputs }
    | { kind: "compare"; inputs: CompareInputs };

export type ScenarioKind = Calculation["kind"];

export type ScenarioResult = PaymentResult | RefinanceResult | AffordResult | CompareResult;

export function calculate({ kind, inputs }: Calculation): ScenarioResult {
    switch (kind) {
        case "payment":
            return calculatePayment(inputs);
        case "refi":
            return calculateRefinance(inputs);
        case "afford":
            return calculateAffordability(inputs);
        case "compare":
            return compareLoans(inputs);
    }
}
