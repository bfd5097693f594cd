import { keepUnchangedRows } from "./unchangedRows";

const list = (...items: object[]) => ({ pages: [{ items, nextCursor: null }], pageParams: [null] });

test("a row keeps its object when a new one pushes it down, and a changed one does not", () => {
    const before = list({ id: "b", body: "Hi" }, { id: "a", body: "Old" });
    const after = list(
        { id: "c", body: "New" },
        { id: "b", body: "Hi" },
        { id: "a", body: "Edited" },
    );
    const kept = keepUnchangedRows(before, after) as typeof after;
    expect(kept).toEqual(after);
    expect(kept.pages[0].items[1]).toBe(before.pages[0].items[0]);
});

test("a reload that changed nothing gives the same list", () => {
    const before = list({ id: "a" });
    expect(keepUnchangedRows(before, list({ id: "a" }))).toBe(before);
});
