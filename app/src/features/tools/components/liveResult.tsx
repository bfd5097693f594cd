import { createContext, type ReactElement, type ReactNode, useContext, useMemo } from "react";
import type { FieldValues } from "react-hook-form";
import { type TypedForm, useCheckedValues } from "@/components/form";

type Provider<Checked> = <Values extends FieldValues>(props: {
    form: TypedForm<Values, Checked>;
    children: ReactNode;
}) => ReactElement;

/**
 * Checks a form and works out its result once for each change, for all the parts that show it. The
 * hook gives `undefined` while a field is at fault.
 */
export function createLiveResult<Checked, Result>(
    calculate: (checked: Checked) => Result,
): [Provider<Checked>, () => Result | undefined] {
    const Context = createContext<Result | undefined>(undefined);
    const LiveResult: Provider<Checked> = ({ form, children }) => {
        const checked = useCheckedValues(form);
        const result = useMemo(() => (checked ? calculate(checked) : undefined), [checked]);
        return <Context value={result}>{children}</Context>;
    };
    return [LiveResult, () => useContext(Context)];
}
