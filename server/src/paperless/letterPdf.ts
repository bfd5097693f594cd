import { dayOf, formatDay } from "@mortgage/core/time/days";
import { loadLender } from "../accounts/lender";
import { uploadLane } from "../documents/media/lanes";
import { INK } from "../platform/pdf/page";
import { renderPdf } from "../platform/pdf/render";
import type { Services } from "../platform/services";
import { signedPdf, type SignedPdf, type Signer } from "../signing/signedPdf";

interface Letter {
    title: string;
    loanId: string;
    facts: { label: string; value: string }[];
    text: string;
}

/** A letter to the lender, with the record of its signing. Call it outside a transaction. */
export async function signedLetterPdf(
    services: Services,
    { title, loanId, facts, text }: Letter,
    signer: Signer,
    wanted: AbortSignal,
): Promise<SignedPdf & { title: string }> {
    const lender = await loadLender(services.db);
    const day = formatDay(dayOf(signer.at, lender.timeZone), "long");
    const bytes = await renderPdf({ title, author: signer.name }, (page) => {
        page.text(title, { size: 20, bold: true });
        page.text(`${day}  ·  For ${lender.name}`, {
            color: INK.quiet,
            after: 12,
        });
        page.rows(facts);
        page.y += 18;
        page.text(text, { size: 11, after: 18 });
        page.keep(40);
        page.text(signer.name, { size: 11, bold: true });
        page.text("Signed electronically, as recorded on the last page", { color: INK.quiet });
    });
    const signed = await uploadLane(loanId, () =>
        signedPdf(services, { title, bytes }, [signer], wanted),
    );
    return { ...signed, title };
}
