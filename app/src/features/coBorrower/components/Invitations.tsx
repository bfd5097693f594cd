import type { Invitation } from "@mortgage/core/api/coBorrower";
import UserPlus from "lucide-react-native/icons/user-plus";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { HeroCard } from "@/components/HeroCard";
import { ListCard } from "@/components/ListCard";
import { navigate } from "@/navigation/navigate";

export function invitationTitle({ fromName }: Invitation): string {
    return fromName ? `Join ${fromName}'s loan` : "You are listed on a loan";
}

interface InvitationsProps {
    invitations: Invitation[];
    /** The screen has nothing else to show, so the first stands in a loan's place. */
    leads: boolean;
}

export function Invitations({ invitations, leads }: InvitationsProps): ReactElement[] {
    return invitations.map((invitation, index) => {
        const { loanId, fromName } = invitation;
        const title = invitationTitle(invitation);
        const open = (): void => navigate("Join", { loanId });
        const detail = fromName
            ? "You are invited as its co-borrower."
            : "An application gives this address for its co-borrower.";
        return leads && index === 0 ? (
            <HeroCard key={loanId} eyebrow="Waiting for you" title={title} detail={detail}>
                <Button kind="light" label="See the invitation" onPress={open} />
            </HeroCard>
        ) : (
            <ListCard key={loanId} icon={UserPlus} title={title} detail={detail} onPress={open} />
        );
    });
}
