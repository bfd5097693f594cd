import type { Listing } from "@mortgage/core/api/listings";
import type { Loan } from "@mortgage/core/api/loans";
import { HIDDEN_ADDRESS } from "@mortgage/core/listings/places";
import { whyNoLetters } from "@mortgage/core/loan/letters";
import { accountMay } from "@mortgage/core/loan/rights";
import FileBadge from "lucide-react-native/icons/file-badge";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { QueryView } from "@/components/QueryView";
import { Sheet } from "@/components/Sheet";
import { Txt } from "@/components/Txt";
import { useApiQuery, usePagedQuery } from "@/data/api/queries";
import { useUser } from "@/data/session/session";
import { navigate } from "@/navigation/navigate";

interface Props {
    listing: Listing;
}

function takesLetters(loan: Loan | null | undefined): loan is Loan {
    return loan?.purpose === "purchase" && !whyNoLetters(loan.status);
}

function requestLetter(loanId: string, { price, address, city, state, zip }: Listing): void {
    const property = address !== HIDDEN_ADDRESS && { street: address, city, state, zip };
    navigate("Letters", { loanId, request: true, price, ...property });
}

function ForOwnLoan({ listing }: Props): ReactElement | null {
    const { data } = useApiQuery("GET /home");
    const loan = data?.latest?.loan;
    if (!data) return null;
    return takesLetters(loan) ? (
        <Button
            icon={FileBadge}
            label="Request letter"
            onPress={() => requestLetter(loan.id, listing)}
        />
    ) : (
        <Txt center variant="detail" tone="secondary">
            With a purchase application submitted, you can ask for a pre-approval letter here.
        </Txt>
    );
}

function ClientChoice({ onChoose }: { onChoose: (loanId: string) => void }): ReactElement {
    const clients = usePagedQuery("GET /clients");
    const rows = clients.items.flatMap(({ id, name, loan }) =>
        takesLetters(loan) ? (
            <ListCard key={id} title={name} onPress={() => onChoose(loan.id)} />
        ) : (
            []
        ),
    );
    return (
        <QueryView query={clients}>
            {() => (
                <>
                    {rows.length > 0 && <MenuGroup>{rows}</MenuGroup>}
                    <Txt variant="detail" tone="secondary">
                        A client shows here once they have applied for a purchase and share it with
                        you.
                    </Txt>
                    {clients.hasNextPage && (
                        <Button
                            kind="tinted"
                            label="Load more"
                            busy={clients.isFetchingNextPage}
                            onPress={clients.loadMore}
                        />
                    )}
                </>
            )}
        </QueryView>
    );
}

function ForClient({ listing }: Props): ReactElement {
    const [choosing, setChoosing] = useState(false);
    function choose(loanId: string): void {
        setChoosing(false);
        requestLetter(loanId, listing);
    }
    return (
        <>
            <Button icon={FileBadge} label="Request letter" onPress={() => setChoosing(true)} />
            <Sheet open={choosing} title="For which client?" onClose={() => setChoosing(false)}>
                {choosing && <ClientChoice onChoose={choose} />}
            </Sheet>
        </>
    );
}

export function LetterForHome({ listing }: Props): ReactElement | null {
    const user = useUser();
    if (accountMay(user, "apply")) return <ForOwnLoan listing={listing} />;
    return accountMay(user, "refer") ? <ForClient listing={listing} /> : null;
}
