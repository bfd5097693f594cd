import { DEBT_KINDS, STUDENT_PLANS } from "@mortgage/core/loan/application/choices";
import { debtPayment } from "@mortgage/core/loan/qualifying/debts";
import { netRent } from "@mortgage/core/loan/qualifying/rents";
import type {
    Account,
    Application,
    Debt,
    Gift,
    OwnedProperty,
} from "@mortgage/core/loan/application/schema";
import * as codes from "./codes";
import { addressTree } from "./contacts";
import { money, ulad, type Links, type Tree } from "./tree";

/** The home being refinanced is listed with the others, and its loan is paid off. */
type Estate = Omit<OwnedProperty, "costsPerMonth"> & { costsPerMonth?: number; isSubject?: true };

function estatesOf({ property, assets }: Application): Estate[] {
    if (property.purpose === "purchase") return assets.properties;
    const { address, price: value, occupancy, currentLoan: mortgage } = property;
    return [
        { address, value, occupancy, mortgage, plan: "retained", rentPerMonth: 0, isSubject: true },
        ...assets.properties,
    ];
}

function accountTree(account: Account): Tree {
    return {
        ASSET_DETAIL: {
            AssetAccountIdentifier: account.lastFour,
            AssetCashOrMarketValueAmount: money(account.balance),
            AssetType: codes.ACCOUNT[account.kind],
        },
        ASSET_HOLDER: { NAME: { FullName: account.institution } },
    };
}

function giftTree(gift: Gift): Tree {
    return {
        ASSET_DETAIL: {
            AssetCashOrMarketValueAmount: money(gift.amount),
            AssetDescription: gift.giver && `From ${gift.giver}`,
            AssetType: codes.GIFT[gift.kind],
            FundsSourceType: codes.GIFT_SOURCE[gift.source],
            EXTENSION: ulad("ASSET_DETAIL", {
                "ULAD:IncludedInAssetAccountIndicator": gift.deposited,
            }),
        },
    };
}

function proceedsTree({ address, saleProceeds }: OwnedProperty): Tree {
    return {
        ASSET_DETAIL: {
            AssetCashOrMarketValueAmount: money(saleProceeds),
            AssetDescription: `Sale of ${address.street}`,
            AssetType: "PendingNetSaleProceedsFromRealEstateAssets",
        },
    };
}

function estateTree(estate: Estate): Tree {
    const isLet = estate.rentPerMonth > 0;
    return {
        OWNED_PROPERTY: {
            OWNED_PROPERTY_DETAIL: {
                OwnedPropertyDispositionStatusType: codes.PLAN[estate.plan],
                OwnedPropertyLienInstallmentAmount: money(estate.mortgage?.payment),
                OwnedPropertyLienUPBAmount: money(estate.mortgage?.balance),
                OwnedPropertyMaintenanceExpenseAmount: money(estate.costsPerMonth),
                OwnedPropertyRentalIncomeGrossAmount: isLet ? money(estate.rentPerMonth) : null,
                OwnedPropertyRentalIncomeNetAmount: isLet ? money(netRent(estate)) : null,
                OwnedPropertySubjectIndicator: estate.isSubject === true,
            },
            PROPERTY: {
                ADDRESS: addressTree(estate.address),
                PROPERTY_DETAIL: {
                    PropertyEstimatedValueAmount: money(estate.value),
                    PropertyUsageType: codes.USAGE[estate.occupancy],
                },
            },
        },
    };
}

function mortgageTree({ mortgage, isSubject, plan }: Estate): Tree {
    return {
        LIABILITY_DETAIL: {
            LiabilityMonthlyPaymentAmount: money(mortgage?.payment),
            LiabilityPaymentIncludesTaxesInsuranceIndicator: false,
            LiabilityPayoffStatusIndicator: isSubject ?? plan === "pending_sale",
            LiabilitySecuredBySubjectPropertyIndicator: isSubject === true,
            LiabilityType: "MortgageLoan",
            LiabilityUnpaidBalanceAmount: money(mortgage?.balance),
        },
        LIABILITY_HOLDER: { NAME: { FullName: mortgage?.lender } },
    };
}

function liabilityTree(debt: Debt): Tree {
    const plan = debt.studentPlan && STUDENT_PLANS[debt.studentPlan];
    return {
        LIABILITY_DETAIL: {
            LiabilityDescription: [DEBT_KINDS[debt.kind], plan].filter(Boolean).join(": "),
            LiabilityMonthlyPaymentAmount: money(debtPayment(debt)),
            LiabilityPayoffStatusIndicator: debt.paidOffAtClosing,
            LiabilityRemainingTermMonthsCount: debt.paymentsLeft,
            LiabilityType: codes.DEBT[debt.kind].liability,
            LiabilityUnpaidBalanceAmount: money(debt.balance),
        },
        LIABILITY_HOLDER: { NAME: { FullName: debt.creditor } },
    };
}

function expenseTree(debt: Debt): Tree {
    return {
        AlimonyOwedToName: debt.creditor,
        ExpenseMonthlyPaymentAmount: money(debtPayment(debt)),
        ExpenseRemainingTermMonthsCount: debt.paymentsLeft,
        ExpenseType: codes.DEBT[debt.kind].expense,
    };
}

/** The application lists these jointly, so each is tied to every borrower. */
export function financeTrees(
    links: Links,
    application: Application,
    borrowers: string[],
): Record<"ASSET" | "LIABILITY" | "EXPENSE", Tree[]> {
    const { accounts, gifts, properties } = application.assets;
    const sales = properties.filter(
        ({ plan, saleProceeds }) => plan === "pending_sale" && saleProceeds !== undefined,
    );
    const theirs = (kind: string, tree: Tree, ties = {}): Tree => ({
        ...links.label(kind, { ROLE: borrowers, ...ties }),
        ...tree,
    });
    const ASSET = [
        ...accounts.map(accountTree),
        ...gifts.map(giftTree),
        ...sales.map(proceedsTree),
    ].map((tree) => theirs("ASSET", tree));
    const LIABILITY: Tree[] = [];
    const EXPENSE: Tree[] = [];
    for (const estate of estatesOf(application)) {
        const liens = estate.mortgage ? [theirs("LIABILITY", mortgageTree(estate))] : [];
        const ties = { LIABILITY: liens.map((lien) => lien["@xlink:label"]) };
        LIABILITY.push(...liens);
        ASSET.push(theirs("ASSET", estateTree(estate), ties));
    }
    for (const debt of application.debts.debts) {
        if (codes.DEBT[debt.kind].expense) EXPENSE.push(theirs("EXPENSE", expenseTree(debt)));
        else LIABILITY.push(theirs("LIABILITY", liabilityTree(debt)));
    }
    const childCare = application.debts.childCarePerMonth;
    if (childCare) {
        const care = { ExpenseMonthlyPaymentAmount: money(childCare), ExpenseType: "ChildCare" };
        EXPENSE.push(theirs("EXPENSE", care));
    }
    return { ASSET, LIABILITY, EXPENSE };
}
