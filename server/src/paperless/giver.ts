import { giverFields } from "@mortgage/core/api/paperless";
import { fieldProblems } from "@mortgage/core/api/problems";
import {
    comesFromAccount,
    GIFT_COPY_DAYS,
    giftFacts,
    giftParagraphs,
    type GiftLetter,
} from "@mortgage/core/conditions/giftLetter";
import { TEMPLATES } from "@mortgage/core/conditions/templates";
import { signedName } from "@mortgage/core/documents/kinds";
import { formatPhone } from "@mortgage/core/text/phone";
import { DAY, HOUR } from "@mortgage/core/time/days";
import type { FastifyReply, FastifyRequest } from "fastify";
import { lenderToday, loadLender } from "../accounts/lender";
import { personOn } from "../accounts/users";
import { findCondition, recordOnCondition } from "../conditions/store";
import { whileWanted } from "../documents/media/lanes";
import type { Api, FileReply, UserTx } from "../http/call";
import { clientAddress } from "../http/clientAddress";
import { refusalFor } from "../http/failures";
import { holderOf, loadLoan } from "../loan/store";
import { countAttempt, refundAttempt, type AttemptLimit } from "../platform/attempts";
import { transact, type Services } from "../platform/services";
import type { SignedPdf } from "../signing/signedPdf";
import { addSignedLetter } from "./answers";
import { endLink, stateOf, tokenHash, wordsOfLink } from "./giftLinks";
import {
    deadLinkPage,
    letterPage,
    noticePage,
    signedPage,
    type ByField,
    type Filled,
} from "./giverPages";
import { signedLetterPdf } from "./letterPdf";
import type { GiftLinkRow } from "./tables";

const TITLE = TEMPLATES.giftLetter.title;
const GUESSES: AttemptLimit = { name: "gift tokens", most: 20, window: HOUR };

interface GiverRequest {
    params: { token: string };
    request: FastifyRequest;
    reply: FastifyReply;
}

/** A pasted link often brings the sentence's full stop or bracket with it. */
function findLink(services: Services, pasted: string): Promise<GiftLinkRow | undefined> {
    const [token] = pasted.split(/[^\w-]/);
    return services.db
        .selectFrom("giftLinks")
        .selectAll()
        .where("tokenHash", "=", tokenHash(services, token))
        .executeTakeFirst();
}

function page({ reply }: GiverRequest, status: number, content: string): FileReply {
    void reply.status(status);
    return { content, type: "text/html; charset=utf-8" };
}

/** Finds the link, counting an unknown one as a guess. Whatever goes wrong, the answer is a page. */
async function withLink(
    services: Services,
    call: GiverRequest,
    answer: (link: GiftLinkRow) => Promise<FileReply>,
): Promise<FileReply> {
    const who = clientAddress(call.request);
    try {
        await countAttempt(services, GUESSES, who);
        const link = await findLink(services, call.params.token);
        if (!link) return page(call, 404, deadLinkPage("unknown"));
        await refundAttempt(services, GUESSES, who);
        return await answer(link);
    } catch (error) {
        const { status, message } = refusalFor(call.request, error);
        return page(call, status, noticePage("That didn't work", message));
    }
}

function letterOf(services: Services, link: GiftLinkRow): GiftLetter {
    const { letter, giver } = wordsOfLink(services, link);
    return { ...letter, giver };
}

function copyKeyOf({ now }: Services, { storageKey, endedAt }: GiftLinkRow): string | null {
    return endedAt && endedAt > now(-GIFT_COPY_DAYS * DAY) ? storageKey : null;
}

function copyUrl({ publicUrl }: Services, { params }: GiverRequest): string {
    return `${publicUrl()}/gift/${params.token}/pdf`;
}

/** Undefined while the link is open. */
async function endedPage(
    services: Services,
    call: GiverRequest,
    link: GiftLinkRow,
): Promise<FileReply | undefined> {
    const state = stateOf(link, await lenderToday(services));
    if (state === "open") return undefined;
    const hasCopy = copyKeyOf(services, link);
    const content = hasCopy ? signedPage(copyUrl(services, call), false) : deadLinkPage(state);
    return page(call, 410, content);
}

