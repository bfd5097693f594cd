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

/** Where an arriving file goes among the others, if its condition has room. */
export async function placeFile(
    tx: UserTx,
    form: UploadForm,
    condition: StoredCondition | undefined,
    delivery: DeliveryRow,
    { name, ...file }: Pick<DocumentRow, "mime" | "pages"> & { name: string },
): Promise<Placement> {
    const place = form.deliveryPlace ?? 1;
    const longFile = checkRoom(form, condition, delivery, file);
    const replaced = condition && replacedBy(condition, delivery, place);
    if (!replaced)
        return { id: idBeside(delivery.firstId, place), longFile, replacesId: null, name };

    const row = await tx.db
        .selectFrom("documents")
        .selectAll()
        .where("id", "=", replaced.id)
        .executeTakeFirstOrThrow();
    const { name: before } = wordsOf(tx, row);
    // A rescanned page keeps its number. Any other name is not its new sender's to read.
    const renamed = [name, before].every(isScannedPageName) ? before : name;
    return { id: idJustAfter(row.id), longFile, replacesId: row.id, name: renamed };
}
