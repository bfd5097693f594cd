import type { ReactElement } from "react";
import { Avatar } from "@/components/Avatar";
import { ListCard } from "@/components/ListCard";

interface PersonRowProps {
    name: string;
    details: (string | false)[];
    onPress?: () => void;
}

export function PersonRow({ name, details, onPress }: PersonRowProps): ReactElement {
    const detail = details.filter(Boolean).join(" · ");
    return (
        <ListCard leading={<Avatar name={name} />} title={name} detail={detail} onPress={onPress} />
    );
}
