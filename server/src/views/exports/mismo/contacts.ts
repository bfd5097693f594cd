import { type AddressAnywhere, isAbroad } from "@mortgage/core/loan/application/places/addresses";
import { phoneParts } from "@mortgage/core/text/phone";
import type { Tree } from "./tree";

export function addressTree(address: AddressAnywhere | null, county?: Tree): Tree | null {
    return (
        address && {
            AddressLineText: address.street,
            AddressUnitIdentifier: address.unit,
            CityName: address.city,
            CountryCode: address.country ?? "US",
            ...county,
            ...(isAbroad(address)
                ? { PostalCode: address.postalCode, StateName: address.region }
                : { PostalCode: address.zip?.replace("-", ""), StateCode: address.state }),
        }
    );
}

export function contactPoints(contact: { phone?: string | null; email?: string }): Tree {
    const { number, extension } = phoneParts(contact.phone ?? "");
    const telephone = {
        ContactPointTelephoneExtensionValue: extension,
        ContactPointTelephoneValue: number,
    };
    return {
        CONTACT_POINT: [
            { CONTACT_POINT_EMAIL: { ContactPointEmailValue: contact.email } },
            { CONTACT_POINT_TELEPHONE: telephone },
        ],
    };
}
