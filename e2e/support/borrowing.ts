import type { AddressAnywhere } from "@mortgage/core/loan/application/places/addresses";
import { COUNTRIES } from "@mortgage/core/loan/application/places/countries";
import type { OwnedProperty } from "@mortgage/core/loan/application/schema";
import { type Step, type Who } from "@mortgage/core/loan/application/steps";
import { expect, type Locator, type Page } from "@playwright/test";
import { button, field } from "./controls";

export interface WizardOptions {
    steps?: readonly Step[];
    /** Fills in only this part, and leaves the signing for after Review. */
    part?: Who;
    /** Reaches every control with Tab, and uses it with Space or Enter. */
    keyboardOnly?: boolean;
    /** Runs on each filled page or sheet, just before it is left. */
    onFilled?: (title: string) => Promise<void>;
}

/** Fills the wizard by what its screens say, as a borrower would. */
export class Borrowing {
    typedFields = 0;
    taps = 0;

    constructor(
        private readonly page: Page,
        readonly options: WizardOptions = {},
    ) {}

    private async reach(control: Locator) {
        const element = await control.elementHandle();
        for (let tabs = 0; tabs < 80; tabs++) {
            if (await element!.evaluate((node) => node === document.activeElement)) return;
            await this.page.keyboard.press("Tab");
        }
        throw new Error(`Tab never reaches ${control}`);
    }

    private async use(control: Locator, key: string) {
        this.taps += 1;
        if (!this.options.keyboardOnly) return control.click();
        await this.reach(control);
        await this.page.keyboard.press(key);
    }

    field(label: string) {
        return field(this.page, label);
    }

    /** A field that is filled in already is left alone, and is not counted. */
    async type(label: string, value: string | number | undefined) {
        if (value === undefined) return;
        const box = this.field(label);
        if (await box.inputValue()) return;
        this.typedFields += 1;
        if (!this.options.keyboardOnly) return box.fill(String(value));
        await this.reach(box);
        await this.page.keyboard.insertText(String(value));
    }

    choose(group: string | RegExp, option: string) {
        const options = this.page.getByRole("radiogroup", { name: group, exact: true });
        return this.use(options.getByRole("radio", { name: new RegExp(`^${option}`) }), "Space");
    }

    answer(question: string | RegExp, yes: unknown) {
        return this.choose(question, yes ? "Yes" : "No");
    }

    tick(name: string, group?: string) {
        const scope = group
            ? this.page.getByRole("group", { name: group, exact: true })
            : this.page;
        return this.use(scope.getByRole("checkbox", { name: new RegExp(`^${name}`) }), "Space");
    }

    press(name: string | RegExp) {
        return this.use(button(this.page, name), "Enter");
    }

    async next() {
        const title = (await this.page.getByRole("heading", { level: 2 }).first().textContent())!;
        await this.options.onFilled?.(title);
        await this.press(/^(Continue|Send invite|None|No [a-z ]+)$/);
        await expect(this.page.getByRole("heading", { name: title, exact: true })).toBeHidden();
    }

    async card(noun: string, fill: () => Promise<unknown>) {
        await this.press(new RegExp(`^Add .*${noun}$`));
        await fill();
        await this.options.onFilled?.(noun);
        await this.press(`Save ${noun}`);
        await expect(this.page.getByRole("dialog")).toBeHidden();
    }

    async address({ country, street, city, state, zip, region, postalCode }: AddressAnywhere) {
        if (country) {
            await this.press("Country, if not the U.S.");
            await this.choose("Country, if not the U.S.", COUNTRIES[country]);
        }
        await this.type("Street address", street);
        await this.type("City", city);
        await this.type("State", state);
        await this.type("ZIP code", zip);
        await this.type("Province", region);
        await this.type("Postal code", postalCode);
    }

    async mortgage({ lender, balance, payment }: NonNullable<OwnedProperty["mortgage"]>) {
        await this.type("Current lender", lender);
        await this.type("Mortgage balance", balance);
        await this.type("Mortgage payment a month", payment);
    }
}
