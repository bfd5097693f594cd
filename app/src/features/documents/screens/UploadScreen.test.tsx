import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { encode } from "jpeg-js";
import { fakeServer, refuse, signInAs, stopApp } from "../../../../test/fakeServer";
import { showScreen } from "../../../../test/showScreen";
import { PageViewer } from "../components/PageViewer";
import UploadScreen from "./UploadScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => {
    stopApp();
});

test("a chosen file shows why it failed, and goes on Retry", async () => {
    const condition = {
        id: "c",
        loanId: "l",
        title: "Pay stub",
        status: "open",
        rejectReason: null,
        pages: 0,
    };
    let tries = 0;
    fakeServer({
        "GET /loans/:id": () => ({ id: "l", status: "processing", rights: ["own"] }),
        "GET /loans/:id/deliveries": () => ({ items: [], nextCursor: null }),
        "GET /loans/:id/conditions": () => ({ items: [condition], nextCursor: null }),
        "GET /loans/:id/documents": () => ({ items: [], nextCursor: null }),
        "POST /documents": () =>
            ++tries === 1 ? Promise.reject(refuse(409, "too_many_pages", "No room.")) : {},
    });
    await signInAs();
    const picked = new File(Paths.cache, "picked");
    picked.write("%PDF-1.7 %%EOF");
    jest.mocked(getDocumentAsync).mockResolvedValue({
        assets: [{ uri: picked.uri, name: "stub" }],
    } as never);

    showScreen(<UploadScreen loanId="l" conditionId="c" />);
    fireEvent.press(await screen.findByRole("button", { name: "Choose file" }));
    await screen.findByText("Failed. No room.");
    fireEvent.press(screen.getByRole("button", { name: "Retry stub.pdf" }));
    await waitFor(() => expect(screen.queryByText("stub.pdf")).toBeNull());
    expect(tries).toBe(2);
});

test("the viewer turns pages, which stay in memory, and zooms on a pinch", async () => {
    const jpegOf = (page: number) =>
        encode({ width: 30 * page, height: 80, data: new Uint8Array(9600 * page) }).data;
    fakeServer({
        "GET /documents/:id/pages/:page": ({ params }) =>
            new Uint8Array(jpegOf(Number(params.page))).buffer,
    });
    await signInAs();
    showScreen(
        <PageViewer
            name="Stub"
            pages={2}
            route="GET /documents/:id/pages/:page"
            params={{ id: "d" }}
        />,
    );
    fireEvent.press(screen.getByRole("button", { name: "Next page" }));
    const page = await screen.findByLabelText("Stub, page 2");
    expect(page.props.source).toEqual({
        uri: `data:image/jpeg;base64,${jpegOf(2).toString("base64")}`,
    });

    const frame = screen.getByTestId("zoom-frame");
    const fingers = (apart: number) => ({
        nativeEvent: { touches: [0, apart].map((pageX) => ({ pageX, pageY: 0 })) },
    });
    fireEvent(frame, "layout", { nativeEvent: { layout: { width: 324, height: 900 } } });
    expect(page).toHaveStyle({ width: 300 });
    fireEvent(frame, "touchStart", fingers(100));
    fireEvent(frame, "touchMove", fingers(200));
    expect(page).toHaveStyle({ width: 600 });
});
