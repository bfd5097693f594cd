import type { ReactElement } from "react";
import { Text, View } from "react-native";
import { usePalette } from "@/theme/ThemeScope";
import { FONT } from "@/theme/typography";

interface AvatarProps {
    name: string;
    size?: number;
}

function initialsOf(name: string): string {
    const letters = name
        .trim()
        .split(/\s+/)
        .map((word) => [...word][0] ?? "");
    return `${letters[0]}${letters.length > 1 ? letters[letters.length - 1] : ""}`.toUpperCase();
}

export function Avatar({ name, size = 34 }: AvatarProps): ReactElement {
    const { tint, ink } = usePalette().tones.accent;
    return (
        <View
            aria-hidden
            style={{
                width: size,
                height: size,
                borderRadius: size / 2,
                alignItems: "center",
                justifyContent: "center",
                backgroundColor: tint,
            }}
        >
            <Text
                allowFontScaling={false}
                style={{ color: ink, fontSize: size * 0.38, fontFamily: FONT.bold }}
            >
                {initialsOf(name)}
            </Text>
        </View>
    );
}
