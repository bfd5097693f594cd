import { formatDollars } from "@mortgage/core/finance/money/cents";
import { CONSENT_NAMES } from "@mortgage/core/loan/application/consents";
import { describeApplication } from "@mortgage/core/loan/application/describe";
import type { Row } from "@mortgage/core/loan/application/rows";
import { STEP_NAMES } from "@mortgage/core/loan/application/steps";
import { summarize } from "@mortgage/core/loan/application/summary";
import { formatPercent } from "@mortgage/core/text/amounts";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import { letterhead } from "../../platform/pdf/letterhead";
import { INK, type Page } from "../../platform/pdf/page";
import { renderPdf } from "../../platform/pdf/render";
import type { Deal } from "./deal";

const SMALL = 9;

function summaryRows({ application, rateSheet }: Deal): Row[] {
    const { estimate, ltv, housingRatio, debtRatio, ...sums } = summarize(application, rateSheet);
    const source = rateSheet.updatedAt ? "the rate sheet's" : "an example rate of";
    const rows = {
        "Loan amount": formatDollars(sums.amount),
        "Income a month": formatDollars(sums.incomePerMonth),
        "Debts a month": formatDollars(sums.debtsPerMonth),
        Assets: formatDollars(sums.assets),
        "Estimated payment":
            estimate &&
            `${formatDollars(estimate.total)}, at ${source} ${formatPercent(estimate.rate)}`,
        "Loan-to-value": ltv && formatPercent(ltv),
        "Housing ratio": housingRatio && formatPercent(housingRatio),
        "Total debt ratio": debtRatio && formatPercent(debtRatio),
    };
    return Object.entries(rows).flatMap(([label, value]) => (value ? [{ label, value }] : []));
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
        page.heading("Summary");
        page.rows(summaryRows(deal), SMALL);
        for (const section of describeApplication(deal.application, { showSsn: true })) {
            page.heading(`${section.step}. ${section.title}`);
            for (const group of section.groups) {
                if (group.title) subheading(page, group.title);
                page.rows(group.rows, SMALL);
            }
        }
        drawRecord(page, deal);
    });
}
