import {
    CommonActions,
    createNavigationContainerRef,
    type ParamListBase,
    StackActions,
} from "@react-navigation/native";
import type { Destination } from "./params";
import { isTab } from "./tabs";

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** Opens a screen over the current one, or goes back to a tab. */
export function navigate(...[name, params]: Destination): void {
    navigationRef.dispatch(
        isTab(name)
            ? CommonActions.navigate("Tabs", { screen: name, params }, { pop: true })
            : CommonActions.navigate(name, params),
    );
}

/** Opens a screen in place of the current one, so that Back skips it. */
export function replaceScreen(...destination: Destination): void {
    const [name, params] = destination;
    if (isTab(name)) navigate(...destination);
    else navigationRef.dispatch(StackActions.replace(name, params));
}

/** Goes back to a screen lower in the stack, or opens it in place of the current one. */
export function returnTo(...destination: Destination): void {
    const [name, params] = destination;
    if (isTab(name)) navigate(...destination);
    else navigationRef.dispatch(StackActions.popTo(name, params));
}

export function goBack(): void {
    if (navigationRef.canGoBack()) navigationRef.goBack();
    else if (navigationRef.isReady()) goHome();
}

export function goHome(): void {
    navigationRef.resetRoot({ routes: [{ name: "Tabs" }] });
}

/** Changes the current screen's params, and with them its address. */
export function setScreenParams(params: object): void {
    navigationRef.dispatch(CommonActions.setParams(params));
}
