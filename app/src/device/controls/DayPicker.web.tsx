export const HAS_DAY_PICKER: boolean = false;

export function DayPicker(): null {
    return null;
}
