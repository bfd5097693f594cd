import { less, total } from "../../finance/money/cents";
import { figure, isCurrentJob } from "./income";
import { applicantKeys, type ApplicationDraft } from "./steps";

/** Dollars. In a refinance `price` is the home's value and `downPayment` the equity left in it. */
export interface LoanFigures {
    price: number;
    downPayment: number;
    /** Before any financed fee. */
    amount: number;
}

export function loanFigures({ property = {} }: ApplicationDraft): LoanFigures {
    const price = figure(property.price);
    const amount =
        property.purpose === "refinance"
            ? total([figure(property.currentLoan?.balance), figure(property.cashOut)])
            : Math.max(less(price, figure(property.downPayment)), 0);
    return { price, amount, downPayment: Math.max(less(price, amount), 0) };
}

/** Whether any income is listed, even one that nets to a loss. A rental being financed has its rent. */
function listsIncome(draft: ApplicationDraft): boolean {
    const earns = applicantKeys(draft).some((who) => {
        const { jobs = [], otherIncome = [] } = draft.income?.[who] ?? {};
        return jobs.some(isCurrentJob) || otherIncome.length > 0;
    });
    const lets = draft.assets?.properties?.some(({ rentPerMonth }) => figure(rentPerMonth));
    return earns || lets || draft.property?.occupancy === "investment";
}

/** The home's state and county. A county chosen while looking holds only in the state it was chosen in. */
export function placeOf({ property }: ApplicationDraft): { state?: string; county?: string } {
    const { address, area } = property ?? {};
    const state = address?.state?.toUpperCase() ?? area?.state;
    return { state, county: area?.state === state ? area?.county : undefined };
}

/** Nothing is listed, and nobody's income is still to come. */
export function lacksIncome(draft: ApplicationDraft): boolean {
    return applicantKeys(draft).every((who) => draft.income?.[who]) && !listsIncome(draft);
}
