import { forgetPlainCopies } from "@/device/files/plainCopies";
import { onLoanLost } from "../changes/lostLoans";
import { addUserPart } from "../session/session";

addUserPart({ open: forgetPlainCopies, wipe: forgetPlainCopies });
onLoanLost(forgetPlainCopies);
