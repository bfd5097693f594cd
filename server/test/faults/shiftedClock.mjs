// Loaded ahead of a server process: its clock runs ahead by the milliseconds in the file CLOCK_FILE.
import { readFileSync } from "node:fs";
import { env } from "node:process";

const realNow = Date.now;
Date.now = () => realNow() + Number(readFileSync(env.CLOCK_FILE, "utf8"));
