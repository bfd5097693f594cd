import { sampleApplication } from "@mortgage/core/loan/application/samples";
import { nextStepOf } from "@mortgage/core/loan/nextStep";
import { withValueAt } from "@mortgage/core/text/typed";
import { DAY, dayOf, DEFAULT_TIME_ZONE } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { everythingStored } from "../../../test/decrypted";
import { pdfOf } from "../../../test/documents";
import { loanWithLimits } from "../../../test/letters";
import { inboxOf } from "../../../test/loans";
import { readPdf } from "../../../test/pdf";
import { newTeam, serverForFile } from "../../../test/server";
import { samplePart, sendAddedPart } from "../../demo/addedCoBorrower";
import type { SampleLoan } from "../../demo/application";
import type { Person } from "../../demo/caller";
import { seatCoBorrower } from "../../demo/couple";
import { giveDisclosures } from "../../demo/disclosures";
import { advanceLoan } from "../../demo/loans";
import { giveConsent } from "../../demo/signing";

const server = await serverForFile();

const PART = "GET /loans/:id/added-part";
const SAVE = "PUT /loans/:id/added-part";
const SEND = "POST /loans/:id/added-part/send";
const AGREE = "POST /loans/:id/added-part/agree";
const ACCEPT = "POST /loans/:id/added-part/accept";
const INVITE = "POST /loans/:id/co-borrower";
const REMOVE = "DELETE /loans/:id/co-borrower";

async function processing(options?: SampleLoan) {
    const team = await newTeam(server);
    const { params, ask } = await loanWithLimits(team, options);
    const noor = await server.person("borrower", { name: "Noor Haddad" });
    return { ...team, noor, ask, id: params.id, on: { params } };
}

async function joined() {
    const loan = await processing();
    await seatCoBorrower(loan.officer, loan.id, loan.noor);
    return loan;
}

async function sent() {
    const loan = await joined();
    await sendAddedPart(loan.noor, loan.id);
    await loan.borrower.call(AGREE, loan.on);
    return loan;
}

function partWith(person: Person, path: string, value: unknown) {
    return withValueAt(samplePart(person.user), path.split("."), value);
}

const partOf = async (reader: Person, id: string) =>
    (await reader.call(PART, { params: { id } })).part!;
const stepOf = async (reader: Person, id: string) =>
    nextStepOf(await reader.call("GET /loans/:id/home", { params: { id } }));
const titlesOf = async (reader: Person) => (await inboxOf(reader)).map(({ title }) => title);
const sees = async (reader: Person, id: string) =>
    (await reader.attempt("GET /loans/:id", { params: { id } })).statusCode === 200;

function amendPrice(officer: Person, id: string, price: number) {
    const payload = sampleApplication("salaried", { price }).property;
    return officer.call("POST /loans/:id/amendments", {
        params: { id },
        body: { step: 1, payload },
    });
}

test("only the officer adds someone, on an open loan, and the borrower is told what is shared", async () => {
    const { borrower, officer, agent, noor, id, on } = await processing();
    const body = { name: "Noor Haddad", email: "typo@example.com" };
    await expect(borrower.call(INVITE, { ...on, body })).rejects.toThrow(/ask your loan officer/);
    await officer.call(INVITE, { ...on, body });
    expect((await inboxOf(borrower))[0].body).toContain("its documents and its messages");
    expect((await agent.call("GET /loans/:id/home", on)).addition).toBeNull();

    const mistyped = await partOf(borrower, id);
    await borrower.call(AGREE, on);
    await seatCoBorrower(borrower, id, noor);
    expect(await partOf(borrower, id)).toMatchObject({ joined: true, agreed: false });
    const stale = borrower.call(AGREE, { ...on, body: { partId: mistyped.id } });
    await expect(stale).rejects.toThrow(/changed/);

    await officer.call("PATCH /loans/:id", { ...on, body: { status: "withdrawn" } });
    await expect(officer.call(INVITE, { ...on, body })).rejects.toThrow(/loan_finished/);
});

