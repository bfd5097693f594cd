import { act, renderHook, waitFor } from "@testing-library/react-native";
import { type Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { toastError } from "@/components/toast";
import { fakeServer, refuse, signInAs, stopApp } from "../../../test/fakeServer";
import { transfers } from "../../../test/nativeTransfers";
import { moveApp } from "../../../test/phone";
import { useSaveFile } from "./useSaveFile";

jest.mock("@/components/toast");

const ZIP = "GET /loans/:id/documents/zip";
const BYTES = new TextEncoder().encode("PK every document");

const filesIn = (folder: Directory): File[] =>
    folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));

async function download(answer: (call: any) => unknown) {
    const server = fakeServer({ [ZIP]: answer });
    await signInAs();
    const { result } = renderHook(() => useSaveFile("Maya's files.zip", "application/zip", ZIP));
    await act(async () => void result.current.run({ params: { id: "L1" } }));
    const done = () => waitFor(() => expect(result.current.pending).toBe(false));
    return { server, result, done };
}

beforeEach(() => jest.clearAllMocks());
afterEach(stopApp);

test("a download goes to disk with its progress, then to the share sheet, and is deleted", async () => {
    let finish = (_: ArrayBufferLike) => {};
    let offered = "";
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
        offered = `${new File(uri).name}: ${new File(uri).textSync()}`;
    });
    const { server, result, done } = await download(() => new Promise((go) => (finish = go)));
    const [{ config, token }] = server.callsTo(ZIP);
    expect([transfers.at(-1)!.url, token]).toEqual([
        "https://lender.example.com/loans/L1/documents/zip",
        "token-borrower-1",
    ]);
    expect(result.current.progress).toBe("Preparing…");
    act(() => config.onDownloadProgress({ loaded: 3 * 2 ** 20 }));
    expect(result.current.progress).toBe("Downloading… 3 MB");
    act(() => config.onDownloadProgress({ loaded: 42, total: 100 }));
    expect(result.current.progress).toBe("Downloading… 42%");
    finish(BYTES.buffer);
    await done();

    expect(offered).toBe("Maya-s-files.zip: PK every document");
    expect(jest.mocked(shareAsync).mock.lastCall![1]?.mimeType).toBe("application/zip");
    if (Platform.OS === "android") {
        moveApp("active");
        expect(filesIn(Paths.cache)).toHaveLength(1);
        const clock = jest.spyOn(Date, "now").mockReturnValue(Date.now() + 10 * 60_000);
        moveApp("background", "active");
        clock.mockRestore();
    }
    expect(filesIn(Paths.cache)).toEqual([]);
});

test.each([
    ["a refusal", refuse(409, "no_files", "This loan has no files yet."), /no files yet/],
    ["a lost connection", new Error("connection reset"), /offline/],
    ["a full phone", new Error("write failed: ENOSPC"), /no room/],
])("%s is told as what it is, and leaves no part of the file", async (_, failure, words) => {
    await (await download(() => Promise.reject(failure))).done();
    expect(jest.mocked(toastError).mock.lastCall![0].message).toMatch(words);
    expect([jest.mocked(shareAsync).mock.calls, filesIn(Paths.cache)]).toEqual([[], []]);
});

test("a share sheet that does not open says so, and signing out stops a download", async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error("Another share request"));
    await (await download(() => BYTES.buffer)).done();
    expect(jest.mocked(toastError).mock.lastCall![0].message).toMatch(/didn't open/);
    expect(filesIn(Paths.cache)).toEqual([]);

    const { done } = await download(() => new Promise(() => {}));
    await act(async () => stopApp());
    await done();
    expect([jest.mocked(shareAsync).mock.calls.length, filesIn(Paths.cache)]).toEqual([1, []]);
});
