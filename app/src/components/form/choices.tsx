import type { ReactElement } from "react";
import { type FieldValues, useFormState } from "react-hook-form";
import { Banner } from "../Banner";
import { type ChooserProps, Chips, type Option } from "../Chips";
import { Select } from "../Select";
import { CheckRow, RadioRows, SwitchRow, type ToggleProps } from "../ToggleRows";
import { FieldFrame } from "./FieldFrame";
import { type FieldProps, useField } from "./useField";

interface ChoiceFieldProps<Values extends FieldValues, Value> extends FieldProps<Values> {
    options: readonly Option<Value>[];
    /** Called after the form has the new value. */
    onChange?: (value: Value) => void;
}

function ChooserField<Values extends FieldValues, Value>({
    Chooser,
    options,
    onChange,
    ...props
}: ChoiceFieldProps<Values, Value> & {
    Chooser: (props: ChooserProps<Value> & { invalid?: boolean }) => ReactElement;
}): ReactElement {
    const { label, hint, optional } = props;
    const { value, error, change, settle, viewRef } = useField(props);
    function choose(next: Value): void {
        change(next);
        onChange?.(next);
        settle();
    }
    return (
        <FieldFrame {...{ label, hint, optional, error }} ref={viewRef}>
            <Chooser
                label={label}
                options={options}
                value={value as Value}
                invalid={Boolean(error)}
                onChange={choose}
            />
        </FieldFrame>
    );
}

export function ChipsField<Values extends FieldValues, Value>(
    props: ChoiceFieldProps<Values, Value>,
): ReactElement {
    return <ChooserField {...props} Chooser={Chips<Value>} />;
}

export function RadioField<Values extends FieldValues, Value>(
    props: ChoiceFieldProps<Values, Value>,
): ReactElement {
    return <ChooserField {...props} Chooser={RadioRows<Value>} />;
}

export function SelectField<Values extends FieldValues, Value>(
    props: ChoiceFieldProps<Values, Value>,
): ReactElement {
    return <ChooserField {...props} Chooser={Select<Value>} />;
}

function ToggleField<Values extends FieldValues>({
    Toggle,
    ...props
}: FieldProps<Values> & { Toggle: (props: ToggleProps) => ReactElement }): ReactElement {
    const { value, error, change, viewRef } = useField(props);
    return (
        <FieldFrame error={error} ref={viewRef}>
            <Toggle
                label={props.label}
                detail={props.hint}
                value={value === true}
                onChange={change}
            />
        </FieldFrame>
    );
}

export function CheckField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
    return <ToggleField {...props} Toggle={CheckRow} />;
}

export function SwitchField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
    return <ToggleField {...props} Toggle={SwitchRow} />;
}

/** What went wrong that belongs to no field. Put it above the form's button. */
export function FormError<Values extends FieldValues>({
    form,
}: Pick<FieldProps<Values>, "form">): ReactElement | null {
    const message = useFormState({ control: form.control }).errors.root?.form?.message;
    return message ? <Banner tone="bad" message={message} /> : null;
}
