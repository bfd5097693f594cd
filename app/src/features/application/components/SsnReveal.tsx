import type { Who } from "@mortgage/core/loan/application/steps";
import { formatSsn } from "@mortgage/core/text/ssn";
import Eye from "lucide-react-native/icons/eye";
import { type ReactElement, useEffect, useState } from "react";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { toastError } from "@/components/toast";
import { useApiMutation } from "@/data/api/mutations";

const SHOWN_FOR_MS = 60_000;

interface SsnRevealProps {
    loanId: string;
    who: Who;
    name: string;
}

export function SsnReveal({ loanId, who, name }: SsnRevealProps): ReactElement {
    const [ssn, setSsn] = useState<string | null>(null);
    const reveal = useApiMutation("POST /loans/:id/application/ssn", {
        onSuccess: (reply) => setSsn(reply.ssn),
        onError: toastError,
    });
    useEffect(() => {
        const timer = ssn ? setTimeout(setSsn, SHOWN_FOR_MS, null) : undefined;
        return () => clearTimeout(timer);
    }, [ssn]);

    async function ask(): Promise<void> {
        const message =
            "The loan's history will record that you saw it, and the borrower can read that.";
        if (
            await confirm({ title: `Reveal ${name}'s SSN?`, message, action: "Reveal", icon: Eye })
        ) {
            await reveal.run({ params: { id: loanId }, body: { who } });
        }
    }

    return ssn ? (
        <Banner
            icon={Eye}
            title={formatSsn(ssn)}
            message={`${name}'s SSN`}
            action={{ label: "Hide", onPress: () => setSsn(null) }}
        />
    ) : (
        <Button
            kind="tinted"
            size="small"
            icon={Eye}
            label={`Reveal ${name}'s SSN`}
            busy={reveal.pending}
            disabled={!reveal.online}
            onPress={ask}
        />
    );
}
