import type { Partnership } from "@mortgage/core/api/partners";
import { accountMay } from "@mortgage/core/loan/rights";
import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { Badge } from "@/components/Badge";
import { ListCard } from "@/components/ListCard";

/** An agent asks, and the officer answers. */
export function isMineToAnswer({ status, partner }: Partnership): boolean {
    return status === "pending" && accountMay(partner, "refer");
}

interface PartnershipRowProps {
    partnership: Partnership;
    onOpen: (id: string) => void;
}

export function PartnershipRow({ partnership, onOpen }: PartnershipRowProps): ReactElement {
    const { id, status, partner } = partnership;
    const pending = status === "pending";
    const wait = isMineToAnswer(partnership) ? "Asks to be your partner" : "Has yet to accept";
    return (
        <ListCard
            leading={<Avatar name={partner.name} />}
            title={partner.name}
            detail={pending ? wait : partner.email}
            trailing={pending ? <Badge label="Pending" tone="warn" /> : undefined}
            onPress={() => onOpen(id)}
        />
    );
}
