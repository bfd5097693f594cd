import { contactIn } from "../../http/replays";
import { rowsOf, type OldRow, type Part } from "./rows";

/**
 * Kept replies stay, since phones may still repeat their requests. Each gets the loan and the people
 * that it names, and is emptied if one of those is gone.
 */
export const labelReplies: Part = async (db, cipher) => {
    for await (const { key, sealed } of rowsOf(db, "replies", "key")) {
        const reply = cipher.open<OldRow>(sealed, key);
        const amended =
            reply.changes &&
            (await db
                .selectFrom("amendments")
                .select("loanId")
                .where("id", "=", reply.id)
                .executeTakeFirst());
        const labels = {
            loanId:
                (amended ?? reply.items?.[0] ?? reply).loanId ??
                (reply.borrowerId ? reply.id : null),
            userId: reply.senderId ?? reply.uploaderId ?? reply.ownerId ?? reply.fromUserId ?? null,
            contactId: contactIn(reply),
        };
        const loan = await db
            .selectFrom("loans")
            .select("id")
            .where("id", "=", labels.loanId ?? "")
            .executeTakeFirst();
        const removed = await db
            .selectFrom("users")
            .select("id")
            .where("id", "in", [labels.userId ?? "", labels.contactId ?? ""])
            .where("removedAt", "is not", null)
            .executeTakeFirst();
        const emptied = (removed || (labels.loanId && !loan)) && { sealed: "" };
        await db
            .updateTable("replies")
            .set({ ...labels, ...emptied })
            .where("key", "=", key)
            .execute();
    }
};
