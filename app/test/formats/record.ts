// Fills an offline phone with every kind of record and job. `npm run record-formats` runs it.
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { brotliDecompressSync } from "node:zlib";
import { ANSWERS_VERSION } from "@mortgage/core/loan/application/upgrades";
import { waitFor } from "@testing-library/react-native";
import { keyOf, queryClient } from "@/data/api/cache";
import { deviceId } from "@/data/storage/deviceId";
import { discardJob, useOutbox } from "@/data/outbox/outbox";
import { keepAwaitedCode } from "@/data/session/awaitedCode";
import { revokeLater } from "@/data/session/revocations";
import { chooseTheme, lockSetting } from "@/data/storage/preferences";
import { DEVICE, saveStored } from "@/data/storage/storage";
import { JOB_VERSIONS, STORED_VERSIONS } from "@/data/storage/storageKeys";
import { keepAmendment } from "@/features/application/storage/amending";
import { saveStep } from "@/features/application/storage/sync";
import { keepAnswers, keptPart } from "@/features/coBorrower/added/storage";
import { keepTyping } from "@/features/contract/storage/typing";
import { keepFile } from "@/features/documents/storage/keptFiles";
import { sharedIn } from "@/features/documents/storage/sharedIn";
import { queueUpload, uploads } from "@/features/documents/storage/uploads";
import { keepInComposer, sendMessage } from "@/features/messages/storage/composer";
import { keepNote, noteQueue } from "@/features/notes/storage";
import { keepLetter } from "@/features/paperless/storage/explanations";
import { keepPage } from "@/features/scan/storage/scannedPages";
import { keepCalculatorDraft } from "@/features/tools/storage/calculatorDrafts";
import { saveScenario } from "@/features/tools/storage/scenarios";
import { fakeServer, signInAs, stopApp } from "../fakeServer";
import { phone, setConnected } from "../phone";
import { pause } from "../showScreen";
import { heldOnPhone, savePhone, sendQueue } from "./phoneState";

const name = process.env.RELEASE!;
const SERVERS = path.join(
    __dirname,
    "../../../server/test/formats/fixtures",
    name,
    "answers.json.br",
);
const loanId = "L1";
const version = ANSWERS_VERSION;

function pdf(title: string) {
    return { name: `${title}.pdf`, bytes: new TextEncoder().encode(`%PDF-1.4 ${title} %%EOF`) };
}

async function leaveTyping(userId: string): Promise<void> {
    const base = { purpose: "purchase", price: 380000 } as const;
    keepAmendment({
        loanId,
        step: 1,
        version,
        base,
        typed: { ...base, price: 385000 },
        note: "A new offer",
        seen: 0,
    });
    keepInComposer(loanId, {
        body: "Half a thought",
        hiddenFromAgent: false,
        begunWith: ["agent-1"],
    });
    await keepTyping(loanId, {
        typed: { price: 385000 },
        files: [await keepFile(pdf("Contract"))],
    });
    await keepNote(loanId, "Call the appraiser");
    await keepLetter("C2", { loanId, text: "The deposit was my bonus.", signature: "Maya Okafor" });
    await keepCalculatorDraft("payment", { amount: 300000, typed: ["amount"] });
    const shared = await keepFile(pdf("Statement"));
    await sharedIn.update(() => ({ files: [shared], refused: [] }));
    const picture = new TextEncoder().encode("a page");
    await keepPage(
        { loanId, conditionId: "C1" },
        {
            photo: picture,
            preview: picture,
            size: { width: 300, height: 400 },
            corners: null,
            warning: null,
        },
    );
    await saveStored(userId, "unsigned", [{ loanId, key: "D2", values: { signature: "Maya" } }]);
}

async function leaveSettings(userId: string): Promise<void> {
    chooseTheme("dark");
    await lockSetting.update(() => true);
    await saveStored(userId, "access", 0);
    await saveStored(userId, "listings", { wanted: { minBeds: 3 }, answered: {} });
    await saveStored(userId, `letters/letter-1/${loanId}`, btoa("%PDF-1.4 Letter %%EOF"));
    await saveStored(DEVICE, "scannedInvite", "ABCD2345");
    await keepAwaitedCode({ email: "noor@example.com", sendsMail: true, link: null });
    await revokeLater("an older token");
}

async function queueWork(): Promise<void> {
    await saveStep({ step: 1, payload: { purpose: "purchase", price: 380000 }, complete: false });
    await keptPart.update(() => ({
        id: "part-1",
        loanId,
        version,
        answers: {},
        synced: {},
        revision: 0,
        arrivals: 0,
    }));
    keepAnswers({ people: { coBorrower: { firstName: "Noor" } } });
    await queueUpload({ loanId, conditionId: "C1" }, [pdf("Pay stub"), pdf("Wrong file")]);
    await discardJob(uploads.list()[1].id);
    await sendMessage({
        loanId,
        body: "Here it is",
        hiddenFromAgent: true,
        readers: [],
        file: await keepFile(pdf("Gift letter")),
    });
    await noteQueue.enqueue({ loanId, body: "Appraisal ordered" }, { lane: `notes/${loanId}` });
    await saveScenario({
        id: "S1",
        name: "Thirty years",
        kind: "payment",
        inputs: { amount: 300000, rate: 6, years: 30 },
        createdAt: new Date().toISOString(),
    });
}

afterEach(stopApp);

test(`records a phone as ${name}`, async () => {
    fakeServer();
    setConnected(false);
    const { id } = await signInAs();
    const { cached } = JSON.parse(String(brotliDecompressSync(readFileSync(SERVERS))));
    for (const { route, params, reply } of cached)
        queryClient.setQueryData(keyOf(route, { params }), reply);
    await leaveTyping(id);
    await leaveSettings(id);
    await deviceId();
    await queueWork();
    await pause(5000);

    await waitFor(() => {
        const records = [...phone.disk.keys()].map((key) => key.split("/")[1]);
        expect(records).toEqual(expect.arrayContaining(Object.keys(STORED_VERSIONS)));
        const kinds = useOutbox.getState().jobs.map(({ kind }) => kind);
        expect(kinds).toEqual(expect.arrayContaining(Object.keys(JOB_VERSIONS)));
    });
    const held = await heldOnPhone();
    const saved = { name, ...(await savePhone()), cachedReplies: cached.length, held };
    writeFileSync(
        path.join(__dirname, `${name}.json`),
        JSON.stringify({ ...saved, sent: await sendQueue() }),
    );
});
