import { documentRoutes, type LoanDocument, type UploadForm } from "@mortgage/core/api/documents";
import { fileNameFor } from "@mortgage/core/documents/fileKind";
import { MAX_LOAN_FILES } from "@mortgage/core/documents/limits";
import type { Right } from "@mortgage/core/loan/rights";
import pLimit from "p-limit";
import { findCondition } from "../conditions/store";
import type { Ctx, StagedHandler, UserTx } from "../http/call";
import { validate } from "../http/input";
import { openLoan, openLoanToChange } from "../loan/access";
import { recordEvent } from "../loan/events";
import { flag } from "../platform/database/types";
import { conflict, Refusal } from "../platform/errors";
import { joinDelivery, recordArrival } from "./deliveries";
import { prepare } from "./media/prepare";
import { placeFile } from "./placement";
import { receive, type Fields } from "./receive";
import { presentDocument } from "./store";
import type { DocumentRow, DocumentWords } from "./tables";

type KeptFile = Pick<DocumentRow, "storageKey" | "mime" | "sizeBytes" | "pages"> & { name: string };

const FORM = documentRoutes["POST /documents"].form;

/** Uploads arrive side by side, but only one at a time is whole in memory. */
const inTurn = pLimit(1);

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

/** The loan's lock makes the count of pages and the insert one step, across processes too. */
async function record(
    tx: UserTx,
    form: UploadForm,
    file: KeptFile,
    startedAt: string,
): Promise<LoanDocument> {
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
    const condition = form.conditionId
        ? await findCondition(tx, loan, form.conditionId)
        : undefined;
    const delivery = await joinDelivery(tx, loan, form, condition, startedAt);
    const { name, ...stored } = {
        ...file,
        ...(await placeFile(tx, form, condition, delivery, file)),
    };
    const { id } = stored;
    const row: DocumentRow = {
        ...stored,
        loanId: loan.id,
        conditionId: form.conditionId ?? null,
        uploaderId: tx.user.id,
        uploaderRole: tx.user.role,
        sealed: tx.cipher.seal({ name, rejection: null } satisfies DocumentWords, id),
        status: "uploaded",
        begunAt: delivery.begunAt,
        rejectedAt: null,
        notice: form.notice ?? null,
        attachment: flag(form.attachment),
        acknowledgedAt: null,
        createdAt: tx.now(),
    };
    await tx.db.insertInto("documents").values(row).execute();
    if (form.notice)
        await recordEvent(tx, loan, "noticeSent", { notice: form.notice }, { refId: id });
    else if (!form.attachment) await recordArrival(tx, loan, delivery, id);
    return presentDocument(tx, loan, row);
}

export const upload: StagedHandler<"POST /documents"> = async (ctx, { request, commit }) => {
    const { files } = ctx;
    const startedAt = ctx.now();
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
            const document = await record(tx, form, file, startedAt);
            // From here on the commit may succeed even if its answer is lost, so the file stays.
            strays.delete(file.storageKey);
            return document;
        });
    } finally {
        await Promise.allSettled([...strays].map((stray) => files.remove(stray)));
    }
};
