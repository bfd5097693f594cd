import type { ReactElement } from "react";
import { StackHeader, type StackHeaderProps } from "@/components/Headers";
import { Screen, type ScreenBodyProps } from "@/components/Screen";
import { useBackKey } from "@/device/system/backKey";

/** A later step of signing in. There is no navigator yet, so it handles Android's Back itself. */
export function StepScreen({
    title,
    subtitle,
    onBack,
    ...body
}: StackHeaderProps & ScreenBodyProps): ReactElement {
    useBackKey("screen", onBack);
    return (
        <Screen
            {...body}
            header={<StackHeader title={title} subtitle={subtitle} onBack={onBack} />}
        />
    );
}
