import type { ReactElement } from "react";
import { QueryScreen, StackScreen } from "@/features/shell/StackScreen";
import type { ScreenProps } from "@/navigation/params";
import { LetterForHome } from "../components/LetterForHome";
import { ListingCard } from "../components/ListingCard";
import { ListingPayment } from "../components/ListingPayment";
import { useListing } from "../hooks/useListing";

const GONE = { title: "This home is no longer listed", message: "It was sold or withdrawn." };

export default function ListingScreen({ listingId }: ScreenProps<"Listing">): ReactElement {
    return (
        <QueryScreen title="Home for sale" query={useListing(listingId)} gone={GONE}>
            {(listing) => (
                <StackScreen title="Home for sale" footer={<LetterForHome listing={listing} />}>
                    <ListingCard listing={listing} />
                    <ListingPayment price={listing.price} />
                </StackScreen>
            )}
        </QueryScreen>
    );
}
