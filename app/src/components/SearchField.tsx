import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { useLargeText } from "@/device/accessibility/largeText";
import { TextBox } from "./form/TextBox";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
    /** What a screen reader calls it, and the placeholder unless large text would cut it off. */
    label: string;
    value: string;
    onChange: (text: string) => void;
    onSubmit?: () => void;
}

export function SearchField({ label, value, onChange, onSubmit }: SearchFieldProps): ReactElement {
    const isLarge = useLargeText();
    const clear = (
        <IconButton icon={X} tone="neutral" label="Clear search" onPress={() => onChange("")} />
    );
    return (
        <TextBox
            role="searchbox"
            aria-label={label}
            placeholder={isLarge ? "Search" : label}
            icon={Search}
            accessory={value !== "" && clear}
            value={value}
            onChangeText={onChange}
            onSubmitEditing={() => onSubmit?.()}
            enterKeyHint="search"
            autoCorrect={false}
            maxLength={100}
        />
    );
}
