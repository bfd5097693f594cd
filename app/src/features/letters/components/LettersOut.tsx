import { describeOffer } from "@mortgage/core/loan/letters";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import type { ReactElement } from "react";
import { Button } from "@/components/Button";
import { Card } from "@/components/Card";
import { QueryView } from "@/components/QueryView";
import { Section } from "@/components/Section";
import { Row, Stack } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { usePagedQuery } from "@/data/api/queries";
import { layout } from "@/styles/layout";
import { asOf, type LetterTerms } from "../hooks/useLetters";
import { standingLine } from "../wording";
import { RevokeButton } from "./letterButtons";

/** The valid letters, for the officer who confirms lapsed limits to keep or revoke. */
export function LettersOut({ loan, today }: Pick<LetterTerms, "loan" | "today">): ReactElement {
    const letters = usePagedQuery("GET /loans/:id/letters", { params: { id: loan.id } });
    const valid = letters.items.filter((letter) => asOf(letter, today).standing === "valid");
    return (
        <Section title="Letters that are out" detail="Each stays valid unless you revoke it">
            <QueryView query={letters}>
                {() =>
                    valid.map((letter) => (
                        <Card key={letter.id}>
                            <Row wrap>
                                <Stack gap="xs" style={[layout.grow, { flexBasis: 160 }]}>
                                    <Txt variant="strong">{describeOffer(letter)}</Txt>
                                    <Txt variant="detail" tone="secondary">
                                        {PROGRAM_NAMES[letter.program]} · {letter.approvedByName}
                                        {"\n"}
                                        {standingLine(letter)}
                                    </Txt>
                                </Stack>
                                <RevokeButton letter={letter} size="small" />
                            </Row>
                        </Card>
                    ))
                }
            </QueryView>
            {letters.hasNextPage && (
                <Button kind="text" label="Show older letters" onPress={letters.loadMore} />
            )}
        </Section>
    );
}
