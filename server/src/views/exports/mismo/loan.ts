import { loanNumberOf } from "@mortgage/core/loan/loanNumber";
import type { LoanEstimate } from "@mortgage/core/finance/programs/estimate";
import { FIGURES, programYears } from "@mortgage/core/finance/programs/programs";
import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import { unitsOf } from "@mortgage/core/loan/application/choices";
import { placeOf } from "@mortgage/core/loan/application/figures";
import type { Application, Property } from "@mortgage/core/loan/application/schema";
import { isCashOut } from "@mortgage/core/loan/qualifying/deal";
import { qualify, type Setting } from "@mortgage/core/loan/qualifying/qualify";
import type { Day } from "@mortgage/core/time/days";
import * as codes from "./codes";
import { commentTrees } from "./comments";
import { addressTree } from "./contacts";
import { money, type Tree } from "./tree";

export function subjectTree(property: Property): Tree {
    const { type, price } = property;
    const { state, county } = placeOf({ property });
    const place = { CountyCode: county, CountyName: county && property.area?.countyName };
    const isCondo = type === "condo";
    return {
        ADDRESS: addressTree(property.address, place) ?? { ...place, StateCode: state },
        PROJECT: isCondo ? { PROJECT_DETAIL: { ProjectLegalStructureType: "Condominium" } } : null,
        PROPERTY_DETAIL: {
            AttachmentType:
                type === "townhouse" ? "Attached" : type === "single_family" ? "Detached" : null,
            ConstructionMethodType: type === "manufactured" ? "Manufactured" : "SiteBuilt",
            FinancedUnitCount: unitsOf(type),
            GrossLivingAreaSquareFeetNumber: property.squareFeet,
            PropertyEstimatedValueAmount: money(price),
            PropertyInProjectIndicator: isCondo,
            PropertyUsageType: codes.USAGE[property.occupancy],
            RentalEstimatedGrossMonthlyRentAmount: money(property.rentPerMonth),
        },
        SALES_CONTRACTS: {
            SALES_CONTRACT: {
                SALES_CONTRACT_DETAIL: {
                    SalesContractAmount: property.purpose === "purchase" ? money(price) : null,
                },
            },
        },
    };
}

const ARM_ADJUSTMENT: Tree = {
    INTEREST_RATE_ADJUSTMENT: {
        INTEREST_RATE_LIFETIME_ADJUSTMENT_RULE: {
            FirstRateChangeMonthsCount: FIGURES.arm.fixedMonths,
        },
        INTEREST_RATE_PER_CHANGE_ADJUSTMENT_RULES: {
            INTEREST_RATE_PER_CHANGE_ADJUSTMENT_RULE: {
                AdjustmentRuleType: "First",
                PerChangeRateAdjustmentFrequencyMonthsCount: FIGURES.arm.resetEvery,
            },
        },
    },
};

function housingExpense(timing: string, [type, perMonth]: [string, number | undefined]): Tree[] {
    if (!perMonth) return [];
    return [
        {
            HousingExpensePaymentAmount: money(perMonth),
            HousingExpenseTimingType: timing,
            HousingExpenseType: type,
        },
    ];
}

/** Until the officer keeps a rate sheet, only the costs that the borrower stated. */
function housingExpenses(
    application: Application,
    estimate: LoanEstimate,
    priced: boolean,
): Tree[] {
    const { taxPerYear, insurancePerYear, secondLoan } = application.property;
    const [home] = applicantsOf(application)[0].residences;
    const present = { [home.housing === "rent" ? "Rent" : "FirstMortgagePITI"]: home.costPerMonth };
    const proposed = {
        FirstMortgagePrincipalAndInterest: priced ? estimate.principalAndInterest : 0,
        OtherMortgageLoanPrincipalAndInterest: secondLoan?.payment,
        MIPremium: priced ? estimate.mortgageInsurance : 0,
        RealEstateTax: priced || taxPerYear ? estimate.tax : 0,
        HomeownersInsurance: priced || insurancePerYear ? estimate.insurance : 0,
        HomeownersAssociationDuesAndCondominiumFees: estimate.hoa,
    };
    return [
        ...Object.entries(present).flatMap((cost) => housingExpense("Present", cost)),
        ...Object.entries(proposed).flatMap((cost) => housingExpense("Proposed", cost)),
    ];
}

function vaTree({ vaUse, householdSize }: Property): Tree {
    return {
        PreviousVAHomeLoanIndicator: vaUse === "exempt" ? null : vaUse === "later",
        VAFundingFeeExemptionType: vaUse === "exempt" ? "CompletelyExempt" : "NotExempt",
        VAHouseholdSizeCount: householdSize,
    };
}

