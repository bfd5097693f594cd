import type { PaperKind } from "../kinds";

/** Cues are parted by commas, and other wordings of one cue by bars. Each counts once. */
export interface Cues {
    kind: PaperKind;
    /** Of a look-alike that is never what a kind's condition wants. */
    one?: string;
    titles: string;
    /** What few other papers print. */
    marks: string;
    hints?: string;
    /** More of its trade's words, parted by spaces. They count only where no look's phrases are enough. */
    words?: string;
    /** What speaks against it. */
    doubts?: string;
    /** It has amounts on it, as a page about such papers has not. */
    hasAmounts?: boolean;
    /** Its cues count within sentences too. Elsewhere, a letter that mentions a form is not one. */
    isProse?: boolean;
    /** A card. It has few words, of which OCR may find only its title. */
    isSmall?: boolean;
}

/** Stands for the line of a passport or a green card that machines read. */
export const CODED = "machine readable zone";

export const LOOKS = {
    pay_stub: {
        kind: "pay_stub",
        hasAmounts: true,
        doubts: "cost of goods sold|gross profit, omb control|omb approved",
        titles: `earnings statement|statement of earnings|pay stub|pay slip|pay statement|pay advice|
            check stub|payroll statement|earning statement|salary slip|wage statement|paycheck|deposit advice|retiree account statement`,
        marks: `net pay|take home|net amt|net check|net earnings, gross pay|gross earnings|total gross|gross wages|current total,
            pay period|period ending|period beginning|period covered|period start|pay begin date|pay end date,
            pay date|check date|pay day|advice date, entitlements, allotments`,
        hints: `ytd|year to date, deductions, earnings, regular|base pay|salary, overtime,
            medicare|fica|oasdi, federal income tax|federal withholding|federal tax|fed tax|fed withholding|fed wh|fitw, gross, net, wages,
            hours, employee`,
        words: `fit fwt sit swt sdi sui mcare med hrs hourly worked withheld holiday pto vacation sick leave accrued
            bonus commission stipend shift emp payroll pretax garnishment biweekly voucher 403b dental vision`,
    },
    w2: {
        kind: "w2",
        titles: "wage and tax statement|w2 wage and, form w2|w2 and earnings, 15450008",
        marks: `wages tips other|tips other comp, social security wages, medicare wages,
            social security tax withheld, medicare tax withheld, allocated tips, social security tips`,
        hints: `dependent care benefits, nonqualified plans, employers name, control number,
            state wages, locality name, federal income tax withheld`,
    },
    "1099": {
        kind: "1099",
        titles: `form 1099|1099 misc|1099 nec|1099 int|1099 div|1099 r|1099 g|1099 k|1099 b|1099 composite|consolidated 1099,
            ssa 1099|social security benefit statement`,
        marks: `payers tin|payers federal, recipients tin|recipients identification|recipients id,
            payers name, recipients name, nonemployee compensation, gross distribution, net benefits for, benefits paid in, beneficiarys social security,
            benefits repaid, total ordinary dividends, early withdrawal penalty, proceeds from broker`,
        hints: "federal income tax withheld, for recipient, corrected if checked, payers state",
        words: "filer debtor payee calendar omb copy",
    },
    tax_return: {
        kind: "tax_return",
        titles: `individual income tax return|tax return for seniors|resident income tax return|tax return transcript,
            form 1040, 15450074`,
        marks: `adjusted gross income, attachment sequence|sequence no, names shown on,
            profit or loss from business|supplemental income and loss|capital gains and losses|itemized deductions,
            standard deduction, amount you owe, third party designee|paid preparer, name of proprietor`,
        hints: "filing status, your social security number, taxable income, internal revenue service, total tax",
    },
    business_return: {
        kind: "tax_return",
        titles: `corporation income tax return|tax return for an s corporation|return of partnership income,
            form 1120|form 1065, 15450123`,
        marks: `compensation of officers|guaranteed payments, date incorporated|date business started,
            ordinary business income, balance sheets per books, schedule k1`,
        hints: "gross receipts, total assets, internal revenue service, cost of goods sold",
    },
    bank_statement: {
        kind: "bank_statement",
        hasAmounts: true,
        doubts: "amount due|balance due|total due, dues|patient|tuition|rent due",
        titles: `bank statement|account statement|statement of account|consolidated statement|combined statement|
            member statement|checking statement|savings statement|brokerage statement|investment report|
            retirement savings statement|quarterly statement|brokerage account|investment statement|portfolio summary`,
        marks: `beginning balance|opening balance|starting balance|previous balance|balance forward|beginning value|
            beginning account value|beginning market value|opening value|opening account balance|beginning account balance|balance last statement,
            ending balance|closing balance|new balance|ending value|ending account value|ending market value|
            closing value|closing account balance|ending account balance|balance this statement,
            deposits and|deposits credits|total deposits|other deposits|deposits other|deposits additions,
            withdrawals|other debits|subtractions|other deductions, member fdic|ncua|sipc,
            vested balance|portfolio value|total account value|total value of, asset allocation|asset mix|change in value|holdings,
            daily balance|daily ending balance|average balance|average ledger|percentage yield,
            transaction history|transaction detail|account activity`,
        hints: `statement period|statement date|statement ending, checking|share draft, savings|money market|roth ira|401k,
            account summary|summary of accounts|summary of your accounts, account number|member number,
            credit union, symbol|ticker|cusip, balance summary, dividends|interest earned|interest paid, overdraft, deposit`,
        words: `atm ach pos zelle transfer debit posted available routing apy certificate contributions rollover
            securities equities stocks bonds fund shares unrealized gain participant finra`,
    },
    mortgage_statement: {
        kind: "mortgage_statement",
        hasAmounts: true,
        doubts: "vehicle|vin|student loan",
        titles: "mortgage statement|mortgage loan statement|mortgage account statement|home loan statement|mortgage billing|home equity line|heloc statement",
        marks: `outstanding principal|principal balance|unpaid principal, escrow balance|escrow account balance,
            explanation of amount due|explanation of payment, past payment, regular monthly payment,
            escrow taxes|escrow for taxes|escrow payment`,
        hints: `loan number, property address, amount due, prepayment penalty, maturity date,
            interest rate, escrow, billing statement|monthly statement, unapplied, payment due date`,
        words: "impound servicer servicing pmi mip suspense curtailment payoff coupon late counselor draw",
    },
    photo_id: {
        kind: "photo_id",
        isSmall: true,
        titles: `driver license|drivers license|driver licence|identification card|operator license|passport|passeport|
            permanent resident|pasaporte, ${CODED}`,
        marks: `dob|date of birth|date de naissance, exp|expires|date of expir|expiration date|expiry,
            hgt|wgt, eyes, restr|rstr|restrictions, surname, given name, nationality, uscis`,
        hints: "sex, class, iss|date of issue|issued, donor, hair, endorsements|end none, dln|dl no|lic no, place of birth",
    },
    insurance: {
        kind: "insurance",
        titles: `homeowners policy|homeowners insurance|homeowner policy|homeowner insurance|home insurance|homeowners declarations|
            homeowners quote|dwelling policy|unitowners|evidence of property insurance|condominium policy,
            declarations page|policy declarations|renewal declarations|insurance binder|evidence of insurance`,
        marks: `dwelling, other structures, loss of use|additional living expense, personal liability, named insured,
            policy period|policy term, residence premises|insured location|location of premises`,
        hints: "premium, deductible, policy number|quote number, mortgagee, personal property, medical payments",
        words: "coverage peril windstorm hail hurricane flood replacement contents endorsement payee isaoa atima insurer ho3 ho5 ho6",
    },
    contract: {
        kind: "contract",
        isProse: true,
        titles: `residential purchase agreement|residential contract|real estate purchase|purchase and sale agreement|
            contract for sale and purchase|agreement of sale|agreement for the sale of real|contract to buy and sell|
            offer to purchase|residential contract of sale|real estate contract|real estate sales contract|
            home purchase agreement|residential sale|purchase agreement|purchase contract|home sales agreement|sale of real estate`,
        doubts: "vehicle|vin|odometer, commitment for title|title commitment",
        words: "purchaser convey deed possession inspection homesite lot builder acceptance broker appurtenances",
        marks: `earnest money|initial deposit|due diligence fee, seller agrees to sell|buyer agrees to|seller shall sell|agrees to buy|
            offer from, buyer shall|buyer will, seller shall|seller will, buyers initials|initialed for identification|buyer initials`,
        hints: `purchase price|sales price, closing date|close of escrow|settlement date, legal description|parcel,
            escrow agent|escrow holder, contingen, title insurance|title policy, fixtures`,
    },
    loan_estimate: {
        kind: "loan_estimate",
        doubts: "provider list, provider we identified",
        titles: "save this loan estimate|guarde esta estimacion, loan estimate|estimacion de prestamo",
        marks: `estimated closing costs|costos estimados de cierre, estimated cash to close, rate lock,
            services you can shop, services you cannot shop, in 5 years|en 5 anos, other considerations|otras consideraciones`,
        hints: "projected payments|pagos proyectados, loan terms|terminos del prestamo, costs at closing",
    },
    closing_disclosure: {
        kind: "closing_disclosure",
        titles: "statement of final loan terms, closing disclosure|declaracion de cierre",
        marks: `closing information|informacion sobre el cierre, disbursement date|fecha de desembolso,
            summaries of transactions, borrower did shop, borrower did not shop, loan calculations, loan disclosures`,
        hints: "projected payments|pagos proyectados, loan terms|terminos del prestamo, costs at closing, settlement agent",
    },
    card_statement: {
        kind: "other",
        one: "a credit card statement",
        doubts: "home equity|heloc, property address",
        titles: "minimum payment warning, credit card statement|card ending in",
        marks: `minimum payment, credit limit|credit line|credit access line, available credit, cash advance,
            late payment warning, interest charged`,
        hints: "payment due date, previous balance, new balance, purchases, billing cycle",
    },
    car_insurance: {
        kind: "other",
        one: "car insurance",
        titles: "auto policy|auto insurance|automobile policy|automobile insurance",
        marks: "bodily injury, collision, uninsured motorist, comprehensive, vin, drivers",
        hints: "premium, deductible, policy number, policy period, named insured, declarations",
    },
    form_1098: {
        kind: "other",
        one: "a Form 1098",
        titles: "form 1098, mortgage interest statement|tuition statement|student loan interest statement",
        marks: `mortgage interest received, recipientslenders, payersborrowers, points paid on,
            outstanding mortgage, refund of overpaid`,
    },
    receipt: {
        kind: "other",
        one: "a receipt or a bill",
        titles: "invoice|receipt",
        marks: "subtotal, sales associate, sales tax, bill to|ship to, qty|unit price, cashier|change due, kwh|meter reading, service address",
    },
    other_loan: {
        kind: "other",
        titles: "student loan|auto loan|vehicle loan|car loan|personal loan",
        marks: "subsidized, repayment plan, deferment|forbearance, vehicle|vin, payments remaining",
        hints: "amount due, interest rate, unpaid principal|principal balance, accrued interest, payoff",
    },
    bill: {
        kind: "other",
        titles: "property tax statement|property tax bill|real estate tax bill|owners association|explanation of benefits",
        marks: "assessed value|taxable value, taxing, millage|levy, dues|assessment, patient",
        hints: "amount due, parcel, treasurer|tax collector, exemption",
        words: "electric water sewer gas usage utilities wireless hospital diagnosis tuition",
    },
    accounts: {
        kind: "other",
        titles: "profit and loss|profit loss|income statement|balance sheet",
        marks: "gross profit, net income|net profit, operating expenses|total expenses, total liabilities, retained earnings",
    },
    // Its greeting and its close count twice, to outweigh all that it lists.
    letter: {
        kind: "other",
        titles: "to whom it may concern|dear, sincerely|regards|yours truly",
        marks: `to whom it may concern|dear, sincerely|regards|yours truly, offer of employment, gift letter,
            verification of employment|employment verification|verification of deposit`,
    },
    lease: {
        kind: "other",
        isProse: true,
        titles: "lease agreement|residential lease|rental agreement",
        marks: "tenant shall|tenant agrees|tenant will, landlord shall|landlord may|landlord agrees, monthly rent",
    },
    other_form: {
        kind: "other",
        isProse: true,
        titles: `uniform residential loan application, uniform residential appraisal, form 4506,
            request for transcript of tax|request for taxpayer, settlement statement hud|hud1, application for a us passport,
            uniform underwriting, employees withholding certificate, promise to pay, bill of sale,
            request for verification, commitment for title|title commitment`,
        marks: `freddie mac form|fannie mae form, comparable sale, sales comparison approach, appraiser, note holder,
            ives participant, gross amount due from borrower, va form, odometer, continued employment, proposed insured`,
    },
} as const satisfies Record<string, Cues>;

/** A kind of paper, or something that could be taken for one. */
export type Look = keyof typeof LOOKS;

export function describeLook(look: Look | null): Pick<Cues, "kind" | "one"> {
    return look ? LOOKS[look] : { kind: "other" };
}
