import { type ScenarioBody, scenarioName } from "@mortgage/core/api/scenarios";
import type { Calculation } from "@mortgage/core/finance/calculators/scenario";
import { randomUUID } from "expo-crypto";
import Trash from "lucide-react-native/icons/trash-2";
import { type ReactElement, useRef } from "react";
import { z } from "zod";
import { Banner } from "@/components/Banner";
import { Button } from "@/components/Button";
import { confirm } from "@/components/confirm";
import { TextField, useTypedForm } from "@/components/form";
import { Sheet } from "@/components/Sheet";
import { toast } from "@/components/toast";
import { isOnline } from "@/data/api/connection";
import type { Reopened } from "../hooks/useReopened";
import {
    deleteScenario,
    renameScenario,
    type SavedScenario,
    saveScenario,
} from "../storage/scenarios";
import { ELSEWHERE } from "./ReopenedNotices";

const named = z.object({ name: scenarioName });

interface NameFormProps {
    name: string;
    /** The first is the main one. */
    actions: { label: string; save: (name: string) => Promise<unknown> }[];
    onDone: () => void;
}

function NameForm({ name: first, actions, onDone }: NameFormProps): ReactElement {
    const form = useTypedForm(named, { name: first });
    const isSaving = useRef(false);
    const submit = ({ save }: NameFormProps["actions"][number]): Promise<void> =>
        form.submit(async ({ name }) => {
            if (isSaving.current) return;
            isSaving.current = true;
            await save(name).catch((error: unknown) => {
                isSaving.current = false;
                throw error;
            });
            onDone();
            toast(isOnline() ? "Scenario saved" : "Saved here, and will sync when you're online");
        })();

    return (
        <>
            <TextField
                form={form}
                name="name"
                label="Name"
                selectTextOnFocus
                onDone={() => submit(actions[0])}
            />
            {actions.map((action, index) => (
                <Button
                    key={action.label}
                    {...(index === 0 ? { size: "large" } : { kind: "text" })}
                    label={action.label}
                    onPress={() => submit(action)}
                />
            ))}
        </>
    );
}

interface SaveSheetProps {
    /** Open while there is one. It is a suggestion. */
    name: string | null;
    /** The figures as they stand at the tap, since the rates can change while this is open. */
    figures: () => Calculation & Pick<ScenarioBody, "sheet" | "form">;
    reopened?: Reopened;
    onSaved: () => void;
    onClose: () => void;
}

export function SaveSheet({
    name,
    figures,
    reopened,
    onSaved,
    onClose,
}: SaveSheetProps): ReactElement {
    function save(chosen: string, earlier?: SavedScenario): Promise<string> {
        const { id, createdAt } = earlier ?? {
            id: randomUUID(),
            createdAt: new Date().toISOString(),
        };
        const scenario = { ...figures(), id, createdAt, name: chosen, revision: randomUUID() };
        const queued = saveScenario(scenario, earlier);
        reopened?.onSaved(scenario);
        onSaved();
        return queued;
    }

    const asNew = { label: reopened ? "Save as a new one" : "Save", save };
    const actions =
        reopened && !reopened.elsewhere
            ? [
                  {
                      label: "Save changes",
                      save: (chosen: string) => save(chosen, reopened.scenario),
                  },
                  asNew,
              ]
            : [asNew];
    return (
        <Sheet open={name !== null} title="Save scenario" onClose={onClose}>
            {reopened?.elsewhere && (
                <Banner tone="warn" message={`${ELSEWHERE[reopened.elsewhere]}.`} />
            )}
            {name !== null && (
                <NameForm
                    name={reopened?.scenario.name ?? name}
                    actions={actions}
                    onDone={onClose}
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
        if (!(await confirm({ ...question, danger: true, icon: Trash }))) return;
        onClose();
        await deleteScenario(chosen);
    }
    return (
        <Sheet open={scenario !== null} title="Rename or delete" onClose={onClose}>
            {scenario && (
                <>
                    <NameForm
                        name={scenario.name}
                        onDone={onClose}
                        actions={[
                            {
                                label: "Save changes",
                                save: async (name) =>
                                    name !== scenario.name && renameScenario(scenario, name),
                            },
                        ]}
                    />
                    <Button
                        danger
                        kind="text"
                        icon={Trash}
                        label="Delete scenario"
                        onPress={() => remove(scenario)}
                    />
                </>
            )}
        </Sheet>
    );
}
