import sharp from "sharp";
import type { Person } from "../src/demo/caller";

export function say(sender: Person, id: string, body: string, more = {}) {
    return sender.call("POST /loans/:id/messages", { params: { id }, body: { body, ...more } });
}

export function picture() {
    const create = { width: 64, height: 48, channels: 3, background: "#595CF0" } as const;
    return sharp({ create }).png().toBuffer();
}

export async function uploadAttachment(sender: Person, loanId: string) {
    const file = new File([await picture()], "Gift letter.png");
    const form = { loanId, attachment: "true", file };
    return (await sender.call("POST /documents", { form })).id;
}
