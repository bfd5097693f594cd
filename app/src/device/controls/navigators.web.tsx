// The phone's routers under plain views. The libraries' own web views drop a covered screen's
// layout, restyle a whole tab to show it, and bring headers and bars that this app draws itself.
import {
    createNavigatorFactory,
    StackRouter,
    TabRouter,
    useNavigationBuilder,
} from "@react-navigation/native";
import { memo, type ReactElement, type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "@/styles/layout";

/** Not before Safari 18 and Firefox 125. */
const CAN_SKIP_CONTENT = CSS.supports("content-visibility", "hidden");

interface SceneProps {
    onTop: boolean;
    descriptor: { options: { lazy?: boolean }; render: () => ReactNode };
}

const Scene = memo(function Scene({ onTop, descriptor }: SceneProps): ReactNode {
    const [wasOnTop, setWasOnTop] = useState(onTop);
    if (onTop && !wasOnTop) setWasOnTop(true);
    if (!wasOnTop && descriptor.options.lazy) return null;
    const hidden = wasOnTop && CAN_SKIP_CONTENT ? styles.left : styles.ahead;
    return (
        <View aria-hidden={!onTop} style={[styles.scene, !onTop && hidden]}>
            {descriptor.render()}
        </View>
    );
});

type Builder = typeof useNavigationBuilder;
type NavigatorProps = Parameters<Builder>[1] & { tabBar?: (props: object) => ReactNode };

function navigatorOn(router: unknown): unknown {
    function Navigator({ tabBar, ...options }: NavigatorProps): ReactElement {
        const built = useNavigationBuilder(router as Parameters<Builder>[0], options);
        const { state, descriptors, navigation, NavigationContent } = built;
        return (
            <NavigationContent>
                <View style={layout.fill}>
                    {state.routes.map(({ key }, index) => (
                        <Scene
                            key={key}
                            onTop={index === state.index}
                            descriptor={descriptors[key]}
                        />
                    ))}
                </View>
                {tabBar?.({ state, navigation })}
            </NavigationContent>
        );
    }
    return createNavigatorFactory(Navigator)();
}

export const Tabs = navigatorOn(TabRouter);
export const Stack = navigatorOn(StackRouter);

const styles = StyleSheet.create({
    scene: { position: "absolute", inset: 0, contain: "strict" } as object,
    // Laid out before its first visit, yet out of the Tab key's reach.
    ahead: { visibility: "hidden", zIndex: -1 } as object,
    // The same, and the browser spends no work on hiding it.
    left: { contentVisibility: "hidden", zIndex: -1 } as object,
});
