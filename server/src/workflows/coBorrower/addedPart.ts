import { randomUUID } from "node:crypto";
import { isDeepStrictEqual } from "node:util";
import type { AddedPart } from "@mortgage/core/api/addedPart";
import type { Received } from "@mortgage/core/api/routes";
import {
    ADDED_STEPS,
    addedAnswersIn,
    addedProblems,
    addedProgress,
    withAddedPart,
    withSignatureTied,
} from "@mortgage/core/loan/application/joint/addedPart";
import { finishDraft } from "@mortgage/core/loan/application/questions/applicable";
import { fullName } from "@mortgage/core/loan/application/applicants";
import { withCardIds } from "@mortgage/core/loan/application/cardIds";
import { CONSENT_TEXTS, type GivenFrom } from "@mortgage/core/loan/application/consents";
import { seenBy } from "@mortgage/core/loan/application/joint/ownParts";
import { leftInWords } from "@mortgage/core/loan/application/joint/progress";
import type { Application } from "@mortgage/core/loan/application/schema";
import { isSameSsn } from "@mortgage/core/loan/application/ssn";
import { type ApplicationDraft, STEP_KEYS, type Who } from "@mortgage/core/loan/application/steps";
import { whoOf } from "@mortgage/core/loan/rights";
import { withValueAt } from "@mortgage/core/text/typed";
import { lenderToday } from "../../accounts/lender";
import {
    type HeldPart,
    readHeldPart,
    summaryOfHeld,
    writeHeldPart,
} from "../../application/addedPart";
import { unmask, withMasks } from "../../application/masking";
import { partOf } from "../../application/parts";
import { givenFrom, signerOf } from "../../application/signers";
import { readPayload, stepChanged } from "../../application/steps";
import { blankStep, currentApplication, readSteps } from "../../application/store";
import type { Api, Ctx, UserTx } from "../../http/call";
import { issueCovered } from "../../letters/issuing";
import { openLoan } from "../../loan/access";
import { lastVersionOf, recordEvent } from "../../loan/events";
import { updateLoan, type LoanRecord } from "../../loan/store";
import { conflict, forbidden, Refusal } from "../../platform/errors";
import { amendApplication } from "../application/amend";
import { consentsOf } from "../application/submit";
import { dropHeldPart } from "./addedPlace";

interface Addition {
    loan: LoanRecord;
    held: HeldPart;
    application: Application;
}

type Shown = NonNullable<AddedPart["shown"]>["answers"];

/** `as` is the borrower who may act, or else it is for the officer. */
async function openAddition(tx: UserTx, loanId: string, as?: Who): Promise<Addition> {
    const loan = await openLoan(tx, loanId, as ? "own" : "manage");
    if (whoOf(tx.user.id, loan) !== as) throw forbidden("That is for the other borrower to do.");
    const held = await readHeldPart(tx, loan);
    if (!held) throw conflict("no_added_part", "No co-borrower's part is waiting any more.");
    return { loan, held, application: await currentApplication(tx, loan) };
}

function shownTo(reader: Who | null, draft: ApplicationDraft): Shown {
    const { people, ...rest } = seenBy(draft, reader);
    return { ...rest, ...(people && { people: withMasks(people) }) };
}

function partShownTo(reader: Who | null, { answers }: HeldPart): Shown {
    return addedAnswersIn(shownTo(reader, answers)) as Shown;
}

function loanRevisionOf(ctx: Ctx, loan: LoanRecord): Promise<number> {
    return lastVersionOf(ctx, loan, ["addedPartSent", "amended"]);
}

/** Only the officer hears that two SSNs are the same, or trying numbers would give the other's away. */
function obstacleTo({ loan, held, application }: Addition): string | null {
    if (isSameSsn(application.people.borrower.ssn, held.answers.people?.coBorrower?.ssn))
        return "Both borrowers gave the same Social Security number. Send the part back, or amend the first borrower's.";
    return held.jointConsent ? null : `${loan.borrowerName} has yet to agree to apply jointly.`;
}

