import { isFormPage } from "@mortgage/core/reading/estimates/formPages";
import { readEstimate } from "@mortgage/core/reading/estimates/readEstimate";
import type { PageText } from "@mortgage/core/reading/page";
import { readDocument } from "@mortgage/core/reading/readDocument";

export const MEANINGS = {
    document: readDocument,
    estimate: (pages: PageText[]) => ({ ...readEstimate(pages), pages: pages.filter(isFormPage) }),
};
/** What a file is read for, and what that gives. */
export type Meanings = { [As in keyof typeof MEANINGS]: ReturnType<(typeof MEANINGS)[As]> };
