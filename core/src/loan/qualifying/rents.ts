import { formatDollars, total } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { unitsOf } from "../application/choices";
import { figure } from "../application/income";
import type { OwnedProperty } from "../application/schema";
import { earnsRent } from "../application/sections/property";
import { applicantKeys, type ApplicationDraft, type Draft } from "../application/steps";
import { type Finding, finding } from "./findings";
import { RENT_SHARE } from "./guidelines";
import {
    adjusted,
    counted,
    type Line,
    noteUncounted,
    ownHomeOf,
    type Reading,
    whole,
    willLiveThere,
} from "./worksheet";

type Property = Draft<OwnedProperty>;

export interface RealEstate {
    income: Line[];
    debts: Line[];
    findings: Finding[];
}

export interface NewHomeRent {
    income: Line[];
    /** What a rental's own rent pays of the new house payment. */
    offset: number;
    findings: Finding[];
}

export function keptProperties({ assets }: ApplicationDraft): Property[] {
    return (assets?.properties ?? []).filter(({ plan }) => plan !== "pending_sale");
}

function paymentOf({ mortgage, costsPerMonth }: Property): number {
    return total([figure(mortgage?.payment), figure(costsPerMonth)]);
}

export function rentOf({ occupancy, rentPerMonth }: Property): number {
    return occupancy === "second_home" ? 0 : figure(rentPerMonth);
}

/** The rent that counts, less the property's whole payment. */
export function netRent(property: Property): number {
    return total([shareOf(rentOf(property), RENT_SHARE.lease), -paymentOf(property)]);
}

/** Marked as a rental, it is still the home being left if it stands where a borrower lives. */
export function isLivedIn(draft: ApplicationDraft, { occupancy, address }: Property): boolean {
    const door = (at: Property["address"]): string =>
        [at?.zip?.slice(0, 5), at?.street?.match(/\d+/), at?.unit?.match(/\w+$/)].join();
    return (
        occupancy === "primary" ||
        applicantKeys(draft).some((who) => {
            const home = ownHomeOf(draft, who);
            return home?.housing === "own" && door(home.address) === door(address);
        })
    );
}

/** Unanswered, someone who lets a property already is taken to have done so for a year. */
function isLandlord({ draft }: Reading): boolean {
    const { assets, property } = draft;
    const lets =
        (property?.purpose === "refinance" && figure(property.rentPerMonth) > 0) ||
        keptProperties(draft).some((each) => rentOf(each) > 0 && !isLivedIn(draft, each));
    return assets?.landlordForAYear ?? lets;
}

function letLine(property: Property, reading: Reading): Line {
    const stated = total([rentOf(property), -paymentOf(property)]);
    const line = { label: `Rent from ${property.address?.street || "a property"}`, stated };
    const isLeft = isLivedIn(reading.draft, property);
    const net = netRent(property);
    if (net <= 0 || (!isLeft && isLandlord(reading))) {
        const why = `${RENT_SHARE.lease}% of the rent, less its payment of ${formatDollars(paymentOf(property))}.`;
        return adjusted(line, net, why);
    }
    const whose = isLeft ? "From the home being left" : "In a landlord's first year";
    return adjusted(line, 0, `${whose}, rent only offsets its own payment.`);
}

/** Let properties are added up first: a gain is income, and a loss is a debt. */
export function realEstateOf(reading: Reading): RealEstate {
    const kept = keptProperties(reading.draft);
    const lets = kept.filter(rentOf);
    const rents = lets.map((property) => letLine(property, reading));
    const costs = kept
        .filter((property) => !rentOf(property) && paymentOf(property) > 0)
        .map((property) => whole(property.address?.street || "A property", paymentOf(property)));
    const findings = rents
        .filter(({ counts }, at) => counts < netRent(lets[at]))
        .map((line) => noteUncounted({ ...line, label: `${line.label} beyond its payment` }));
    if (counted(rents) >= 0) return { income: rents, debts: costs, findings };
    const losses = rents.map((line) => ({
        ...line,
        stated: total([-line.stated]),
        counts: total([-line.counts]),
    }));
    return { income: [], debts: [...costs, ...losses], findings };
}

/** Whether someone owns the home that they live in, and no answer gives what it costs. */
export function omitsOwnHome(draft: ApplicationDraft): boolean {
    const isListed = draft.assets?.properties?.some(
        (each) => each.plan === "pending_sale" || isLivedIn(draft, each),
    );
    return applicantKeys(draft).some((who) => {
        const isRefinanced = draft.property?.purpose === "refinance" && willLiveThere(draft, who);
        return ownHomeOf(draft, who)?.housing === "own" && !isRefinanced && !isListed;
    });
}

function paysForHousing(draft: ApplicationDraft): boolean {
    return applicantKeys(draft).some((who) => {
        const home = ownHomeOf(draft, who);
        return home ? home.housing === "own" || figure(home.costPerMonth) > 0 : who === "borrower";
    });
}

function selfSufficiency({ draft, family }: Reading, rent: number, payment: number): Finding[] {
    const units = unitsOf(draft.property?.type);
    if (family !== "fha" || units < 3) return [];
    const counts = shareOf((rent * units) / (units - 1), RENT_SHARE.lease);
    if (counts >= payment) return [];
    const message = `FHA needs ${RENT_SHARE.lease}% of all ${units} units' rent to cover the payment. It is ${formatDollars(total([payment, -counts]))} a month short.`;
    return [finding("self_sufficiency", "does_not_fit", message)];
}

/** The rent from the home being financed. */
export function newHomeRent(reading: Reading, payment: number): NewHomeRent {
    const { draft, family } = reading;
    const none = { income: [], offset: 0, findings: [] };
    if (!earnsRent(draft.property ?? {})) return none;
    const { rentPerMonth, shortTermLet, occupancy } = draft.property!;
    const share = shortTermLet ? RENT_SHARE.shortTerm : RENT_SHARE.lease;
    const stated = figure(rentPerMonth);
    const findings = selfSufficiency(reading, stated, payment);
    if (stated === 0) return { ...none, findings };

    const line = { label: "Rent from this home", stated };
    if (family === "conventional" && !paysForHousing(draft)) {
        const why = "It counts only for someone who pays for their housing now.";
        const uncounted = { ...line, counts: 0, why };
        return { income: [uncounted], offset: 0, findings: [noteUncounted(uncounted)] };
    }
    if (family === "va" && !isLandlord(reading)) {
        const message = "VA counts the other units' rent only with signs of success as a landlord.";
        findings.push(finding("income_history", "review", message));
    }
    const rent = shareOf(stated, share);
    const isCapped = rent > payment && !isLandlord(reading);
    const offset = occupancy === "investment" ? Math.min(rent, payment) : 0;
    const why = [
        `${share}% of the rent counts`,
        offset > 0 && `, and ${formatDollars(offset)} of that goes against the new payment`,
        isCapped && ". In a landlord's first year it counts only up to the payment",
        ".",
    ];
    const counts = total([isCapped ? payment : rent, -offset]);
    return { income: [{ ...line, counts, why: why.filter(Boolean).join("") }], offset, findings };
}
