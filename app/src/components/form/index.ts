export * from "./choices";
export * from "./DateField";
export * from "./DownPaymentField";
export * from "./FieldFrame";
export * from "./inputs";
export * from "./TextBox";
export * from "./useField";
export * from "./useTypedForm";
