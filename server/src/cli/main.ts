#!/usr/bin/env node
import { Command } from "commander";
import { version } from "../../../package.json";
import { codeOf, CommandError, Refusal } from "../platform/errors";
import { SETTING_NOTES } from "../platform/settings";

// Whatever this process writes is its owner's alone.
process.umask(0o077);

// Each command loads its own code, so that the short ones start quickly.
const program = new Command("mortgage-lending")
    .description("The server of the mortgage app, with the app's web build.")
    .version(version)
    .showHelpAfterError("Run it with --help to see how.")
    .addHelpText(
        "after",
        `\nSettings, from the environment:\n${SETTING_NOTES.map(({ name, description }) => `  ${name.padEnd(22)}${description}`).join("\n")}`,
    );

program
    .command("serve")
    .description("run the server")
    .action(async () => (await import("./serve")).serve());
program
    .command("demo")
    .description("run it in memory with invented data, on loopback only")
    .action(async () => (await import("./demo")).demo());

const officer = program
    .command("officer")
    .description("add or remove a loan officer or a processor");
officer
    .command("add")
    .description("add a loan officer or a processor, who then signs in with a mailed code")
    .requiredOption("--email <address>")
    .requiredOption("--name <name>")
    .option("--nmls <id>", "a loan officer's NMLS id")
    .option("--processor", "add a processor, who has none")
    .option("--phone <number>")
    .action(async (options) => (await import("./officer")).officerAdd(options));
officer
    .command("remove")
    .description("end someone's sign-ins and partnerships, and hand their loans over")
    .requiredOption("--email <address>")
    .option("--to <address>", "the officer who takes them (default: the least busy)")
    .action(async (options) => (await import("./officer")).officerRemove(options));
officer
    .command("reset-second-step")
    .description("remove a lost authenticator app, so that its owner can set up a new one")
    .requiredOption("--email <address>")
    .action(async (options) => (await import("./secondStep")).secondStepReset(options));

program
    .command("listings")
    .description("manage the homes for sale")
    .command("import <file>")
    .description(
        "add, update and remove listings from CSV or RESO JSON, also while the server runs",
    )
    .action(async (file) => (await import("./listings")).listingsImport(file));

program
    .command("limits")
    .description("manage the county loan limits")
    .command("import <file>")
    .description("load HUD's FHA or conforming county file, also while the server runs")
    .action(async (file) => (await import("./limits")).limitsImport(file));

program
    .command("backup <file>")
    .description("write everything stored to one archive, also while the server runs")
    .option("--allow-missing", "write it even if the store has lost files")
    .action(async (file, options) => (await import("./backup")).backup(file, options));
program
    .command("restore <file>")
    .description("load an archive into an empty installation")
    .action(async (file) => (await import("./backup")).restore(file));

program
    .command("key")
    .description("manage the key that encrypts the data")
    .command("rotate")
    .description("move the data from DATA_KEY to NEW_DATA_KEY, while no server runs")
    .action(async () => (await import("./key")).keyRotate());

try {
    await program.parseAsync();
} catch (error) {
    if (error instanceof CommandError || error instanceof Refusal) console.error(error.message);
    else if (codeOf(error)) console.error(`Could not finish: ${(error as Error).message}`);
    else console.error(error);
    process.exit(1);
}
