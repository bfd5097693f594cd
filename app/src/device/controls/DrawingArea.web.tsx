import type { PointerEvent, ReactElement } from "react";
import type { DrawingAreaProps } from "./DrawingArea";

function placeOf({ currentTarget, clientX, clientY }: PointerEvent): [number, number] {
    const { left, top } = currentTarget.getBoundingClientRect();
    return [clientX - left, clientY - top];
}

export function DrawingArea({ onDown, onMove, onUp, children }: DrawingAreaProps): ReactElement {
    return (
        <div
            style={{ touchAction: "none", userSelect: "none", cursor: "crosshair" }}
            onPointerDown={(event) => {
                if (!event.isPrimary || event.button !== 0) return;
                event.currentTarget.setPointerCapture(event.pointerId);
                onDown(...placeOf(event));
            }}
            onPointerMove={(event) => event.isPrimary && onMove(...placeOf(event))}
            onLostPointerCapture={(event) => event.isPrimary && onUp()}
        >
            {children}
        </div>
    );
}
