import { isDeepStrictEqual } from "node:util";
import { closingSchema, type Closing } from "@mortgage/core/api/closing";
import type { Received } from "@mortgage/core/api/routes";
import { USUAL_THINGS_TO_BRING } from "@mortgage/core/loan/closing";
import { hasRight } from "@mortgage/core/loan/rights";
import { dayOf, type Day } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { personOn } from "../accounts/users";
import { type Contracts, contractsOf } from "../contracts/store";
import type { Ctx, UserTx } from "../http/call";
import { moveDates } from "../loan/clocks";
import { lastVersionOf, recordEvent } from "../loan/events";
import { holderOf, type LoanRecord } from "../loan/store";
import { conflict, invalidField } from "../platform/errors";
import { placeIn } from "../platform/sealedRows";
import type { Services } from "../platform/services";

declare module "../platform/database/types" {
    interface Tables {
        closings: { loanId: string; sealed: string };
    }
}

type Details = Pick<Closing, "time" | "place" | "bring" | "fundsDueOn" | "fundsDueTime" | "phone">;

interface Appointment extends Details {
    /** The day that its times were set for. */
    day: Day | null;
}

const NO_TIMES = { time: null, fundsDueOn: null, fundsDueTime: null };
const NONE: Appointment = { ...NO_TIMES, place: null, bring: null, phone: null, day: null };

/** When the closing date moves, the times that were set for the old one no longer hold. */
export async function appointmentOf(
    { db, cipher }: Services,
    loan: LoanRecord,
): Promise<Appointment> {
    const row = await db
        .selectFrom("closings")
        .select("sealed")
        .where("loanId", "=", loan.id)
        .executeTakeFirst();
    if (!row || !loan.closingDate) return NONE;
    const stored = cipher.open<Appointment>(row.sealed, placeIn("closings", { loanId: loan.id }));

    return stored.day === loan.closingDate ? stored : { ...stored, ...NO_TIMES };
}

function revisionOf(ctx: Services, loan: LoanRecord): Promise<number> {
    return lastVersionOf(ctx, loan, ["datesMoved", "closingArranged", "closingDetailed"]);
}

export async function presentClosing(
    ctx: Ctx,
    loan: LoanRecord,
    contracts?: Contracts,
): Promise<Closing> {
    const appointment = await appointmentOf(ctx, loan);
    const { time, place, bring, phone } = appointment;
    const titleCompany = (contracts ?? (await contractsOf(ctx, loan))).current?.titleCompany;
    const shared = { closingDate: loan.closingDate, time, place, titleCompany };
    if (!hasRight(ctx.user.id, loan, "finances")) return closingSchema.parse(shared);
    const officer = await personOn(ctx.db, holderOf(loan, "officer"));
    return closingSchema.parse({
        ...appointment,
        ...shared,
        revision: await revisionOf(ctx, loan),
        bring: bring ?? USUAL_THINGS_TO_BRING,
        phone: phone ?? officer.phone,
        phoneOwner: phone ? null : officer.name,
    });
}

export async function arrangeClosing(
    tx: UserTx,
    loan: LoanRecord,
    { closingDate, baseRevision, ...given }: Received<"PUT /loans/:id/closing", "body">,
): Promise<void> {
    const { day: _, ...before } = await appointmentOf(tx, loan);
    const details: Details = {
        time: given.time ?? null,
        place: given.place || null,
        bring: given.bring || null,
        fundsDueOn: given.fundsDueOn ?? null,
        fundsDueTime: given.fundsDueTime ?? null,
        phone: given.phone ?? null,
    };
    const isNewDay = closingDate !== loan.closingDate;
    if (!isNewDay && isDeepStrictEqual(details, before)) return;
    if (baseRevision !== undefined && baseRevision !== (await revisionOf(tx, loan)))
        throw conflict("changed", "The closing was changed while you were editing it.");
    const { timeZone } = await loadLender(tx.db);
    for (const field of ["closingDate", "fundsDueOn"] as const) {
        const day = { ...details, closingDate }[field];
        if (day && day < dayOf(loan.submittedAt!, timeZone))
            throw invalidField(field, "That is before the application was made");
    }

    const appointment: Appointment = { ...details, day: closingDate };
    const sealed = tx.cipher.seal(appointment, placeIn("closings", { loanId: loan.id }));
    await tx.db
        .insertInto("closings")
        .values({ loanId: loan.id, sealed })
        .onConflict((clash) => clash.column("loanId").doUpdateSet({ sealed }))
        .execute();
    const { time, place } = details;
    await moveDates(tx, loan, { closingDate });
    if (time !== before.time || place !== before.place || (isNewDay && time))
        await recordEvent(tx, loan, "closingArranged", { day: closingDate, time, place });
    else if (!isNewDay) await recordEvent(tx, loan, "closingDetailed", {});
}
