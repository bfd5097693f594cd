import type { Lender } from "@mortgage/core/api/accounts";
import { compareLoans } from "@mortgage/core/finance/compare/compare";
import { type ComparedLoan } from "@mortgage/core/finance/compare/comparison";
import { compareSections } from "@mortgage/core/finance/compare/compareRows";
import {
    ESTIMATE_DISCLAIMER,
    WRITTEN_ESTIMATE_WARNING,
} from "@mortgage/core/finance/calculators/disclaimer";
import type { CompareInputs } from "@mortgage/core/finance/calculators/inputs";
import { formatDollars } from "@mortgage/core/finance/money/cents";
import {
    changesToday,
    describeRefinancing,
    TODAY_LEAVES_OUT,
} from "@mortgage/core/finance/compare/refinancing";
import {
    NOT_WORKED_OUT,
    PRINTED_LEAVES_OUT,
    printedSection,
} from "@mortgage/core/finance/compare/printedRows";
import { describeSaving } from "@mortgage/core/finance/compare/saving";
import { describeHome } from "@mortgage/core/finance/compare/describeHome";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { describeCrossing } from "@mortgage/core/finance/compare/tradeOff";
import { dayOf, formatDay } from "@mortgage/core/time/days";
import { letterhead } from "../platform/pdf/letterhead";
import { INK, type Page } from "../platform/pdf/page";
import { renderPdf } from "../platform/pdf/render";
import { drawCostBars } from "./costBars";

const TITLE = "Loan comparison";
const BEST = { bold: true, color: "#3E7049" };

function writeNotes(page: Page, loans: ComparedLoan[]): void {
    for (const { name, isNamed, program, problems, cautions } of loans) {
        const broken = problems.map(({ message, fix }) => `${message} ${fix}.`);
        if (broken.length > 0) broken.unshift("Not allowed as entered.");
        const notes = [
            ...(isNamed ? [`${PROGRAM_NAMES[program]}.`] : []),
            ...broken,
            ...cautions,
        ].join(" ");
        if (notes) page.text(`${name}: ${notes}`, { size: 9, bold: broken.length > 0, after: 2 });
    }
}

function describeDeal(inputs: CompareInputs): string {
    const { purpose, price, currentLoan, payoffs = [] } = inputs;
    const home = describeHome(inputs).join(", ");
    const worth = `${formatDollars(price)}${home && ` (${home})`}`;
    if (purpose !== "refinance") return `Buying a home for ${worth}.`;
    const paidOff = [
        ...(currentLoan?.balance ? [`the mortgage, ${formatDollars(currentLoan.balance)}`] : []),
        ...payoffs.map(({ name, balance }) => `${name || "a debt"}, ${formatDollars(balance)}`),
    ].join("; ");
    return `Refinancing a home worth ${worth}.${paidOff && ` It pays off ${paidOff}.`}`;
}

export function comparisonPdf(inputs: CompareInputs, lender: Lender, now: string): Promise<Buffer> {
    const result = compareLoans(inputs);
    const loans = result.options;
    const day = formatDay(dayOf(now, lender.timeZone), "long");

    return renderPdf(
        { title: TITLE, author: lender.name, footer: `${TITLE}, ${day}`, margin: 44 },
        (page) => {
            page.text(WRITTEN_ESTIMATE_WARNING, { size: 12, bold: true, after: 12 });
            letterhead(page, lender);
            page.text(TITLE, { size: 16, bold: true });
            page.text(`${describeDeal(inputs)} Prepared on ${day}.`, {
                color: INK.quiet,
                after: 6,
            });
            const saving = describeSaving(result);
            if (saving) page.text(saving, { bold: true, after: 6 });
            drawCostBars(page, result);
            const findings = [...result.tradeOff, describeCrossing(result)].filter(Boolean);
            if (findings.length > 0) page.text(findings.join(" "), { after: 4 });
            const advice = describeRefinancing(result);
            if (advice) page.text(advice.text, { after: 4 });
            writeNotes(page, loans);
            for (const { name, printed } of inputs.estimates ?? []) {
                const product = printed.product ? ` ${printed.product}.` : "";
                page.text(`${name}:${product} ${NOT_WORKED_OUT}`, { size: 9, after: 2 });
            }

            const printed = printedSection(inputs, result);
            const sections = compareSections(inputs, result).map((section) => ({
                ...section,
                names: loans.map(({ name }) => name),
            }));
            for (const { title, rows, names } of [...sections, ...(printed ? [printed] : [])]) {
                page.y += 10;
                page.keep(60);
                const head = [{ text: title, color: INK.accent }, ...names];
                const body = rows.map(({ label, isMain, cells }) => [
                    { text: label, bold: isMain },
                    ...cells.map(({ text, isBest }) => (isBest ? { text, ...BEST } : text)),
                ]);
                page.table([head, ...body], {
                    header: true,
                    size: 9,
                    widths: [1.8, ...names.map(() => 1)],
                    columns: [{}, ...names.map(() => ({ align: "right" as const }))],
                });
            }

            page.y += 10;
            if (printed) page.text(PRINTED_LEAVES_OUT, { size: 8, color: INK.quiet });
            if (changesToday(loans)) page.text(TODAY_LEAVES_OUT, { size: 8, color: INK.quiet });
            page.text(
                `Bold green marks the best figure in a row. Cost is interest, mortgage insurance and fees, less credits. The rates are those entered by whoever prepared this, and are not locked. ${ESTIMATE_DISCLAIMER}`,
                { size: 8, color: INK.quiet },
            );
        },
    );
}
