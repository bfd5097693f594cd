import { type ReactElement, useEffect } from "react";
import { BackHandler, Platform } from "react-native";
import { StackHeader, type StackHeaderProps } from "@/components/Headers";
import { Screen, type ScreenBodyProps } from "@/components/Screen";

/** A later step of signing in. There is no navigator yet, so it handles Android's Back itself. */
export function StepScreen({
    title,
    onBack,
    ...body
}: StackHeaderProps & ScreenBodyProps): ReactElement {
    useEffect(() => {
        if (Platform.OS !== "android") return undefined;
        const listener = BackHandler.addEventListener("hardwareBackPress", () => {
            onBack();
            return true;
        });
        return () => listener.remove();
    }, [onBack]);
    return <Screen {...body} header={<StackHeader title={title} onBack={onBack} />} />;
}
