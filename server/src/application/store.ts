import type { Amendment, ConsentRecord, SavedStep } from "@mortgage/core/api/application";
import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import { tidyDraft } from "@mortgage/core/loan/application/questions/asked";
import type { Edit } from "@mortgage/core/loan/application/revisions";
import type { Application } from "@mortgage/core/loan/application/schema";
import {
    draftFrom,
    STEP_KEYS,
    STEPS,
    type Step,
    type StepPayload,
    type Who,
} from "@mortgage/core/loan/application/steps";
import { ANSWERS_VERSION, upgraded } from "@mortgage/core/loan/application/upgrades";
import type { Verified } from "@mortgage/core/loan/qualifying/qualify";
import type { LoanRecord } from "../loan/store";
import { flag } from "../platform/database/types";
import { notFound } from "../platform/errors";
import { placeIn } from "../platform/sealedRows";
import type { Services, Tx } from "../platform/services";
import type { Signer } from "./signers";
import type { WrittenCopy } from "./writtenCopy";

export interface PartState {
    complete: boolean;
    /** The step's, when this part last changed. */
    revision: number;
    edit?: Edit;
    /** In step 6: when and where they signed, and the news that they have had since. */
    signedAt?: string;
    signer?: Signer;
    told?: string[];
}

/** A step with its real SSNs. Only `presentStep` makes it fit to send. */
export interface StoredStep extends Omit<SavedStep, "yours"> {
    edit?: Edit;
    /** As of that revision. Read it through `partOf`. */
    parts?: { revision: number } & Record<Who, PartState>;
}

export function blankStep(loanId: string, step: Step): StoredStep {
    const unsaved = { revision: 0, version: ANSWERS_VERSION, updatedAt: "" };
    return { loanId, step, payload: {}, complete: false, ...unsaved };
}

export interface Submission {
    original: Application;
    copy: WrittenCopy;
    /** For each of two borrowers, since a payment would give away the other's credit score. */
    summaries?: Partial<Record<Who, WrittenCopy["summary"]>>;
    consents: ConsentRecord[];
    submittedAt: string;
}

export async function readSteps({ db, cipher }: Services, loanId: string): Promise<StoredStep[]> {
    const rows = await db
        .selectFrom("applicationSteps")
        .selectAll()
        .where("loanId", "=", loanId)
        .orderBy("step")
        .execute();
    return rows.map(({ sealed, complete, editSeries, editNumber, parts, ...row }) =>
        upgraded({
            ...row,
            payload: cipher.open<StepPayload>(sealed, placeIn("applicationSteps", row)),
            complete: complete === 1,
            edit: editSeries ? { series: editSeries, number: editNumber ?? 0 } : undefined,
            parts: parts ? JSON.parse(parts) : undefined,
        }),
    );
}

export async function writeStep(
    tx: Tx,
    step: Omit<StoredStep, "updatedAt" | "version">,
): Promise<StoredStep> {
    const { payload, complete, edit, parts, ...rest } = step;
    const row = {
        ...rest,
        version: ANSWERS_VERSION,
        sealed: tx.cipher.seal(payload, placeIn("applicationSteps", step)),
        complete: flag(complete),
        editSeries: edit?.series ?? null,
        editNumber: edit?.number ?? null,
        parts: parts ? JSON.stringify(parts) : null,
        updatedAt: tx.now(),
    };
    await tx.db
        .insertInto("applicationSteps")
        .values(row)
        .onConflict((clash) => clash.columns(["loanId", "step"]).doUpdateSet(row))
        .execute();
    return { ...step, version: row.version, updatedAt: row.updatedAt };
}

export async function readSubmission(
    { db, cipher }: Services,
    loanId: string,
): Promise<Submission | undefined> {
    const row = await db
        .selectFrom("submissions")
        .select("sealed")
        .where("loanId", "=", loanId)
        .executeTakeFirst();
    if (!row) return undefined;
    const place = placeIn("submissions", { loanId });
    const { version, ...stored } = cipher.open<Submission & { version: number }>(row.sealed, place);
    const steps = STEPS.map((step) => ({
        step,
        version,
        payload: stored.original[STEP_KEYS[step]],
    }));
    return { ...stored, original: tidyDraft(draftFrom(steps)) };
}

export async function writeSubmission(
    tx: Tx,
    loanId: string,
    submission: Submission,
): Promise<void> {
    const sealed = tx.cipher.seal(
        { ...submission, version: ANSWERS_VERSION },
        placeIn("submissions", { loanId }),
    );
    await tx.db.insertInto("submissions").values({ loanId, sealed }).execute();
}

/** Oldest first. */
export async function readAmendments(
    { db, cipher }: Services,
    loanId: string,
): Promise<Amendment[]> {
    const rows = await db
        .selectFrom("amendments")
        .selectAll()
        .where("loanId", "=", loanId)
        .orderBy("id")
        .execute();
    return rows.map(({ id, sealed }) => ({
        consents: [],
        ...cipher.open<Omit<Amendment, "consents">>(sealed, id),
    }));
}

export async function writeAmendment(tx: Tx, loanId: string, amendment: Amendment): Promise<void> {
    const { id } = amendment;
    const sealed = tx.cipher.seal(amendment, id);
    await tx.db.insertInto("amendments").values({ id, loanId, sealed }).execute();
}

export async function readVerified({ db, cipher }: Services, loanId: string): Promise<Verified> {
    const row = await db
        .selectFrom("verifiedFigures")
        .select("sealed")
        .where("loanId", "=", loanId)
        .executeTakeFirst();
    return row ? cipher.open(row.sealed, placeIn("verifiedFigures", { loanId })) : {};
}

export async function writeVerified(tx: Tx, loanId: string, verified: Verified): Promise<void> {
    const sealed = tx.cipher.seal(verified, placeIn("verifiedFigures", { loanId }));
    await tx.db
        .insertInto("verifiedFigures")
        .values({ loanId, sealed })
        .onConflict((clash) => clash.column("loanId").doUpdateSet({ sealed }))
        .execute();
}

export interface SubmittedApplication extends Submission {
    /** As amended. */
    application: Application;
    amendments: Amendment[];
}

/** A submitted application as amended, with its real SSNs. The caller has checked the right to it. */
export async function currentApplication(ctx: Services, loan: LoanRecord): Promise<Application> {
    if (!loan.submittedAt) throw notFound("submitted application");
    return finishDraft(draftFrom(await readSteps(ctx, loan.id)));
}

/** The same, with what was signed and each amendment since. */
export async function loadApplication(
    ctx: Services,
    loanId: string,
): Promise<SubmittedApplication> {
    const submission = await readSubmission(ctx, loanId);
    if (!submission) throw notFound("submitted application");
    return {
        ...submission,
        application: finishDraft(draftFrom(await readSteps(ctx, loanId))),
        amendments: await readAmendments(ctx, loanId),
    };
}