async function formPage(services: Services, link: GiftLinkRow, filled?: Filled): Promise<string> {
    const { name } = await loadLender(services.db);
    return letterPage(name, letterOf(services, link), filled);
}

/** The loan's lock lets one of two submits through. The other gets the page of an ended link. */
function storeSigned(
    services: Services,
    call: GiverRequest,
    link: GiftLinkRow,
    signed: SignedPdf & { title: string },
): Promise<FileReply> {
    return services.files.saveFor([signed.bytes, signed.bytes], ([storageKey, copyKey], keep) =>
        transact(services, async (tx) => {
            const loan = (await loadLoan(tx, link.loanId))!;
            const ended = await endedPage(tx, call, (await findLink(tx, call.params.token))!);
            if (ended) return ended;
            // The giver has no account, so the file is kept as the borrower's.
            const user = await personOn(tx.db, holderOf(loan, "borrower"));
            const forBorrower = { ...tx, user, opened: {} } as UserTx;
            const condition = await findCondition(tx, loan, link.conditionId);
            const row = await addSignedLetter(forBorrower, loan, condition, {
                ...signed,
                storageKey,
            });
            await endLink(tx, link.id, "signed", { documentId: row.id, storageKey: copyKey });
            const { giver } = wordsOfLink(tx, link);
            await recordOnCondition(tx, loan, condition.id, "giftLetterSigned", {
                files: 1,
                giver,
            });
            keep();
            return page(call, 200, signedPage(copyUrl(tx, call), true));
        }),
    );
}

async function sign(
    services: Services,
    call: GiverRequest,
    link: GiftLinkRow,
    typed: ByField,
): Promise<FileReply> {
    const letter = letterOf(services, link);
    const schema = comesFromAccount(letter)
        ? giverFields
        : giverFields.partial({ institution: true });
    const read = schema.safeParse({ relation: "", address: "", signature: "", ...typed });
    if (!read.success) {
        const problems = fieldProblems(read.error.issues);
        return page(call, 400, await formPage(services, link, { typed, problems }));
    }
    const { relation, address, phone, institution, signature } = read.data;
    const added = Object.entries({
        "Related as": relation,
        "Giver's address": address,
        "Giver's phone": formatPhone(phone),
        "The money is held at": institution,
    }).flatMap(([label, value]) => (value ? { label, value } : []));
    const { giver: name, email } = wordsOfLink(services, link);
    try {
        const signed = await signedLetterPdf(
            services,
            {
                ...{ title: TITLE, loanId: link.loanId, facts: [...giftFacts(letter), ...added] },
                text: giftParagraphs(letter).join("\n\n"),
            },
            { name, email, signature, at: services.now(), signedInBy: "link" },
            whileWanted(call.reply),
        );
        return await storeSigned(services, call, link, signed);
    } catch (error) {
        const { status } = refusalFor(call.request, error);
        const failure = "It could not be saved just now. Try again in a moment.";
        return page(call, status, await formPage(services, link, { typed, problems: {}, failure }));
    }
}

export function giverRoutes(api: Api): void {
    api.on("GET /gift/:token", (services, call) =>
        withLink(services, call, async (link) => {
            const ended = await endedPage(services, call, link);
            return ended ?? { content: await formPage(services, link) };
        }),
    );

    api.staged("POST /gift/:token", (services, call) =>
        withLink(services, call, async (link) => {
            const ended = await endedPage(services, call, link);
            return ended ?? sign(services, call, link, call.body);
        }),
    );

    api.on("GET /gift/:token/pdf", (services, call) =>
        withLink(services, call, async (link) => {
            const key = copyKeyOf(services, link);
            if (key) return { content: await services.files.read(key), name: signedName(TITLE) };
            const ended = await endedPage(services, call, link);
            return ended ?? page(call, 404, noticePage("No copy yet", "Sign the letter first."));
        }),
    );
}
