import { routes, type RouteKey } from "@mortgage/core/api/routes";
import { sampleApplication } from "@mortgage/core/loan/application/samples";
import type { Application } from "@mortgage/core/loan/application/schema";
import { STEP_KEYS, STEPS, type Step } from "@mortgage/core/loan/application/steps";
import { withValueAt } from "@mortgage/core/text/typed";
import { DAY } from "@mortgage/core/time/days";
import { expect, test } from "vitest";
import { samplePart, sendAddedPart } from "../src/demo/addedCoBorrower";
import type { Person } from "../src/demo/caller";
import { seatCoBorrower } from "../src/demo/couple";
import { giveConsent } from "../src/demo/signing";
import { pdfOf } from "./documents";
import { say } from "./messages";
import { readPdf } from "./pdf";
import { newTeam, serverForFile } from "./server";

const server = await serverForFile();

const PLANTED = {
    borrower: /512-?44-?8391|\*-8391|from_660|660 to 679|Zuni|AVERY  ?STONE|[[ ]667[\]",]/,
    coBorrower: /467-?21-?[19]054|\*-[19]054|from_740|740 to 759|Hopi|NOOR  ?HADDAD|[[ ]743[\]",]/,
};

function planted(email: string, coBorrowerEmail: string): Application {
    const options = { name: "Avery Stone", email, coBorrowerEmail, shareWithAgent: true };
    const application = sampleApplication("selfEmployedCouple", options);
    const { people, statements } = application;
    for (const [who, creditRange, tribe] of [
        ["borrower", "from_660", "Zuni"],
        ["coBorrower", "from_740", "Hopi"],
    ] as const) {
        const statement = statements[who]!;
        people[who]!.creditRange = creditRange;
        statement.demographics = { ...statement.demographics, race: ["american_indian"], tribe };
        statement.signature = statement.signature.toUpperCase();
    }
    return application;
}

const READS = (Object.keys(routes) as RouteKey[]).filter((key) =>
    /^GET \/(loans|documents\/:id\/signed|home|notifications|threads|clients|me$)(?!.*(:(?!id)|e-consent))/.test(
        key,
    ),
);

/** Every reply about the loan that the reader can get, and their mail. */
async function readBy(reader: Person, id: string, documentId = id): Promise<string[]> {
    const texts = [...server.mailTo(reader.user.email)];
    for (const key of READS) {
        const params = { id: key.includes("/documents/:id") ? documentId : id };
        for (const query of key.endsWith("/application") ? [{}, { version: "signed" }] : [{}]) {
            const reply = await reader.attempt(key, { params, query } as never);
            const isPdf = reply.headers["content-type"] === "application/pdf";
            texts.push(`${key} ${isPdf ? (await readPdf(reply.rawPayload)).text : reply.body}`);
        }
    }
    return texts;
}

async function expectKept(reader: Person, id: string, secrets: RegExp[], documentId?: string) {
    const texts = await readBy(reader, id, documentId);
    expect(texts.filter((text) => secrets.some((secret) => secret.test(text)))).toEqual([]);
}

function save(saver: Person, id: string, step: Step, application: Application) {
    return saver.call("PUT /loans/:id/application/:step", {
        params: { id, step: `${step}` },
        body: { payload: application[STEP_KEYS[step]], complete: true },
    });
}

test("each borrower's private answers reach neither the other, a later co-borrower nor the agent", async () => {
    const { borrower, officer, agent } = await newTeam(server);
    const noor = await server.person("borrower", { name: "Noor Haddad" });
    const application = planted(borrower.user.email, noor.user.email);
    const { id } = await borrower.call("POST /loans");
    const params = { id };
    await seatCoBorrower(borrower, id, noor);
    for (const step of STEPS)
        for (const saver of [borrower, noor]) await save(saver, id, step, application);
    await expectKept(borrower, id, [PLANTED.coBorrower]);
    await expectKept(noor, id, [PLANTED.borrower]);

    await noor.call("POST /loans/:id/submit", { params });
    await officer.call("PATCH /loans/:id", {
        params,
        body: { status: "processing", letterMaxPrice: 400000 },
    });
    const verified = { scores: { borrower: [667], coBorrower: [743] } };
    await officer.call("PUT /loans/:id/verified", { params, body: { verified } });
    const letter = await noor.call("POST /loans/:id/letters", {
        params,
        body: { price: 380000, downPayment: 80000 },
    });
    const printed = await readPdf(await agent.call("GET /letters/:id/pdf", { params: letter }));
    expect(printed.text).toContain("Avery Stone and Noor Haddad");
    const payload = structuredClone(application.people);
    payload.coBorrower!.ssn = "467211054";
    await officer.call("POST /loans/:id/amendments", { params, body: { step: 2, payload } });
    const form = { loanId: id, notice: "other", asks: "signature", file: await pdfOf(1) } as const;
    const document = await officer.call("POST /documents", { form });
    await giveConsent(noor, id);
    await noor.call("POST /documents/:id/sign", {
        params: document,
        body: { signature: "NOOR HADDAD" },
    });
    await expectKept(borrower, id, [PLANTED.coBorrower], document.id);
    await expectKept(noor, id, [PLANTED.borrower], document.id);
    await expectKept(agent, id, Object.values(PLANTED), document.id);
    const whole = JSON.stringify(await officer.call("GET /loans/:id/application", { params }));
    for (const secret of Object.values(PLANTED)) expect(whole).toMatch(secret);

    const { items } = await noor.call("GET /loans/:id/conditions", { params });
    const conditionId = items.find(({ who }) => who === "coBorrower")!.id;
    const file = new File([await pdfOf(1)], "noor-w2.pdf");
    const hers = await noor.call("POST /documents", { form: { loanId: id, conditionId, file } });
    const attached = await noor.call("POST /documents", {
        form: { loanId: id, file: await pdfOf(1) },
    });
    const { id: messageId } = await noor.call("POST /loans/:id/messages", {
        params,
        body: { body: "Mine", attachmentKey: attached.id },
    });

    // A clock that is put back moves no line.
    server.clock.shift -= DAY;
    await officer.call("DELETE /loans/:id/co-borrower", { params });
    server.clock.shift -= DAY;
    const later = await say(officer, id, "For whoever comes next");
    await expectKept(borrower, id, [PLANTED.coBorrower], document.id);
    const pat = await server.person("borrower", { name: "Pat Lund" });
    await seatCoBorrower(officer, id, pat);
    const part = withValueAt(samplePart(pat.user), ["people", "coBorrower", "ssn"], "401223377");
    await sendAddedPart(pat, id, part);
    await borrower.call("POST /loans/:id/added-part/agree", { params });
    await officer.call("POST /loans/:id/added-part/accept", { params });
    await expectKept(pat, id, [...Object.values(PLANTED), /noor-w2/], document.id);
    const signed = await pat.call("GET /loans/:id/application", {
        params,
        query: { version: "signed" },
    });
    expect(
        JSON.stringify([
            signed.items,
            signed.signedCopy,
            signed.consents,
            signed.amendments.slice(0, -1),
        ]),
    ).not.toMatch(/Noor|Haddad/);

    for (const [reader, statuses] of [
        [pat, [403, 404]],
        [borrower, [200, 200]],
    ] as const) {
        const replies = [
            await reader.attempt("GET /documents/:id/file", { params: hers }),
            await reader.attempt("GET /loans/:id/messages/:messageId/attachment", {
                params: { id, messageId },
            }),
        ];
        expect(replies.map(({ statusCode }) => statusCode)).toEqual(statuses);
    }
    const thread = await pat.call("GET /loans/:id/messages", { params });
    expect(thread.items.map((message) => message.id)).toEqual([later.id]);
    const joined = { params: { id, conditionId } };
    await expect(pat.call("GET /loans/:id/conditions/:conditionId/pdf", joined)).rejects.toThrow(
        /no_files/,
    );
});
