import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { QueryClientProvider } from "@tanstack/react-query";
import { act, fireEvent, render, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { decode } from "jpeg-js";
import { AppState, Linking, Text } from "react-native";
import { ConfirmHost } from "@/components/confirm";
import { queryClient } from "@/data/api/cache";
import { navigate, navigationRef } from "@/navigation/navigate";
import { fakeServer, signInAs, stopApp } from "../../../../test/fakeServer";
import { camera, CameraView } from "../../../../test/nativeCamera";
import { type Bitmap, images, paint, pixel } from "../../../../test/nativeImages";
import ScanScreen from "./ScanScreen";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-image-manipulator", () => require("../../../../test/nativeImages"));
jest.mock("expo-camera", () => require("../../../../test/nativeCamera"));

const TARGET = { loanId: "loan-1", conditionId: "condition-1" };
const Stack = createNativeStackNavigator();

/** An upright page on a dark desk, with a red mark at its top left. */
function photo(light = 1) {
    const bitmap = paint(450, 600, (x, y) => {
        const onPage = x > 90 && x < 360 && y > 120 && y < 480;
        const isPrint = x > 120 && x < 330 && y > 190 && y < 450 && y % 12 < 3 && x % 6 < 3;
        const isMark = x > 105 && x < 135 && y > 135 && y < 165;
        const colour = !onPage
            ? [50, 40, 30]
            : isMark
              ? [220, 0, 0]
              : isPrint
                ? [20, 20, 20]
                : [235, 235, 235];
        return [...colour.map((value) => value * light), 255];
    });
    // As some phones do, it turned the pixels and still reports the sensor's size and orientation.
    return { bitmap, width: 600, height: 450, exif: { Orientation: 6 }, release: jest.fn() };
}

const filesIn = (folder: Directory): File[] =>
    folder.list().flatMap((entry) => (entry instanceof File ? [entry] : filesIn(entry)));
const button = (name: string) => screen.findByRole("button", { name, disabled: false });
const tap = (control: any) => act(async () => void fireEvent.press(control));
const press = async (name: string) => tap(await button(name));

async function cameraStarts() {
    const layout = { width: 350, height: 500 };
    fireEvent(await screen.findByTestId("stage"), "layout", {
        nativeEvent: { layout },
    });
    return button("Take photo");
}
const takePhoto = async () => tap(await cameraStarts());

async function openScan(pagesUsed = 0) {
    const sent: { image: Bitmap; corners: number[][]; name: string }[] = [];
    fakeServer({
        "GET /loans/:id": () => ({ id: TARGET.loanId, status: "processing", rights: ["own"] }),
        "GET /loans/:id/conditions": () => ({
            items: [{ id: TARGET.conditionId, title: "Pay stub", pages: pagesUsed }],
        }),
        async "POST /documents"({ body }) {
            const [file, corners] = ["file", "corners"].map((name) => body.getAll(name)[0]);
            const bytes = await new File(file.uri).bytes();
            sent.push({
                name: file.name,
                corners: corners && JSON.parse(corners),
                image: corners && decode(bytes),
            });
            return {};
        },
    });
    await signInAs();
    render(
        <QueryClientProvider client={queryClient}>
            <NavigationContainer ref={navigationRef}>
                <Stack.Navigator screenOptions={{ headerShown: false }}>
                    <Stack.Screen name="Upload">{() => <Text>The condition</Text>}</Stack.Screen>
                    <Stack.Screen name="Scan">{() => <ScanScreen {...TARGET} />}</Stack.Screen>
                    <Stack.Screen name="Notifications">{() => null}</Stack.Screen>
                </Stack.Navigator>
            </NavigationContainer>
            <ConfirmHost />
        </QueryClientProvider>,
    );
    await act(async () => navigate("Scan", TARGET));
    return sent;
}

const isClosed = () => waitFor(() => expect(navigationRef.getCurrentRoute()?.name).toBe("Upload"));

beforeEach(() => {
    for (const file of [...filesIn(Paths.document), ...filesIn(Paths.cache)]) file.delete();
    camera.granted = true;
    camera.takePictureAsync.mockReset().mockImplementation(async () => photo());
});
afterEach(() => act(async () => stopApp()));

test("a photo whose pixels are already upright goes up cropped and is not turned again", async () => {
    const sent = await openScan();
    await takePhoto();
    await press("Upload 1 page");
    await waitFor(() => expect(sent).toHaveLength(1));

    expect(camera.takePictureAsync).toHaveBeenCalledWith(
        expect.objectContaining({ pictureRef: true, exif: false }),
    );
    const [{ image, corners, name }] = sent;
    expect([image.width / 281, image.height / 375]).toEqual([
        expect.closeTo(1, 1),
        expect.closeTo(1, 1),
    ]);
    expect(pixel(image, 35, 37)[1]).toBeLessThan(60);
    expect(corners[0]).toEqual([expect.closeTo(0.02, 2), expect.closeTo(0.02, 2)]);
    expect(name).toBe("Scanned page 1.jpg");
    expect(images.steepestShrink).toBeLessThanOrEqual(2);
    expect(images.unreleased.size).toBe(0);
    expect((await camera.takePictureAsync.mock.results[0].value).release).toHaveBeenCalled();
    await isClosed();
    await waitFor(() => expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]));
});

