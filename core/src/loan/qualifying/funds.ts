import { formatDollars, less, total } from "../../finance/money/cents";
import { shareOf } from "../../finance/money/rounding";
import { familyOf } from "../../finance/programs/programs";
import { ACCOUNT_KINDS, GIFT_KINDS, unitsOf } from "../application/choices";
import { figure } from "../application/income";
import type { ApplicationDraft } from "../application/steps";
import { type Deal, eligibleLtv, valueOf } from "./deal";
import { isPaidOff } from "./debts";
import { type Finding, finding } from "./findings";
import { FUNDS, SCORES } from "./guidelines";
import { isLivedIn, keptProperties, omitsOwnHome, rentOf } from "./rents";
import { adjusted, counted, type Line, whole } from "./worksheet";

export interface Purchase {
    draft: ApplicationDraft;
    deal: Deal;
    /** The whole house payment, and the estimate of closing costs. */
    payment: number;
    closingCosts: number;
    debtRatio: number;
}

export interface Needs {
    lines: Line[];
    /** The part that is certain: closing costs are a guess, and reserves are not always asked for. */
    certain: number;
}

function ltvOf(deal: Deal): number {
    const { program, price, downPayment, secondLoan = 0 } = deal;
    return eligibleLtv(program, less(price, downPayment) + secondLoan, valueOf(price, deal));
}

function giftsCount({ property }: ApplicationDraft): boolean {
    return property?.occupancy !== "investment";
}

function giftLines(draft: ApplicationDraft): Line[] {
    return (draft.assets?.gifts ?? []).map(({ kind = "cash_gift", amount, deposited }) => {
        const line = whole(GIFT_KINDS[kind], figure(amount));
        const inAccount = deposited ? line.stated : 0;
        const why = `Gifts cannot go toward a rental${deposited ? ", so it comes off the account that holds it" : ""}.`;
        if (!giftsCount(draft)) return { ...line, counts: total([-inAccount]), why };
        return deposited ? { ...line, counts: 0, why: "Already in an account above." } : line;
    });
}

function saleLines({ assets }: ApplicationDraft): Line[] {
    const sales = (assets?.properties ?? []).filter(({ plan }) => plan === "pending_sale");
    return sales.map(({ address, value, mortgage, saleProceeds }) => {
        const label = `Sale of ${address?.street || "a property"}`;
        if (typeof saleProceeds === "number") return whole(label, figure(saleProceeds));
        const owed = figure(mortgage?.balance);
        return {
            label,
            stated: less(figure(value), owed),
            counts: less(shareOf(figure(value), FUNDS.saleShare), owed),
            why: `With no contract, ${FUNDS.saleShare}% of its value less its mortgage.`,
        };
    });
}

function accountLines({ assets }: ApplicationDraft): Line[] {
    return (assets?.accounts ?? []).map(({ kind = "checking", institution, balance }) => {
        const label = [institution, ACCOUNT_KINDS[kind]].filter(Boolean).join(", ");
        const line = whole(label, figure(balance));
        if (kind !== "retirement") return line;
        const why = `${FUNDS.retirementShare}% counts, to allow for tax and penalties.`;
        return adjusted(line, shareOf(line.stated, FUNDS.retirementShare), why);
    });
}

export function fundsAtHand(draft: ApplicationDraft): Line[] {
    const isPurchase = draft.property?.purpose !== "refinance";
    const paid = isPurchase ? figure(draft.assets?.earnestMoney) : 0;
    return [
        ...accountLines(draft),
        ...(isPurchase ? giftLines(draft) : []),
        ...(paid > 0 ? [whole("Earnest money paid", paid)] : []),
        ...saleLines(draft),
    ];
}

export function sellerCreditCap(deal: Deal): number {
    const { byLtv, rental, government } = FUNDS.sellerCredit;
    const conventional =
        deal.occupancy === "investment"
            ? rental
            : byLtv.find(({ above }) => ltvOf(deal) > above)!.percent;
    return shareOf(
        deal.price,
        familyOf(deal.program) === "conventional" ? conventional : government,
    );
}

function monthsOfReserves({ draft, deal, debtRatio }: Purchase): number {
    const units = unitsOf(deal.type);
    const isByHand = (deal.creditScore ?? Infinity) < SCORES.fhaFullLoan;
    if (deal.program === "fha") return units > 2 ? 3 : Number(isByHand);
    if (deal.program === "va") return units > 1 && figure(draft.property?.rentPerMonth) ? 6 : 0;
    if (deal.program === "usda") return 0;
    const isStretched = deal.takesCashOut && debtRatio > 45;
    if (deal.occupancy === "investment" || units > 1 || isStretched) return 6;
    return deal.occupancy === "second_home" ? 2 : 0;
}

/** This one and every kept one with a mortgage. */
function financedProperties(draft: ApplicationDraft): number {
    return 1 + keptProperties(draft).filter(({ mortgage }) => mortgage).length;
}

