import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { isAvailableAsync, sendSMSAsync } from "expo-sms";
import type { ReactElement } from "react";
import { Linking, Share } from "react-native";
import { ConfirmHost } from "@/components/confirm";
import { signOut } from "@/data/session/signIn";
import { haptic } from "@/device/feel/haptics";
import { letterBytes } from "../storage/letterCopies";
import { fakeServer, signInAs, stopApp, testUser } from "../../../../test/fakeServer";
import { phone, setConnected } from "../../../../test/phone";
import { press, showScreen } from "../../../../test/showScreen";
import ClientsScreen from "@/features/partners/screens/ClientsScreen";
import LetterScreen from "./LetterScreen";
import LettersScreen from "./LettersScreen";

jest.mock("expo-sms", () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));
jest.mock("react-native-pdf", () => ({ __esModule: true, default: "Pdf" }));
jest.mock("@/navigation/navigate");
jest.mock("@/device/feel/haptics");

const PDF = Uint8Array.of(0x25, 0x50, 0x44, 0x46, 0x00, 0xff, 0x80);
const LETTER = {
    ...{ id: "A", loanId: "L", price: 380_000, downPayment: 38_000, address: null },
    ...{ status: "issued", standing: "valid", expiresOn: "2199-01-01", voidedAt: null },
};
const pageOf = (...items: object[]) => ({ items, nextCursor: null });

async function show(content: ReactElement, handlers = {}) {
    fakeServer({
        "GET /loans/:id": () => ({
            ...{
                id: "L",
                status: "processing",
                purpose: "purchase",
                program: "fha",
                rights: ["follow"],
            },
            downPayment: 38_000,
        }),
        "GET /loans/:id/letter-limits": () => ({
            ...{ maxPrice: 400_000, minDown: null, days: 90, expiresOn: "2199-01-01" },
            bands: [{ upTo: 556_010, leastPercent: 3.5 }],
            timeZone: "America/Chicago",
        }),
        "GET /loans/:id/letters": () => pageOf(),
        "GET /letters/:id": () => LETTER,
        "GET /letters/:id/pdf": () => PDF.buffer,
        ...handlers,
    });
    await signInAs(testUser("agent"));
    showScreen(
        <>
            {content}
            <ConfirmHost />
        </>,
    );
}

afterEach(() => act(async () => stopApp()));

test("a price becomes a PDF in the share sheet, whose plain copy is gone by sign-out", async () => {
    const asked = jest.fn((_call) => LETTER);
    let offered = new Uint8Array();
    jest.mocked(shareAsync).mockImplementationOnce(async (uri) => {
        offered = new File(uri).bytesSync();
    });
    await show(<LettersScreen loanId="L" request />, { "POST /loans/:id/letters": asked });
    const price = await screen.findByLabelText("Purchase price");
    fireEvent.changeText(price, "400000.01");
    await screen.findByText("The price is above the approved $400,000.");
    fireEvent.changeText(price, "380k");
    const down = screen.getByLabelText("Down payment");
    fireEvent.changeText(down, "0");
    await screen.findByText("An instant letter in this program needs at least 3.5% down.");
    fireEvent.changeText(down, "38000");
    await press("Get letter");
    await press("Share the $380,000 letter");
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());

    expect(haptic).toHaveBeenCalledWith("success");
    expect(asked.mock.calls[0][0].body).toMatchObject({ price: 380_000, downPayment: 38_000 });
    const [uri, options] = jest.mocked(shareAsync).mock.calls[0];
    expect([uri.split("/").at(-1), options?.mimeType]).toEqual([
        "Pre-approval-380000.pdf",
        "application/pdf",
    ]);
    expect([...offered]).toEqual([...PDF]);
    screen.unmount();
    await signOut();
    expect(new File(uri).exists).toBe(false);
});

test("the viewer gets a local file that goes with it, and the letter stays offline, encrypted", async () => {
    await show(<LetterScreen loanId="L" letterId="A" />);
    const { props } = await waitFor(() => screen.UNSAFE_getByType("Pdf" as never));
    expect(props.trustAllCerts).toBe(false);
    expect([...(await new File(props.source.uri).bytes())]).toEqual([...PDF]);
    screen.unmount();
    await waitFor(() => expect(new File(props.source.uri).exists).toBe(false));

    setConnected(false);
    expect(await letterBytes(LETTER)).toEqual(PDF);
    expect([...phone.disk.values()].join()).not.toContain(btoa("%PDF").slice(0, 5));
});

test("a letter that expired while cached offers Renew in place of Share", async () => {
    const renewed = jest.fn(() => LETTER);
    await show(<LetterScreen loanId="L" letterId="A" />, {
        "GET /letters/:id": () => ({ ...LETTER, expiresOn: "2020-01-01" }),
        "POST /letters/:id/renew": renewed,
    });
    await press("Renew the $380,000 letter");
    expect(renewed).toHaveBeenCalledTimes(1);
    expect(screen.queryByRole("button", { name: /^Share/ })).toBeNull();
});

test("an invite goes by text, e-mail or the share sheet, with its link and code, and is cancelled only after a question", async () => {
    const link = "https://lender.example.com/app/invite/ABCD2345";
    const invite = { code: "ABCD2345", kind: "client", link, expiresAt: "2199-01-01T12:00:00Z" };
    const cancelled = jest.fn(() => ({ ok: true }));
    await show(<ClientsScreen />, {
        "GET /clients": () => pageOf(),
        "GET /partnerships": () => pageOf(),
        "GET /invites": () => pageOf(),
        "POST /invites": () => invite,
        "DELETE /invites/:code": cancelled,
    });
    const mail = jest.spyOn(Linking, "openURL").mockResolvedValue(true);
    const share = jest.spyOn(Share, "share").mockResolvedValue({ action: "sharedAction" });
    await press("Invite your first client");
    await press("Make invite code");
    await press("Text");
    await screen.findByText(/can't send texts/);

    jest.mocked(isAvailableAsync).mockResolvedValue(true);
    for (const way of ["Text", "E-mail", "Share"]) await press(way);
    const message = expect.stringContaining(`${link} or enter the code ABCD-2345`);
    expect(sendSMSAsync).toHaveBeenCalledWith([], message);
    expect(share).toHaveBeenCalledWith({ message });
    expect(decodeURIComponent(mail.mock.calls[0][0])).toEqual(message);

    await press("Cancel this invite");
    expect(cancelled).not.toHaveBeenCalled();
    await press("Cancel invite");
    expect(cancelled).toHaveBeenCalledTimes(1);
});
