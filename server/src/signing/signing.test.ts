import { hash } from "node:crypto";
import type { UploadForm } from "@mortgage/core/api/documents";
import { onlyWaitsRemain } from "@mortgage/core/loan/clocks/waits";
import { nextStepOf } from "@mortgage/core/loan/nextStep";
import { DAY, dayOf, DEFAULT_TIME_ZONE, MINUTE, shiftDay } from "@mortgage/core/time/days";
import { describe, expect, test } from "vitest";
import { lockedPdf, pdfOf, unzip } from "../../test/documents";
import { inboxOf, loanIn } from "../../test/loans";
import { readPdf } from "../../test/pdf";
import { fileOf, markedPhoto } from "../../test/photos";
import { serverForFile } from "../../test/server";
import type { Person } from "../demo/caller";
import { consentCodeOf, giveConsent } from "../demo/signing";
import { cancelCoBorrowerRequests } from "../documents/sending";
import { recordEvent } from "../loan/events";
import { setMember, setSharing } from "../loan/members";
import { loadLoan, updateLoan } from "../loan/store";
import { transact } from "../platform/services";
import { forgetDisclosures } from "../workflows/coBorrower/seat";

const server = await serverForFile();
const PDF = await pdfOf(2);
const STATEMENT = "Our home goes to auction on Friday, so we waive both waits.";

type Form = Pick<UploadForm, "notice" | "asks" | "sentTo"> & { restartsWait?: string; file?: File };

async function setUp({ couple = false, consenting = false } = {}) {
    const team = await loanIn(server, "processing");
    const { officer, borrower, id, params } = team;
    const sam = await server.person("borrower", { name: "Sam Lee" });
    const setCoBorrower = (name: string | null, userId: string | null) =>
        transact(server.services, async (tx) => {
            const loan = (await loadLoan(tx, id))!;
            await updateLoan(tx, loan, { coBorrowerName: name });
            await setMember(tx, loan, "coBorrower", userId);
            if (userId) await setSharing(tx, loan, userId, true);
            if (!name) await cancelCoBorrowerRequests(tx, loan);
            if (!name) await forgetDisclosures(tx, loan, "all");
            await recordEvent(tx, loan, "signingChanged", {});
        });
    if (couple) await setCoBorrower("Sam Lee", sam.user.id);
    if (consenting)
        for (const each of couple ? [borrower, sam] : [borrower]) await giveConsent(each, id);
    const timeline = () => officer.call("GET /loans/:id/timeline", { params });
    return {
        ...{ ...team, sam, setCoBorrower, timeline },
        send: async (form: Form) => ({
            params: {
                id: (
                    await officer.call("POST /documents", {
                        form: { loanId: id, file: PDF, ...form },
                    })
                ).id,
            },
        }),
        async paper(
            kind: "loan_estimate" | "closing_disclosure",
            more: { who?: "coBorrower"; restartsWait?: boolean } = {},
        ) {
            const body = { kind, by: "hand", sentOn: (await timeline()).today, ...more } as const;
            return officer.call("POST /loans/:id/disclosures", { params, body });
        },
        signing: (as = officer) => as.call("GET /loans/:id/signing", { params }),
        given: async () => (await officer.call("GET /loans/:id/disclosures", { params })).items,
        step: async (as: Person) =>
            nextStepOf(await as.call("GET /loans/:id/home", { params })).action,
        needsPaper: async () =>
            (await officer.call("GET /loans/:id/overview", { params })).loan.needs.includes(
                "paper",
            ),
    };
}

const signed = (signature = "Avery Stone") => ({ body: { signature } });

