import { PROGRAM_SHORT_NAMES } from "@mortgage/core/finance/programs/programs";
import { rateSource } from "@mortgage/core/finance/programs/rateSheet";
import { accountMay } from "@mortgage/core/loan/rights";
import { formatPercent } from "@mortgage/core/text/amounts";
import Bookmark from "lucide-react-native/icons/bookmark";
import { type ReactElement, useState } from "react";
import { PROGRAM_NAMES } from "@mortgage/core/loan/kinds";
import { MenuGroup } from "@/components/MenuGroup";
import { Columns } from "@/components/Columns";
import { HeroCard } from "@/components/HeroCard";
import { ListCard } from "@/components/ListCard";
import { PagedList } from "@/components/PagedList";
import { Section } from "@/components/Section";
import { Stack } from "@/components/Stack";
import { EmptyState } from "@/components/States";
import { Txt } from "@/components/Txt";
import { useUser } from "@/data/session/session";
import { useRateSheet } from "../hooks/useRateSheet";
import { type SavedScenario, useSavedScenarios } from "../storage/scenarios";
import { navigate } from "@/navigation/navigate";
import { TabScreen } from "@/features/shell/TabScreen";
import { CALCULATORS } from "../calculators";
import { ManageSheet } from "../components/SaveSheet";
import { SavedScenarioRow } from "../components/SavedScenarioRow";

const SHOWN_RATES = ["conventional15", "fha", "arm5_6"] as const;

function Rates(): ReactElement {
    const sheet = useRateSheet();
    return (
        <HeroCard
            eyebrow={rateSource(sheet)}
            title={formatPercent(sheet.rates.conventional30)}
            detail={PROGRAM_NAMES.conventional30}
        >
            <Columns least={70}>
                {SHOWN_RATES.map((program) => (
                    <Stack key={program} gap="xs" accessible>
                        <Txt variant="detail" tone="secondary">
                            {PROGRAM_SHORT_NAMES[program]}
                        </Txt>
                        <Txt variant="section" tabular>
                            {formatPercent(sheet.rates[program])}
                        </Txt>
                    </Stack>
                ))}
            </Columns>
        </HeroCard>
    );
}

function Calculators(): ReactElement {
    const hasClients = accountMay(useUser(), "refer");
    const questions = [
        [
            "afford",
            hasClients ? "How much home can my client afford?" : "How much home can I afford?",
        ],
        ["compare", "Which loan costs least?"],
        ["payment", "What would a loan cost each month?"],
        ["refi", "Would a new loan save money?"],
    ] as const;
    return (
        <MenuGroup>
            {questions.map(([kind, question]) => {
                const { screen, ...look } = CALCULATORS[kind];
                return (
                    <ListCard
                        key={kind}
                        {...look}
                        detail={question}
                        onPress={() => navigate(screen)}
                    />
                );
            })}
        </MenuGroup>
    );
}

/** Made once, so that it is not drawn again when the scenarios arrive. */
const HEADER = (
    <>
        <Rates />
        <Calculators />
        <Section quiet title="Saved scenarios" />
    </>
);

export default function ToolsScreen(): ReactElement {
    const { query, scenarios } = useSavedScenarios();
    const [managed, setManaged] = useState<SavedScenario | null>(null);
    return (
        <TabScreen eyebrow="Run the numbers" title="Tools" scroll={false}>
            <PagedList<SavedScenario>
                query={query}
                items={scenarios}
                header={HEADER}
                initialNumToRender={2}
                renderItem={(scenario) => (
                    <SavedScenarioRow scenario={scenario} onMore={setManaged} />
                )}
                empty={
                    <EmptyState
                        icon={Bookmark}
                        title="Nothing saved yet"
                        message="Tap Save scenario in any calculator to keep it here."
                    />
                }
            />
            <ManageSheet scenario={managed} onClose={() => setManaged(null)} />
        </TabScreen>
    );
}