function otherReserves({ draft, deal }: Purchase): number {
    const others = keptProperties(draft).filter((property) => !isLivedIn(draft, property));
    if (deal.program === "va") {
        const payments = others
            .filter(rentOf)
            .flatMap((each) => [each.mortgage?.payment, each.costsPerMonth]);
        return total([3 * total(payments.map(figure))]);
    }
    if ((deal.occupancy ?? "primary") === "primary") return 0;
    const { percent } = FUNDS.otherMortgages.find(({ upTo }) => financedProperties(draft) <= upTo)!;
    return shareOf(total(others.map(({ mortgage }) => figure(mortgage?.balance))), percent);
}

function sellerCredit({ draft, deal, closingCosts }: Purchase): Line {
    const stated = deal.purpose === "refinance" ? 0 : figure(draft.assets?.sellerCredit);
    const counts = Math.min(stated, sellerCreditCap(deal), closingCosts);
    const why = counts < stated ? "It is capped, and pays only closing costs." : undefined;
    return { label: "Seller's credit", stated: total([-stated]), counts: total([-counts]), why };
}

export function fundsNeeded(purchase: Purchase): Needs {
    const { draft, deal, payment, closingCosts } = purchase;
    const isPurchase = deal.purpose !== "refinance";
    const owed = (draft.debts?.debts ?? [])
        .filter(isPaidOff)
        .map(({ creditor, balance }) =>
            whole(`Paying off ${creditor || "a debt"}`, figure(balance)),
        );
    const down = isPurchase ? deal.downPayment : 0;
    const second = Math.min(deal.secondLoan ?? 0, down);
    const cashOut = isPurchase ? 0 : figure(draft.property?.cashOut);
    const spent = Math.min(cashOut, total([counted(owed), closingCosts]));
    const months = monthsOfReserves(purchase);
    const why = "Kept in the bank after closing, not spent.";
    const lines = [
        whole("Down payment", down),
        whole("From the second loan", -second),
        ...owed,
        whole("Closing costs", closingCosts, "An estimate."),
        sellerCredit(purchase),
        whole("From the cash taken out", -spent),
        whole(`Reserves of ${months} payment${months > 1 ? "s" : ""}`, months * payment, why),
        whole("Reserves for other properties", otherReserves(purchase), why),
    ];
    return {
        lines: lines.filter(({ stated }) => stated !== 0),
        certain: Math.max(total([down, -second, counted(owed), -cashOut]), 0),
    };
}

function judgeShortfall(
    { deal }: Purchase,
    { lines, certain }: Needs,
    atHand: number,
): Finding | false {
    const [short, surely] = [less(counted(lines), atHand), less(certain, atHand)];
    if (short <= 0) return false;
    const about = `about ${formatDollars(Math.ceil(short))}`;
    if (surely > 0) {
        const message = `The funds listed are ${formatDollars(surely)} short before closing costs and reserves, and ${about} with them.`;
        return finding("funds_short", "does_not_fit", message);
    }
    const help =
        deal.purpose === "refinance"
            ? "Closing costs can often be added to the loan."
            : "A credit from the seller or lender can help with the costs.";
    const message = `The funds listed are ${about} short once estimated closing costs and any reserves are added. ${help}`;
    return finding("funds_short", "review", message);
}

function judgeGifts({ draft, deal }: Purchase, atHand: number): Finding | false {
    const given = total((draft.assets?.gifts ?? []).map(({ amount }) => figure(amount)));
    if (given === 0 || deal.purpose === "refinance") return false;
    if (!giftsCount(draft))
        return finding(
            "gift_not_counted",
            "fits",
            "The gift is not counted: gifts cannot go toward a rental.",
        );
    const own = shareOf(deal.price, FUNDS.ownShare);
    return (
        familyOf(deal.program) === "conventional" &&
        (deal.occupancy === "second_home" || unitsOf(deal.type) > 1) &&
        ltvOf(deal) > 80 &&
        less(atHand, given) < own &&
        finding(
            "own_funds",
            "does_not_fit",
            `With under 20% down on this kind of home, ${formatDollars(own)} must be the borrower's own money.`,
        )
    );
}

function judgeProperties({ draft, deal }: Purchase): Finding | false {
    const most = FUNDS.mostFinancedProperties;
    const refuse = (message: string): Finding =>
        finding("financed_properties", "does_not_fit", message);
    if ((deal.occupancy ?? "primary") !== "primary" && financedProperties(draft) > most)
        return refuse(`At most ${most} properties can be financed.`);
    if (deal.program === "usda" && keptProperties(draft).length > 1)
        return refuse("A USDA borrower can keep one other home at most.");
    const message =
        "A home that is owned and lived in now is not listed, so its costs are not counted yet.";
    return omitsOwnHome(draft) && finding("financed_properties", "review", message);
}

export function judgeFunds(purchase: Purchase, needs: Needs, atHand: number): Finding[] {
    return [
        judgeShortfall(purchase, needs, atHand),
        judgeGifts(purchase, atHand),
        judgeProperties(purchase),
    ].filter((found) => found !== false);
}
