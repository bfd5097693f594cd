import type { FastifyRequest } from "fastify";
import type { Area } from "../http/call";
import { codeOf, invalidField } from "../platform/errors";
import { MOST_BYTES, notHudFile, readHudFile } from "./readHudFile";
import { countyLimits, listCounties, listLimitFiles, storeLimits } from "./store";

async function uploadedFile(request: FastifyRequest): Promise<Buffer> {
    try {
        const part = await request.file({ limits: { fileSize: MOST_BYTES, parts: 20 } });
        return await part!.toBuffer();
    } catch (error) {
        throw codeOf(error) === "FST_REQ_FILE_TOO_LARGE"
            ? notHudFile()
            : invalidField(
                  "file",
                  "Send the whole file as multipart/form-data, in the field file.",
              );
    }
}

export const loanLimitsArea: Area = {
    routes(api) {
        api.on("GET /loan-limits", ({ db }, { query }) =>
            countyLimits(db, query.state, query.county),
        );
        api.on("GET /loan-limits/counties", async ({ db }, { query }) => ({
            items: await listCounties(db, query.state),
            nextCursor: null,
        }));
        api.on("GET /loan-limits/files", async ({ db }) => ({
            items: await listLimitFiles(db),
            nextCursor: null,
        }));
        api.staged("POST /loan-limits/files", async (_, { request, commit }) => {
            const file = readHudFile(await uploadedFile(request));
            return commit((tx) => storeLimits(tx, file));
        });
    },
};
