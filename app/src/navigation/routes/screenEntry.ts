import type { Role } from "@mortgage/core/loan/kinds";
import type { ComponentType } from "react";
import type { PropsFor } from "../params";

export interface ScreenEntry<Params> {
    /** The address under the app's root. Params that it does not name go in the query. */
    path: string;
    /** Who may open it. Everyone signed in if left out. */
    roles?: readonly Role[];
    /** Not for a processor. */
    licensed?: true;
    /** Turns the text of an address into params that are not text. */
    parse?: { [Name in keyof PropsFor<Params>]?: (text: string) => PropsFor<Params>[Name] };
    /** False where drags reach the edge of the glass, so that iOS's swipe must not go back. */
    swipeBack?: false;
    /** A list that a wide window shows at its left. It gets the same params. */
    beside?: Pick<ScreenEntry<Partial<Params>>, "load">;
    /** The screen is the module's default export, and gets its params as props. */
    load: () => Promise<{ default: ComponentType<PropsFor<Params>> }>;
}

/** The screens of one part of the product, tabs included. A tab with no entry is not shown. */
export type Area<Screens> = { [Name in keyof Screens]?: ScreenEntry<Screens[Name]> };
