import { type ReactElement, type ReactNode, useRef } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { Button } from "@/components/Button";
import { FormError, type TypedForm } from "@/components/form";
import { toast } from "@/components/toast";
import { useAction } from "@/data/api/mutations";
import { goBack } from "@/navigation/navigate";
import { StackScreen, useLeaveGuard } from "./StackScreen";
import { useWhenInFront } from "./useWhenInFront";

interface FormScreenProps<Values extends FieldValues, Output> {
    title: string;
    form: TypedForm<Values, Output>;
    save: (values: Output, idempotencyKey: string) => Promise<unknown>;
    action?: string;
    /** The toast after a save. */
    done: string;
    /** Docked above the button. */
    summary?: ReactNode;
    children: ReactNode;
}

/** A form with a docked Save. It asks before unsaved changes are left, and goes back once saved. */
export function FormScreen<Values extends FieldValues, Output>({
    title,
    form,
    save,
    action = "Save",
    done,
    summary,
    children,
}: FormScreenProps<Values, Output>): ReactElement {
    const saved = useRef(false);
    const whenInFront = useWhenInFront();
    const saving = useAction(save, {
        onError: form.showError,
        onSuccess() {
            saved.current = true;
            toast(done);
            whenInFront(goBack);
        },
    });
    useLeaveGuard(useFormState({ control: form.control }).isDirty, () => saved.current);
    return (
        <StackScreen
            title={title}
            footer={
                <>
                    {summary}
                    <FormError form={form} />
                    <Button
                        label={action}
                        busy={saving.pending}
                        disabled={!saving.online}
                        onPress={form.submit(saving.run)}
                    />
                </>
            }
        >
            {children}
        </StackScreen>
    );
}
