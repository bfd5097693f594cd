import type { Lender } from "@mortgage/core/api/accounts";
import { INK, type Page } from "./page";

/** The lender's name, address and NMLS id across the top of a page. Blank details are left out. */
export function letterhead(
    page: Page,
    { name, address, nmls }: Pick<Lender, "name" | "address" | "nmls">,
    scale = 1,
): void {
    page.doc.rect(0, 0, page.doc.page.width, 6).fill(INK.accent);
    page.text(name, { size: (name.length > 45 ? 14 : 20) * scale, bold: true });
    const details = [address, nmls && `NMLS ID ${nmls}`].filter(Boolean).join("  ·  ");
    page.text(details, { size: 9 * scale, color: INK.quiet, after: 9 * scale });
    page.rule();
    page.y += 16 * scale;
}
