import { letterStanding, type LetterStanding } from "@mortgage/core/loan/letters";
import { formatPhone, phoneLink } from "@mortgage/core/text/phone";
import { formatDay } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import { personOn } from "../accounts/users";
import type { Api } from "../http/call";
import { factList, markup, type Markup, wholePage } from "../http/publicPage";
import { holderOf, loadLoan } from "../loan/store";
import { figuresOf, NOT_A_COMMITMENT, officerTitle, termsOf, type LetterContent } from "./content";
import { detailsOf, tokenHash } from "./store";

/** It never says why a letter is void, which would tell of a denial. */
function verdict(standing: LetterStanding, { expiresOn }: LetterContent): [string, string] {
    const lastDay = formatDay(expiresOn, "long");
    if (standing === "valid") {
        return [
            "This letter is valid",
            `It holds through ${lastDay}. Check that your copy matches the details below.`,
        ];
    }
    return standing === "expired"
        ? ["This letter has expired", `Its last day was ${lastDay}. Ask for a new one.`]
        : [
              "This letter is void",
              "It has served its purpose or been taken back. Do not rely on it.",
          ];
}

function contactCard(officer: LetterContent["officer"]): Markup {
    const { name, phone, email } = officer;
    const call = phone ? [markup`<a href="${phoneLink(phone)}">${formatPhone(phone)}</a>`] : [];
    const mailbox = encodeURIComponent(email).replace("%40", "@");
    return markup`<address><p class="quiet">Questions about this letter</p><h2>${name}</h2>
<p class="quiet">${officerTitle(officer)}</p>${call}<a href="mailto:${mailbox}">${email}</a></address>`;
}

/** `officer` has the loan today. The one who signed may have handed it on, or left. */
function letterPage(
    letter: LetterContent,
    standing: LetterStanding,
    officer: LetterContent["officer"],
): string {
    const { lender, borrowers } = letter;
    const [title, advice] = verdict(standing, letter);
    const facts = [
        { label: "Issued to", value: borrowers.join(" and ") },
        { label: "Issued on", value: formatDay(letter.issuedOn, "long") },
        { label: "Signed by", value: letter.officer.name },
        ...figuresOf(letter),
        ...termsOf(letter),
    ];
    const small = [
        lender.address,
        lender.nmls && `NMLS ID ${lender.nmls}`,
        "Equal Housing Opportunity",
    ];
    return wholePage(
        title,
        markup`<div><p class="quiet">Mortgage pre-approval from</p><h2>${lender.name}</h2></div>
<header class="${standing}"><h1>${title}</h1><p>${advice}</p></header>${factList(facts)}
${contactCard(officer)}<p class="quiet">${NOT_A_COMMITMENT}</p>
<p class="quiet">${small.filter(Boolean).join(" · ")}</p>`,
    );
}

const UNKNOWN = wholePage(
    "No such letter",
    markup`<header><h1>No such letter</h1><p>We have no letter at this address. Check the address,
or ask the lender before you rely on the letter.</p></header>`,
);

export function sellerPageRoute(api: Api): void {
    api.on("GET /verify/:token", async (ctx, { params, reply }) => {
        const row = await ctx.db
            .selectFrom("letters")
            .selectAll()
            .where("tokenHash", "=", tokenHash(ctx, params.token))
            .executeTakeFirst();
        if (!row) {
            void reply.status(404);
            return { content: UNKNOWN };
        }
        const standing = letterStanding(row, await lenderToday(ctx));
        const loan = (await loadLoan(ctx, row.loanId))!;
        const officer = await personOn(ctx.db, holderOf(loan, "officer"));
        return { content: letterPage(detailsOf(ctx, row).content!, standing, officer) };
    });
}
