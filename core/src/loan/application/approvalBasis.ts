import { applicantsOf } from "./applicants";
import type { Application } from "./schema";
import { assetsOf, debtsPerMonth, incomePerMonth } from "./summary";

/** What an officer's letter limits rest on: the program, the borrowers and their finances. */
export function approvalBasis(application: Application): object {
    const { program, purpose, occupancy } = application.property;
    return {
        loan: [program, purpose, occupancy],
        borrowers: applicantsOf(application).map(({ name, ssn, citizenship, declarations }) => [
            name,
            ssn,
            citizenship,
            declarations,
        ]),
        finances: [incomePerMonth, debtsPerMonth, assetsOf].map((sum) => sum(application)),
    };
}
