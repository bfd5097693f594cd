import type { Applicant } from "@mortgage/core/loan/application/applicants";
import { isCurrentJob, jobIncome } from "@mortgage/core/loan/application/income";
import { monthNumber } from "@mortgage/core/loan/application/months";
import type { Job, OtherIncome } from "@mortgage/core/loan/application/schema";
import type { Day } from "@mortgage/core/time/days";
import * as codes from "./codes";
import { addressTree, contactPoints } from "./contacts";
import { declarationTree, monitoringTree } from "./statements";
import { money, ulad, type Labelled, type Links, type Tree } from "./tree";

/** The application asks for months, and origination systems want days. */
function firstOf(month: string | null | undefined): Day | undefined {
    return month ? `${month}-01` : undefined;
}

type Earned = Pick<OtherIncome, "perMonth" | "untaxed" | "seasonal">;

function incomeItem(
    links: Links,
    type: string,
    { perMonth, untaxed, seasonal }: Earned,
    employer?: Labelled,
): Tree {
    return {
        ...links.label("CURRENT_INCOME_ITEM", employer && { EMPLOYER: [employer["@xlink:label"]] }),
        CURRENT_INCOME_ITEM_DETAIL: {
            CurrentIncomeMonthlyTotalAmount: money(perMonth),
            EmploymentIncomeIndicator: employer !== undefined,
            IncomeFederalTaxExemptIndicator: untaxed,
            IncomeType: type,
            SeasonalIncomeIndicator: seasonal,
        },
    };
}

function payItems(links: Links, job: Job, employer: Labelled): Tree[] {
    const { base, overtime, bonus, commission } = jobIncome(job);
    const parts =
        job.kind === "self_employed"
            ? { SelfEmploymentIncome: base, SelfEmploymentLoss: -base }
            : { Base: base, Overtime: overtime, Bonus: bonus, Commissions: commission };
    return Object.entries(parts)
        .filter(([, perMonth]) => perMonth > 0)
        .map(([type, perMonth]) => incomeItem(links, type, { perMonth }, employer));
}

function employerTree(job: Job, isMain: boolean): Tree {
    const isOwn = job.kind === "self_employed";
    const isCurrent = isCurrentJob(job);
    return {
        LEGAL_ENTITY: {
            CONTACTS: { CONTACT: { CONTACT_POINTS: contactPoints(job) } },
            LEGAL_ENTITY_DETAIL: { FullName: job.employer },
        },
        EMPLOYMENT: {
            EmploymentBorrowerSelfEmployedIndicator: isOwn,
            EmploymentClassificationType: isCurrent ? (isMain ? "Primary" : "Secondary") : null,
            EmploymentEndDate: firstOf(job.until),
            // A current employee's pay is in the income items, and would otherwise count twice.
            EmploymentMonthlyIncomeAmount: isOwn || !isCurrent ? money(jobIncome(job).total) : null,
            EmploymentPositionDescription: job.title,
            EmploymentStartDate: firstOf(job.since),
            EmploymentStatusType: isCurrent ? "Current" : "Previous",
            OwnershipInterestType: isOwn ? "GreaterThanOrEqualTo25Percent" : null,
        },
    };
}

function work(
    links: Links,
    { jobs, otherIncome }: Applicant,
): { items: Tree[]; employers: Tree[] } {
    const [main] = jobs
        .filter(isCurrentJob)
        .sort((a, b) => jobIncome(b).total - jobIncome(a).total);
    const labelled = jobs.map((job) => ({ job, label: links.label("EMPLOYER") }));
    return {
        items: [
            ...labelled.flatMap(({ job, label }) =>
                isCurrentJob(job) ? payItems(links, job, label) : [],
            ),
            ...otherIncome.map((each) => incomeItem(links, codes.INCOME[each.kind], each)),
        ],
        employers: labelled.map(({ job, label }) => ({
            ...label,
            ...employerTree(job, job === main),
        })),
    };
}

