import { PIPELINE_VIEWS, type PipelineView } from "@mortgage/core/loan/needs";
import { STATUS_NAMES } from "@mortgage/core/loan/status";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { type ReactElement, useState } from "react";
import { Button } from "@/components/Button";
import { Chips } from "@/components/Chips";
import { Sheet } from "@/components/Sheet";
import { Row } from "@/components/Stack";
import { viewLabel } from "../wording";

interface ViewChipsProps {
    view: PipelineView;
    counts?: Record<PipelineView, number>;
    /** Keeps to one line where it cannot scroll, by putting the statuses in a sheet. */
    folded: boolean;
    onChange: (view: PipelineView) => void;
}

export function ViewChips({ view, counts, folded, onChange }: ViewChipsProps): ReactElement {
    const [choosing, setChoosing] = useState(false);
    const all = PIPELINE_VIEWS.map((value) => ({
        value,
        label: viewLabel(value, counts?.[value]),
    }));
    if (!folded)
        return <Chips scroll label="Show" options={all} value={view} onChange={onChange} />;
    const statuses = all.filter(({ value }) => value in STATUS_NAMES);
    const chosen = statuses.find(({ value }) => value === view);
    return (
        <Row gap="sm">
            <Chips
                label="Show"
                options={all.filter((option) => !statuses.includes(option))}
                value={view}
                onChange={onChange}
            />
            <Button
                kind={chosen ? "tinted" : "outline"}
                size="small"
                icon={ChevronDown}
                label={chosen?.label ?? "Status"}
                onPress={() => setChoosing(true)}
            />
            <Sheet open={choosing} onClose={() => setChoosing(false)} title="Show one status">
                <Chips
                    label="Status"
                    options={statuses}
                    value={view}
                    onChange={(status) => {
                        setChoosing(false);
                        onChange(status);
                    }}
                />
            </Sheet>
        </Row>
    );
}
