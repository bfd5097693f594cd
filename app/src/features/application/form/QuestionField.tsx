import { MOST_TYPED } from "@mortgage/core/loan/application/questions/draftSchema";
import { monthAsTyped, readMonth } from "@mortgage/core/loan/application/months";
import type { TypedKind } from "@mortgage/core/loan/application/questions/kinds";
import { isMaskedSsn } from "@mortgage/core/loan/application/ssn";
import { stateCode } from "@mortgage/core/loan/application/places/states";
import Trash from "lucide-react-native/icons/trash";
import { memo, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { Chip, Chips } from "@/components/Chips";
import { confirm } from "@/components/confirm";
import {
    CheckField,
    ChipsField,
    DateField,
    DecimalField,
    DownPaymentField,
    EmailField,
    FieldFrame,
    IntegerField,
    MoneyField,
    PercentField,
    PhoneField,
    RadioField,
    SelectField,
    SignedMoneyField,
    SsnField,
    TextField,
    useField,
} from "@/components/form";
import type { InputFieldProps, Notation } from "@/components/form/TypedField";
import { Row } from "@/components/Stack";
import { RadioRows } from "@/components/ToggleRows";
import { Txt } from "@/components/Txt";
import { CountyField } from "@/features/places/components/PlaceFields";
import type { CardsQuestion, ChoiceQuestion, Question, YesNoQuestion } from "../questions/question";
import { fieldName, type FieldValues } from "./answers";
import { autofillFor } from "./autofill";
import type { QuestionForm } from "./useQuestionForm";

interface QuestionProps<Kind> {
    form: QuestionForm;
    question: Kind;
}

type InputProps = InputFieldProps<FieldValues>;

const MONTH: Notation = { read: readMonth, show: (value) => monthAsTyped(String(value)) };
const STATE: Notation = { read: (text) => ({ value: stateCode(text) }), show: String };

/** A number that the server holds comes back masked. Typing replaces it whole. */
function SsnInput(props: InputProps): ReactElement {
    const { form, name } = props;
    const isKept = isMaskedSsn(useWatch({ control: form.control, name }));
    const kept = {
        secureTextEntry: false,
        selectTextOnFocus: true,
        accessory: null,
        hint: "Saved. Type over it to change it.",
    };
    return <SsnField {...props} {...(isKept && kept)} />;
}

const INPUTS: Record<TypedKind, (props: InputProps) => ReactElement> = {
    text: (props) => <TextField autoCapitalize="words" autoCorrect={false} {...props} />,
    money: MoneyField,
    moneyOrLoss: SignedMoneyField,
    count: IntegerField,
    decimal: DecimalField,
    percent: PercentField,
    date: DateField,
    month: (props) => <DateField placeholder="MM/YYYY" {...{ notation: MONTH }} {...props} />,
    ssn: SsnInput,
    phone: PhoneField,
    email: EmailField,
    digits: (props) => <TextField inputMode="numeric" {...props} />,
    state: (props) => (
        <TextField
            autoCapitalize="characters"
            autoCorrect={false}
            {...{ notation: STATE }}
            {...props}
        />
    ),
};

const WAYS = [
    { value: "alone", label: "Just me" },
    {
        value: "together",
        label: "We'll fill it in together",
        detail: "You both sign on this phone. They can sign in later, and then see its documents and messages too.",
    },
    {
        value: "invited",
        label: "Invite them",
        detail: "They answer their own part and sign on their own phone.",
    },
];

function WhoBorrows({ form, question }: QuestionProps<YesNoQuestion>): ReactElement {
    const { label, beforeNo } = question;
    const { value, error, change, viewRef } = useField({ form, name: fieldName(question) });
    const name = fieldName({ kind: "carried", path: question.separatelyPath! });
    const separately = useWatch({ control: form.control, name });
    async function choose(way: string): Promise<void> {
        const isAlone = way === "alone";
        if (
            value &&
            isAlone &&
            beforeNo &&
            !(await confirm({ ...beforeNo, danger: true, icon: Trash }))
        )
            return;
        form.setValue(name, way === "invited" || null);
        change(!isAlone);
    }
    const way = value ? (separately ? "invited" : "together") : value === false ? "alone" : "";
    return (
        <FieldFrame {...{ label, error }} ref={viewRef}>
            <RadioRows label={label} options={WAYS} value={way} onChange={choose} />
        </FieldFrame>
    );
}

function YesNo({ form, question }: QuestionProps<YesNoQuestion>): ReactElement {
    const { label, hint, labels: [yes, no] = ["Yes", "No"] } = question;
    const { value, error, change, viewRef } = useField({ form, name: fieldName(question) });
    const options = [
        { value: true, label: yes },
        { value: false, label: no },
    ];
    return (
        <FieldFrame {...{ label, hint, error }} ref={viewRef}>
            <Chips label={label} options={options} value={value as boolean} onChange={change} />
        </FieldFrame>
    );
}

/** Declining and answering rule each other out. */
function toggled(chosen: string[], key: string): string[] {
    if (chosen.includes(key)) return chosen.filter((other) => other !== key);
    return key === "declined" ? [key] : [...chosen.filter((other) => other !== "declined"), key];
}

function Several({ form, question }: QuestionProps<ChoiceQuestion>): ReactElement {
    const { label, hint, options } = question;
    const { value, error, change, viewRef } = useField({ form, name: fieldName(question) });
    const chosen = (value ?? []) as string[];
    return (
        <FieldFrame {...{ label, hint, error }} ref={viewRef}>
            <Row wrap gap="sm" style={{ rowGap: 0 }} role="group" aria-label={label}>
                {Object.entries(options).map(([key, words]) => (
                    <Chip
                        key={key}
                        label={words}
                        chosen={chosen.includes(key)}
                        onPress={() => change(toggled(chosen, key))}
                    />
                ))}
            </Row>
        </FieldFrame>
    );
}

const MOST_OPTIONAL_CHIPS = 3;

interface AnyQuestionProps extends QuestionProps<Exclude<Question, CardsQuestion>> {
    /** Called when a typed field is left. */
    onBlur?: () => void;
}

function AnyQuestion({ form, question, onBlur }: AnyQuestionProps): ReactElement | null {
    const field = { form, name: fieldName(question), label: question.label, hint: question.hint };
    switch (question.kind) {
        case "yesNo":
            if (question.separatelyPath) return <WhoBorrows form={form} question={question} />;
            return question.asTick ? (
                <CheckField {...field} />
            ) : (
                <YesNo form={form} question={question} />
            );
        case "carried":
            return null;
        case "county": {
            const name = fieldName({ kind: "carried", path: question.namePath });
            return (
                <CountyField
                    form={form}
                    name={field.name}
                    state={question.state}
                    onName={(county) => form.setValue(name, county ?? null)}
                />
            );
        }
        case "several":
            return <Several form={form} question={question} />;
        case "choice": {
            const { details, icons, optional, none } = question;
            const options = Object.entries(question.options).map(([value, label]) => ({
                value,
                label,
                detail: details?.[value],
                icon: icons?.[value],
            }));
            const isListed = optional && options.length > MOST_OPTIONAL_CHIPS;
            const Field = isListed ? SelectField : details ? RadioField : ChipsField;
            const first = none ? [{ value: null, label: none }] : [];
            return (
                <Field<FieldValues, string | null>
                    {...field}
                    optional={optional}
                    options={[...first, ...options]}
                />
            );
        }
        case "tick":
            return <CheckField {...field} />;
        case "downPayment":
            return (
                <DownPaymentField
                    {...field}
                    maxLength={MOST_TYPED}
                    onBlur={onBlur}
                    priceName={fieldName({ kind: "money", path: "property.price" })}
                />
            );
        default: {
            const Input = INPUTS[question.kind];
            const { optional, autofill, preface, path } = question;
            const filling = (autofill && autofillFor(path)) || ({ autoComplete: "off" } as const);
            return (
                <>
                    {preface ? <Txt>{preface}</Txt> : null}
                    <Input
                        {...field}
                        {...filling}
                        {...{ optional, onBlur }}
                        maxLength={MOST_TYPED}
                    />
                </>
            );
        }
    }
}

/** Questions are made anew for each keystroke, so they are compared by what they say. */
export const QuestionField = memo(
    AnyQuestion,
    (before, after) =>
        before.form === after.form &&
        JSON.stringify(before.question) === JSON.stringify(after.question),
);
