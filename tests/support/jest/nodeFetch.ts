// This module loads before the jest-expo preset, which replaces `fetch` with a stub.
export const nodeFetch = globalThis.fetch;
