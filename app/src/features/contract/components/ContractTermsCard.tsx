import type { Contract } from "@mortgage/core/api/contracts";
import { TERM_NAMES, termInWords, TERMS } from "@mortgage/core/loan/contracts";
import type { ReactElement } from "react";
import { Card } from "@/components/Card";
import { Divider } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import { ValueRow } from "@/components/ValueRow";

interface ContractTermsCardProps {
    contract: Contract;
    /** With it, only the terms that differ from these are shown. */
    was?: Contract | null;
}

export function ContractTermsCard({ contract, was }: ContractTermsCardProps): ReactElement {
    const names = was
        ? contract.changed
        : TERMS.filter((name) => name !== "address" && contract[name] !== null);
    return (
        <Card>
            <Txt variant="strong" selectable>
                {termInWords(contract, "address")}
            </Txt>
            {names.length > 0 && <Divider />}
            {names.map((name) => (
                <ValueRow
                    key={name}
                    label={TERM_NAMES[name]}
                    value={termInWords(contract, name) ?? "None"}
                    note={was ? `Was ${termInWords(was, name) ?? "none"}` : undefined}
                />
            ))}
        </Card>
    );
}
