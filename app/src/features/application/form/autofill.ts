import { Platform, type TextInputProps } from "react-native";

/**
 * For each hint: its HTML name, Android's and iOS's. React Native's own translation has no city
 * or state, and takes a street line for a region on Android.
 */
const HINTS = {
    firstName: ["given-name", "name-given", "givenName"],
    middleName: ["additional-name", "name-middle", "middleName"],
    lastName: ["family-name", "name-family", "familyName"],
    suffix: ["honorific-suffix", "name-suffix", "nameSuffix"],
    birthDate: ["bday", "birthdate-full", "birthdate"],
    phone: ["tel", "tel", "telephoneNumber"],
    email: ["email", "email", "emailAddress"],
    street: ["address-line1", "street-address", "streetAddressLine1"],
    unit: ["address-line2", "postal-address-extended", "streetAddressLine2"],
    city: ["address-level2", "postal-address-locality", "addressCity"],
    state: ["address-level1", "postal-address-region", "addressState"],
    zip: ["postal-code", "postal-code", "postalCode"],
} as const;

/** The hint for an answer about the phone's owner, by the last part of its path. */
export function autofillFor(
    path: string,
): Pick<TextInputProps, "autoComplete" | "textContentType"> | undefined {
    const hints = HINTS[path.split(".").at(-1) as keyof typeof HINTS];
    if (!hints) return undefined;
    const [html, android, ios] = hints;
    const autoComplete = Platform.OS === "android" ? android : html;
    return { autoComplete: autoComplete as TextInputProps["autoComplete"], textContentType: ios };
}
