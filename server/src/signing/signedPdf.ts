import { hash } from "node:crypto";
import { PAD, pathOf, SIGNING_STATEMENT, type Signature } from "@mortgage/core/documents/signature";
import { loadLender } from "../accounts/lender";
import { decode, warmUp } from "../documents/media/decoder";
import type { Ctx } from "../http/call";
import { letterhead } from "../platform/pdf/letterhead";
import { INK, type Page } from "../platform/pdf/page";
import { renderPdf } from "../platform/pdf/render";
import type { Services } from "../platform/services";

const SIGN_INS = {
    code: "Signed in with a one-time code sent to this address",
    password: "Signed in with this address and its password",
    link: "Opened a private link that works once, with no account",
} as const;

/** One person's signing, as the last page records it. */
export interface Signer {
    name: string;
    email: string | null;
    at: string;
    signedInBy: keyof typeof SIGN_INS;
    signature: Signature;
}

export interface SignedPdf {
    bytes: Uint8Array;
    pages: number;
}

const DRAWING_SCALE = 0.35;

/** The caller, signing now. Only a sign-in by code has a `provedAt`. */
export function signerOf({ user, now }: Ctx, name: string, signature: Signature): Signer {
    const signedInBy = user.provedAt ? "code" : "password";
    return { name, email: user.email, at: now(), signedInBy, signature };
}

export function formatMoment(at: string, timeZone: string): string {
    return new Date(at).toLocaleString("en-US", { timeZone, dateStyle: "long", timeStyle: "long" });
}

function drawSignature(page: Page, signature: Signature): void {
    if (typeof signature === "string") return page.text(signature, { size: 22, after: 4 });
    page.doc.save().translate(page.left, page.y).scale(DRAWING_SCALE).path(pathOf(signature));
    page.doc.lineWidth(4).lineCap("round").lineJoin("round").stroke(INK.text).restore();
    page.y += PAD.height * DRAWING_SCALE + 4;
}

function drawSigner(page: Page, signer: Signer, timeZone: string): void {
    const { name, email, at, signedInBy, signature } = signer;
    page.keep(220);
    page.heading(name);
    drawSignature(page, signature);
    page.rule();
    page.rows([
        { label: "Signature", value: typeof signature === "string" ? "Typed" : "Drawn" },
        { label: "Signed", value: `${formatMoment(at, timeZone)} (${at})` },
        ...(email ? [{ label: "E-mail address", value: email }] : []),
        { label: "Identified by", value: SIGN_INS[signedInBy] },
    ]);
}

/** The original with a last page that records its signers. Call it outside a transaction, in a lane. */
export async function signedPdf(
    { db }: Services,
    original: { title: string; bytes: Uint8Array },
    signers: Signer[],
    wanted: AbortSignal,
): Promise<SignedPdf> {
    warmUp();
    const lender = await loadLender(db);
    const record = await renderPdf({ title: original.title, author: lender.name }, (page) => {
        letterhead(page, lender, 0.8);
        page.text("Record of signing", { size: 16, bold: true, after: 4 });
        page.text(original.title, { after: 6 });
        page.text("SHA-256 of the original, as it was before this page was added", {
            size: 9,
            color: INK.quiet,
        });
        page.text(hash("sha256", original.bytes), { size: 9, after: 6 });
        page.text(`Each signer agreed: “${SIGNING_STATEMENT}”`, { size: 9, color: INK.quiet });
        for (const signer of signers) drawSigner(page, signer, lender.timeZone);
    });
    return decode(wanted, "appendPages", original.bytes, record);
}