test("a held part changes nothing, and is its owner's until it is sent", async () => {
    const { borrower, officer, noor, id, on } = await joined();
    const standing = () =>
        Promise.all(
            (
                ["application", "qualification", "conditions", "letter-limits", "signing"] as const
            ).map((name) => officer.call(`GET /loans/:id/${name}`, on)),
        );
    const before = await standing();
    expect(await stepOf(noor, id)).toMatchObject({ title: "Fill in your part" });
    expect(await stepOf(borrower, id)).toMatchObject({ title: "Agree to apply with Noor Haddad" });

    const { people, income } = samplePart(noor.user);
    const answers = { people, income, property: { price: 1 } };
    const saved = await noor.call(SAVE, { ...on, body: { answers, baseRevision: 0 } });
    expect(saved.answers).toMatchObject({ people: { coBorrower: { ssn: "***-**-9054" } } });
    expect(Object.keys(saved.answers)).toEqual(["people", "income"]);
    const stale = noor.call(SAVE, { ...on, body: { answers: { people }, baseRevision: 0 } });
    await expect(stale).rejects.toThrow(/step_changed/);
    await expect(noor.call(SEND, on)).rejects.toThrow(/assets, debts, declarations and signature/);
    for (const reader of [borrower, officer])
        expect(await partOf(reader, id)).toMatchObject({ toDo: [4, 5, 6], shown: null });
    await expect(borrower.call(SAVE, { ...on, body: { answers } })).rejects.toThrow(/forbidden/);
    await expect(noor.call(AGREE, on)).rejects.toThrow(/forbidden/);
    await expect(noor.call("POST /loans/:id/withdrawal", on)).rejects.toThrow(/not_accepted/);

    await sendAddedPart(noor, id, { ...samplePart(noor.user), people: saved.answers.people });
    expect(await standing()).toEqual(before);
    const { items } = await officer.call("GET /pipeline", { query: { view: "needs_me" } });
    expect(items[0]).toMatchObject({
        coBorrowerName: null,
        needs: expect.arrayContaining(["addedPart"]),
    });
    const [his, hers] = [(await partOf(borrower, id)).shown!, (await partOf(noor, id)).shown!];
    expect(JSON.stringify(his.answers)).toContain("Pecan Bank");
    expect(JSON.stringify(his.answers)).not.toMatch(/-9054|demographics|creditRange|"signature"/);
    expect(JSON.stringify(hers.application)).not.toMatch(/-8391|demographics|"signature"/);
    await expect(officer.call(ACCEPT, on)).rejects.toThrow(/has yet to agree/);
});

test("accepting is one amendment, which conditions, letters, search, exports and disclosures follow", async () => {
    const { borrower, officer, noor, ask, id, on } = await joined();
    await giveDisclosures(officer, id);
    const signed = () =>
        officer.call("GET /loans/:id/application", { ...on, query: { version: "signed" } });
    const original = await signed();
    const { incomePerMonth } = await officer.call("GET /loans/:id/qualification", on);
    server.advance(2 * DAY);
    await sendAddedPart(noor, id);
    await borrower.call(AGREE, on);
    const { loanRevision } = (await partOf(officer, id)).shown!;
    await officer.call(ACCEPT, { ...on, body: { loanRevision } });
    await expect(officer.call(ACCEPT, on)).rejects.toThrow(/no_added_part/);

    const { amendments, items, signedCopy } = await signed();
    expect([signedCopy, items.map(({ payload }) => payload)]).toEqual([
        original.signedCopy,
        original.items.map(({ payload }) => payload),
    ]);
    expect(amendments).toHaveLength(1);
    expect(amendments[0].consents.map(({ who, kind }) => `${who} ${kind}`)).toEqual([
        "borrower jointApplication",
        ...["electronicRecords", "creditCheck", "jointApplication", "signature"].map(
            (kind) => `coBorrower ${kind}`,
        ),
    ]);
    const his = JSON.stringify(await borrower.call("GET /loans/:id/application", on));
    expect(his).toContain("Bluebonnet Auto");
    expect(his).not.toContain("-9054");
    expect(JSON.stringify(await noor.call("GET /loans/:id/application", on))).toContain("-9054");

    const after = await officer.call("GET /loans/:id/qualification", on);
    expect(after.incomePerMonth).toBeGreaterThan(incomePerMonth);
    expect(await stepOf(noor, id)).toMatchObject({ action: "upload" });
    const conditions = await officer.call("GET /loans/:id/conditions", on);
    expect(conditions.items.map(({ who }) => who)).toContain("coBorrower");
    const found = await officer.call("GET /pipeline", { query: { search: "haddad" } });
    expect(found.items).toMatchObject([{ id, needs: expect.arrayContaining(["limits"]) }]);
    const letter = { params: await ask(noor) };
    await officer.call("POST /letters/:id/issue", letter);
    const printed = await readPdf(await noor.call("GET /letters/:id/pdf", letter));
    expect(printed.text).toContain(`${borrower.user.name} and Noor Haddad`);
    expect(JSON.stringify(await officer.call("GET /loans/:id/closing/checks", on))).toContain(
        "The Closing Disclosure has not been given to Noor Haddad",
    );

    const { givenAt } = amendments[0].consents.at(-1)!;
    const pdf = await readPdf(await officer.call("GET /loans/:id/export/pdf", on));
    expect(pdf.text).toContain(`Signed “Noor Haddad” at ${givenAt}`);
    const xml = String(await officer.call("GET /loans/:id/export/mismo", on));
    expect(
        [...xml.matchAll(/<BorrowerApplicationSignedDate>([^<]+)/g)].map(([, day]) => day),
    ).toEqual([original.submittedAt!, givenAt].map((at) => dayOf(at, DEFAULT_TIME_ZONE)));
});

