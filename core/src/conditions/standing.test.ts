import { expect, test } from "vitest";
import { conditionStanding, type Answer, type Decisions } from "./standing";

const waiting = (begunAt: number, pages = 1): Answer => ({
    id: "",
    longFile: 0,
    replacesId: null,
    status: "uploaded",
    pages,
    begunAt,
    rejectedAt: null,
});
const accepted = (begunAt: number, pages = 1): Answer => ({
    ...waiting(begunAt, pages),
    status: "accepted",
});
const rejected = (begunAt: number, rejectedAt: number): Answer => ({
    ...waiting(begunAt),
    status: "rejected",
    rejectedAt,
});

const NEW = { openedAt: 0, clearedAt: null };
const CLEARED = { openedAt: 0, clearedAt: 5 };
const REOPENED = { openedAt: 7, clearedAt: 5 };

test.each<[string, Decisions, Answer[], string, number, number]>([
    ["no file", NEW, [], "open", 0, 0],
    ["files in review", NEW, [waiting(1, 3), waiting(2)], "submitted", 2, 4],
    ["page 1 accepted, the rest on its way", NEW, [accepted(1)], "open", 0, 1],
    ["cleared with no file", CLEARED, [], "cleared", 0, 0],
    ["a late page of a cleared delivery", CLEARED, [accepted(1), waiting(1)], "submitted", 1, 2],
    ["page 2 comes after page 1's rejection", NEW, [rejected(1, 3), waiting(1)], "rejected", 1, 1],
    ["page 2 is then accepted", NEW, [rejected(1, 3), accepted(1)], "rejected", 0, 1],
    [
        "a delivery begun just before the rejection",
        NEW,
        [rejected(1, 3), waiting(2)],
        "rejected",
        1,
        1,
    ],
    ["a delivery begun just after it", NEW, [rejected(1, 3), waiting(3)], "submitted", 1, 1],
    [
        "the replacement is rejected too",
        NEW,
        [rejected(1, 3), rejected(3, 6), accepted(4)],
        "rejected",
        0,
        1,
    ],
    ["the replacement clears it", CLEARED, [rejected(1, 2), accepted(3)], "cleared", 0, 1],
    ["the officer clears it in spite of a rejection", CLEARED, [rejected(1, 2)], "cleared", 0, 0],
    [
        "an accepted file is rejected later",
        CLEARED,
        [rejected(1, 6), accepted(2)],
        "rejected",
        0,
        1,
    ],
    ["reopened with 20 accepted pages", REOPENED, [accepted(1, 20)], "open", 0, 0],
    ["reopened after a rejection", REOPENED, [rejected(1, 6)], "open", 0, 0],
    ["reopened and answered", REOPENED, [accepted(1, 20), waiting(7, 2)], "submitted", 1, 2],
])("%s", (_, decisions, files, status, waiting, pages) => {
    expect(conditionStanding(decisions, files)).toMatchObject({ status, waiting, pages });
});

test("the latest rejection gives the reason", () => {
    const files = [rejected(1, 4), rejected(1, 6), rejected(1, 5)];
    expect(conditionStanding(NEW, files).rejected).toBe(files[1]);
});
