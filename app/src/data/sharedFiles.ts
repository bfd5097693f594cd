import { forgetPlainCopies } from "@/device/plainCopies";
import { onLoanLost } from "./cache";
import { addUserPart } from "./session";

addUserPart({ open: forgetPlainCopies, wipe: forgetPlainCopies });
onLoanLost(forgetPlainCopies);
