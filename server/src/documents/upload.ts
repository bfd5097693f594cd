import { documentRoutes, type LoanDocument, type UploadForm } from "@mortgage/core/api/documents";
import { fileNameFor } from "@mortgage/core/documents/fileKind";
import type { Right } from "@mortgage/core/loan/rights";
import { findCondition } from "../conditions/store";
import type { Ctx, StagedHandler, UserTx } from "../http/call";
import { validate } from "../http/input";
import { openLoan, openLoanToChange } from "../loan/access";
import { flag } from "../platform/database/types";
import { joinDelivery, recordArrival } from "./deliveries";
import { uploadLane, whileWanted } from "./media/lanes";
import { findSuperseded, placeFile } from "./placement";
import { keep, receive, type Fields, type KeptFile } from "./receive";
import { deleteDocument } from "./review";
import { sendToBorrowers } from "./sending";
import { queueReading, uploads } from "./toRead";
import { insertDocument, presentDocument } from "./store";

const FORM = documentRoutes["POST /documents"].form;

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
    file: KeptFile & { name: string },
    startedAt: string,
): Promise<LoanDocument> {
    const open = form.attachment ? openLoan : openLoanToChange;
    const loan = await open(tx, form.loanId, rightFor(form));
    const condition = form.conditionId
        ? await findCondition(tx, loan, form.conditionId)
        : undefined;
    const delivery = await joinDelivery(tx, loan, form, condition, startedAt);
    const superseded = await findSuperseded(tx, form);
    const { name, ...stored } = {
        ...file,
        ...(await placeFile(tx, form, condition, delivery, file, superseded)),
    };
    const row = await insertDocument(tx, loan, name, {
        ...stored,
        conditionId: form.conditionId ?? null,
        begunAt: delivery.begunAt,
        attachment: flag(form.attachment),
        unplaced: flag(form.unplaced),
        ...(form.notice && {
            notice: form.notice,
            asks: form.asks ?? "receipt",
            sentTo: form.sentTo ?? null,
            restartsWait: flag(form.restartsWait),
        }),
    });
    if (!form.attachment) await queueReading(tx, row);
    if (superseded) await deleteDocument(tx, loan, superseded);
    if (form.notice) await sendToBorrowers(tx, loan, row);
    else if (!form.attachment) await recordArrival(tx, loan, delivery, row.id);
    return presentDocument(tx, loan, row);
}

export const upload: StagedHandler<"POST /documents"> = async (ctx, { request, reply, commit }) => {
    const startedAt = ctx.now();
    const wanted = whileWanted(reply);
    const { spool, name, fields } = await receive(request, (first) => turnAwayStranger(ctx, first));
    let stray: string | undefined;
    try {
        const form = await admit(ctx, fields);
        if (!form.attachment) uploads.emit("begun", name);
        const kept = await uploadLane(form.loanId, () => keep(ctx.files, spool, form, wanted));
        stray = kept.storageKey;
        wanted.throwIfAborted();
        return await commit(async (tx) => {
            const file = { ...kept, name: fileNameFor(name, kept.mime) };
            const document = await record(tx, form, file, startedAt);
            // From here on the commit may succeed even if its answer is lost, so the file stays.
            stray = undefined;
            return document;
        });
    } finally {
        await Promise.allSettled([spool.close(), stray && ctx.files.remove(stray)]);
    }
};
