import { debtPayment } from "@mortgage/core/loan/qualifying/debts";
import { isAbroad } from "@mortgage/core/loan/application/places/addresses";
import { latestFirst, livesInRefinancedHome } from "@mortgage/core/loan/application/applicants";
import * as names from "@mortgage/core/loan/application/choices";
import { COUNTRIES } from "@mortgage/core/loan/application/places/countries";
import { isCurrentJob, jobIncome } from "@mortgage/core/loan/application/income";
import { formatMonth } from "@mortgage/core/loan/application/months";
import type * as cards from "@mortgage/core/loan/application/schema";
import type { ApplicationDraft, Draft, Who } from "@mortgage/core/loan/application/steps";
import Briefcase from "lucide-react-native/icons/briefcase";
import Building from "lucide-react-native/icons/building";
import CreditCard from "lucide-react-native/icons/credit-card";
import GiftBox from "lucide-react-native/icons/gift";
import HandCoins from "lucide-react-native/icons/hand-coins";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import type { CardsQuestion } from "./question";
import { aMonth, dollarsOf, joined } from "./wording";

type Look = Pick<CardsQuestion, "icon" | "addLabel" | "blank" | "face">;

export function ownsCurrentHome(answers: ApplicationDraft): boolean {
    return currentHome(answers)?.housing === "own";
}

function currentHome({ people }: ApplicationDraft): Draft<cards.Residence> | undefined {
    return latestFirst(people?.borrower?.residences)[0];
}

/** The home that the borrower owns and lives in, while the list of real estate lacks it. */
export function unlistedHome(answers: ApplicationDraft): object | undefined {
    const isOther = ownsCurrentHome(answers) && !livesInRefinancedHome(answers);
    return isOther && !answers.assets?.properties?.length
        ? { address: currentHome(answers)?.address }
        : undefined;
}

function jobDates(job: Draft<cards.Job>): string {
    if (!job.since) return "";
    const since = formatMonth(job.since);
    return isCurrentJob(job) ? `Since ${since}` : `${since} to ${formatMonth(job.until ?? "")}`;
}

/** How each list draws its cards and what a new one starts with, by the list's field. */
export const CARD_LOOKS: Record<
    string,
    (isEmpty: boolean, answers: ApplicationDraft, who?: Who) => Look
> = {
    residences: (isEmpty, answers, who) => ({
        icon: House,
        addLabel: isEmpty ? "Add current address" : "Add an earlier address",
        blank:
            isEmpty && who === "borrower" && livesInRefinancedHome(answers)
                ? { address: answers.property?.address, housing: "own" }
                : undefined,
        face: ({ address, since, housing, costPerMonth }: Draft<cards.Residence>) => ({
            title: address?.street ?? "Address",
            detail: joined(
                address?.city,
                address && isAbroad(address) && COUNTRIES[address.country!],
                since && `Since ${formatMonth(since)}`,
            ),
            value: housing === "rent" ? aMonth(costPerMonth) : undefined,
        }),
    }),
    jobs: (isEmpty) => ({
        icon: Briefcase,
        addLabel: isEmpty ? "Add a job" : "Add another job",
        blank: { kind: "employed", until: null },
        face: (job: Draft<cards.Job>) => ({
            title: job.employer ?? "Job",
            detail: joined(job.title, jobDates(job)),
            value: isCurrentJob(job) ? aMonth(jobIncome(job).total) : undefined,
        }),
    }),
    otherIncome: () => ({
        icon: HandCoins,
        addLabel: "Add other income",
        face: ({ kind, perMonth }: Draft<cards.OtherIncome>) => ({
            title: kind ? names.INCOME_KINDS[kind] : "Income",
            detail: "Before tax",
            value: aMonth(perMonth),
        }),
    }),
    accounts: () => ({
        icon: Landmark,
        addLabel: "Add an account",
        face: ({ kind, institution, balance, lastFour }: Draft<cards.Account>) => ({
            title: institution ?? "Account",
            detail: joined(kind && names.ACCOUNT_KINDS[kind], lastFour && `Ends in ${lastFour}`),
            value: dollarsOf(balance),
        }),
    }),
    gifts: () => ({
        icon: GiftBox,
        addLabel: "Add a gift or grant",
        face: ({ kind, source, amount, deposited }: Draft<cards.Gift>) => ({
            title: kind ? names.GIFT_KINDS[kind] : "Gift",
            detail: joined(source && names.GIFT_SOURCES[source], deposited && "Already deposited"),
            value: dollarsOf(amount),
        }),
    }),
    properties: (_, answers) => ({
        icon: Building,
        addLabel: "Add a property",
        blank: unlistedHome(answers),
        face: ({ address, occupancy, plan, value }: Draft<cards.OwnedProperty>) => ({
            title: address?.street ?? "Property",
            detail: joined(
                occupancy && names.OCCUPANCIES[occupancy],
                plan && names.PROPERTY_PLANS[plan],
            ),
            value: dollarsOf(value),
        }),
    }),
    debts: () => ({
        icon: CreditCard,
        addLabel: "Add a debt",
        face: (debt: Draft<cards.Debt>) => ({
            title: debt.creditor ?? (debt.kind ? names.DEBT_KINDS[debt.kind] : "Debt"),
            detail: joined(
                debt.kind && names.DEBT_KINDS[debt.kind],
                debt.paidOffAtClosing && "Paid off at closing",
            ),
            value: aMonth(debtPayment(debt)),
        }),
    }),
};
