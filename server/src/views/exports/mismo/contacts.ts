import type { Address } from "@mortgage/core/loan/application/parts";
import type { Tree } from "./tree";

export function addressTree(address: Address | null): Tree | null {
    return (
        address && {
            AddressLineText: address.street,
            AddressUnitIdentifier: address.unit,
            CityName: address.city,
            CountryCode: "US",
            PostalCode: address.zip.replace("-", ""),
            StateCode: address.state,
        }
    );
}

export function contactPoints(contact: { phone?: string | null; email?: string }): Tree {
    return {
        CONTACT_POINT: [
            { CONTACT_POINT_EMAIL: { ContactPointEmailValue: contact.email } },
            { CONTACT_POINT_TELEPHONE: { ContactPointTelephoneValue: contact.phone } },
        ],
    };
}
