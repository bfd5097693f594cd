import { act, screen, waitFor } from "@testing-library/react-native";
import { File } from "expo-file-system";
import { showScreen } from "../../../test/showScreen";
import { PdfView } from "./PdfView";

jest.mock("react-native-pdf", () => ({ __esModule: true, default: "Pdf" }));

const PDF = new TextEncoder().encode("%PDF-1.7 %%EOF");

test("a PDF that the viewer cannot draw says what to do, and its copy goes with the screen", async () => {
    showScreen(<PdfView bytes={PDF} label="The letter" />);
    const { props } = await waitFor(() => screen.UNSAFE_getByType("Pdf" as never));
    expect(new File(props.source.uri).textSync()).toBe("%PDF-1.7 %%EOF");
    act(() => props.onError(new Error("Load pdf failed")));
    screen.getByText(/Share it to open it elsewhere/);
    screen.unmount();
    await waitFor(() => expect(new File(props.source.uri).exists).toBe(false));
});

test("a phone with no room for the copy says the same", async () => {
    jest.spyOn(File.prototype, "write").mockImplementationOnce(() => {
        throw new Error("ENOSPC");
    });
    showScreen(<PdfView bytes={PDF} label="The letter" />);
    await screen.findByText(/Share it to open it elsewhere/);
});
