import type { GiverField } from "@mortgage/core/api/paperless";
import {
    comesFromAccount,
    GIFT_COPY_DAYS,
    giftFacts,
    giftParagraphs,
    type GiftLetter,
    type GiftLinkState,
} from "@mortgage/core/conditions/giftLetter";
import { SIGNING_STATEMENT } from "@mortgage/core/documents/signature";
import { factList, markup, Markup, wholePage } from "../http/publicPage";

export type ByField = Partial<Record<GiverField, string>>;

export interface Filled {
    typed: ByField;
    problems: ByField;
    /** Why nothing was saved, where no field is at fault. */
    failure?: string;
}

const ASK_AGAIN = "Ask the person who sent it for a new one.";
/** One wording for a changed gift, a cleared condition and a loan's end, which it must not tell apart. */
const WITHDRAWN = [
    "This link is no longer in use",
    "The letter has changed or is no longer needed. If there is anything to sign, you will get a new link.",
] as const;

const DEAD: Record<Exclude<GiftLinkState, "open"> | "unknown", readonly [string, string]> = {
    signed: [
        "This letter is already signed",
        "For another copy, ask the person who sent the link.",
    ],
    expired: ["This link has expired", ASK_AGAIN],
    cancelled: ["This link was cancelled", `If you still mean to sign: ${ASK_AGAIN.toLowerCase()}`],
    replaced: ["There is a newer link", "Use the latest one that you were sent."],
    outdated: WITHDRAWN,
    unneeded: WITHDRAWN,
    unknown: ["No such link", "Check that you have the whole address, or ask for a new link."],
};

export function noticePage(title: string, advice: string): string {
    return wholePage(
        title,
        markup`<header class="plain"><h1>${title}</h1><p>${advice}</p></header>`,
    );
}

export function deadLinkPage(state: keyof typeof DEAD): string {
    return noticePage(...DEAD[state]);
}

export function signedPage(copyUrl: string, isJustSigned: boolean): string {
    const title = isJustSigned ? "Signed. Thank you" : DEAD.signed[0];
    return wholePage(
        title,
        markup`<header class="valid"><h1>${title}</h1><p>The lender has the letter. There is nothing more to do here.</p></header>
<a class="action" href="${copyUrl}">Download your copy</a>
<p class="quiet">Your copy is here for ${String(GIFT_COPY_DAYS)} days after signing.</p>`,
    );
}

/** The attributes and the line that tie a field to its fault. The first at fault takes the focus. */
function faultOf(name: GiverField, { problems }: Filled): [Markup, Markup] {
    const problem = problems[name];
    if (!problem) return [markup``, markup``];
    const focus = Object.keys(problems)[0] === name ? " autofocus" : "";
    return [
        markup` aria-invalid="true" aria-describedby="${name}-problem"${focus}`,
        markup`<p class="problem" id="${name}-problem">${problem}</p>`,
    ];
}

function field(name: GiverField, label: string, attributes: string, filled: Filled): Markup {
    const [marks, line] = faultOf(name, filled);
    return markup`<div><label for="${name}">${label}</label>
<input id="${name}" name="${name}" value="${filled.typed[name] ?? ""}" ${new Markup(attributes)}${marks}>${line}</div>`;
}

function agreement(filled: Filled): Markup {
    const [marks, line] = faultOf("agrees", filled);
    const checked = filled.typed.agrees === "yes" ? " checked" : "";
    return markup`<div><label class="tick"><input type="checkbox" name="agrees" value="yes" required${checked}${marks}>
<span>I agree to sign electronically, and to get my copy as a PDF. I know that I can ask for a paper letter instead, at no charge.</span></label>${line}</div>`;
}

export function letterPage(
    lender: string,
    letter: GiftLetter,
    filled: Filled = { typed: {}, problems: {} },
): string {
    const hasProblems = Object.keys(filled.problems).length > 0;
    const failure = hasProblems ? "Check the marked fields below." : filled.failure;
    const alert = failure
        ? [markup`<header role="alert"><h2>Not signed yet</h2><p>${failure}</p></header>`]
        : [];

    const details = [
        field(
            "address",
            "Your address, with city and ZIP code or country",
            'autocomplete="street-address" required',
            filled,
        ),
        field("phone", "Your phone number", 'type="tel" autocomplete="tel" required', filled),
        ...(comesFromAccount(letter)
            ? [
                  field(
                      "institution",
                      "The bank that the money comes from",
                      'autocomplete="off" required',
                      filled,
                  ),
              ]
            : []),
        field("relation", "How you are related (optional)", 'autocomplete="off"', filled),
    ];
    return wholePage(
        failure ? "Not signed yet: gift letter" : "Gift letter",
        markup`<div><p class="quiet">${lender}</p><h1>Sign a gift letter</h1>
<p>It tells the lender that your gift is not a loan. If anything in it is wrong, don't sign: tell the person who sent the link.</p></div>
${alert}${factList(giftFacts(letter))}
<section><h2>The letter</h2>${giftParagraphs(letter).map((words) => markup`<p>${words}</p>`)}</section>
<form method="post"><section><h2>About you</h2>
<p class="quiet">These go in the letter, which the lender and the borrowers read. No account number is needed.</p>${details}</section>
<section><h2>Sign</h2>${agreement(filled)}
${field("signature", "Type your full name", 'autocomplete="off" autocapitalize="words" spellcheck="false" required', filled)}
<p class="quiet">${SIGNING_STATEMENT}</p></section>
<button class="action">Sign the letter</button></form>`,
    );
}
