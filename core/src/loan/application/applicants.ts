import type { Address } from "./parts";
import type { Application, Earnings, Person, Statement } from "./schema";
import { WHO, type Draft, type Who } from "./steps";

/** Everything that the application says of one borrower, with implied answers filled in. */
export interface Applicant extends Person, Earnings, Statement {
    who: Who;
    name: string;
    declarations: Statement["declarations"] & { willLiveThere: boolean };
}

export function fullName(person: Draft<Person> | null | undefined): string {
    return [person?.firstName, person?.middleName, person?.lastName, person?.suffix]
        .filter(Boolean)
        .join(" ");
}

export function formatAddress(address: Draft<Address> | null | undefined): string {
    const { street, unit, city, state, zip } = address ?? {};
    return [street, unit, city, [state, zip].filter(Boolean).join(" ")].filter(Boolean).join(", ");
}

/** The borrower, then any co-borrower. Residences come latest first. */
export function applicantsOf({ property, people, income, statements }: Application): Applicant[] {
    return WHO.flatMap((who) => {
        const person = people[who];
        const statement = statements[who];
        if (!person || !statement) return [];
        const { residences } = people.coBorrower?.livesWithBorrower ? people.borrower : person;
        const willLiveThere =
            property.occupancy === "primary" && statement.declarations.willLiveThere !== false;
        return {
            ...person,
            ...(income[who] ?? { jobs: [], otherIncome: [] }),
            ...statement,
            who,
            name: fullName(person),
            residences: [...residences].sort((a, b) => b.since.localeCompare(a.since)),
            declarations: { ...statement.declarations, willLiveThere },
        };
    });
}
