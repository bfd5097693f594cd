import { CONSENT_NAMES } from "@mortgage/core/loan/application/consents";
import { STEP_NAMES } from "@mortgage/core/loan/application/steps";
import type { Row } from "@mortgage/core/loan/application/describe";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import { writeOut } from "../../application/writtenCopy";
import { letterhead } from "../../platform/pdf/letterhead";
import { INK, type Page } from "../../platform/pdf/page";
import { renderPdf } from "../../platform/pdf/render";
import type { Deal } from "./deal";

const SMALL = 9;

function drawRows(page: Page, rows: Row[]): void {
    const printed = rows.map(({ label, value, whole = value, note }) => ({
        label,
        value: note ? `${whole}\n${note}` : whole,
    }));
    page.rows(printed, SMALL);
}

function subheading(page: Page, text: string): void {
    page.y += 6;
    page.keep(48);
    page.text(text, { bold: true });
}

function drawRecord(page: Page, { consents, amendments, lender }: Deal): void {
    page.heading("Consents, as signed");
    for (const { kind, name, version, text, givenAt } of consents) {
        subheading(page, CONSENT_NAMES[kind]);
        page.text(text, { size: SMALL });
        page.text(`Signed “${name}” at ${givenAt}, text version ${version}`, {
            size: SMALL,
            color: INK.quiet,
        });
    }
    if (amendments.length > 0) page.heading("Amendments since signing");
    for (const { step, officerName, note, changes, createdAt } of amendments) {
        const day = formatDay(dayOf(createdAt, lender.timeZone));
        subheading(page, `${STEP_NAMES[step]}, by ${officerName} on ${day}`);
        if (note) page.text(note, { size: SMALL });
        const rows = changes.map(({ label, before, after }) => [label, before ?? "", after ?? ""]);
        page.table([["Answer", "Before", "After"], ...rows], {
            widths: [1, 1, 1],
            header: true,
            size: SMALL,
        });
    }
}

export function applicationPdf(deal: Deal): Promise<Buffer> {
    const { lender, officer, borrowerName } = deal;
    const title = `Loan application of ${borrowerName}`;
    const footer = `Confidential. Loan ${deal.loanId}`;
    const day = (at: string): string => formatDay(dayOf(at, lender.timeZone), "long");
    return renderPdf({ title, author: lender.name, footer }, (page) => {
        letterhead(page, lender);
        page.text(title, { size: 16, bold: true });
        page.text(`Loan officer ${officer.name}, NMLS ${officer.nmls}.`);
        page.text(`Submitted ${day(deal.submittedAt)}. Exported ${day(deal.exportedAt)}.`, {
            color: INK.quiet,
        });
        const amended = deal.amendments.length > 0 && writeOut(deal.application, deal.setting);
        page.heading("Summary, as signed");
        drawRows(page, deal.copy.summary);
        if (amended) {
            page.heading("Summary, as amended and at today's rates");
            drawRows(page, amended.summary);
        }
        for (const section of (amended || deal.copy).sections) {
            page.heading(`${section.step}. ${section.title}`);
            for (const group of section.groups) {
                subheading(page, group.title);
                drawRows(page, group.rows);
            }
        }
        drawRecord(page, deal);
    });
}
