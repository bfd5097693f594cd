import { documentRoutes, type LoanDocument, type UploadForm } from "@mortgage/core/api/documents";
import { fileNameFor } from "@mortgage/core/documents/fileKind";
import { NOTICE_NAMES } from "@mortgage/core/documents/kinds";
import { MAX_LOAN_FILES, pageLimitProblem } from "@mortgage/core/documents/limits";
import { openLoan, openLoanToChange, type Right } from "../loan/access";
import { announceCondition } from "../conditions/announce";
import { findCondition, talliesOf, updateCondition } from "../conditions/store";
import type { Ctx, StagedHandler, UserTx } from "../http/call";
import { validate } from "../http/input";
import { markEstimateSent } from "../loan/clocks";
import { recordChange } from "../loan/store";
import type { LoanRow } from "../loan/tables";
import { flag } from "../platform/database/types";
import { conflict, Refusal } from "../platform/errors";
import { newId } from "../platform/ids";
import { announceDocument } from "./announce";
import { prepare } from "./media/prepare";
import { oneAtATime } from "../platform/queue";
import { receive, type Fields } from "./receive";
import { presentDocument } from "./store";
import type { DocumentRow, DocumentWords } from "./tables";

type KeptFile = Pick<DocumentRow, "storageKey" | "mime" | "sizeBytes" | "pages"> & { name: string };

const FORM = documentRoutes["POST /documents"].form;

/** Uploads arrive side by side, but only one at a time is whole in memory. */
const inTurn = oneAtATime();

function rightFor({ attachment, notice }: UploadForm): Right {
    return attachment ? "talk" : notice ? "manage" : "follow";
}

async function admit(ctx: Ctx, fields: Fields): Promise<UploadForm> {
    await turnAwayStranger(ctx, fields);
    const form = validate(FORM, fields);
    const loan = await openLoan(ctx, form.loanId, rightFor(form));
    if (form.conditionId) await findCondition(ctx, loan, form.conditionId);
    return form;
}

async function turnAwayStranger(ctx: Ctx, { loanId }: Fields): Promise<void> {
    if (loanId) await openLoan(ctx, validate(FORM, { loanId }).loanId, "talk");
}

async function answerCondition(
    tx: UserTx,
    loan: LoanRow,
    id: string,
    pages: number,
): Promise<void> {
    const condition = await findCondition(tx, loan, id);
    if (condition.status === "cleared") {
        throw conflict(
            "condition_cleared",
            "This item is already cleared, so it takes no more files.",
        );
    }
    const problem = pageLimitProblem((await talliesOf(tx.db, loan.id))(id).pages, pages);
    if (problem) throw conflict("too_many_pages", problem);
    await updateCondition(tx, loan, condition, { status: "submitted" });
    await recordChange(tx, loan.id, `Uploaded a file for "${condition.title}"`);
    announceCondition(tx, loan, condition, "Sent for review", { toOfficer: true });
}

async function announceLoose(tx: UserTx, loan: LoanRow, row: DocumentRow): Promise<void> {
    if (!row.notice) {
        await recordChange(tx, loan.id, "Uploaded a document");
        const title = "A document was uploaded";
        return announceDocument(tx, loan, row, title, { toOfficer: true });
    }
    const name = NOTICE_NAMES[row.notice];
    if (row.notice === "loan_estimate") await markEstimateSent(tx, loan);
    await recordChange(tx, loan.id, `Sent: ${name}`);
    announceDocument(tx, loan, row, `${name} sent`, {
        advice: "Open it, and confirm that you received it.",
    });
}

/** The loan's lock makes the count of pages and the insert one step, across processes too. */
async function record(tx: UserTx, form: UploadForm, file: KeptFile): Promise<LoanDocument> {
    const open = form.attachment ? openLoan : openLoanToChange;
    const loan = await open(tx, form.loanId, rightFor(form));
    const { count } = await tx.db
        .selectFrom("documents")
        .select((eb) => eb.fn.countAll().as("count"))
        .where("loanId", "=", loan.id)
        .executeTakeFirstOrThrow();
    if (Number(count) >= MAX_LOAN_FILES) {
        throw conflict("too_many", `A loan holds at most ${MAX_LOAN_FILES} files.`);
    }
    if (form.conditionId) await answerCondition(tx, loan, form.conditionId, file.pages);

    const { name, ...stored } = file;
    const id = newId();
    const row: DocumentRow = {
        ...stored,
        id,
        loanId: loan.id,
        conditionId: form.conditionId ?? null,
        uploaderId: tx.user.id,
        uploaderRole: tx.user.role,
        sealed: tx.cipher.seal({ name, rejection: null } satisfies DocumentWords, id),
        status: "uploaded",
        notice: form.notice ?? null,
        attachment: flag(form.attachment),
        acknowledgedAt: null,
        createdAt: tx.now(),
    };
    await tx.db.insertInto("documents").values(row).execute();
    if (!form.conditionId && !form.attachment) await announceLoose(tx, loan, row);
    return presentDocument(tx, loan, row);
}

export const upload: StagedHandler<"POST /documents"> = async (ctx, { request, commit }) => {
    const { files } = ctx;
    const { key, name, fields } = await receive(request, files, (first) =>
        turnAwayStranger(ctx, first),
    );
    const strays = new Set([key]);
    const checkWanted = (): void => {
        if (request.socket.destroyed)
            throw new Refusal(400, "cancelled", "The upload was cancelled.");
    };
    try {
        const form = await admit(ctx, fields);
        const file = await inTurn(async (): Promise<KeptFile> => {
            checkWanted();
            const given = await files.read(key);
            const { bytes, mime, pages } = await prepare(given, form.corners);
            const storageKey = bytes === given ? key : await files.save(bytes);
            strays.add(storageKey);
            return {
                storageKey,
                mime,
                pages,
                sizeBytes: bytes.length,
                name: fileNameFor(name, mime),
            };
        });
        checkWanted();
        return await commit(async (tx) => {
            const document = await record(tx, form, file);
            // From here on the commit may succeed even if its answer is lost, so the file stays.
            strays.delete(file.storageKey);
            return document;
        });
    } finally {
        await Promise.allSettled([...strays].map((stray) => files.remove(stray)));
    }
};
