import type { Locator, Page } from "@playwright/test";

export function button(page: Page | Locator, name: string | RegExp): Locator {
    return page.getByRole("button", { name, exact: true });
}

/** Says yes to the question that is open. */
export function confirm(page: Page, name: string): Promise<void> {
    return button(page.getByRole("dialog"), name).click();
}