describe("electronic consent", () => {
    test("takes the code in one's own PDF, within five tries, and a new one after a withdrawal", async () => {
        const { borrower, sam, id, params, signing } = await setUp({ couple: true });
        const pdf = async () =>
            (await readPdf(await borrower.call("GET /loans/:id/e-consent/pdf", { params }))).text;
        const agree = async (code: string) =>
            (await borrower.attempt("POST /loans/:id/e-consent", { params, body: { code } }))
                .statusCode;
        const [code] = /\d{6}/.exec((await pdf()).split("Your code")[1])!;
        const others = await consentCodeOf(sam, id);
        for (let tries = 0; tries < 5; tries++) expect(await agree(others)).toBe(400);
        expect(await agree(code)).toBe(429);
        await server.advance(16 * MINUTE);
        expect(await agree(` ${code.slice(0, 3)}-${code.slice(3)}`)).toBe(200);
        expect((await signing()).borrowers.map(({ consent }) => consent)).toEqual([
            "given",
            "none",
        ]);
        expect(await pdf()).toMatch(/Paper copies are free.*Agreed by Avery Stone on/);
        await borrower.call("DELETE /loans/:id/e-consent", { params });
        expect(await agree(code)).toBe(400);
    });

    test("a disclosure counts from the later of its sending and the consent", async () => {
        const { officer, borrower, id, send, given, step, timeline, needsPaper } = await setUp();
        const estimate = await send({ notice: "loan_estimate" });
        await borrower.call("POST /documents/:id/acknowledge", estimate);
        expect([await given(), await step(borrower), await needsPaper()]).toEqual([
            [],
            "consent",
            true,
        ]);
        expect((await timeline()).estimateDue).not.toBeNull();
        expect((await inboxOf(officer))[0].title).toContain("Loan Estimate received");
        expect(JSON.stringify(await inboxOf(officer))).toContain("Send paper to Avery Stone");
        await server.advance(2 * DAY);
        await giveConsent(borrower, id);
        const { today, estimateDue } = await timeline();
        expect(await given()).toMatchObject([{ by: "app", sentOn: today, receivedOn: today }]);
        expect([estimateDue, await needsPaper(), await step(borrower)]).toEqual([
            null,
            false,
            "intent",
        ]);
    });

    test("after a withdrawal it needs paper until that is recorded, and consenting again adds no copy", async () => {
        const { officer, borrower, id, params, send, paper, given, step, needsPaper } = await setUp(
            { consenting: true },
        );
        await borrower.call("DELETE /loans/:id/e-consent", { params });
        expect((await inboxOf(officer))[0]).toMatchObject({
            title: "Send paper to Avery Stone",
            read: false,
        });
        const sent = await send({ notice: "closing_disclosure" });
        expect([await needsPaper(), await step(borrower)]).toEqual([true, "upload"]);
        const record = await paper("closing_disclosure");
        expect([record.sendingId, await needsPaper()]).toEqual([sent.params.id, false]);
        await officer.call("DELETE /loans/:id/disclosures/:sendingId", {
            params: { id, ...record },
        });
        expect(await needsPaper()).toBe(true);
        await paper("closing_disclosure");
        await giveConsent(borrower, id);
        expect([(await given()).length, await step(borrower)]).toEqual([1, "upload"]);
    });

    test("lets a mailed copy be confirmed, and still counts it when that record is taken back", async () => {
        const { officer, borrower, id, params, send, given, timeline, needsPaper, step } =
            await setUp();
        const sent = await send({ notice: "closing_disclosure" });
        const body = {
            kind: "closing_disclosure",
            by: "mail",
            sentOn: (await timeline()).today,
        } as const;
        const record = await officer.call("POST /loans/:id/disclosures", { params, body });
        await giveConsent(borrower, id);
        expect(await step(borrower)).toBe("receipt");
        await borrower.call("POST /documents/:id/acknowledge", sent);
        const { confirmedAt } = (await borrower.call("GET /loans/:id/signing", { params }))
            .sendings[0].recipients[0];
        const receivedOn = dayOf(confirmedAt!, DEFAULT_TIME_ZONE);
        expect(await given()).toMatchObject([{ by: "mail", receivedOn }]);
        await server.advance(2 * DAY);
        await officer.call("DELETE /loans/:id/disclosures/:sendingId", {
            params: { id, ...record },
        });
        expect([await given(), await needsPaper()]).toMatchObject([
            [{ by: "app", receivedOn }],
            false,
        ]);
    });

    test("a correction restarts the wait though nobody has it yet, and one borrower's late copy keeps the other's", async () => {
        const { borrower, sam, id, send, paper, timeline } = await setUp({ couple: true });
        await paper("loan_estimate");
        await paper("closing_disclosure");
        expect((await timeline()).earliestClosing).not.toBeNull();
        await send({ notice: "closing_disclosure", restartsWait: "true" });
        expect((await timeline()).earliestClosing).toBeNull();
        await giveConsent(borrower, id);
        expect((await timeline()).earliestClosing).toBeNull();
        await server.advance(2 * DAY);
        await giveConsent(sam, id);
        expect((await timeline()).earliestClosing).not.toBeNull();
    });
});

