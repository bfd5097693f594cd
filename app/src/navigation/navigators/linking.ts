import type { LinkingOptions, ParamListBase } from "@react-navigation/native";
import { LINK_SOURCE } from "@/device/sharing/links";
import { type AnyEntry, stackFor, tabsFor } from "./registry";
import type { Persona } from "../tabs";

function pathsOf(entries: [string, AnyEntry][]): object {
    return Object.fromEntries(entries.map(([name, { path, parse }]) => [name, { path, parse }]));
}

/** An address that the role has no screen for leads to its home. */
export function linkingFor(role: Persona): LinkingOptions<ParamListBase> {
    return {
        prefixes: ["mortgage-lending://", "https://*"],
        ...LINK_SOURCE,
        config: {
            path: "app",
            // Under any linked screen, so that it has somewhere to go back to.
            initialRouteName: "Tabs",
            screens: { Tabs: { screens: pathsOf(tabsFor(role)) }, ...pathsOf(stackFor(role)) },
        },
    } as LinkingOptions<ParamListBase>;
}
