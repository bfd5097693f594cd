import { forgetPlainCopies } from "@/device/files/plainCopies";
import { onLoanLost } from "../changes/lostLoans";
import { addUserPart } from "../session/session";

// A kill leaves them behind, and the next run may have nobody signed in.
forgetPlainCopies();
addUserPart({ open: forgetPlainCopies, close: forgetPlainCopies });
onLoanLost(forgetPlainCopies);
