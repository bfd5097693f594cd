import { WHOLE_PHOTO } from "@mortgage/core/scan/geometry";
import { waitFor } from "@testing-library/react-native";
import { cropForUpload, type StudiedPhoto } from "@/device/camera/pagePhoto";
import { setCached } from "@/data/api/cache";
import { followAccess } from "@/data/changes/lostLoans";
import { describeJob, discardJob, retryJob, useOutbox } from "@/data/outbox/outbox";
import { haptic } from "@/device/feel/haptics";
import { uploads } from "@/features/documents/storage/uploads";
import { fakeServer, refuse, signInAs, stopApp } from "../../../../test/fakeServer";
import { setConnected } from "../../../../test/phone";
import "./lostScans";
import { keepPage, readPicture, scannedPages } from "./scannedPages";
import { sendPages } from "./sendPages";

jest.mock("@/device/camera/pagePhoto", () => ({ cropForUpload: jest.fn() }));
jest.mock("@/device/feel/haptics");

const TARGET = { loanId: "loan-1", conditionId: "condition-1" };
const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);
const TAKEN: StudiedPhoto = {
    photo: JPEG,
    preview: JPEG,
    size: { width: 3, height: 4 },
    corners: null,
    warning: null,
};

afterEach(stopApp);

test("a scan is queued whole, as one delivery in order, or not at all", async () => {
    fakeServer({});
    await signInAs();
    setConnected(false);
    for (let page = 0; page < 3; page++) await keepPage(TARGET, TAKEN);
    const cropped = { bytes: JPEG, corners: WHOLE_PHOTO };
    jest.mocked(cropForUpload)
        .mockResolvedValue(cropped)
        .mockResolvedValueOnce(cropped)
        .mockRejectedValueOnce(new Error("Out of memory"));

    await expect(sendPages(TARGET, 1)).rejects.toThrow("Page 2 couldn't be prepared");
    expect([uploads.list().length, scannedPages(TARGET).length]).toEqual([0, 3]);

    await sendPages(TARGET, 1);
    expect(uploads.list().map(({ payload }) => payload)).toMatchObject(
        [1, 2, 3].map((deliveryPlace) => ({
            deliveryPlace,
            deliverySize: 3,
            file: { name: `Scanned page ${deliveryPlace}.jpg` },
        })),
    );
    expect(scannedPages(TARGET)).toEqual([]);
    expect(jest.mocked(haptic).mock.calls).toEqual([["success"]]);
});

test("the scans of a lost loan are set aside as unsent work, to discard or to send once it is back", async () => {
    let lost = true;
    const ifShared = () => (lost ? Promise.reject(refuse(404)) : {});
    const server = fakeServer({
        "GET /loans/:id": ifShared,
        "GET /loans/:id/thread": ifShared,
        "POST /documents": ifShared,
    });
    await signInAs();
    const other = { loanId: "loan-2" };
    for (const target of [TARGET, TARGET, other]) await keepPage(target, TAKEN);
    const loose = await keepPage({ loanId: TARGET.loanId }, TAKEN);
    setCached("GET /loans/:id", { params: { id: TARGET.loanId } }, {} as never);
    for (const accessVersion of [7, 8]) await followAccess({ stale: [], accessVersion }, undefined);

    const jobs = () => useOutbox.getState().jobs;
    const listed = () =>
        jobs().map((job) => [describeJob(job).title, job.state, job.problem?.message]);
    await waitFor(() =>
        expect(listed()).toEqual([
            ["2 scanned pages", "refused", "You are no longer on this loan."],
            ["1 scanned page", "refused", "You are no longer on this loan."],
        ]),
    );
    expect([scannedPages(TARGET).length, scannedPages(other).length]).toEqual([0, 1]);

    await discardJob(jobs()[1].id);
    await expect(readPicture(loose, "photo")).rejects.toThrow("no longer on this phone");
    retryJob(jobs()[0].id);
    await waitFor(() => expect(jobs()).toMatchObject([{ state: "refused", failures: 2 }]));
    expect(server.callsTo("POST /documents")).toEqual([]);

    lost = false;
    jest.mocked(cropForUpload).mockResolvedValue({ bytes: JPEG, corners: WHOLE_PHOTO });
    retryJob(jobs()[0].id);
    await waitFor(() => expect(server.callsTo("POST /documents")).toHaveLength(2));
});
