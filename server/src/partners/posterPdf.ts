import type { Lender } from "@mortgage/core/api/accounts";
import { formatPhone } from "@mortgage/core/text/phone";
import type { UserRow } from "../accounts/tables";
import { letterhead } from "../platform/pdf/letterhead";
import { INK } from "../platform/pdf/page";
import { drawQrCode } from "../platform/pdf/qrCode";
import { renderPdf } from "../platform/pdf/render";

const QR_SIZE = 260;

/** A page to stand on the table at an open house. */
export function posterPdf(host: UserRow, lender: Lender, link: string): Promise<Buffer> {
    const { name, nmls, phone, email } = host;
    const title = nmls ? `Loan officer, NMLS ID ${nmls}` : "Real-estate agent";
    const ways = [phone && formatPhone(phone), email].filter(Boolean).join("  ·  ");
    const options = { title: "Open house", author: name };
    return renderPdf(options, (page) => {
        const [align, color] = ["center", INK.quiet] as const;
        letterhead(page, lender);
        page.y += 20;
        page.text("See what you can afford", { align, size: 32, bold: true, after: 6 });
        const promise = "Scan with your phone's camera to try the calculators or apply for a loan.";
        page.text(promise, { align, color, size: 13, after: 36 });
        drawQrCode(page, link, page.left + (page.width - QR_SIZE) / 2, page.y, QR_SIZE);
        page.y += QR_SIZE + 32;
        page.text(link, { align, size: 11, color: INK.accent, after: 24 });
        page.text(name, { align, size: name.length > 40 ? 12 : 20, bold: true, after: 2 });
        page.text(`${title}\n${ways}`, { align, color, size: 11, after: 20 });
        page.text("You are free to choose any lender. Equal Housing Opportunity.", {
            align,
            color,
            size: 9,
        });
    });
}