async function signatureFrom(
    ctx: Ctx,
    loan: LoanRecord,
    held: HeldPart,
): Promise<GivenFrom | undefined> {
    const { signer } = partOf((await readSteps(ctx, loan.id))[5], "borrower");
    return held.signer && givenFrom(loan, held.signer, signer, held.jointSigner);
}

async function presentPart(ctx: Ctx, loan: LoanRecord): Promise<AddedPart | null> {
    // First, so that a change in between makes the officer's decision a conflict.
    const loanRevision = await loanRevisionOf(ctx, loan);
    const held = await readHeldPart(ctx, loan);
    if (!held) return null;
    const application = await currentApplication(ctx, loan);
    const reader = whoOf(ctx.user.id, loan) ?? null;
    const isSent = loan.addedPart === "sent";
    const shown = {
        ...{ revision: held.revision, loanRevision, application: shownTo(reader, application) },
        answers: partShownTo(reader, held),
    };
    return {
        ...summaryOfHeld(ctx, loan, held),
        ...addedProgress(application, held.answers, await lenderToday(ctx)),
        id: held.id,
        jointConsent: CONSENT_TEXTS[application.statements.consentVersion].jointApplication,
        note: (reader !== "borrower" && held.note) || null,
        obstacle: isSent && !reader ? obstacleTo({ loan, held, application }) : null,
        givenFrom: isSent && !reader ? await signatureFrom(ctx, loan, held) : undefined,
        shown: isSent || reader === "coBorrower" ? shown : null,
    };
}

type Save = Received<"PUT /loans/:id/added-part", "body">;

function answersFrom({ loan, held, application }: Addition, save: Save): ApplicationDraft {
    const steps = ADDED_STEPS.filter((step) => save.answers[STEP_KEYS[step]]).map((step) => {
        const key = STEP_KEYS[step];
        const stored = { ...blankStep(loan.id, step), payload: held.answers[key] ?? {} };
        const sent = readPayload(step, { ...save, payload: save.answers[key] }, stored);
        return [key, step === 2 ? unmask(sent, held.answers.people) : sent];
    });
    const answers = JSON.parse(JSON.stringify(addedAnswersIn(Object.fromEntries(steps))));
    return withSignatureTied(application, answers);
}

function signingIn({ statements }: ApplicationDraft): string {
    return [statements?.coBorrower?.signature, statements?.coBorrower?.signedFor].join();
}

async function savePart(tx: UserTx, addition: Addition, save: Save): Promise<HeldPart> {
    const { loan, held } = addition;
    if ((save.partId ?? held.id) !== held.id)
        throw conflict("no_added_part", "These answers were for an earlier invite.");
    const answers = answersFrom(addition, save);
    if (isDeepStrictEqual(answers, held.answers)) return held;
    if ((save.baseRevision ?? held.revision) !== held.revision) throw stepChanged();
    const signsAnew = signingIn(answers) !== signingIn(held.answers);
    const given = signsAnew && { signedAt: tx.now(), signer: signerOf(tx, loan.id, save.deviceId) };
    const saved = { ...held, answers, ...given, revision: held.revision + 1 };
    await writeHeldPart(tx, loan, saved);
    const reopens = loan.addedPart === "sent" || (loan.addedPart === "lapsed" && signsAnew);
    if (reopens) await updateLoan(tx, loan, { addedPart: "open" });
    await recordEvent(tx, loan, reopens ? "addedPartReopened" : "addedPartSaved", {});
    return saved;
}

async function sendPart(tx: UserTx, addition: Addition, reviewed?: number): Promise<void> {
    const { loan, held, application } = addition;
    if ((reviewed ?? held.revision) !== held.revision) throw stepChanged();
    if (loan.addedPart === "sent") return;
    const today = await lenderToday(tx);
    const left = leftInWords(addedProgress(application, held.answers, today));
    if (left) {
        const problems = addedProblems(application, held.answers, today);
        throw new Refusal(400, "incomplete", `This still needs your ${left}.`, problems);
    }
    await writeHeldPart(tx, loan, { ...held, note: undefined });
    await updateLoan(tx, loan, { addedPart: "sent" });
    await recordEvent(tx, loan, "addedPartSent", {});
}

