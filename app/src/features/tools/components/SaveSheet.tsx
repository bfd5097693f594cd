import { type ScenarioBody, scenarioName } from "@mortgage/core/api/scenarios";
import { randomUUID } from "expo-crypto";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, type ReactNode, useState } from "react";
import { z } from "zod";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { isOnline } from "@/data/api/connection";
import { deleteScenario, type SavedScenario, saveScenario } from "../storage/scenarios";

const named = z.object({ name: scenarioName });

interface NameFormProps {
    scenario: ScenarioBody;
    replaces?: SavedScenario;
    offersCopy?: boolean;
    onSaved: () => void;
    children?: ReactNode;
}

function NameForm({
    scenario,
    replaces,
    offersCopy,
    onSaved,
    children,
}: NameFormProps): ReactElement {
    const form = useTypedForm(named, { name: replaces?.name ?? scenario.name });
    // One id for this sheet, so that a double tap saves one scenario.
    const [unsaved] = useState(() => ({ id: randomUUID(), createdAt: new Date().toISOString() }));

    function saveAs({ id, createdAt }: typeof unsaved | SavedScenario): () => Promise<void> {
        return form.submit(async ({ name }) => {
            const { kind, inputs } = scenario;
            await saveScenario({ id, createdAt, kind, inputs, name } as SavedScenario);
            onSaved();
            toast(isOnline() ? "Scenario saved" : "Saved here, and will sync when you're online");
        });
    }

    const save = saveAs(replaces ?? unsaved);
    return (
        <>
            <TextField form={form} name="name" label="Name" selectTextOnFocus onDone={save} />
            <Button size="large" label={replaces ? "Save changes" : "Save"} onPress={save} />
            {offersCopy && (
                <Button kind="text" label="Save as a new one" onPress={saveAs(unsaved)} />
            )}
            {children}
        </>
    );
}

interface SaveSheetProps extends Pick<NameFormProps, "replaces" | "onSaved"> {
    /** Open while there is one. Its name is a suggestion. */
    scenario: ScenarioBody | null;
    onClose: () => void;
}

export function SaveSheet({ scenario, replaces, onSaved, onClose }: SaveSheetProps): ReactElement {
    function finish(): void {
        onSaved();
        onClose();
    }
    return (
        <Sheet open={scenario !== null} title="Save scenario" onClose={onClose}>
            {scenario && (
                <NameForm
                    scenario={scenario}
                    replaces={replaces}
                    offersCopy={Boolean(replaces)}
                    onSaved={finish}
                />
            )}
        </Sheet>
    );
}

interface ManageSheetProps {
    scenario: SavedScenario | null;
    onClose: () => void;
}

export function ManageSheet({ scenario, onClose }: ManageSheetProps): ReactElement {
    async function remove(chosen: SavedScenario): Promise<void> {
        const question = { title: "Delete this scenario?", message: chosen.name, action: "Delete" };
        if (!(await confirm({ ...question, danger: true }))) return;
        onClose();
        await deleteScenario(chosen);
    }
    return (
        <Sheet open={scenario !== null} title="Rename or delete" onClose={onClose}>
            {scenario && (
                <NameForm scenario={scenario} replaces={scenario} onSaved={onClose}>
                    <Button
                        danger
                        kind="text"
                        icon={Trash}
                        label="Delete scenario"
                        onPress={() => remove(scenario)}
                    />
                </NameForm>
            )}
        </Sheet>
    );
}
