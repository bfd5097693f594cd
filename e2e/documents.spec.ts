import { holdRequests } from "./support/browser";
import { once } from "node:events";
import { readFileSync } from "node:fs";
import { createServer, request } from "node:http";
import type { AddressInfo } from "node:net";
import type { Page } from "@playwright/test";
import { samplePdf } from "../server/src/demo/sampleDocuments";
import { giveConsent } from "../server/src/demo/signing";
import { markedPhoto, noisyPhoto } from "../server/test/photos";
import type { Person } from "./support/api";
import { button, confirm, pickFiles } from "./support/controls";
import { checkScreen, expect, goOffline, goOnline, restartApp, test } from "./support/fixtures";

const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter({ visible: true });

/** Stands between app and server. It loses the first upload's and removal's replies, and stalls the third upload part-way. */
async function flakyNetwork(serverUrl: string) {
    let uploads = 0;
    let removals = 0;
    let onStall = () => {};
    const stalled = new Promise<void>((resolve) => (onStall = resolve));
    const relay = createServer((incoming, outgoing) => {
        const { url, method, headers } = incoming;
        const turn = method === "POST" && url === "/documents" ? ++uploads : 0;
        const onward = request(serverUrl + url, { method, headers, agent: false }, (reply) => {
            if (turn === 1) outgoing.destroy();
            // Chromium would itself repeat a request that got no answer at all.
            else if (method === "DELETE" && ++removals === 1) outgoing.writeHead(504).end();
            else reply.pipe(outgoing.writeHead(reply.statusCode!, reply.headers));
        });
        onward.on("error", () => outgoing.destroy());
        outgoing.on("close", () => onward.destroy());
        if (turn !== 3) return void incoming.pipe(onward);
        incoming
            .once("data", (chunk) => onward.write(chunk, onStall))
            .once("data", () => incoming.pause());
    });
    await once(relay.listen(0, "127.0.0.1").unref(), "listening");
    const url = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`;
    return { url, stalled, cut: () => relay.closeAllConnections() };
}

async function conditionsOf(who: Person, id: string) {
    return (await who.call("GET /loans/:id/conditions", { params: { id } })).items;
}

async function payStub(who: Person, loanId: string) {
    return (await conditionsOf(who, loanId)).find(({ title }) => title.startsWith("Pay stub"))!;
}

async function upload(
    who: Person,
    { id, loanId }: { id: string; loanId: string },
    title: string,
    pages = 1,
) {
    const file = await samplePdf({
        title,
        pages,
        person: "Maya Okafor",
        rows: [["Net pay", "$3,033.98"]],
    });
    return who.call("POST /documents", { form: { loanId, conditionId: id, file } });
}

test("Acceptance check 6: two photos make an open condition submitted, and Pipeline shows it", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    const page = await open(borrower, `loans/${loan.id}/conditions`);
    await expect(shown(page, /a way to get ahead/)).toBeVisible();
    await button(page, /^Pay stub/).click();
    const photo = await markedPhoto().jpeg().toBuffer();
    await pickFiles(page, {
        "front.jpg": photo,
        "back.JPG": photo,
        "notes.pdf": Buffer.from("Not a PDF"),
    });

    await expect(page.getByTestId("document")).toHaveText([/front\.jpg/, /back\.jpg/]);
    await expect(page.getByTestId("queued")).toHaveCount(0);
    await expect(page.getByRole("alert")).toContainText("This isn't a PDF, JPG or PNG");
    await checkScreen(page, "Upload");
    await button(page, "Go back").click();
    await expect(button(page, /^Pay stub/)).toContainText("Submitted, 2 files");

    const desk = await open(officer);
    await expect(button(desk, /Maya Okafor/)).toContainText("2 files to review");

    await button(page, /^W-2/).click();
    const long = await samplePdf({ title: "Tax return", pages: 24 });
    await pickFiles(page, { "return.pdf": Buffer.from(await long.arrayBuffer()) });
    await expect(page.getByTestId("queued")).toContainText("This has 24 pages");
    await checkScreen(page, "Upload-long");
    await button(page, /^Send as a loan document/).click();
    await expect(page.getByTestId("document").filter({ visible: true })).toContainText("24 pages");
    await expect(shown(desk, "3 files to review")).toBeVisible();
});

test("Acceptance check 7: a rejection reaches borrower and agent, and the condition shows its reason", async ({
    people,
    open,
}) => {
    const { borrower, agent, officer, loan } = await people.teamWithLoan();
    await upload(borrower, await payStub(borrower, loan.id), "March pay", 2);
    const path = `loans/${loan.id}/conditions`;
    const [phone, agents, desk] = await Promise.all([
        open(borrower, path),
        open(agent, path),
        open(officer, path),
    ]);
    await expect(shown(phone, "Submitted (1)")).toBeVisible();
    await expect(shown(agents, "Submitted (1)")).toBeVisible();

    await button(desk, "Review 1 file").click();
    await button(desk, "Next page").click();
    const picture = desk.getByRole("img", { name: "March pay.pdf, page 2" });
    await expect(picture).toBeVisible();
    await checkScreen(desk, "Review");
    const whole = (await picture.boundingBox())!;
    await button(desk, "Zoom in").click();
    await expect
        .poll(async () => (await picture.boundingBox())!.width)
        .toBeGreaterThan(whole.width * 1.5);
    await button(desk, "Reject").click();
    await button(desk, "Reject file").click();
    await expect(desk.getByText("Choose or type a reason")).toBeVisible();
    await desk.getByRole("radio", { name: "Out of date" }).click();
    await desk
        .getByLabel("Note to the borrower", { exact: true })
        .fill("It must show the new salary");
    await button(desk, "Reject file").click();

    // Together, since a toast goes by itself.
    await Promise.all(
        [phone, agents].map((page) =>
            expect(page.getByTestId("toast")).toContainText(/A document was rejected.*Out of date/),
        ),
    );
    await expect(shown(desk, "Nothing left to review")).toBeVisible();
    await expect(button(phone, /^Pay stub/)).toContainText("Rejected: Out of date");
    await checkScreen(phone, "Conditions");
    await button(phone, /^Pay stub/).click();
    await expect(shown(phone, "It must show the new salary")).toBeVisible();

    await expect(shown(agents, /^\d+ supporting documents$/)).toBeVisible();
    await expect(button(agents, /supporting document/i)).toHaveCount(1);
    await checkScreen(agents, "Conditions-agent");
    await button(agents, /^Supporting document.*Rejected: Out of date/).click();
    await expect(agents.getByTestId("document")).toContainText("File from the borrower");
    await expect(agents.locator("body")).not.toContainText(/Pay stub|March pay|salary/);

    await agents.goto(`/app/loans/${loan.id}/upload`);
    await button(agents, /^Something else/).click();
    await pickFiles(agents, { "addendum.png": await markedPhoto().png().toBuffer() });
    await button(agents, /^addendum\.png/).click();
    await expect(agents.getByRole("img", { name: "addendum.png, page 1" })).toBeVisible();
});

test("an upload that is cut off and restarted ends with one copy of each page, in order", async ({
    people,
    open,
}) => {
    const { borrower, loan } = await people.teamWithLoan();
    const condition = await payStub(borrower, loan.id);
    const path = `loans/${loan.id}/upload?conditionId=${condition.id}`;
    const stored = async () =>
        (await borrower.call("GET /loans/:id/documents", { params: { id: loan.id } })).items.map(
            ({ name }) => name,
        );
    const photo = await noisyPhoto(1000, 1000);
    const network = await flakyNetwork(borrower.serverUrl);
    let page = await open(Object.assign(Object.create(borrower), { serverUrl: network.url }), path);
    await expect(button(page, "Choose file")).toBeVisible();
    await goOffline(page);
    await pickFiles(page, { "1.jpg": photo, "2.jpg": photo, "3.jpg": photo });
    await expect(page.getByTestId("queued")).toHaveCount(3);

    // The first page arrives and its reply is lost, its retry goes through, and the second is cut part-way.
    await goOnline(page);
    await network.stalled;
    await expect(page.getByRole("progressbar", { name: "Sending 2.jpg" })).toBeVisible();
    await goOffline(page);
    network.cut();
    expect(await stored()).toEqual(["1.jpg"]);

    page = await restartApp(page, path);
    await expect(page.getByTestId("queued")).toHaveText([/2\.jpg/, /3\.jpg/]);
    await checkScreen(page, "Upload-offline");
    await goOnline(page);
    await expect(page.getByTestId("document")).toHaveCount(3);
    await expect(page.getByTestId("queued")).toHaveCount(0);
    expect(await stored()).toEqual(["1.jpg", "2.jpg", "3.jpg"]);

    await button(page, /^3\.jpg/).click();
    await button(page, "Remove 3.jpg").click();
    await confirm(page, "Remove");
    await expect(page.getByTestId("toast")).toHaveText("File removed");
    await expect(page.getByTestId("document")).toHaveCount(2);
    network.cut();
});

test("the officer asks from a template, reviews file after file, and is prompted to close", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    for (const { id } of await conditionsOf(officer, loan.id)) {
        await officer.call("DELETE /loans/:id/conditions/:conditionId", {
            params: { id: loan.id, conditionId: id },
        });
    }
    const desk = await open(officer, `loans/${loan.id}/conditions`, {
        timezoneId: "Pacific/Auckland",
    });
    await button(desk, "Add condition").click();
    await button(desk, "Template").click();
    await desk.getByRole("radio", { name: "Gift letter" }).click();
    await desk.getByLabel("Due date", { exact: true }).fill("1/23/2019");
    await button(desk, "Save").click();
    await expect(desk.getByRole("dialog")).toContainText("Jan 23, 2019 has passed");
    await button(desk, "Change it").click();
    await desk.getByLabel("Due date", { exact: true }).fill("1/23/2099");
    await checkScreen(desk, "ConditionEditor");
    await button(desk, "Save").click();
    await expect(button(desk, /^Gift letter/)).toContainText("Jan 23, 2099");

    const [gift] = await conditionsOf(borrower, loan.id);
    expect(gift).toMatchObject({ personal: true, dueDate: "2099-01-23" });
    await upload(borrower, gift, "First");
    await upload(borrower, gift, "Second");
    await button(desk, /^Gift letter/).click();
    await expect(desk.getByTestId("document")).toHaveCount(2);
    const saving = desk.waitForEvent("download");
    await button(desk, "Download as one PDF").click();
    expect(readFileSync(await (await saving).path(), "latin1")).toMatch(/^%PDF-/);

    await button(desk, "Review").click();
    for (const name of ["First", "Second"]) {
        await expect(desk.getByRole("img", { name: `${name}.pdf, page 1` })).toBeVisible();
        await button(desk, "Accept").click();
    }
    await expect(shown(desk, "Nothing left to review")).toBeVisible();
    await button(desk, "Mark clear to close").click();
    await button(desk, "Approve and mark").click();
    await expect(desk.getByTestId("toast")).toContainText("Marked clear to close");
    expect((await officer.call("GET /loans/:id", { params: { id: loan.id } })).status).toBe(
        "clear_to_close",
    );
});

test("the borrower confirms receipt of the Loan Estimate that the officer sends", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    await giveConsent(borrower, loan.id);
    const desk = await open(officer, `loans/${loan.id}/documents`);
    await button(desk, "Send document").click();
    const estimate = await samplePdf({ title: "Loan Estimate", pages: 3 });
    await pickFiles(desk, { "le-final.pdf": Buffer.from(await estimate.arrayBuffer()) });
    await button(desk, "Send").click();
    await expect(desk.getByTestId("document")).toContainText("To confirm");

    const phone = await open(borrower, `loans/${loan.id}/documents`);
    await button(phone, /^Loan Estimate/).click();
    for (const unseen of [2, 3]) {
        await expect(shown(phone, `You haven't seen page ${unseen} of 3`)).toBeVisible();
        await expect(button(phone, "Confirm receipt")).toBeDisabled();
        await button(phone, "Next page").click();
    }
    await button(phone, "Confirm receipt").click();
    await expect(desk.getByTestId("document")).toContainText("Received");
    await checkScreen(desk, "Documents");

    const saving = desk.waitForEvent("download");
    await button(desk, "Download zip").click();
    expect((await saving).suggestedFilename()).toBe("Maya Okafor documents.zip");

    // A browser takes no shares, so it has only this screen's empty state.
    await phone.goto(new URL("/app/shared", phone.url()).href);
    await expect(shown(phone, "No files to send")).toBeVisible();
    await checkScreen(phone, "SharedFiles");
});

