import { act, fireEvent, render, renderHook, screen, waitFor } from "@testing-library/react-native";
import { Linking } from "react-native";
import { keyOf, queryClient } from "@/data/api/cache";
import { request } from "@/data/api/client";
import { keepFile } from "@/features/documents/storage/keptFiles";
import { useUnsentWarning } from "@/features/unsent/hooks/useUnsentWarning";
import { fakeServer, refuse, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { setConnected } from "../../../../test/phone";
import { press, showScreen, type } from "../../../../test/showScreen";
import { ContactCard } from "../components/ContactCard";
import { keepInComposer, sendMessage } from "../storage/composer";
import ThreadScreen from "./ThreadScreen";

const officer = { ...testUser("officer"), name: "Dana Whitfield", phone: "6145550142" };
const agent = { ...testUser("agent"), name: "Luis Ortega" };

async function openThread(post, others = [agent, officer]) {
    const items = [];
    fakeServer({
        "GET /loans/:id/thread": () => ({ loanId: "L1", readers: [testUser(), ...others] }),
        "GET /loans/:id/messages": () => ({ items: [...items], nextCursor: null }),
        "POST /documents": () => Promise.reject(refuse(400, "file_locked", "It needs a password.")),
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

test("the text of a refused attachment goes without it, or back to the composer, as private as it was", async () => {
    const items = await openThread((message) => message);
    async function sendLocked(body: string) {
        const file = await keepFile({ name: "w2.pdf", bytes: Buffer.from("%PDF-1.7 %%EOF") });
        await act(() =>
            sendMessage({ loanId: "L1", body, file, hiddenFromAgent: true, readers: [officer.id] }),
        );
        await screen.findByText(/It needs a password/);
        expect(screen.queryByRole("button", { name: /^Try again/ })).toBeNull();
    }
    await sendLocked("My W-2");
    await press(/^Send without the file/);
    await waitFor(() => expect(items).toMatchObject([{ body: "My W-2", hiddenFromAgent: true }]));

    await sendLocked("And last year's");
    await type("Message", "Thanks");
    await press(/^Change the file/);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("And last year's\nThanks");
    expect(screen.getByText("Only Dana will see this")).toBeOnTheScreen();
    expect(screen.queryByText("w2.pdf")).toBeNull();
});

test("signing out warns of a typed message, and not of a mere setting or a lost loan's", async () => {
    fakeServer();
    await signInAs(testUser("borrower", "borrower-2"));
    const { result } = renderHook(useUnsentWarning);
    await act(async () => keepInComposer("L1", { body: " ", hiddenFromAgent: true }));
    expect(result.current).toBeUndefined();
    await act(async () => keepInComposer("L1", { body: "Half a", hiddenFromAgent: true }));
    await waitFor(() =>
        expect(result.current).toMatch(/^1 message that you began has not been sent/),
    );

    await act(() =>
        queryClient.prefetchQuery({
            queryKey: keyOf("GET /loans/:id", { params: { id: "L1" } }),
            queryFn: () => request("GET /loans/:id", { params: { id: "L1" } }),
        }),
    );
    await waitFor(() => expect(result.current).toBeUndefined());
});

test("one tap calls or e-mails, and an address cannot add to the e-mail", () => {
    const open = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    render(<ContactCard contact={{ ...officer, email: "d?bcc=x@example.com" }} />);
    fireEvent.press(screen.getByRole("button", { name: "Call Dana Whitfield" }));
    fireEvent.press(screen.getByRole("button", { name: "E-mail Dana Whitfield" }));
    expect(open.mock.calls).toEqual([["tel:+16145550142"], ["mailto:d%3Fbcc%3Dx@example.com"]]);
});
