import { expect, test, vi } from "vitest";
import { dayOf, daysBetween, formatDay, shiftDay } from "./days";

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
