import type { Lender } from "@mortgage/core/api/accounts";
import type { Api } from "../http/call";
import { type Markup, markup, wholePage } from "../http/publicPage";
import { loadLender } from "./lender";

const KEPT =
    "An application that you submitted stays with its contact details and other answers, its " +
    "letters and messages, and its documents and what was read from them. Federal law has the " +
    "lender keep it for at least 25 months, and longer for a loan that closed. An agent's name " +
    "stays on what they added to a client's loan.";

const PRIVACY = {
    "What we collect":
        "Your name, e-mail address and phone number. What you enter in an application, such as " +
        "your Social Security number, date of birth, addresses, work, income, assets, debts and " +
        "any demographic details that you choose to give. The documents, messages, scenarios " +
        "and searches that you send or save, and what our server reads from those documents. A " +
        "random number that the app makes, which shows whether two borrowers signed on one device.",
    "What it is for":
        "To sign you in, work on your loan, issue letters and notices, tell you what has " +
        "changed, and keep the records that the law requires. The app has no advertising, " +
        "analytics or tracking.",
    "Who sees it":
        "Your loan officer sees your application once you submit it, and may pass it to those " +
        "who work on your loan. Your real-estate agent follows a loan only with your consent, " +
        "which you can withdraw, and never sees your income, assets, debts or files. Whoever " +
        "holds a letter of yours can check it. The companies that host our server and carry " +
        "our mail handle data for us.",
    "On your phone":
        "The camera is used only to scan documents, and the app gets only the files and photos " +
        "that you choose. Your face and fingerprint never reach the app. What it keeps on the " +
        "phone is wiped when you sign out.",
    "How it is protected":
        "Applications, documents and messages are encrypted on their way and where they are stored.",
    "How long it is kept": `Until you delete your account. ${KEPT}`,
};

const DELETION = {
    How:
        "Use the button below and sign in with your e-mail address. You do not need the phone " +
        "app. In the app, open More, then Delete account. It takes effect at once.",
    "If a loan is under way":
        "Ask your loan officer to withdraw it first, or wait until it closes.",
    "What is deleted":
        "Your sign-in, e-mail address, phone number, notifications, saved scenarios and saved " +
        "searches, and any draft application with its messages.",
    "What the lender must keep": KEPT,
};

const LINKS: Record<string, Markup> = {
    How: markup`<a class="action" href="/app/more/delete-account">Sign in to delete your account</a>`,
    "How long it is kept": markup`<a href="/delete-account">How to delete your account</a>`,
};

function noticePage(title: string, sections: Record<string, string>, lender: Lender): string {
    const contact = [lender.name, lender.address, lender.nmls && `NMLS ID ${lender.nmls}`];
    const parts = Object.entries({
        ...sections,
        Questions: `Ask your loan officer, or write to ${contact.filter(Boolean).join(", ")}.`,
    }).map(
        ([heading, words]) =>
            markup`<section><h2>${heading}</h2><p>${words}</p>${LINKS[heading] ?? []}</section>`,
    );
    return wholePage(
        `${title} · ${lender.name}`,
        markup`<div><p class="quiet">${lender.name}</p><h1>${title}</h1></div>${parts}`,
    );
}

/** The two public addresses that the app stores ask for. */
export function noticeRoutes(api: Api): void {
    api.on("GET /privacy", async ({ db, settings }, { reply }) => {
        if (!settings.PRIVACY_URL)
            return { content: noticePage("Privacy notice", PRIVACY, await loadLender(db)) };
        void reply.status(302).header("location", new URL(settings.PRIVACY_URL).href);
        return { content: "" };
    });

    api.on("GET /delete-account", async ({ db }) => ({
        content: noticePage("Delete your account", DELETION, await loadLender(db)),
    }));
}
