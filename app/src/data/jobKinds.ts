// Modules that declare a job or a user part. They load at start-up, so keep them small.

// Application
import "./application/sync";

// Documents
import "./documents/uploads";

// Scenarios
import "./tools/scenarios";

// Letters
import "./letters/copies";
import "./sharedFiles";

// Messages
import "./messages/queue";
