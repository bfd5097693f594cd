/** Why a file named on the command line could not be read, by the error's code. */
export const FILE_PROBLEMS: Record<string, string> = {
    ENOENT: "There is no such file.",
    EISDIR: "It is a folder.",
};
