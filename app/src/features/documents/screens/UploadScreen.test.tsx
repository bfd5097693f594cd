import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { encode } from "jpeg-js";
import { Dimensions } from "react-native";
import { getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { queryClient } from "@/data/api/cache";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { press, showScreen } from "../../../../test/showScreen";
import { DocumentView } from "../components/DocumentView";
import { PageViewer } from "../components/PageViewer";
import UploadScreen from "./UploadScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

afterEach(() => {
    stopApp();
});

const jpegOf = (page: number) =>
    encode({ width: 30 * page, height: 80, data: new Uint8Array(9600 * page) }).data;
const offered = (name: RegExp) => screen.queryByRole("button", { name }) !== null;
const reload = () => act(() => queryClient.invalidateQueries());

function serveLoan(handlers: Parameters<typeof fakeServer>[0], rights = ["own", "finances"]) {
    const conditions = ["Pay stub", "Contract"].map((title, index) => ({
        ...{ id: `c${index}`, loanId: "l", title, status: "open" },
        ...{ rejectReason: null, pages: 0, personal: index === 0 },
    }));
    const server = fakeServer({
        "GET /loans/:id": () => ({ id: "l", status: "processing", rights, borrowerName: "Maya" }),
        "GET /loans/:id/thread": () => ({}),
        "GET /loans/:id/deliveries": () => ({ items: [], nextCursor: null }),
        "GET /loans/:id/conditions": () => ({
            items: conditions.map((each) => ({ ...each })),
            nextCursor: null,
        }),
        "GET /loans/:id/documents": () => ({ items: [], nextCursor: null }),
        ...handlers,
    });
    return { ...server, conditions };
}

/** Chooses a PDF, which the server refuses once. `meanwhile` changes the conditions before it does. */
async function chooseRefused(code: string, meanwhile: (conditions: any[]) => unknown = () => {}) {
    const forms: string[][] = [];
    const { conditions } = serveLoan({
        "POST /documents"({ body }) {
            if (forms.push(["conditionId", "longFile"].map((name) => body.getAll(name)[0])) > 1)
                return {};
            meanwhile(conditions);
            throw refuse(409, code, "No.");
        },
    });
    await signInAs();
    const picked = new File(Paths.cache, "picked");
    picked.write("%PDF-1.7 %%EOF");
    jest.mocked(getDocumentAsync).mockResolvedValue({
        assets: [{ uri: picked.uri, name: "stub" }],
    } as never);
    showScreen(<UploadScreen loanId="l" conditionId="c0" />);
    await press("Choose file");
    await screen.findByText(/^Failed\. No\./);
    await reload();
    async function sent() {
        await waitFor(() => expect(screen.queryByText("stub.pdf")).not.toBeOnTheScreen());
        return forms[1];
    }
    return { conditions, sent };
}

test("a PDF that is too long is offered to go as a loan document, and not to be tried again", async () => {
    const { sent } = await chooseRefused("too_many_pages");
    expect(offered(/^Retry/)).toBe(false);
    await press("Send as a loan document: stub.pdf");
    expect(await sent()).toEqual(["c0", "true"]);
});

test("a file for a cleared condition can be tried again only once that is reopened", async () => {
    const { sent, conditions } = await chooseRefused(
        "condition_cleared",
        ([stub]) => (stub.status = "cleared"),
    );
    await screen.findByText("Cleared");
    expect(offered(/^Retry/)).toBe(false);
    conditions[0].status = "open";
    await reload();
    await press("Retry: stub.pdf");
    expect(await sent()).toEqual(["c0", undefined]);
});

test("a file whose condition was removed goes for another", async () => {
    const { sent } = await chooseRefused("not_found", (conditions) => conditions.shift());
    await screen.findByText("This is no longer on the list");
    expect(offered(/^Retry/)).toBe(false);
    await press("Send for another item: stub.pdf");
    await press(/^Contract/);
    expect(await sent()).toEqual(["c1", undefined]);
});

test("an agent is not asked for a file whose purpose they cannot read", async () => {
    serveLoan({}, ["follow"]);
    await signInAs(testUser("agent"));
    showScreen(<UploadScreen loanId="l" />);
    await screen.findByText("Contract");
    expect(screen.queryByText("Pay stub")).toBeNull();
    showScreen(<UploadScreen loanId="l" conditionId="c0" />);
    await screen.findByText(/between the borrower and the lender/);
    expect(offered(/Scan|Choose file/)).toBe(false);
});

test("receipt can be confirmed only once every page was drawn", async () => {
    let failing = true;
    const recipients = [{ who: "borrower", step: "receipt", copies: [] }];
    serveLoan({
        "GET /loans/:id/signing": () => ({
            ...{ isOpen: true, you: "borrower", borrowers: [] },
            sendings: [{ sendingId: "d", documentId: "d", asks: "receipt", recipients }],
        }),
        "GET /documents/:id/pages/:page": ({ params }) =>
            failing && params.page === "2"
                ? Promise.reject(refuse(500))
                : new Uint8Array(jpegOf(1)).buffer,
    });
    await signInAs();
    const estimate = {
        ...{ id: "d", loanId: "l", name: "LE", pages: 2, notice: "loan_estimate" },
        ...{ status: "uploaded", uploaderRole: "officer", createdAt: "2027-01-06T15:00:00.000Z" },
    };
    showScreen(<DocumentView document={estimate as never} onDecided={() => {}} />);
    const confirmation = await screen.findByRole("button", { name: "Confirm receipt" });
    fireEvent(await screen.findByLabelText("LE, page 1"), "load");
    await press("Next page");
    await screen.findByText("The server said no.");
    expect(confirmation).toBeDisabled();
    failing = false;
    await press("Try again");
    const second = await screen.findByLabelText("LE, page 2");
    expect(confirmation).toBeDisabled();
    fireEvent(second, "load");
    expect(confirmation).toBeEnabled();
});

test("a file's name is not said twice, and in large text what heads it waits in a sheet", async () => {
    serveLoan({ "GET /documents/:id/pages/:page": () => new Uint8Array(jpegOf(1)).buffer });
    await signInAs();
    const scan = {
        ...{
            id: "d",
            loanId: "l",
            conditionId: "c0",
            name: "Pay_stub.pdf",
            pages: 1,
            notice: null,
        },
        ...{ status: "accepted", uploaderRole: "officer", createdAt: "2027-01-06T15:00:00.000Z" },
    };
    const window = Dimensions.get("window");
    const scaleText = (fontScale: number) =>
        act(() => Dimensions.set({ window: { ...window, fontScale } }));
    scaleText(1);
    showScreen(<DocumentView document={scan as never} />);
    await screen.findByText("Pay stub");
    expect(screen.queryByText(/Pay_stub/)).toBeNull();
    expect(screen.getByText(/^From /)).toBeTruthy();

    scaleText(2);
    expect(screen.queryByText(/^From /)).toBeNull();
    await press("Details");
    await screen.findByText(/^From /);
    scaleText(window.fontScale);
});

test("the viewer turns pages, which stay in memory, and zooms on a pinch", async () => {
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
    fireEvent(frame, "layout", { nativeEvent: { layout: { width: 324, height: 900 } } });
    expect(page).toHaveStyle({ width: 300 });
    const { handlers } = getByGestureTestId("pinch") as any;
    act(() => handlers.onStart());
    act(() => handlers.onUpdate({ scale: 2 }));
    expect(page).toHaveStyle({ width: 600 });
});