test("an amendment lapses the signature, and the officer accepts only what they saw", async () => {
    const { officer, noor, id, on } = await sent();
    const seen = { loanRevision: (await partOf(officer, id)).shown!.loanRevision };
    const { answers } = (await partOf(noor, id)).shown!;
    await amendPrice(officer, id, 390_000);
    expect(await titlesOf(noor)).toContain("Your signature has lapsed");
    expect(await partOf(officer, id)).toMatchObject({ state: "lapsed", shown: null });
    await expect(officer.call(ACCEPT, on)).rejects.toThrow(/not_sent/);
    await expect(sendAddedPart(noor, id, answers)).rejects.toThrow(/needs your signature/);

    await sendAddedPart(noor, id);
    await expect(officer.call(ACCEPT, { ...on, body: seen })).rejects.toThrow(/changed/);
    await noor.call(SAVE, { ...on, body: { answers: partWith(noor, "debts.debts", []) } });
    expect(await partOf(officer, id)).toMatchObject({ state: "open", shown: null });
});

test("the same SSN is told to the officer alone, who sends the part back with a note", async () => {
    const { borrower, officer, noor, id, on } = await sent();
    const { ssn } = sampleApplication().people.borrower;
    await sendAddedPart(noor, id, partWith(noor, "people.coBorrower.ssn", ssn));
    expect(JSON.stringify(await partOf(noor, id))).not.toMatch(/same/i);
    await expect(officer.call(ACCEPT, on)).rejects.toThrow(/same Social Security number/);

    const body = { note: "Check your SSN." };
    await officer.call("POST /loans/:id/added-part/return", { ...on, body });
    expect(await partOf(noor, id)).toMatchObject({ state: "returned", ...body });
    expect((await partOf(borrower, id)).note).toBeNull();
    expect(await stepOf(noor, id)).toMatchObject({ title: "Correct your part" });
    await sendAddedPart(noor, id);
    await officer.call(ACCEPT, on);
});

test("a fault on a shared list is named by the card's place among their own", async () => {
    const { noor, on } = await joined();
    const answers = partWith(noor, "debts.debts", [{ kind: "lease", payment: 5 }]);
    await noor.call(SAVE, { ...on, body: { answers } });
    expect((await noor.attempt(SEND, on)).body).toContain("debts.debts.0.creditor");
});

type Added = Awaited<ReturnType<typeof joined>>;

test.each<[string, (loan: Added) => Promise<unknown>]>([
    ["is removed", ({ officer, on }) => officer.call(REMOVE, on)],
    ["leaves", ({ noor, on }) => noor.call(REMOVE, on)],
    ["deletes their account", ({ noor }) => noor.call("DELETE /me")],
    [
        "joined by mistake",
        ({ officer, on }) => officer.call(REMOVE, { ...on, query: { only: "account" } }),
    ],
    [
        "is still waiting at the closing",
        async ({ officer, id, on }) => {
            const { cautions } = await officer.call("GET /loans/:id/closing/checks", on);
            expect(cautions.join()).toContain("A co-borrower is being added");
            await advanceLoan(officer, id, "closed");
        },
    ],
])("one who %s before being accepted loses the loan, and their answers go", async (how, end) => {
    const loan = await joined();
    const { officer, noor, id, on } = loan;
    const creditor = `Lessor of one who ${how}`;
    await sendAddedPart(
        noor,
        id,
        partWith(noor, "debts.debts", [{ kind: "lease", creditor, payment: 5 }]),
    );
    expect(await everythingStored(server.services)).toContain(creditor);
    await end(loan);
    expect(await sees(noor, id)).toBe(false);
    expect(await everythingStored(server.services)).not.toContain(creditor);
    expect((await officer.call("GET /loans/:id/application", on)).amendments).toEqual([]);
});

