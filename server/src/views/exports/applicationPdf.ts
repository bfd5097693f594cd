import { loanNumberOf } from "@mortgage/core/loan/loanNumber";
import { CONSENT_NAMES, GIVEN_FROM } from "@mortgage/core/loan/application/consents";
import { STEP_NAMES } from "@mortgage/core/loan/application/steps";
import type { Row } from "@mortgage/core/loan/application/describe";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { VERDICT_NAMES } from "@mortgage/core/loan/qualifying/findings";
import type { Setting } from "@mortgage/core/loan/qualifying/qualify";
import { standingOf } from "@mortgage/core/loan/qualifying/standing";
import { residualRow, summaryRows } from "@mortgage/core/loan/qualifying/summaryRows";
import { verifiedRows } from "@mortgage/core/loan/qualifying/verified";
import { worksheetParts } from "@mortgage/core/loan/qualifying/worksheetParts";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import { writeOut } from "../../application/writtenCopy";
import { letterhead } from "../../platform/pdf/letterhead";
import { INK, type Page } from "../../platform/pdf/page";
import { renderPdf } from "../../platform/pdf/render";
import type { ExportedLoan } from "./exportedLoan";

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

function drawWorksheet(page: Page, { application }: ExportedLoan, setting: Setting): void {
    const standing = standingOf(application, setting);
    page.heading("Qualifying worksheet, at today's rates");
    const verdict = `${PROGRAM_NAMES[standing.program]}: ${VERDICT_NAMES[standing.verdict]}`;
    page.text(`${verdict}. An estimate, not a decision.`, { bold: true });
    for (const { message } of standing.findings) page.text(message, { size: SMALL });
    const groups: [string, Row[]][] = [
        ["Figures", summaryRows(standing, setting.sheet)],
        ["Residual income", standing.residual ? [residualRow(standing.residual)] : []],
        ["Verified by the lender", verifiedRows(application, setting)],
        ...worksheetParts(standing).map(({ title, rows, total }): [string, Row[]] => [
            title,
            [...rows, total],
        ]),
        [
            "Each program",
            standing.programs.map((each) => ({
                label: PROGRAM_NAMES[each.program],
                value: VERDICT_NAMES[each.verdict],
            })),
        ],
    ];
    for (const [title, rows] of groups.filter(([, some]) => some.length > 0)) {
        subheading(page, title);
        drawRows(page, rows);
    }
}

function drawConsents(page: Page, consents: ExportedLoan["consents"]): void {
    for (const { kind, name, version, text, givenAt, givenFrom } of consents) {
        subheading(page, CONSENT_NAMES[kind]);
        page.text(text, { size: SMALL });
        const from = givenFrom ? ` from ${GIVEN_FROM[givenFrom]}` : "";
        page.text(`Signed “${name}” at ${givenAt}${from}, text version ${version}`, {
            size: SMALL,
            color: INK.quiet,
        });
    }
}

function drawRecord(page: Page, { consents, amendments, lender }: ExportedLoan): void {
    page.heading("Consents, as signed");
    drawConsents(page, consents);
    if (amendments.length > 0) page.heading("Amendments since signing");
    for (const { step, officerName, note, changes, createdAt, consents: given } of amendments) {
        const day = formatDay(dayOf(createdAt, lender.timeZone));
        subheading(page, `${STEP_NAMES[step]}, by ${officerName} on ${day}`);
        if (note) page.text(note, { size: SMALL });
        const rows = changes.map(({ label, before, after }) => [label, before ?? "", after ?? ""]);
        page.table([["Answer", "Before", "After"], ...rows], {
            widths: [1, 1, 1],
            header: true,
            size: SMALL,
        });
        drawConsents(page, given);
    }
}

export function applicationPdf(loan: ExportedLoan): Promise<Buffer> {
    const { lender, officer, borrowerName } = loan;
    const title = `Loan application of ${borrowerName}`;
    const footer = `Confidential. Loan ${loanNumberOf(loan.loanId)}`;
    const day = (at: string): string => formatDay(dayOf(at, lender.timeZone), "long");
    return renderPdf({ title, author: lender.name, footer }, (page) => {
        letterhead(page, lender);
        page.text(title, { size: 16, bold: true });
        page.text(`Loan officer ${officer.name}, NMLS ${officer.nmls}.`);
        page.text(`Submitted ${day(loan.submittedAt)}. Exported ${day(loan.exportedAt)}.`, {
            color: INK.quiet,
        });
        const amended = loan.amendments.length > 0 && writeOut(loan.application, loan.setting);
        page.heading("Summary, as signed");
        drawRows(page, loan.copy.summary);
        if (amended) {
            page.heading("Summary, as amended and at today's rates");
            drawRows(page, amended.summary);
        }
        for (const section of (amended || loan.copy).sections) {
            page.heading(`${section.step}. ${section.title}`);
            for (const group of section.groups) {
                subheading(page, group.title);
                drawRows(page, group.rows);
            }
        }
        drawRecord(page, loan);
        if (loan.verified) drawWorksheet(page, loan, { ...loan.setting, verified: loan.verified });
    });
}
