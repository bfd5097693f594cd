import { z } from "zod";
import { assets, debts } from "./sections/finances";
import { income } from "./sections/income";
import { people } from "./sections/people";
import { property } from "./sections/property";
import { statements } from "./sections/statements";

/**
 * A finished application: one part for each step, with its questions in the order asked. Amounts are
 * dollars. docs/application.md says how to add a question.
 */
export const applicationSchema = z.object({ property, people, income, assets, debts, statements });

export type Application = z.infer<typeof applicationSchema>;
export type { Account, Debt, Gift, OwnedProperty } from "./sections/finances";
export type { Earnings, Job, OtherIncome } from "./sections/income";
export type { Person, Residence } from "./sections/people";
export type { Property } from "./sections/property";
export type { Demographics, Statement } from "./sections/statements";