test("the officer sees that more of a delivery is coming, and goes on when a file is taken back", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan } = await people.teamWithLoan();
    const conditionId = (await payStub(borrower, loan.id)).id;
    const send = async (deliveryPlace: number) =>
        borrower.call("POST /documents", {
            form: {
                ...{
                    loanId: loan.id,
                    conditionId,
                    deliveryId: "scan",
                    deliverySize: 3,
                    deliveryPlace,
                },
                file: await samplePdf({ title: `Part ${deliveryPlace}` }),
            },
        });
    const desk = await open(officer, `loans/${loan.id}/review`);
    const opened = (part: number) =>
        expect(desk.getByRole("img", { name: `Part ${part}.pdf, page 1` })).toBeVisible();
    await send(1);
    await opened(1);
    await expect(shown(desk, /2 more files on the way/)).toBeVisible();
    await button(desk, "Accept").click();
    await expect(shown(desk, "The next one opens here when it arrives.")).toBeVisible();

    const second = await send(2);
    await opened(2);
    // The queue's list reloads late, so it still holds the file that has gone.
    const release = await holdRequests(desk, /^\/review-queue/);
    await send(3);
    await borrower.call("DELETE /documents/:id", { params: { id: second.id } });
    await expect(shown(desk, "This file was removed")).toBeVisible();
    await button(desk, "Review the next file").click();
    release();
    await opened(3);
});
