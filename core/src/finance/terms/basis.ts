import { formatAddress } from "../../loan/application/applicants";
import { figure } from "../../loan/application/income";
import type { Application } from "../../loan/application/schema";
import { PROGRAM_NAMES } from "../../loan/kinds";
import type { Deal } from "../../loan/qualifying/deal";
import { isPaidOff } from "../../loan/qualifying/debts";
import { sellerCreditCap } from "../../loan/qualifying/funds";
import type { Day } from "../../time/days";
import { formatDollars, less } from "../money/cents";
import type { Basis } from "./schema";

export const CURRENT_LOAN = "currentLoan";

export function basisOf(application: Application, deal: Deal, fundingDate: Day | null): Basis {
    const { property, assets, debts } = application;
    const isPurchase = property.purpose === "purchase";
    const mortgage = isPurchase ? [] : [property.currentLoan];
    return {
        purpose: property.purpose,
        program: deal.program,
        vaUse: deal.vaUse,
        address: formatAddress(property.address),
        price: deal.price,
        amount: less(deal.price, deal.downPayment),
        secondLoan: isPurchase ? Math.min(deal.secondLoan ?? 0, deal.downPayment) : 0,
        earnestMoney: isPurchase ? figure(assets.earnestMoney) : 0,
        sellerCredit: isPurchase ? figure(assets.sellerCredit) : 0,
        sellerCreditCap: sellerCreditCap(deal),
        payoffs: [
            ...mortgage.map(({ lender, balance }) => ({ id: CURRENT_LOAN, name: lender, balance })),
            ...debts.debts.filter(isPaidOff).map(({ id, creditor, balance }, index) => ({
                id: id ?? `debt${index}`,
                name: creditor,
                balance: figure(balance),
            })),
        ],
        fundingDate,
    };
}

/** What a rate and its fees are priced for. */
export type PricedFor = Pick<Basis, "program" | "address" | "price" | "amount">;

export function pricedFor({ program, address, price, amount }: Basis): PricedFor {
    return { program, address, price, amount };
}

/** What an amendment has changed since the terms were set: "the price from $380,000 to $390,000". */
export function amendedSince(then: PricedFor, now: Basis): string[] {
    const inWords = ({ program, address, price, amount }: PricedFor): Record<string, string> => ({
        "the program": PROGRAM_NAMES[program],
        "the home": address || "none yet",
        [now.purpose === "purchase" ? "the price" : "the home's value"]: formatDollars(price),
        "the loan amount": formatDollars(amount),
    });
    const before = inWords(then);
    return Object.entries(inWords(now))
        .filter(([name, words]) => words !== before[name])
        .map(([name, words]) => `${name} from ${before[name]} to ${words}`);
}
