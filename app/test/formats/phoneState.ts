import { Directory, File, Paths } from "expo-file-system";
import "@/features/backgroundWork";
import { flushLane } from "@/data/outbox/jobs";
import { useOutbox } from "@/data/outbox/outbox";
import { useSession } from "@/data/session/session";
import { lockSetting } from "@/data/storage/preferences";
import { DEVICE, listStored, loadStored } from "@/data/storage/storage";
import { destroyOwner } from "@/device/keys/vault";
import { amending } from "@/features/application/storage/amending";
import { drafts } from "@/features/application/storage/drafts";
import { keptPart } from "@/features/coBorrower/added/storage";
import { contractTyping } from "@/features/contract/storage/typing";
import { readKeptFile } from "@/features/documents/storage/keptFiles";
import { sharedIn } from "@/features/documents/storage/sharedIn";
import { uploads } from "@/features/documents/storage/uploads";
import { letterBytes } from "@/features/letters/storage/letterCopies";
import { composers } from "@/features/messages/storage/composer";
import { begunNotes } from "@/features/notes/storage";
import { begunLetters } from "@/features/paperless/storage/explanations";
import { readPicture, scannedPages } from "@/features/scan/storage/scannedPages";
import { calculatorDrafts } from "@/features/tools/storage/calculatorDrafts";
import { fakeServer, testUser } from "../fakeServer";
import { phone, setConnected } from "../phone";

type Saved = Record<"keychain" | "disk" | "files", Record<string, string>>;

/** The releases that `record.ts` recorded. */
export const RECORDED = require("node:fs")
    .readdirSync(__dirname)
    .filter((file: string) => file.endsWith(".json") && !file.startsWith("0.1.0"))
    .map((file: string) => require(`./${file}`));

function filesIn(folder: Directory): File[] {
    return folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));
}

export async function savePhone(): Promise<Saved> {
    const files: Saved["files"] = {};
    for (const file of filesIn(Paths.document))
        files[file.uri.slice(Paths.document.uri.length).replace(/^\//, "")] = Buffer.from(
            await file.bytes(),
        ).toString("base64");
    return {
        keychain: Object.fromEntries(phone.keychain),
        disk: Object.fromEntries(phone.disk),
        files,
    };
}

export async function restorePhone(saved: Saved): Promise<void> {
    // The vault holds on to the keys of the last phone.
    await Promise.all([DEVICE, testUser().id].map(destroyOwner));
    for (const [key, value] of Object.entries(saved.keychain)) phone.keychain.set(key, value);
    for (const [key, value] of Object.entries(saved.disk)) phone.disk.set(key, value);
    for (const [path, content] of Object.entries(saved.files)) {
        const file = new File(Paths.document, path);
        file.create({ intermediates: true });
        file.write(new Uint8Array(Buffer.from(content, "base64")));
    }
}

/** Every record and kept file, read as the app reads it. */
export async function heldOnPhone(): Promise<object> {
    const { user } = useSession.getState();
    const stores = {
        amending,
        drafts,
        keptPart,
        contractTyping,
        sharedIn,
        composers,
        begunNotes,
        begunLetters,
        calculatorDrafts,
        lockSetting,
    };
    const held: Record<string, unknown> = {
        user,
        revocations: await listStored(DEVICE, "revocations"),
    };
    for (const [name, store] of Object.entries(stores)) held[name] = await store.read();
    for (const key of ["access", "unsigned", "listings"] as const)
        held[key] = await loadStored(user!.id, key);
    for (const key of ["awaitedCode", "scannedInvite", "preferences/theme"] as const)
        held[key] = await loadStored(DEVICE, key);
    const pages = scannedPages({ loanId: "L1", conditionId: "C1" });
    const kept = [
        ...(await sharedIn.read()).files,
        ...(await contractTyping.read()).L1!.files,
        ...uploads.list().map(({ payload }) => payload.file),
    ];
    const files = await Promise.all([
        ...kept.map(readKeptFile),
        readPicture(pages[0].id, "photo"),
        letterBytes({ id: "letter-1", loanId: "L1" }),
    ]);
    return { ...held, pages, files: files.map((bytes) => String(Buffer.from(bytes))) };
}

/** Goes online, and gives the bodies that the queue sends to each route. */
export async function sendQueue(): Promise<object> {
    const echo = ({ body }: { body: object }): object => ({ ...body, step: 1, revision: 1 });
    const handlers = {
        "POST /loans": () => ({ id: "L2" }),
        "PUT /loans/:id/application/:step": echo,
        "PUT /loans/:id/added-part": echo,
        "POST /documents": () => ({ id: "D1" }),
        "POST /loans/:id/deliveries/:deliveryId/finish": () => ({ ok: true }),
        "POST /loans/:id/messages": () => ({ id: "M1", loanId: "L1" }),
        "POST /loans/:id/notes": () => ({ id: "N1" }),
        "PUT /scenarios/:id": echo,
    };
    const server = fakeServer(handlers);
    const { jobs } = useOutbox.getState();
    setConnected(true);
    await Promise.all(jobs.map(({ lane }) => flushLane(lane)));
    // Lanes send side by side, and an upload's file is compared as it is held.
    const bodiesTo = (route: string): unknown[] =>
        server
            .callsTo(route)
            .map(({ body }) => (route === "POST /documents" ? "a form" : (body ?? null)));
    return Object.fromEntries(Object.keys(handlers).map((route) => [route, bodiesTo(route)]));
}
