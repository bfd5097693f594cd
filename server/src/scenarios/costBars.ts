import type { CompareResult } from "@mortgage/core/finance/compare/comparison";
import { COST_PARTS, costLayers } from "@mortgage/core/finance/compare/saving";
import { countOf, formatWholeDollars } from "@mortgage/core/finance/money/format";
import { INK, type Page } from "../platform/pdf/page";

/** From dark to light, so that they differ on a black-and-white printer too. */
const COLORS = [INK.accent, "#D9825B", "#E8CF8E"];
const NAME_WIDTH = 130;
const FIGURE_WIDTH = 130;
const BAR = 12;
const GAP = 6;
const SIZE = 9;

/** Each loan's cost up to the horizon, as a bar of its parts. */
export function drawCostBars(page: Page, { options: loans, horizonYears }: CompareResult): void {
    const start = page.left + NAME_WIDTH;
    const room = page.width - NAME_WIDTH - FIGURE_WIDTH;
    const perDollar = room / Math.max(...loans.map(({ horizonCost }) => horizonCost), 1);
    page.keep((loans.length + 1) * 2 * (BAR + GAP));
    for (const { name, costParts, horizonCost, problems } of loans) {
        const end = page.textAt(name, page.y, { size: SIZE, width: NAME_WIDTH - GAP });
        let x = start;
        for (const [layer, dollars] of costLayers(costParts).entries()) {
            const width = horizonCost > 0 ? dollars * perDollar : 0;
            if (width > 0) page.doc.rect(x, page.y, width, BAR).fill(COLORS[layer]);
            x += width;
        }
        const figure = `${formatWholeDollars(horizonCost)}${problems.length > 0 ? ", not allowed" : ""}`;
        page.textAt(figure, page.y, { size: SIZE, x: x + GAP, width: FIGURE_WIDTH - GAP });
        page.y = end + GAP;
    }

    const small = { size: 8, color: INK.quiet, width: room / COST_PARTS.length };
    page.textAt(`Cost over ${countOf(horizonYears, "year")}`, page.y, small);
    for (const [layer, { label }] of COST_PARTS.entries()) {
        const x = start + layer * (small.width + BAR);
        page.doc.rect(x, page.y + 2, 7, 7).fill(COLORS[layer]);
        page.textAt(label, page.y, { ...small, x: x + 10 });
    }
    page.y += BAR + GAP;
}
