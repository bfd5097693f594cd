import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import { letterStanding, type LetterStanding } from "@mortgage/core/loan/letters";
import { formatPhone, phoneLink } from "@mortgage/core/text/phone";
import { formatDay } from "@mortgage/core/time/days";
import { lenderToday } from "../accounts/lender";
import { personOn } from "../accounts/users";
import type { Api } from "../http/call";
import { holderOf, loadLoan } from "../loan/store";
import { figuresOf, NOT_A_COMMITMENT, officerTitle, termsOf, type LetterContent } from "./content";
import { detailsOf, tokenHash } from "./store";

const FONT_FILE = createRequire(import.meta.url).resolve(
    "@fontsource-variable/manrope/files/manrope-latin-wght-normal.woff2",
);

const STYLE = `
@font-face{font-family:Manrope;font-weight:200 800;src:url(data:font/woff2;base64,${readFileSync(FONT_FILE, "base64")})}
:root{color-scheme:light dark;--page:#F7F4EF;--card:#FFF;--text:#26231D;--quiet:#656158;--line:#E7E2D8;--link:#0059E0}
@media(prefers-color-scheme:dark){:root{--page:#15130F;--card:#1D1B16;--text:#F2EFE8;--quiet:#A6A095;--line:#2B2820;--link:#7FA9FF}}
body{margin:0;background:var(--page);color:var(--text);font:.9375rem/1.45 Manrope,system-ui,sans-serif;font-variant-ligatures:none;overflow-wrap:anywhere}
main{max-width:30rem;margin:auto;padding:24px 20px;display:grid;gap:16px}
h1,h2,p,dl,dd{margin:0}h1,h2{font-weight:600}h1{font-size:1.4rem;line-height:1.25;margin-bottom:8px}h2{font-size:1rem}
header{border-radius:16px;padding:20px;color:#FFF;background:#BA1A1A}.valid{background:radial-gradient(circle at calc(100% - 35px) 15px,#0000 90px,#FFFFFF0F 91px 124px,#0000 125px),linear-gradient(135deg,#0E7C52,#085C3B)}.expired{background:#6E5410}
dl,address{background:var(--card);border:1px solid var(--line);border-radius:14px;padding:6px 16px}
address{padding:16px 16px 6px;font-style:normal}a{display:block;padding:12px 0;color:var(--link);font-weight:600}dt,.quiet{color:var(--quiet)}.quiet{font-size:.8125rem}
dl div{display:flex;flex-wrap:wrap;justify-content:space-between;column-gap:16px;padding:10px 0}
dl div+div{border-top:1px solid var(--line)}dd{font-weight:600;font-variant-numeric:tabular-nums}`;

class Markup {
    constructor(readonly text: string) {}
}

type Part = string | Markup | Markup[];

function render(part: Part): string {
    if (typeof part === "string") return part.replace(/[&<>"']/g, (c) => `&#${c.charCodeAt(0)};`);
    return [part].flat().reduce((all, { text }) => all + text, "");
}

/** A template in which every plain string is escaped. */
function markup(fixed: TemplateStringsArray, ...parts: Part[]): Markup {
    return new Markup(String.raw({ raw: fixed }, ...parts.map(render)));
}

function wholePage(title: string, body: Markup): string {
    return markup`<!doctype html><html lang="en"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><meta name="robots" content="noindex">
<title>${title}</title><style>${new Markup(STYLE)}</style><main>${body}</main></html>`.text;
}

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
        : ["This letter is void", "The lender no longer stands behind it. Do not rely on it."];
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
    ].map(({ label, value }) => markup`<div><dt>${label}</dt><dd>${value}</dd></div>`);
    const small = [
        lender.address,
        lender.nmls && `NMLS ID ${lender.nmls}`,
        "Equal Housing Opportunity",
    ];
    return wholePage(
        title,
        markup`<div><p class="quiet">Mortgage pre-approval from</p><h2>${lender.name}</h2></div>
<header class="${standing}"><h1>${title}</h1><p>${advice}</p></header><dl>${facts}</dl>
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
