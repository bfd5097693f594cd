import { type Ref, useEffect, useImperativeHandle, useState } from "react";

/** Stands in for expo-camera. */
export const camera = { granted: true, takePictureAsync: jest.fn() };

export const Camera = {
    requestCameraPermissionsAsync: async () => ({ granted: camera.granted }),
    getCameraPermissionsAsync: async () => ({ granted: camera.granted }),
};

export function CameraView({
    ref,
    onCameraReady,
}: {
    ref: Ref<unknown>;
    onCameraReady: () => unknown;
}): null {
    useImperativeHandle(ref, () => camera);
    const [ready] = useState(() => onCameraReady);
    useEffect(() => void ready(), [ready]);
    return null;
}
