import type { UploadForm } from "@mortgage/core/api/documents";
import { replacedBy } from "@mortgage/core/conditions/standing";
import { isScannedPageName } from "@mortgage/core/documents/kinds";
import { pageLimitProblem } from "@mortgage/core/documents/limits";
import type { StoredCondition } from "../conditions/store";
import type { UserTx } from "../http/call";
import { flag, type Flag } from "../platform/database/types";
import { conflict } from "../platform/errors";
import { idBeside, idJustAfter } from "../platform/ids";
import { wordsOf } from "./store";
import type { DeliveryRow, DocumentRow } from "./tables";

type Placement = Pick<DocumentRow, "id" | "longFile" | "replacesId"> & { name: string };

/** Gives the file's `longFile`, or refuses it. No verdict on one page refuses the rest of its delivery. */
export function checkRoom(
    form: UploadForm,
    condition: StoredCondition | undefined,
    { begunAt }: DeliveryRow,
    { mime, pages }: Pick<DocumentRow, "mime" | "pages">,
): Flag {
    if (!condition) return 0;
    const longFile = flag(form.longFile && mime === "application/pdf");
    if (condition.status === "cleared" && begunAt >= condition.clearedAt!) {
        throw conflict(
            "condition_cleared",
            "This item is already cleared, so it takes no more files.",
        );
    }
    const problem = pageLimitProblem(condition.pages, longFile ? 0 : pages);
    if (problem) throw conflict("too_many_pages", problem);
    return longFile;
}

/** The file that an upload is sent in place of, while it is still its sender's to remove. */
export function findSuperseded(
    { db, user }: UserTx,
    { loanId, conditionId, replaces, notice, attachment }: UploadForm,
): Promise<DocumentRow | undefined> | undefined {
    if (!replaces || notice || attachment) return undefined;
    return db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", replaces)
        .where("loanId", "=", loanId)
        .where("uploaderId", "=", user.id)
        .where("conditionId", "is not distinct from", conditionId ?? null)
        .where("status", "=", "uploaded")
        .where("notice", "is", null)
        .where("attachment", "=", 0)
        .executeTakeFirst();
}

/** A rescanned page keeps its number. Any other name is not its new sender's to read. */
function inPlaceOf(tx: UserTx, row: DocumentRow, name: string): Pick<Placement, "id" | "name"> {
    const { name: before } = wordsOf(tx, row);
    return {
        id: idJustAfter(row.id),
        name: [name, before].every(isScannedPageName) ? before : name,
    };
}

/** Where an arriving file goes among the others, if its condition has room. */
export async function placeFile(
    tx: UserTx,
    form: UploadForm,
    condition: StoredCondition | undefined,
    delivery: DeliveryRow,
    { name, ...file }: Pick<DocumentRow, "mime" | "pages"> & { name: string },
    superseded?: DocumentRow,
): Promise<Placement> {
    const place = form.deliveryPlace ?? 1;
    const freed = superseded && !superseded.longFile ? superseded.pages : 0;
    const rest = condition && { ...condition, pages: condition.pages - freed };
    const longFile = checkRoom(form, rest, delivery, file);
    if (superseded && delivery.size === 1)
        return { ...inPlaceOf(tx, superseded, name), longFile, replacesId: superseded.replacesId };
    const replaced = condition && replacedBy(condition, delivery, place);
    if (!replaced)
        return { id: idBeside(delivery.firstId, place), longFile, replacesId: null, name };

    const row = await tx.db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", replaced.id)
        .executeTakeFirstOrThrow();
    return { ...inPlaceOf(tx, row, name), longFile, replacesId: row.id };
}
