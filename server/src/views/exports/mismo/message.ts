import { applicantsOf } from "@mortgage/core/loan/application/applicants";
import type { Who } from "@mortgage/core/loan/application/steps";
import { type Day, dayOf } from "@mortgage/core/time/days";
import type { ExportedLoan } from "../exportedLoan";
import { borrowerParty } from "./borrower";
import { contactPoints } from "./contacts";
import { financeTrees } from "./finances";
import { loanTree, secondLoanTree, subjectTree } from "./loan";
import { Links, toXml, type Tree } from "./tree";

function licensedAs(role: string, nmls: string | null): Tree {
    const license = { LicenseAuthorityLevelType: "Private", LicenseIdentifier: nmls };
    return {
        ROLE: {
            LICENSES: nmls ? { LICENSE: { LICENSE_DETAIL: license } } : null,
            ROLE_DETAIL: { PartyRoleType: role },
        },
    };
}

function originators({ lender, officer }: ExportedLoan): Tree[] {
    return [
        {
            LEGAL_ENTITY: { LEGAL_ENTITY_DETAIL: { FullName: lender.name } },
            ADDRESSES: { ADDRESS: { AddressLineText: lender.address } },
            ROLES: licensedAs("LoanOriginationCompany", lender.nmls),
        },
        {
            INDIVIDUAL: {
                CONTACT_POINTS: contactPoints(officer),
                NAME: { FullName: officer.name },
            },
            ROLES: licensedAs("LoanOriginator", officer.nmls),
        },
    ];
}

/** A co-borrower who was added after Submit signed on a day of their own. */
function signedBy({ amendments, submittedAt, lender }: ExportedLoan, who: Who): Day {
    const later = amendments
        .flatMap(({ consents }) => consents)
        .findLast((consent) => consent.who === who && consent.kind === "signature");
    return dayOf(later?.givenAt ?? submittedAt, lender.timeZone);
}

function dealTree(loan: ExportedLoan): Tree {
    const { application } = loan;
    const signedOn = dayOf(loan.submittedAt, loan.lender.timeZone);
    const links = new Links();
    const borrowers = applicantsOf(application).map((applicant) => ({
        applicant,
        label: links.label("BORROWER"),
    }));
    const labels = borrowers.map(({ label }) => label["@xlink:label"]);
    const { ASSET, EXPENSE, LIABILITY } = financeTrees(links, application, labels);
    const parties = borrowers.map(({ applicant, label }) =>
        borrowerParty(links, applicant, label, signedBy(loan, applicant.who)),
    );
    return {
        ASSETS: { ASSET },
        COLLATERALS: { COLLATERAL: { SUBJECT_PROPERTY: subjectTree(application.property) } },
        EXPENSES: { EXPENSE },
        LIABILITIES: { LIABILITY },
        LOANS: {
            LOAN: [
                loanTree(loan.loanId, application, loan.setting, signedOn),
                secondLoanTree(application.property),
            ],
        },
        PARTIES: { PARTY: [...parties, ...originators(loan)] },
        RELATIONSHIPS: { RELATIONSHIP: links.relationships },
    };
}

/** The application as a MISMO 3.4 message, laid out as the ULAD mapping of Form 1003 has it. */
export function mismoXml(loan: ExportedLoan): Promise<string> {
    return toXml("MESSAGE", {
        "@xmlns": "http://www.mismo.org/residential/2009/schemas",
        "@xmlns:ULAD": "http://www.datamodelextension.org/Schema/ULAD",
        "@xmlns:xlink": "http://www.w3.org/1999/xlink",
        "@MISMOReferenceModelIdentifier": "3.4.032420160128",
        ABOUT_VERSIONS: { ABOUT_VERSION: { CreatedDatetime: `${loan.exportedAt.slice(0, 19)}Z` } },
        DEAL_SETS: { DEAL_SET: { DEALS: { DEAL: dealTree(loan) } } },
    });
}
