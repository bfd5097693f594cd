import type { Change } from "@mortgage/core/loan/qualifying/changes";
import Lightbulb from "lucide-react-native/icons/lightbulb";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";

export interface ChangesProps {
    changes: readonly Change[];
    /** Makes each a button. */
    onChange?: (change: Change) => unknown;
}

export function Changes({ changes, onChange }: ChangesProps): ReactElement | null {
    if (changes.length === 0) return null;
    return (
        <Section
            quiet
            title={changes.length > 1 ? "Any one of these would help" : "What would help"}
        >
            <MenuGroup>
                {changes.map((change, index) => (
                    <ListCard
                        key={index}
                        icon={Lightbulb}
                        title={change.message}
                        onPress={onChange && (() => onChange(change))}
                    />
                ))}
            </MenuGroup>
        </Section>
    );
}
