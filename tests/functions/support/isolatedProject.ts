import { randomUUID } from 'node:crypto';

// Import this module before any function. The emulator fires no trigger in a project of the test's own,
// so the test decides when, how often and in which order each event is delivered.
process.env.GCLOUD_PROJECT = `demo-functions-${randomUUID().slice(0, 8)}`;
