import type { Loan } from "@mortgage/core/api/loans";
import FileCode from "lucide-react-native/icons/file-code";
import FileDown from "lucide-react-native/icons/file-down";
import type { ReactElement } from "react";
import { MenuGroup, MenuRow } from "@/components/MenuGroup";
import { Section } from "@/components/Section";
import { useSaveFile } from "@/features/shell/useSaveFile";

const FORMATS = [
    {
        route: "GET /loans/:id/export/pdf",
        ending: "pdf",
        icon: FileDown,
        label: "Export as PDF",
        detail: "To read or print",
    },
    {
        route: "GET /loans/:id/export/mismo",
        ending: "xml",
        icon: FileCode,
        label: "Export as MISMO 3.4 XML",
        detail: "For your origination system",
    },
] as const;

function ExportRow({
    loan,
    format,
}: {
    loan: Loan;
    format: (typeof FORMATS)[number];
}): ReactElement {
    const { route, ending, icon, label, detail } = format;
    const { run, progress } = useSaveFile(
        `Application of ${loan.borrowerName}.${ending}`,
        `application/${ending}`,
        route,
    );
    return (
        <MenuRow
            icon={icon}
            label={label}
            detail={progress ?? detail}
            onPress={() => run({ params: { id: loan.id } })}
        />
    );
}

export function Exports({ loan }: { loan: Loan }): ReactElement {
    return (
        <Section
            quiet
            title="Export"
            detail="Each holds the full SSN, and is recorded in the history"
        >
            <MenuGroup>
                {FORMATS.map((format) => (
                    <ExportRow key={format.ending} loan={loan} format={format} />
                ))}
            </MenuGroup>
        </Section>
    );
}
