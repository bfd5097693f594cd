import type { Locator, Page } from "@playwright/test";
import { codeFor } from "./people";
import type { TestServer } from "./server";

type Within = Page | Locator;

export function button(within: Within, name: string | RegExp): Locator {
    return within.getByRole("button", { name, exact: true });
}

export function tap(within: Within, name: string | RegExp): Promise<void> {
    return button(within, name).click();
}

/** Not by role, which a password field lacks. */
export function field(within: Within, label: string): Locator {
    return within.locator(`:is(input, textarea)[aria-label="${label}"]:visible`);
}

export async function fill(within: Within, values: Record<string, string>): Promise<void> {
    for (const [label, text] of Object.entries(values)) await field(within, label).fill(text);
}

/** Says yes to the question that is open. */
export function confirm(page: Page, name: string): Promise<void> {
    return tap(page.getByRole("dialog"), name);
}

/** Presses a button that opens the file picker, and picks these files. */
export async function pickFiles(
    page: Page,
    files: Record<string, Buffer>,
    opener = "Choose file",
): Promise<void> {
    const chooser = page.waitForEvent("filechooser");
    await tap(page, opener);
    const picked = Object.entries(files).map(([name, buffer]) => ({ name, mimeType: "", buffer }));
    await (await chooser).setFiles(picked);
}

/** From Welcome, past the code. `seen` is how many codes the address has had before. */
export async function proveAddress(
    page: Page,
    server: TestServer,
    email: string,
    seen = 0,
): Promise<void> {
    await field(page, "E-mail address").fill(email);
    await tap(page, "Send me a code");
    await field(page, "Six-digit code").fill(await codeFor(server, email, seen));
    await tap(page, "Continue");
}
