import type { XMLBuilder } from "xmlbuilder2/lib/interfaces";

/**
 * Elements by name, in the order that the schema's sequences demand. `@name` is an attribute and a
 * list repeats its element. Whatever is null, undefined or left with no content is not written.
 */
export interface Tree {
    [name: string]: Value | Value[];
}
type Value = Tree | string | number | boolean | null | undefined;

function append(parent: XMLBuilder, name: string, value: Value): void {
    if (value === null || value === undefined || value === "") return;
    // The library takes text such as "R&D;" for an entity and writes it unescaped.
    if (typeof value !== "object") {
        const text = String(value).replaceAll("&", "&amp;");
        if (name.startsWith("@")) parent.att(name.slice(1), text);
        else parent.ele(name).txt(text);
        return;
    }
    const element = parent.ele(name);
    for (const [childName, children] of Object.entries(value)) {
        for (const child of [children].flat()) append(element, childName, child);
    }
    if (!element.node.hasChildNodes() && name !== "RELATIONSHIP") element.remove();
}

export async function toXml(rootName: string, root: Tree): Promise<string> {
    // Imported on first use, since it would slow every start.
    const { create } = await import("xmlbuilder2");
    const document = create({ version: "1.0", encoding: "UTF-8", invalidCharReplacement: " " });
    append(document, rootName, root);
    return document.end({ prettyPrint: true });
}

export function money(dollars: number | undefined): string | undefined {
    return dollars?.toFixed(2);
}

/** Fields that Fannie Mae and Freddie Mac's ULAD adds to a MISMO container. */
export function ulad(container: string, fields: Tree): Tree {
    return { OTHER: { [`ULAD:${container}_EXTENSION`]: fields } };
}

/** Labels the parts of a deal, and collects the ties between them that follow at its end. */
export class Links {
    private readonly counts = new Map<string, number>();
    readonly relationships: Tree[] = [];

    /** The attributes of the next part of a kind, tied to each of `others`. */
    label(kind: string, others: Record<string, string[]> = {}): Labelled {
        const number = (this.counts.get(kind) ?? 0) + 1;
        this.counts.set(kind, number);
        const label = `${kind}_${number}`;
        for (const [otherKind, labels] of Object.entries(others)) {
            for (const to of labels) {
                this.relationships.push({
                    "@SequenceNumber": this.relationships.length + 1,
                    "@xlink:from": label,
                    "@xlink:to": to,
                    "@xlink:arcrole": `urn:fdc:mismo.org:2009:residential/${kind}_IsAssociatedWith_${otherKind}`,
                });
            }
        }
        return { "@SequenceNumber": number, "@xlink:label": label };
    }
}

export type Labelled = { "@SequenceNumber": number; "@xlink:label": string };
