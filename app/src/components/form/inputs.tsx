import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import type { FieldValues } from "react-hook-form";
import { Platform } from "react-native";
import { IconButton } from "../IconButton";
import { COUNT, DECIMAL, DOLLARS, PERCENT, PHONE, SSN, TIME } from "./notations";
import { type InputFieldProps, type Notation, TypedField } from "./TypedField";

type Props<Values extends FieldValues> = InputFieldProps<Values>;

const VERBATIM = { autoCorrect: false, autoCapitalize: "none", autoComplete: "off" } as const;

export function TextField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return <TypedField {...props} />;
}

export function MoneyField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return (
        <TypedField {...VERBATIM} inputMode="decimal" prefix="$" notation={DOLLARS} {...props} />
    );
}

export function PercentField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return (
        <TypedField {...VERBATIM} inputMode="decimal" suffix="%" notation={PERCENT} {...props} />
    );
}

export function IntegerField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return <TypedField {...VERBATIM} inputMode="numeric" notation={COUNT} {...props} />;
}

export function DecimalField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return <TypedField {...VERBATIM} inputMode="decimal" notation={DECIMAL} {...props} />;
}

/** The decimal keypads have no minus sign. */
export function SignedMoneyField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    const keyboardType = Platform.OS === "android" ? "numeric" : "numbers-and-punctuation";
    return <MoneyField inputMode={undefined} keyboardType={keyboardType} {...props} />;
}

export function PhoneField<Values extends FieldValues>({
    hint = "Any extension goes after a #",
    ...props
}: Props<Values>): ReactElement {
    return (
        <TypedField
            {...VERBATIM}
            inputMode="tel"
            autoComplete="tel"
            hint={hint}
            notation={PHONE}
            {...props}
        />
    );
}

/** Its value is `HH:MM`. */
export function TimeField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return <TypedField {...VERBATIM} placeholder="2:30 PM" notation={TIME} {...props} />;
}

export function EmailField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return <TypedField {...VERBATIM} inputMode="email" autoComplete="email" {...props} />;
}

function MaskedField<Values extends FieldValues>({
    noun,
    ...props
}: Props<Values> & { noun: string; notation?: Notation }): ReactElement {
    const [shown, setShown] = useState(false);
    return (
        <TypedField
            {...VERBATIM}
            secureTextEntry={!shown}
            accessory={
                <IconButton
                    icon={shown ? EyeOff : Eye}
                    tone="neutral"
                    label={`${shown ? "Hide" : "Show"} ${noun}`}
                    onPress={() => setShown(!shown)}
                />
            }
            {...props}
        />
    );
}

/** Its value is nine digits. */
export function SsnField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return <MaskedField noun="the digits" inputMode="numeric" notation={SSN} {...props} />;
}

export function PasswordField<Values extends FieldValues>(props: Props<Values>): ReactElement {
    return <MaskedField noun="what is typed" autoComplete="current-password" {...props} />;
}
