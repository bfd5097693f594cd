import { formatPhone } from "@mortgage/core/text/phone";
import { formatDay } from "@mortgage/core/time/days";
import { letterhead } from "../platform/pdf/letterhead";
import { INK, type Page } from "../platform/pdf/page";
import { drawQrCode } from "../platform/pdf/qrCode";
import { renderPdf } from "../platform/pdf/render";
import {
    figuresOf,
    NOT_A_COMMITMENT,
    officerTitle,
    remainingSteps,
    termsOf,
    type LetterContent,
} from "./content";

const QR_SIZE = 84;
const FOOT_HEIGHT = QR_SIZE + 16;
/** Very long names and addresses shrink the type until the letter fits its one page. */
const SCALES = [1, 0.9, 0.8, 0.7, 0.55, 0.4];

function drawOpening(page: Page, letter: LetterContent, scale: number): void {
    const dates = [
        `Issued ${formatDay(letter.issuedOn, "long")}`,
        `Valid through ${formatDay(letter.expiresOn, "long")}`,
    ];
    const right = { size: 10 * scale, align: "right" } as const;
    const below = page.textAt(dates[0], page.y, { ...right, color: INK.quiet });
    page.textAt(dates[1], below, { ...right, bold: true });
    page.text("Mortgage pre-approval", { size: 20 * scale, bold: true, after: 14 * scale });

    const body = { size: 10.5 * scale, after: 6 * scale };
    const aim = letter.purpose === "purchase" ? "to buy a home" : "to refinance a home";
    page.text("To whom it may concern:", body);
    page.text(`${letter.lender.name} is pleased to confirm that it has pre-approved`, body);
    page.text(letter.borrowers.join(" and "), { ...body, size: 15 * scale, bold: true });
    page.text(`for a mortgage ${aim} on these terms:`, { ...body, after: 12 * scale });
}

function drawTerms(page: Page, letter: LetterContent, scale: number): void {
    const [padding, height] = [16, 66 * scale];
    const figures = figuresOf(letter);
    const width = (page.width - 2 * padding) / figures.length;
    const size = (figures.some(({ value }) => value.length > 12) ? 16 : 20) * scale;
    page.doc.roundedRect(page.left, page.y, page.width, height, 8).fill(INK.tint);
    for (const [at, { label, value }] of figures.entries()) {
        const place = { x: page.left + padding + at * width, width };
        const top = page.y + 12 * scale;
        const below = page.textAt(label, top, { ...place, size: 9.5 * scale, color: INK.quiet });
        page.textAt(value, below, { ...place, size, bold: true });
    }
    page.y += height + 8 * scale;
    page.table(
        termsOf(letter).map(({ label, value }) => [label, value]),
        { widths: [1, 5], columns: [{ color: INK.quiet }], size: 10.5 * scale },
    );
    page.y += 16 * scale;
}

function drawClosing(page: Page, letter: LetterContent, scale: number): void {
    const size = 10.5 * scale;
    page.text("Final approval depends on", { size, bold: true, after: 3 * scale });
    const steps = remainingSteps(letter).map((step) => `•  ${step}`);
    const half = { size, width: page.width / 2 };
    page.textAt(steps.slice(3).join("\n"), page.y, { ...half, x: page.left + half.width });
    page.text(steps.slice(0, 3).join("\n"), { ...half, after: 12 * scale });
    page.text(`${NOT_A_COMMITMENT}\nPlease contact me with any questions.`, {
        size,
        after: 12 * scale,
    });
    page.text("Sincerely,", { size, after: 4 * scale });
    page.text(letter.officer.name, { size: 13 * scale, bold: true });
    const { phone, email } = letter.officer;
    const ways = phone ? `${formatPhone(phone)}  ·  ${email}` : email;
    page.text(`${officerTitle(letter.officer)}\n${ways}`, { size: 9.5 * scale, color: INK.quiet });
}

function drawEqualHousing(page: Page, top: number): void {
    const width = 64;
    const x = page.left + page.width - width;
    page.doc
        .save()
        .translate(x + 14, top)
        .path("M18 0L36 11V14H33V30H3V14H0V11ZM18 4.6L6.6 11.6V26.4H29.4V11.6Z")
        .path("M11.5 13H24.5V16.4H11.5ZM11.5 19H24.5V22.4H11.5Z")
        .fill(INK.text, "even-odd")
        .restore();
    const style = { x, width, size: 7.5, bold: true, align: "center" } as const;
    page.textAt("Equal Housing Opportunity", top + 33, style);
}

function drawFoot(page: Page, { verifyUrl }: LetterContent): void {
    page.y = page.bottom - FOOT_HEIGHT;
    page.rule();
    const top = page.y + 16;
    drawQrCode(page, verifyUrl, page.left, top, QR_SIZE);
    const place = { x: page.left + QR_SIZE + 18, width: page.width - QR_SIZE - 96, after: 2 };
    const advice =
        "Scan the code or open this address to see whether it is still valid, and that its names and figures match our records.";
    let y = page.textAt("Check this letter", top + 6, { ...place, size: 11, bold: true });
    y = page.textAt(advice, y, { ...place, size: 9, color: INK.quiet });
    const end = page.textAt(verifyUrl, y, { ...place, size: 8.5, color: INK.accent });
    page.doc.link(place.x, y, place.width, end - y, verifyUrl);
    drawEqualHousing(page, top + 14);
}

export async function letterPdf(
    letter: LetterContent,
    [scale, ...smaller] = SCALES,
): Promise<Buffer> {
    let fits = false;
    const options = { title: "Mortgage pre-approval", author: letter.lender.name, margin: 50 };
    const pdf = await renderPdf(options, (page) => {
        letterhead(page, letter.lender, scale);
        for (const draw of [drawOpening, drawTerms, drawClosing]) draw(page, letter, scale);
        fits = page.doc.bufferedPageRange().count === 1 && page.y < page.bottom - FOOT_HEIGHT - 8;
        drawFoot(page, letter);
    });
    return fits || smaller.length === 0 ? pdf : letterPdf(letter, smaller);
}
