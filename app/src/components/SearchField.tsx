import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import type { ReactElement } from "react";
import { TextBox } from "./form/TextBox";
import { IconButton } from "./IconButton";

interface SearchFieldProps {
    /** The placeholder, and what a screen reader calls it. */
    label: string;
    value: string;
    onChange: (text: string) => void;
    onSubmit?: () => void;
}

export function SearchField({ label, value, onChange, onSubmit }: SearchFieldProps): ReactElement {
    const clear = (
        <IconButton icon={X} tone="neutral" label="Clear search" onPress={() => onChange("")} />
    );
    return (
        <TextBox
            role="searchbox"
            aria-label={label}
            placeholder={label}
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
