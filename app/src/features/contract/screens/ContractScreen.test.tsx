import { BLANK_TERMS } from "@mortgage/core/loan/contracts";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { queryClient } from "@/data/api/cache";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { press, settle, showScreen, type } from "../../../../test/showScreen";
import ContractScreen from "./ContractScreen";

const DECLINE = "POST /loans/:id/contract/decline";

const offer = (id: string, proposedByName = "Maya Okafor") => ({
    ...{ id, loanId: "L1", kind: "change", status: "proposed", proposedByName },
    address: { street: "27 Juniper Ln", city: "Austin", state: "TX", zip: "78745" },
    ...{ price: 380_000, downPayment: 38_000, closingDate: "2027-02-09" },
    ...BLANK_TERMS,
    ...{ documentIds: [], changed: [], createdAt: "2027-01-10T15:00:00Z" },
});

afterEach(() => act(stopApp));

async function show(waiting: { id: string } | null) {
    const current = { ...offer("C0"), status: "accepted", decidedAt: "2027-01-10T16:00:00Z" };
    const server = fakeServer({
        "GET /loans/:id": () => ({
            ...{ id: "L1", status: "processing", purpose: "purchase" },
            ...{ borrowerName: "Maya Okafor", rights: ["manage", "follow"] },
        }),
        "GET /loans/:id/contract": () => ({ current, waiting, earlier: [], revision: "1" }),
        [DECLINE]({ body }) {
            if (body.offerId !== waiting?.id) throw refuse(409, "changed", "It has changed.");
            return waiting;
        },
    });
    await signInAs(testUser("officer"));
    showScreen(<ContractScreen loanId="L1" />);
    async function anotherComesIn() {
        waiting = offer("C2", "Luis Ortega");
        await settle(() => queryClient.invalidateQueries());
        await screen.findByText(/^From Luis Ortega/);
    }
    return { server, anotherComesIn };
}

test("sending back an offer that changed meanwhile is refused once, and then goes through", async () => {
    const { server, anotherComesIn } = await show(offer("C1"));
    await press("Send back");
    await type("Reason", "Wrong price");
    await anotherComesIn();
    const send = () =>
        settle(() => fireEvent.press(screen.getAllByRole("button", { name: "Send back" }).at(-1)!));
    await send();
    await screen.findByText("It has changed.");
    await send();
    await waitFor(() =>
        expect(server.callsTo(DECLINE).map(({ body }) => body.offerId)).toEqual(["C1", "C2"]),
    );
});

test("why it fell through stays typed when someone else sends a change", async () => {
    const { anotherComesIn } = await show(null);
    await press("It fell through");
    await type("Reason", "The inspection");
    await anotherComesIn();
    expect(screen.getByDisplayValue("The inspection")).toBeOnTheScreen();
});
