import { PassThrough } from "node:stream";
import { setTimeout as pause } from "node:timers/promises";
import { scannedPageName } from "@mortgage/core/documents/kinds";
import { expect, test } from "vitest";
import { loanWithCondition, pdfOf } from "../../test/documents";
import { inboxOf } from "../../test/loans";
import { fileOf, markedPhoto } from "../../test/photos";
import { newTeam, serverForFile } from "../../test/server";
import type { Person } from "../demo/caller";
import { giveConsent } from "../demo/signing";
import { publish } from "../events/publish";
import { loadLoan } from "../loan/store";
import { transact } from "../platform/services";
import { joinDelivery } from "./deliveries";

const server = await serverForFile();

async function setUp() {
    const team = await newTeam(server);
    const made = await loanWithCondition(team);
    const { borrower, officer } = team;
    const { params, target } = made;
    const sendPage = async (
        deliveryPlace: number,
        to: { loanId: string } = target,
        deliveryId = "scan",
    ) =>
        borrower.call("POST /documents", {
            form: { ...to, deliveryId, deliverySize: 3, deliveryPlace, file: await pdfOf() },
        });
    return {
        ...team,
        ...made,
        sendPage,
        finish: () =>
            borrower.call("POST /loans/:id/deliveries/:deliveryId/finish", {
                params: { ...params, deliveryId: "scan" },
            }),
        arriving: async () => (await officer.call("GET /loans/:id/deliveries", { params })).items,
        review: ({ id }: { id: string }, reason?: string) =>
            officer.call("POST /documents/:id/review", {
                params: { id },
                body: reason ? { decision: "reject", reason } : { decision: "accept" },
            }),
        news: async (who: Person) =>
            (await inboxOf(who)).filter(({ refId }) => refId === target.conditionId),
        uploadsInHistory: async () =>
            (await officer.call("GET /loans/:id/history", { params })).items
                .map(({ summary }) => summary)
                .filter((summary) => summary.startsWith("Uploaded")),
    };
}

const STILL_UNREAD = [{ title: "A document was rejected", read: false }];

test("accepting page 1 of three refuses no other: one delivery, in order, told once", async () => {
    const {
        sendPage,
        review,
        condition,
        documents,
        arriving,
        news,
        officer,
        uploadsInHistory,
        target,
    } = await setUp();
    const first = await sendPage(1);
    await review(first);
    expect((await condition()).status).toBe("open");
    expect(await arriving()).toEqual([{ conditionId: target.conditionId, size: 3, arrived: 1 }]);
    const third = await sendPage(3);
    expect((await news(officer)).filter(({ read }) => !read)).toEqual([]);

    const second = await sendPage(2);
    expect((await documents()).map(({ id }) => id)).toEqual([first.id, second.id, third.id]);
    expect(await arriving()).toEqual([]);
    expect(await news(officer)).toMatchObject([
        { title: expect.stringContaining("Sent for review"), read: false },
    ]);
    expect(await uploadsInHistory()).toEqual(['Uploaded 3 files for "Survey"']);
    await review(second);
    await review(third);
    expect(await condition()).toMatchObject({ status: "cleared", pages: 3 });
});

test("clearing the condition takes the rest of a delivery that had begun, and no new one", async () => {
    const { sendPage, officer, params, condition, attempt } = await setUp();
    await sendPage(1);
    await officer.call("PATCH /loans/:id/conditions/:conditionId", {
        params,
        body: { status: "cleared" },
    });
    expect((await attempt(await pdfOf())).json().code).toBe("condition_cleared");
    await sendPage(2);
    expect(await condition()).toMatchObject({ status: "submitted", waiting: 1 });
});

test.each(["a condition", "something else"])(
    "a delivery for %s that is cut short is told once, with what came",
    async (purpose) => {
        const { sendPage, finish, arriving, uploadsInHistory, target } = await setUp();
        const to = purpose === "a condition" ? target : { loanId: target.loanId };
        await sendPage(1, to);
        await sendPage(2, to);
        expect(await arriving()).toMatchObject([{ size: 3, arrived: 2 }]);
        await finish();
        await finish();
        expect(await arriving()).toEqual([]);
        expect(await uploadsInHistory()).toEqual([expect.stringContaining("Uploaded 2 files")]);
    },
);

test("a delivery whose rest never comes gives way to its sender's next, not to another's", async () => {
    const { sendPage, upload, review, condition, arriving, agent } = await setUp();
    await review(await sendPage(1));
    await review(await upload(undefined, agent));
    expect(await arriving()).toHaveLength(1);
    await review(await upload());
    expect(await arriving()).toEqual([]);
    expect((await condition()).status).toBe("cleared");
});

