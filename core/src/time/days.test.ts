import { expect, test, vi } from "vitest";
import { dayOf, daysBetween, formatDay, lastDayAtHour, shiftDay } from "./days";

test.each(["America/Los_Angeles", "Pacific/Auckland"])(
    "a due date reads the same in %s",
    (zone) => {
        vi.stubEnv("TZ", zone);
        expect(formatDay("2027-01-23")).toBe("Jan 23, 2027");
        vi.unstubAllEnvs();
    },
);

test("an instant falls on the day of the zone asked for", () => {
    expect(dayOf("2027-01-23T03:00:00Z", "America/Los_Angeles")).toBe("2027-01-22");
    expect(dayOf("2027-01-23T13:00:00Z", "Pacific/Auckland")).toBe("2027-01-24");
});

test("days add across a leap day", () => {
    expect(shiftDay("2028-02-28", 2)).toBe("2028-03-01");
    expect(daysBetween("2028-02-28", "2028-03-01")).toBe(2);
});

test.each([
    ["an ordinary day", "2027-01-23", "13"],
    ["the day the clocks go forward", "2027-03-14", "12"],
    ["the day they go back", "2027-11-07", "13"],
])("on %s, 8 in New York comes when its clocks show it", (_, day, hourInUtc) => {
    const eight = Date.parse(`${day}T${hourInUtc}:00:00Z`);
    const dayAt = (ms: number) => lastDayAtHour(new Date(ms).toISOString(), "America/New_York", 8);
    expect([dayAt(eight - 1), dayAt(eight)]).toEqual([shiftDay(day, -1), day]);
});
