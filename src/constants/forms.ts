/** For `form.setValue`, so that it behaves like the user's input in a registered field. */
export const USER_CHANGE = { shouldDirty: true, shouldValidate: true };