describe("a sent document", () => {
    test("is each borrower's own to confirm, waits for one who joins later, and not for one who left", async () => {
        const {
            officer,
            borrower,
            sam,
            id,
            send,
            step,
            signing,
            setCoBorrower,
            needsPaper,
            given,
        } = await setUp({ consenting: true });
        await setCoBorrower("Sam Lee", null);
        const sent = await send({ notice: "closing_disclosure" });
        await borrower.call("POST /documents/:id/acknowledge", sent);
        expect(await needsPaper()).toBe(true);
        await setCoBorrower("Sam Lee", sam.user.id);
        await giveConsent(sam, id);
        expect([await step(borrower), await step(sam), await needsPaper()]).toEqual([
            "upload",
            "receipt",
            false,
        ]);
        expect((await officer.attempt("DELETE /documents/:id", sent)).statusCode).toBe(409);

        const own = await send({ notice: "other", asks: "signature", sentTo: "coBorrower" });
        expect(
            (await borrower.attempt("POST /documents/:id/sign", { ...own, ...signed() }))
                .statusCode,
        ).toBe(403);
        expect(JSON.stringify(await inboxOf(borrower))).not.toContain("to sign");
        await setCoBorrower(null, null);
        expect(await given()).toMatchObject([{ who: "borrower" }]);
        await setCoBorrower("Kim Park", null);
        expect((await signing()).sendings).toMatchObject([
            { recipients: [{ step: null }, { needsPaper: true, confirmedAt: null }] },
            { cancelled: true },
        ]);
    });

    test("is signed by two at once, and stays on a finished loan and in its zip", async () => {
        const { officer, borrower, sam, agent, params, send } = await setUp({
            couple: true,
            consenting: true,
        });
        const file = await lockedPdf();
        const sent = await send({ notice: "other", asks: "signature", file });
        const sign = (as: Person, name: string) =>
            as.call("POST /documents/:id/sign", { ...sent, ...signed(name) });
        await Promise.all([sign(borrower, "Avery S."), sign(sam, "Samuel"), sign(sam, "Samuel")]);
        expect((await officer.attempt("POST /documents/:id/cancel", sent)).statusCode).toBe(409);
        const copy = await borrower.call("GET /documents/:id/signed", sent);
        const { pages } = await readPdf(copy);
        expect(pages[1].match(/Avery S\.|Samuel/g)?.sort()).toEqual(["Avery S.", "Samuel"]);
        expect(pages[1]).toContain(hash("sha256", new Uint8Array(await file.arrayBuffer())));
        expect((await agent.call("GET /loans/:id/documents", { params })).items).toEqual([]);

        await officer.call("PATCH /loans/:id", { params, body: { status: "withdrawn" } });
        expect((await sam.call("GET /documents/:id/signed", sent)).equals(copy)).toBe(true);
        const entries = await unzip(await officer.call("GET /loans/:id/documents/zip", { params }));
        expect(
            entries.find(({ name }) => name.endsWith("locked (signed).pdf"))?.bytes.equals(copy),
        ).toBe(true);
    });

    test("shows one borrower neither the other's signature nor their note, and the rest can be cancelled", async () => {
        const { officer, borrower, sam, params, send, signing, step } = await setUp({
            couple: true,
            consenting: true,
        });
        const sent = await send({ notice: "other", asks: "signature" });
        await borrower.call("POST /documents/:id/sign", { ...sent, ...signed() });
        expect(await step(sam)).toBe("signature");
        expect((await sam.attempt("GET /documents/:id/signed", sent)).statusCode).toBe(404);
        expect(
            await unzip(await sam.call("GET /loans/:id/documents/zip", { params })),
        ).toHaveLength(1);

        await sam.call("POST /documents/:id/decline", { ...sent, body: { note: "Wrong rate" } });
        expect((await signing()).sendings[0].recipients[1]).toMatchObject({
            note: "Wrong rate",
            step: null,
        });
        const seen = [
            await signing(borrower),
            await inboxOf(borrower),
            await borrower.call("GET /loans/:id/history", { params }),
        ];
        expect(JSON.stringify(seen)).not.toContain("Wrong rate");
        expect((await officer.attempt("DELETE /documents/:id", sent)).statusCode).toBe(409);
        await officer.call("POST /documents/:id/cancel", sent);
        expect(
            (await sam.attempt("POST /documents/:id/sign", { ...sent, ...signed() })).json().code,
        ).toBe("request_cancelled");
    });

    test("gives the next account nothing of the signing by one that was taken off", async () => {
        const loan = await setUp({ couple: true, consenting: true });
        const sent = await loan.send({ notice: "other", asks: "signature" });
        for (const each of [loan.borrower, loan.sam])
            await each.call("POST /documents/:id/sign", { ...sent, ...signed() });
        const next = await server.person("borrower");
        await loan.setCoBorrower("Sam Lee", next.user.id);
        await giveConsent(next, loan.id);
        await next.call("POST /documents/:id/sign", { ...sent, ...signed() });
        const { text } = await readPdf(await next.call("GET /documents/:id/signed", sent));
        const isNamed = ({ user }: Person) => text.includes(user.email);
        expect([loan.borrower, loan.sam, next].map(isNamed)).toEqual([true, false, true]);
    });

    test("asks nothing once a later disclosure of its kind has gone to the same people", async () => {
        const { officer, borrower, params, send } = await setUp({ couple: true, consenting: true });
        const asked = async () =>
            (await borrower.call("GET /loans/:id/home", { params })).disclosure?.id;
        const form = { notice: "closing_disclosure", asks: "signature" } as const;
        const first = await send(form);
        await send({ ...form, sentTo: "coBorrower" });
        expect(await asked()).toBe(first.params.id);
        const corrected = await send(form);
        expect(await asked()).toBe(corrected.params.id);
        const late = await borrower.attempt("POST /documents/:id/sign", { ...first, ...signed() });
        expect(late.json().code).toBe("request_cancelled");
        await officer.call("DELETE /documents/:id", corrected);
        expect(await asked()).toBe(first.params.id);
    });

    test("is signed only with consent, and only if it is a PDF", async () => {
        const { officer, borrower, id, send } = await setUp();
        const sent = await send({ notice: "other", asks: "signature" });
        expect(
            (await borrower.attempt("POST /documents/:id/sign", { ...sent, ...signed() })).json()
                .code,
        ).toBe("consent_needed");
        const file = fileOf(await (await markedPhoto()).jpeg().toBuffer(), "photo.jpg");
        const form = { loanId: id, notice: "other", asks: "signature", file } as const;
        expect((await officer.attempt("POST /documents", { form })).json().code).toBe(
            "file_not_signable",
        );
    });
});

