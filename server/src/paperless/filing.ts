import { isWithheld } from "@mortgage/core/conditions/rules";
import { hasRight, rightsOf } from "@mortgage/core/loan/rights";
import { findCondition, recordOnCondition } from "../conditions/store";
import { readDocument } from "../documents/downloads";
import { uploadLane } from "../documents/media/lanes";
import { presentDocument, wordsOf } from "../documents/store";
import type { StagedHandler } from "../http/call";
import { openLoanToChange } from "../loan/access";
import { attachedTo } from "../messages/attachments";
import { openMessage } from "../messages/store";
import { forbidden } from "../platform/errors";
import { addAnswer } from "./answers";

/**
 * The condition gets a copy of its own, which belongs to whoever files it. So an agent files only
 * what they sent: anyone else's message can still be hidden from them.
 */
export const fileFromMessage: StagedHandler<"POST /loans/:id/messages/:messageId/file"> = async (
    ctx,
    { params, body: { conditionId, ...how }, commit },
) => {
    const { loan: seen, row: message } = await openMessage(ctx, params);
    if (message.senderId !== ctx.user.id && !hasRight(ctx.user.id, seen, "confide"))
        throw forbidden("You can file only what you sent.");
    const original = await attachedTo(ctx, { loan: seen, row: message });
    // A copy of a file from a former co-borrower's time is of that time too.
    const { mime, pages, sizeBytes, loanVersion } = original;
    const { name } = wordsOf(ctx, original);

    return uploadLane(seen.id, async () =>
        ctx.files.saveFor([await readDocument(ctx, original)], ([storageKey], keep) =>
            commit(async (tx) => {
                const loan = await openLoanToChange(tx, params.id, "follow");
                const condition = await findCondition(tx, loan, conditionId);
                const rights = rightsOf(tx.user.id, loan);
                if (isWithheld({ rights }, { personal: condition.personal === 1 }))
                    throw forbidden("That item is between the borrower and the lender.");
                const filed = await tx.db
                    .selectFrom("documents")
                    .innerJoin("filings", "filings.documentId", "documents.id")
                    .selectAll("documents")
                    .where("loanId", "=", loan.id)
                    .where("conditionId", "=", conditionId)
                    .where("messageId", "=", message.id)
                    .where("status", "!=", "rejected")
                    .executeTakeFirst();
                if (filed) return presentDocument(tx, loan, filed);

                const file = { name, mime, pages, sizeBytes, storageKey, loanVersion };
                const row = await addAnswer(tx, loan, condition, file, how);
                await tx.db
                    .insertInto("filings")
                    .values({ documentId: row.id, messageId: message.id })
                    .execute();
                await recordOnCondition(tx, loan, conditionId, "messageFiled", { files: 1 });
                keep();
                return presentDocument(tx, loan, row);
            }),
        ),
    );
};
