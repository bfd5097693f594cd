import { act, screen } from "@testing-library/react-native";
import { queryClient } from "@/data/api/cache";
import ContractFormScreen from "@/features/contract/screens/ContractFormScreen";
import DenyScreen from "@/features/pipeline/screens/DenyScreen";
import { fakeServer, signInAs, stopApp, testUser } from "../../../test/fakeServer";
import { pause, settle, showScreen, type } from "../../../test/showScreen";
import { typingOf } from "../contract/storage/typing";

const loan = {
    ...{ id: "L1", borrowerName: "Maya Okafor", status: "processing", purpose: "purchase" },
    ...{ price: 380_000, downPayment: 38_000, rights: ["manage", "decide"] },
};
const contracts = { waiting: null, current: null, earlier: [], revision: "1", today: "2027-01-06" };

/** The route's first reply is lost. It gives the way to have it asked again, and answered. */
async function lostAtFirst(route: string, reply: object) {
    let answer: ((reply: object) => void) | undefined;
    let tries = 0;
    fakeServer({
        "GET /loans/:id": () => loan,
        "GET /loans/:id/contract": () => contracts,
        [route]: () =>
            tries++ === 0
                ? Promise.reject(new Error("connection reset"))
                : new Promise((resolve) => (answer = resolve)),
    });
    await signInAs(testUser("officer"));
    return async () => {
        await settle(() => queryClient.invalidateQueries());
        await pause(100);
        await settle(() => answer!(reply));
        await pause(100);
    };
}

afterEach(() => act(stopApp));

test("a denial that was begun without the verified scores stays when they come", async () => {
    const reconnect = await lostAtFirst("GET /loans/:id/verified", { verified: {} });
    showScreen(<DenyScreen loanId="L1" />);
    await type(/^Another reason/, "The home is not habitable");
    await reconnect();
    expect(screen.getByLabelText(/^Another reason/)).toHaveDisplayValue(
        "The home is not habitable",
    );
});

test("an offer that was begun without its letter stays when that comes", async () => {
    const letter = { id: "T1", price: 390_000, downPayment: 39_000, address: null };
    const reconnect = await lostAtFirst("GET /letters/:id", letter);
    showScreen(<ContractFormScreen loanId="L1" letterId="T1" />);
    await type("City", "Dayton");
    await reconnect();
    expect(screen.getByLabelText("City")).toHaveDisplayValue("Dayton");
    expect(typingOf("L1")).toMatchObject({
        letterId: "T1",
        typed: { address: { city: "Dayton" } },
    });
});