function cashOutType(cashOut: number, loan: number): string {
    if (isCashOut(cashOut, loan)) return "CashOut";
    return cashOut > 0 ? "LimitedCashOut" : "NoCashOut";
}

export function secondLoanTree({ secondLoan }: Property): Tree | null {
    if (!secondLoan) return null;
    const { kind, amount, payment } = secondLoan;
    const isLine = kind === "credit_line";
    return {
        "@LoanRoleType": "RelatedLoan",
        HELOC: isLine ? { HELOC_RULE: { HELOCMaximumBalanceAmount: money(amount) } } : null,
        LOAN_DETAIL: { HELOCIndicator: isLine },
        PAYMENT: { PAYMENT_RULE: { InitialPrincipalAndInterestPaymentAmount: money(payment) } },
        TERMS_OF_LOAN: { LienPriorityType: "SecondLien", NoteAmount: money(amount) },
    };
}

export function loanTree(
    id: string,
    application: Application,
    setting: Setting,
    signedOn: Day,
): Tree {
    const { property, assets } = application;
    const { program } = property;
    const { amount, estimate } = qualify(application, setting);
    const priced = setting.sheet.updatedAt !== null;
    const isArm = program === "arm5_6";
    const purchase = property.purpose === "purchase" ? property : null;
    const refinance = property.purpose === "refinance" ? property : null;
    return {
        "@LoanRoleType": "SubjectLoan",
        ADJUSTMENT: isArm ? ARM_ADJUSTMENT : null,
        AMORTIZATION: {
            AMORTIZATION_RULE: {
                AmortizationType: isArm ? "AdjustableRate" : "Fixed",
                LoanAmortizationPeriodCount: programYears(program) * 12,
                LoanAmortizationPeriodType: "Month",
            },
        },
        DOCUMENT_SPECIFIC_DATA_SETS: {
            DOCUMENT_SPECIFIC_DATA_SET: {
                URLA: {
                    URLA_DETAIL: {
                        ApplicationTakenMethodType: "Internet",
                        MIAndFundingFeeFinancedAmount:
                            estimate && money(estimate.loanAmount - estimate.baseLoan),
                        MIAndFundingFeeTotalAmount: money(estimate?.upfrontFee),
                        SellerPaidClosingCostsAmount: money(assets.sellerCredit),
                    },
                },
            },
        },
        DOWN_PAYMENTS: { DOWN_PAYMENT: { DownPaymentAmount: money(purchase?.downPayment) } },
        GOVERNMENT_LOAN: program === "va" ? vaTree(property) : null,
        HOUSING_EXPENSES: estimate && {
            HOUSING_EXPENSE: housingExpenses(application, estimate, priced),
        },
        LOAN_COMMENTS: { LOAN_COMMENT: commentTrees(application) },
        LOAN_DETAIL: {
            ApplicationReceivedDate: signedOn,
            BalloonIndicator: false,
            BorrowerCount: applicantsOf(application).length,
            ConstructionLoanIndicator: false,
            InterestOnlyIndicator: false,
            NegativeAmortizationIndicator: false,
        },
        LOAN_IDENTIFIERS: {
            LOAN_IDENTIFIER: [
                { LoanIdentifier: loanNumberOf(id), LoanIdentifierType: "LenderLoan" },
                {
                    LoanIdentifier: id,
                    LoanIdentifierType: "Other",
                    LoanIdentifierTypeOtherDescription: "RecordId",
                },
            ],
        },
        PURCHASE_CREDITS: {
            PURCHASE_CREDIT:
                purchase && assets.earnestMoney > 0
                    ? {
                          PurchaseCreditAmount: money(assets.earnestMoney),
                          PurchaseCreditType: "EarnestMoney",
                      }
                    : null,
        },
        REFINANCE: refinance && {
            RefinanceCashOutAmount: money(refinance.cashOut),
            RefinanceCashOutDeterminationType: cashOutType(refinance.cashOut, amount),
        },
        TERMS_OF_LOAN: {
            BaseLoanAmount: money(amount),
            LienPriorityType: "FirstLien",
            LoanPurposeType: purchase ? "Purchase" : "Refinance",
            MortgageType: codes.MORTGAGE[program],
            NoteAmount: money(estimate?.loanAmount),
            NoteRatePercent: priced ? estimate?.rate : null,
        },
    };
}