test("rejecting page 1 stands through the rest of its delivery, unread and still to be mailed", async () => {
    const { sendPage, review, condition, news, borrower, agent } = await setUp();
    await review(await sendPage(1), "Too dark");
    await review(await sendPage(2));
    await review(await sendPage(3));
    expect(await condition()).toMatchObject({ status: "rejected", rejectReason: "Too dark" });
    expect(await news(borrower)).toMatchObject(STILL_UNREAD);
    expect(await news(agent)).toMatchObject([{ body: "Survey · Too dark", read: false }]);
    await server.advance(20 * 60_000);
    await server.runJobs();
    expect(JSON.stringify(await server.mailTo(borrower.user.email))).toContain(
        "list of conditions",
    );
});

test("a rejection stands against one slow request that began before it", async () => {
    const { upload, review, condition, news, borrower, target } = await setUp();
    const first = await upload();
    const form = new FormData();
    for (const [name, value] of Object.entries({ ...target, file: await pdfOf() }))
        form.append(name, value);
    const encoded = new Response(form);
    const bytes = Buffer.from(await encoded.arrayBuffer());
    const line = new PassThrough();
    const reply = server.app
        .inject({
            method: "POST",
            url: "/documents",
            headers: {
                authorization: `Bearer ${borrower.token}`,
                "content-type": encoded.headers.get("content-type")!,
            },
            payload: line,
        })
        .then((answer) => answer.json());
    line.write(bytes.subarray(0, -100));
    while (line.readableLength > 0) await pause(5);
    await server.advance(1000);
    await review(first, "Too dark");
    line.end(bytes.subarray(-100));
    await review(await reply);
    expect((await condition()).status).toBe("rejected");
    expect(await news(borrower)).toMatchObject(STILL_UNREAD);
});

test("a replacement that is removed again leaves the rejection standing, and everyone's news says so", async () => {
    const { upload, review, condition, news, borrower, agent } = await setUp();
    const [bad, good] = [await upload(), await upload()];
    await review(bad, "Too dark");
    await borrower.call("DELETE /documents/:id", { params: { id: (await upload()).id } });
    await review(good);
    expect(await condition()).toMatchObject({ status: "rejected", rejectReason: "Too dark" });
    expect(await news(borrower)).toMatchObject(STILL_UNREAD);
    expect(await news(agent)).toMatchObject([
        { body: "Survey · A new copy is still needed", read: false },
    ]);
});

test("every waiting file puts the loan in Needs me: beside a rejected one, and for no condition", async () => {
    const { upload, review, officer, borrower, params, loan } = await setUp();
    await officer.call("PATCH /loans/:id", { params, body: { status: "processing" } });
    await officer.call("POST /loans/:id/estimate-sent", { params });
    const needsMe = async () =>
        (await officer.call("GET /pipeline", { query: { view: "needs_me" } })).items;
    const queue = async () =>
        (await officer.call("GET /loans/:id/documents", { params, query: { only: "waiting" } }))
            .items;
    const [bad] = [await upload(), await upload(), await upload()];
    await review(bad, "Too dark");
    expect(await needsMe()).toMatchObject([{ needs: ["documents"], waitingFiles: 2 }]);
    for (const file of await queue()) await review(file);
    expect(await needsMe()).toEqual([]);

    const other = await borrower.call("POST /documents", {
        form: { loanId: loan.id, file: await pdfOf() },
    });
    expect(await needsMe()).toMatchObject([{ needs: ["documents"], waitingFiles: 1 }]);
    expect(await queue()).toMatchObject([{ id: other.id }]);
    expect((await borrower.call("GET /home")).latest?.loan.waitingFiles).toBe(1);
});

test("a condition that is reopened with 20 accepted pages takes an upload", async () => {
    const { upload, review, condition, officer, params } = await setUp();
    await review(await upload(await pdfOf(20)));
    await officer.call("PATCH /loans/:id/conditions/:conditionId", {
        params,
        body: { status: "open" },
    });
    await upload(await pdfOf(2));
    expect(await condition()).toMatchObject({ status: "submitted", pages: 2 });
});

test("a Loan Estimate that is removed, or unmarked, is unsent and has its deadline again", async () => {
    const { officer, borrower, params, loan, condition } = await setUp();
    const overview = async () => (await officer.call("GET /loans/:id/overview", { params })).loan;
    const { estimateDue } = await overview();
    const unsent = { estimateSentAt: null, estimateMarkedAt: null, estimateDue: estimateDue! };
    await giveConsent(borrower, loan.id);
    const sent = await officer.call("POST /documents", {
        form: { loanId: loan.id, notice: "loan_estimate", file: await pdfOf() },
    });
    expect(await overview()).toMatchObject({ estimateSentAt: sent.createdAt, estimateDue: null });
    await officer.call("DELETE /documents/:id", { params: { id: sent.id } });
    expect(await overview()).toMatchObject(unsent);
    expect((await overview()).needs).toContain("estimate");
    expect((await condition()).voluntary).toBe(true);
    expect((await borrower.call("GET /home")).latest?.disclosure).toBeNull();

    const { estimateSentAt } = await officer.call("POST /loans/:id/estimate-sent", { params });
    expect(await overview()).toMatchObject({ estimateMarkedAt: estimateSentAt, estimateDue: null });
    await officer.call("DELETE /loans/:id/estimate-sent", { params });
    expect(await overview()).toMatchObject(unsent);
});