test.each(["signed the original", "was added too"])(
    "a later co-borrower gets nothing private of one who %s",
    async (how) => {
        const isOriginal = how === "signed the original";
        const first = await (isOriginal ? processing({ sample: "selfEmployedCouple" }) : sent());
        const { borrower, officer, id, on } = first;
        if (!isOriginal) await officer.call(ACCEPT, on);
        const verified = { scores: { coBorrower: [611] } };
        await officer.call("PUT /loans/:id/verified", { ...on, body: { verified } });
        await giveDisclosures(officer, id);
        await officer.call(REMOVE, on);

        const omar = await server.person("borrower", { name: "Omar Reyes" });
        await seatCoBorrower(officer, id, omar);
        async function expectNothingPrivate(): Promise<void> {
            const query = { version: "signed" } as const;
            const signed = await omar.call("GET /loans/:id/application", { ...on, query });
            const earlier = {
                ...signed,
                amendments: signed.amendments.slice(0, isOriginal ? 1 : 2),
            };
            expect(JSON.stringify(earlier)).not.toMatch(
                /-9054|-8391|"demographics"|"creditRange"|Estimated payment|"Female"/,
            );
        }
        await expectNothingPrivate();
        expect((await partOf(omar, id)).shown!.answers).toEqual({});
        expect(JSON.stringify(await partOf(omar, id))).not.toContain("Haddad");

        await sendAddedPart(omar, id, partWith(omar, "people.coBorrower.ssn", "412557020"));
        await borrower.call(AGREE, on);
        await officer.call(ACCEPT, on);
        await expectNothingPrivate();
        expect((await officer.call("GET /loans/:id/verified", on)).verified).toEqual({
            scores: {},
        });
        const { items } = await omar.call("GET /loans/:id/conditions", on);
        const theirs = items.filter(({ who }) => who === "coBorrower");
        expect(theirs.length).toBeGreaterThan(0);
        expect(JSON.stringify(theirs)).not.toContain("Noor");
        const { sendings } = await omar.call("GET /loans/:id/signing", on);
        expect(JSON.stringify(sendings)).not.toContain("Omar");
    },
);

test("a file from the earlier co-borrower's messages stays closed to a later one once it is filed", async () => {
    const { noor, officer, id, on } = await sent();
    const file = new File([await pdfOf()], "Noor's tax return.pdf");
    const form = { loanId: id, attachment: "true", file } as const;
    const attachmentKey = (await noor.call("POST /documents", { form })).id;
    const message = await noor.call("POST /loans/:id/messages", {
        ...on,
        body: { body: "Here it is", attachmentKey },
    });
    await officer.call(REMOVE, on);
    const omar = await server.person("borrower", { name: "Omar Reyes" });
    await seatCoBorrower(officer, id, omar);

    const [condition] = (await officer.call("GET /loans/:id/conditions", on)).items;
    const copy = await officer.call("POST /loans/:id/messages/:messageId/file", {
        params: { id, messageId: message.id },
        body: { conditionId: condition.id },
    });
    expect(copy.name).toBe(file.name);
    const { items } = await omar.call("GET /loans/:id/documents", on);
    expect(items).toMatchObject([{ id: copy.id, name: null }]);
    const opened = await omar.attempt("GET /documents/:id/file", { params: copy });
    expect(opened.statusCode).toBe(403);
});

