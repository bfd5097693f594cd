import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { MenuGroup } from "@/components/MenuGroup";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { usePagedQuery } from "@/data/api/queries";
import { asOf, type LetterTerms } from "../hooks/useLetters";
import { viewLetter } from "./letterButtons";
import { LetterCard } from "./LetterCard";

/** The valid letters, for the officer who confirms lapsed limits to keep or revoke. */
export function LettersOut({ loan, today }: Pick<LetterTerms, "loan" | "today">): ReactElement {
    const letters = usePagedQuery("GET /loans/:id/letters", { params: { id: loan.id } });
    const valid = letters.items.filter((letter) => asOf(letter, today).standing === "valid");
    return (
        <Section
            title="Letters that are out"
            detail="Each stays valid unless you open and revoke it"
        >
            <QueryView query={letters}>
                {() => (
                    <MenuGroup>
                        {valid.map((letter) => (
                            <LetterCard
                                key={letter.id}
                                letter={letter}
                                detail={`${PROGRAM_NAMES[letter.program]} · ${letter.approvedByName}`}
                                onPress={viewLetter}
                            />
                        ))}
                    </MenuGroup>
                )}
            </QueryView>
            {letters.hasNextPage && (
                <Button kind="text" label="Show older letters" onPress={letters.loadMore} />
            )}
        </Section>
    );
}
