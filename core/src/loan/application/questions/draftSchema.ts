import { z } from "zod";
import { MOST_CARDS } from "../cardIds";
import { questionOf } from "./asked";
import { applicationSchema } from "../schema";
import { STEP_KEYS, STEPS, type Step } from "../steps";

export const MOST_TYPED = 500;
const typed = z.string().max(MOST_TYPED, `Use ${MOST_TYPED} characters or fewer`);
const plain = z.union([typed, z.number(), z.boolean(), z.null()]);
/** A field that another program added. It stays in the draft, and Submit leaves it out. */
const foreign = z.union([
    plain,
    z.array(plain).max(MOST_CARDS),
    z.record(typed, z.union([plain, z.array(plain).max(MOST_CARDS)])),
]);

function looseObject(shape: Record<string, z.ZodType>): z.ZodType {
    const fields = Object.entries(shape).map(([key, field]) => [
        key,
        (questionOf(field).reopens ? loosen(field).nullable() : loosen(field)).optional(),
    ]);
    return z.object(Object.fromEntries(fields)).catchall(foreign);
}

/** The run-time twin of the `Draft` type: the same shape, with nothing required. */
function loosen(schema: z.ZodType): z.ZodType {
    if (schema instanceof z.ZodOptional || schema instanceof z.ZodDefault) {
        return loosen(schema.unwrap() as z.ZodType);
    }
    if (schema instanceof z.ZodNullable) return loosen(schema.unwrap() as z.ZodType).nullable();
    if (schema instanceof z.ZodArray) {
        return z.array(loosen(schema.element as z.ZodType)).max(MOST_CARDS);
    }
    if (schema instanceof z.ZodObject) return looseObject(schema.shape);
    if (schema instanceof z.ZodDiscriminatedUnion) {
        const shapes = (schema.options as z.ZodObject[]).map(({ shape }) => shape);
        const tag = schema.def.discriminator;
        const tags = shapes.map((shape) => (shape[tag] as z.ZodLiteral<string>).value);
        // The first shape wins, so that a purchase's address may stay null.
        return looseObject(Object.assign({}, ...shapes.reverse(), { [tag]: z.enum(tags) }));
    }
    if (schema instanceof z.ZodEnum) return schema;
    if (schema instanceof z.ZodBoolean || schema instanceof z.ZodLiteral) return z.boolean();
    return schema instanceof z.ZodNumber ? z.union([z.number(), typed]) : typed;
}

export const draftSchemas = Object.fromEntries(
    STEPS.map((step) => [step, loosen(applicationSchema.shape[STEP_KEYS[step]])]),
) as Record<Step, z.ZodType>;
