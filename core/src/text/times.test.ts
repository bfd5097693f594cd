import { expect, test } from "vitest";
import { formatTimeOfDay, readTime } from "./times";

test.each([
    ["2pm", "14:00", "2:00 PM"],
    [" 2:30 P.M. ", "14:30", "2:30 PM"],
    ["930a", "09:30", "9:30 AM"],
    ["09:30", "09:30", "9:30 AM"],
    ["14.05", "14:05", "2:05 PM"],
    ["12:15 am", "00:15", "12:15 AM"],
    ["Noon", "12:00", "12:00 PM"],
])("%s is %s", (typed, value, shown) => {
    expect([readTime(typed), formatTimeOfDay(value)]).toEqual([{ value }, shown]);
});

test.each([
    ["2:30", "Add AM or PM"],
    ["10:30", "Add AM or PM"],
    ["13 pm", "Enter a time like 2:30 PM"],
    ["9:75 am", "Enter a time like 2:30 PM"],
    ["soon", "Enter a time like 2:30 PM"],
])("%s gets a message", (typed, problem) => {
    expect(readTime(typed)).toEqual({ problem });
});
