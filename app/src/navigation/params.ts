import type { PropsFor } from "./area";
import type { AccountScreens } from "./areas/account";
import type { ApplicationScreens } from "./areas/application";
import type { DocumentsScreens } from "./areas/documents";
import type { LettersScreens } from "./areas/letters";
import type { ListingsScreens } from "./areas/listings";
import type { LoanScreens } from "./areas/loan";
import type { MessagesScreens } from "./areas/messages";
import type { ScanScreens } from "./areas/scan";
import type { ToolsScreens } from "./areas/tools";

export type Screens = AccountScreens &
    ApplicationScreens &
    DocumentsScreens &
    LettersScreens &
    ListingsScreens &
    LoanScreens &
    MessagesScreens &
    ScanScreens &
    ToolsScreens;

export type ScreenName = keyof Screens;

/** A screen's props, which are its params. */
export type ScreenProps<Name extends ScreenName> = PropsFor<Screens[Name]>;

/** A screen's name, then its params if it has any. */
export type Destination = {
    [Name in ScreenName]: undefined extends Screens[Name]
        ? [name: Name, params?: Screens[Name]]
        : [name: Name, params: Screens[Name]];
}[ScreenName];
