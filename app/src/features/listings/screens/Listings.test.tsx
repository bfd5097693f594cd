import { act, screen } from "@testing-library/react-native";
import { Image } from "react-native";
import { queryClient } from "@/data/api/cache";
import { navigate } from "@/navigation/navigate";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { setConnected } from "../../../../test/phone";
import { press, showScreen } from "../../../../test/showScreen";
import { searchFor } from "../hooks/useListings";
import ListingScreen from "./ListingScreen";
import ListingsScreen from "./ListingsScreen";

jest.mock("@/navigation/navigate");

const HOME = {
    ...{ id: "H", address: "12 Oak St", city: "Kent", state: "OH", zip: "44240", price: 300_000 },
    ...{ beds: 3, baths: 0, sqft: null, type: "house", status: "active" },
    ...{ photoUrl: "/listing-photos/H/1", listedAt: null, priceCut: null },
};
const pageOf = (...items: object[]) => ({ items, nextCursor: null });

afterEach(() => act(async () => stopApp()));

test("only our own server is asked for a photo, whatever a kept result names", async () => {
    const outside = ["https://127.0.0.2/1.jpg", "//127.0.0.2/1.jpg"].map((photoUrl) => ({
        ...{ ...HOME, id: photoUrl, address: "1 Elm St", photoUrl },
    }));
    fakeServer({ "GET /listings": () => pageOf(HOME, ...outside) });
    await signInAs();
    showScreen(<ListingsScreen />);
    await screen.findByText(/12 Oak St/);
    expect(screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri)).toEqual([
        expect.stringMatching(/\/listing-photos\/H\/1$/),
    ]);
});

test("a search that hangs shows no other town's homes, and offline the last ones come with their time", async () => {
    fakeServer({
        "GET /listings": ({ query }) => (query.location ? new Promise(() => {}) : pageOf(HOME)),
    });
    await signInAs();
    showScreen(<ListingsScreen />);
    await screen.findByText(/^Updated: Today, /);
    await act(async () => searchFor({ location: "Akron" }));
    await screen.findByRole("button", { name: "Save search" });
    expect(screen.queryByText(/12 Oak St/)).toBeNull();

    await act(async () => searchFor({}));
    await screen.findByText(/12 Oak St/);
    await act(async () => setConnected(false));
    await screen.findByText(/^Anywhere. Updated: Today, /);
});

test("an agent sees a home's payment, asks for a client's letter, and learns when it is sold", async () => {
    let isSold = false;
    const client = (name: string, status: string, purpose = "purchase") => ({
        ...{ id: name, name, loan: { id: `${name}'s`, status, purpose } },
    });
    fakeServer({
        "GET /listings/:id": () => (isSold ? Promise.reject(refuse(404)) : HOME),
        "GET /clients": () =>
            pageOf(
                client("Ann", "processing"),
                client("Bo", "closed"),
                client("Cy", "approved", "refinance"),
            ),
    });
    await signInAs(testUser("agent"));
    showScreen(<ListingScreen listingId="H" />);
    // $240,000 at 6.5% for 30 years, $275 of tax and $150 of insurance.
    await screen.findByText("$1,941.96");
    expect(screen.getByText("3 beds · House")).toBeTruthy();
    await press("Request letter");
    await screen.findByText("Ann");
    expect(screen.queryByText(/^(Bo|Cy)$/)).toBeNull();
    await press("Ann");
    expect(navigate).toHaveBeenCalledWith("Letters", {
        ...{ loanId: "Ann's", request: true, price: 300_000 },
        ...{ street: "12 Oak St", city: "Kent", state: "OH", zip: "44240" },
    });

    isSold = true;
    await act(() => queryClient.invalidateQueries());
    await screen.findByText("This home is no longer listed");
});
