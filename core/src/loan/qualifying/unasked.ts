import { formatDollars, less } from "../../finance/money/cents";
import { familyOf } from "../../finance/programs/programs";
import { unitsOf } from "../application/choices";
import { applicantKeys, type ApplicationDraft } from "../application/steps";
import { type Deal, eligibleLtv, valueOf } from "./deal";
import { type Finding, finding, type FindingCode } from "./findings";
import { COMMUNITY_PROPERTY_STATES, FHA_CAPS, HIGHEST_LTV } from "./guidelines";
import { keptProperties } from "./rents";

// Rules that the answers bring into play, and that something which is never asked settles.

function closerLooks(...points: [applies: unknown, FindingCode, string][]): Finding[] {
    return points.flatMap(([applies, code, message]) =>
        applies ? finding(code, "review", message) : [],
    );
}

function judgeFha(deal: Deal): Finding[] {
    const { price, downPayment, cashBack = 0, takesCashOut, tiedToSeller, nonOccupant } = deal;
    const ltv = eligibleLtv("fha", less(price, downPayment), valueOf(price, deal));
    const family = unitsOf(deal.type) > 1 ? "" : ", unless the borrowers are family";
    return closerLooks(
        [
            tiedToSeller && ltv > FHA_CAPS.tiedToSeller,
            "relationship",
            `With a tie to the seller, FHA needs ${100 - FHA_CAPS.tiedToSeller}% down, apart from a few cases such as buying a relative's main home.`,
        ],
        [
            nonOccupant && ltv > FHA_CAPS.nonOccupant,
            "relationship",
            `When a borrower will live elsewhere, FHA lends ${FHA_CAPS.nonOccupant}% of the value${family}.`,
        ],
        [
            !takesCashOut && cashBack > FHA_CAPS.cashBack && ltv > HIGHEST_LTV.fha[2],
            "cash_out",
            `Above ${HIGHEST_LTV.fha[2]}% of the value, FHA allows ${formatDollars(FHA_CAPS.cashBack)} cash back. Any more must pay closing costs.`,
        ],
    );
}

export function judgeUnaskedOfDeal(deal: Deal): Finding[] {
    const { program, type, takesCashOut, occupancy = "primary" } = deal;
    if (program === "fha") return occupancy === "primary" ? judgeFha(deal) : [];
    if (type !== "manufactured" || familyOf(program) !== "conventional") return [];
    return closerLooks(
        [
            takesCashOut,
            "cash_out",
            "Cash can be taken out of a manufactured home only if it is a main home, and wider than one section.",
        ],
        [program === "arm5_6", "kind_of_home", "Few manufactured homes can have a 5/6 ARM."],
    );
}

export function judgeUnaskedOfPeople(
    draft: ApplicationDraft,
    deal: Deal,
    areDebtsVerified: boolean,
): Finding[] {
    if (familyOf(deal.program) === "conventional") return [];
    const people = applicantKeys(draft).map((who) => draft.people?.[who]);
    const married = people.filter((each) => (each?.maritalStatus ?? "unmarried") !== "unmarried");
    const isCouple = married.length === 2;
    const isVa = deal.program === "va";
    const served = people.filter((each) => each?.military !== "none");
    return closerLooks(
        [
            !areDebtsVerified &&
                married.length === 1 &&
                COMMUNITY_PROPERTY_STATES.includes(deal.state ?? ""),
            "spouse_debts",
            "In a community property state, this program also counts the debts of a spouse who is not on the loan.",
        ],
        [
            isVa && people.length === 2 && served.length === 1 && !isCouple,
            "military_service",
            "With a co-borrower who is not a spouse, VA backs only the veteran's share, so a down payment may be needed.",
        ],
        [
            isVa && deal.vaUse !== "first" && keptProperties(draft).some((each) => each.mortgage),
            "military_service",
            "If a home that is kept has a VA loan, less entitlement is left and a down payment may be needed.",
        ],
    );
}
