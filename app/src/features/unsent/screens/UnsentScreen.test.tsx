import { act, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/data/api/cache";
import { ConfirmHost } from "@/components/confirm";
import { queueUpload } from "@/features/documents/storage/uploads";
import { keepPage, readPicture } from "@/features/scan/storage/scannedPages";
import { fakeServer, refuse, signInAs, stopApp } from "../../../../test/fakeServer";
import { press, showScreen } from "../../../../test/showScreen";
import UnsentScreen from "./UnsentScreen";

const JPEG = Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 1, 2, 3);
const TAKEN = {
    photo: JPEG,
    preview: JPEG,
    size: { width: 3, height: 4 },
    corners: null,
    warning: null,
};

afterEach(() => act(stopApp));

test("the work of a lost loan can be discarded, and tried again only once the loan is back", async () => {
    let lost = true;
    const ifShared = (reply: object) => () =>
        lost ? Promise.reject(refuse(404, "not_found")) : reply;
    const server = fakeServer({
        "GET /loans/:id": ifShared({ id: "l", status: "processing", rights: ["follow"] }),
        "GET /loans/:id/conditions": ifShared({ items: [{ id: "c", title: "Survey", pages: 0 }] }),
        "GET /loans/:id/thread": ifShared({}),
        "POST /documents": ifShared({}),
    });
    await signInAs();
    const target = { loanId: "l", conditionId: "c" };
    const loose = await keepPage({ loanId: "l" }, TAKEN);
    for (let page = 0; page < 2; page++) await keepPage(target, TAKEN);
    await queueUpload(target, [{ name: "plat.jpg", bytes: JPEG }]);
    showScreen(
        <>
            <UnsentScreen />
            <ConfirmHost />
        </>,
    );

    await waitFor(() =>
        expect(screen.getAllByText("You are no longer on this loan")).toHaveLength(2),
    );
    expect(screen.getByText("2 scanned pages not sent")).toBeOnTheScreen();
    await press("1 scanned page not sent");
    await press("Discard");
    expect(screen.queryByText("1 scanned page not sent")).toBeNull();
    await expect(readPicture(loose, "photo")).rejects.toThrow("no longer on this phone");

    await press("plat.jpg");
    await screen.findByRole("button", { name: "Remove plat.jpg" });
    expect(screen.queryByRole("button", { name: /^Retry/ })).toBeNull();
    lost = false;
    await act(() => queryClient.invalidateQueries());
    await press("Retry: plat.jpg");
    await waitFor(() => expect(server.callsTo("POST /documents")).toHaveLength(2));
});