async function agree(
    tx: UserTx,
    { loan, held, application }: Addition,
    deviceId?: string,
): Promise<void> {
    if (held.jointConsent) return;
    const version = application.statements.consentVersion;
    const jointConsent = {
        ...({ kind: "jointApplication", who: "borrower", version, givenAt: tx.now() } as const),
        name: fullName(application.people.borrower),
        text: CONSENT_TEXTS[version].jointApplication,
    };
    await writeHeldPart(tx, loan, {
        ...held,
        jointConsent,
        jointSigner: signerOf(tx, loan.id, deviceId),
    });
    await recordEvent(tx, loan, "jointlyAgreed", {});
}

async function openSent(tx: UserTx, loanId: string, seen?: number): Promise<Addition> {
    const addition = await openAddition(tx, loanId);
    const { loan } = addition;
    if (loan.addedPart !== "sent")
        throw conflict("not_sent", "This part is with the co-borrower, who has yet to send it.");
    if (seen !== undefined && seen !== (await loanRevisionOf(tx, loan)))
        throw conflict("changed", "The part or the application has changed. Check it again.");
    return addition;
}

async function accept(tx: UserTx, addition: Addition): Promise<void> {
    const { loan, held, application } = addition;
    const obstacle = obstacleTo(addition);
    if (obstacle) throw conflict("part_not_ready", obstacle);
    const joint = withValueAt(application, ["statements", "borrower", "jointApplication"], true);
    const whole = withCardIds(withAddedPart(joint, held.answers), undefined, () => randomUUID());
    const from = await signatureFrom(tx, loan, held);
    const signed = consentsOf(finishDraft(whole), () => held.signedAt!, from);
    const consents = [held.jointConsent!, ...signed.filter(({ who }) => who === "coBorrower")];
    await dropHeldPart(tx, loan);
    const amendment = await amendApplication(tx, loan, whole, { step: 2, consents });
    await recordEvent(tx, loan, "addedPartAccepted", {}, { refId: amendment!.id });
}

export function addedPartRoutes(api: Api): void {
    api.on("GET /loans/:id/added-part", async (ctx, { params }) => ({
        part: await presentPart(ctx, await openLoan(ctx, params.id, "finances")),
    }));

    api.on("PUT /loans/:id/added-part", async (tx, { params, body }) => {
        const saved = await savePart(tx, await openAddition(tx, params.id, "coBorrower"), body);
        return { answers: partShownTo("coBorrower", saved), revision: saved.revision };
    });

    api.on("POST /loans/:id/added-part/send", async (tx, { params, body }) => {
        await sendPart(tx, await openAddition(tx, params.id, "coBorrower"), body.revision);
        return { ok: true };
    });

    api.on("POST /loans/:id/added-part/agree", async (tx, { params, body }) => {
        const addition = await openAddition(tx, params.id, "borrower");
        if (body.partId && body.partId !== addition.held.id)
            throw conflict("changed", "The invite has just changed. Check who it is for.");
        await agree(tx, addition, body.deviceId);
        return { ok: true };
    });

    api.staged("POST /loans/:id/added-part/accept", async (ctx, { params, body, commit }) => {
        const reply = await commit(async (tx) => {
            await accept(tx, await openSent(tx, params.id, body.loanRevision));
            return { ok: true };
        });
        await issueCovered(ctx, params.id);
        return reply;
    });

    api.on("POST /loans/:id/added-part/return", async (tx, { params, body }) => {
        const { loan, held } = await openSent(tx, params.id, body.loanRevision);
        await writeHeldPart(tx, loan, { ...held, note: body.note });
        await updateLoan(tx, loan, { addedPart: "returned" });
        await recordEvent(tx, loan, "addedPartReturned", {});
        return { ok: true };
    });
}
