import { useRoute } from "@react-navigation/native";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { encode } from "jpeg-js";
import ReviewScreen from "@/features/documents/screens/ReviewScreen";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { press, showScreen } from "../../../test/showScreen";

afterEach(() => {
    stopApp();
});

const page = encode({ width: 30, height: 40, data: new Uint8Array(4800) }).data;
const listOf = (items: object[]) => ({ items, nextCursor: null, total: items.length });

function Queue() {
    return <ReviewScreen {...useRoute().params} />;
}

async function showQueue() {
    const files = ["Stub", "Statement"].map((name) => ({
        ...{ id: name, name, loanId: `loan-${name}`, conditionId: null, notice: null, pages: 1 },
        ...{ status: "uploaded", uploaderRole: "borrower", createdAt: "2027-01-06T15:00:00.000Z" },
    }));
    const fileOf = (id: string) => files.find((each) => each.id === id)!;
    const change = (id: string, status: string) => ({ ...Object.assign(fileOf(id), { status }) });
    const faults: { undo?: object } = {};
    fakeServer({
        "GET /review-queue": () =>
            listOf(
                files.filter(({ status }) => status === "uploaded").map((each) => ({ ...each })),
            ),
        "GET /documents/:id": ({ params }) => ({ ...fileOf(params.id) }),
        "GET /documents/:id/pages/:page": () => new Uint8Array(page).buffer,
        "GET /loans/:id": ({ params }) => ({ ...params, status: "processing", rights: ["manage"] }),
        "GET /loans/:id/conditions": () => listOf([]),
        "POST /documents/:id/review": ({ params, body }) => change(params.id, `${body.decision}ed`),
        "POST /documents/:id/review/undo": ({ params }) =>
            faults.undo ? Promise.reject(faults.undo) : change(params.id, "uploaded"),
    });
    await signInAs(testUser("officer"));
    showScreen(<Queue />);
    return { faults, statuses: () => files.map(({ status }) => status) };
}

test("a verdict opens the next file, which cannot be accepted unseen, and undo goes back", async () => {
    const { faults, statuses } = await showQueue();
    const accept = () => screen.getByRole("button", { name: "Accept" });
    fireEvent(await screen.findByLabelText("Stub, page 1"), "load");
    await waitFor(() => expect(accept()).toBeEnabled());
    await press("Accept");
    await screen.findByLabelText("Statement, page 1");
    expect(accept()).toBeDisabled();

    await press("Reject");
    await press("Out of date", "radio");
    await press("Reject file");
    await screen.findByText("Nothing left to review");
    expect(statuses()).toEqual(["accepted", "rejected"]);

    await press("Undo reject: Statement");
    await screen.findByLabelText("Statement, page 1");
    faults.undo = refuse(409, "cannot_undo");
    await press("Undo accept: Stub");
    await waitFor(() => expect(screen.queryByRole("button", { name: /^Undo/ })).toBeNull());
    expect(screen.getByLabelText("Statement, page 1")).toBeOnTheScreen();
    expect(statuses()).toEqual(["accepted", "uploaded"]);
});
