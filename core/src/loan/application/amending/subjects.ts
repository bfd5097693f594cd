import { folded } from "../../../text/folding";
import { isRespelling } from "../../../text/respelling";
import { formatAddress, shortName } from "../applicants";
import type { AddressAnywhere } from "../places/addresses";
import type { Job, Person } from "../schema";

/** A person, job, account, gift or home, as far as it takes to tell it from another. */
export interface Subject {
    /** Of its card. A card can be typed over with something else, so this alone proves nothing. */
    id?: string;
    name: string;
    /** A second name, which may also be filled in. */
    from?: string;
    /** Each must stay as it is, but a blank may be filled in. */
    exact?: (string | undefined)[];
    /** City and ZIP code, of which one may be corrected. */
    place?: string[];
    /** What is claimed. Less may be, but not more. */
    claims?: number[];
    /** Its full description, where `name` is not one. */
    label?: string;
}

/** Whether `now` is `was`, at most with its spelling corrected. */
export function isSameSubject(was: Subject, now: Subject): boolean {
    const { exact = [], place = [], claims = [] } = was;
    return (
        isRespelling(was.name, now.name) &&
        (!was.from || !now.from || isRespelling(was.from, now.from)) &&
        exact.every((fact, at) => !fact || !now.exact?.[at] || fact === now.exact[at]) &&
        (!now.place || now.place.some((part, at) => part === place[at])) &&
        claims.every((claim, at) => claim >= (now.claims?.[at] ?? 0))
    );
}

export function personSubject(person: Person): Subject {
    return { name: shortName(person) };
}

export function jobSubject({ id, kind, employer }: Job): Subject {
    return { id, name: employer, exact: [kind] };
}

export function homeSubject(address: AddressAnywhere): Subject {
    const {
        street,
        unit = "",
        city,
        country,
        state = country,
        postalCode = "",
        zip = postalCode,
    } = address;
    return {
        name: street,
        exact: [street.match(/\d+/g)?.join(), folded(unit).split(" ").at(-1), state],
        place: [folded(city), zip.slice(0, 5)],
        label: formatAddress(address),
    };
}
