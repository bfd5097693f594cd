import type { DeletionOutlook } from "@mortgage/core/api/deletion";
import { accountMay, whoOf } from "@mortgage/core/loan/rights";
import type { UserRow } from "../../accounts/tables";
import { leftAfterSubmit, openLoanOf, placesOf } from "../../loan/members";
import { holderOf, isBeingAdded } from "../../loan/store";
import type { Db } from "../../platform/database/types";
import type { Services } from "../../platform/services";

const REMOVED =
    "Your sign-in, e-mail address, phone number, notifications, saved scenarios and saved searches";

const OFFICER: DeletionOutlook = {
    obstacle:
        "Ask an officer who manages the staff, or whoever runs the lender's server, to remove you. Your loans then go to another officer.",
    removed: "Your sign-ins.",
    kept: "Your name and NMLS id, on the loans, letters and notices that you handled.",
};

const AGENT: DeletionOutlook = {
    obstacle: null,
    removed: `${REMOVED}. Your invites, your partnership and your links to clients end.`,
    kept: "Your name, and the messages and documents that you added to your clients' loans.",
};

export async function submittedLoanCount(db: Db, borrowerId: string): Promise<number> {
    const loans = await placesOf(db, borrowerId)
        .select("id")
        .where("status", "!=", "draft")
        .execute();
    return loans.length;
}

/** Whether they were taken off a submitted loan as its co-borrower, or wrote in another's thread. */
export async function addedToOthersLoan(db: Db, userId: string): Promise<boolean> {
    const written = db.selectFrom("messages").select("loanId").where("senderId", "=", userId);
    const wroteThere = db
        .selectFrom("loanMembers")
        .select("id")
        .where("userId", "=", userId)
        .where("part", "=", "coBorrower")
        .where("loanId", "in", written);
    const place = await leftAfterSubmit(db)
        .where("userId", "=", userId)
        .union(wroteThere)
        .executeTakeFirst();
    return place !== undefined;
}

const ON_OTHERS_LOANS =
    "Your name, and what you added to another's loan as its co-borrower: messages, documents, and your part of an application that the lender has on file.";

/** Regulation B, 12 CFR 1002.12(b), has a lender keep an application for 25 months. */
function recordsOf(loans: number): string {
    const which = loans === 1 ? "The application" : `The ${loans} applications`;
    return (
        `${which} that you submitted, with the contact details and other answers, the letters, ` +
        "the messages, the documents and what was read from them. Federal law has the lender " +
        "keep these for at least 25 months, and longer for a loan that closed. You will no " +
        "longer be able to open them, so save what you need first."
    );
}

export async function outlookFor(services: Services, user: UserRow): Promise<DeletionOutlook> {
    if (!accountMay(user, "apply")) return accountMay(user, "lend") ? OFFICER : AGENT;
    const open = await openLoanOf(services, user.id);
    const isCoBorrower = open && whoOf(user.id, open) === "coBorrower";
    const isAdded = open !== undefined && isBeingAdded(user.id, open);
    const draft = isCoBorrower
        ? `your own answers on ${open.borrowerName}'s ${isAdded ? "loan" : "draft"}, which keeps its messages`
        : `any draft application with its messages${open && holderOf(open, "coBorrower") ? ", which your co-borrower then loses too" : ""}`;
    const loans = (await submittedLoanCount(services.db, user.id)) - Number(isAdded);
    const kept = [
        loans > 0 && recordsOf(loans),
        (await addedToOthersLoan(services.db, user.id)) && ON_OTHERS_LOANS,
    ];
    return {
        obstacle:
            open && open.status !== "draft" && !isAdded
                ? `Ask your loan officer to ${isCoBorrower ? "take you off the" : "withdraw your"} loan, or wait until it closes. Then you can delete your account.`
                : null,
        removed: `${REMOVED}, and ${draft}.`,
        kept: kept.filter(Boolean).join(" ") || "Nothing. You have not submitted an application.",
    };
}
