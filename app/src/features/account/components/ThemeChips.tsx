import SunMoon from "lucide-react-native/icons/sun-moon";
import type { ReactElement } from "react";
import { Chips } from "@/components/Chips";
import { ListCard } from "@/components/ListCard";
import { chooseTheme, useThemeChoice } from "@/data/storage/preferences";

const CHOICES = [
    { value: "light", label: "Light" },
    { value: "dark", label: "Dark" },
    { value: "system", label: "System" },
] as const;

export function ThemeChips(): ReactElement {
    const choice = useThemeChoice();
    return (
        <ListCard icon={SunMoon} tone="warn" title="Theme">
            <Chips label="Theme" options={CHOICES} value={choice} onChange={chooseTheme} />
        </ListCard>
    );
}
