import { createOnce } from "./createOnce";
import { ApiError, offlineError } from "./errors";

function setUp() {
    const stored = new Map<string, { title: string; gone?: boolean }>();
    const line = { losesReply: false, losesRequest: false };
    const run = createOnce<string, { title: string; gone?: boolean }>({
        async create(title, key) {
            if (line.losesRequest) throw offlineError();
            if (!stored.has(key)) stored.set(key, { title });
            if (line.losesReply) throw offlineError();
            return stored.get(key)!;
        },
        async correct(made, title) {
            if (made.gone) throw new ApiError(404, { code: "not_found", message: "Gone" });
            return Object.assign(made, { title });
        },
    });
    const titles = () => [...stored.values()].filter(({ gone }) => !gone).map(({ title }) => title);
    return { run, line, stored, titles };
}

test.each(["losesReply", "losesRequest"])(
    "%s, then a correction: one thing, as corrected",
    async (fault) => {
        const { run, line, titles } = setUp();
        line[fault] = true;
        await expect(run("Title serch")).rejects.toMatchObject({ code: "offline" });
        line[fault] = false;
        await run("Title search");
        expect(titles()).toEqual(["Title search"]);
        await run("Survey");
        expect(titles()).toEqual(["Title search", "Survey"]);
    },
);

test("what the lost try made has been removed since: it is made afresh", async () => {
    const { run, line, stored, titles } = setUp();
    line.losesReply = true;
    await expect(run("First")).rejects.toMatchObject({ code: "offline" });
    for (const made of stored.values()) made.gone = true;
    line.losesReply = false;
    await run("Second");
    expect(titles()).toEqual(["Second"]);
});
