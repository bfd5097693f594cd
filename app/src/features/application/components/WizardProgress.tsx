import { type Step, STEPS } from "@mortgage/core/loan/application/steps";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudCheck from "lucide-react-native/icons/cloud-check";
import CloudUpload from "lucide-react-native/icons/cloud-upload";
import Smartphone from "lucide-react-native/icons/smartphone";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { Glyph } from "@/components/Glyph";
import { ProgressBar } from "@/components/ProgressBar";
import { Row } from "@/components/Stack";
import { Txt } from "@/components/Txt";
import type { SyncState } from "@/data/outbox/syncJob";
import { useSyncState } from "../storage/sync";
import { useOnline } from "@/data/api/connection";
import { useSaveProblem } from "@/data/storage/storage";
import { layout } from "@/styles/layout";

const LOOKS = {
    saved: { label: "Saved", icon: CloudCheck, tone: "good" },
    syncing: { label: "Syncing", icon: CloudUpload, tone: "neutral" },
    offline: { label: "Saved on this phone", icon: Smartphone, tone: "neutral" },
    refused: { label: "Not synced", icon: CircleAlert, tone: "warn" },
    failed: { label: "Not saved", icon: CircleAlert, tone: "bad" },
} as const;

function SyncStatus({ state }: { state: SyncState }): ReactElement {
    const online = useOnline();
    const failed = useSaveProblem() !== null && state !== "saved";
    const { label, icon, tone } =
        LOOKS[failed ? "failed" : state === "syncing" && !online ? "offline" : state];
    return (
        <Row gap="xs" testID="sync-status" style={{ minWidth: 68, justifyContent: "flex-end" }}>
            <Glyph icon={icon} tone={tone} size={16} />
            <Txt variant="caption" tone={tone}>
                {label}
            </Txt>
        </Row>
    );
}

export function SavedProgress({
    fraction,
    state,
}: {
    fraction: number;
    state: SyncState;
}): ReactElement {
    return (
        <Row>
            <View style={layout.grow}>
                <ProgressBar label="Application progress" fraction={fraction} />
            </View>
            <SyncStatus state={state} />
        </Row>
    );
}

/** How far the wizard has come, and where the answers are. `within` is the share of the step. */
export const WizardProgress = memo(function WizardProgress({
    step,
    within,
}: {
    step: Step;
    within: number;
}): ReactElement {
    return <SavedProgress fraction={(step - 1 + within) / STEPS.length} state={useSyncState()} />;
});
