import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { queryClient } from "@/data/api/cache";
import { fakeServer, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { setConnected } from "../../../../test/phone";
import { press, showScreen, type } from "../../../../test/showScreen";
import { ContactCard } from "../components/ContactCard";
import ThreadScreen from "./ThreadScreen";

const officer = { ...testUser("officer"), name: "Dana Whitfield", phone: "6145550142" };
const agent = { ...testUser("agent"), name: "Luis Ortega" };

async function openThread(post, others = [agent, officer]) {
    const items = [];
    fakeServer({
        "GET /loans/:id/thread": () => ({ loanId: "L1", readers: [testUser(), ...others] }),
        "GET /loans/:id/messages": () => ({ items: [...items], nextCursor: null }),
        "POST /loans/:id/messages/read": () => ({ ok: true }),
        "POST /loans/:id/messages": ({ body }) => {
            const sentAt = "2027-01-06T15:00:00.000Z";
            items[0] = { ...body, id: "M1", loanId: "L1", senderId: "borrower-1", sentAt };
            return post(items[0]);
        },
    });
    await signInAs();
    showScreen(<ThreadScreen loanId="L1" />);
    await screen.findByText(/Dana .*will see this/);
    await screen.findByText("No messages yet");
    return items;
}

afterEach(() => act(stopApp));

test("a message written offline is pending, and shows once even if its reply never comes", async () => {
    const items = await openThread(() => new Promise(() => {}));
    act(() => setConnected(false));
    fireEvent.press(screen.getByRole("checkbox", { name: "Hide from agent" }));
    fireEvent.changeText(screen.getByLabelText("Message"), " About my pay ");
    fireEvent.press(screen.getByRole("button", { name: "Send" }));
    await screen.findByText("Hidden from agent · Waiting for a connection");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");

    act(() => setConnected(true));
    await waitFor(() =>
        expect(items).toMatchObject([{ body: "About my pay", hiddenFromAgent: true }]),
    );
    await act(() => queryClient.invalidateQueries());
    await screen.findByText(/^Hidden from agent · \d+:00/);
    expect(screen.getAllByText("About my pay")).toHaveLength(1);
});

test("what was queued or begun before sharing stays private, and the composer follows both ways", async () => {
    const others = [officer];
    const sent = [];
    await openThread((message) => (sent.push(message), message), others);
    const reload = () => act(() => queryClient.invalidateQueries());
    act(() => setConnected(false));
    await type("Message", "Queued");
    await press("Send");
    await type("Message", "Begun");

    others.unshift(agent);
    act(() => setConnected(true));
    await screen.findByText(/^Luis can now read this conversation/);
    await screen.findByText(/^Luis wasn't shown as a reader/);
    expect(screen.getByText("Only Dana will see this")).toBeOnTheScreen();
    await press("Send");
    await screen.findByText("Dana and Luis will see this");
    await type("Message", "Shared");
    await press("Send");
    await waitFor(() =>
        expect(sent.map(({ body, readers }) => [body, readers])).toEqual([
            ["Queued", [officer.id]],
            ["Begun", [officer.id]],
            ["Shared", [officer.id, agent.id]],
        ]),
    );

    others.shift();
    await reload();
    await screen.findByText("Only Dana will see this");
    expect(screen.queryByRole("checkbox")).toBeNull();
});

test("a message that is too long stays in the composer, with the reason", async () => {
    await openThread((message) => message);
    fireEvent.changeText(screen.getByLabelText("Message"), "x".repeat(4010));
    expect(screen.getByText(/Take out 10 of its 4010/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Send" })).toBeDisabled();
    await act(async () => {});
});

test("one tap calls or e-mails, and an address cannot add to the e-mail", () => {
    const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    render(<ContactCard contact={{ ...officer, email: "d?bcc=x@example.com" }} />);
    fireEvent.press(screen.getByRole("button", { name: "Call Dana Whitfield" }));
    fireEvent.press(screen.getByRole("button", { name: "E-mail Dana Whitfield" }));
    expect(open.mock.calls).toEqual([["tel:+16145550142"], ["mailto:d%3Fbcc%3Dx@example.com"]]);
});
