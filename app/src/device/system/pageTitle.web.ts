import { useNavigation, useRoute } from "@react-navigation/native";
import { useEffect } from "react";
import { APP_NAME } from "@/utils/appName";

const titles = new Map<string, string>();

document.title = APP_NAME;

export function pageTitleOf(route?: { key: string; name: string }): string {
    return route ? `${titles.get(route.key) ?? route.name} · ${APP_NAME}` : APP_NAME;
}

/** Names the browser's tab. `setOptions` would draw every navigator again just as the screen opens. */
export function usePageTitle(title: string): void {
    const navigation = useNavigation();
    const { key, name } = useRoute();
    useEffect(() => {
        titles.set(key, title);
        if (navigation.isFocused()) document.title = pageTitleOf({ key, name });
        return () => void titles.delete(key);
    }, [navigation, key, name, title]);
}
