import type { UploadForm } from "@mortgage/core/api/documents";
import { recordOnCondition, verdictMark, type StoredCondition } from "../conditions/store";
import type { UserTx } from "../http/call";
import { recordEvent } from "../loan/events";
import type { LoanRecord } from "../loan/store";
import { invalidField } from "../platform/errors";
import { newId } from "../platform/ids";
import type { Services } from "../platform/services";
import type { DeliveryRow } from "./tables";

/** The loan's version when a request began. What happened while its file was on the way came later. */
async function versionAt(tx: UserTx, loan: LoanRecord, startedAt: string): Promise<number> {
    const { first } = await tx.db
        .selectFrom("events")
        .select((eb) => eb.fn.min<number | null>("position").as("first"))
        .where("loanId", "=", loan.id)
        // An event that leaves the loan as it was, such as a finding's, has no place in its order.
        .where("position", ">", 0)
        .where("at", ">", startedAt)
        .where("at", "<=", tx.now())
        .executeTakeFirstOrThrow();
    return first === null ? loan.version : first - 1;
}

/** A file that was chosen before its sender knew of a verdict began before it, however late it is sent. */
async function beginningOf(
    tx: UserTx,
    loan: LoanRecord,
    { seenVerdict }: UploadForm,
    condition: StoredCondition | undefined,
    startedAt: string,
): Promise<number> {
    const version = await versionAt(tx, loan, startedAt);
    if (!condition || !seenVerdict) return version;
    return seenVerdict === verdictMark(tx, condition)
        ? version
        : Math.min(version, Math.max(condition.verdictAt - 1, 0));
}

function findDelivery(
    { db, user }: UserTx,
    loan: LoanRecord,
    id: string,
): Promise<DeliveryRow | undefined> {
    return db
        .selectFrom("deliveries")
        .selectAll()
        .where("loanId", "=", loan.id)
        .where("uploaderId", "=", user.id)
        .where("id", "=", id)
        .executeTakeFirst();
}

async function saveDelivery({ db }: UserTx, row: DeliveryRow): Promise<void> {
    await db
        .insertInto("deliveries")
        .values(row)
        .onConflict((clash) => clash.columns(["loanId", "uploaderId", "id"]).doUpdateSet(row))
        .execute();
}

/** Counts one more file of a delivery. With none named, the file is a whole delivery of its own. */
export async function joinDelivery(
    tx: UserTx,
    loan: LoanRecord,
    form: UploadForm,
    condition: StoredCondition | undefined,
    startedAt: string,
): Promise<DeliveryRow> {
    const { deliveryId: id = "", deliverySize = 1, conditionId = null } = form;
    const begun = id ? await findDelivery(tx, loan, id) : undefined;
    if (begun && begun.conditionId !== conditionId)
        throw invalidField("deliveryId", "A delivery answers one condition.");
    const delivery = begun
        ? { ...begun, arrived: begun.arrived + 1 }
        : {
              ...{ loanId: loan.id, uploaderId: tx.user.id, id, conditionId, firstId: newId() },
              ...{
                  size: id ? deliverySize : 1,
                  arrived: 1,
                  begunAt: await beginningOf(tx, loan, form, condition, startedAt),
              },
          };
    if (id) await saveDelivery(tx, delivery);
    return delivery;
}

/** The officer hears of a delivery once, when it is whole. `documentId` is a file of it. */
export async function recordArrival(
    tx: UserTx,
    loan: LoanRecord,
    { conditionId, size, arrived: files }: DeliveryRow,
    documentId: string,
): Promise<void> {
    if (files < size) await recordEvent(tx, loan, "filesChanged", {});
    else if (conditionId)
        await recordOnCondition(tx, loan, conditionId, "answerDelivered", { files });
    else await recordEvent(tx, loan, "documentDelivered", { files }, { refId: documentId });
}

/** For when the rest of a delivery was cancelled or refused. */
export async function finishDelivery(tx: UserTx, loan: LoanRecord, id: string): Promise<void> {
    const delivery = await findDelivery(tx, loan, id);
    if (!delivery || delivery.arrived >= delivery.size) return;
    const wasAwaited = (await arrivingDeliveries(tx, loan)).some(
        (each) => each.firstId === delivery.firstId,
    );
    delivery.size = delivery.arrived;
    await saveDelivery(tx, delivery);
    const waiting = await tx.db
        .selectFrom("documents")
        .select("id")
        .where("loanId", "=", loan.id)
        .where("uploaderId", "=", tx.user.id)
        .where("conditionId", "is not distinct from", delivery.conditionId)
        .where("begunAt", "=", delivery.begunAt)
        .where("status", "=", "uploaded")
        .executeTakeFirst();
    if (!waiting && !wasAwaited) return;
    if (waiting) await recordArrival(tx, loan, delivery, waiting.id);
    else if (delivery.conditionId)
        await recordOnCondition(tx, loan, delivery.conditionId, "answerCutShort", {});
    else await recordEvent(tx, loan, "filesChanged", {});
}

/**
 * The deliveries that still have files on the way. A phone can be lost with the rest of one, so a
 * newer file from its sender for the same purpose, or the officer's clearing, ends the wait.
 */
export function arrivingDeliveries({ db }: Services, loan: LoanRecord): Promise<DeliveryRow[]> {
    return db
        .selectFrom("deliveries")
        .leftJoin("conditions", "conditions.id", "deliveries.conditionId")
        .selectAll("deliveries")
        .where("deliveries.loanId", "=", loan.id)
        .whereRef("arrived", "<", "size")
        .where((eb) => eb("deliveries.begunAt", ">=", eb.fn.coalesce("clearedAt", eb.lit(0))))
        .where(({ not, exists, selectFrom }) =>
            not(
                exists(
                    selectFrom("documents")
                        .select("documents.id")
                        .whereRef("documents.loanId", "=", "deliveries.loanId")
                        .whereRef("documents.uploaderId", "=", "deliveries.uploaderId")
                        .whereRef(
                            "documents.conditionId",
                            "is not distinct from",
                            "deliveries.conditionId",
                        )
                        .whereRef("documents.begunAt", ">", "deliveries.begunAt")
                        .where("attachment", "=", 0),
                ),
            ),
        )
        .execute();
}
