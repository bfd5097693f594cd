import { expect } from "vitest";
import type { User } from "./model";

const MARKER = /zqq[a-j]+x/g;

/** Marker strings that are planted in what people type, each with who may read it at any moment. */
export class Secrets {
    private readonly planted = new Map<string, { what: string; mayRead(user: User): boolean }>();

    plant(what: string, mayRead: (user: User) => boolean): string {
        const letters = String(this.planted.size).replace(/\d/g, (digit) => "abcdefghij"[+digit]);
        const marker = `zqq${letters}x`;
        this.planted.set(marker, { what, mayRead });
        return marker;
    }

    /** What each marker in a text stands for. */
    foundIn(text: string, user?: User): string[] {
        return [...new Set(text.match(MARKER))].flatMap((marker) => {
            const { what, mayRead } = this.planted.get(marker)!;
            return user && mayRead(user) ? [] : `${what} (${marker})`;
        });
    }

    expectKeptFrom(user: User, text: string, where: string): void {
        const leaked = this.foundIn(text, user);
        if (leaked.length > 0) expect.fail(`${user.label} got ${leaked} in ${where}: ${text}`);
    }
}
