import { type AddressAnywhere, isAbroad } from "./places/addresses";
import { COUNTRIES } from "./places/countries";
import { monthNumber } from "./months";
import type { Application, Earnings, Person, Residence, Statement } from "./schema";
import { WHO, type ApplicationDraft, type Draft, type Who } from "./steps";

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

/** First and last name, or the only one. */
export function shortName({ firstName, lastName }: Draft<Person> = {}): string {
    return fullName({ firstName, lastName });
}

export function formatAddress(address: Draft<AddressAnywhere> | null | undefined): string {
    const { street, unit, city, state, zip, region, postalCode, country = "" } = address ?? {};
    const [area, nation] = isAbroad({ country })
        ? [[region, postalCode], COUNTRIES[country]]
        : [[state, zip]];
    return [street, unit, city, area.filter(Boolean).join(" "), nation].filter(Boolean).join(", ");
}

export function latestFirst<Home extends Draft<Residence>>(residences: Home[] = []): Home[] {
    return [...residences].sort((a, b) => monthNumber(b.since ?? "") - monthNumber(a.since ?? ""));
}

/** Where the borrower has not said, the use that they gave the home stands for the answer. */
export function livesInRefinancedHome({ property, people }: ApplicationDraft): boolean {
    return (
        property?.purpose === "refinance" &&
        (people?.borrower?.livesInProperty ?? property.occupancy === "primary")
    );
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
            residences: latestFirst(residences),
            declarations: { ...statement.declarations, willLiveThere },
        };
    });
}
