import { conditionStanding, type ConditionStanding } from "@mortgage/core/conditions/standing";
import type { Db, Tables } from "../platform/database/types";

const FILE_COLUMNS = [
    "id",
    "conditionId",
    "notice",
    "status",
    "pages",
    "longFile",
    "replacesId",
    "begunAt",
    "rejectedAt",
    "createdAt",
] as const;

type FileState = Pick<Tables["documents"], (typeof FILE_COLUMNS)[number]>;
export type JudgedCondition = Tables["conditions"] & ConditionStanding<FileState>;

/** A loan's documents, and its conditions as those leave them. `conditionId` narrows both to one. */
export async function paperworkOf(
    db: Db,
    loanId: string,
    conditionId?: string,
): Promise<{ conditions: JudgedCondition[]; files: FileState[] }> {
    const rows = await db
        .selectFrom("conditions")
        .selectAll()
        .where("loanId", "=", loanId)
        .$if(conditionId !== undefined, (query) => query.where("id", "=", conditionId!))
        .execute();
    const files = await db
        .selectFrom("documents")
        .select(FILE_COLUMNS)
        .where("loanId", "=", loanId)
        .$if(conditionId !== undefined, (query) => query.where("conditionId", "=", conditionId!))
        .where("attachment", "=", 0)
        .orderBy("id")
        .execute();
    const answers = new Map<string | null, FileState[]>(rows.map(({ id }) => [id, []]));
    for (const file of files) answers.get(file.conditionId)?.push(file);
    return {
        files,
        conditions: rows.map((row) => ({
            ...row,
            ...conditionStanding(row, answers.get(row.id)!),
        })),
    };
}
