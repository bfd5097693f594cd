import { act, renderHook } from "@testing-library/react-native";
import { Dimensions, Platform } from "react-native";
import { usePhotoShape } from "./cameraPlatform";

const sized = (width: number, height: number) => ({ width, height, scale: 2, fontScale: 1 });

test("the viewfinder turns with the screen, so that iOS cuts nothing off the photo", () => {
    const { result } = renderHook(usePhotoShape);
    expect(result.current).toBe(3 / 4);
    act(() => Dimensions.set({ window: sized(844, 390), screen: sized(844, 390) }));
    expect(result.current).toBe(4 / 3);
    // A narrow window beside another app, on a tablet that lies sideways.
    act(() => Dimensions.set({ window: sized(375, 820), screen: sized(1180, 820) }));
    expect(result.current).toBe(4 / 3);
});

test("an upright iPad's is square, since it may be upside down", () => {
    Dimensions.set({ window: sized(820, 1180), screen: sized(820, 1180) });
    const isIos = Platform.OS === "ios";
    const pad = isIos ? jest.spyOn(Platform as never, "isPad", "get") : undefined;
    pad?.mockReturnValue(true as never);
    expect(renderHook(usePhotoShape).result.current).toBe(isIos ? 1 : 3 / 4);
    pad?.mockRestore();
});
