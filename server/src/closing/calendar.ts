import { dateListOf } from "@mortgage/core/loan/clocks/dateList";
import { rightsOf } from "@mortgage/core/loan/rights";
import { HOUR } from "@mortgage/core/time/days";
import type { Ctx, FileReply } from "../http/call";
import type { LoanRecord } from "../loan/store";
import { conflict } from "../platform/errors";
import { appointmentOf } from "./appointment";
import { presentTimeline } from "./timeline";

/** Each date keeps its id, so that adding the file again moves it. Calendars are shared, so it holds no figures. */
export async function calendarFile(ctx: Ctx, loan: LoanRecord): Promise<FileReply> {
    const { default: ical } = await import("ical-generator");
    const rights = rightsOf(ctx.user.id, loan);
    const timeline = await presentTimeline(ctx, loan);
    const dates = dateListOf(timeline, rights).filter(({ day }) => day >= timeline.today);
    if (dates.length === 0) throw conflict("no_dates", "This loan has no dates ahead.");
    const { time, place } = await appointmentOf(ctx, loan);
    const whose = rights.includes("own") ? "Home loan" : loan.borrowerName;
    const events = dates.map(({ name, day, title, detail }) => {
        const at = name === "closingDate" && time;
        const start = new Date(`${day}T${at || "00:00"}Z`);
        return {
            id: `${loan.id}-${name}`,
            sequence: Math.floor(Date.parse(ctx.now()) / 1000 - Date.parse(loan.createdAt) / 1000),
            summary: `${whose}: ${title}`,
            description: detail,
            location: name === "closingDate" ? place : null,
            start,
            // The time is the place's own, wherever the phone is.
            ...(at ? { floating: true, end: new Date(start.getTime() + HOUR) } : { allDay: true }),
        };
    });
    const prodId = { company: "Mortgage Lending", product: "Loan dates" };
    return { content: ical({ prodId, events }).toString(), name: "Loan dates.ics" };
}
