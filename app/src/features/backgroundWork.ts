// Modules that declare a job or a user part, or clear up after a lost loan. They load at start-up, so keep them small.

import "@/features/application/storage/sync";
import "@/features/application/storage/amending";
import "@/features/coBorrower/added/storage";
import "@/features/documents/storage/uploads";
import "@/features/documents/storage/sharedIn";
import "@/features/scan/storage/scannedPages";
import "@/features/tools/storage/scenarios";
import "@/features/letters/storage/letterCopies";
import "@/features/paperless/storage/explanations";
import "@/data/storage/sharedFiles";
import "@/features/messages/storage/composer";
import "@/features/notes/storage";
import "@/features/contract/storage/typing";
import "@/features/signing/storage/unsigned";