test("intent to proceed comes after receipt and never by silence", async () => {
    const { officer, borrower, params, send, timeline, signing } = await setUp({
        consenting: true,
    });
    const record = (givenOn: string) =>
        officer.attempt("POST /loans/:id/intent/record", {
            params,
            body: { who: "borrower", by: "phone", givenOn },
        });
    const estimate = await send({ notice: "loan_estimate" });
    expect((await borrower.attempt("POST /loans/:id/intent", { params })).statusCode).toBe(409);
    await borrower.call("POST /documents/:id/acknowledge", estimate);
    const { today, estimateLapses } = await timeline();
    expect([estimateLapses === null, (await signing()).intent]).toEqual([false, null]);
    expect((await record(shiftDay(today, -2))).json().fields.givenOn).toContain("had not received");
    await record(today);
    expect((await timeline()).estimateLapses).toBeNull();
    await officer.call("DELETE /loans/:id/intent/record", { params });
    await borrower.call("POST /loans/:id/intent", { params });
    expect((await officer.attempt("DELETE /loans/:id/intent/record", { params })).statusCode).toBe(
        409,
    );
    expect((await signing()).intent).toMatchObject({ by: "app", name: "Avery Stone" });
});

test("an intent to proceed leaves with the co-borrower who gave it", async () => {
    const { borrower, sam, params, paper, step, setCoBorrower } = await setUp({ couple: true });
    await paper("loan_estimate");
    await sam.call("POST /loans/:id/intent", { params });
    expect(await step(borrower)).not.toBe("intent");
    await setCoBorrower(null, null);
    expect(await step(borrower)).toBe("intent");
});

