import {
    ACCOUNT_KINDS,
    GIFT_KINDS,
    GIFT_SOURCES,
    OCCUPANCIES,
    PROPERTY_PLANS,
} from "@mortgage/core/loan/application/choices";
import type { Account, Gift, OwnedProperty } from "@mortgage/core/loan/application/schema";
import type { Draft } from "@mortgage/core/loan/application/steps";
import Building from "lucide-react-native/icons/building";
import GiftBox from "lucide-react-native/icons/gift";
import Landmark from "lucide-react-native/icons/landmark";
import {
    addressQuestions,
    cards,
    choice,
    gate,
    mortgageQuestions,
    onlyIf,
    type Page,
    type Setting,
    typed,
    yesNo,
} from "./question";
import { dollarsOf, joined } from "./wording";

const optional = true;

const accounts = cards<Draft<Account>>({
    path: "assets.accounts",
    label: "Accounts",
    noun: "account",
    addLabel: "Add an account",
    icon: Landmark,
    blank: {},
    face: ({ kind, institution, balance, lastFour }) => ({
        title: institution ?? "Account",
        detail: joined(kind && ACCOUNT_KINDS[kind], lastFour && `Ends in ${lastFour}`),
        value: dollarsOf(balance),
    }),
    questions: (_, path) => [
        choice(`${path}.kind`, "Kind of account", ACCOUNT_KINDS),
        typed("text", `${path}.institution`, "Bank or firm"),
        typed("money", `${path}.balance`, "Balance"),
        typed("digits", `${path}.lastFour`, "Last 4 digits", { optional }),
    ],
});

const gifts = cards<Draft<Gift>>({
    path: "assets.gifts",
    label: "Gifts and grants",
    noun: "gift or grant",
    addLabel: "Add a gift or grant",
    icon: GiftBox,
    blank: {},
    face: ({ kind, source, amount, deposited }) => ({
        title: kind ? GIFT_KINDS[kind] : "Gift",
        detail: joined(source && GIFT_SOURCES[source], deposited && "Already deposited"),
        value: dollarsOf(amount),
    }),
    questions: (_, path) => [
        choice(`${path}.kind`, "Kind", GIFT_KINDS),
        choice(`${path}.source`, "From", GIFT_SOURCES),
        typed("money", `${path}.amount`, "Amount"),
        yesNo(`${path}.deposited`, "Is it already in an account that you listed?"),
    ],
});

function propertiesPage({ answers: { property, people, assets } }: Setting): Page {
    const refinance = property?.purpose === "refinance";
    const home = people?.borrower?.residences?.[0];
    const ownsOtherHome =
        home?.housing === "own" && home.address?.street !== property?.address?.street;
    const offerHome = ownsOtherHome && !assets?.properties?.length;
    return {
        id: "properties",
        title: refinance ? "Own any other real estate?" : "Own any real estate?",
        intro: offerHome
            ? "You said that you own your home. Add it here, with its mortgage."
            : "Include rentals and second homes, with their mortgages.",
        skipLabel: "None",
        questions: [
            cards<Draft<OwnedProperty>>({
                path: "assets.properties",
                label: "Real estate",
                noun: "property",
                addLabel: "Add a property",
                icon: Building,
                blank: offerHome ? { address: home.address } : {},
                face: ({ address, occupancy, plan, value }) => ({
                    title: address?.street ?? "Property",
                    detail: joined(
                        occupancy && OCCUPANCIES[occupancy],
                        plan && PROPERTY_PLANS[plan],
                    ),
                    value: dollarsOf(value),
                }),
                questions: (owned, path) => [
                    ...addressQuestions(`${path}.address`),
                    typed("money", `${path}.value`, "What it is worth"),
                    choice(`${path}.occupancy`, "How it is used", OCCUPANCIES),
                    choice(`${path}.plan`, "Your plan for it", PROPERTY_PLANS),
                    ...onlyIf(
                        owned.occupancy === "investment",
                        typed("money", `${path}.rentPerMonth`, "Rent received a month", {
                            optional,
                        }),
                    ),
                    typed("money", `${path}.costsPerMonth`, "Tax, insurance and dues a month", {
                        optional,
                    }),
                    gate(`${path}.mortgage`, "Does it have a mortgage?"),
                    ...onlyIf(owned.mortgage, ...mortgageQuestions(`${path}.mortgage`)),
                ],
            }),
        ],
    };
}

export function assetPages(setting: Setting): Page[] {
    const { property, assets } = setting.answers;
    const isPurchase = property?.purpose !== "refinance";
    const giftPage: Page = {
        id: "gifts",
        title: "Any help with the down payment?",
        intro: "A gift or grant is money that you will not have to pay back.",
        skipLabel: "No gifts",
        questions: [gifts],
    };
    return [
        {
            id: "accounts",
            title: "Where is your money?",
            intro: "List the accounts that will cover closing and savings, a co-borrower's too.",
            why: "A lender checks that you can pay what is due at closing and still have something put by. Your agent never sees this.",
            skipLabel: "No accounts",
            questions: [
                accounts,
                ...onlyIf(
                    isPurchase && property?.address,
                    typed("money", "assets.earnestMoney", "Earnest money paid", {
                        optional,
                        hint: "The deposit that went with your offer",
                    }),
                ),
            ],
        },
        ...(isPurchase || assets?.gifts?.length ? [giftPage] : []),
        propertiesPage(setting),
    ];
}
