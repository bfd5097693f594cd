import type { LargeDeposit } from "../../api/reading";
import { applicantsOf } from "../../loan/application/applicants";
import type { Application } from "../../loan/application/schema";
import { folded } from "../../text/folding";
import { tellingWords } from "../../text/respelling";
import type { Deposit, DocumentReading } from "../reading";
import { namingOf } from "./people";
import { whoseOf } from "./whose";

/** Fannie Mae B3-4.2-02: one deposit of over half the monthly qualifying income. */
const SHARE_OF_INCOME = 0.5;

/** Sources that the statement itself shows, and that need no more proof. */
const PLAIN_SOURCE =
    /\b(payroll|salary|wages|dir(ect)? ?dep(osit)?|dfas|fed sal|treas|tax ?ref(und)?|soc sec|ssa|pension|va benef\w*)\b/;
const TRANSFER = /\b(transfer|xfer|tfr|trnsfr|zelle)\b/;
const FROM_ACCOUNT = /\bfrom ((?:\w+ ){0,3}?)(checking|savings|chk|sav|share|money market|mma)\b/;
const ACCOUNT_NAME = /^(my|your|regular|primary|online|high|yield|personal|everyday|joint|\d+)$/;

function isExplained(
    { description }: Deposit,
    accounts: string[],
    application: Application,
): boolean {
    const text = folded(description.replace(/[-*/:]/g, " "));
    const words = text.split(" ");
    const people = applicantsOf(application);
    // A bank cuts an employer's name short.
    const isFromEmployer = people
        .flatMap(({ jobs }) => jobs)
        .filter(({ kind }) => kind === "employed")
        .some(({ employer }) =>
            text
                .replaceAll(" ", "")
                .includes(tellingWords(employer).join("").slice(0, 12).padEnd(5)),
        );
    if (PLAIN_SOURCE.test(text) || isFromEmployer) return true;
    if (!TRANSFER.test(text)) return false;
    const own = [
        ...accounts,
        ...application.assets.accounts.flatMap(({ lastFour }) => lastFour ?? []),
    ];
    const from = /\bfrom (?:[a-z]+ ){0,4} ?x*(?:\d*)(\d{4})\b/.exec(text)?.[1];
    // An account with a number that the application does not list may be anyone's.
    if (from && application.assets.accounts.every(({ lastFour }) => lastFour))
        return own.includes(from);
    const sender = words.slice(words.indexOf("from") + 1).slice(0, 3);
    const isFromSelf =
        words.includes("from") &&
        people.some((person) => namingOf({ names: [], words: sender }, person) === "yes");
    // "From Whitfield D savings" is Dana's, and "from Whitfield R savings" is not.
    const ownWords = people.flatMap(({ name }) => [...folded(name).split(" "), folded(name)[0]]);
    const holder = FROM_ACCOUNT.exec(text)?.[1].split(" ").slice(0, -1);
    const isFromOwn = holder?.every((word) => ACCOUNT_NAME.test(word) || ownWords.includes(word));
    return isFromSelf || own.includes(from ?? "") || isFromOwn === true;
}

/** The deposits on a borrower's statement whose source a lender must ask for. A refinance needs none. */
export function largeDepositsOf(
    { papers }: DocumentReading,
    application: Application,
    incomePerMonth: number,
): Pick<LargeDeposit, "id" | keyof Deposit>[] {
    if (application.property.purpose !== "purchase") return [];
    return papers.flatMap((paper, place) => {
        const isStatement = paper.kind === "bank_statement" || paper.numbered;
        if (!isStatement || paper.deposits.length === 0) return [];
        if (paper.names.length > 0 && whoseOf(paper, application).isGivers) return [];
        return paper.deposits
            .map((deposit, at) => ({ id: `${place}-${at}`, ...deposit }))
            .filter(({ amount }) => amount > incomePerMonth * SHARE_OF_INCOME)
            .filter((deposit) => !isExplained(deposit, paper.accounts, application));
    });
}