test("closing points out what is still to be given, signed or confirmed", async () => {
    const { officer, borrower, params, send, paper, setCoBorrower } = await setUp({
        consenting: true,
    });
    await setCoBorrower("Sam Lee", null);
    const disclosure = await send({ notice: "closing_disclosure" });
    const rider = await send({ notice: "other", asks: "signature" });
    await borrower.call("POST /documents/:id/sign", { ...rider, ...signed() });
    const cautions = async () =>
        (await officer.call("GET /loans/:id/closing/checks", { params })).cautions.flatMap(
            (line) => line.split("has not been ")[1] ?? [],
        );
    expect(await cautions()).toEqual([
        "given on paper to Sam Lee.",
        "confirmed by Avery Stone.",
        "signed by Sam Lee.",
    ]);
    await paper("closing_disclosure", { who: "coBorrower" });
    await borrower.call("POST /documents/:id/acknowledge", disclosure);
    await officer.call("POST /documents/:id/cancel", rider);
    expect(await cautions()).toEqual([]);
});

describe("an emergency waiver", () => {
    test("needs the disclosures and every signature, and ends when a wait restarts", async () => {
        const { officer, borrower, sam, params, send, paper, timeline, signing, step } =
            await setUp({
                couple: true,
                consenting: true,
            });
        const write = (as: Person) =>
            as.attempt("POST /loans/:id/waiver", {
                params,
                body: { statement: STATEMENT, signature: "A" },
            });
        await paper("loan_estimate");
        await paper("closing_disclosure", { who: "coBorrower" });
        expect((await write(borrower)).json().message).toContain("received by Avery Stone");
        await officer.call("PUT /loans/:id/closing", {
            params,
            body: { closingDate: (await timeline()).today },
        });
        expect(onlyWaitsRemain(await timeline())).toBe(false);
        await paper("closing_disclosure");
        expect(onlyWaitsRemain(await timeline())).toBe(true);
        const waiver = { params: { id: (await write(borrower)).json().documentId } };
        expect([
            (await write(sam)).json().code,
            await step(sam),
            (await signing()).waiver?.state,
        ]).toEqual(["waiver_waiting", "signature", "waiting"]);
        await sam.call("POST /documents/:id/sign", { ...waiver, ...signed("Sam") });
        expect((await timeline()).earliestClosing).toBe((await signing()).waiver?.waivedOn);
        expect(
            (await readPdf(await sam.call("GET /documents/:id/signed", waiver))).pages[0],
        ).toContain(STATEMENT);

        await send({ notice: "closing_disclosure" });
        expect((await signing()).waiver?.state).toBe("counts");
        await paper("closing_disclosure", { restartsWait: true });
        const { today, earliestClosing } = await timeline();
        expect([(await signing()).waiver?.state, earliestClosing! > today]).toEqual([
            "lapsed",
            true,
        ]);
    });

    test("on paper is never a file that was sent in a message", async () => {
        const { officer, id, params, paper, timeline } = await setUp();
        await paper("loan_estimate");
        await paper("closing_disclosure");
        const { id: documentId } = await officer.call("POST /documents", {
            form: { loanId: id, attachment: "true", file: PDF },
        });
        await officer.call("POST /loans/:id/messages", {
            params,
            body: { body: "Here", attachmentKey: documentId },
        });
        const body = { documentId, signedOn: (await timeline()).today };
        const refused = await officer.attempt("POST /loans/:id/waiver/record", { params, body });
        expect(refused.json().fields).toEqual({
            documentId: "Choose the scan of the signed waiver.",
        });
    });

    test("on paper is recorded with its scan, and ends when a borrower is added", async () => {
        const { officer, agent, id, params, paper, timeline, signing, setCoBorrower } =
            await setUp();
        await paper("loan_estimate");
        await paper("closing_disclosure");
        const { today } = await timeline();
        const scan = await officer.call("POST /documents", {
            form: { loanId: id, attachment: "true", file: PDF },
        });
        const record = (signedOn: string) =>
            officer.attempt("POST /loans/:id/waiver/record", {
                params,
                body: { documentId: scan.id, signedOn },
            });
        expect((await record(shiftDay(today, -2))).json().fields.signedOn).toContain("only after");
        await record(today);
        expect((await timeline()).earliestClosing).toBe(today);
        expect((await agent.attempt("GET /documents/:id", { params: scan })).statusCode).toBe(404);
        await setCoBorrower("Sam Lee", null);
        await paper("closing_disclosure", { who: "coBorrower" });
        expect((await signing()).waiver?.state).toBe("lapsed");
    });
});
