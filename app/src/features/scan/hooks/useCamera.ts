import { type ComponentProps, useRef, useState } from "react";
import type { ButtonProps } from "@/components/Button";
import { type Shutter, useCameraAccess, type Viewfinder } from "@/device/camera/camera";
import { type StudiedPhoto, studyPhoto } from "@/device/camera/pagePhoto";
import { useScreenInFront } from "@/device/system/screenInFront";

interface Camera {
    /** Why there is no picture. */
    obstacle?: "asking" | "denied" | "failed";
    retry: () => void;
    /** The last photo could not be taken or kept. */
    missed: boolean;
    viewfinder: Omit<ComponentProps<typeof Viewfinder>, "torch">;
    shutterButton: Pick<ButtonProps, "busy" | "disabled" | "onPress">;
}

export function useCamera(onPhoto: (photo: StudiedPhoto) => Promise<unknown>): Camera {
    const [access, askAgain] = useCameraAccess();
    const [state, setState] = useState<"starting" | "ready" | "taking" | "failed">("starting");
    const [missed, setMissed] = useState(false);
    const shutter = useRef<Shutter>(null);
    const inFront = useScreenInFront();
    if (!inFront && state === "ready") setState("starting");

    async function take(): Promise<void> {
        setState("taking");
        setMissed(false);
        try {
            await onPhoto(await studyPhoto(await shutter.current!.takePhoto()));
        } catch {
            setMissed(true);
        }
        setState("ready");
    }

    return {
        obstacle: access !== "granted" ? access : state === "failed" ? state : undefined,
        retry() {
            setState("starting");
            askAgain();
        },
        missed,
        viewfinder: {
            ref: shutter,
            on: inFront || state === "taking",
            onReady: () => setState("ready"),
            onFailure: () => setState("failed"),
        },
        shutterButton: { busy: state === "taking", disabled: state === "starting", onPress: take },
    };
}
