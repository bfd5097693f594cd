import { expect, test } from "vitest";
import { describeFailures } from "./failures.js";

const CHATTER = "a later warning\n".repeat(100);

test("a failed run ends with each runner's failed tests and their errors, however early they were printed", () => {
    const jest = "  ● wizard › saves\n\n    Unable to find Next\n      at node_modules/a.js:1\n";
    const described = describeFailures([
        { script: "lint", output: "a.ts\n  1:1  \u001b[31merror\u001b[39m  Unused\n" },
        {
            script: "test:unit",
            output: ` FAIL  |server| a.test.ts > one\n FAIL  |server| a.test.ts > two\nError: 404\n${CHATTER}`,
        },
        { script: "test:app", output: `  ● Console\n${jest}${CHATTER}${jest}` },
        { script: "test:e2e", output: "  1) e2e/a.spec.ts:3:1 › signs in\n\n    Error: hidden\n" },
    ]);
    expect(described).toContain("The end of lint:\na.ts\n  1:1  error  Unused\n");
    expect(described).not.toContain("node_modules");
    expect(described.slice(described.indexOf("Failed:")).split(/\n\s*/)).toEqual([
        "Failed: lint",
        "Failed: test:unit",
        ...["FAIL  |server| a.test.ts > one", "Error: 404"],
        ...["FAIL  |server| a.test.ts > two", "Error: 404"],
        "Failed: test:app",
        ...["● wizard › saves", "Unable to find Next"],
        "Failed: test:e2e",
        ...["1) e2e/a.spec.ts:3:1 › signs in", "Error: hidden"],
    ]);
});
