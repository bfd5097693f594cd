import type { Section as Described } from "@mortgage/core/loan/application/describe";
import type { Step } from "@mortgage/core/loan/application/steps";
import type { ReactElement, ReactNode } from "react";
import { Card } from "@/components/Card";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";

interface ApplicationSectionsProps {
    sections: Described[];
    action?: { label: string; onPress: (step: Step) => void };
    /** Stands under a section's title. */
    noticeFor?: (step: Step) => ReactNode;
}

export function ApplicationSections({
    sections,
    action,
    noticeFor,
}: ApplicationSectionsProps): ReactElement[] {
    return sections.map(({ step, title, groups }) => {
        const notice = noticeFor?.(step);
        return (
            <Section
                key={step}
                title={title}
                action={
                    action && {
                        label: action.label,
                        "aria-label": `${action.label} ${title}`,
                        onPress: () => action.onPress(step),
                    }
                }
            >
                {notice}
                {groups.length === 0 && !notice && <Txt tone="secondary">None listed</Txt>}
                <MenuGroup>
                    {groups.map((group, index) => (
                        <Card key={index}>
                            <Txt variant="eyebrow" tone="secondary" level={3}>
                                {group.title}
                            </Txt>
                            {group.rows.map((row) => (
                                <ValueRow key={row.label} {...row} />
                            ))}
                        </Card>
                    ))}
                </MenuGroup>
            </Section>
        );
    });
}
