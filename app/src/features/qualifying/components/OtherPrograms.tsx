import type { StandingReply } from "@mortgage/core/api/qualifying";
import { type Program, PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { VERDICT_NAMES } from "@mortgage/core/loan/qualifying/findings";
import type { ReactElement } from "react";
import { ListCard } from "@/components/ListCard";
import { MenuGroup } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { VERDICT_TONES } from "../wording";

export interface OtherProgramsProps {
    standing: Pick<StandingReply, "program" | "programs">;
    /** Opens a comparison of the application's own program, which comes first, with the others given. */
    onCompare?: (programs: Program[]) => unknown;
}

export function OtherPrograms({ standing, onCompare }: OtherProgramsProps): ReactElement | null {
    const others = standing.programs.filter(
        ({ program, verdict }) => program !== standing.program && verdict === "fits",
    );
    if (others.length === 0) return null;
    return (
        <Section quiet title="Other programs that would fit">
            <MenuGroup>
                {others.map(({ program, verdict }) => (
                    <ListCard
                        key={program}
                        title={PROGRAM_NAMES[program]}
                        marks={[{ label: VERDICT_NAMES[verdict], tone: VERDICT_TONES[verdict] }]}
                        detail={onCompare && "Compare the two"}
                        onPress={onCompare && (() => onCompare([standing.program, program]))}
                    />
                ))}
            </MenuGroup>
        </Section>
    );
}
