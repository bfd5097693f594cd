import { applicantsOf, type Applicant } from "../../loan/application/applicants";
import type { Application } from "../../loan/application/schema";
import { splitName } from "../../text/names";
import type { Paper } from "../reading";
import { namingOf, shareOn } from "./people";

/** Whom a paper concerns. */
export interface Whose {
    /** Named for certain. */
    named: Applicant[];
    /** Those, and anyone else on the loan whose it could be. */
    possible: Applicant[];
    /** It is in the name of someone who gives a gift, and of no borrower. */
    isGivers: boolean;
}

export function whoseOf(
    paper: Paper,
    application: Application | null,
    people = application ? applicantsOf(application) : [],
): Whose {
    const namings = people.map((person) => {
        const hasBusiness = person.jobs.some(
            ({ kind, employer }) => kind === "self_employed" && shareOn(paper, employer) === 1,
        );
        const naming = namingOf(paper, person);
        return { person, naming: naming === "no" && hasBusiness ? "maybe" : naming };
    });
    const named = namings.flatMap(({ person, naming }) => (naming === "yes" ? person : []));
    const gifts = named.length === 0 ? (application?.assets.gifts ?? []) : [];
    return {
        named,
        possible: namings.flatMap(({ person, naming }) => (naming === "no" ? [] : person)),
        isGivers: gifts.some(({ giver }) => giver && namingOf(paper, splitName(giver)) === "yes"),
    };
}

/** The borrower whose it is, if it is certainly not the one's whose condition this is. */
export function otherBorrower(
    { named, possible }: Whose,
    owner: Applicant["who"] | null,
): Applicant | undefined {
    return owner && possible.every(({ who }) => who !== owner) ? named[0] : undefined;
}
