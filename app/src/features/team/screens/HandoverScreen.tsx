import { countOf } from "@mortgage/core/finance/money/format";
import { STATUS_NAMES } from "@mortgage/core/loan/status";
import ArrowRightLeft from "lucide-react-native/icons/arrow-right-left";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { MenuGroup } from "@/components/MenuGroup";
import { PagedList } from "@/components/PagedList";
import { EmptyState } from "@/components/States";
import { CheckRow } from "@/components/ToggleRows";
import { useApiQuery } from "@/data/api/queries";
import { StackScreen } from "@/features/shell/StackScreen";
import { HandoverSheet } from "../components/HandoverSheet";

export default function HandoverScreen(): ReactElement {
    const query = useApiQuery("GET /me/handover");
    const [ticked, setTicked] = useState<ReadonlySet<string>>(new Set());
    const [handing, setHanding] = useState<string[]>();
    const all = query.data?.items.map(({ id }) => id) ?? [];
    const chosen = all.filter((id) => ticked.has(id));

    function tick(id: string, on: boolean): void {
        setTicked(new Set(on ? [...ticked, id] : chosen.filter((each) => each !== id)));
    }

    return (
        <StackScreen
            title="Hand loans over"
            scroll={false}
            footer={
                all.length > 0 && (
                    <Button
                        label={
                            chosen.length > 0
                                ? `Hand over ${countOf(chosen.length, "loan")}`
                                : "Choose loans"
                        }
                        disabled={chosen.length === 0}
                        onPress={() => setHanding(chosen)}
                    />
                )
            }
        >
            <PagedList
                query={query}
                items={query.data?.items}
                extraData={ticked}
                header={
                    all.length > 1 && (
                        <MenuGroup>
                            <CheckRow
                                label={`All ${all.length} loans`}
                                detail="Drafts too. Finished loans stay with you."
                                value={chosen.length === all.length}
                                onChange={(on) => setTicked(new Set(on ? all : []))}
                            />
                        </MenuGroup>
                    )
                }
                renderItem={({ id, borrowerName, status }) => (
                    <CheckRow
                        label={borrowerName}
                        detail={STATUS_NAMES[status]}
                        value={ticked.has(id)}
                        onChange={(on) => tick(id, on)}
                    />
                )}
                empty={
                    <EmptyState
                        icon={ArrowRightLeft}
                        title="No open loans"
                        message="Loans and drafts whose officer you are show here."
                    />
                }
            />
            {handing && <HandoverSheet loanIds={handing} onClose={() => setHanding(undefined)} />}
        </StackScreen>
    );
}
