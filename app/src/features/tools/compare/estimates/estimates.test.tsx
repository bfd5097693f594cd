import { EXAMPLE_RATE_SHEET } from "@mortgage/core/finance/programs/rateSheet";
import {
    type SampleChanges,
    sampleForm,
    samplePage,
} from "@mortgage/core/reading/estimates/samples";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { launchImageLibraryAsync } from "expo-image-picker";
import { ActionSheetIOS, Platform } from "react-native";
import { fakeServer, signInAs, stopApp } from "../../../../../test/fakeServer";
import { camera } from "../../../../../test/nativeCamera";
import { paint } from "../../../../../test/nativeImages";
import { press, showScreen, type } from "../../../../../test/showScreen";
import { keepCalculatorDraft } from "../../storage/calculatorDrafts";
import CompareScreen from "../CompareScreen";

jest.mock("@/navigation/navigate");
jest.mock("@/components/toast");
jest.mock("expo-camera", () => require("../../../../../test/nativeCamera"));
jest.mock("expo-image-manipulator", () => require("../../../../../test/nativeImages"));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-picker", () => ({
    launchImageLibraryAsync: jest.fn(),
    UIImagePickerPreferredAssetRepresentationMode: { Compatible: "compatible" },
}));

afterEach(() => act(async () => stopApp()));

const page = (...items) => ({ items, nextCursor: null });

function filesUnder(folder: Directory): string[] {
    return folder
        .list()
        .flatMap((each) => (each instanceof Directory ? filesUnder(each) : each.uri));
}

/** iOS reaches photos through its own picker, and Android through the one for files. */
function offerPhotos(count: number) {
    const folder = new Directory(
        Paths.cache,
        Platform.OS === "ios" ? "ImagePicker" : "DocumentPicker",
    );
    folder.create({ idempotent: true });
    const assets = Array.from({ length: count }, (_, at) => {
        const file = new File(folder, `${at}.jpg`);
        file.write(Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, at));
        return { uri: file.uri, name: file.name, fileName: file.name };
    });
    jest.mocked(ActionSheetIOS.showActionSheetWithOptions).mockImplementation(
        ({ options }, choose) => choose(options.indexOf("Photos")),
    );
    jest.mocked(
        Platform.OS === "ios" ? launchImageLibraryAsync : getDocumentAsync,
    ).mockResolvedValue({ assets } as never);
}

test("three photos become a column in place of a fourth loan, leave no file, and reopen with the scenario", async () => {
    const refinance: SampleChanges = { payoff: 300_000 };
    const photos = sampleForm(refinance).map((rows) => samplePage(rows, 0.85));
    const saved = [];
    fakeServer({
        "GET /rate-sheet": () => EXAMPLE_RATE_SHEET,
        "GET /loans": () => page(),
        "GET /scenarios": () => page(...saved),
        "PUT /scenarios/:id": ({ params, body }) =>
            (saved[0] = { ...params, ...body, createdAt: "2027-01-06" }),
        "POST /estimates/read": () => ({ pages: [photos.pop()] }),
    });
    await signInAs();
    const choices = ["conventional30", "fha", "conventional15", "arm5_6"].map((program) => ({
        program,
    }));
    await keepCalculatorDraft("compare", {
        purpose: "purchase",
        price: 500_000,
        downPayment: 50_000,
        downPercent: 10,
        choices,
    } as never);
    showScreen(<CompareScreen />);
    offerPhotos(3);
    await press("Add a lender's estimate");
    await press("Choose PDF or photos");
    await screen.findByText("Check the figures");
    expect([...filesUnder(Paths.cache), ...filesUnder(Paths.document)]).toEqual([]);

    await type("Its property value", "400000");
    await type("Interest rate", "6.5");
    await press("Add to the comparison");
    await screen.findByText(/^This doesn't follow from the amount and rate/);
    await type("Interest rate", "6.375");
    await press("Add to the comparison");
    await screen.findByRole("button", { name: /^Juniper Bank \$.*Change$/ });
    await press("Save scenario");
    await press("Save");
    await waitFor(() => expect(saved).toHaveLength(1));
    const same = { downPayment: 40_000, lenderFees: 1150 };
    expect(saved[0].inputs).toMatchObject({
        ...{ purpose: "refinance", price: 400_000 },
        options: [same, same, same, { ...same, rate: 6.375, printed: { cashToClose: -50_145 } }],
    });

    screen.unmount();
    showScreen(<CompareScreen scenarioId={saved[0].id} />);
    await press(/^Juniper Bank \$.*Change$/);
    await screen.findByDisplayValue("2,245.93");
});

test("pages are photographed, one is taken again, and they are read as one form with no file left", async () => {
    const pages = sampleForm().map((rows) => samplePage(rows, 0.85));
    const sent: string[] = [];
    fakeServer({
        "GET /rate-sheet": () => EXAMPLE_RATE_SHEET,
        "GET /loans": () => page(),
        "GET /scenarios": () => page(),
        "POST /estimates/read": ({ body }) => ({
            pages: [pages[sent.push(body.getAll("file")[0].name) - 1]],
        }),
    });
    await signInAs();
    showScreen(<CompareScreen />);
    await press("Add a lender's estimate");
    await press("Photograph its pages");
    fireEvent(await screen.findByTestId("stage"), "layout", {
        nativeEvent: { layout: { width: 350, height: 400 } },
    });
    async function photograph(then: RegExp) {
        const bitmap = paint(45, 60, () => [30, 30, 30, 255]);
        camera.takePictureAsync.mockResolvedValueOnce({ bitmap, release: jest.fn() });
        await press("Take photo");
        await screen.findByText(then);
    }
    camera.takePictureAsync.mockRejectedValueOnce(new Error("The camera is busy"));
    await press("Take photo");
    await screen.findByText(/^That photo didn't work/);
    await photograph(/^1 page taken/);
    await photograph(/^2 pages taken/);
    await press("Take it again");
    await screen.findByText(/^1 page taken/);
    await photograph(/^2 pages taken/);
    await press("Read 2 pages");

    await screen.findByText(/^Page 3 wasn't found/);
    screen.getByDisplayValue("6.375");
    expect(new Set(sent).size).toBe(2);
    expect([...filesUnder(Paths.cache), ...filesUnder(Paths.document)]).toEqual([]);
});
