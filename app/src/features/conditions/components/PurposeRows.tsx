import type { Condition } from "@mortgage/core/api/conditions";
import FilePlus from "lucide-react-native/icons/file-plus";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { ConditionCard } from "./ConditionCard";

interface PurposeRowsProps {
    conditions: Condition[];
    /** With no id for a document that is not on the list. */
    onChoose: (conditionId?: string) => void;
}

/** What a file can be sent for. */
export function PurposeRows({ conditions, onChoose }: PurposeRowsProps): ReactElement {
    return (
        <MenuGroup>
            {conditions.map((condition) => (
                <ConditionCard
                    key={condition.id}
                    condition={condition}
                    onPress={() => onChoose(condition.id)}
                />
            ))}
            <ListCard
                icon={FilePlus}
                tone="neutral"
                title="Something else"
                detail="A document that is not on the list"
                onPress={() => onChoose()}
            />
        </MenuGroup>
    );
}