test("a later co-borrower is asked nothing that was the earlier one's, nor to sign beside them", async () => {
    const { borrower, officer, noor, id, on } = await sent();
    await officer.call(ACCEPT, on);
    await giveConsent(noor, id);
    const file = await pdfOf();
    const form = { loanId: id, notice: "other", asks: "signature", file } as const;
    const forBoth = await officer.call("POST /documents", { form });
    await officer.call("POST /documents", { form: { ...form, sentTo: "coBorrower" } });
    const body = { signature: "Noor Haddad" };
    await noor.call("POST /documents/:id/sign", { params: forBoth, body });
    const asking = { ...on, body: { title: "Survey" } };
    const { id: conditionId } = await officer.call("POST /loans/:id/conditions", asking);
    const hers = {
        params: await noor.call("POST /documents", { form: { loanId: id, conditionId, file } }),
    };
    const verdict = { decision: "reject", reason: "Out of date", note: "From April" } as const;
    await officer.call("POST /documents/:id/review", { ...hers, body: verdict });
    await officer.call(REMOVE, on);

    const omar = await server.person("borrower", { name: "Omar Reyes" });
    await seatCoBorrower(officer, id, omar);
    await sendAddedPart(omar, id);
    await borrower.call(AGREE, on);
    await officer.call(ACCEPT, on);
    const { sendings } = await omar.call("GET /loans/:id/signing", on);
    const asked = sendings.map(({ recipients }) => recipients.map(({ who }) => who));
    expect(asked).toEqual([["borrower"], []]);

    for (const list of ["GET /loans/:id/conditions", "GET /loans/:id/documents"] as const) {
        expect(JSON.stringify(await borrower.call(list, on))).toContain(verdict.note);
        expect(JSON.stringify(await omar.call(list, on))).not.toContain(verdict.note);
    }
    const refusals = [omar, noor].map((each) => each.attempt("GET /documents/:id/reading", hers));
    expect(await Promise.all(refusals)).toMatchObject([{ statusCode: 403 }, { statusCode: 404 }]);
});

test("a later co-borrower reads neither the earlier one's file names nor what was asked of them", async () => {
    const { borrower, officer, noor, id, on } = await sent();
    await officer.call(ACCEPT, on);
    const pdf = await pdfOf();
    const file = new File([pdf], "Secret.pdf");
    const words = { title: "Secret", detail: "Secret", note: "Secret", personal: true };
    const { id: conditionId } = await officer.call("POST /loans/:id/conditions", {
        ...on,
        body: { ...words, who: "coBorrower", template: "explanation" },
    });
    const upload = () => noor.call("POST /documents", { form: { loanId: id, conditionId, file } });
    const [first, second] = [await upload(), await upload()];
    const accept = (params: { id: string }) =>
        officer.call("POST /documents/:id/review", { params, body: { decision: "accept" } });
    await accept(first);
    const form = { loanId: id, notice: "other", asks: "signature", file } as const;
    const sentTo = (who: "borrower" | "coBorrower") =>
        officer.call("POST /documents", { form: { ...form, sentTo: who } });
    const sendings = [await sentTo("borrower"), await sentTo("coBorrower")];
    await officer.call(REMOVE, on);

    const omar = await server.person("borrower", { name: "Omar Reyes" });
    await seatCoBorrower(officer, id, omar);
    await omar.call("POST /documents", { form: { loanId: id, conditionId, file: pdf } });
    await accept(second);
    await officer.call("POST /documents/:id/review/undo", { params: second, body: {} });
    await officer.call("POST /documents/:id/cancel", { params: sendings[0] });
    await officer.call("PATCH /loans/:id/conditions/:conditionId", {
        params: { id, conditionId },
        body: { status: "cleared" },
    });

    for (const params of sendings)
        expect((await omar.attempt("GET /documents/:id/file", { params })).statusCode).toBe(403);
    for (const list of [
        "conditions",
        "documents",
        "documents/zip",
        "history",
        "signing",
    ] as const) {
        const readBy = async (reader: Person) =>
            (await reader.attempt(`GET /loans/:id/${list}`, on)).body;
        expect(await readBy(borrower), list).toContain("Secret");
        expect(await readBy(omar), list).not.toContain("Secret");
    }
    const told = (await inboxOf(omar)).filter(({ refId }) => refId === conditionId);
    expect(new Set(told.map(({ body }) => body))).toEqual(new Set(["Supporting document"]));
});

test("the officer learns that a part was signed on the device that the borrower agreed on", async () => {
    const { officer, borrower, noor, id, on } = await joined();
    await noor.call(SAVE, { ...on, body: { answers: samplePart(noor.user), deviceId: "phone" } });
    await noor.call(SEND, on);
    expect((await partOf(officer, id)).givenFrom).toBeUndefined();
    await borrower.call(AGREE, { ...on, body: { deviceId: "phone" } });
    expect((await partOf(officer, id)).givenFrom).toBe("borrowers_device");
    await officer.call(ACCEPT, on);
    const { amendments } = await officer.call("GET /loans/:id/application", on);
    expect(amendments[0].consents.at(-1)?.givenFrom).toBe("borrowers_device");
});
