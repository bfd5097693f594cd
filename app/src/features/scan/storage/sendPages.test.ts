import { WHOLE_PHOTO } from "@mortgage/core/scan/geometry";
import { cropForUpload, type StudiedPhoto } from "@/device/camera/pagePhoto";
import { haptic } from "@/device/feel/haptics";
import { uploads } from "@/features/documents/storage/uploads";
import { fakeServer, signInAs, stopApp } from "../../../../test/fakeServer";
import { setConnected } from "../../../../test/phone";
import { keepPage, scannedPages } from "./scannedPages";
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