function residenceTrees({ residences }: Applicant, signedOn: Day): Tree[] {
    return residences.map(({ address, since, housing, costPerMonth }, index) => {
        const until = index === 0 ? signedOn : residences[index - 1].since;
        return {
            ADDRESS: addressTree(address),
            LANDLORD: {
                LANDLORD_DETAIL: {
                    MonthlyRentAmount: housing === "rent" ? money(costPerMonth) : null,
                },
            },
            RESIDENCE_DETAIL: {
                BorrowerResidencyBasisType: codes.HOUSING[housing],
                BorrowerResidencyDurationMonthsCount: Math.max(
                    monthNumber(until) - monthNumber(since),
                    0,
                ),
                BorrowerResidencyStartDate: firstOf(since),
                BorrowerResidencyType: index === 0 ? "Current" : "Prior",
            },
        };
    });
}

function borrowerTree(links: Links, applicant: Applicant, signedOn: Day): Tree {
    const { items, employers } = work(links, applicant);
    const { military, declarations } = applicant;
    return {
        BANKRUPTCIES: {
            BANKRUPTCY: declarations.bankruptcy?.chapters.map((chapter) => ({
                BANKRUPTCY_DETAIL: { BankruptcyChapterType: codes.CHAPTER[chapter] },
            })),
        },
        BORROWER_DETAIL: {
            BorrowerApplicationSignedDate: signedOn,
            BorrowerBirthDate: applicant.birthDate,
            BorrowerClassificationType: applicant.who === "borrower" ? "Primary" : "Secondary",
            CreditReportAuthorizationIndicator: applicant.creditCheck,
            DependentCount: applicant.dependents,
            JointAssetLiabilityReportingType: applicant.jointApplication ? "Jointly" : "NotJointly",
            MaritalStatusType: codes.MARITAL[applicant.maritalStatus],
            SelfDeclaredMilitaryServiceIndicator: military !== "none",
            SpousalVABenefitsEligibilityIndicator: military === "surviving_spouse",
        },
        CURRENT_INCOME: { CURRENT_INCOME_ITEMS: { CURRENT_INCOME_ITEM: items } },
        DECLARATION: declarationTree(applicant),
        EMPLOYERS: { EMPLOYER: employers },
        GOVERNMENT_MONITORING: monitoringTree(applicant.demographics),
        MILITARY_SERVICES: { MILITARY_SERVICE: { MilitaryStatusType: codes.MILITARY[military] } },
        RESIDENCES: { RESIDENCE: residenceTrees(applicant, signedOn) },
    };
}

export function borrowerParty(
    links: Links,
    applicant: Applicant,
    label: Labelled,
    signedOn: Day,
): Tree {
    const { language, ssn } = applicant;
    return {
        INDIVIDUAL: {
            CONTACT_POINTS: contactPoints(applicant),
            NAME: {
                // A person's only name goes where systems require one: in the last name.
                FirstName: applicant.lastName && applicant.firstName,
                FullName: applicant.name,
                LastName: applicant.lastName ?? applicant.firstName,
                MiddleName: applicant.middleName,
                SuffixName: applicant.suffix,
            },
        },
        LANGUAGES: language && {
            LANGUAGE: {
                LanguageCode: codes.LANGUAGE[language],
                EXTENSION: ulad("LANGUAGE", {
                    "ULAD:LanguageRefusalIndicator": language === "declined",
                }),
            },
        },
        ROLES: {
            ROLE: {
                ...label,
                BORROWER: borrowerTree(links, applicant, signedOn),
                ROLE_DETAIL: { PartyRoleType: "Borrower" },
            },
        },
        TAXPAYER_IDENTIFIERS: {
            TAXPAYER_IDENTIFIER: {
                // No SSN starts with 9, and every ITIN does.
                TaxpayerIdentifierType: ssn.startsWith("9")
                    ? "IndividualTaxpayerIdentificationNumber"
                    : "SocialSecurityNumber",
                TaxpayerIdentifierValue: ssn,
            },
        },
    };
}