test("the camera is off while another screen covers it", async () => {
    await openScan();
    await cameraStarts();
    await act(async () => navigate("Notifications"));
    expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
    await act(async () => navigationRef.goBack());
    await press("Take photo");
    expect(await button("Upload 1 page")).toBeOnTheScreen();
});

test("a waiting page is on the phone only encrypted, and is thrown away only after a question", async () => {
    await openScan();
    await takePhoto();
    await button("Upload 1 page");
    expect(filesIn(Paths.cache)).toEqual([]);
    const kept = await Promise.all(filesIn(Paths.document).map((file) => file.bytes()));
    expect(kept.map((bytes) => Buffer.from(bytes).includes("JFIF"))).toEqual([false, false]);

    await press("Go back");
    await isClosed();
    await act(async () => navigate("Scan", TARGET));
    await press("Discard this scan");
    await press("Keep");
    expect(filesIn(Paths.document)).toHaveLength(2);
    await press("Discard this scan");
    await press("Discard");
    await isClosed();
    expect(filesIn(Paths.document)).toEqual([]);
});

test("a dark page is pointed out, a failed retake keeps it, and a good one replaces it", async () => {
    camera.takePictureAsync
        .mockResolvedValueOnce(photo(0.2))
        .mockRejectedValueOnce(new Error("Camera closed"));
    await openScan(19);
    await takePhoto();
    await screen.findByText("This page looks dark");
    expect(screen.getByRole("button", { name: "Add page" })).toBeDisabled();
    await press("Retake");
    await takePhoto();
    await screen.findByText(/couldn't be kept/);
    expect(filesIn(Paths.document)).toHaveLength(2);
    await takePhoto();
    await button("Upload 1 page");
    expect(screen.queryByText("This page looks dark")).toBeNull();
    expect(filesIn(Paths.document)).toHaveLength(2);
});

describe("Acceptance check 12: with the camera denied", () => {
    beforeEach(() => void (camera.granted = false));

    test("Settings opens, and the camera starts on coming back with it allowed", async () => {
        const listeners: ((state: any) => void)[] = [];
        jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
            listeners.push(listener);
            return { remove() {} };
        });
        await openScan();
        await press("Open Settings");
        expect(Linking.openSettings).toHaveBeenCalled();
        camera.granted = true;
        await act(async () => listeners.forEach((listener) => listener("active")));
        expect(await cameraStarts()).toBeOnTheScreen();
    });

    test("a file can be chosen instead", async () => {
        const sent = await openScan();
        const file = new File(Paths.cache, "stub.pdf");
        file.write("%PDF-1.7 %%EOF");
        jest.mocked(getDocumentAsync).mockResolvedValue({
            assets: [{ uri: file.uri, name: "stub.pdf" }],
        } as never);
        await press("Choose file");
        await isClosed();
        await waitFor(() => expect(sent).toMatchObject([{ name: "stub.pdf" }]));
    });
});
