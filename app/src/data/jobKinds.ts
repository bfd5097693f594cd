// Modules that declare a job or a user part. They load at start-up, so keep them small.

// Application

// Documents

// Scenarios

// Letters

// Messages

export {};