test.each([
    ["rejection", "Not signed", "rejected"],
    ["acceptance", undefined, "cleared"],
])(
    "a file that was queued before an %s is taken, and does not answer it",
    async (_, reason, status) => {
        const { upload, review, condition, borrower, target, news } = await setUp();
        const first = await upload();
        const { verdict: seenVerdict } = await condition();
        await review(first, reason);
        await review(
            await borrower.call("POST /documents", {
                form: { ...target, seenVerdict, file: await pdfOf() },
            }),
        );
        expect((await condition()).status).toBe(status);
        if (!reason) return;
        expect(await news(borrower)).toMatchObject(STILL_UNREAD);
        const form = { ...target, seenVerdict: (await condition()).verdict, file: await pdfOf() };
        await borrower.call("POST /documents", { form });
        expect((await condition()).status).toBe("submitted");
    },
);

test("the officer is told when the rest of a delivery is cancelled after its first file was accepted", async () => {
    const { sendPage, review, finish, news, officer } = await setUp();
    await review(await sendPage(1));
    await finish();
    expect(await news(officer)).toMatchObject([
        { title: expect.stringContaining("were not sent"), read: false },
    ]);
});

test("a 24-page contract goes as a document of the loan, and is reviewed as its condition's answer", async () => {
    const { attempt, upload, review, condition, borrower, target, news, officer } = await setUp();
    const contract = await pdfOf(24);
    const sendLong = (file: File) =>
        borrower.attempt("POST /documents", { form: { ...target, longFile: "true", file } });
    expect((await attempt(contract)).json().code).toBe("too_many_pages");
    const first = (await sendLong(contract)).json();
    expect(first).toMatchObject({ conditionId: target.conditionId, pages: 24 });
    expect(await condition()).toMatchObject({ status: "submitted", pages: 0, waiting: 1 });
    expect(await news(officer)).toMatchObject([{ read: false }]);
    await review(first, "Not signed");
    expect((await condition()).status).toBe("rejected");

    const addendum = await upload(await pdfOf(20));
    const photo = fileOf(await markedPhoto().jpeg().toBuffer(), "page 21.jpg");
    expect((await sendLong(photo)).json().code).toBe("too_many_pages");
    await review((await sendLong(contract)).json());
    await review(addendum);
    expect(await condition()).toMatchObject({ status: "cleared", pages: 20 });
    expect((await sendLong(contract)).json().code).toBe("condition_cleared");
});

test("a rescanned page takes the place and number of the rejected one, and a whole new copy follows", async () => {
    const { review, documents, borrower, agent, target } = await setUp();
    const photo = await markedPhoto().jpeg().toBuffer();
    let deliveries = 0;
    async function send(names: (number | string)[], who = borrower) {
        const delivery = { deliveryId: `scan-${++deliveries}`, deliverySize: names.length };
        const sent = [];
        for (const [index, name] of names.entries()) {
            const file = fileOf(photo, typeof name === "number" ? scannedPageName(name) : name);
            const form = { ...target, ...delivery, deliveryPlace: index + 1, file };
            sent.push(await who.call("POST /documents", { form }));
        }
        return sent;
    }
    const kept = async () =>
        (await documents()).filter(({ status }) => status !== "rejected").map(({ id }) => id);

    const [one, two, three, four] = await send([1, 2, 3, "divorce.jpg"]);
    await review(four, "Too dark");
    await review(two, "Too dark");
    const [newTwo, newFour] = await send([3, 4], agent);
    expect(await kept()).toEqual([one, newTwo, three, newFour].map(({ id }) => id));
    expect([newTwo.name, newFour.name]).toEqual([2, 4].map(scannedPageName));

    await review(newTwo, "Too dark");
    await review(one, "Too dark");
    await borrower.call("DELETE /documents/:id", { params: { id: (await send([3]))[0].id } });
    const singly = [...(await send([3])), ...(await send([4]))];
    expect(await kept()).toEqual([...singly, three, newFour].map(({ id }) => id));

    await review(three, "Out of date");
    const whole = await send([4, 5]);
    await review(whole[1], "Too dark");
    const last = await send([6]);
    expect(await kept()).toEqual([...singly, newFour, whole[0], ...last].map(({ id }) => id));
});

test("news that leaves the loan as it was does not date an upload on its way back to the start", async () => {
    const team = await newTeam(server);
    const { target } = await loanWithCondition(team);
    const { loanId } = target;
    await server.advance(2);
    const startedAt = server.services.now(-1);
    await transact(server.services, async (tx) => {
        const data = { name: "Stub.pdf" };
        await publish(tx, { type: "documentRemoved", data, refId: loanId, loanId }, []);
        const loan = (await loadLoan(tx, loanId))!;
        const sender = { ...tx, user: team.borrower.user } as never;
        const { begunAt } = await joinDelivery(sender, loan, target, undefined, startedAt);
        expect(begunAt).toBe(loan.version);
    });
});
