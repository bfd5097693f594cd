import { submittedLoan, type SampleLoan } from "../src/demo/application";
import type { Person } from "../src/demo/caller";
import type { Team } from "./server";

/** A loan in processing whose letters are instant up to $400,000 with $20,000 down. */
export async function loanWithLimits({ borrower, officer }: Team, options?: SampleLoan) {
    const params = { id: (await submittedLoan(borrower, options)).id };
    await officer.call("PATCH /loans/:id", {
        params,
        body: { status: "processing", letterMaxPrice: 400_000, letterMinDown: 20_000 },
    });
    const ask = (who: Person, price = 380_000, downPayment = 38_000, address?: string) =>
        who.call("POST /loans/:id/letters", { params, body: { price, downPayment, address } });
    return { params, ask };
}
