import { isSameRequest, type Letter, type LetterRequest } from "@mortgage/core/api/letters";
import { describeOffer } from "@mortgage/core/loan/letters";
import { request } from "@/data/api/client";
import { createOnce } from "@/data/api/createOnce";
import { ApiError } from "@/data/api/errors";
import { catchUp } from "@/data/changes/channel";

/** A letter cannot be corrected, so the asker learns of a request whose reply was lost before a second goes. */
export function letterAsker(id: string): (offer: LetterRequest) => Promise<Letter> {
    const askOnce = createOnce({
        create: (body: LetterRequest, idempotencyKey) =>
            request("POST /loans/:id/letters", { params: { id }, body, idempotencyKey }),
        correct: async (letter) => letter,
    });
    return async (offer) => {
        const letter = await askOnce(offer);
        void catchUp();
        if (isSameRequest(letter, offer)) return letter;
        const message = `Your earlier request did go through: ${describeOffer(letter)}. Ask again only if you want this one as well.`;
        throw new ApiError(409, { code: "asked_already", message });
    };
}
