import { writeFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import sharp from "sharp";
import { button, pickFiles } from "./support/controls";
import { checkScreen, expect, restartApp, test } from "./support/fixtures";
import { photoOfPage, slowFilmOf } from "./support/pagePhoto";
import type { People } from "./support/people";

const heading = (page: Page, name: string) => page.getByRole("heading", { name, exact: true });

async function cameraShowing(photo: Promise<Buffer>) {
    const camera = test.info().outputPath("camera.y4m");
    writeFileSync(camera, await slowFilmOf(await photo));
    return { camera };
}

async function openCondition(people: People) {
    const team = await people.teamWithLoan();
    const params = { id: team.loan.id };
    const { id } = await team.officer.call("POST /loans/:id/conditions", {
        params,
        body: { title: "December bank statement" },
    });
    return {
        ...team,
        conditionId: id,
        at: (screen: string) => `loans/${params.id}/${screen}?conditionId=${id}`,
        status: async () =>
            (await team.officer.call("GET /loans/:id/conditions", { params })).items.find(
                (each) => each.id === id,
            )!.status,
        documents: async () =>
            (await team.officer.call("GET /loans/:id/documents", { params })).items,
    };
}

/** The size of a stored page, and whether any corner of it shows the brown desk. */
async function lookAt(jpeg: Buffer) {
    const { width, height } = await sharp(jpeg).metadata();
    const small = await sharp(jpeg)
        .resize(20, 20, { fit: "fill" })
        .extractChannel("blue")
        .raw()
        .toBuffer();
    return {
        upright: height > width,
        longSide: Math.max(width, height),
        desk: [0, 19, 380, 399].some((at) => small[at] < 150),
    };
}

test("two scanned pages submit a condition, straightened and in order", async ({
    people,
    open,
}) => {
    const { borrower, officer, at, status, documents } = await openCondition(people);
    const page = await open(borrower, at("upload"), await cameraShowing(photoOfPage()));
    await button(page, "Scan").click();
    await expect(button(page, "Take photo")).toBeEnabled();
    await expect(page.locator("video")).toHaveCSS("transform", "none");
    await checkScreen(page, "Scan");
    await button(page, "Take photo").click();
    await button(page, "Add page").click();
    await button(page, "Take photo").click();
    await expect(heading(page, "Page 2 of 2")).toBeVisible();
    await checkScreen(page, "Scan-review");
    await button(page, "Rotate").click();
    await button(page, "Move earlier").click();
    await expect(heading(page, "Page 1 of 2")).toBeVisible();
    await button(page, "Upload 2 pages").click();

    await expect(page.getByTestId("document")).toHaveCount(2);
    expect(await status()).toBe("submitted");
    const files = await Promise.all(
        (await documents()).map(({ id }) =>
            officer.call("GET /documents/:id/file", { params: { id } }),
        ),
    );
    const looks = await Promise.all(files.map(lookAt));
    expect(looks).toMatchObject([
        { upright: false, desk: false },
        { upright: true, desk: false },
    ]);
    expect(looks[1].longSide).toBeGreaterThan(1100);
});

test("corners move by dragging or by buttons, and scanned pages outlast a restart and their condition", async ({
    people,
    open,
}) => {
    const { borrower, officer, loan, conditionId, at, documents } = await openCondition(people);
    let page = await open(borrower, at("scan"), await cameraShowing(photoOfPage()));
    await button(page, "Take photo").click();
    await button(page, "Corners").click();
    const position = async () =>
        (await page.getByText(/% across/).innerText()).match(/\d+/g)!.map(Number);
    const [across, down] = await position();
    expect(Math.hypot(across - 17, down - 11)).toBeLessThan(1.5);
    await button(page, "Move corner down").click();
    await expect.poll(position).toEqual([across, down + 1]);
    await checkScreen(page, "Scan-corners");
    await page.getByTestId("corner-0").hover();
    await page.mouse.down();
    await page.mouse.move(1, 1, { steps: 4 });
    await page.mouse.up();
    await expect.poll(position).toEqual([0, 0]);
    await button(page, "Done").click();

    await button(page, "Discard this scan").click();
    await expect(heading(page, "Discard 1 scanned page?")).toBeVisible();
    await button(page, "Keep").click();
    await officer.call("DELETE /loans/:id/conditions/:conditionId", {
        params: { id: loan.id, conditionId },
    });
    page = await restartApp(page, "loan");
    const unsent = button(page, /^1 scanned page not sent.*no longer on the list/);
    await expect(unsent).toBeVisible();
    await checkScreen(page, "Loan-unsent-scan");
    await unsent.click();
    await expect(button(page, "Send for another item")).toBeVisible();
    await checkScreen(page, "Scan-stranded");
    await button(page, "Send for another item").click();
    await button(page, /^Pay stub/).click();
    await button(page, "Upload 1 page").click();
    await expect(page.getByTestId("document")).toHaveCount(1);
    const [{ id, conditionId: answered }] = await documents();
    expect([null, conditionId]).not.toContain(answered);
    expect(
        await lookAt(await officer.call("GET /documents/:id/file", { params: { id } })),
    ).toMatchObject({ desk: true });
});

test("the officer scans too, and a blurred page is pointed out before it is sent, and can be retaken or removed", async ({
    people,
    open,
}) => {
    const { officer, at, documents } = await openCondition(people);
    const page = await open(
        officer,
        at("upload"),
        await cameraShowing(photoOfPage({ blur: 0.003 })),
    );
    await button(page, "Scan").click();
    await button(page, "Take photo").click();
    await expect(page.getByText("This page looks blurred")).toBeVisible();
    await checkScreen(page, "Scan-warning");
    await button(page, "Upload 1 page").click();
    await expect(page.getByRole("dialog")).toContainText("Page 1 looks blurred.");
    await button(page, "Check the pages").click();
    await button(page, "Retake").click();
    await expect(heading(page, "Retake page 1")).toBeVisible();
    await button(page, "Take photo").click();
    await expect(heading(page, "Page 1 of 1")).toBeVisible();
    await button(page, "Remove").click();
    await button(page, "Remove page").click();
    await expect(heading(page, "Scan page 1")).toBeVisible();
    expect(await documents()).toEqual([]);
});

test("Acceptance check 12: with the camera denied, the file picker and Settings are offered", async ({
    people,
    open,
}) => {
    const { borrower, at, status } = await openCondition(people);
    const page = await open(borrower, at("upload"), { camera: false });
    await button(page, "Scan").click();
    await button(page, "Open Settings").click();
    await expect(page.getByText(/set Camera to Allow/)).toBeVisible();
    await checkScreen(page, "Scan-denied");
    await pickFiles(page, { "statement.jpg": await photoOfPage({ width: 300 }) });
    await expect(page.getByTestId("document")).toContainText("statement.jpg");
    expect(await status()).toBe("submitted");
});
