// Modules that declare a job or a user part. They load at start-up, so keep them small.

import "./application/sync";
import "./documents/uploads";
import "./tools/scenarios";
import "./letters/copies";
import "./sharedFiles";
import "./messages/queue";
