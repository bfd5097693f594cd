import { FILE_PROBLEMS, type FileProblem } from "@mortgage/core/documents/limits";
import { Refusal } from "../../platform/errors";

const STATUSES: Partial<Record<FileProblem, number>> = {
    file_too_large: 413,
    file_wrong_kind: 415,
};

export function refuseFile(problem: FileProblem): Refusal {
    return new Refusal(STATUSES[problem] ?? 400, problem, FILE_PROBLEMS[problem]);
}
