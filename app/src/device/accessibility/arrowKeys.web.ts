import type { KeyboardEvent } from "react";

export function onArrowKeys(move: (by: 1 | -1) => void): object {
    return {
        onKeyDown(event: KeyboardEvent): void {
            if (event.key !== "ArrowDown" && event.key !== "ArrowUp") return;
            event.preventDefault();
            move(event.key === "ArrowDown" ? 1 : -1);
        },
    };
}
