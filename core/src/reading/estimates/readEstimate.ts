import type { PageText } from "../page";
import { rowsOf } from "../rows";
import { type Estimate, estimateSchema } from "./schema";

function blanks<Shape extends object>(shape: Shape): Record<keyof Shape, null> {
    return Object.fromEntries(Object.keys(shape).map((name) => [name, null])) as never;
}

/** The terms of a Loan Estimate or Closing Disclosure. */
export function readEstimate(pages: PageText[]): Estimate {
    const text = pages.flatMap((page) => rowsOf(page).map((row) => row.text)).join("\n");
    const isFinal = /statement of final loan terms/i.test(text);
    const { shape } = estimateSchema;
    return {
        ...blanks(shape),
        kind: isFinal
            ? "closing_disclosure"
            : /save this loan estimate/i.test(text)
              ? "loan_estimate"
              : null,
        terms: blanks(shape.terms.shape),
        details: blanks(shape.details.shape),
        ...{ fees: [], feeSections: [], missingPages: [], isMixed: false },
    };
}
