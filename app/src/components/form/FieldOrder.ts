import type { View } from "react-native";

export interface MountedField {
    view: View;
    /** Whether it takes typing, so that the keyboard's "next" stops at it. */
    typed: boolean;
    goTo: () => void;
}

const FOLLOWING = 4;

function comesBefore(one: MountedField, other: MountedField): boolean {
    const [first, second] = [one.view, other.view] as unknown as Node[];
    // The test renderer's views are no nodes, and stay in the order that they mounted.
    return Boolean(first.compareDocumentPosition?.(second) & FOLLOWING);
}

/** A form's fields in the order on screen, which differs from mounting for one that appears later. */
export class FieldOrder {
    private readonly mounted = new Map<string, MountedField>();

    add(name: string, field: MountedField): () => void {
        this.mounted.set(name, field);
        return () => {
            if (this.mounted.get(name) === field) this.mounted.delete(name);
        };
    }

    has(name: string): boolean {
        return this.mounted.has(name);
    }

    isTyped(name: string): boolean {
        return Boolean(this.mounted.get(name)?.typed);
    }

    names(): string[] {
        return [...this.mounted.keys()];
    }

    goToFirst(names: string[]): void {
        this.inOrder()
            .find(([name]) => names.includes(name))?.[1]
            .goTo();
    }

    /** False if the next field takes no typing: the keyboard would hide it, and it would be skipped. */
    goToNext(after: string): boolean {
        const fields = this.inOrder();
        const next = fields[fields.findIndex(([name]) => name === after) + 1]?.[1];
        if (next?.typed) next.goTo();
        return Boolean(next?.typed);
    }

    private inOrder(): [string, MountedField][] {
        return [...this.mounted].sort(
            ([, one], [, other]) =>
                Number(comesBefore(other, one)) - Number(comesBefore(one, other)),
        );
    }
}
